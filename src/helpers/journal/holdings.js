import { Decimal, MAX_WHOLE_DIGITS } from '../values/decimal.js'
import { Refusal } from './refusal.js'

/** @import { Level } from './schema.js' */

const LIMIT = Decimal(10).pow(MAX_WHOLE_DIGITS)

/**
 * What an answer would do to the holdings, beyond what the level's earlier answers have done.
 * Null if nothing. Holdings stop at 0, which `isShort` tells.
 * @param {string} holdings
 * @param {Level} level
 * @param {string | null} amount The executed one. Null for no trade, or to take a decision back.
 */
export function holdingsUpdate(holdings, { side, holdingsChange }, amount) {
  const traded = Decimal(amount ?? 0).times(side === 'buy' ? 1 : -1)
  const difference = traded.minus(holdingsChange ?? 0)
  if (difference.eq(0)) return null
  const after = difference.plus(holdings)
  return { to: after.lt(0) ? '0' : after.toFixed(), isShort: after.lt(0) }
}

/**
 * Counts an answer's trade in the holdings, or leaves it out if the switch is off.
 * @param {{ holdings: string, level: Level }} before
 * @param {{ amount: string | null, updateHoldings: boolean }} answer
 */
export function countTrade({ holdings, level }, { amount, updateHoldings }) {
  const update = holdingsUpdate(holdings, level, amount)
  const { holdingsChange } = level
  if (!update) return { holdings, holdingsChange }
  if (!updateHoldings) {
    return { holdings, holdingsChange: holdingsChange === '0' ? null : holdingsChange }
  }
  if (LIMIT.lte(update.to)) {
    throw new Refusal(`Holdings take at most ${MAX_WHOLE_DIGITS} digits before the decimal mark.`)
  }
  const change = Decimal(update.to).minus(holdings)
  return { holdings: update.to, holdingsChange: change.plus(holdingsChange ?? 0).toFixed() }
}
