import { formatCount, formatNumber } from '../../values/format.js'
import { needsAnswer } from '../level.js'
import { countDecisions } from '../past.js'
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

/** @param {AssetRecord[]} records */
export const formatContents = (records) =>
  `${formatCount(records.length, 'asset')} and ${formatCount(
    records.reduce((sum, record) => sum + countDecisions(record), 0),
    'decision',
  )}`
