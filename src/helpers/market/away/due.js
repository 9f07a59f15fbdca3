import { isEntry, isFollowed } from '../../journal/level.js'
import { HOUR, MINUTE, timeLeft } from '../../values/time.js'
import { FINE_MS } from './check.js'

// All that makes a check of time away due.

/** @import { Cycle, PriceQuote } from '../../journal/schema.js' */
/** @import { Check } from './check.js' */

/**
 * An asset's live prices since the last gap in them. Only history can tell of the time before.
 * @typedef {object} Visit
 * @property {number} awayFrom The provider's time of the last price before the gap.
 * @property {number} begunAt
 * @property {number} lastAt When its last fresh price arrived.
 */

/**
 * What a check began with. A change in any of these makes another due.
 * @typedef {object} Occasion
 * @property {number} visitBegunAt
 * @property {number} restarts How often the feed was started anew, as by Save source.
 * @property {number} restores How many records were put back.
 * @property {number} takeBacks How many of the cycle's decisions were taken back.
 * @property {number} entriesFollowed With Wait for entry. Each may have come at an earlier near miss.
 */

const GAP_MS = 5 * MINUTE
/** An app that is never closed checks again while the five-minute points are still there. */
const RECHECK_MS = FINE_MS - HOUR

/**
 * The visit that an accepted quote belongs to. A gap by either clock begins a new one.
 * @type {(visit: Visit | undefined, quotes: { last: PriceQuote | null, quote: PriceQuote, isFresh: boolean }) => Visit}
 */
export function visitOf(visit, { last, quote, isFresh }) {
  const now = Date.parse(quote.fetchedAt)
  const awayFrom = last ? Date.parse(last.providerTime) : 0
  const skipsTime = Date.parse(quote.providerTime) - awayFrom > GAP_MS
  if (!visit || skipsTime || Math.abs(now - visit.lastAt) > GAP_MS) {
    return { awayFrom, begunAt: now, lastAt: now }
  }
  return isFresh ? { ...visit, lastAt: now } : visit
}

/**
 * The check that goes on, or a new one if it is due.
 * @param {Check | undefined} last There is none at launch.
 * @param {{ cycle: Cycle, visit: Visit, restarts: number, restores: number }} facts
 * @param {number} now
 * @returns {Check}
 */
export function presentCheck(last, { cycle, visit, restarts, restores }, now) {
  const corrections = cycle.levels.flatMap((level) => level.corrections)
  const takeBacks = corrections.filter(({ takenBack }) => takenBack).length
  const entriesFollowed = cycle.levels.filter(
    (level) => cycle.waitForEntry && isEntry(level) && isFollowed(level),
  ).length
  const occasion = { visitBegunAt: visit.begunAt, restarts, restores, takeBacks, entriesFollowed }
  const checkedTo = cycle.checkedTo ?? ''
  const isDue =
    !last ||
    JSON.stringify(occasion) !== JSON.stringify(last.occasion) ||
    // The checked time moves back when an entry turns out to have come sooner.
    checkedTo < last.checkedTo ||
    !timeLeft(last.begunAt, RECHECK_MS, now)
  if (!isDue) return last
  return { occasion, begunAt: now, stage: 'due', checkedTo, askedTo: 0, failures: null }
}
