import { formatAge } from './format.js'
import { isFresh, pairKey } from './quote.js'

/** @import { Answer, Failure, Pair } from './quote.js' */
/** @import { AssetRecord, PriceQuote } from './schema.js' */

/**
 * What one session has learned. It starts at launch, on each return to the foreground
 * and when the source is saved.
 * @typedef {object} Session
 * @property {Record<string, PriceQuote | 'unsupported'>} answers The latest, by pair.
 * @property {number | null} lastSuccessAt
 * @property {Failure | null} failure
 * @property {number} failedRounds
 * @property {number | null} nextRetryAt
 */

/** @typedef {'none' | 'offline' | 'retrying' | 'warming' | 'stale' | 'live'} Status */
/** @typedef {{ status: Status, reason: string, retryInSec?: number }} FeedState */
/** @typedef {{ quote: PriceQuote | null, supported: boolean, fresh: boolean, age: string }} ShownPrice */

/** @type {Session} */
export const NEW_SESSION = {
  answers: {},
  lastSuccessAt: null,
  failure: null,
  failedRounds: 0,
  nextRetryAt: null,
}

/** @type {Record<Failure | Exclude<Status, 'retrying' | 'stale'>, string>} */
const REASONS = {
  none: 'There is no asset that this source has prices for, so nothing is requested.',
  offline: 'This device has no connection. Levels are not being checked.',
  warming: 'Waiting for the first price. Levels are not checked until it arrives.',
  live: 'Every price is fresh. Armed levels are checked once a minute while the app is open.',
  key: 'The source did not accept the request. Check the key.',
  rateLimit: 'The source’s rate limit was reached.',
  dailyLimit: 'This key’s daily limit is used up. CoinGecko works with no key.',
  failure: 'The source gave no usable answer. It may be down, or limiting requests.',
  storage: 'Not saved: this device did not store the last prices, so no level was flagged.',
}

/**
 * 15, 30, 60, 120, 240, then 300 s.
 * @param {number} failedRounds
 */
export const backoffMs = (failedRounds) => Math.min(15 * 2 ** (failedRounds - 1), 300) * 1000

/** @type {(session: Session, pair: Pair) => boolean} */
export const isSupported = (session, pair) => session.answers[pairKey(pair)] !== 'unsupported'

/** @type {(session: Session, pair: Pair) => PriceQuote | null} */
function sessionQuote(session, pair) {
  const answer = session.answers[pairKey(pair)]
  return typeof answer === 'object' ? answer : null
}

/** @type {(session: Session, pair: Pair, now: number, staleAfterSec: number) => PriceQuote | null} */
export function freshQuote(session, pair, now, staleAfterSec) {
  const quote = sessionQuote(session, pair)
  return quote && isFresh(quote, now, staleAfterSec) ? quote : null
}

/**
 * Adds a reply to the session. A bad quote changes nothing, and a good one ends warm-up.
 * @type {(session: Session, pairs: Pair[], answers: Answer[], now: number) => Session}
 */
export function withAnswers(session, pairs, answers, now) {
  const known = { ...session.answers }
  answers.forEach((answer, index) => {
    if (answer !== 'bad') known[pairKey(pairs[index])] = answer
  })
  const succeeded = answers.some((answer) => typeof answer === 'object')
  return { ...session, answers: known, ...(succeeded && { lastSuccessAt: now, failure: null }) }
}

/**
 * @param {{ session: Session, pairs: Pair[], online: boolean, staleAfterSec: number }} facts
 * @param {number} now
 * @returns {FeedState}
 */
export function feedState({ session, pairs, online, staleAfterSec }, now) {
  const supported = pairs.filter((pair) => isSupported(session, pair))
  if (supported.length === 0) return { status: 'none', reason: REASONS.none }
  if (!online) return { status: 'offline', reason: REASONS.offline }
  if (session.failure) {
    // The timer does not follow the wall clock, so a clock set back cannot lengthen the wait.
    const wait = Math.min((session.nextRetryAt ?? now) - now, backoffMs(session.failedRounds))
    const retryInSec = Math.max(0, Math.ceil(wait / 1000))
    return { status: 'retrying', reason: REASONS[session.failure], retryInSec }
  }
  if (session.lastSuccessAt === null) return { status: 'warming', reason: REASONS.warming }
  const stale = supported.filter((pair) => !freshQuote(session, pair, now, staleAfterSec))
  if (stale.length === 0) return { status: 'live', reason: REASONS.live }
  const symbols = stale.map(({ symbol }) => symbol).join(', ')
  return { status: 'stale', reason: `No fresh price for ${symbols}. Those levels are not checked.` }
}

/**
 * The price to show for an asset: this session's, or else the cached one.
 * @type {(session: Session, record: AssetRecord, now: number, staleAfterSec: number) => ShownPrice}
 */
export function shownPrice(session, { asset, quote: cached }, now, staleAfterSec) {
  const supported = isSupported(session, asset)
  const quote = supported ? (sessionQuote(session, asset) ?? cached) : null
  const fresh = freshQuote(session, asset, now, staleAfterSec) !== null
  return { quote, supported, fresh, age: quote ? formatAge(quote.providerTime, now) : '' }
}
