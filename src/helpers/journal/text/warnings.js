import { isReached, kindOf } from '../level.js'
import { Decimal, isTimesOff } from '../../values/decimal.js'
import { formatCoins } from '../../values/format.js'
import { formatLevel } from './labels.js'

/** @import { Kind, PlannedLevel } from '../level.js' */
/** @import { Asset } from '../schema.js' */

/** @type {(levels: PlannedLevel[], holdings: string) => boolean} */
export const sellsWithNothingHeld = (levels, holdings) =>
  Decimal(holdings).eq(0) && levels.some(({ side }) => side === 'sell')

/** @type {(levels: PlannedLevel[], ...kinds: Kind[]) => Big} */
const total = (levels, ...kinds) =>
  levels
    .filter((level) => kinds.includes(kindOf(level)))
    .reduce((sum, { amount }) => sum.plus(amount ?? 0), Decimal(0))

/**
 * What to look at again before a plan is locked.
 * @type {(levels: PlannedLevel[], asset: Asset, price: string | undefined) => string[]}
 */
export function planWarnings(levels, { symbol, quoteCurrency, holdings }, price) {
  const names = levels.map((level) => formatLevel(level, quoteCurrency))
  const warnings = levels.flatMap((level, index) => [
    price && isReached(level, price) && `Already reached: ${names[index]}.`,
    price &&
      isTimesOff(level.price, price, 10) &&
      `10 times or more off the price: ${names[index]}.`,
    names.indexOf(names[index]) < index && `Two levels are the same: ${names[index]}.`,
  ])

  // Sells and Stops are two ways out of the same coins, so each is summed alone.
  const available = total(levels, 'buy', 'breakout').plus(holdings)
  const coins = (/** @type {Big} */ amount) => formatCoins(amount.toFixed(), symbol)
  for (const [name, sold] of Object.entries({
    Sells: total(levels, 'sell'),
    Stops: total(levels, 'stop'),
  })) {
    if (sold.lte(available)) continue
    warnings.push(`${name} total ${coins(sold)}, but you hold and plan to buy ${coins(available)}.`)
  }
  return [...new Set(warnings.flatMap((warning) => warning || []))]
}
