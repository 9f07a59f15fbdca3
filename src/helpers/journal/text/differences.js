import { formatCount, formatNumber } from '../../values/format.js'
import { needsAnswer } from '../level.js'
import { countDecisions } from '../past.js'
import { formatHeld } from './holdingsText.js'
import { formatCoin, STATUS_LABELS } from './labels.js'

/** @import { AssetRecord } from '../schema.js' */

/** @type {Record<string, (record: AssetRecord, time: (time: string) => string) => string>} */
const FACTS = {
  Coin: ({ asset }) => `${formatCoin(asset)} in ${asset.quoteCurrency}`,
  Holdings: ({ asset }) => formatHeld(asset),
  'Current cycle': ({ cycle: { number, state, levels } }) => {
    const reached = levels.filter(needsAnswer).length
    return `${number}, ${STATUS_LABELS[state]}${reached ? `, ${formatNumber(reached)} reached` : ''}`
  },
  Recorded: (record) => formatCount(countDecisions(record), 'decision'),
  'Last change': ({ changedAt }, time) => time(changedAt),
}

/**
 * The same few facts about both records of an asset. Their coin is among them only if it differs.
 * @type {(records: AssetRecord[], time: (time: string) => string) => { label: string, texts: string[] }[]}
 */
export const factsOfBoth = (records, time) =>
  Object.entries(FACTS)
    .map(([label, fact]) => ({ label, texts: records.map((record) => fact(record, time)) }))
    .filter(({ label, texts }) => label !== 'Coin' || texts[0] !== texts[1])

/** @param {AssetRecord[]} records */
export const formatContents = (records) =>
  `${formatCount(records.length, 'asset')} and ${formatCount(
    records.reduce((sum, record) => sum + countDecisions(record), 0),
    'decision',
  )}`
