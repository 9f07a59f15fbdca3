import { Decimal, halfUnit } from '../values/decimal.js'
import { HOUR, MINUTE } from '../values/time.js'
import { isEntry, isPending, isReached, reachedAt } from './level.js'
import { decisionOn, dependsOnEntry, deriveCycle, firstEntry, watchedFrom } from './status.js'

/** @import { AssetRecord, Cycle, Level, Mark } from './schema.js' */

/** @typedef {[time: number, price: number | string]} SeenPrice */

/**
 * Prices that were seen: a live quote, a chart's points, or a day's range, which is dated at its
 * end. `lows` count for the levels below the price and `highs` for those above, in order of time.
 * @typedef {{ kind: 'live' | 'chart' | 'range', source: string, lows: SeenPrice[], highs: SeenPrice[] }} Sighting
 */

/** A range counts for a level only if all of its day, and an hour more, was watched. */
export const RANGE_NEEDS_MS = 25 * HOUR
/** The last point of a chart can be a little younger than the range that holds it. */
const RANGE_TRAILS_MS = 5 * MINUTE
const CLOSE_SHARE = 0.005

/** @type {(quote: Pick<Mark, 'price' | 'source' | 'providerTime'>) => Sighting} */
export function liveSighting({ price, source, providerTime }) {
  const seen = /** @type {SeenPrice[]} */ ([[Date.parse(providerTime), price]])
  return { kind: 'live', source, lows: seen, highs: seen }
}

/** @type {(sighting: Sighting, seen: SeenPrice) => Mark} */
const toMark = ({ kind, source }, [time, price]) => ({
  price: Decimal(price).toFixed(),
  source,
  providerTime: new Date(time).toISOString(),
  ...(kind === 'range' && { fromRange: true }),
})

/**
 * 1 for a level that a rising price reaches, and -1 for one that a falling price does.
 * @param {Level} level
 */
export const directionOf = ({ trigger }) => (trigger === 'above' ? 1 : -1)

/**
 * How far the price certainly went towards a level. A range's edges are rounded.
 * @type {(level: Level, mark: Mark) => Big}
 */
const certainPrice = (level, { price, fromRange }) =>
  Decimal(price).minus(fromRange ? halfUnit(price).times(directionOf(level)) : 0)

/** @type {(level: Level, mark: Mark) => Big} */
export const shortfall = (level, mark) => certainPrice(level, mark).minus(level.price).abs()

/** @type {(cycle: Cycle, level: Level, sighting: Sighting) => SeenPrice[]} */
function pricesFor(cycle, level, { kind, lows, highs }) {
  const prices = level.trigger === 'below' ? lows : highs
  // The spec judges a plan by the fresh price at arming, which is dated a little before it.
  if (kind === 'live' && !dependsOnEntry(cycle, level)) return prices
  const from = Date.parse(watchedFrom(cycle, level) ?? '') + (kind === 'range' ? RANGE_NEEDS_MS : 0)
  const first = prices.findIndex(([time]) => time >= from)
  return first < 0 ? [] : prices.slice(first)
}

/**
 * A price can mark a level only before this time. A chart can date a mark earlier, and also an
 * entry that was traded, since its exits count from then.
 * @type {(cycle: Cycle, level: Level, kind: Sighting['kind']) => number}
 */
function markableUntil(cycle, level, kind) {
  if (isPending(level) || (kind === 'live' && level.status === 'away')) return Infinity
  if (kind !== 'chart') return -Infinity
  const marked = reachedAt(level)
  if (marked) return Date.parse(marked) + (level.reachedAway?.fromRange ? RANGE_TRAILS_MS : 0)
  const decision = cycle.waitForEntry && isEntry(level) && decisionOn(cycle.decisions, level)
  return decision ? Date.parse(decision.recordedAt) : -Infinity
}

