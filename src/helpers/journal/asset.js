import { createCycle, judge } from './cycle.js'
import { Decimal } from '../values/decimal.js'
import { isFresh } from '../market/quote.js'
import { FORMAT } from './schema.js'

/** @import { Asset, AssetRecord, Cycle, Level, PriceQuote } from './schema.js' */

/** @type {(asset: Omit<Asset, 'createdAt'>, now: number) => AssetRecord} */
export const createRecord = (asset, now) => ({
  format: FORMAT,
  revision: 0,
  asset: { ...asset, createdAt: new Date(now).toISOString() },
  cycles: [createCycle({ assetId: asset.id, number: 1, levels: [], anchorPrice: null }, now)],
  quote: null,
})

/** @param {AssetRecord} record */
export const currentCycle = ({ cycles }) => cycles[cycles.length - 1]

/**
 * Puts a rule's result in the current cycle's place. Earlier cycles never change.
 * @type {(record: AssetRecord, rule: (cycle: Cycle) => Cycle | Cycle[]) => AssetRecord}
 */
export function changeCycle(record, rule) {
  const cycle = currentCycle(record)
  const changed = rule(cycle)
  if (changed === cycle) return record
  return { ...record, cycles: record.cycles.slice(0, -1).concat(changed) }
}

/**
 * Caches a quote that has just arrived, and judges the plan by it if it is fresh.
 * @type {(record: AssetRecord, quote: PriceQuote, now: number, staleAfterSec: number) => AssetRecord}
 */
export function applyQuote(record, quote, now, staleAfterSec) {
  const { symbol, quoteCurrency } = record.asset
  if (quote.symbol !== symbol || quote.quote !== quoteCurrency) return record
  const cached = { ...record, quote }
  if (!isFresh(quote, now, staleAfterSec)) return cached
  return changeCycle(cached, (cycle) => judge(cycle, quote, now))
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
