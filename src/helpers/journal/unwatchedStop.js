import { holdsNothing, tradedBy } from './holdings.js'
import { isEntry, isPending, isReached, kindOf, needsAnswer, reachedAt } from './level.js'
import { decisionOn } from './status.js'

/** @import { AssetRecord, Cycle, Level } from './schema.js' */

/**
 * A Stop that was Followed sold the coins, unless the price came to an entry later and bought more.
 * @type {(stop: Level, cycle: Cycle) => boolean}
 */
function hasSold(stop, { levels, decisions }) {
  const sale = decisionOn(decisions, stop)
  if (sale?.outcome !== 'followed') return false
  return !levels.some(
    (level) =>
      isEntry(level) &&
      (level.status === 'followed' || tradedBy(decisionOn(decisions, level))) &&
      (reachedAt(level) ?? '') > sale.recordedAt,
  )
}

/** @param {AssetRecord} record */
const hasPosition = ({ asset, cycle: { levels, decisions } }) =>
  !holdsNothing(asset) ||
  levels.some(
    (level) =>
      isEntry(level) && level.status === 'followed' && !decisionOn(decisions, level)?.amount,
  )

/**
 * Why an open position has Stops and none is watched: the plan is a `draft`, the price has passed a
 * Stop that is `waiting` for an entry, or the Stops were `answered`. Null if all is well.
 * @type {(record: AssetRecord, price: string | undefined) => 'draft' | 'waiting' | 'answered' | null}
 */
export function unwatchedStop(record, price) {
  const { cycle } = record
  const stops = cycle.levels.filter((level) => kindOf(level) === 'stop')
  if (stops.length === 0 || !hasPosition(record)) return null
  if (cycle.state === 'draft') return 'draft'
  if (stops.some((stop) => isPending(stop) || needsAnswer(stop) || hasSold(stop, cycle)))
    return null

  // Once every target is taken, the coins that are left were not this plan's.
  const sells = cycle.levels.filter((level) => kindOf(level) === 'sell')
  if (sells.length > 0 && sells.every(({ status }) => status === 'followed')) return null

  const waiting = stops.filter(({ status }) => status === 'waiting')
  if (waiting.some((stop) => price && isReached(stop, price))) return 'waiting'
  return waiting.length < stops.length ? 'answered' : null
}
