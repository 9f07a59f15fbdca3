import { coinsFor } from '../../values/decimal.js'
import { numberField, typedNumber } from '../../values/field.js'

/** @import { Field } from '../../values/field.js' */
/** @import { PlannedLevel } from '../level.js' */
/** @import { Asset } from '../schema.js' */

/**
 * An amount as it stands in its field, in coins or `inMoney`: the quote currency.
 * @typedef {{ amount: Field, inMoney: boolean }} TypedAmount
 */

/** @type {(level?: PlannedLevel) => TypedAmount} */
export const plannedAmount = (level) => ({
  amount: numberField(level?.value ?? level?.amount),
  inMoney: Boolean(level?.value),
})

/** @type {(inMoney: boolean, asset: Asset) => string} */
export const unitOf = (inMoney, asset) => (inMoney ? asset.quoteCurrency : asset.symbol)

/** @type {(typed: TypedAmount, price: string | null) => string | null} */
export const coinsOf = ({ amount: { value }, inMoney }, price) =>
  inMoney ? value && price && coinsFor(value, price) : value

/**
 * Why an amount cannot be saved.
 * @type {(typed: TypedAmount, price: string | null) => string | undefined}
 */
export const amountError = (typed, price) =>
  price && typed.amount.value && !coinsOf(typed, price)
    ? 'At this price, that is too few or too many coins to record.'
    : typed.amount.error

/**
 * Reads an amount. One that names the other unit, as "$250" does among coins, switches to it.
 * @type {(text: string, inMoney: boolean, asset: Asset) => TypedAmount}
 */
export function typedAmount(text, inMoney, asset) {
  const [same, other] = [inMoney, !inMoney].map((isMoney) => ({
    amount: typedNumber(text, 'amount', unitOf(isMoney, asset)),
    inMoney: isMoney,
  }))
  const reads = (/** @type {TypedAmount} */ { amount }) => !amount.error || amount.readings
  // Another currency's sign is refused as money too, or removing it would leave that many coins.
  const hasSign = !inMoney && /\p{Sc}/u.test(text)
  return !reads(same) && (reads(other) || hasSign) ? other : same
}

/**
 * Changes the unit and keeps the figure, without a sign that was typed with it.
 * @type {(typed: TypedAmount) => TypedAmount}
 */
export const withOtherUnit = ({ amount, inMoney }) => ({
  amount: amount.value ? numberField(amount.value) : amount,
  inMoney: !inMoney,
})
