import { HOUR, isoOf, MINUTE } from '../values/time.js'
import { directionOf, isEntry, isPending, isReached } from './level.js'
import { closestOf, closestTo, isDatedByNearMiss } from './nearMiss.js'
import { certainPrice, toMark } from './sighting.js'
import { decisionOn, deriveCycle, endWait, watchedFrom } from './status.js'

/** @import { Closest } from './nearMiss.js' */
/** @import { AssetRecord, Cycle, Level } from './schema.js' */
/** @import { SeenPrice, Sighting } from './sighting.js' */

/** A range lags by an hour or more, so it counts only for a level that was watched this long. */
const RANGE_NEEDS_MS = 26 * HOUR
/** Two prices this close in time tell of one crossing. */
const SAME_CROSSING_MS = 5 * MINUTE

/**
 * Whether a chart's point comes before all that is known of a level. It can date a mark earlier,
 * and can mark a level that was answered before its history came.
 * @type {(time: number, level: Level, cycle: Cycle) => boolean}
 */
function isEarliest(time, level, { decisions }) {
  const { flaggedBy, reachedAway } = level
  const isBefore = (/** @type {string | undefined} */ other, marginMs = 0) =>
    !other || time < Date.parse(other) + marginMs
  return (
    isBefore(flaggedBy?.providerTime, -SAME_CROSSING_MS) &&
    isBefore(reachedAway?.providerTime, reachedAway?.fromRange ? SAME_CROSSING_MS : 0) &&
    isBefore(decisionOn(decisions, level)?.recordedAt)
  )
}

/**
 * For each kind of price: whether one `counts` for a level that has been watched since a time, and
 * whether it `marks` a level that it reaches.
 * @type {Record<Sighting['kind'], { counts: (time: number, since: number) => boolean, marks: typeof isEarliest }>}
 */
const RULES = {
  live: {
    // Every fresh price counts, though the one at arming is dated a little before it.
    counts: () => true,
    marks: (_, level) => isPending(level) || level.status === 'away',
  },
  chart: { counts: (time, since) => time >= since, marks: isEarliest },
  range: {
    counts: (time, since) => time >= since + RANGE_NEEDS_MS,
    marks: (_, level) => isPending(level),
  },
}

/**
 * The first price of a sighting that reaches a level which has been watched since a time.
 * @type {(level: Level, since: string | null, sighting: Sighting) => SeenPrice | undefined}
 */
function firstToReach(level, since, sighting) {
  if (!since) return
  const [{ counts }, from] = [RULES[sighting.kind], Date.parse(since)]
  const [direction, roughly] = [directionOf(level), Number(level.price)]
  return sighting[level.trigger].find(
    // Floats rule out nearly every price quickly, and never one that reaches the level.
    (seen) =>
      counts(seen[0], from) &&
      direction * Number(seen[1]) >= direction * roughly &&
      isReached(level, certainPrice(level, toMark(sighting, seen))),
  )
}

/**
 * A Followed entry is dated by its near miss, also by one that only a later chart shows.
 * @type {(cycle: Cycle, entry: Level, closest: Closest, sighting: Sighting) => number | undefined}
 */
function nearMissTime(cycle, entry, closest, sighting) {
  if (sighting.kind !== 'chart' || !isDatedByNearMiss(cycle, entry)) return
  const mark = closestTo(cycle, entry, [closest], sighting.awayFrom ?? 0, sighting)
  return mark && Date.parse(mark.providerTime)
}

/** @type {(cycle: Cycle, closest: Closest, sighting: Sighting, now: number) => Cycle} */
function markCycle(before, closest, sighting, now) {
  // Entries go first, since the same prices can then reach the exits that waited for them.
  const entries = before.levels
    .filter((level) => before.waitForEntry && isEntry(level))
    .flatMap((level) => {
      const reached = firstToReach(level, before.armedAt, sighting)
      // A price that reached the entry only after its answer does not tell when it was made.
      const isReachedInTime = reached && isEarliest(reached[0], level, before)
      const time =
        (!isReachedInTime && nearMissTime(before, level, closest, sighting)) || reached?.[0]
      return time ? { time, trigger: level.trigger } : []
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
    if (!seen || !RULES[sighting.kind].marks(seen[0], level, cycle)) return level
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
  const { state } = anchored
  const isMarkable = state === 'armed' || (state === 'completed' && sighting.kind === 'chart')
  const cycle = isMarkable ? markCycle(anchored, record.closest, sighting, now) : anchored
  const found =
    state === 'armed' && sighting.kind !== 'range'
      ? closestOf(cycle, [record.closest], sighting.awayFrom ?? 0, sighting)
      : {}
  const isCloser = Object.keys(found).some((id) => found[id] !== record.closest[id])
  if (cycle === record.cycle && !isCloser) return record
  return { ...record, cycle, closest: isCloser ? found : record.closest }
}
