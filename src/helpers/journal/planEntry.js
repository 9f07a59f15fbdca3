import { boundPrice, coinsFor, Decimal } from '../values/decimal.js'
import { noteEntry, numberEntry, typedNumber } from '../values/entry.js'
import { KINDS, kindOf, recentre } from './level.js'

/** @import { Entry } from '../values/entry.js' */
/** @import { Kind, PlannedLevel } from './level.js' */
/** @import { Asset, Cycle } from './schema.js' */

/**
 * A level as it stands in the editor.
 * @typedef {object} LevelEntry
 * @property {Kind} kind
 * @property {'price' | 'distance'} by Which of the two was typed. It fills the other.
 * @property {Entry} price
 * @property {Entry} distance
 * @property {Entry} amount
 * @property {boolean} inMoney Whether the amount is in the quote currency, and not in coins.
 * @property {Entry} note
 */

/** @type {(level?: PlannedLevel) => LevelEntry} */
export const levelEntry = (level) => ({
  kind: level ? kindOf(level) : 'buy',
  by: 'price',
  price: numberEntry(level?.price),
  distance: numberEntry(),
  amount: numberEntry(level?.value ?? level?.amount),
  inMoney: Boolean(level?.value),
  note: noteEntry(level?.note),
})

/**
 * A new level repeats the last one's kind, amount and way of entry.
 * @type {(last?: LevelEntry) => LevelEntry}
 */
export const nextEntry = ({ kind, by, amount, inMoney } = levelEntry()) => ({
  ...levelEntry(),
  kind,
  by,
  amount,
  inMoney,
})

/** @type {(entry: LevelEntry) => PlannedLevel} */
export const enteredLevel = ({ kind, price, amount, inMoney, note }) => ({
  ...KINDS[kind],
  price: price.value ?? '',
  amount: inMoney
    ? amount.value && price.value && coinsFor(amount.value, price.value)
    : amount.value,
  value: inMoney ? amount.value : null,
  note: note.value,
})

/**
 * Why an amount cannot be saved.
 * @param {LevelEntry} entry
 */
export function amountError(entry) {
  const { price, value, amount } = enteredLevel(entry)
  const givesNoCoins = price && value && !amount
  return givesNoCoins
    ? 'At this price, that is too few or too many coins to record.'
    : entry.amount.error
}

/**
 * Changes the amount's unit and keeps its figure. A refused "$250" is read again in the new unit.
 * @type {(entry: LevelEntry, asset: Asset) => LevelEntry}
 */
export function withOtherUnit({ amount, inMoney, ...entry }, { symbol, quoteCurrency }) {
  const isRefused = amount.error && !amount.readings
  const unit = inMoney ? symbol : quoteCurrency
  return {
    ...entry,
    inMoney: !inMoney,
    amount: isRefused ? typedNumber(amount.text, 'amount', unit) : amount,
  }
}

/** @type {(entry: LevelEntry, price: Entry) => LevelEntry} */
export const withPrice = (entry, price) => ({
  ...entry,
  by: 'price',
  price,
  distance: numberEntry(),
})

/**
 * Why a distance that reads as a number gives no price.
 * @param {LevelEntry} entry
 */
export function distanceError({ kind, distance }) {
  if (!distance.value) return distance.error
  const isBelow = KINDS[kind].trigger === 'below'
  if ((isBelow ? /\+/ : /[-−–]/).test(distance.text)) {
    return `This kind lies ${KINDS[kind].trigger} the price. Leave out the sign, or change the kind.`
  }
  if (isBelow && Decimal(distance.value).gte(100)) return 'Below the price, use less than 100%.'
}

/** @type {(entry: LevelEntry, distance: Entry, freshPrice: string) => LevelEntry} */
export function withDistance(entry, distance, freshPrice) {
  /** @type {LevelEntry} */
  const typed = { ...entry, by: 'distance', distance, price: numberEntry() }
  if (!distance.value || distanceError(typed)) return typed
  const offset = Decimal(distance.value).times(KINDS[entry.kind].trigger === 'below' ? -1 : 1)
  return { ...typed, price: numberEntry(boundPrice(offset.plus(100).times(freshPrice).div(100))) }
}

/**
 * A typed distance follows the fresh price until it is saved.
 * @type {<T extends LevelEntry>(entry: T, freshPrice: string) => T}
 */
export const followPrice = (entry, freshPrice) =>
  entry.by === 'distance' && entry.distance.value
    ? { ...entry, ...withDistance(entry, entry.distance, freshPrice) }
    : entry

/** @type {(entry: LevelEntry, kind: Kind, freshPrice: string | null) => LevelEntry} */
export const withKind = (entry, kind, freshPrice) =>
  entry.by === 'distance' && freshPrice
    ? withDistance({ ...entry, kind }, entry.distance, freshPrice)
    : withPrice({ ...entry, kind }, entry.price)

/**
 * A Sell below the price is probably a Stop, and a Buy above it a Breakout.
 * @type {(entry: LevelEntry, marketPrice: string | undefined) => Kind | undefined}
 */
export function likelierKind({ kind, price }, marketPrice) {
  if (!price.value || !marketPrice) return
  if (kind === 'sell' && Decimal(price.value).lt(marketPrice)) return 'stop'
  if (kind === 'buy' && Decimal(price.value).gt(marketPrice)) return 'breakout'
}

/**
 * Another asset's kinds and % offsets around a price. Without an anchor it has no offsets.
 * @type {(cycle: Cycle, price: string) => PlannedLevel[]}
 */
export const copyPlan = ({ levels, anchorPrice }, price) =>
  anchorPrice
    ? levels.map((level) => ({
        ...recentre(level, anchorPrice, price),
        amount: null,
        value: null,
        note: null,
      }))
    : []
