import { HOUR } from '../values/time.js'
import { directionOf, isEntry, isReached, isUnreached, needsAnswer } from './level.js'

// Reached levels are answered in the order reached, since All depends on the trades before it.

/** @import { Level, Mark } from './schema.js' */

/**
 * A day's low or high is dated at its end, but lags, so it came before that visit's live price.
 * @param {Mark} mark
 */
const timeOf = ({ providerTime, fromRange }) => Date.parse(providerTime) - (fromRange ? HOUR : 0)

/**
 * Of the levels that one price reached, the entries come first, and then the one that it passed
 * first. A price counts for every level that it reached, whichever of them keeps it as its mark.
 * @param {Level[]} levels All of a cycle.
 */
export function inOrderReached(levels) {
  const marks = levels.flatMap((level) => [level.reachedAway ?? [], level.flaggedBy ?? []].flat())
  const timed = levels.filter(needsAnswer).map((level) => ({
    level,
    time: Math.min(...marks.filter(({ price }) => isReached(level, price)).map(timeOf)),
    side: isEntry(level) ? 0 : 1,
    way: directionOf(level) * Number(level.price),
  }))
  timed.sort((a, b) => a.time - b.time || a.side - b.side || a.way - b.way)
  return timed.map(({ level }) => level)
}

/**
 * The level whose answer this one waits for. An entry with no mark may have filled unseen, so it
 * never waits.
 * @type {(levels: Level[], levelId: string) => Level | undefined}
 */
export function levelToAnswerFirst(levels, levelId) {
  const level = levels.find(({ id }) => id === levelId)
  const mayWait = level && (needsAnswer(level) || (isUnreached(level) && !isEntry(level)))
  const [first] = mayWait ? inOrderReached(levels) : []
  return first === level ? undefined : first
}
