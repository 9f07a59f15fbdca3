import { boundPrice, Decimal, Percent } from '../values/decimal.js'

/** @import { Level } from './schema.js' */

/** @typedef {Pick<Level, 'side' | 'trigger' | 'price' | 'amount' | 'note'>} PlannedLevel */
/** @typedef {keyof typeof KINDS} Kind */

export const KINDS = /** @type {const} */ ({
  buy: { side: 'buy', trigger: 'below' },
  sell: { side: 'sell', trigger: 'above' },
  stop: { side: 'sell', trigger: 'below' },
  breakout: { side: 'buy', trigger: 'above' },
})

/** @type {(level: Pick<Level, 'side' | 'trigger'>) => Kind} */
export function kindOf({ side, trigger }) {
  if (trigger === 'below') return side === 'buy' ? 'buy' : 'stop'
  return side === 'sell' ? 'sell' : 'breakout'
}

/** @type {(level: PlannedLevel) => PlannedLevel} */
export const plannedLevel = ({ side, trigger, price, amount, note }) => ({
  side,
  trigger,
  price,
  amount,
  note,
})

/** @type {(planned: PlannedLevel[], cycleId: string) => Level[]} */
export const createLevels = (planned, cycleId) =>
  planned.map((level, index) => ({
    id: `${cycleId}.${index + 1}`,
    cycleId,
    ...plannedLevel(level),
    status: 'pending',
    attentionAt: null,
    flaggedBy: null,
    reachedAway: null,
    corrections: [],
  }))

/** @param {Level} level */
export const isPending = ({ status }) => status === 'pending'

/**
 * Reached, by a live price or while away, and not yet decided.
 * @param {Level} level
 */
export const needsAnswer = ({ status }) => status === 'attention' || status === 'away'

/** @type {(level: Pick<Level, 'trigger' | 'price'>, price: Big.BigSource) => boolean} */
export const isReached = (level, price) =>
  level.trigger === 'below' ? Decimal(price).lte(level.price) : Decimal(price).gte(level.price)

/**
 * How far a level is from the price, in % with one decimal.
 * @type {(levelPrice: string, price: string) => Big}
 */
export const distance = (levelPrice, price) =>
  Percent(levelPrice).minus(price).abs().times(100).div(price).round(1, Percent.roundHalfUp)

/**
 * The nearest level that is not yet reached.
 * @type {(levels: Level[], price: string) => Level | undefined}
 */
export function nearestLevel(levels, price) {
  const gap = (/** @type {Level} */ level) => Decimal(level.price).minus(price).abs()
  return levels.filter(isPending).sort((a, b) => gap(a).cmp(gap(b)))[0]
}

/** @type {<T extends { price: string }>(levels: T[]) => T[]} */
export const highestFirst = (levels) => levels.toSorted((a, b) => Decimal(b.price).cmp(a.price))

/**
 * Keeps a level's % offset while its anchor moves to the price.
 * @type {(level: PlannedLevel, anchorPrice: string, price: string) => PlannedLevel}
 */
export const recentre = (level, anchorPrice, price) => ({
  ...plannedLevel(level),
  price: boundPrice(Decimal(price).times(level.price).div(anchorPrice)),
})

/**
 * A level that a price can still mark: it has no decision, and no live flag.
 * @param {Level} level
 */
export const isUnflagged = ({ status }) => status === 'pending' || status === 'away'
