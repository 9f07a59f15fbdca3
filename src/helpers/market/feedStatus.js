import { arrivedFresh } from './quote.js'
import { freshQuote } from './track.js'

/** @import { Asset } from '../journal/schema.js' */
/** @import { Outcome, Polling } from './polling.js' */
/** @import { Failure } from './quote.js' */
/** @import { Track } from './track.js' */

/** @typedef {keyof typeof LABELS} Status */

/**
 * @typedef {object} FeedState
 * @property {Status} status
 * @property {string} label
 * @property {string} reason
 * @property {keyof typeof REMEDIES} [remedy] Levels are not watched until the user sees to this.
 */

/** @typedef {{ asset: Asset, track: Track, outcome?: Outcome }} Watched */

/**
 * @typedef {object} Facts
 * @property {Watched[]} watched
 * @property {Polling} polling
 * @property {{ name: string, keyAdvice: string, hasKey: boolean }} source
 * @property {boolean} online
 * @property {boolean} isStorageLost
 * @property {number} staleAfterSec
 */

const LABELS = {
  none: 'No prices',
  offline: 'Offline',
  retrying: 'Retrying',
  warming: 'Warming up',
  stale: 'Stale',
  live: 'Live',
}

export const REMEDIES = {
  key: 'Change the key',
  newKey: 'Add a free key',
  source: 'Change the source',
  retry: 'Try again',
}

const FAILED_ROUNDS_FOR_A_KEY = 3
const STORAGE = 'Not saved: this device’s storage is failing, so a reached level cannot be flagged.'
const ALL_OLD =
  'Every price arrives already old. Either this device’s clock is wrong, or these coins are seldom traded.'
const SUSPECT = ' A price far from the last one, or from your plan, waits for the next to agree.'

/** @param {Watched[]} watched */
const named = (watched) => watched.map(({ asset }) => asset.symbol).join(', ')

/** @type {(status: Status, reason: string, remedy?: FeedState['remedy']) => FeedState} */
const state = (status, reason, remedy) => ({ status, label: LABELS[status], reason, remedy })

/** @type {(cause: Failure, facts: Facts) => FeedState} */
function retrying(cause, { source: { name, keyAdvice, hasKey }, polling }) {
  /** @type {(reason: string, remedy?: FeedState['remedy']) => FeedState} */
  const because = (reason, remedy) => state('retrying', reason, remedy)
  if (cause === 'storage') return because(`${STORAGE} Check its free space.`, 'retry')
  if (cause === 'key') return because(`${name} refused the request. ${keyAdvice}`, 'key')
  if (cause === 'dailyLimit') {
    return because('This key’s daily limit is used up. CoinGecko works with no key.', 'source')
  }
  if (cause === 'monthlyLimit') {
    return because('This key’s monthly limit is used up. CoinGecko also works with no key.', 'key')
  }
  const reason =
    cause === 'rateLimit'
      ? `${name}’s rate limit was reached.`
      : `${name} gave no usable answer. It may be down, or limiting requests.`
  const keepsFailing = !hasKey && polling.failedRounds >= FAILED_ROUNDS_FOR_A_KEY
  return keepsFailing
    ? because(`${reason} A free key is more reliable.`, 'newKey')
    : because(reason)
}

/** @param {Watched} watched */
export const quoteOf = ({ track, outcome }) => (outcome === 'unsupported' ? null : track.quote)

/** @type {(facts: Facts, now: number) => FeedState} */
export function feedState(facts, now) {
  const { watched, polling, online, isStorageLost, staleAfterSec } = facts
  if (watched.length === 0) return state('none', 'There are no assets, so nothing is requested.')
  if (!online) {
    return state('offline', 'This device has no connection. Levels are not being watched.')
  }
  if (isStorageLost) return state('retrying', STORAGE, 'retry')
  if (polling.failure) return retrying(polling.failure.cause, facts)
  if (!polling.warm && watched.some(({ outcome }) => !outcome)) {
    return state('warming', 'Waiting for the first prices. Levels are watched from then on.')
  }

  const isKnown = (/** @type {Watched} */ one) => quoteOf(one) ?? one.track.suspect
  const priced = watched.filter(isKnown)
  if (priced.length === 0) return state('none', 'The source has no price for any of your assets.')
  const unpriced = watched.filter((one) => !isKnown(one))
  const gaps =
    unpriced.length > 0 ? ` No price for ${named(unpriced)}, so those levels are not watched.` : ''

  const arrived = priced.flatMap(({ track }) => (!track.isCached && track.quote) || [])
  if (arrived.length > 0 && !arrived.some((quote) => arrivedFresh(quote, staleAfterSec))) {
    return state('stale', `No fresh price for ${named(priced)}. ${ALL_OLD}`, 'retry')
  }
  const stale = priced.filter(({ track }) => !freshQuote(track, now, staleAfterSec))
  if (stale.length > 0) {
    const suspect = stale.some(({ track }) => track.suspect) ? SUSPECT : ''
    const reason = `No fresh price for ${named(stale)}. Those levels are not watched.`
    return state('stale', reason + suspect + gaps)
  }
  const live = state(
    'live',
    `Armed levels are watched, with a price a minute, while the app is open.${gaps}`,
  )
  return gaps ? { ...live, label: `Live · ${priced.length} of ${watched.length}` } : live
}
