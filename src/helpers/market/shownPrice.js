import { formatMarketPrice } from '../values/format.js'
import { formatAge } from '../values/formatTime.js'
import { quoteOf } from './feedStatus.js'
import { freshQuote } from './track.js'

/** @import { AssetRecord, PriceQuote } from '../journal/schema.js' */
/** @import { Watched } from './feedStatus.js' */

/**
 * @typedef {object} ShownPrice
 * @property {PriceQuote | null} quote
 * @property {string} text The price, or why there is none.
 * @property {string} origin Its source and age.
 * @property {string | null} freshPrice
 * @property {boolean} isLive Fresh, on a device that is still connected.
 */

/** @type {(watched: Watched, waitSec: number) => string} */
function noPrice({ outcome, track }, waitSec) {
  if (outcome === 'unsupported' || outcome === 'missing') return 'Prices unavailable for this asset'
  if (track.suspect) return 'No price yet: waiting to confirm one far from your plan'
  return waitSec > 0 ? `No price yet: next request in ${waitSec} s` : 'No price yet'
}

/**
 * The price to show for an asset: this session's, or else the cached one.
 * @param {Watched & { record: AssetRecord, online: boolean, staleAfterSec: number, waitSec: number }} facts
 * @param {number} now
 * @returns {ShownPrice}
 */
export function shownPrice({ record, online, staleAfterSec, waitSec, ...watched }, now) {
  const quote = quoteOf(watched)
  if (!quote) {
    return { quote, text: noPrice(watched, waitSec), origin: '', freshPrice: null, isLive: false }
  }
  const freshPrice = freshQuote(watched.track, now, staleAfterSec)?.price ?? null
  const isLive = freshPrice !== null && online
  const origin = `${quote.source} · ${formatAge(quote.providerTime, now)}`
  return {
    quote,
    text: formatMarketPrice(quote.price, quote.quote, record.cycle.levels),
    origin: isLive ? origin : `${origin} · not current`,
    freshPrice,
    isLive,
  }
}
