import { timeLeft } from '../values/time.js'

/** @typedef {'live' | 'visible' | 'background'} Priority */
/** @typedef {{ at: number, live: boolean }} Sent */

/** A second over the minute, because requests take different times to arrive. */
const WINDOW_MS = 61_000

/** @type {(sent: Sent[], now: number) => Sent[]} */
export const recent = (sent, now) => sent.filter(({ at }) => timeLeft(at, WINDOW_MS, now) > 0)

/**
 * How long until CoinGecko may get a request: it takes 5 a minute, or 25 with a key.
 * One is always the live price's, and background work leaves another free for the user.
 * @type {(sent: Sent[], ask: { priority: Priority, hasKey: boolean }, now: number) => number}
 */
export function budgetWait(sent, { priority, hasKey }, now) {
  const limit = hasKey ? 25 : 5
  /** @type {(requests: Sent[], most: number) => number} */
  const untilFewerThan = (requests, most) =>
    requests.length < most ? 0 : timeLeft(requests[requests.length - most].at, WINDOW_MS, now)

  const all = recent(sent, now)
  const others = all.filter(({ live }) => !live)
  if (priority === 'live') return untilFewerThan(all, limit)
  if (priority === 'background') return untilFewerThan(all, limit - 1)
  return Math.max(untilFewerThan(all, limit), untilFewerThan(others, limit - 1))
}
