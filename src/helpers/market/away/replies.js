import { changeCycle } from '../../journal/asset.js'
import { checkByChart } from '../../journal/checkedTime.js'
import { markLevels } from '../../journal/marks.js'
import { isTimesOff } from '../../values/decimal.js'
import { WILD_TIMES } from '../quote.js'

// What a day's range or a chart does to a record.

/** @import { AssetRecord } from '../../journal/schema.js' */
/** @import { SeenPrice } from '../../journal/sighting.js' */

/** @typedef {[time: number, price: number]} Point */
/** @typedef {{ low: string | null, high: string | null, end: number, source: string }} DayRange */
/** @typedef {{ points: Point[], source: string, coversFrom: number, awayFrom: number }} Chart Its points are in order. */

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

/**
 * Drops an edge that is far off the live price.
 * @type {(range: DayRange, livePrice: string) => DayRange}
 */
export function cleanRange(range, livePrice) {
  const [low, high] = [range.low, range.high].map((edge) =>
    edge && !isTimesOff(edge, livePrice, WILD_TIMES) ? edge : null,
  )
  return { ...range, low, high }
}

/**
 * Marks what a day's range reached. It checks no time, since it lags.
 * @type {(record: AssetRecord, range: DayRange, now: number) => AssetRecord}
 */
export function applyRange(record, { low, high, end, source }, now) {
  /** @type {(edge: string | null) => SeenPrice[]} */
  const seen = (edge) => (edge ? [[end, edge]] : [])
  return markLevels(record, { kind: 'range', source, below: seen(low), above: seen(high) }, now)
}

/**
 * Marks what a chart's points reached, and takes the time that they cover as checked.
 * @type {(record: AssetRecord, chart: Chart, now: number) => AssetRecord}
 */
export function applyChart(record, { points, coversFrom, ...chart }, now) {
  if (!record.cycle.armedAt || points.length === 0) return record
  const marked = markLevels(record, { ...chart, kind: 'chart', below: points, above: points }, now)
  const times = points.map(([time]) => time)
  const checked = changeCycle(marked, (cycle) => checkByChart(cycle, { coversFrom, times }))
  return checked.chartFailedAt ? { ...checked, chartFailedAt: null } : checked
}
