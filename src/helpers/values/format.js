import { roundApart } from './decimal.js'

const RIGHT_TO_LEFT = /[\u0590-\u08ff\u200f\ufb1d-\ufdff\ufe70-\ufefc]/

/**
 * Keeps right-to-left text from reordering the figures, arrows and clauses around it.
 * @param {string} text
 */
export const isolate = (text) => (RIGHT_TO_LEFT.test(text) ? `\u2068${text}\u2069` : text)

/**
 * Makes each formatter once, on first use: building one costs far more than using it.
 * @template T
 * @param {(key: string) => T} build
 */
export function cached(build) {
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

/**
 * Intl keeps every digit of a string, where a number would lose some.
 * @type {(formatter: Intl.NumberFormat, value: string | number) => string}
 */
const digits = (formatter, value) => isolate(formatter.format(/** @type {`${number}`} */ (value)))

/** The device's decimal mark. */
export const decimalMark = cached(() => grouped().formatToParts(0.5)[1].value)

/** @param {string | number} value */
export const formatNumber = (value) => digits(grouped(), value)

/** @param {string} value */
export const formatEditable = (value) => value.replace('.', decimalMark())

/** @type {(amount: string, symbol: string) => string} */
export const formatCoins = (amount, symbol) => `${formatNumber(amount)} ${isolate(symbol)}`

/**
 * A narrow line may break beside a code such as CHF, or it would break inside it.
 * @param {string} price
 */
const breakable = (price) => price.replace(/\u00a0((?<=[A-Z]{3}.)|(?=\u200f?[A-Z]{3}))/, ' ')

/** @type {(price: string, currency: string) => string} */
export const formatPrice = (price, currency) =>
  breakable(digits((price.includes('.') ? money : wholeMoney)(currency), price))

/**
 * Rounded, but with the digits that tell it from each of the levels.
 * @type {(price: string, currency: string, levels?: { price: string }[]) => string}
 */
export const formatMarketPrice = (price, currency, levels = []) =>
  breakable(digits(money(currency), roundApart(price, levels)))

/** @type {(count: number, noun: string) => string} */
export const formatCount = (count, noun) =>
  `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`
