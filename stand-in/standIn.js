import { findCoin, searchCoins } from '../src/helpers/market/coins.js'

export const PROVIDERS = ['https://api.coingecko.com', 'https://www.alphavantage.co']

const RATE_LIMIT_NOTE = { Note: 'The standard call frequency is 5 calls per minute.' }

/**
 * A local stand-in for both price providers. Change its fields to change its replies.
 *
 * - `prices`: by symbol, the same in every currency. A missing symbol is unsupported.
 * - `time()`: the provider's timestamp, in ms.
 * - `mode`: 'ok', 'note' (a rate limit), 'drop', 'hang', or a raw `{ status, body }`.
 *   A function of the request's URL may return any of them, also as a promise.
 */
export function createStandIn() {
  const standIn = { prices: {}, time: () => Date.now(), mode: 'ok', handle }

  function alphaVantage(query) {
    const symbol = query.get('from_currency')
    if (!findCoin(symbol) || !(symbol in standIn.prices)) {
      return { 'Error Message': 'Invalid API call.' }
    }
    return {
      'Realtime Currency Exchange Rate': {
        '1. From_Currency Code': symbol,
        '3. To_Currency Code': query.get('to_currency'),
        '5. Exchange Rate': String(standIn.prices[symbol]),
        '6. Last Refreshed': new Date(standIn.time()).toISOString().slice(0, 19).replace('T', ' '),
        '7. Time Zone': 'UTC',
      },
    }
  }

  function coinGecko(query) {
    const ids = query.get('ids')?.split(',') ?? []
    const currencies = query.get('vs_currencies')?.split(',') ?? []
    const quote = (symbol) => ({
      ...Object.fromEntries(currencies.map((code) => [code, Number(standIn.prices[symbol])])),
      last_updated_at: Math.floor(standIn.time() / 1000),
    })
    return Object.fromEntries(
      searchCoins('')
        .filter(({ symbol, coinGeckoId }) => ids.includes(coinGeckoId) && symbol in standIn.prices)
        .map(({ symbol, coinGeckoId }) => [coinGeckoId, quote(symbol)]),
    )
  }

  /** A request listener for node:http. It passes other paths on to `next`. */
  async function handle(request, response, next = () => response.writeHead(404).end()) {
    const url = new URL(request.url, 'http://127.0.0.1')
    const provider = { '/query': alphaVantage, '/api/v3/simple/price': coinGecko }[url.pathname]
    if (!provider) return next()

    let mode = typeof standIn.mode === 'function' ? await standIn.mode(url) : standIn.mode
    if (mode === 'hang') return
    if (mode === 'drop') return request.socket.destroy()
    if (mode === 'ok') mode = { status: 200, body: provider(url.searchParams) }
    if (mode === 'note') {
      mode = { status: provider === alphaVantage ? 200 : 429, body: RATE_LIMIT_NOTE }
    }
    response.writeHead(mode.status, { 'access-control-allow-origin': '*' })
    response.end(typeof mode.body === 'string' ? mode.body : JSON.stringify(mode.body))
  }

  return standIn
}
