import { findCoin } from '../src/helpers/market/coins.js'
import { MINUTE } from '../src/helpers/values/time.js'
import { coinGecko, COINS } from './coinGecko.js'

export const PROVIDERS = ['https://api.coingecko.com', 'https://www.alphavantage.co']

const RATE_LIMIT_NOTE = { Note: 'The standard call frequency is 5 calls per minute.' }
const TOO_MANY = { status: 429, body: { status: { error_code: 429 } } }

/**
 * A local stand-in for both price providers. Change its fields to change its replies.
 *
 * - `prices`: by symbol, the same in every currency. A missing symbol is unsupported.
 * - `path(symbol, time)`: the price at a time, live and in history. By default it is flat.
 * - `spikes`: `{ symbol, time, price }` points that only the history holds.
 * - `holes`: `{ from, to }` spans that the history lacks.
 * - `historyLagMs`, `quoteLagMs`: how far CoinGecko's history and its live prices trail the present.
 * - `coins`: what CoinGecko lists.
 * - `time()`: the provider's timestamp, in ms.
 * - `limited`: whether CoinGecko refuses a sixth keyless request in 60 s. `refused` counts those.
 * - `mode`: 'ok', 'note' (a rate limit), 'drop', 'hang', or a raw `{ status, body }`.
 *   A function of the request's URL may return any of them, also as a promise.
 */
export function createStandIn() {
  const standIn = {
    prices: {},
    path: (symbol) => standIn.prices[symbol],
    spikes: [],
    holes: [],
    historyLagMs: 0,
    quoteLagMs: 3 * MINUTE,
    coins: COINS,
    time: () => Date.now(),
    limited: false,
    refused: 0,
    mode: 'ok',
    handle,
  }
  let keyless = []

  function alphaVantage({ searchParams: query }) {
    const symbol = query.get('from_currency')
    if (!findCoin(symbol) || !(symbol in standIn.prices)) {
      return { status: 200, body: { 'Error Message': 'Invalid API call.' } }
    }
    const rate = {
      '1. From_Currency Code': symbol,
      '3. To_Currency Code': query.get('to_currency'),
      '5. Exchange Rate': String(standIn.path(symbol, standIn.time())),
      '6. Last Refreshed': new Date(standIn.time()).toISOString().slice(0, 19).replace('T', ' '),
      '7. Time Zone': 'UTC',
    }
    return { status: 200, body: { 'Realtime Currency Exchange Rate': rate } }
  }

  function isOverLimit(url) {
    if (!standIn.limited || url.searchParams.has('x_cg_demo_api_key')) return false
    keyless = [...keyless.filter((time) => standIn.time() - time < 60_000), standIn.time()]
    return keyless.length > 5 && ++standIn.refused
  }

  /** A request listener for node:http. It passes other paths on to `next`. */
  async function handle(request, response, next = () => response.writeHead(404).end()) {
    const url = new URL(request.url, 'http://127.0.0.1')
    const isCoinGecko = url.pathname.startsWith('/api/v3/')
    if (!isCoinGecko && url.pathname !== '/query') return next()

    const isRefused = isCoinGecko && isOverLimit(url)
    let mode = typeof standIn.mode === 'function' ? await standIn.mode(url) : standIn.mode
    if (mode === 'hang') return
    if (mode === 'drop') return request.socket.destroy()
    if (isRefused) mode = 'note'
    if (mode === 'ok') mode = isCoinGecko ? coinGecko(url, standIn) : alphaVantage(url)
    if (mode === 'note') mode = isCoinGecko ? TOO_MANY : { status: 200, body: RATE_LIMIT_NOTE }
    response.writeHead(mode.status, { 'access-control-allow-origin': '*' })
    response.end(typeof mode.body === 'string' ? mode.body : JSON.stringify(mode.body))
  }

  return standIn
}
