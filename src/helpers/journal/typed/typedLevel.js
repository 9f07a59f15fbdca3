import { boundPrice, Decimal } from '../../values/decimal.js'
import { noteField, numberField } from '../../values/field.js'
import { formatEditable } from '../../values/format.js'
import { coinsOf, plannedAmount } from './typedAmount.js'
import { directionOf, isEntry, KINDS, kindOf } from '../level.js'

/** @import { Field } from '../../values/field.js' */
/** @import { Kind, PlannedLevel } from '../level.js' */
/** @import { AssetRecord } from '../schema.js' */

/**
 * A level as it stands in the editor.
 * @typedef {object} TypedLevel
 * @property {Kind} kind
 * @property {'price' | 'distance'} by Which of the two was typed. It fills the other.
 * @property {Field} price
 * @property {Field} distance
 * @property {Field} amount
 * @property {boolean} inMoney Whether the amount is in the quote currency, and not in coins.
 * @property {boolean} [isAmountRepeated] The amount came from the level above, and was not typed here.
 * @property {Field} note
 */

/** @type {(level?: PlannedLevel) => TypedLevel} */
export const typedLevel = (level) => ({
  kind: level ? kindOf(level) : 'buy',
  by: 'price',
  price: numberField(level?.price),
  distance: numberField(),
  ...plannedAmount(level),
  note: noteField(level?.note),
})

/**
 * A new level repeats the last one's kind, amount and way of entry.
 * @type {(last?: TypedLevel) => TypedLevel}
 */
export const nextLevel = ({ kind, by, amount, inMoney } = typedLevel()) => ({
  ...typedLevel(),
  kind,
  by,
  amount,
  inMoney,
  isAmountRepeated: true,
})

/** @type {(row: TypedLevel) => PlannedLevel} */
export const readLevel = ({ kind, price, amount, inMoney, note }) => ({
  ...KINDS[kind],
  price: price.value ?? '',
  amount: coinsOf({ amount, inMoney }, price.value),
  value: inMoney ? amount.value : null,
  note: note.value,
})

/** @type {(row: TypedLevel, price: Field) => TypedLevel} */
export const withPrice = (row, price) => ({
  ...row,
  by: 'price',
  price,
  distance: numberField(),
})

/**
 * Why a distance that reads as a number gives no price.
 * @param {TypedLevel} row
 */
export function distanceError({ kind, distance }) {
  if (!distance.value) return distance.error
  const isBelow = KINDS[kind].trigger === 'below'
  if ((isBelow ? /\+/ : /[-−–]/).test(distance.text)) {
    return `This kind lies ${KINDS[kind].trigger} the price. Leave out the sign, or change the kind.`
  }
  if (isBelow && Decimal(distance.value).gte(100)) return 'Below the price, use less than 100%.'
}

/** @type {(row: TypedLevel, distance: Field, freshPrice: string) => TypedLevel} */
export function withDistance(row, distance, freshPrice) {
  /** @type {TypedLevel} */
  const typed = { ...row, by: 'distance', distance, price: numberField() }
  if (!distance.value || distanceError(typed)) return typed
  const offset = Decimal(distance.value).times(directionOf(KINDS[row.kind]))
  return { ...typed, price: numberField(boundPrice(offset.plus(100).times(freshPrice).div(100))) }
}

/**
 * A typed distance follows the fresh price until it is saved.
 * @type {<T extends TypedLevel>(row: T, freshPrice: string) => T}
 */
export const followPrice = (row, freshPrice) =>
  row.by === 'distance' && row.distance.value
    ? { ...row, ...withDistance(row, row.distance, freshPrice) }
    : row

/**
 * What a level of this kind repeats: the amount of the last one like it. With none it is empty, in
 * coins on an exit, and otherwise in the unit of the last entry.
 * @type {(kind: Kind, above: TypedLevel[]) => Pick<TypedLevel, 'amount' | 'inMoney'>}
 */
function repeatedAmount(kind, above) {
  const alike = above.findLast((row) => row.kind === kind)
  if (alike) return { amount: alike.amount, inMoney: alike.inMoney }
  const entry = above.findLast((row) => isEntry(KINDS[row.kind])) ?? above.at(-1)
  return { amount: numberField(), inMoney: isEntry(KINDS[kind]) && Boolean(entry?.inMoney) }
}

/**
 * A typed amount stays as it is. With no fresh price, so does the price.
 * @type {(row: TypedLevel, kind: Kind, freshPrice: string | null, above: TypedLevel[]) => TypedLevel}
 */
export function withKind(row, kind, freshPrice, above) {
  const changed = { ...row, kind, ...(row.isAmountRepeated && repeatedAmount(kind, above)) }
  return row.by === 'distance' && freshPrice
    ? withDistance(changed, row.distance, freshPrice)
    : withPrice(changed, row.price)
}

/**
 * A Sell below the price is probably a Stop, and a Buy above it a Breakout.
 * @type {(row: TypedLevel, marketPrice: string | undefined) => Kind | undefined}
 */
export function likelierKind({ kind, price }, marketPrice) {
  if (!price.value || !marketPrice) return
  if (kind === 'sell' && Decimal(price.value).lt(marketPrice)) return 'stop'
  if (kind === 'buy' && Decimal(price.value).gt(marketPrice)) return 'breakout'
}

/**
 * Another asset's kinds and offsets, to 0.01%, as distances that follow a price. Amounts in this
 * currency's money come along. A plan with no anchor has no offsets.
 * @type {(from: AssetRecord, currency: string, price: string) => TypedLevel[]}
 */
export function copyPlan({ asset, cycle: { levels, anchorPrice } }, currency, price) {
  if (!anchorPrice) return []
  return levels.map((level) => {
    const value = asset.quoteCurrency === currency ? level.value : null
    const exact = Decimal(level.price).minus(anchorPrice).times(100).div(anchorPrice)
    // Rounding must not take a level down to 0.
    const offset = exact.lt(-99.99) ? Decimal(-99.99) : exact.round(2)
    const text = formatEditable(offset.abs().toFixed())
    const distance = { text, value: offset.times(directionOf(level)).toFixed() }
    return withDistance(typedLevel({ ...level, amount: null, value, note: null }), distance, price)
  })
}
