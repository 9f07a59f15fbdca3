import { nearestLevel, needsAnswer } from '../level.js'
import { formatCount } from '../../values/format.js'
import { formatBriefly, formatLevel, formatWayToGo, formatWithin, unitHint } from './labels.js'

/** @import { AssetRecord, Level } from '../schema.js' */

/**
 * A card's line about its plan: the next level that is not reached, and how far it is.
 * @type {(record: AssetRecord, price: string | undefined) => string}
 */
export function cardSummary({ asset, cycle }, price) {
  if (cycle.state === 'completed')
    return `Every level is decided. ${cycle.score === null ? 'Nothing to score' : `Score ${cycle.score}%`}.`
  if (!price || cycle.levels.length === 0) {
    return cycle.levels.length > 0 ? formatCount(cycle.levels.length, 'level') : 'No levels yet'
  }
  const next = nearestLevel(cycle.levels, price)
  if (!next) {
    const isWaiting = cycle.levels.some(({ status }) => status === 'waiting')
    return isWaiting ? 'The exits are waiting for an entry' : 'No level is pending'
  }
  const parts = [formatLevel(next, asset.quoteCurrency), formatWayToGo(next, cycle.state, price)]
  return parts.filter(Boolean).join(' · ')
}

/**
 * A card's quiet line: what the price came close to, or what else the user should know.
 * @type {(record: AssetRecord, closest: AssetRecord['closest']) => string}
 */
export function cardRemark({ asset, cycle, unsavedPlan }, closest) {
  if (unsavedPlan) return 'The plan has edits that are not saved.'
  const hint = cycle.levels
    .filter(needsAnswer)
    .map((level) => unitHint(cycle, level))
    .find(Boolean)
  const close = cycle.levels
    .filter(({ id }) => closest[id])
    .map(
      (level) =>
        `${formatWithin(closest[level.id], level)} of ${formatBriefly(level, asset.quoteCurrency)}`,
    )
  return hint ?? close.join(' · ')
}

/**
 * One badge for each way of being reached, naming its levels. Several are named briefly.
 * @type {(reached: Level[], currency: string) => { status: Level['status'], text: string }[]}
 */
export const badgesOf = (reached, currency) =>
  /** @type {const} */ (['attention', 'away']).flatMap((status) => {
    const levels = reached.filter((level) => level.status === status)
    const format = levels.length === 1 ? formatLevel : formatBriefly
    const names = levels.map((level) => format(level, currency))
    return names.length > 0 ? { status, text: names.join(' · ') } : []
  })

/**
 * The assets with one of these levels come first. Otherwise the order stays.
 * @type {(records: AssetRecord[], levelIds: Set<string>) => AssetRecord[]}
 */
export function answersFirst(records, levelIds) {
  const rank = (/** @type {AssetRecord} */ { cycle }) =>
    Number(cycle.levels.some(({ id }) => levelIds.has(id)))
  return records.toSorted((a, b) => rank(b) - rank(a))
}
