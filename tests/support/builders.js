import { changeCycle, createRecord } from '../../src/helpers/journal/asset.js'
import {
  arm,
  decide,
  planVersion,
  proposeCycle,
  savePlan,
  startCycle,
} from '../../src/helpers/journal/cycle.js'

export const NOW = Date.parse('2027-01-05T14:04:00Z')

export const buy = (price, more) => ({ side: 'buy', price, amount: null, note: null, ...more })
export const sell = (price, more) => buy(price, { side: 'sell', ...more })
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
  format: 1,
  revision: 1,
  introSeen: true,
  defaultQuote: 'USD',
  staleAfterSec: 300,
  source: 'coinGecko',
  keys: { coinGecko: '', alphaVantage: '' },
  ...more,
})

export const withPlan = (record, levels, anchor = null) =>
  changeCycle(record, (cycle) => savePlan(cycle, { version: planVersion(cycle), levels }, anchor))

export function draft(levels = [], { anchor = null, at = NOW, symbol = 'BTC', ...asset } = {}) {
  const defaults = { quoteCurrency: 'USD', holdings: '0', sortOrder: 1 }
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
  changeCycle(record, (cycle) => startCycle(cycle, proposeCycle(cycle, price), at))
