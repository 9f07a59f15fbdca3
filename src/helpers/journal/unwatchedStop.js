import { holdsNothing } from './holdings.js'
import { isEntry, isFollowed, isReached, isStop, isWatched, kindOf } from './level.js'
import { decisionOn } from './status.js'

/** @import { AssetRecord, Cycle } from './schema.js' */

/**
 * An entry that was Followed with no amount is a position until a Stop, or every Sell, is Followed.
 * @param {Cycle} cycle
 */
function hasUncountedPosition({ levels, decisions }) {
  const followed = levels.filter(isFollowed)
  const sells = levels.filter((level) => kindOf(level) === 'sell')
  const hasLeft = followed.some(isStop) || (sells.length > 0 && sells.every(isFollowed))
  return !hasLeft && followed.some((one) => isEntry(one) && !decisionOn(decisions, one)?.amount)
}

/**
 * Whether a position's plan has Stops, and none is watched or needs an answer. One that waits for
 * an entry counts only while the price is below it.
 * @type {(record: AssetRecord, price: string | undefined) => boolean}
 */
export function hasUnwatchedStop({ asset, cycle }, price) {
  const stops = cycle.levels.filter(isStop)
  if (stops.length === 0 || (holdsNothing(asset) && !hasUncountedPosition(cycle))) return false
  if (cycle.state === 'draft') return true
  if (stops.some(isWatched)) return false
  return stops.some((stop) => stop.status !== 'waiting' || (price && isReached(stop, price)))
}
