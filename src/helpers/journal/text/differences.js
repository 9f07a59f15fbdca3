import { formatCount } from '../../values/format.js'
import { reachedAt } from '../level.js'
import { countDecisions } from '../past.js'
import { decisionOn } from '../status.js'
import { fingerprint } from '../stored/backup.js'
import { planVersion } from '../cycle.js'
import { formatHeld } from './holdingsText.js'
import { formatBriefly, formatCoin, formatTally, STATUS_LABELS } from './labels.js'

/** @import { AssetRecord } from '../schema.js' */

/** @typedef {{ label: string, mine: string, backup: string }} Difference */

/**
 * The parts in which two records of an asset can differ: what each part is, and how to say it.
 * Cached prices, how far time away is checked, and a changed ticker are no difference.
 * @type {Record<string, (record: AssetRecord) => [content: unknown, text: string]>}
 */
const PARTS = {
  Coin: ({ asset }) => [
    [asset.coinId, asset.quoteCurrency],
    `${formatCoin(asset)} in ${asset.quoteCurrency}`,
  ],
  Holdings: ({ asset }) => [asset.holdings, formatHeld(asset)],
  Plan: ({ asset, cycle }) => [
    [planVersion(cycle), cycle.armedAt],
    [
      `cycle ${cycle.number}, ${cycle.armedAt ? 'armed' : 'a Draft'}`,
      ...cycle.levels.map((level) => formatBriefly(level, asset.quoteCurrency)),
    ].join(' · '),
  ],
  'Reached levels': ({ asset, cycle }) => {
    const reached = cycle.levels.filter(reachedAt)
    return [
      reached.map(({ price, flaggedBy, reachedAway }) => [price, flaggedBy, reachedAway]),
      reached.map((level) => formatBriefly(level, asset.quoteCurrency)).join(' · ') || 'none',
    ]
  },
  Decisions: ({ asset, cycle }) => {
    const answered = cycle.levels.filter((level) => decisionOn(cycle.decisions, level))
    const texts = answered.map(
      (level) => `${formatBriefly(level, asset.quoteCurrency)} ${STATUS_LABELS[level.status]}`,
    )
    const corrections = cycle.levels.flatMap((level) => level.corrections)
    return [[cycle.decisions, corrections], texts.join(' · ') || 'none in this cycle']
  },
  History: ({ past }) => [
    past.checksum,
    `${formatCount(past.cycles, 'earlier cycle')}, ${formatTally(past)}`,
  ],
}

/** @type {(mine: AssetRecord, backup: AssetRecord) => Difference[]} */
export const differences = (mine, backup) =>
  Object.entries(PARTS).flatMap(([label, part]) => {
    const [[own, ownText], [theirs, text]] = [part(mine), part(backup)]
    if (fingerprint(own) === fingerprint(theirs)) return []
    const details = text === ownText ? ', with other amounts, notes or times' : ''
    return { label, mine: ownText, backup: text + details }
  })

/** @param {AssetRecord[]} records */
export const formatContents = (records) =>
  `${formatCount(records.length, 'asset')} and ${formatCount(
    records.reduce((sum, record) => sum + countDecisions(record), 0),
    'decision',
  )}`
