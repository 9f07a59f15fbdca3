import { createQuote, readPrice } from '../market/quote.js'
import { CLOCKS_DIFFER_MS, MINUTE } from '../values/time.js'
import { requestJson } from './request.js'

/** @import { Coin } from '../market/coins.js' */
/** @import { DayRange, Point } from '../market/away/replies.js' */
/** @import { Failure, Pair, Reply } from '../market/quote.js' */
/** @import { Response } from './request.js' */

/**
 * An address under the API, and how to read a good reply from it.
 * @template T
 * @typedef {{ path: string, read: (body: any, now: number) => T | undefined }} Endpoint
 */

const NAME = 'CoinGecko'
const LONGEST_SYMBOL = 30
const LONGEST_NAME = 100
const MOST_PAIRS = 100
/** A longer address is reported to get a 403. All but its ids and its key takes under 200. */
const ROOM_FOR_IDS = 2000 - 200

/** @param {Pair[]} pairs */
const idsOf = (pairs) => pairs.map(({ coinId }) => encodeURIComponent(coinId)).join()

/** @param {Pair} pair */
const currencyOf = ({ quoteCurrency }) => quoteCurrency.toLowerCase()

/** @param {string} key */
const keyPart = (key) => key && `&${new URLSearchParams({ x_cg_demo_api_key: key })}`

/**
 * How many of these pairs, from the first, one request takes.
 * @type {(pairs: Pair[], key: string) => number}
 */
function pairsPerRequest(pairs, key) {
  let room = ROOM_FOR_IDS - keyPart(key).length
  const fitting = pairs
    .slice(0, MOST_PAIRS)
    .filter((pair) => (room -= idsOf([pair]).length + 1) >= 0)
  return Math.max(fitting.length, 1)
}

/** @type {(pairs: Pair[]) => Endpoint<Reply>} */
export const prices = (pairs) => ({
  path: `/simple/price?ids=${idsOf(pairs)}&vs_currencies=${[...new Set(pairs.map(currencyOf))]}&include_last_updated_at=true&precision=full`,
  read(body, now) {
    if (Array.isArray(body)) return
    const results = pairs.map((pair) => {
      const coin = body[pair.coinId]
      const price = coin?.[currencyOf(pair)]
      if (price === undefined) return 'missing'
      const time = typeof coin.last_updated_at === 'number' ? coin.last_updated_at * 1000 : NaN
      return createQuote(pair, { price, time, source: NAME }, now)
    })
    return { results }
  },
})

/**
 * Five-minute points for the last day, or hourly ones for a span of up to 90 days.
 * @type {(pair: Pair, when: { kind: 'day' | 'span', from: number, to: number }) => Endpoint<Point[]>}
 */
export function chart(pair, { kind, from, to }) {
  const base = `/coins/${idsOf([pair])}/market_chart`
  const span = `from=${Math.floor(from / 1000)}&to=${Math.floor(to / 1000)}`
  const [path, when] = kind === 'day' ? [base, 'days=1'] : [`${base}/range`, span]
  return {
    path: `${path}?vs_currency=${currencyOf(pair)}&${when}&precision=full`,
    read(body) {
      if (!Array.isArray(body.prices)) return
      /** @param {any} point */
      const isSound = (point) =>
        Array.isArray(point) &&
        point.slice(0, 2).filter((value) => Number.isFinite(value) && value > 0).length === 2 &&
        point[0] <= to + CLOCKS_DIFFER_MS
      return body.prices.filter(isSound)
    },
  }
}

/** @type {(row: any, now: number) => DayRange | null} */
function readRange(row, now) {
  const [low, high] = [readPrice(row?.low_24h), readPrice(row?.high_24h)]
  const end = typeof row?.last_updated === 'string' ? Date.parse(row.last_updated) : NaN
  if (Number(low) > Number(high ?? Infinity)) return null
  return (low ?? high) && end > 0 && end <= now + CLOCKS_DIFFER_MS
    ? { low, high, end, source: NAME }
    : null
}

/**
 * Each pair's low and high of the last day, or null. The pairs share one currency.
 * @type {(pairs: Pair[]) => Endpoint<(DayRange | null)[]>}
 */
export const dayRanges = (pairs) => ({
  path: `/coins/markets?vs_currency=${currencyOf(pairs[0])}&ids=${idsOf(pairs)}&per_page=250`,
  read(body, now) {
    if (!Array.isArray(body)) return
    const rows = new Map(body.map((row) => [row?.id, row]))
    return pairs.map(({ coinId }) => readRange(rows.get(coinId), now))
  },
})

/**
 * A provider's word as one line of visible characters.
 * @type {(text: unknown, longest: number) => string}
 */
const plain = (text, longest) =>
  typeof text === 'string'
    ? [...text.replace(/\s+/g, ' ').replace(/\p{C}/gu, '')].slice(0, longest).join('').trim()
    : ''

/** @type {(text: string) => Endpoint<Coin[]>} */
export const search = (text) => ({
  path: `/search?${new URLSearchParams({ query: text })}`,
  read(body) {
    if (!Array.isArray(body.coins)) return
    return body.coins.flatMap((/** @type {any} */ coin) => {
      const symbol = plain(coin?.symbol, LONGEST_SYMBOL).toUpperCase()
      const coinId = plain(coin?.id, Infinity)
      const rank = Number.isInteger(coin?.market_cap_rank) ? coin.market_cap_rank : null
      return symbol && coinId
        ? { symbol, name: plain(coin.name, LONGEST_NAME) || symbol, coinId, rank }
        : []
    })
  },
})

/** @type {(response: Response) => Failure | undefined} */
function failureOf({ status, body }) {
  const code = body?.error_code ?? body?.status?.error_code ?? body?.error?.status?.error_code
  if (status === 429) return code === 10006 ? 'monthlyLimit' : 'rateLimit'
  // 10012 comes for history past 365 days, whatever the key.
  if ((status === 401 && code !== 10012) || (status === 400 && code === 10010)) return 'key'
  if (status !== 200 || !body || typeof body !== 'object' || code || body.error) return 'failure'
}

/** @type {<T>(endpoint: Endpoint<T>, response: Response, now: number) => { found: T } | { failure: Failure }} */
export function readReply(endpoint, response, now) {
  const failure = failureOf(response)
  const found = failure ? undefined : endpoint.read(response.body, now)
  return found ? { found } : { failure: failure ?? 'failure' }
}

/** @type {(endpoint: Endpoint<unknown>, key: string) => string} */
export const urlOf = ({ path }, key) => `https://api.coingecko.com/api/v3${path}${keyPart(key)}`

/** @type {<T>(endpoint: Endpoint<T>, key: string, signal?: AbortSignal) => Promise<{ found: T } | { failure: Failure }>} */
export const ask = async (endpoint, key, signal) =>
  readReply(endpoint, await requestJson(urlOf(endpoint, key), signal), Date.now())

/** @type {import('./sources.js').Source} */
export const coinGecko = {
  name: NAME,
  terms:
    'Works with no key, as best effort: about 5 requests a minute from your network. A free Demo key is more reliable, checks time away at once, and allows 10,000 requests a month.',
  keyPage: 'https://www.coingecko.com/en/api/pricing',
  needsKey: false,
  keyAdvice: 'Check the key: use a free Demo key or none, not a paid one.',
  pairsPerRequest,
  rateLimitMs: MINUTE,
  covers: () => true,
  async fetchQuotes(pairs, key, signal) {
    const reply = await ask(prices(pairs), key, signal)
    return 'found' in reply ? reply.found : reply
  },
}