/** @type {(cycle: Cycle, level: Level, sighting: Sighting, now: number) => Level} */
function markLevel(cycle, level, sighting, now) {
  const until = markableUntil(cycle, level, sighting.kind)
  const [direction, roughly] = [directionOf(level), Number(level.price)]
  const first = pricesFor(cycle, level, sighting).find(
    // Floats rule out nearly every price quickly, and never one that reaches the level.
    (seen) =>
      seen[0] < until &&
      direction * Number(seen[1]) >= direction * roughly &&
      isReached(level, certainPrice(level, toMark(sighting, seen))),
  )
  if (!first) return level
  const mark = toMark(sighting, first)
  if (sighting.kind !== 'live') return { ...level, reachedAway: mark }
  return { ...level, attentionAt: new Date(now).toISOString(), flaggedBy: mark }
}

/**
 * A plan with no anchor takes the first price: a Draft any live one, and an armed plan one within
 * an hour of arming.
 * @type {(cycle: Cycle, sighting: Sighting) => Cycle}
 */
function withAnchor(cycle, sighting) {
  if (cycle.anchorPrice || sighting.kind === 'range') return cycle
  const first = sighting.lows.find(([time]) => {
    if (!cycle.armedAt) return sighting.kind === 'live'
    const since = time - Date.parse(cycle.armedAt)
    return since <= HOUR && since >= (sighting.kind === 'live' ? -HOUR : 0)
  })
  if (!first) return cycle
  const { price } = toMark(sighting, first)
  return { ...cycle, anchorPrice: price, armedPrice: cycle.armedAt && price }
}

/**
 * Within 0.5% of a pending level, and under half its distance when it was first watched.
 * @type {(cycle: Cycle, level: Level, mark: Mark) => boolean}
 */
function isClose(cycle, level, mark) {
  const from = watchedFrom(cycle, level)
  if (!isPending(level) || !from || mark.providerTime < from) return false
  const start = dependsOnEntry(cycle, level) ? firstEntry(cycle)?.level.price : cycle.armedPrice
  const left = shortfall(level, mark)
  const isNearer = !start || left.times(2).lt(Decimal(start).minus(level.price).abs())
  return isNearer && left.lte(Decimal(level.price).times(CLOSE_SHARE))
}

/**
 * Each level's closest price among some candidates, if that is close at all.
 * @type {(cycle: Cycle, candidates: (level: Level) => (Mark | undefined)[]) => AssetRecord['closest']}
 */
export const closestOf = (cycle, candidates) =>
  Object.fromEntries(
    cycle.levels.flatMap((level) =>
      candidates(level)
        .flatMap((mark) => (mark && isClose(cycle, level, mark) ? mark : []))
        .sort((a, b) => shortfall(level, a).cmp(shortfall(level, b)))
        .slice(0, 1)
        .map((mark) => [level.id, mark]),
    ),
  )

/** @type {(cycle: Cycle, level: Level, sighting: Sighting) => Mark | undefined} */
function furthestSeen(cycle, level, sighting) {
  const prices = isPending(level) ? pricesFor(cycle, level, sighting) : []
  if (prices.length === 0) return
  const direction = directionOf(level)
  const furthest = prices.reduce((a, b) => (direction * (+b[1] - +a[1]) > 0 ? b : a))
  return toMark(sighting, furthest)
}

/**
 * The one rule that marks levels: what some prices reached, what they came close to, and what
 * still waits. `cycle` and `closest` stay the same objects where nothing is new.
 * @type {(record: AssetRecord, sighting: Sighting, now: number) => AssetRecord}
 */
export function markLevels(record, sighting, now) {
  let cycle = withAnchor(record.cycle, sighting)
  if (cycle.state !== 'armed') return cycle === record.cycle ? record : { ...record, cycle }

  // Entries go first, since the same prices can then reach the exits that waited for them.
  for (const entries of [true, false]) {
    const levels = cycle.levels.map((level) =>
      isEntry(level) === entries ? markLevel(cycle, level, sighting, now) : level,
    )
    if (levels.some((level, index) => level !== cycle.levels[index])) {
      cycle = deriveCycle({ ...cycle, levels }, now)
    }
  }
  const found = closestOf(cycle, (level) => [
    record.closest[level.id],
    furthestSeen(cycle, level, sighting),
  ])
  const isCloser = Object.keys(found).some((id) => found[id] !== record.closest[id])
  if (cycle === record.cycle && !isCloser) return record
  return { ...record, cycle, closest: isCloser ? found : record.closest }
}
