import { findCoin } from '../market/coins.js'
import { createQuote } from '../market/quote.js'
import { requestJson } from './request.js'

/** @import { Pair, Reply } from '../market/quote.js' */

const NAME = 'CoinGecko'

/** @param {Pair} pair */
const idOf = ({ symbol }) => findCoin(symbol)?.coinGeckoId ?? ''

/** @param {Pair} pair */
const currencyOf = ({ quoteCurrency }) => quoteCurrency.toLowerCase()

/** @type {(response: { status: number, body: any }, pairs: Pair[], now: number) => Reply} */
export function readReply({ status, body }, pairs, now) {
  if (status === 401) return { failure: 'key' }
  if (status === 429) return { failure: 'rateLimit' }
  if (status !== 200 || !body || typeof body !== 'object' || Array.isArray(body)) {
    return { failure: 'failure' }
  }
  const answers = pairs.map((pair) => {
    const coin = body[idOf(pair)]
    const price = coin?.[currencyOf(pair)]
    if (price === undefined) return 'unsupported'
    const time = typeof coin.last_updated_at === 'number' ? coin.last_updated_at * 1000 : NaN
    return createQuote(pair, { price, time, source: NAME }, now)
  })
  return { answers }
}

/** @type {import('./sources.js').Source} */
export const coinGecko = {
  name: NAME,
  terms:
    'Works with no key, as best effort and limited per IP address. A free Demo key makes it steadier.',
  keyPage: 'https://www.coingecko.com/en/api/pricing',
  needsKey: false,
  onePairAtATime: false,
  async fetchQuotes(pairs, key, signal) {
    const url =
      `https://api.coingecko.com/api/v3/simple/price?ids=${pairs.map(idOf)}` +
      `&vs_currencies=${[...new Set(pairs.map(currencyOf))]}` +
      '&include_last_updated_at=true&precision=full' +
      (key && `&${new URLSearchParams({ x_cg_demo_api_key: key })}`)
    return readReply(await requestJson(url, signal), pairs, Date.now())
  },
}
