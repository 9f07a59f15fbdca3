// Asks each provider address that the app uses once, and reads the reply as the app does.
// Keys come from COINGECKO_KEY and ALPHA_VANTAGE_KEY. `--origin` sends it all to a stand-in.
import { parseArgs } from 'node:util'
import * as alphaVantage from '../src/helpers/edge/alphaVantage.js'
import * as coinGecko from '../src/helpers/edge/coinGecko.js'
import { findCoin } from '../src/helpers/market/coins.js'
import { isFresh } from '../src/helpers/market/quote.js'
import { halfUnit } from '../src/helpers/values/decimal.js'
import { DAY, MINUTE } from '../src/helpers/values/time.js'

const { origin } = parseArgs({ options: { origin: { type: 'string' } } }).values
const { COINGECKO_KEY = '', ALPHA_VANTAGE_KEY } = process.env
/** The page's origin in a browser under `npm start`, on Android and on iOS, asked in turn. */
const PAGES = ['http://127.0.0.1:4747', 'https://localhost', 'capacitor://localhost']
const BTC = { ...findCoin('BTC'), quoteCurrency: 'USD' }
const ETH = { ...findCoin('ETH'), quoteCurrency: 'EUR' }
const now = Date.now()

const quoteFacts = ({ answers }) => ({
  'each asset has a price and a time': answers.every(({ price }) => price),
  'the prices are under five minutes old': answers.every((one) => isFresh(one, Date.now(), 300)),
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

/** A range marks levels, so it must hold no more and no less than the chart does. */
function agreesWithRange(points) {
  const prices = points.filter(([time]) => time <= range?.end).map(([, price]) => price)
  const isRounded = (edge, price) => edge && halfUnit(edge).gte(Math.abs(edge - price))
  return (
    prices.length > 0 &&
    isRounded(range.low, Math.min(...prices)) &&
    isRounded(range.high, Math.max(...prices))
  )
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
  fromCoinGecko('last day', coinGecko.chart(BTC, { kind: 'day' }), (points) => ({
    ...chartFacts(1, 5)(points),
    'the range’s low and high are this chart’s, rounded': agreesWithRange(points),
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
