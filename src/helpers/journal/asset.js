import { createCycle, renewCycle } from './cycle.js'
import { NO_PAST, withCycle } from './past.js'
import { FORMAT } from './schema.js'
import { withoutUnsavedAnswers } from './typed/typing.js'

/** @import { Proposal } from './cycle.js' */
/** @import { Asset, AssetRecord, Cycle } from './schema.js' */

/** @type {(asset: Omit<Asset, 'createdAt'>, now: number) => AssetRecord} */
export function createRecord(asset, now) {
  const cycle = createCycle({ assetId: asset.id, number: 1, levels: [], anchorPrice: null }, now)
  return {
    format: FORMAT,
    revision: 0,
    changedAt: cycle.createdAt,
    notBackedUpSince: cycle.createdAt,
    asset: { ...asset, createdAt: cycle.createdAt },
    cycle,
    past: NO_PAST,
    quote: null,
    closest: {},
    chartFailedAt: null,
    unsavedPlan: null,
    unsavedDecisions: {},
  }
}

/**
 * Puts a rule's result in the current cycle's place.
 * @type {(record: AssetRecord, rule: (cycle: Cycle) => Cycle) => AssetRecord}
 */
export function changeCycle(record, rule) {
  const cycle = rule(record.cycle)
  return cycle === record.cycle ? record : { ...record, cycle }
}

/** @type {(record: AssetRecord, proposal: Proposal, now: number) => AssetRecord} */
export function startCycle(record, proposal, now) {
  const [closed, cycle] = renewCycle(record.cycle, proposal, now)
  const past = withCycle(record.past, closed)
  return { ...withoutUnsavedAnswers(record), cycle, past, closest: {}, unsavedPlan: null }
}

/**
 * The asset that a coin would double: a journal holds one per id and one per ticker.
 * @type {(records: AssetRecord[], coin: Pick<Asset, 'coinId' | 'symbol'>) => AssetRecord | undefined}
 */
export const findTwin = (records, { coinId, symbol }) =>
  records.find(({ asset }) => asset.coinId === coinId) ??
  records.find(({ asset }) => asset.symbol === symbol)
