import { isPending, isReached, isUnflagged } from '../journal/level.js'
import { settle } from '../journal/score.js'
import { Decimal } from '../values/decimal.js'
import { DAY, MINUTE } from '../values/time.js'
import { readPrice, WILD_TIMES } from './quote.js'

/** @import { Cycle, Level } from '../journal/schema.js' */

/** @typedef {[time: number, price: number]} Point */
/** @typedef {{ low: string, high: string, time: number }} DayRange */

/** CoinGecko's free history goes back 365 days. */
const REACH_MS = 364 * DAY
/** A day's low and high can trail its prices. */
const RANGE_LAG_MS = 10 * MINUTE

/**
 * Where the unchecked time of an armed cycle begins.
 * @type {(cycle: Cycle, now: number) => number}
 */
export const uncheckedFrom = ({ checkedTo }, now) =>
  Math.max(Date.parse(checkedTo ?? ''), now - REACH_MS)

/**
 * Puts points in order, and drops a lone one far off its neighbours. At either end the two
 * nearest are its neighbours, and the live price stands in for one that is missing.
 * @type {(points: Point[], livePrice: number) => Point[]}
 */
export function cleanPoints(points, livePrice) {
  const sorted = points.toSorted((a, b) => a[0] - b[0])
  const last = sorted.length - 1
  return sorted.filter(([, price], index) =>
    [index === 0 ? 2 : index - 1, index === last ? last - 2 : index + 1].some((neighbour) => {
      const other = sorted[neighbour]?.[1] ?? livePrice
      return Math.max(price, other) < Math.min(price, other) * WILD_TIMES
    }),
  )
}

/** @type {(level: Level, points: Point[]) => Point | undefined} */
function firstReaching(level, points) {
  const sign = level.trigger === 'below' ? 1 : -1
  const rough = Number(level.price)
  // Floats rule out nearly every point quickly, and never one that reaches the level.
  return points.find(([, price]) => sign * price <= sign * rough && isReached(level, price))
}

/**
 * Moves `checkedTo` to the end of a span, if the span leaves no hole before it.
 * @type {(cycle: Cycle, from: number, to: number, now: number) => Cycle}
 */
function checkSpan(cycle, from, to, now) {
  const start = uncheckedFrom(cycle, now)
  return from <= start && to > start ? { ...cycle, checkedTo: new Date(to).toISOString() } : cycle
}

/**
 * Marks each level that a point reached after arming, at the first such point. Finer history
 * can move a mark to an earlier one. Returns the same cycle when nothing is new.
 * @param {Cycle} cycle
 * @param {{ points: Point[], source: string, from: number, settles: number }} history
 *   Its points are clean. It counts as the check of the time from `from` up to `settles`.
 * @param {number} now
 */
export function applyPoints(cycle, { points, source, from, settles }, now) {
  if (cycle.state !== 'armed' || points.length === 0) return cycle
  const armedAt = Date.parse(cycle.armedAt ?? '')
  const counted = points.filter(([time]) => time >= armedAt)
  const levels = cycle.levels.map((level) => {
    const first = isUnflagged(level) && firstReaching(level, counted)
    const price = first && readPrice(first[1])
    if (!first || !price) return level
    const providerTime = new Date(first[0]).toISOString()
    if (level.reachedAway && level.reachedAway.providerTime <= providerTime) return level
    return { ...level, reachedAway: { price, source, providerTime } }
  })
  const isNew = levels.some((level, index) => level !== cycle.levels[index])
  const marked = isNew ? settle({ ...cycle, levels }, now) : cycle
  return checkSpan(marked, from, Math.min(points[points.length - 1][0], settles), now)
}

/**
 * Counts the last day as checked if each pending level is more than 0.5% outside its range.
 * @type {(cycle: Cycle, range: DayRange, now: number) => Cycle}
 */
export function applyDayRange(cycle, { low, high, time }, now) {
  const edges = [Decimal(low).times(0.995), Decimal(high).times(1.005)]
  const isNear = (/** @type {Level} */ level) => edges.some((edge) => isReached(level, edge))
  if (cycle.state !== 'armed' || cycle.levels.filter(isPending).some(isNear)) return cycle
  return checkSpan(cycle, now - DAY, Math.min(time, now) - RANGE_LAG_MS, now)
}
