import { changeCycle, createRecord, startCycle } from '../../src/helpers/journal/asset.js'
import { arm, planVersion, proposeCycle, savePlan } from '../../src/helpers/journal/cycle.js'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { KINDS } from '../../src/helpers/journal/level.js'
import { markLevels } from '../../src/helpers/journal/marks.js'
import { cyclesOf } from '../../src/helpers/journal/past.js'
import { FORMAT } from '../../src/helpers/journal/schema.js'
import { liveSighting } from '../../src/helpers/journal/sighting.js'
import { writeBackup } from '../../src/helpers/journal/stored/backup.js'
import { applyChart, applyRange } from '../../src/helpers/market/away/replies.js'
import { findCoin } from '../../src/helpers/market/coins.js'

/** Unit tests run on a simulated clock, and browsers on the real one. */
export const NOW = process.env.VITEST ? Date.parse('2027-01-05T14:04:00Z') : Date.now()

const level = (kind) => (price, more) => ({
  ...KINDS[kind],
  price,
  amount: null,
  value: null,
  note: null,
  ...more,
})
export const [buy, sell, stop, breakout] = ['buy', 'sell', 'stop', 'breakout'].map(level)

export const choice = (outcome, more) => ({
  outcome,
  reason: null,
  executedPrice: null,
  amount: null,
  note: null,
  ...more,
})

export const quote = (price, { at = NOW, fetched = at, ...more } = {}) => ({
  symbol: 'BTC',
  quote: 'USD',
  price,
  source: 'CoinGecko',
  providerTime: new Date(at).toISOString(),
  fetchedAt: new Date(fetched).toISOString(),
  ...more,
})

export const settings = (more) => ({
  format: FORMAT,
  revision: 1,
  introSeen: true,
  defaultQuote: 'USD',
  staleAfterSec: 300,
  source: 'coinGecko',
  keys: { coinGecko: '', alphaVantage: '' },
  lastBackupAt: null,
  reminderDismissedAt: null,
  safariNoticeSeen: true,
  ...more,
})

export const planOf = (cycle, levels, waitForEntry = false) => ({
  version: planVersion(cycle),
  levels,
  waitForEntry,
})

export const withPlan = (record, levels, anchor = null, waitForEntry = false) =>
  changeCycle(record, (cycle) => savePlan(cycle, planOf(cycle, levels, waitForEntry), anchor, NOW))

export function draft(
  levels = [],
  { anchor, waitForEntry, at = NOW, symbol = 'BTC', ...asset } = {},
) {
  const defaults = { ...findCoin(symbol), quoteCurrency: 'USD', holdings: '0', sortOrder: 1 }
  const record = createRecord({ id: `id-${symbol}`, symbol, ...defaults, ...asset }, at)
  return withPlan({ ...record, revision: 1, notBackedUpSince: null }, levels, anchor, waitForEntry)
}

/** By default the price has not moved since the Draft was saved. */
export const arming = (record, at = NOW, price = record.cycle.anchorPrice) =>
  changeCycle(record, (cycle) => arm(cycle, price, at))
export const armed = (levels, options) => arming(draft(levels, options), options?.at)

/** Judges a record by a fresh price, in a visit that follows an absence since `awayFrom`. */
export function priced(record, price, at = NOW, awayFrom = 0) {
  const fresh = quote(price, { at, symbol: record.asset.symbol, quote: record.asset.quoteCurrency })
  return markLevels({ ...record, quote: fresh }, { ...liveSighting(fresh), awayFrom }, at)
}

/** Judges a record by `[time, price]` points of history. */
export const charted = (record, points, awayFrom = 0) =>
  applyChart(record, { points, source: 'CoinGecko', coversFrom: 0, awayFrom }, NOW)

/** Judges a record by a day's range. */
export const ranged = (record, low, high, end = NOW) =>
  applyRange(record, { low, high, end, source: 'CoinGecko' }, end)

/** What the decision sheet sends. A null choice takes the decision back. */
export const answer = (cycle, level, choice, updateHoldings = true, at = Date.now()) => ({
  cycleNumber: cycle.number,
  level,
  choice,
  updateHoldings,
  providerNow: at,
})

export const backupOf = (records, at = NOW) =>
  writeBackup(
    records.map((raw) => ({ symbol: raw.asset.symbol, raw })),
    new Date(at).toISOString(),
  )

/** Decides the current cycle's levels in order, and leaves the holdings. Each is an outcome or a choice. */
export const decided = (record, choices, at = NOW) =>
  choices.reduce((result, made, index) => {
    const { cycle } = result
    const seen = { ...cycle.levels[index], status: 'pending' }
    const whole = typeof made === 'string' ? choice(made) : made
    return answerLevel(result, answer(cycle, seen, whole, false, at), at)
  }, record)

export const renewed = (record, price = null, at = NOW) =>
  startCycle(record, proposeCycle(record, price), at)

/** Every cycle of a record, oldest first. */
export const allCycles = (record) => [...cyclesOf(record)].reverse()
