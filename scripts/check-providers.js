// Asks each provider address that the app uses once, and reads the reply as the app does.
// Keys come from COINGECKO_KEY and ALPHA_VANTAGE_KEY. `--origin` sends it all to a stand-in.
import { parseArgs } from 'node:util'
import * as alphaVantage from '../src/helpers/edge/alphaVantage.js'
import * as coinGecko from '../src/helpers/edge/coinGecko.js'
import { halfUnit } from '../src/helpers/journal/sighting.js'
import { findCoin } from '../src/helpers/market/coins.js'
import { isFresh } from '../src/helpers/market/quote.js'
import { DAY, HOUR, MINUTE } from '../src/helpers/values/time.js'

const { origin } = parseArgs({ options: { origin: { type: 'string' } } }).values
const { COINGECKO_KEY = '', ALPHA_VANTAGE_KEY } = process.env
/** The page's origin in a browser under `npm start`, on Android and on iOS, asked in turn. */
const PAGES = ['http://127.0.0.1:4747', 'https://localhost', 'capacitor://localhost']
const BTC = { ...findCoin('BTC'), quoteCurrency: 'USD' }
const ETH = { ...findCoin('ETH'), quoteCurrency: 'EUR' }
const now = Date.now()

const quoteFacts = ({ results }) => ({
  'each asset has a price and a time': results.every(({ price }) => price),
  'the prices are under five minutes old': results.every((one) => isFresh(one, Date.now(), 300)),
})

const chartFacts = (days, stepMinutes) => (points) => {
  const times = points.map(([time]) => time).sort((a, b) => a - b)
  const step = (times.at(-1) - times[0]) / (times.length - 1) / MINUTE
  return {
    [`points come about every ${stepMinutes} minutes`]: Math.abs(step / stepMinutes - 1) < 0.25,
    'they begin where asked': times[0] < now - days * DAY + 2 * stepMinutes * MINUTE,
    'they reach the present': times.at(-1) > now - (stepMinutes + 15) * MINUTE,
  }
}

let range = null

/**
 * A range marks levels, so its edges must be prices of its own day. It may end up to two hours
 * before its date, and begin up to two hours before this chart does.
 */
function rangeFacts(points) {
  const fact = 'the range’s low and high are this chart’s, rounded'
  if (!range?.low || !range.high) return { [fact]: false }
  const isInside = (price) =>
    halfUnit(range.low).gte(range.low - price) && halfUnit(range.high).gte(price - range.high)
  const left = points.find(([time, price]) => time > now - 22 * HOUR && !isInside(price))
  const lagMs = Math.max(range.end - (left?.[0] ?? Infinity), 0)
  const isSeen = (edge) => points.some(([, price]) => halfUnit(edge).gte(Math.abs(edge - price)))
  // An edge from just before the chart lies near the chart's first price.
  const isEarlier = (edge) => Math.abs(edge / points[0]?.[1] - 1) < 0.02
  const lag = left
    ? `the range lags its date by at least ${Math.round(lagMs / MINUTE)} min`
    : 'the range shows no lag, since no later price lies outside it'
  return {
    [fact]: [range.low, range.high].every((edge) => isSeen(edge) || isEarlier(edge)),
    [lag]: lagMs <= 2 * HOUR,
  }
}

const fromCoinGecko = (name, endpoint, facts) => ({
  name: `CoinGecko ${name}`,
  url: coinGecko.urlOf(endpoint, COINGECKO_KEY),
  read: (response) => coinGecko.readReply(endpoint, response, Date.now()),
  facts: ({ found }) => facts(found),
})

// Five requests, which is CoinGecko's keyless limit for a minute.
const checks = [
  fromCoinGecko('prices', coinGecko.prices([BTC, ETH]), quoteFacts),
  fromCoinGecko('day ranges', coinGecko.dayRanges([BTC]), (ranges) => {
    range = ranges[0]
    return {
      'the day has a low and a high': Boolean(range?.low && range.high),
      'they are under ten minutes old': range?.end > now - 10 * MINUTE,
    }
  }),
  fromCoinGecko('last day', coinGecko.chart(BTC, { kind: 'day', to: now }), (points) => ({
    ...chartFacts(1, 5)(points),
    ...rangeFacts(points),
  })),
  fromCoinGecko(
    '30 days',
    coinGecko.chart(BTC, { kind: 'span', from: now - 30 * DAY, to: now }),
    chartFacts(30, 60),
  ),
  fromCoinGecko('search', coinGecko.search('bitcoin'), (coins) => ({
    'it finds Bitcoin with its id and rank': coins.some(
      ({ coinId, symbol, rank }) => coinId === 'bitcoin' && symbol === 'BTC' && rank,
    ),
  })),
]
if (ALPHA_VANTAGE_KEY) {
  checks.push({
    name: 'Alpha Vantage rate',
    url: alphaVantage.urlOf(BTC, ALPHA_VANTAGE_KEY),
    read: (response) => alphaVantage.readReply(response, BTC, Date.now()),
    facts: quoteFacts,
  })
}

async function factsOf({ url, read, facts }, page) {
  const address = origin ? url.replace(new URL(url).origin, origin) : url
  const options = {
    headers: { origin: page },
    redirect: 'error',
    signal: AbortSignal.timeout(10_000),
  }
  const response = await fetch(address, options).catch(() => null)
  if (!response) return { 'it answers within 10 s, with no redirect': false }

  // A provider's own text is never printed, because it can repeat the key.
  const reply = read({ status: response.status, body: await response.json().catch(() => null) })
  const allowed = response.headers.get('access-control-allow-origin')
  return {
    [`CORS admits ${page}`]: allowed === '*' || allowed === page,
    ...(reply.failure
      ? { [`status ${response.status} is read as "${reply.failure}"`]: false }
      : facts(reply)),
  }
}

for (const [index, check] of checks.entries()) {
  console.log(check.name)
  for (const [fact, holds] of Object.entries(await factsOf(check, PAGES[index % PAGES.length]))) {
    console.log(`  ${holds ? 'agrees ' : 'DIFFERS'}  ${fact}`)
    if (!holds) process.exitCode = 1
  }
}
if (!ALPHA_VANTAGE_KEY)
  console.log('Alpha Vantage was not asked: set ALPHA_VANTAGE_KEY to include it.')
