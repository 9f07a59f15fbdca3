import { tallyDecisions } from '../journal/score.js'
import { cached, formatCount, isolate } from '../values/format.js'
import { localDay, localTime } from '../values/time.js'
import { formatCoin, formatLevel, STATUS_LABELS } from '../journal/text/labels.js'
import { levelFacts, markFacts } from '../journal/text/levelFacts.js'

/** @import { Range, Row } from './report.js' */
/** @import { Asset, Cycle } from '../journal/schema.js' */

const INDENT = '\n'.padEnd(16)

/**
 * The report for reading: each asset, its cycles, and their decisions.
 * @type {(rows: Row[], range: Range, now: number) => string}
 */
export function reportText(rows, { from, to }, now) {
  const { followed, decided } = tallyDecisions(rows.map(({ decision }) => decision))
  const others = rows.length > decided ? `, ${rows.length - decided} did not apply` : ''
  const range = [from && `from ${from}`, to && `to ${to}`].filter(Boolean).join(' ')
  const blocks = [
    [
      'Crypto Trading Journal',
      `Exported ${readable(now)}`,
      `Range: ${range || 'all time'}`,
      `${formatCount(rows.length, 'decision')}: ${followed} followed, ${decided - followed} missed${others}`,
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
const readable = (time) => localTime(time, ' ')

const TIMES = { time: readable, day: localDay }
const margin = cached((label) => `    ${label.padEnd(11)}`)

/** @param {Asset} asset */
function assetHeading(asset) {
  const title = `${formatCoin(asset)}, in ${asset.quoteCurrency}`
  return `\n${title}\n${'='.repeat(title.length)}`
}

/** @param {Cycle} cycle */
const cycleHeading = ({ number, state, score }) =>
  `Cycle ${number}: ${STATUS_LABELS[state]}, ${score === null ? 'no score' : `score ${score}%`}`

/** @param {Row} row */
function decisionBlock(row) {
  const { asset, level, decision } = row
  const lines = [`  ${STATUS_LABELS[decision.outcome]}: ${formatLevel(level, asset.quoteCurrency)}`]
  for (const { label, text, isNote } of levelFacts(row, TIMES, markFacts)) {
    const shown = isNote ? text.replace(/.+/g, isolate) : text
    lines.push(margin(label) + (shown.includes('\n') ? shown.replaceAll('\n', INDENT) : shown))
  }
  return lines.join('\n')
}
