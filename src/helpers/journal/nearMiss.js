import { Decimal } from '../values/decimal.js'
import { HOUR } from '../values/time.js'
import { directionOf, isEntry, isPending, reachedAt } from './level.js'
import { toMark } from './sighting.js'
import { decisionOn, dependsOnEntry, watchedFrom } from './status.js'

/** @import { AssetRecord, Cycle, Level, Mark } from './schema.js' */
/** @import { Sighting } from './sighting.js' */

/** @typedef {AssetRecord['closest']} Closest */
/** @typedef {[time: number, price: number | string, known?: Mark]} Candidate */

const CLOSE_SHARE = 0.005
/** A near miss this much later is news, and replaces a closer one. */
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
  return entries.sort((a, b) => a.at - b.at)[0]?.price
}

/**
 * The one to show, of the prices within 0.5% of a level and under half its first distance.
 * @type {(cycle: Cycle, level: Level, candidates: Candidate[]) => Candidate | undefined}
 */
function nearMiss(cycle, level, candidates) {
  const [direction, start] = [directionOf(level), startOf(cycle, level)]
  /** Grows as a price moves towards the level. */
  const progress = (/** @type {Big.BigSource} */ price) => direction * Number(price)
  const price = Decimal(level.price)
  const within = progress(price.minus(price.times(CLOSE_SHARE * direction)))
  const halfway = start ? progress(price.plus(start).times(0.5)) : -Infinity
  const from = Date.parse(watchedFrom(cycle, level) ?? '')

  const [first, ...later] = candidates
    .filter(([time, seen]) => time >= from && progress(seen) >= within && progress(seen) > halfway)
    .sort((a, b) => a[0] - b[0])
  return later.reduce(
    (kept, next) =>
      next[0] - kept[0] > LATER_MS || progress(next[1]) > progress(kept[1]) ? next : kept,
    first,
  )
}

/**
 * Each pending level's near miss, among those that are known and the prices of a sighting.
 * @type {(cycle: Cycle, known: Closest[], sighting?: Sighting) => Closest}
 */
export function closestOf(cycle, known, sighting) {
  /** @type {Closest} */
  const closest = {}
  for (const level of cycle.levels.filter(isPending)) {
    /** @type {Candidate[]} */
    const marks = known
      .flatMap((byLevel) => byLevel[level.id] ?? [])
      .map((mark) => [Date.parse(mark.providerTime), mark.price, mark])
    const candidates = marks.concat(sighting?.[level.trigger] ?? [])
    const found = candidates.length > 0 && nearMiss(cycle, level, candidates)
    const mark = found && (found[2] ?? (sighting && toMark(sighting, [found[0], found[1]])))
    if (mark) closest[level.id] = mark
  }
  return closest
}
