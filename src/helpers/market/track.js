import { isTimesOff } from '../values/decimal.js'
import { WRONG_CLOCK_MS } from '../values/time.js'
import { arrivedFresh, isFresh, WILD_TIMES } from './quote.js'

/** @import { Cycle, PriceQuote } from '../journal/schema.js' */

/**
 * What is known of one asset's price.
 * @typedef {object} Track
 * @property {PriceQuote | null} quote The last accepted one, from this session or cached.
 * @property {PriceQuote | null} suspect One so far from it that a later one has to agree.
 * @property {number} newest The latest provider time of a fresh quote.
 * @property {[time: number, price: number][]} points The last fresh prices, for the picture.
 * @property {boolean} isCached No quote has been accepted in this session.
 */

/** A day of one price a minute. */
const MOST_POINTS = 1440

/** @param {PriceQuote} quote */
const dateOf = ({ providerTime }) => Date.parse(providerTime)

/** @type {(a: string, b: string) => boolean} */
const isWild = (a, b) => isTimesOff(a, b, WILD_TIMES)

/** @type {(cached: PriceQuote | null, staleAfterSec: number) => Track} */
export const cachedTrack = (cached, staleAfterSec) => ({
  quote: cached,
  suspect: null,
  newest: cached && arrivedFresh(cached, staleAfterSec) ? dateOf(cached) : 0,
  points: [],
  isCached: true,
})

/**
 * A price is compared with the last one. The very first has only the anchor, or else the levels.
 * @type {(price: string, last: PriceQuote | null, cycle: Cycle) => boolean}
 */
function isSuspect(price, last, { anchorPrice, levels }) {
  const known = last?.price ?? anchorPrice
  if (known) return isWild(price, known)
  return levels.length > 0 && levels.every((level) => isWild(price, level.price))
}

/**
 * Takes a quote that has just arrived. It was accepted if it is the result's `quote`.
 * @type {(track: Track, quote: PriceQuote, cycle: Cycle, staleAfterSec: number) => Track}
 */
export function admit(track, quote, cycle, staleAfterSec) {
  const { quote: last, suspect } = track
  const now = Date.parse(quote.fetchedAt)
  const fresh = arrivedFresh(quote, staleAfterSec)
  // Another source keeps other time, and a clock that was set back would block every quote.
  const isComparable =
    (suspect ?? last)?.source === quote.source && track.newest - now <= staleAfterSec * 1000
  const newest = isComparable ? track.newest : 0
  if (fresh && dateOf(quote) < newest) return track

  const seen = { ...track, newest: fresh ? dateOf(quote) : newest }
  const isConfirmed =
    suspect && dateOf(quote) > dateOf(suspect) && !isWild(quote.price, suspect.price)
  if (!isConfirmed && isSuspect(quote.price, last, cycle)) return { ...seen, suspect: quote }
  const points = track.points.concat(fresh ? [[dateOf(quote), Number(quote.price)]] : [])
  return { ...seen, quote, suspect: null, points: points.slice(-MOST_POINTS), isCached: false }
}

/** @type {(track: Track, now: number, staleAfterSec: number) => PriceQuote | null} */
export const freshQuote = ({ quote, isCached }, now, staleAfterSec) =>
  !isCached && quote && isFresh(quote, now, staleAfterSec) ? quote : null

/**
 * The present by the provider's clock, as far as its quotes can tell. History is dated by that one.
 * @type {(tracks: Track[], now: number) => number}
 */
export function providerNow(tracks, now) {
  const leads = tracks.flatMap(({ quote, isCached }) =>
    quote && !isCached ? dateOf(quote) - Date.parse(quote.fetchedAt) : [],
  )
  // With no quote from this session, the present is at least as late as the cached ones.
  if (leads.length === 0)
    return Math.max(now, ...tracks.map(({ quote }) => (quote ? dateOf(quote) : 0)))
  const lead = Math.max(...leads)
  return lead > 0 || lead < -WRONG_CLOCK_MS ? now + lead : now
}
