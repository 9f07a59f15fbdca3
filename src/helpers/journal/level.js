import { Decimal, MAX_PRICE, MIN_PRICE, roundPrice } from '../values/decimal.js'

/** @import { Level, PriceQuote } from './schema.js' */

/** @typedef {Pick<Level, 'side' | 'price' | 'amount' | 'note'>} PlannedLevel */

/** @type {(level: PlannedLevel) => PlannedLevel} */
export const plannedLevel = ({ side, price, amount, note }) => ({ side, price, amount, note })

/** @type {(planned: PlannedLevel[], cycleId: string) => Level[]} */
export const createLevels = (planned, cycleId) =>
  planned.map((level, index) => ({
    id: `${cycleId}.${index + 1}`,
    cycleId,
    ...plannedLevel(level),
    status: 'pending',
    attentionAt: null,
    flaggedBy: null,
  }))

/** @param {Level} level */
export const isUndecided = ({ status }) => status === 'pending' || status === 'attention'

/** @param {Level} level */
export const needsAttention = ({ status }) => status === 'attention'

/** @type {(level: PlannedLevel, price: string) => boolean} */
export const isReached = (level, price) =>
  level.side === 'buy' ? Decimal(price).lte(level.price) : Decimal(price).gte(level.price)

/**
 * Flags each pending level that the quote reaches. Returns the same list when none is.
 * @type {(levels: Level[], quote: PriceQuote, now: number) => Level[]}
 */
export function flagLevels(levels, { price, source, providerTime }, now) {
  const reached = levels.filter((level) => level.status === 'pending' && isReached(level, price))
  if (reached.length === 0) return levels
  const flag = {
    attentionAt: new Date(now).toISOString(),
    flaggedBy: { price, source, providerTime },
  }
  return levels.map((level) =>
    reached.includes(level) ? { ...level, status: 'attention', ...flag } : level,
  )
}

/** @type {(levels: Level[], price: string) => Level | undefined} */
export function nearestLevel(levels, price) {
  const gap = (/** @type {Level} */ level) => Decimal(level.price).minus(price).abs()
  return levels.filter(isUndecided).sort((a, b) => gap(a).cmp(gap(b)))[0]
}

/** @type {<T extends { price: string }>(levels: T[]) => T[]} */
export const highestFirst = (levels) => levels.toSorted((a, b) => Decimal(b.price).cmp(a.price))

/**
 * Keeps a level's % offset while its anchor moves to the price, within what a price field takes.
 * @type {(level: PlannedLevel, anchorPrice: string, price: string) => PlannedLevel}
 */
export function recentre(level, anchorPrice, price) {
  const moved = Decimal(price).times(level.price).div(anchorPrice)
  const bounded = moved.lt(MIN_PRICE) ? MIN_PRICE : moved.gt(MAX_PRICE) ? MAX_PRICE : moved
  return { ...level, price: roundPrice(bounded) }
}
