import { Decimal, roundPrice } from './decimal.js'

/** @import { Cycle, Level } from '../journal/schema.js' */

/** @type {Record<Level['side'], string>} */
export const SIDE_LABELS = { buy: 'Buy at or below', sell: 'Sell at or above' }

export const OUTCOME_LABELS = { followed: 'Followed', missed: 'Missed' }

/** @type {Record<Level['status'] | Cycle['state'], string>} */
export const STATUS_LABELS = {
  pending: 'Pending',
  attention: 'Needs attention',
  ...OUTCOME_LABELS,
  draft: 'Draft',
  armed: 'Armed',
  completed: 'Completed',
  replaced: 'Replaced',
}

/**
 * Makes each formatter once, on first use: building one costs far more than using it.
 * @template T
 * @param {(key: string) => T} build
 */
function cached(build) {
  /** @type {Record<string, T>} */
  const built = {}
  return (key = '') => (built[key] ??= build(key))
}

/** @param {Intl.NumberFormatOptions} options */
const exact = (options) =>
  new Intl.NumberFormat(undefined, { maximumFractionDigits: 20, ...options })

const grouped = cached(() => exact({}))
const wholeMoney = cached((currency) =>
  exact({ style: 'currency', currency, minimumFractionDigits: 0 }),
)
const money = cached((currency) => exact({ style: 'currency', currency, minimumFractionDigits: 2 }))
const day = cached(() => new Intl.DateTimeFormat(undefined, { dateStyle: 'medium' }))
const moment = cached(
  () => new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'medium' }),
)

/**
 * Intl keeps every digit of a string, where a number would lose some.
 * @param {string | number} value
 */
const digits = (value) => /** @type {`${number}`} */ (value)

/** The device's decimal mark. */
export const decimalMark = cached(() => grouped().formatToParts(0.5)[1].value)

/** @param {string | number} value */
export const formatNumber = (value) => grouped().format(digits(value))

/** @param {string} value */
export const formatEditable = (value) => value.replace('.', decimalMark())

/** @type {(amount: string, symbol: string) => string} */
export const formatCoins = (amount, symbol) => `${formatNumber(amount)} ${symbol}`

/** @type {(price: string, currency: string) => string} */
export const formatPrice = (price, currency) =>
  (price.includes('.') ? money : wholeMoney)(currency).format(digits(price))

/** @type {(price: string, currency: string) => string} */
export const formatMarketPrice = (price, currency) =>
  money(currency).format(digits(roundPrice(price)))

/** @type {(level: Pick<Level, 'side' | 'price'>, currency: string) => string} */
export const formatLevel = ({ side, price }, currency) =>
  `${SIDE_LABELS[side]} ${formatPrice(price, currency)}`

/**
 * How far a level is from the price, as in "7.6% below".
 * @type {(levelPrice: string, price: string) => string}
 */
export function formatDistance(levelPrice, price) {
  const gap = Decimal(levelPrice).minus(price)
  if (gap.eq(0)) return 'at the price'
  const percent = gap.abs().times(100).div(price).round(1)
  const size = percent.eq(0) ? `under ${formatNumber(0.1)}` : formatNumber(percent.toFixed())
  return `${size}% ${gap.lt(0) ? 'below' : 'above'}`
}

/** @param {string} time */
export const formatDay = (time) => day().format(new Date(time))

/** @param {string} time */
export const formatTime = (time) => moment().format(new Date(time))

/** @type {(time: string, now: number) => string} */
export function formatAge(time, now) {
  const minutes = Math.trunc((now - Date.parse(time)) / 60_000)
  if (minutes < 0) return 'ahead of this device’s clock'
  if (minutes < 1) return 'under 1 min ago'
  if (minutes < 60) return `${minutes} min ago`
  const hours = Math.floor(minutes / 60)
  return hours < 48 ? `${hours} h ago` : `${formatNumber(Math.floor(hours / 24))} days ago`
}

/** @type {(count: number, noun: string) => string} */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`
