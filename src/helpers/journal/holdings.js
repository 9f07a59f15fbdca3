import { Decimal } from '../values/decimal.js'
import { isEntry } from './level.js'
import { deriveCycle, endWaitNow } from './status.js'

/** @import { Asset, AssetRecord, Decision, Level } from './schema.js' */

/** @typedef {Pick<Decision, 'outcome' | 'amount'> | null | undefined} Answered */

/**
 * The holdings as they are shown. Their sum can be below 0, so that the order of entry never matters.
 * @param {Pick<Asset, 'holdings'>} asset
 */
export const heldOf = ({ holdings }) => (holdings.startsWith('-') ? '0' : holdings)

/** @param {Pick<Asset, 'holdings'>} asset */
export const holdsNothing = ({ holdings }) => Decimal(holdings).lte(0)

/**
 * By how much the recorded sales exceed the holdings, if they do.
 * @param {Pick<Asset, 'holdings'>} asset
 */
export const excessOf = ({ holdings }) => (holdings.startsWith('-') ? holdings.slice(1) : null)

/**
 * Release 1.1 could store an amount with a Did not apply, and that is no trade.
 * @param {Answered} answer
 */
const tradedBy = (answer) => (answer?.outcome !== 'did_not_apply' && answer?.amount) || 0

/**
 * Adds an answer's trade to the holdings, and takes away the one that it replaces.
 * @type {(asset: Asset, level: Level, answers: { before: Answered, after: Answered }) => Asset}
 */
export function withTrade(asset, level, { before, after }) {
  const more = Decimal(tradedBy(after)).minus(tradedBy(before))
  if (more.eq(0)) return asset
  const sum = more.times(isEntry(level) ? 1 : -1).plus(asset.holdings)
  return { ...asset, holdings: sum.toFixed() }
}

/**
 * Coins that come after arming need their Stop, so more of them end the wait for an entry.
 * @type {(record: AssetRecord, holdings: string, providerNow: number) => AssetRecord}
 */
export function withHoldings(record, holdings, providerNow) {
  const isMore = Decimal(holdings).gt(heldOf(record.asset))
  const entered = isMore ? endWaitNow(record.cycle, providerNow) : record.cycle
  const cycle = entered === record.cycle ? entered : deriveCycle(entered, providerNow)
  return { ...record, cycle, asset: { ...record.asset, holdings } }
}

/**
 * Once an answer has had an amount, only the user knows whether the holdings include that trade.
 * @type {(level: Level, saved: Answered) => boolean}
 */
export const hasHadAmount = ({ corrections }, saved) =>
  [saved, ...corrections].some((answer) => answer?.amount)
