import { alphaVantage } from './alphaVantage.js'
import { coinGecko } from './coinGecko.js'

/** @import { Pair, Reply } from '../market/quote.js' */

/**
 * @typedef {object} Source
 * @property {string} name
 * @property {string} terms What the user should know before choosing it.
 * @property {string} keyPage Where the provider hands out keys.
 * @property {boolean} needsKey
 * @property {string} keyAdvice What to do when it refuses a key.
 * @property {(pairs: Pair[], key: string) => number} pairsPerRequest How many of these, from the first.
 * @property {number} rateLimitMs The least wait after it reports a limit.
 * @property {(coin: Pick<Pair, 'symbol' | 'coinId'>) => boolean} covers Whether it may be asked for a coin.
 * @property {(pairs: Pair[], key: string, signal: AbortSignal) => Promise<Reply>} fetchQuotes
 */

export const SOURCES = { coinGecko, alphaVantage }
