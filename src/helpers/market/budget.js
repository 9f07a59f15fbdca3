import * as v from 'valibot'
import { timeLeft } from '../values/time.js'

/** @typedef {'live' | 'visible' | 'background'} Priority */
/** @typedef {{ at: number, live: boolean }} Sent */

/** A little over the minute, because requests take different times to arrive. */
const WINDOW_MS = 60_500

const sentList = v.array(v.object({ at: v.number(), live: v.boolean() }))

/** @type {(text: string) => Sent[]} */
export const readSent = (text) => v.parse(sentList, JSON.parse(text))

/** @param {boolean} hasKey */
const limitOf = (hasKey) => (hasKey ? 25 : 5)

/** @type {(sent: Sent[], now: number) => Sent[]} */
export const recent = (sent, now) => sent.filter(({ at }) => timeLeft(at, WINDOW_MS, now) > 0)

/**
 * How long until CoinGecko may get a request: it takes 5 a minute, or 25 with a key.
 * One is always the live price's, and background work leaves another free for the user.
 * @type {(sent: Sent[], ask: { priority: Priority, hasKey: boolean }, now: number) => number}
 */
export function budgetWait(sent, { priority, hasKey }, now) {
  const limit = limitOf(hasKey)
  /** @type {(requests: Sent[], most: number) => number} */
  const untilFewerThan = (requests, most) =>
    requests.length < most ? 0 : timeLeft(requests[requests.length - most].at, WINDOW_MS, now)

  const all = recent(sent, now)
  const others = all.filter(({ live }) => !live)
  if (priority === 'live') return untilFewerThan(all, limit)
  if (priority === 'background') return untilFewerThan(all, limit - 1)
  return Math.max(untilFewerThan(all, limit), untilFewerThan(others, limit - 1))
}

/**
 * About how long until this many background requests have gone.
 * @type {(sent: Sent[], work: { count: number, hasKey: boolean }, now: number) => number}
 */
export function waitForAll(sent, { count, hasKey }, now) {
  const first = count > 0 ? budgetWait(sent, { priority: 'background', hasKey }, now) : 0
  return first + Math.max(Math.ceil(count / (limitOf(hasKey) - 2)) - 1, 0) * WINDOW_MS
}
