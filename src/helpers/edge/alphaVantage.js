import { isBuiltIn } from '../market/coins.js'
import { createQuote } from '../market/quote.js'
import { requestJson } from './request.js'
import { parseZonedTime } from '../values/time.js'

/** @import { Failure, Pair, Reply } from '../market/quote.js' */

const NAME = 'Alpha Vantage'
const GAP_MS = 1100

/**
 * In this order, because one message can hold several of the phrases.
 * @type {[RegExp, Failure][]}
 */
const NOTICES = [
  [/spreading out|per minute/, 'rateLimit'],
  [/per day/, 'dailyLimit'],
  [/premium endpoint|demo/, 'key'],
]

/**
 * Errors come with status 200. Their text can repeat the key, so none leaves this function.
 * @type {(response: import('./request.js').Response, pair: Pair, now: number) => Reply}
 */
export function readReply({ status, body }, pair, now) {
  if (status !== 200 || !body) return { failure: 'failure' }
  const error = body['Error Message']
  const notice = body.Note ?? body.Information
  const text = JSON.stringify([error, body.Note, body.Information])
  if (text.includes('apikey')) return { failure: 'key' }
  if (error !== undefined) return { results: ['unsupported'] }
  if (notice !== undefined) {
    return { failure: NOTICES.find(([phrase]) => phrase.test(text))?.[1] ?? 'rateLimit' }
  }

  const rate = body['Realtime Currency Exchange Rate']
  if (!rate) return { failure: 'failure' }
  const isPair =
    rate['1. From_Currency Code'] === pair.symbol &&
    rate['3. To_Currency Code'] === pair.quoteCurrency
  const time = parseZonedTime(rate['6. Last Refreshed'], rate['7. Time Zone'])
  const sent = { price: rate['5. Exchange Rate'], time, source: NAME }
  return { results: [isPair ? createQuote(pair, sent, now) : 'bad'] }
}

/** @type {(pair: Pair, apikey: string) => string} */
export function urlOf({ symbol, quoteCurrency }, apikey) {
  const query = new URLSearchParams({
    function: 'CURRENCY_EXCHANGE_RATE',
    from_currency: symbol,
    to_currency: quoteCurrency,
    apikey,
  })
  return `https://www.alphavantage.co/query?${query}`
}

/** The free key allows one request a second, so each waits for its turn, across sessions too. */
let nextTurn = Promise.resolve()

/** @type {import('./sources.js').Source} */
export const alphaVantage = {
  name: NAME,
  terms:
    'Needs your own key. A free key allows 25 requests a day, and each asset uses one a minute. Time away is not checked.',
  keyPage: 'https://www.alphavantage.co/support/#api-key',
  needsKey: true,
  keyAdvice: 'Check the key.',
  pairsPerRequest: () => 1,
  rateLimitMs: 0,
  // By ticker it could price another coin, or a currency.
  covers: isBuiltIn,
  async fetchQuotes([pair], key, signal) {
    const response = nextTurn.then(() => requestJson(urlOf(pair, key), signal))
    nextTurn = response.then(() => new Promise((resolve) => setTimeout(resolve, GAP_MS)))
    return readReply(await response, pair, Date.now())
  },
}
