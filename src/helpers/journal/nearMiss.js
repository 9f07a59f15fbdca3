import { Decimal } from '../values/decimal.js'
import { HOUR } from '../values/time.js'
import { directionOf, isEntry, isFollowed, isPending, reachedAt } from './level.js'
import { toMark } from './sighting.js'
import { decisionOn, dependsOnEntry, watchedFrom } from './status.js'

/** @import { AssetRecord, Cycle, Level, Mark } from './schema.js' */
/** @import { Sighting } from './sighting.js' */

/** @typedef {AssetRecord['closest']} Closest */
/** @typedef {[time: number, price: number | string, known?: Mark]} Candidate */

const CLOSE_SHARE = 0.005
/** A near miss this much later than an earlier visit's is news, and replaces it though it is wider. */
const LATER_MS = 6 * HOUR

/**
 * The price at which a level was first watched: for an exit that waited, that of the first entry.
 * @type {(cycle: Cycle, level: Level) => string | null | undefined}
 */
function startOf(cycle, level) {
  if (!dependsOnEntry(cycle, level)) return cycle.armedPrice
  const entries = cycle.levels.filter(isEntry).flatMap((entry) => {
    const at = reachedAt(entry) ?? decisionOn(cycle.decisions, entry)?.recordedAt
    return at ? { at: Date.parse(at), price: entry.price } : []
  })
  return entries.sort((a, b) => a.at - b.at)[0]?.price ?? cycle.armedPrice
}

/** @type {(level: Level) => (price: Big.BigSource) => number} Grows as a price nears the level. */
const progressTo = (level) => (price) => directionOf(level) * Number(price)

/**
 * The closest of the prices that are within 0.5% of a level and under half its first distance.
 * @type {(cycle: Cycle, level: Level, candidates: Candidate[]) => Candidate | undefined}
 */
function nearMiss(cycle, level, candidates) {
  if (candidates.length === 0) return
  const [progress, start, price] = [progressTo(level), startOf(cycle, level), Decimal(level.price)]
  const within = progress(price.minus(price.times(CLOSE_SHARE * directionOf(level))))
  const halfway = start ? progress(price.plus(start).times(0.5)) : -Infinity
  const from = Date.parse(watchedFrom(cycle, level) ?? '')
  return candidates
    .filter(([time, seen]) => time >= from && progress(seen) >= within && progress(seen) > halfway)
    .sort((a, b) => progress(b[1]) - progress(a[1]) || a[0] - b[0])[0]
}

/**
 * The closest since the last absence began, unless an earlier one is as close and still recent.
 * @type {(cycle: Cycle, level: Level, candidates: Candidate[], awayFrom: number) => Candidate | undefined}
 */
function nearMissToShow(cycle, level, candidates, awayFrom) {
  const isNew = (/** @type {Candidate} */ [time]) => time > awayFrom
  const older = candidates.filter((one) => !isNew(one))
  const earlier = nearMiss(cycle, level, older)
  const latest = nearMiss(cycle, level, candidates.filter(isNew))
  if (!earlier || !latest) return earlier ?? latest
  const progress = progressTo(level)
  const isNews = latest[0] - earlier[0] > LATER_MS || progress(latest[1]) > progress(earlier[1])
  return isNews ? latest : earlier
}

/**
 * Whether a level is a Followed entry that only a near miss can date, for the exits that waited.
 * @type {(cycle: Cycle, level: Level) => boolean}
 */
export const isDatedByNearMiss = ({ waitForEntry }, level) =>
  waitForEntry && isEntry(level) && isFollowed(level) && !reachedAt(level)

/**
 * A level's near miss before any answer, among those that are known and the prices of a sighting.
 * @type {(cycle: Cycle, level: Level, known: Closest[], awayFrom: number, sighting?: Sighting) => Mark | undefined}
 */
export function closestTo(cycle, level, known, awayFrom, sighting) {
  /** @type {Candidate[]} */
  const marks = known
    .flatMap((byLevel) => byLevel[level.id] ?? [])
    .map((mark) => [Date.parse(mark.providerTime), mark.price, mark])
  // A chart repeats old prices, and must not bring back a near miss that a later one replaced.
  const replacedUntil = Math.min(
    awayFrom,
    Date.parse(cycle.checkedTo ?? ''),
    Math.max(...marks.map(([time]) => time)) - LATER_MS,
  )
  const answeredAt = Date.parse(decisionOn(cycle.decisions, level)?.recordedAt ?? '') || Infinity
  const seen = sighting?.[level.trigger].filter(([at]) => at > replacedUntil && at < answeredAt)
  const found = nearMissToShow(cycle, level, marks.concat(seen ?? []), awayFrom)
  return found && (found[2] ?? (sighting && toMark(sighting, [found[0], found[1]])))
}

/**
 * The near miss of each level that is pending, or is dated by one.
 * @type {(cycle: Cycle, known: Closest[], awayFrom: number, sighting?: Sighting) => Closest}
 */
export function closestOf(cycle, known, awayFrom, sighting) {
  /** @type {Closest} */
  const closest = {}
  for (const level of cycle.levels) {
    const takesOne = isPending(level) || isDatedByNearMiss(cycle, level)
    const mark = takesOne && closestTo(cycle, level, known, awayFrom, sighting)
    if (mark) closest[level.id] = mark
  }
  return closest
}
