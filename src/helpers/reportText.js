import { findCoin } from './coins.js'
import {
  formatCoins,
  formatCount,
  formatLevel,
  formatMarketPrice,
  formatPrice,
  STATUS_LABELS,
} from './format.js'
import { localTime } from './time.js'

/** @import { Range, Row } from './report.js' */
/** @import { Asset, Cycle } from './schema.js' */

/**
 * The report for reading: each asset, its cycles, and their decisions.
 * @type {(rows: Row[], range: Range, now: number) => string}
 */
export function reportText(rows, { from, to }, now) {
  const followed = rows.filter(({ decision }) => decision.outcome === 'followed').length
  const range = [from && `from ${from}`, to && `to ${to}`].filter(Boolean).join(' ')
  const blocks = [
    [
      'Crypto Trading Journal',
      `Exported ${readable(localTime(now))}`,
      `Range: ${range || 'all time'}`,
      `${formatCount(rows.length, 'decision')}: ${followed} followed, ${rows.length - followed} missed`,
    ].join('\n'),
  ]
  rows.forEach((row, index) => {
    if (row.asset !== rows[index - 1]?.asset) blocks.push(assetHeading(row.asset))
    if (row.cycle !== rows[index - 1]?.cycle) blocks.push(cycleHeading(row.cycle))
    blocks.push(decisionBlock(row))
  })
  blocks.push(
    'A score measures keeping to your own rules, not profit.\nContext only — not a prediction\n',
  )
  return blocks.join('\n\n')
}

/** @param {string} time A local ISO time. */
const readable = (time) => `${time.slice(0, 10)} ${time.slice(11, 19)} ${time.slice(19)}`

/** @param {Asset} asset */
function assetHeading({ symbol, quoteCurrency }) {
  const title = `${findCoin(symbol)?.name ?? symbol} (${symbol}), in ${quoteCurrency}`
  return `\n${title}\n${'='.repeat(title.length)}`
}

/** @param {Cycle} cycle */
const cycleHeading = ({ number, state, score }) =>
  `Cycle ${number}: ${STATUS_LABELS[state]}, ${score === null ? 'no score' : `score ${score}%`}`

/** @param {Row} row */
function decisionBlock({ asset: { symbol, quoteCurrency }, level, decision, recordedAt }) {
  const { flaggedBy } = level
  const details = {
    Planned: level.amount && formatCoins(level.amount, symbol),
    'Plan note': level.note,
    Flagged:
      flaggedBy &&
      `${formatMarketPrice(flaggedBy.price, quoteCurrency)}, ${flaggedBy.source}, ` +
        readable(localTime(flaggedBy.providerTime)),
    Executed: decision.executedPrice && formatPrice(decision.executedPrice, quoteCurrency),
    Amount: decision.amount && formatCoins(decision.amount, symbol),
    Note: decision.note,
    Recorded: readable(recordedAt),
  }
  let block = `  ${STATUS_LABELS[decision.outcome]}: ${formatLevel(level, quoteCurrency)}`
  for (const [label, text] of Object.entries(details)) {
    if (text) block += `\n    ${label.padEnd(11)}${text.replaceAll('\n', '\n'.padEnd(16))}`
  }
  return block
}
