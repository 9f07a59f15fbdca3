import { Decimal } from '../values/decimal.js'
import { isoOf } from '../values/time.js'
import { directionOf } from './level.js'

/** @import { Level, Mark } from './schema.js' */

/** @typedef {[time: number, price: number | string]} SeenPrice */

/**
 * Prices that were seen: a live quote, a chart's points, or a day's range, which is dated at its
 * end. Those `below` count for the levels that a falling price reaches, and those `above` for the
 * others. Both are in order of time. `awayFrom` is when the absence before this visit began.
 * @typedef {{ kind: 'live' | 'chart' | 'range', source: string, below: SeenPrice[], above: SeenPrice[], awayFrom?: number }} Sighting
 */

/** The decimals of a day's low or high, from each size up. Trailing zeros are not sent. */
const RANGE_DECIMALS = [
  [10_000, 0],
  [1.1, 2],
  [1, 3],
  [0.05, 6],
  [0.000001, 8],
]

/**
 * How far off a day's low or high can be.
 * @param {string} edge
 */
export const halfUnit = (edge) =>
  Decimal(`0.5e-${RANGE_DECIMALS.find(([least]) => Number(edge) >= least)?.[1] ?? 12}`)

/** @type {(quote: Pick<Mark, 'price' | 'source' | 'providerTime'>) => Sighting} */
export function liveSighting({ price, source, providerTime }) {
  const seen = /** @type {SeenPrice[]} */ ([[Date.parse(providerTime), price]])
  return { kind: 'live', source, below: seen, above: seen }
}

/** @type {(sighting: Sighting, seen: SeenPrice) => Mark} */
export const toMark = ({ kind, source }, [time, price]) => ({
  price: Decimal(price).toFixed(),
  source,
  providerTime: isoOf(time),
  ...(kind === 'range' && { fromRange: true }),
})

/**
 * How far the price certainly went towards a level.
 * @type {(level: Level, mark: Mark) => Big}
 */
export const certainPrice = (level, { price, fromRange }) =>
  Decimal(price).minus(fromRange ? halfUnit(price).times(directionOf(level)) : 0)
