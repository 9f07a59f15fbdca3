import { findLevel } from '../journal/decisions.js'
import { cyclesOf } from '../journal/past.js'
import { Refusal } from '../journal/refusal.js'
import { toFileName } from '../values/fileName.js'
import { localDay, startOfDay } from '../values/time.js'

/** @import { Asset, AssetRecord, Cycle, Decision, Level } from '../journal/schema.js' */

/** @typedef {{ from: string, to: string }} Range Days as 2027-03-01. An empty end is open. */
/** @typedef {Range & { symbol?: string }} Scope No symbol means every asset. */
/** @typedef {{ asset: Asset, cycle: Cycle, level: Level, decision: Decision }} Row */

/** @type {(asset: Asset, cycle: Cycle, decision: Decision) => Row} */
export const rowOf = (asset, cycle, decision) => ({
  asset,
  cycle,
  level: /** @type {Level} */ (findLevel(cycle, decision.levelId)),
  decision,
})

/**
 * One row per decision in the range, by asset, cycle and order of recording.
 * The days are the device's, and both ends are included.
 * @type {(records: AssetRecord[], scope: Scope) => Row[]}
 */
export function reportRows(records, { symbol, from, to }) {
  if (from && to && from > to) throw new Refusal('The From date is after the To date.')
  const start = from ? startOfDay(from) : -Infinity
  const end = to ? startOfDay(to, 1) : Infinity
  /** @type {Row[]} */
  const rows = []
  for (const record of records.filter(({ asset }) => !symbol || asset.symbol === symbol)) {
    for (const cycle of [...cyclesOf(record)].reverse()) {
      for (const decision of cycle.decisions) {
        const time = Date.parse(decision.recordedAt)
        if (time >= start && time < end) rows.push(rowOf(record.asset, cycle, decision))
      }
    }
  }
  if (rows.length > 0) return rows
  const whose = symbol ? ` for ${symbol}` : ''
  throw new Refusal(`No decisions were recorded${whose} ${from || to ? 'in this range' : 'yet'}.`)
}

/**
 * A file's name with its range. An open end is the day of the first or last decision.
 * @type {(rows: Row[], scope: Scope) => string}
 */
export function reportName(rows, { symbol, from, to }) {
  const times = rows.map(({ decision }) => decision.recordedAt)
  from ||= localDay(times.reduce((a, b) => (a < b ? a : b)))
  to ||= localDay(times.reduce((a, b) => (a > b ? a : b)))
  return `journal-${toFileName(symbol || 'all')}-${from}--${to}`
}
