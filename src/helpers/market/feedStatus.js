import { formatMarketPrice } from '../values/format.js'
import { formatAge } from '../values/formatTime.js'
import { arrivedFresh } from './quote.js'
import { freshQuote } from './track.js'

/** @import { Asset, AssetRecord, PriceQuote } from '../journal/schema.js' */
/** @import { Outcome, Polling } from './polling.js' */
/** @import { Failure } from './quote.js' */
/** @import { Track } from './track.js' */

/** @typedef {keyof typeof LABELS} Status */

/**
 * @typedef {object} FeedState
 * @property {Status} status
 * @property {string} label
 * @property {string} reason
 * @property {boolean} needsUser Levels are not checked until the user removes the cause.
 */

/** @typedef {{ asset: Asset, track: Track, outcome?: Outcome }} Watched */

/**
 * @typedef {object} ShownPrice
 * @property {PriceQuote | null} quote
 * @property {string} text
 * @property {string} origin Its source and age.
 * @property {boolean} supported
 * @property {string | null} freshPrice
 * @property {boolean} current Fresh, on a device that is still connected.
 */

const LABELS = {
  none: 'No prices',
  offline: 'Offline',
  retrying: 'Retrying',
  warming: 'Warming up',
  stale: 'Stale',
  live: 'Live',
}

/** @type {Partial<Record<Failure | 'clock', string>>} */
const CAUSES = {
  key: 'The source did not accept the request. Check the key. For CoinGecko, use a free Demo key or none, not a paid one.',
  dailyLimit: 'This key’s daily limit is used up. CoinGecko works with no key.',
  monthlyLimit: 'This key’s monthly limit is used up. Remove the key, or choose Alpha Vantage.',
  storage:
    'Not saved: this device’s storage is failing, so a reached level cannot be flagged. Check its free space.',
  clock:
    'Every price arrives minutes off this device’s clock. Check its date and time. If they are right, the source is behind.',
}

/** @param {Watched[]} watched */
const named = (watched) => watched.map(({ asset }) => asset.symbol).join(', ')

/** @type {(status: Status, reason: string, more?: Partial<FeedState>) => FeedState} */
const state = (status, reason, more) => ({
  status,
  label: LABELS[status],
  reason,
  needsUser: false,
  ...more,
})

/** @type {(cause: Failure, watched: Watched[]) => FeedState} */
function retrying(cause, watched) {
  if (CAUSES[cause]) return state('retrying', CAUSES[cause], { needsUser: true })
  if (cause === 'rateLimit') return state('retrying', 'The source’s rate limit was reached.')
  const failed = watched.filter(({ outcome }) => outcome === 'failed')
  const whose = failed.length > 0 && failed.length < watched.length ? ` for ${named(failed)}` : ''
  return state(
    'retrying',
    `The source gave no usable answer${whose}. It may be down, or limiting requests.`,
  )
}

/** @param {Watched} watched */
const priceOf = ({ track, outcome }) => (outcome === 'unsupported' ? null : track.quote)

/**
 * @param {{ watched: Watched[], polling: Polling, online: boolean, staleAfterSec: number }} facts
 * @param {number} now
 * @returns {FeedState}
 */
export function feedState({ watched, polling, online, staleAfterSec }, now) {
  if (watched.length === 0) return state('none', 'There are no assets, so nothing is requested.')
  if (!online)
    return state('offline', 'This device has no connection. Levels are not being checked.')
  if (polling.failure) return retrying(polling.failure.cause, watched)
  if (!polling.warm && watched.some(({ outcome }) => !outcome)) {
    return state(
      'warming',
      'Waiting for the first prices. Levels are not checked until theirs arrives.',
    )
  }

  const priced = watched.filter(priceOf)
  if (priced.length === 0) return state('none', 'The source has no price for any of your assets.')
  const unpriced = watched.filter((one) => !priceOf(one))
  const gaps =
    unpriced.length > 0 ? ` No price for ${named(unpriced)}, so those levels are not checked.` : ''

  const arrived = priced.flatMap(({ track }) => (track.inSession && track.quote) || [])
  if (arrived.length > 0 && !arrived.some((quote) => arrivedFresh(quote, staleAfterSec))) {
    return state('stale', `No fresh price for ${named(priced)}. ${CAUSES.clock}`, {
      needsUser: true,
    })
  }
  const stale = priced.filter(({ track }) => !freshQuote(track, now, staleAfterSec))
  if (stale.length > 0) {
    const held = stale.some(({ track }) => track.held)
      ? ' A price far from the last one waits for the next to agree.'
      : ''
    return state(
      'stale',
      `No fresh price for ${named(stale)}. Those levels are not checked.${held}${gaps}`,
    )
  }
  const reason = `Armed levels are checked once a minute while the app is open.${gaps}`
  return state(
    'live',
    reason,
    gaps ? { label: `Live · ${priced.length} of ${watched.length}` } : {},
  )
}

/**
 * The price to show for an asset: this session's, or else the cached one.
 * @param {Watched & { record: AssetRecord, online: boolean, staleAfterSec: number }} facts
 * @param {number} now
 * @returns {ShownPrice}
 */
export function shownPrice({ record, online, staleAfterSec, ...watched }, now) {
  const quote = priceOf(watched)
  const freshPrice = (quote && freshQuote(watched.track, now, staleAfterSec)?.price) ?? null
  const current = freshPrice !== null && online
  const origin = quote && [
    quote.source,
    formatAge(quote.providerTime, now),
    ...(current ? [] : ['not current']),
  ]
  return {
    quote,
    text: quote ? formatMarketPrice(quote.price, quote.quote, record.cycle.levels) : '',
    origin: origin?.join(' · ') ?? '',
    supported: watched.outcome !== 'unsupported' && watched.outcome !== 'missing',
    freshPrice,
    current,
  }
}
