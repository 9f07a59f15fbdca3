import { KINDS, kindOf } from '../journal/level.js'
import { cyclesOf } from '../journal/past.js'
import { credited, tallyDecisions, tallyRecord } from '../journal/score.js'
import { rowOf } from './report.js'

/** @import { Kind } from '../journal/level.js' */
/** @import { AssetRecord, Decision } from '../journal/schema.js' */
/** @import { Row } from './report.js' */

/** @type {<Key>(groups: Map<Key, Decision[]>, key: Key, decision: Decision) => unknown} */
const group = (groups, key, decision) =>
  groups.get(key)?.push(decision) ?? groups.set(key, [decision])

/**
 * What the ring counts, by month in the device's calendar, by kind and by asset.
 * The months and the missed levels run from the newest.
 * @param {AssetRecord[]} records
 */
export function review(records) {
  /** @type {Map<number, Decision[]>} */
  const byMonth = new Map()
  /** @type {Map<Kind, Decision[]>} */
  const byKind = new Map()
  /** @type {Row[]} */
  const missed = []

  for (const record of records) {
    for (const cycle of cyclesOf(record)) {
      for (const decision of credited(cycle)) {
        const row = rowOf(record.asset, cycle, decision)
        const date = new Date(decision.recordedAt)
        group(byMonth, date.getFullYear() * 12 + date.getMonth(), decision)
        group(byKind, kindOf(row.level), decision)
        if (decision.outcome === 'missed') missed.push(row)
      }
    }
  }

  const months = [...byMonth]
    .sort(([a], [b]) => b - a)
    .map(([, decisions]) => ({ time: decisions[0].recordedAt, ...tallyDecisions(decisions) }))
  const kinds = /** @type {Kind[]} */ (Object.keys(KINDS)).map((kind) => ({
    kind,
    ...tallyDecisions(byKind.get(kind) ?? []),
  }))
  const assets = records.map((record) => ({ symbol: record.asset.symbol, ...tallyRecord(record) }))
  const counts = (/** @type {{ decided: number }} */ tally) => tally.decided > 0
  return {
    months: months.filter(counts),
    kinds: kinds.filter(counts),
    assets: assets.filter(counts),
    missed: missed.sort((a, b) => (a.decision.recordedAt < b.decision.recordedAt ? 1 : -1)),
  }
}
