import { boundPrice, Decimal } from '../../values/decimal.js'
import { noteEntry, numberEntry } from '../../values/entry.js'
import { coinsOf, plannedAmount } from './amountEntry.js'
import { KINDS, kindOf, recentre } from '../level.js'

/** @import { Entry } from '../../values/entry.js' */
/** @import { Kind, PlannedLevel } from '../level.js' */
/** @import { Cycle } from '../schema.js' */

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
  ...plannedAmount(level),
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
  amount: coinsOf({ amount, inMoney }, price.value),
  value: inMoney ? amount.value : null,
  note: note.value,
})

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
