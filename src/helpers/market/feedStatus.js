import { formatAge } from '../values/format.js'
import { backoffMs, freshQuote, isSupported, sessionQuote } from './session.js'

/** @import { Failure, Pair } from './quote.js' */
/** @import { AssetRecord, PriceQuote } from '../journal/schema.js' */
/** @import { Session } from './session.js' */

/** @typedef {'none' | 'offline' | 'retrying' | 'warming' | 'stale' | 'live'} Status */
/** @typedef {{ status: Status, reason: string, retryInSec?: number }} FeedState */
/** @typedef {{ quote: PriceQuote | null, supported: boolean, fresh: boolean, age: string }} ShownPrice */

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
  storage: 'Not saved: this device failed to store a price, so a reached level may not be flagged.',
}

/**
 * @param {{ session: Session, pairs: Pair[], online: boolean, staleAfterSec: number }} facts
 *   Its pairs are the supported ones.
 * @param {number} now
 * @returns {FeedState}
 */
export function feedState({ session, pairs, online, staleAfterSec }, now) {
  if (pairs.length === 0) return { status: 'none', reason: REASONS.none }
  if (!online) return { status: 'offline', reason: REASONS.offline }
  if (session.failure) {
    // The timer does not follow the wall clock, so a clock set back cannot lengthen the wait.
    const wait = Math.min((session.nextRetryAt ?? now) - now, backoffMs(session.failedRounds))
    const retryInSec = Math.max(0, Math.ceil(wait / 1000))
    return { status: 'retrying', reason: REASONS[session.failure], retryInSec }
  }
  if (session.lastSuccessAt === null) return { status: 'warming', reason: REASONS.warming }
  const stale = pairs.filter((pair) => !freshQuote(session, pair, now, staleAfterSec))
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

export const FEED_LABELS = {
  none: 'No prices',
  offline: 'Offline',
  retrying: 'Retrying',
  warming: 'Warming up',
  stale: 'Stale',
  live: 'Live',
}
