import { HOUR, isoOf, MINUTE } from '../values/time.js'
import { directionOf, isEntry, isPending, isReached } from './level.js'
import { closestOf } from './nearMiss.js'
import { certainPrice, toMark } from './sighting.js'
import { decisionOn, deriveCycle, endWait, watchedFrom } from './status.js'

/** @import { AssetRecord, Cycle, Level } from './schema.js' */
/** @import { SeenPrice, Sighting } from './sighting.js' */

/** A range lags by an hour or more, so it counts only for a level that was watched this long. */
const RANGE_NEEDS_MS = 26 * HOUR
/** Two prices this close in time tell of one crossing. */
const SAME_CROSSING_MS = 5 * MINUTE

/**
 * The first price of a sighting that reaches a level which has been watched since a time.
 * @type {(level: Level, since: string | null, sighting: Sighting) => SeenPrice | undefined}
 */
function firstToReach(level, since, sighting) {
  if (!since) return
  // Every fresh price counts, though the one at arming is dated a little before it.
  const from =
    Date.parse(since) + { live: -Infinity, chart: 0, range: RANGE_NEEDS_MS }[sighting.kind]
  const [direction, roughly] = [directionOf(level), Number(level.price)]
  return sighting[level.trigger].find(
    // Floats rule out nearly every price quickly, and never one that reaches the level.
    (seen) =>
      seen[0] >= from &&
      direction * Number(seen[1]) >= direction * roughly &&
      isReached(level, certainPrice(level, toMark(sighting, seen))),
  )
}

/**
 * A price can mark a level only before this time. A chart can date a mark earlier, and can mark a
 * level that was answered before its history came.
 * @type {(cycle: Cycle, level: Level, kind: Sighting['kind']) => number}
 */
function markableUntil({ decisions }, level, kind) {
  if (isPending(level) || (kind === 'live' && level.status === 'away')) return Infinity
  if (kind !== 'chart') return -Infinity
  const { flaggedBy, reachedAway } = level
  const at = (/** @type {string | undefined} */ time) => (time ? Date.parse(time) : Infinity)
  return Math.min(
    at(flaggedBy?.providerTime) - SAME_CROSSING_MS,
    at(reachedAway?.providerTime) + (reachedAway?.fromRange ? SAME_CROSSING_MS : 0),
    at(decisionOn(decisions, level)?.recordedAt),
  )
}

/** @type {(cycle: Cycle, sighting: Sighting, now: number) => Cycle} */
function markCycle(before, sighting, now) {
  // Entries go first, since the same prices can then reach the exits that waited for them.
  const entries = before.levels
    .filter((level) => before.waitForEntry && isEntry(level))
    .flatMap((level) => {
      const seen = firstToReach(level, before.armedAt, sighting)
      return seen ? { time: seen[0], trigger: level.trigger } : []
    })
  const entered = entries.reduce((cycle, { time }) => endWait(cycle, time), before)
  const cycle = entered === before ? before : deriveCycle(entered, now)

  const levels = cycle.levels.map((level) => {
    // A day's low or high that reaches an entry is one price with it, whenever it came.
    const isWithEntry =
      sighting.kind === 'range' && entries.some(({ trigger }) => trigger === level.trigger)
    const seen = firstToReach(
      level,
      isWithEntry ? cycle.armedAt : watchedFrom(cycle, level),
      sighting,
    )
    if (!seen || seen[0] >= markableUntil(cycle, level, sighting.kind)) return level
    const mark = toMark(sighting, seen)
    if (sighting.kind !== 'live') return { ...level, reachedAway: mark }
    return { ...level, attentionAt: isoOf(now), flaggedBy: mark }
  })
  const isMarked = levels.some((level, index) => level !== cycle.levels[index])
  return isMarked ? deriveCycle({ ...cycle, levels }, now) : cycle
}

/**
 * A plan with no anchor takes the first price: a Draft any live one, and an armed plan one within
 * an hour of arming.
 * @type {(cycle: Cycle, sighting: Sighting) => Cycle}
 */
function withAnchor(cycle, sighting) {
  if (cycle.anchorPrice || sighting.kind === 'range') return cycle
  const first = sighting.below.find(([time]) => {
    if (!cycle.armedAt) return sighting.kind === 'live'
    const since = time - Date.parse(cycle.armedAt)
    return since <= HOUR && since >= (sighting.kind === 'live' ? -HOUR : 0)
  })
  if (!first) return cycle
  const { price } = toMark(sighting, first)
  return { ...cycle, anchorPrice: price, armedPrice: cycle.armedAt && price }
}

/**
 * The one rule that marks levels: what some prices reached, what they came close to, and what
 * still waits. `cycle` and `closest` stay the same objects where nothing is new.
 * @type {(record: AssetRecord, sighting: Sighting, now: number) => AssetRecord}
 */
export function markLevels(record, sighting, now) {
  const anchored = withAnchor(record.cycle, sighting)
  const isArmed = anchored.state === 'armed'
  const cycle = isArmed ? markCycle(anchored, sighting, now) : anchored
  const found =
    isArmed && sighting.kind !== 'range' ? closestOf(cycle, [record.closest], sighting) : {}
  const isCloser = Object.keys(found).some((id) => found[id] !== record.closest[id])
  if (cycle === record.cycle && !isCloser) return record
  return { ...record, cycle, closest: isCloser ? found : record.closest }
}
