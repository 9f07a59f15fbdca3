import { MINUTE, timeLeft } from '../../values/time.js'
import { chartFrom, FINE_MS, HISTORY_MS } from './check.js'

/** @import { Cycle } from '../../journal/schema.js' */
/** @import { ChartRequest } from './check.js' */
/** @import { Point } from './replies.js' */

/** @typedef {{ points: Point[], from: number, to: number }} Series An asset's history in memory. */

const REFRESH_MS = 30 * MINUTE

/**
 * Where a cycle's picture begins: at arming, but at least about a day ago.
 * @type {(cycle: Cycle, now: number) => number}
 */
export const pictureFrom = ({ armedAt }, now) =>
  Math.max(Math.min(Date.parse(armedAt ?? ''), now - FINE_MS), now - HISTORY_MS)

/**
 * The chart that a picture still lacks.
 * @type {(cycle: Cycle, series: Series | undefined, now: number) => ChartRequest | undefined}
 */
export function pictureNeeds(cycle, series, now) {
  const from = pictureFrom(cycle, now)
  if (!series || series.from > from || series.to < from) return chartFrom(from, now)
  if (!timeLeft(series.to, REFRESH_MS, now)) return chartFrom(series.to, now)
}

/**
 * The time for which history is loaded. One that is kept up to date has no end.
 * @type {(series: Series, now: number) => { from: number, to: number }}
 */
export const loadedSpan = ({ from, to }, now) => ({
  from,
  to: now - to > 2 * REFRESH_MS ? to : Infinity,
})

/** @type {(...lists: Point[][]) => Point[]} */
export const mergePoints = (...lists) => [...new Map(lists.flat())].sort((a, b) => a[0] - b[0])

/**
 * Adds a reply to the history in memory, so that the finest points of any time are kept.
 * @type {(series: Series | undefined, asked: ChartRequest, points: Point[]) => Series}
 */
export function joinSeries(series, { from, to, isLast }, points) {
  const all = mergePoints(series?.points ?? [], points)
  if (!series || series.to < from || to < series.from) return { points: all, from, to }
  // A series that seems to end after the present was fetched under another clock.
  return {
    points: all,
    from: Math.min(from, series.from),
    to: isLast ? to : Math.max(to, series.to),
  }
}
