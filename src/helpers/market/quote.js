import { Decimal, MAX_PRICE, MIN_PRICE } from '../values/decimal.js'

/** @import { Asset, PriceQuote } from '../journal/schema.js' */

/** @typedef {Pick<Asset, 'symbol' | 'quoteCurrency'>} Pair */
/** @typedef {'key' | 'rateLimit' | 'dailyLimit' | 'failure' | 'storage'} Failure */
/** @typedef {PriceQuote | 'unsupported' | 'bad'} Answer */
/** @typedef {{ failure: Failure } | { answers: Answer[] }} Reply One answer per pair asked for. */

const NUMBER = /^\d{1,40}(\.\d{1,40})?(e[-+]?\d{1,3})?$/i
const YEAR_10000 = Date.UTC(10000, 0)

/** @param {Pair} pair */
export const pairKey = ({ symbol, quoteCurrency }) => `${symbol}/${quoteCurrency}`

/**
 * A quote counts only with a price above 0 and a real time. A 0 would flag every buy level.
 * @param {Pair} pair
 * @param {{ price: unknown, time: number, source: string }} sent
 * @param {number} now
 * @returns {PriceQuote | 'bad'}
 */
export function createQuote({ symbol, quoteCurrency }, { price, time, source }, now) {
  if (typeof price !== 'string' && typeof price !== 'number') return 'bad'
  if (!NUMBER.test(String(price)) || !(time > 0 && time < YEAR_10000)) return 'bad'
  const exact = Decimal(price)
  if (exact.lt(MIN_PRICE) || exact.gt(MAX_PRICE)) return 'bad'
  return {
    symbol,
    quote: quoteCurrency,
    price: exact.toFixed(),
    source,
    providerTime: new Date(time).toISOString(),
    fetchedAt: new Date(now).toISOString(),
  }
}

/**
 * Whether a quote from this session may be judged: it was fresh on arrival, and still is.
 * @type {(quote: PriceQuote, now: number, staleAfterSec: number) => boolean}
 */
export const isFresh = ({ providerTime, fetchedAt }, now, staleAfterSec) =>
  [Date.parse(fetchedAt), now].every(
    (moment) => Math.abs(moment - Date.parse(providerTime)) <= staleAfterSec * 1000,
  )
