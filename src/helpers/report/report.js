import { levelOf } from '../journal/cycle.js'
import { Refusal } from '../journal/refusal.js'
import { startOfDay } from '../values/time.js'

/** @import { Asset, AssetRecord, Cycle, Decision, Level } from '../journal/schema.js' */

/** @typedef {{ from: string, to: string }} Range Days as 2027-03-01. An empty end is open. */
/** @typedef {{ asset: Asset, cycle: Cycle, level: Level, decision: Decision }} Row */

/**
 * One row per decision in the range, by asset, cycle and order of recording.
 * The days are the device's, and both ends are included.
 * @type {(records: AssetRecord[], range: Range) => Row[]}
 */
export function reportRows(records, { from, to }) {
  if (from && to && from > to) throw new Refusal('The From date is after the To date.')
  const start = from ? startOfDay(from) : -Infinity
  const end = to ? startOfDay(to, 1) : Infinity
  /** @type {Row[]} */
  const rows = []
  for (const { asset, cycles } of records) {
    for (const cycle of cycles) {
      for (const decision of cycle.decisions) {
        const time = Date.parse(decision.recordedAt)
        if (time < start || time >= end) continue
        rows.push({ asset, cycle, level: levelOf(cycle, decision), decision })
      }
    }
  }
  if (rows.length > 0) return rows
  throw new Refusal(`No decisions were recorded ${from || to ? 'in this range' : 'yet'}.`)
}
