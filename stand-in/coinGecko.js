import { searchCoins } from '../src/helpers/market/coins.js'
import { DAY, HOUR, MINUTE } from '../src/helpers/values/time.js'

/** The built-in coins, and some made-up ones that only a search finds. */
export const COINS = [
  ...searchCoins('').map((coin, index) => ({ ...coin, rank: index + 1 })),
  { symbol: 'USDC.E', name: 'Bridged USDC', coinId: 'bridged-usdc-[old]', rank: 412 },
  { symbol: 'BTC', name: 'Batcat', coinId: 'batcat', rank: null },
  { symbol: 'MOON', name: 'Moonlit Notebook', coinId: 'moonlit-notebook', rank: 2150 },
]

/** Points every five minutes for the last day, hourly up to 90 days, and daily beyond. */
function points(symbol, from, to, now, standIn) {
  const isLastDay = now - from <= DAY
  const step = isLastDay ? 5 * MINUTE : to - from <= 90 * DAY ? HOUR : DAY
  const end = Math.min(to, now - standIn.historyLagMs)
  const found = []
  for (let time = Math.ceil(from / step) * step; time <= end; time += step) {
    found.push([time, Number(standIn.path(symbol, time))])
  }
  const spikes = standIn.spikes.filter(
    (one) => one.symbol === symbol && one.time >= from && one.time <= end,
  )
  const isServed = ([time]) => !standIn.holes.some((hole) => time > hole.from && time < hole.to)
  return [...found, ...spikes.map(({ time, price }) => [time, Number(price)])].filter(isServed)
}

/** A range is rounded more coarsely than a chart, as in CoinGecko's recorded replies. */
function roundEdge(price) {
  const places = [10_000, 1.1, 1, 0.05, 1e-6, 0].findIndex((least) => price >= least)
  return Number(price.toFixed([0, 2, 3, 6, 8, 12][places]))
}

/** The extremes of 23 hours of five-minute points. They are renewed on the hour, the row's date is not. */
function dayRange({ coinId: id, symbol }, now, standIn) {
  const hour = Math.floor(now / HOUR) * HOUR
  const prices = points(symbol, hour - 23 * HOUR, hour, now, standIn).map(([, price]) => price)
  const end = now - standIn.quoteLagMs
  const edge = (pick) => (prices.length > 0 ? roundEdge(pick(...prices)) : null)
  return {
    id,
    current_price: roundEdge(Number(standIn.path(symbol, end))),
    low_24h: edge(Math.min),
    high_24h: edge(Math.max),
    last_updated: new Date(end).toISOString(),
  }
}

/** Answers one of CoinGecko's addresses from the stand-in's price path. */
export function coinGecko({ href, pathname, searchParams: query }, standIn) {
  const now = standIn.time()
  const ok = (body) => ({ status: 200, body })
  const priced = (ids) =>
    standIn.coins.filter(({ coinId, symbol }) => ids.includes(coinId) && symbol in standIn.prices)
  const asked = priced(query.get('ids')?.split(',') ?? [])

  if (href.length > 2000) return { status: 403, body: '<html>Forbidden</html>' }

  if (pathname.endsWith('/simple/price')) {
    const currencies = query.get('vs_currencies').split(',')
    const time = now - standIn.quoteLagMs
    const quote = (symbol) => ({
      ...Object.fromEntries(currencies.map((code) => [code, Number(standIn.path(symbol, time))])),
      last_updated_at: Math.floor(time / 1000),
    })
    return ok(Object.fromEntries(asked.map(({ coinId, symbol }) => [coinId, quote(symbol)])))
  }

  if (pathname.endsWith('/coins/markets')) {
    return ok(asked.map((coin) => dayRange(coin, now, standIn)))
  }

  if (pathname.endsWith('/search')) {
    const text = query.get('query').toLowerCase()
    const found = standIn.coins.filter(({ symbol, name }) =>
      `${symbol} ${name}`.toLowerCase().includes(text),
    )
    return ok({
      coins: found.map(({ coinId: id, name, symbol, rank }) => ({
        id,
        name,
        symbol,
        market_cap_rank: rank,
      })),
    })
  }

  const [coin] = priced([decodeURIComponent(pathname.match(/coins\/(.+)\/market_chart/)?.[1])])
  if (!coin) return { status: 404, body: { error: 'coin not found' } }
  const [from, to] = query.has('days')
    ? [now - query.get('days') * DAY, now]
    : [query.get('from') * 1000, query.get('to') * 1000]
  if (now - from > 365 * DAY)
    return { status: 401, body: { error: { status: { error_code: 10012 } } } }
  return ok({ prices: points(coin.symbol, from, to, now, standIn) })
}
