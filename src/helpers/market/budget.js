import * as v from 'valibot'
import { timeLeft } from '../values/time.js'

/** @typedef {'live' | 'visible' | 'background'} Priority */
/** @typedef {{ at: number, live: boolean }} Sent */

/** A little over the minute, because requests take different times to arrive. */
const WINDOW_MS = 60_500
const KEPT_FOR_USER_MS = 10_000

const sentList = v.array(v.object({ at: v.number(), live: v.boolean() }))

/** @type {(text: string) => Sent[]} */
export const readSent = (text) => v.parse(sentList, JSON.parse(text))

/** @param {boolean} hasKey */
const limitOf = (hasKey) => (hasKey ? 25 : 5)

/** @type {(sent: Sent[], now: number) => Sent[]} */
export const recent = (sent, now) => sent.filter(({ at }) => timeLeft(at, WINDOW_MS, now) > 0)

/** @type {(sent: Sent[], most: number, now: number) => number} */
const untilFewerThan = (sent, most, now) =>
  sent.length < most ? 0 : timeLeft(sent[sent.length - most].at, WINDOW_MS, now)

/** @type {(sent: Sent[], now: number) => Sent[]} */
const recentOthers = (sent, now) => recent(sent, now).filter(({ live }) => !live)

/**
 * How long until CoinGecko may get a request: it takes 5 a minute, or 25 with a key. One is always
 * the live price's. Background work leaves another free for the user, for 10 s after that one.
 * @type {(sent: Sent[], ask: { priority: Priority, hasKey: boolean }, now: number) => number}
 */
export function budgetWait(sent, { priority, hasKey }, now) {
  const [limit, all] = [limitOf(hasKey), recent(sent, now)]
  const forLive = untilFewerThan(all, limit, now)
  if (priority === 'live') return forLive
  const forUser = Math.max(forLive, untilFewerThan(recentOthers(sent, now), limit - 1, now))
  if (priority === 'visible') return forUser
  const untilUnused = timeLeft(all.findLast(({ live }) => live)?.at ?? 0, KEPT_FOR_USER_MS, now)
  return Math.max(forUser, Math.min(untilFewerThan(all, limit - 1, now), untilUnused))
}

/**
 * How many requests are left in this minute, beside the live price's.
 * @type {(sent: Sent[], hasKey: boolean, now: number) => number}
 */
export const freeRequests = (sent, hasKey, now) =>
  limitOf(hasKey) - Math.max(recent(sent, now).length, recentOthers(sent, now).length + 1)

/**
 * About how long until this many background requests have gone.
 * @type {(sent: Sent[], work: { count: number, hasKey: boolean }, now: number) => number}
 */
export function waitForAll(sent, { count, hasKey }, now) {
  const perMinute = limitOf(hasKey) - 1
  const [minutes, place] = [Math.floor((count - 1) / perMinute), (count - 1) % perMinute]
  const last = minutes * WINDOW_MS + untilFewerThan(recentOthers(sent, now), perMinute - place, now)
  return Math.max(last, budgetWait(sent, { priority: 'background', hasKey }, now))
}
