import { boundPrice, Decimal } from '../../values/decimal.js'
import { noteEntry, numberEntry } from '../../values/entry.js'
import { formatEditable } from '../../values/format.js'
import { coinsOf, plannedAmount } from './amountEntry.js'
import { directionOf, distance as distanceOf, isEntry, KINDS, kindOf } from '../level.js'

/** @import { Entry } from '../../values/entry.js' */
/** @import { Kind, PlannedLevel } from '../level.js' */
/** @import { AssetRecord } from '../schema.js' */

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
  const offset = Decimal(distance.value).times(directionOf(KINDS[entry.kind]))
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

/**
 * An exit sells what its entry buys, so money that repeats an entry's becomes those coins.
 * @type {(entry: LevelEntry, kind: Kind, above: LevelEntry[]) => Partial<LevelEntry> | undefined}
 */
function amountAsExit({ amount, inMoney, ...entry }, kind, above) {
  if (!inMoney || !isEntry(KINDS[entry.kind]) || isEntry(KINDS[kind])) return
  const coins = above
    .map(enteredLevel)
    .findLast((level) => isEntry(level) && level.value && level.value === amount.value)?.amount
  return coins ? { amount: numberEntry(coins), inMoney: false } : undefined
}

/** @type {(entry: LevelEntry, kind: Kind, freshPrice: string | null, above: LevelEntry[]) => LevelEntry} */
export function withKind(entry, kind, freshPrice, above) {
  const changed = { ...entry, ...amountAsExit(entry, kind, above), kind }
  return entry.by === 'distance' && freshPrice
    ? withDistance(changed, entry.distance, freshPrice)
    : withPrice(changed, entry.price)
}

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
 * Another asset's kinds and % offsets around a price, as distances that follow it. Amounts in this
 * currency's money come along. A plan with no anchor has no offsets.
 * @type {(from: AssetRecord, currency: string, price: string) => LevelEntry[]}
 */
export function copyPlan({ asset, cycle: { levels, anchorPrice } }, currency, price) {
  if (!anchorPrice) return []
  return levels.map((level) => {
    const value = asset.quoteCurrency === currency ? level.value : null
    const offset = Decimal(level.price).minus(anchorPrice).times(100).div(anchorPrice)
    // The field shows it rounded, and keeps it exact until it is typed in.
    const distance = {
      text: formatEditable(distanceOf(level.price, anchorPrice).toFixed()),
      value: offset.times(directionOf(level)).toFixed(),
    }
    return withDistance(levelEntry({ ...level, amount: null, value, note: null }), distance, price)
  })
}
