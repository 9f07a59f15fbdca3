import { formatCount, formatNumber, isolate } from '../../values/format.js'
import { planVersion } from '../cycle.js'
import { findLevel } from '../decisions.js'
import { needsAnswer } from '../level.js'
import { countDecisions, cyclesApart } from '../past.js'
import { hasTyping } from '../typed/typing.js'
import { formatHeld } from './holdingsText.js'
import { formatCoin, STATUS_LABELS } from './labels.js'

/** @import { AssetRecord } from '../schema.js' */

/**
 * The same few facts about each side of a restore. Its coin is among them only if that differs.
 * @type {(record: AssetRecord, other: AssetRecord, time: (time: string) => string) => string[]}
 */
export function factsOf(record, other, time) {
  const { asset, cycle, changedAt } = record
  const isOtherCoin =
    asset.coinId !== other.asset.coinId || asset.quoteCurrency !== other.asset.quoteCurrency
  const reached = cycle.levels.filter(needsAnswer).length
  return [
    ...(isOtherCoin ? [`${formatCoin(asset)} in ${asset.quoteCurrency}`] : []),
    `${formatHeld(asset)} held`,
    `Cycle ${cycle.number}, ${STATUS_LABELS[cycle.state]}${reached ? `, ${formatNumber(reached)} reached` : ''}`,
    formatCount(countDecisions(record), 'decision'),
    `Changed ${time(changedAt)}`,
  ]
}

/**
 * The decisions in which two records may differ, without their ids, which another device has its own of.
 * @type {(record: AssetRecord, other: AssetRecord) => string[]}
 */
const decisionsApart = (record, other) =>
  cyclesApart(record, other).flatMap((cycle) =>
    cycle.decisions.map(({ levelId, outcome, reason, executedPrice, amount, note, recordedAt }) => {
      const place = [cycle.number, levelId.split('.').at(-1), findLevel(cycle, levelId)?.price]
      return JSON.stringify([place, outcome, reason, executedPrice, amount, note, recordedAt])
    }),
  )

/**
 * What would go if the backup's record took the place of the journal's.
 * @type {(own: AssetRecord, theirs: AssetRecord) => string}
 */
export function replacementText(own, theirs) {
  const kept = new Set(decisionsApart(theirs, own))
  const lost = decisionsApart(own, theirs).filter((decision) => !kept.has(decision)).length
  const isOtherPlan = planVersion(own.cycle) !== planVersion({ ...theirs.cycle, id: own.cycle.id })
  return [
    `Use backup replaces the whole of ${isolate(own.asset.symbol)}, reached levels too, and cannot be undone.`,
    lost > 0
      ? `You lose ${formatCount(lost, 'decision')} that the backup lacks or has otherwise.`
      : countDecisions(own) > 0 && 'The backup has all your decisions.',
    isOtherPlan && 'Your current plan differs from the backup’s, and goes.',
    hasTyping(own) && 'Your typing that is not saved goes too.',
  ]
    .filter(Boolean)
    .join(' ')
}

/** @param {AssetRecord[]} records */
export const formatContents = (records) =>
  `${formatCount(records.length, 'asset')} and ${formatCount(
    records.reduce((sum, record) => sum + countDecisions(record), 0),
    'decision',
  )}`
