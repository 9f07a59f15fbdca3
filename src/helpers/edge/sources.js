import { alphaVantage } from './alphaVantage.js'
import { coinGecko } from './coinGecko.js'

/** @import { Pair, Reply } from '../market/quote.js' */

/**
 * @typedef {object} Source
 * @property {string} name
 * @property {string} terms What the user should know before choosing it.
 * @property {string} keyPage Where the provider hands out keys.
 * @property {boolean} needsKey
 * @property {boolean} onePairAtATime
 * @property {(pairs: Pair[], key: string, signal: AbortSignal) => Promise<Reply>} fetchQuotes
 */

/** @typedef {keyof typeof SOURCES} SourceId */

export const SOURCES = { coinGecko, alphaVantage }
