import { boundPrice, coinsFor, Decimal, Percent } from '../values/decimal.js'

/** @import { Level } from './schema.js' */

/** @typedef {Pick<Level, 'side' | 'trigger' | 'price' | 'amount' | 'value' | 'note'>} PlannedLevel */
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
export const plannedLevel = ({ side, trigger, price, amount, value, note }) => ({
  side,
  trigger,
  price,
  amount,
  value,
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

/**
 * A Buy or a Breakout. The other two kinds are exits.
 * @param {Pick<Level, 'side'>} level
 */
export const isEntry = ({ side }) => side === 'buy'

/** @param {Pick<Level, 'side' | 'trigger'>} level */
export const isStop = (level) => kindOf(level) === 'stop'

/** @param {Pick<Level, 'side'>[]} levels */
export const canWaitForEntry = (levels) => levels.some(isEntry) && !levels.every(isEntry)

/** @param {Level} level */
export const isPending = ({ status }) => status === 'pending'

/** @param {Level} level */
export const isFollowed = ({ status }) => status === 'followed'

/**
 * Undecided, and with no mark.
 * @param {Level} level
 */
export const isUnreached = ({ status }) => status === 'pending' || status === 'waiting'

/**
 * The provider's time of the first price that is known to have reached a level.
 * @type {(level: Level) => string | undefined}
 */
export const reachedAt = ({ reachedAway: away, flaggedBy: flag }) =>
  (away && flag && flag.providerTime < away.providerTime ? flag : (away ?? flag))?.providerTime

/**
 * Reached, by a live price or while away, and not yet decided.
 * @param {Level} level
 */
export const needsAnswer = ({ status }) => status === 'attention' || status === 'away'

/**
 * Of an armed plan: it has no answer, and does not wait for an entry.
 * @param {Level} level
 */
export const isWatched = (level) => isPending(level) || needsAnswer(level)

/**
 * 1 for a level that a rising price reaches, and -1 for one that a falling price does.
 * @param {Pick<Level, 'trigger'>} level
 */
export const directionOf = ({ trigger }) => (trigger === 'above' ? 1 : -1)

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
  return levels
    .filter(isPending)
    .map((level) => ({ level, gap: Decimal(level.price).minus(price).abs() }))
    .sort((a, b) => a.gap.cmp(b.gap))[0]?.level
}

/**
 * Floats order two prices quickly, unless they cannot tell them apart.
 * @type {<T extends { price: string }>(levels: T[]) => T[]}
 */
export const highestFirst = (levels) =>
  levels.toSorted((a, b) => Number(b.price) - Number(a.price) || Decimal(b.price).cmp(a.price))

/**
 * Keeps a level's % offset while its anchor moves to the price. An amount in money stays the same.
 * @type {(level: PlannedLevel, anchorPrice: string, to: string) => PlannedLevel}
 */
export function recentre(level, anchorPrice, to) {
  const price = boundPrice(Decimal(to).times(level.price).div(anchorPrice))
  const amount = level.value ? coinsFor(level.value, price) : level.amount
  return { ...plannedLevel(level), price, amount }
}
