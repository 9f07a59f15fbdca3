import Papa from 'papaparse'
import { localTime } from '../values/time.js'

/** @import { Row } from './report.js' */

/**
 * How a file writes free text and figures.
 * @typedef {Record<'text' | 'figure', (cell: string | null | undefined) => string | null | undefined>} Cells
 */

/** @type {(cells: Cells) => Record<string, (row: Row) => string | number | null | undefined>} */
const columns = ({ text, figure }) => ({
  asset: ({ asset }) => text(asset.symbol),
  quote_currency: ({ asset }) => asset.quoteCurrency,
  cycle_number: ({ cycle }) => cycle.number,
  cycle_state: ({ cycle }) => cycle.state,
  cycle_score: ({ cycle }) => cycle.score,
  level_side: ({ level }) => level.side,
  level_price: ({ level }) => figure(level.price),
  level_amount: ({ level }) => figure(level.amount),
  level_note: ({ level }) => text(level.note),
  flagged_at: ({ level }) => level.attentionAt && localTime(level.attentionAt),
  flagged_price: ({ level }) => figure(level.flaggedBy?.price),
  flagged_source: ({ level }) => text(level.flaggedBy?.source),
  flagged_price_time: ({ level }) => level.flaggedBy && localTime(level.flaggedBy.providerTime),
  outcome: ({ decision }) => decision.outcome,
  executed_price: ({ decision }) => figure(decision.executedPrice),
  executed_amount: ({ decision }) => figure(decision.amount),
  decision_note: ({ decision }) => text(decision.note),
  recorded_at: ({ decision }) => localTime(decision.recordedAt),
  level_trigger: ({ level }) => `at_or_${level.trigger}`,
  away_price: ({ level }) => figure(level.reachedAway?.price),
  away_source: ({ level }) => text(level.reachedAway?.source),
  // A day's low or high has no time of its own.
  away_price_time: ({ level: { reachedAway: mark } }) =>
    mark && !mark.fromRange ? localTime(mark.providerTime) : null,
  earlier_outcomes: ({ level }) => level.corrections.map(({ outcome }) => outcome).join(' '),
  corrected_at: ({ level }) =>
    level.corrections.map(({ correctedAt }) => localTime(correctedAt)).join(' '),
  missed_reason: ({ decision }) => decision.reason,
  level_value: ({ level }) => figure(level.value),
})

// The library's own pattern misses a formula that runs over several lines or follows a space.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/
const BOM = '\uFEFF'

/**
 * Free text as one cell. Figures, times and the app's own words need no quoting, and sparing
 * them the library's checks halves the time of a long report.
 * @type {(text: string | null | undefined, delimiter: string) => string | null | undefined}
 */
const quoted = (text, delimiter) =>
  text &&
  (/^\w+( \w+)*$/.test(text)
    ? text
    : Papa.unparse([[text]], { delimiter, escapeFormulae: FORMULA, quotes: text.includes(',') }))

/**
 * With `decimalComma`, it has semicolons between its cells. A cell with a comma is quoted even
 * then, since LibreOffice by default parts cells at both.
 * @type {(rows: Row[], options?: { decimalComma?: boolean }) => string}
 */
export function reportCsv(rows, { decimalComma } = {}) {
  const delimiter = decimalComma ? ';' : ','
  const all = columns({
    text: (text) => quoted(text, delimiter),
    figure: (figure) =>
      decimalComma && figure?.includes('.') ? `"${figure.replace('.', ',')}"` : figure,
  })
  const cells = Object.values(all)
  const lines = rows.map((row) => cells.map((cell) => cell(row)).join(delimiter))
  return BOM + [Object.keys(all).join(delimiter), ...lines].join('\r\n')
}
