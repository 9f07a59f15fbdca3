import { DAY, HOUR, MINUTE, timeLeft } from '../../values/time.js'
import { backoffMs } from '../polling.js'

// How the check of one asset begins, which chart it needs, and how it ends.

/** @import { AssetRecord, Cycle } from '../../journal/schema.js' */
/** @import { DayRange } from './replies.js' */

/**
 * How one check of an asset has gone. It lives in memory.
 * @typedef {object} Check
 * @property {string} cause What made it due. Another cause begins another check.
 * @property {number} begunAt
 * @property {'due' | 'hourly' | 'done'} stage After `hourly`, the last day's finer points follow.
 * @property {string} checkedTo The stored time as this check left it.
 * @property {number} askedTo Where its last chart ended, for time that takes several.
 * @property {DayRange | null} [range] Null once it is known that none will come.
 * @property {{ count: number, at: number } | null} failures
 */

/**
 * Five-minute points for the last `day`, or hourly ones for a `span`. The reply answers for the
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
 * The check that goes on, or a new one if it is due. An app that is never closed gets one a day,
 * while the five-minute points are still there.
 * @param {Check | undefined} last
 * @param {{ cycle: Cycle, returnedAt: number, restores: number }} facts
 * @param {number} now
 * @returns {Check}
 */
export function presentCheck(last, { cycle, returnedAt, restores }, now) {
  const takenBack = cycle.levels.flatMap(({ corrections }) =>
    corrections.filter((one) => one.takenBack),
  )
  const cause = [returnedAt, restores, takenBack.length].join()
  const checkedTo = cycle.checkedTo ?? ''
  const goesOn =
    last?.cause === cause &&
    checkedTo >= last.checkedTo &&
    timeLeft(last.begunAt, FINE_MS - HOUR, now)
  return goesOn
    ? last
    : { cause, begunAt: now, stage: 'due', checkedTo, askedTo: 0, failures: null }
}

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

/** @type {(check: Check, now: number) => Check} */
export const afterFailure = (check, now) => ({
  ...check,
  failures: { count: (check.failures?.count ?? 0) + 1, at: now },
})

/** @type {(check: Check, now: number) => boolean} */
export const mustWait = ({ failures }, now) =>
  Boolean(failures && timeLeft(failures.at, Math.max(backoffMs(failures.count), MINUTE), now))

/**
 * A failure is remembered for a day, so that one by chance does not keep a coin last for good.
 * @type {(record: AssetRecord, now: number) => boolean}
 */
export const hasFailed = ({ chartFailedAt }, now) =>
  chartFailedAt !== null && timeLeft(Date.parse(chartFailedAt), DAY, now) > 0
