import { heldOf, holdsNothing } from '../holdings.js'
import { canWaitForEntry, isEntry, isReached, isStop, kindOf } from '../level.js'
import { dependsOnEntry } from '../status.js'
import { Decimal, isTimesOff } from '../../values/decimal.js'
import { formatCoins } from '../../values/format.js'
import { formatHeld } from './holdingsText.js'
import { formatBriefly, formatLevel, KIND_NAMES } from './labels.js'

/** @import { Kind, PlannedLevel } from '../level.js' */
/** @import { Plan } from '../cycle.js' */
/** @import { Asset } from '../schema.js' */

/**
 * The spec's warning for a sale with no holdings, or an empty text. Exits that wait need none.
 * @type {(plan: Omit<Plan, 'version'>, asset: Asset) => string}
 */
export const noHoldingsWarning = ({ levels, waitForEntry }, asset) =>
  holdsNothing(asset) && !levels.every(isEntry) && !(waitForEntry && canWaitForEntry(levels))
    ? `This plan has a level that sells, and you hold no ${asset.symbol}.`
    : ''

/** @type {(levels: PlannedLevel[], ...kinds: Kind[]) => Big} */
const total = (levels, ...kinds) =>
  levels
    .filter((level) => kinds.includes(kindOf(level)))
    .reduce((sum, { amount }) => sum.plus(amount ?? 0), Decimal(0))

/** @type {(levels: PlannedLevel[], joint: string) => string} */
const kindsOf = (levels, joint) =>
  [...new Set(levels.map((level) => KIND_NAMES[kindOf(level)]))].join(joint)

/** @type {(levels: PlannedLevel[], asset: Asset) => (string | false)[]} */
function waitWarnings(levels, asset) {
  const [entries, exits] = [levels.filter(isEntry), levels.filter((level) => !isEntry(level))]
  const unwatched = `The ${kindsOf(exits, ' and ')} ${exits.length > 1 ? 'levels are' : 'is'} not watched`
  return [
    !holdsNothing(asset) &&
      `You hold ${formatHeld(asset)}. ${unwatched} until a ${kindsOf(entries, ' or ')} is reached.`,
    ...exits.map(
      (exit) =>
        isStop(exit) &&
        entries.every(({ price }) => Decimal(exit.price).gte(price)) &&
        `${formatBriefly(exit, asset.quoteCurrency)} is at or above every entry, so it may be reached together with the first.`,
    ),
  ]
}

/**
 * What to look at again before a plan is locked.
 * @type {(plan: Omit<Plan, 'version'>, asset: Asset, price: string | undefined) => string[]}
 */
export function planWarnings({ levels, waitForEntry }, asset, price) {
  const { symbol, quoteCurrency } = asset
  const names = levels.map((level) => formatLevel(level, quoteCurrency))
  const warnings = levels.flatMap((level, index) => [
    price &&
      (isStop(level) || !dependsOnEntry({ waitForEntry }, level)) &&
      isReached(level, price) &&
      `Already reached: ${names[index]}.`,
    price &&
      isTimesOff(level.price, price, 10) &&
      `10 times or more off the price: ${names[index]}.`,
    names.indexOf(names[index]) < index && `Two levels are the same: ${names[index]}.`,
  ])

  if (waitForEntry) warnings.unshift(...waitWarnings(levels, asset))

  // Sells and Stops are two ways out of the same coins, so each is summed alone.
  const available = total(levels, 'buy', 'breakout').plus(heldOf(asset))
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
