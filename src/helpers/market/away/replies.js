import { changeGaps, extendTo, gapsOf } from '../../journal/gaps.js'
import { isPending, isReached, reachedAt } from '../../journal/level.js'
import { directionOf, markLevels, RANGE_NEEDS_MS } from '../../journal/marks.js'
import { watchedFrom } from '../../journal/status.js'
import { Decimal, halfUnit, isTimesOff } from '../../values/decimal.js'
import { DAY, HOUR, MINUTE } from '../../values/time.js'
import { WILD_TIMES } from '../quote.js'

// What a day's range or a chart does to a record: the marks, and how far it is then checked.

/** @import { Span } from '../../journal/gaps.js' */
/** @import { SeenPrice } from '../../journal/marks.js' */
/** @import { AssetRecord, Level } from '../../journal/schema.js' */
/** @import { ChartRequest } from './check.js' */

/** @typedef {[time: number, price: number]} Point */
/** @typedef {{ low: string | null, high: string | null, end: number, source: string }} DayRange */
/** @typedef {{ points: Point[], source: string }} Chart Its points are in order. */

/** Points further apart than this leave a hole between them. */
export const HOLE_MS = 3 * HOUR
const RULES_OUT_BY = 0.005

/** @param {number} time */
const iso = (time) => new Date(time).toISOString()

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

/** @type {(points: Point[], holeMs: number) => Point[][]} */
export function splitAtHoles(points, holeMs) {
  /** @type {Point[][]} */
  const runs = []
  points.forEach((point, index) => {
    if (index === 0 || point[0] - points[index - 1][0] > holeMs) runs.push([point])
    else runs[runs.length - 1].push(point)
  })
  return runs
}

/**
 * The furthest that a rounded edge may stand for.
 * @type {(level: Level, edge: string) => Big}
 */
const outerPrice = (level, edge) => halfUnit(edge).times(directionOf(level)).plus(edge)

/**
 * Whether a chart of some time could tell more than its range did: when a level was first reached,
 * whether a rounded edge reached one, or the price at arming.
 * @type {(record: AssetRecord, span: Span) => boolean}
 */
export function wantsPoints({ cycle, closest }, { from, to }) {
  const times = cycle.levels.map((level) => {
    const close = isPending(level) && closest[level.id]
    const mayHaveReached =
      close && close.fromRange && isReached(level, outerPrice(level, close.price))
    return mayHaveReached ? close.providerTime : reachedAt(level)
  })
  // The live price on return is dated a little after the range that follows it.
  const until = iso(Date.parse(to) + 5 * MINUTE)
  const lacksAnchor = !cycle.anchorPrice && from === cycle.armedAt
  return lacksAnchor || [...times, cycle.enteredAt].some((at) => at && at > from && at <= until)
}

/** @type {(record: AssetRecord, level: Level, range: DayRange) => boolean} */
function rangeAnswers({ cycle, closest }, level, { low, high, end }) {
  const edge = level.trigger === 'below' ? low : high
  if (!edge) return false
  const outer = outerPrice(level, edge)
  if (end - Date.parse(watchedFrom(cycle, level) ?? '') < RANGE_NEEDS_MS) {
    return !isReached(level, outer.times(Decimal(RULES_OUT_BY).times(directionOf(level)).plus(1)))
  }
  // Where the rounding leaves it open, the level has to be called close by this very range.
  const close = closest[level.id]
  return !isReached(level, outer) || Boolean(close?.fromRange && close.providerTime === iso(end))
}

/**
 * Marks what a day's range reached. The day is checked if the range answers for every level.
 * @type {(record: AssetRecord, range: DayRange, livePrice: string, now: number) => AssetRecord}
 */
export function applyRange(record, sent, livePrice, now) {
  if (record.cycle.state !== 'armed') return record
  const [low, high] = [sent.low, sent.high].map((edge) =>
    edge && !isTimesOff(edge, livePrice, WILD_TIMES) ? edge : null,
  )
  const range = { ...sent, low, high }
  /** @type {(edge: string | null) => SeenPrice[]} */
  const seen = (edge) => (edge ? [[range.end, edge]] : [])
  const prices = { source: range.source, lows: seen(low), highs: seen(high) }
  const marked = markLevels(record, { kind: 'range', ...prices }, now)
  const pending = marked.cycle.levels.filter(isPending)
  if (!pending.every((level) => rangeAnswers(marked, level, range))) return marked

  const day = { from: iso(range.end - DAY), to: iso(range.end) }
  const cycle = changeGaps(extendTo(marked.cycle, day.to), day, () => 'untimed')
  const wasWanted = (/** @type {Span} */ { from }) =>
    gapsOf(record.cycle, 'untimed').some((gap) => gap.from === from)
  const gaps = cycle.gaps.filter(
    (gap) => gap.kind !== 'untimed' || wasWanted(gap) || wantsPoints(marked, gap),
  )
  return { ...marked, cycle: { ...cycle, gaps } }
}

/** @type {(record: AssetRecord, chart: Chart, now: number) => AssetRecord} */
export const markByChart = (record, { points, source }, now) =>
  markLevels(record, { kind: 'chart', source, lows: points, highs: points }, now)

/**
 * Marks what a chart's points reached. The time that they cover is checked, and the rest of what
 * was asked for is a hole. Time after the newest point of the last day stays to be asked for.
 * @type {(record: AssetRecord, request: ChartRequest, chart: Chart, now: number) => AssetRecord}
 */
export function applyChart(record, { kind, from, checksFrom, checksTo }, chart, now) {
  if (record.cycle.state !== 'armed') return record
  const marked = markByChart(record, chart, now)
  const end = kind === 'span' ? checksTo : chart.points.at(-1)?.[0]
  if (end === undefined) return marked

  const asked = { from: iso(checksFrom), to: iso(checksTo) }
  let cycle = changeGaps(extendTo(marked.cycle, iso(end)), asked, (gap) =>
    gap === 'untimed' ? null : 'noPrices',
  )
  for (const run of splitAtHoles(chart.points, HOLE_MS)) {
    const [first, last] = [run[0][0], run[run.length - 1][0]]
    const covered = {
      from: iso(first - from <= HOLE_MS ? Math.min(first, from) : first),
      to: iso(end - last <= HOLE_MS ? end : last),
    }
    cycle = changeGaps(cycle, covered, () => null)
  }
  return { ...marked, cycle }
}
