import Papa from 'papaparse'
import { localTime } from '../values/time.js'

/** @import { Row } from './report.js' */

/** @type {Record<string, (row: Row) => string | number | null | undefined>} */
const COLUMNS = {
  asset: ({ asset }) => quoted(asset.symbol),
  quote_currency: ({ asset }) => asset.quoteCurrency,
  cycle_number: ({ cycle }) => cycle.number,
  cycle_state: ({ cycle }) => cycle.state,
  cycle_score: ({ cycle }) => cycle.score,
  level_side: ({ level }) => level.side,
  level_price: ({ level }) => level.price,
  level_amount: ({ level }) => level.amount,
  level_note: ({ level }) => quoted(level.note),
  flagged_at: ({ level }) => level.attentionAt && localTime(level.attentionAt),
  flagged_price: ({ level }) => level.flaggedBy?.price,
  flagged_source: ({ level }) => quoted(level.flaggedBy?.source),
  flagged_price_time: ({ level }) => level.flaggedBy && localTime(level.flaggedBy.providerTime),
  outcome: ({ decision }) => decision.outcome,
  executed_price: ({ decision }) => decision.executedPrice,
  executed_amount: ({ decision }) => decision.amount,
  decision_note: ({ decision }) => quoted(decision.note),
  recorded_at: ({ decision }) => localTime(decision.recordedAt),
  level_trigger: ({ level }) => `at_or_${level.trigger}`,
  away_price: ({ level }) => level.reachedAway?.price,
  away_source: ({ level }) => quoted(level.reachedAway?.source),
  // A day's low or high has no time of its own.
  away_price_time: ({ level: { reachedAway: mark } }) =>
    mark && !mark.fromRange ? localTime(mark.providerTime) : null,
  earlier_outcomes: ({ level }) => level.corrections.map(({ outcome }) => outcome).join(' '),
  corrected_at: ({ level }) =>
    level.corrections.map(({ correctedAt }) => localTime(correctedAt)).join(' '),
  missed_reason: ({ decision }) => decision.reason,
  level_value: ({ level }) => level.value,
}

// The library's own pattern misses a formula that runs over several lines or follows a space.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/
const BOM = '\uFEFF'

/**
 * Free text as one cell. Figures, times and the app's own words need no quoting, and sparing
 * them the library's checks halves the time of a long report.
 * @param {string | null | undefined} text
 */
const quoted = (text) =>
  text && (/^\w+( \w+)*$/.test(text) ? text : Papa.unparse([[text]], { escapeFormulae: FORMULA }))

/** @param {Row[]} rows */
export function reportCsv(rows) {
  const cells = Object.values(COLUMNS)
  const lines = rows.map((row) => cells.map((cell) => cell(row)).join())
  return BOM + [Object.keys(COLUMNS).join(), ...lines].join('\r\n')
}
