import { isTimesOff } from '../values/decimal.js'
import { MINUTE } from '../values/time.js'
import { arrivedFresh, isFresh, WILD_TIMES } from './quote.js'

/** @import { PriceQuote } from '../journal/schema.js' */

/**
 * What is known of one asset's price.
 * @typedef {object} Track
 * @property {PriceQuote | null} quote The last accepted one, from this session or cached.
 * @property {PriceQuote | null} held One so far from it that a later one has to agree.
 * @property {number} newest The latest provider time of a fresh quote.
 * @property {boolean} inSession Whether this session fetched `quote`.
 * @property {number | null} since When the present unbroken run of fresh quotes began.
 */

const GAP_MS = 5 * MINUTE

/** @param {PriceQuote} quote */
const dateOf = ({ providerTime }) => Date.parse(providerTime)

/** @type {(a: PriceQuote, b: PriceQuote) => boolean} */
const isWild = (a, b) => isTimesOff(a.price, b.price, WILD_TIMES)

/** @type {(cached: PriceQuote | null, staleAfterSec: number) => Track} */
export const cachedTrack = (cached, staleAfterSec) => ({
  quote: cached,
  held: null,
  newest: cached && arrivedFresh(cached, staleAfterSec) ? dateOf(cached) : 0,
  inSession: false,
  since: null,
})

/** @type {(track: Track) => Track} */
export const outOfSession = (track) => ({ ...track, inSession: false, since: null })

/**
 * Takes a quote that has just arrived. It was accepted if it is the result's `quote`.
 * @type {(track: Track, quote: PriceQuote, staleAfterSec: number) => Track}
 */
export function admit(track, quote, staleAfterSec) {
  const { quote: last, held } = track
  const now = Date.parse(quote.fetchedAt)
  const fresh = arrivedFresh(quote, staleAfterSec)
  // A time seen under a clock that has since been set back would block every quote.
  const newest = track.newest - now > staleAfterSec * 1000 ? 0 : track.newest
  if (fresh && dateOf(quote) < newest) return track

  const seen = { ...track, newest: fresh ? dateOf(quote) : newest }
  const isConfirmed = held && dateOf(quote) > dateOf(held) && !isWild(quote, held)
  if (last && isWild(quote, last) && !isConfirmed) return { ...seen, held: quote }

  const isUnbroken = last && Math.abs(now - Date.parse(last.fetchedAt)) <= GAP_MS
  const since = fresh ? ((isUnbroken ? track.since : null) ?? now) : null
  return { ...seen, quote, held: null, inSession: true, since }
}

/** @type {(track: Track, now: number, staleAfterSec: number) => PriceQuote | null} */
export const freshQuote = ({ quote, inSession }, now, staleAfterSec) =>
  inSession && quote && isFresh(quote, now, staleAfterSec) ? quote : null
