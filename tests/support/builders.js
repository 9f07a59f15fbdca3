import { changeCycle, createRecord, startCycle } from '../../src/helpers/journal/asset.js'
import { arm, planVersion, proposeCycle, savePlan } from '../../src/helpers/journal/cycle.js'
import { decide } from '../../src/helpers/journal/decisions.js'
import { KINDS } from '../../src/helpers/journal/level.js'
import { cyclesOf } from '../../src/helpers/journal/past.js'
import { FORMAT } from '../../src/helpers/journal/schema.js'
import { findCoin } from '../../src/helpers/market/coins.js'

/** Unit tests run on a simulated clock, and browsers on the real one. */
export const NOW = process.env.VITEST ? Date.parse('2027-01-05T14:04:00Z') : Date.now()

const level = (kind) => (price, more) => ({
  ...KINDS[kind],
  price,
  amount: null,
  note: null,
  ...more,
})
export const [buy, sell, stop, breakout] = ['buy', 'sell', 'stop', 'breakout'].map(level)

export const choice = (outcome, more) => ({
  outcome,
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
  ...more,
})

export const withPlan = (record, levels, anchor = null) =>
  changeCycle(record, (cycle) => savePlan(cycle, { version: planVersion(cycle), levels }, anchor))

export function draft(levels = [], { anchor = null, at = NOW, symbol = 'BTC', ...asset } = {}) {
  const defaults = { ...findCoin(symbol), quoteCurrency: 'USD', holdings: '0', sortOrder: 1 }
  const record = createRecord({ id: `id-${symbol}`, symbol, ...defaults, ...asset }, at)
  return withPlan({ ...record, revision: 1 }, levels, anchor)
}

export const arming = (record, at = NOW) => changeCycle(record, (cycle) => arm(cycle, at))
export const armed = (levels, options) => arming(draft(levels, options), options?.at)

/** Decides the current cycle's levels in order. Each is an outcome or a whole choice. */
export const decided = (record, choices, at = NOW) =>
  choices.reduce(
    (result, made, index) =>
      changeCycle(result, (cycle) =>
        decide(cycle, cycle.levels[index].id, typeof made === 'string' ? choice(made) : made, at),
      ),
    record,
  )

export const renewed = (record, price = null, at = NOW) =>
  startCycle(record, proposeCycle(record.cycle, price), at)

/** Every cycle of a record, oldest first. */
export const allCycles = (record) => [...cyclesOf(record)].reverse()
