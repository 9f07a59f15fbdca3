import { findCoin } from '../market/coins.js'
import { formatCount, formatLevel, STATUS_LABELS } from '../values/format.js'
import { levelFacts } from './levelFacts.js'
import { localTime } from '../values/time.js'

/** @import { Range, Row } from './report.js' */
/** @import { Asset, Cycle } from '../journal/schema.js' */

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
      `Exported ${readable(now)}`,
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

/** @param {string | number} time */
function readable(time) {
  const iso = localTime(time)
  return `${iso.slice(0, 10)} ${iso.slice(11, 19)} ${iso.slice(19)}`
}

/** @param {Asset} asset */
function assetHeading({ symbol, quoteCurrency }) {
  const title = `${findCoin(symbol)?.name ?? symbol} (${symbol}), in ${quoteCurrency}`
  return `\n${title}\n${'='.repeat(title.length)}`
}

/** @param {Cycle} cycle */
const cycleHeading = ({ number, state, score }) =>
  `Cycle ${number}: ${STATUS_LABELS[state]}, ${score === null ? 'no score' : `score ${score}%`}`

/** @param {Row} row */
function decisionBlock(row) {
  const { asset, level, decision } = row
  let block = `  ${STATUS_LABELS[decision.outcome]}: ${formatLevel(level, asset.quoteCurrency)}`
  for (const [label, text] of levelFacts(row, readable)) {
    block += `\n    ${label.padEnd(11)}${text.replaceAll('\n', '\n'.padEnd(16))}`
  }
  return block
}
