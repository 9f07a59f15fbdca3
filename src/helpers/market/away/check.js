import { DAY, HOUR, MINUTE, timeLeft } from '../../values/time.js'
import { backoffMs } from '../polling.js'

// Which chart the check of one asset needs, and how it ends.

/** @import { Cycle } from '../../journal/schema.js' */
/** @import { DayRange } from './replies.js' */

/**
 * How one check of an asset has gone. It lives in memory.
 * @typedef {object} Check
 * @property {import('./due.js').Occasion} occasion
 * @property {number} begunAt
 * @property {'due' | 'hourly' | 'done'} stage After `hourly`, the last day's finer points follow.
 * @property {string} checkedTo The stored time as this check left it.
 * @property {number} askedTo Where its last chart ended, for time that takes several.
 * @property {DayRange | null} [range] Null once it is known that none will come.
 * @property {{ count: number, at: number, of: 'source' | 'device' } | null} failures
 */

/**
 * Five-minute points for the last `day`, or hourly ones for a `span`. The reply covers the
 * time from `coversFrom`, which is before `from` where no prices can be had in between.
 * @typedef {{ kind: 'day' | 'span', from: number, to: number, coversFrom: number, isLast: boolean }} ChartRequest
 */

/** CoinGecko's free history goes back 365 days, and is hourly for up to 90 at a time. */
export const HISTORY_MS = 364 * DAY
const HOURLY_MS = 90 * DAY - HOUR
/** Five-minute points go back a day, less a margin for the clock. */
export const FINE_MS = 23.5 * HOUR

/** @param {Cycle} cycle An armed one. */
export const checkedTime = ({ checkedTo }) => Date.parse(checkedTo ?? '')

/**
 * A cycle that was completed before its check still gets it, since that dates its levels.
 * @param {Cycle} cycle
 */
export const takesCheck = ({ state, checkedTo, closedAt }) =>
  state === 'armed' || (state === 'completed' && `${checkedTo}` < `${closedAt}`)

/** @type {(start: number, now: number) => ChartRequest} */
export function chartFrom(start, now) {
  const kind = now - start <= FINE_MS ? 'day' : 'span'
  const from = kind === 'day' ? now - DAY : Math.max(start, now - HISTORY_MS)
  const to = Math.min(from + HOURLY_MS, now)
  return { kind, from, to, coversFrom: Math.min(start, from), isLast: to === now }
}

/** @type {(cycle: Cycle, check: Check, now: number) => ChartRequest} */
export function chartToCheck(cycle, { askedTo }, now) {
  // A part that had no prices did not move the checked time, and is not asked for again.
  const chart = chartFrom(Math.max(checkedTime(cycle), askedTo), now)
  return { ...chart, coversFrom: Math.min(chart.coversFrom, checkedTime(cycle)) }
}

/** @type {(check: Check, chart: ChartRequest, cycle: Cycle) => Check} */
export function afterChart(check, { kind, to, isLast }, cycle) {
  // A stored time that went back while the chart was on its way must begin another check.
  const checkedTo =
    (cycle.checkedTo ?? '') > check.checkedTo ? `${cycle.checkedTo}` : check.checkedTo
  const next = { ...check, checkedTo, failures: null }
  if (kind === 'day') return { ...next, stage: 'done' }
  if (check.stage !== 'due') return next
  return isLast ? { ...next, stage: 'hourly' } : { ...next, askedTo: to }
}

/** @type {(check: Check, of: 'source' | 'device', now: number) => Check} */
export const afterFailure = (check, of, now) => ({
  ...check,
  failures: { count: (check.failures?.count ?? 0) + 1, at: now, of },
})

/** @type {(check: Check, now: number) => boolean} */
export const mustWait = ({ failures }, now) =>
  Boolean(failures && timeLeft(failures.at, Math.max(backoffMs(failures.count), MINUTE), now))
