import { isPending, isReached, isStop, isWatched, nearestLevel, needsAnswer } from '../level.js'
import { formatCount } from '../../values/format.js'
import { formatNearDay } from '../../values/formatTime.js'
import { DAY, localDay } from '../../values/time.js'
import { keptPlan } from '../typed/typing.js'
import { hasUnwatchedStop } from '../unwatchedStop.js'
import { formatBriefly, formatLevel, formatWayToGo, formatWithin, unitHint } from './labels.js'

/** @import { AssetRecord, Level } from '../schema.js' */

export const UNSAVED_EDITS = 'The plan has edits that are not saved.'

/**
 * The next level that is not reached, and how far it is.
 * @type {(record: AssetRecord, price: string | undefined) => string}
 */
function planSummary({ asset, cycle }, price) {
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
 * The app may know of no position and the trader still have one, so this is said quietly anyway.
 * @type {(record: AssetRecord, price: string | undefined) => string}
 */
function notWatched({ asset, cycle }, price) {
  if (cycle.state !== 'armed') return 'Not watched'
  const passed = cycle.levels.find(
    (level) => isStop(level) && !isWatched(level) && price && isReached(level, price),
  )
  return passed ? `${formatBriefly(passed, asset.quoteCurrency)} not watched` : ''
}

/**
 * A card's line about its plan. It says what is not watched, unless "No Stop is watched" does.
 * @type {(record: AssetRecord, price: string | undefined) => string}
 */
export const cardSummary = (record, price) =>
  [!hasUnwatchedStop(record, price) && notWatched(record, price), planSummary(record, price)]
    .filter(Boolean)
    .join(' · ')

/**
 * A card's quiet line: what the user should know first, or else what the price came close to.
 * @type {(record: AssetRecord, closest: AssetRecord['closest'], now: number) => string}
 */
export function cardRemark(record, closest, now) {
  const { asset, cycle } = record
  if (keptPlan(record)) return UNSAVED_EDITS
  const hint = cycle.levels
    .filter(needsAnswer)
    .map((level) => unitHint(cycle, level))
    .find(Boolean)
  if (hint) return hint
  if (cycle.state === 'armed' && cycle.checkedTo && now - Date.parse(cycle.checkedTo) > DAY) {
    return `Not checked since ${formatNearDay(cycle.checkedTo, now)}`
  }
  const close = cycle.levels.filter(isPending).flatMap((level) => {
    const mark = closest[level.id]
    if (!mark) return []
    const isToday = localDay(mark.providerTime) === localDay(now)
    const day = isToday ? 'today' : `on ${formatNearDay(mark.providerTime, now)}`
    return `${formatWithin(mark, level)} of ${formatBriefly(level, asset.quoteCurrency)} ${day}`
  })
  return close.join(' · ')
}

/**
 * One badge for each way of being reached, naming its levels.
 * @type {(reached: Level[], currency: string) => { status: Level['status'], text: string }[]}
 */
export const badgesOf = (reached, currency) =>
  /** @type {const} */ (['attention', 'away']).flatMap((status) => {
    const levels = reached.filter((level) => level.status === status)
    const names = levels.map((level) => formatBriefly(level, currency))
    return names.length > 0 ? { status, text: names.join(' · ') } : []
  })

/**
 * The assets with a level among these ids come first, then those that are among them themselves.
 * Otherwise the order stays.
 * @type {(records: AssetRecord[], ids: Set<string>) => AssetRecord[]}
 */
export function answersFirst(records, ids) {
  const rank = (/** @type {AssetRecord} */ { asset, cycle }) =>
    cycle.levels.some(({ id }) => ids.has(id)) ? 2 : Number(ids.has(asset.id))
  return records.toSorted((a, b) => rank(b) - rank(a))
}
