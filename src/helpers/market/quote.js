import { Decimal, MAX_PRICE, MIN_PRICE } from '../values/decimal.js'

/** @import { Asset, PriceQuote } from '../journal/schema.js' */

/** @typedef {Pick<Asset, 'symbol' | 'coinId' | 'quoteCurrency'>} Pair */
/** @typedef {'key' | 'rateLimit' | 'dailyLimit' | 'monthlyLimit' | 'failure' | 'storage'} Failure */

/**
 * A source has no prices for an `unsupported` pair. A `missing` one was left out of this reply.
 * @typedef {PriceQuote | 'unsupported' | 'missing' | 'bad'} PairResult
 */
/** @typedef {{ failure: Failure } | { results: PairResult[] }} Reply One result per pair asked for. */

/** A price this many times off its neighbours is more likely a glitch than a move. */
export const WILD_TIMES = 5

const NUMBER = /^\d{1,40}(\.\d{1,40})?(e[-+]?\d{1,3})?$/i
const YEAR_10000 = Date.UTC(10000, 0)

/**
 * A provider's price as a decimal, if it is above 0 and fits a price field.
 * @param {unknown} price
 */
export function readPrice(price) {
  if ((typeof price !== 'string' && typeof price !== 'number') || !NUMBER.test(`${price}`))
    return null
  const exact = Decimal(price)
  return exact.lt(MIN_PRICE) || exact.gt(MAX_PRICE) ? null : exact.toFixed()
}

/**
 * A quote counts only with a price above 0 and a real time. A 0 would flag every buy level.
 * @param {Pair} pair
 * @param {{ price: unknown, time: number, source: string }} sent
 * @param {number} now
 * @returns {PriceQuote | 'bad'}
 */
export function createQuote({ symbol, quoteCurrency }, { time, source, ...sent }, now) {
  const price = readPrice(sent.price)
  if (!price || !(time > 0 && time < YEAR_10000)) return 'bad'
  return {
    symbol,
    quote: quoteCurrency,
    price,
    source,
    providerTime: new Date(time).toISOString(),
    fetchedAt: new Date(now).toISOString(),
  }
}

/** @type {(quote: PriceQuote, moment: number, staleAfterSec: number) => boolean} */
const isNear = ({ providerTime }, moment, staleAfterSec) =>
  Math.abs(moment - Date.parse(providerTime)) <= staleAfterSec * 1000

/** @type {(quote: PriceQuote, staleAfterSec: number) => boolean} */
export const arrivedFresh = (quote, staleAfterSec) =>
  isNear(quote, Date.parse(quote.fetchedAt), staleAfterSec)

/**
 * Whether a quote from this session may be judged: it was fresh on arrival, and still is.
 * @type {(quote: PriceQuote, now: number, staleAfterSec: number) => boolean}
 */
export const isFresh = (quote, now, staleAfterSec) =>
  arrivedFresh(quote, staleAfterSec) && isNear(quote, now, staleAfterSec)

/** @param {Failure} failure */
export const isLimit = (failure) => failure.endsWith('Limit')
