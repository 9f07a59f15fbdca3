import { isFresh } from '../market/quote.js'
import { Decimal } from '../values/decimal.js'
import { createCycle, judge, renewCycle } from './cycle.js'
import { NO_PAST, withCycles } from './past.js'
import { FORMAT } from './schema.js'

/** @import { Proposal } from './cycle.js' */
/** @import { Asset, AssetRecord, Cycle, Level, PriceQuote } from './schema.js' */

/** @type {(asset: Omit<Asset, 'createdAt'>, now: number) => AssetRecord} */
export function createRecord(asset, now) {
  const cycle = createCycle({ assetId: asset.id, number: 1, levels: [], anchorPrice: null }, now)
  return {
    format: FORMAT,
    revision: 0,
    changedAt: cycle.createdAt,
    asset: { ...asset, createdAt: cycle.createdAt },
    cycle,
    past: NO_PAST,
    quote: null,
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
  return { ...record, cycle, past: withCycles(record.past, [closed]) }
}

/**
 * Judges the plan by a quote that has just arrived, if it is fresh. Returns the same record
 * when the price is all that is new.
 * @type {(record: AssetRecord, quote: PriceQuote, now: number, staleAfterSec: number) => AssetRecord}
 */
export function applyQuote(record, quote, now, staleAfterSec) {
  const { symbol, quoteCurrency } = record.asset
  if (quote.symbol !== symbol || quote.quote !== quoteCurrency) return record
  if (!isFresh(quote, now, staleAfterSec)) return record
  const judged = changeCycle(record, (cycle) => judge(cycle, quote, now))
  return judged === record ? record : { ...judged, quote }
}

/**
 * The holdings after a trade. A sale of more than is held leaves 0.
 * @param {string} holdings
 * @param {Level['side']} side
 * @param {string} amount
 */
export function holdingsAfter(holdings, side, amount) {
  const after = side === 'buy' ? Decimal(holdings).plus(amount) : Decimal(holdings).minus(amount)
  return { holdings: after.lt(0) ? '0' : after.toFixed(), oversold: after.lt(0) }
}

/**
 * The asset that a coin would double: a journal holds one per id and one per ticker.
 * @type {(records: AssetRecord[], coin: Pick<Asset, 'coinId' | 'symbol'>) => AssetRecord | undefined}
 */
export const findTwin = (records, { coinId, symbol }) =>
  records.find(({ asset }) => asset.coinId === coinId) ??
  records.find(({ asset }) => asset.symbol === symbol)
