import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { readReply as readAlphaVantage } from '../../src/helpers/edge/alphaVantage.js'
import {
  chart,
  dayRanges,
  prices,
  readReply,
  search,
  urlOf,
} from '../../src/helpers/edge/coinGecko.js'
import { isFresh } from '../../src/helpers/market/quote.js'
import { decodeAsset } from '../../src/helpers/journal/stored/decode.js'
import { draft, NOW, quote } from '../support/builders.js'

const BTC = { symbol: 'BTC', coinId: 'bitcoin', quoteCurrency: 'USD' }
const ETH = { symbol: 'ETH', coinId: 'ethereum', quoteCurrency: 'EUR' }
const FAILURES = ['key', 'rateLimit', 'dailyLimit', 'failure']

afterEach(() => vi.unstubAllEnvs())

/** A reply is a named failure, or an result that can be stored and has a price above 0. */
function expectSound(reply) {
  if ('failure' in reply) return void expect(FAILURES).toContain(reply.failure)
  const [result] = reply.results
  if (typeof result === 'string')
    return void expect(['bad', 'unsupported', 'missing']).toContain(result)
  expect(Number(result.price)).toBeGreaterThan(0)
  expect(decodeAsset({ ...draft(), quote: result }).record).toBeDefined()
}

describe('Alpha Vantage', () => {
  const read = (body, status = 200) => readAlphaVantage({ status, body }, BTC, NOW)
  const rate = (change) => ({
    'Realtime Currency Exchange Rate': {
      '1. From_Currency Code': 'BTC',
      '3. To_Currency Code': 'USD',
      '5. Exchange Rate': '91320.01000000',
      '6. Last Refreshed': '2027-01-05 14:03:01',
      '7. Time Zone': 'UTC',
      ...change,
    },
  })

  test('reads a quote, whatever the fields that it does not need hold', () => {
    const expected = { at: '2027-01-05T14:03:01Z', fetched: NOW, source: 'Alpha Vantage' }
    expect(read(rate({ '2. From_Currency Name': null, '8. Bid Price': '-' }))).toEqual({
      results: [quote('91320.01', expected)],
    })
  })

  test.each(['Europe/Berlin', 'America/New_York', 'Asia/Tokyo'])(
    'a time is live at 14:04Z and stale at 14:13Z on a device in %s',
    (zone) => {
      vi.stubEnv('TZ', zone)
      const [result] = read(rate()).results
      expect(isFresh(result, Date.parse('2027-01-05T14:04Z'), 300)).toBe(true)
      expect(isFresh(result, Date.parse('2027-01-05T14:13Z'), 300)).toBe(false)
    },
  )

  test.each([
    ['2027-01-05 09:03:01', 'US/Eastern', '2027-01-05T14:03:01.000Z'],
    ['2027-03-14 03:30:00', 'US/Eastern', '2027-03-14T07:30:00.000Z'],
    ['2027-01-05 19:33:01', 'Asia/Kolkata', '2027-01-05T14:03:01.000Z'],
    ['2027-01-05 14:03:01', 'GMT', '2027-01-05T14:03:01.000Z'],
  ])('reads %s in %s', (time, zone, utc) => {
    const { results } = read(rate({ '6. Last Refreshed': time, '7. Time Zone': zone }))
    expect(results[0].providerTime).toBe(utc)
  })

  test.each([
    { '5. Exchange Rate': '0.00000000' },
    { '5. Exchange Rate': null },
    { '5. Exchange Rate': '-' },
    { '5. Exchange Rate': '-5' },
    { '1. From_Currency Code': 'ETH' },
    { '3. To_Currency Code': 'CNY' },
    { '6. Last Refreshed': 'yesterday' },
    { '6. Last Refreshed': '2027-02-30 10:00:00' },
    { '7. Time Zone': undefined },
    { '7. Time Zone': 'Nowhere' },
  ])('a quote with %o is bad', (change) => expect(read(rate(change))).toEqual({ results: ['bad'] }))

  test('any other Error Message is an unsupported pair', () => {
    expect(read({ 'Error Message': 'Invalid API call.' })).toEqual({ results: ['unsupported'] })
  })

  test.each([
    ['Error Message', 'the parameter apikey is invalid or missing', 'key'],
    ['Information', 'The **demo** API key is for demo purposes only', 'key'],
    ['Information', 'This is a premium endpoint', 'key'],
    ['Information', 'spreading out (25 requests per day), unlock premium endpoints', 'rateLimit'],
    ['Information', 'Burst pattern detected. Consider spreading out', 'rateLimit'],
    ['Note', '5 calls per minute and 500 calls per day', 'rateLimit'],
    ['Information', '25 requests per day, see the premium plans', 'dailyLimit'],
    ['Information', 'your API key as SECRET1 and 25 requests per day', 'dailyLimit'],
    ['Note', 'Something new', 'rateLimit'],
  ])('%s: "%s" means %s, and its text goes no further', (field, text, failure) => {
    expect(read({ [field]: text })).toEqual({ failure })
  })

  test.each([
    [{}, 200],
    [null, 200],
    [null, 503],
    [null, 0],
  ])('%o with status %i is a failure', (body, status) => {
    expect(read(body, status)).toEqual({ failure: 'failure' })
  })

  test('any reply is read without a throw', () => {
    const fields = Object.keys(Object.values(rate())[0])
    const value = fc.oneof(fc.jsonValue(), fc.double().map(String))
    const body = fc.oneof(
      fc.jsonValue(),
      fc.dictionary(fc.constantFrom('Note', 'Error Message', ...Object.keys(rate())), value),
      fc.dictionary(fc.constantFrom(...fields), value, { maxKeys: 2 }).map(rate),
    )
    fc.assert(
      fc.property(body, (sent) => expectSound(read(sent))),
      { seed: 3, numRuns: 2000 },
    )
  })
})

function ask(endpoint, body, status = 200) {
  const reply = readReply(endpoint, { status, body }, NOW)
  return reply.found ?? reply
}

describe('CoinGecko', () => {
  const read = (body, status) => ask(prices([BTC, ETH]), body, status)
  const last_updated_at = NOW / 1000
  const ethereum = { usd: 3, eur: 6.44e-7, last_updated_at }
  const goodEth = quote('0.000000644', { symbol: 'ETH', quote: 'EUR' })

  test('reads each asset by id, in its own currency, unrounded and with no exponent', () => {
    expect(read({ bitcoin: { usd: 83250.90730785819, last_updated_at }, ethereum })).toEqual({
      results: [quote('83250.90730785819'), goodEth],
    })
  })

  test.each([
    [undefined, 'missing'],
    [{}, 'missing'],
    [{ eur: 5, last_updated_at }, 'missing'],
    [{ usd: 0, last_updated_at }, 'bad'],
    [{ usd: null, last_updated_at }, 'bad'],
    [{ usd: 5 }, 'bad'],
    [{ usd: 5, last_updated_at: null }, 'bad'],
  ])('%o is %s, and does not spoil the others', (bitcoin, result) => {
    expect(read({ bitcoin, ethereum })).toEqual({ results: [result, goodEth] })
  })

  test.each([
    [401, {}, 'key'],
    [429, { status: { error_code: 429 } }, 'rateLimit'],
    [400, { error_code: 10010 }, 'key'],
    [400, { error_code: 1 }, 'failure'],
    [429, { error: { status: { error_code: 10006 } } }, 'monthlyLimit'],
    [401, { error: { status: { error_code: 10012 } } }, 'failure'],
    [200, { status: { error_code: 500 } }, 'failure'],
    [200, { error: 'No' }, 'failure'],
    [403, null, 'failure'],
    [500, { ethereum }, 'failure'],
    [200, null, 'failure'],
    [200, [], 'failure'],
    [0, null, 'failure'],
  ])('status %i with %o means %s', (status, body, failure) => {
    expect(read(body, status)).toEqual({ failure })
  })

  test('any reply is read without a throw', () => {
    const value = fc.oneof(fc.jsonValue(), fc.double(), fc.nat())
    const bitcoin = fc.oneof(value, fc.record({ usd: value, last_updated_at: value }))
    fc.assert(
      fc.property(fc.oneof(fc.jsonValue(), fc.record({ bitcoin })), (sent) =>
        expectSound(read(sent)),
      ),
      { seed: 4, numRuns: 2000 },
    )
  })
})

describe('CoinGecko’s history and search', () => {
  const day = chart(BTC, { kind: 'day', to: NOW })
  const odd = fc.oneof(fc.jsonValue(), fc.double(), fc.nat(), fc.string({ unit: 'binary' }))
  const holds = (bodies, check) =>
    fc.assert(fc.property(fc.oneof(fc.jsonValue(), bodies), check), { seed: 5, numRuns: 1500 })
  const listOf = (reply) => (reply.failure ? [] : reply)

  test('an odd id is encoded in a path and in a query', () => {
    const coin = { ...BTC, coinId: 'boringdao-[old]/?&' }
    expect(urlOf(chart(coin, { kind: 'span', from: 1500, to: 9000 }), '')).toMatch(
      /\/coins\/boringdao-%5Bold%5D%2F%3F%26\/market_chart\/range\?vs_currency=usd&from=1&to=9&/,
    )
    expect(urlOf(prices([coin]), '')).toContain('ids=boringdao-%5Bold%5D%2F%3F%26&')
  })

  test('points that are null, missing, 0 or in the future are dropped', () => {
    const sent = [[NOW, 5], [NOW, null], null, [NOW], [NOW, 0], [null, 5], [NOW + 1e6, 5]]
    expect(ask(day, { prices: sent })).toEqual([[NOW, 5]])
    expect(ask(day, { prices: [] })).toEqual([])
    expect(ask(day, {})).toEqual({ failure: 'failure' })
  })

  test('any chart gives only points with a time and a price above 0', () => {
    holds(
      fc.record({ prices: fc.array(fc.oneof(odd, fc.array(odd, { maxLength: 3 }))) }),
      (body) => {
        for (const [time, price] of listOf(ask(day, body)))
          expect(time > 0 && price > 0 && price < Infinity).toBe(true)
      },
    )
  })

  test.each([
    [{ low_24h: 9.5e-7 }, { low: '0.00000095', high: '2' }],
    [{ low_24h: null }, { low: null, high: '2' }],
    [{ current_price: 2.5 }, { low: '1', high: '2' }],
    [{ low_24h: 3 }, null],
    [{ low_24h: null, high_24h: null }, null],
    [{ last_updated: null }, null],
    [{ last_updated: new Date(NOW + 600_000).toISOString() }, null],
    [{ id: 'other' }, null],
  ])('a day from 1 to 2 with %j is %j', (change, range) => {
    const last_updated = new Date(NOW - 20_000).toISOString()
    const row = {
      id: 'bitcoin',
      current_price: 1.5,
      low_24h: 1,
      high_24h: 2,
      last_updated,
      ...change,
    }
    expect(ask(dayRanges([BTC]), [row])).toEqual([
      range && { ...range, end: NOW - 20_000, source: 'CoinGecko' },
    ])
  })

  test('any day range is null or in order', () => {
    const row = fc.record({
      id: fc.constant('bitcoin'),
      low_24h: odd,
      high_24h: odd,
      last_updated: odd,
    })
    holds(fc.array(fc.oneof(odd, row)), (body) => {
      for (const range of listOf(ask(dayRanges([BTC]), body))) {
        expect(range === null || (+range.low <= +(range.high ?? Infinity) && range.end > 0)).toBe(
          true,
        )
      }
    })
  })

  test('a search gives each coin’s id, name, ticker and rank', () => {
    const coins = [
      { id: 'a', name: ' Two\nlines\u202e', symbol: 'usdc.e', market_cap_rank: null, thumb: 'x' },
      { id: 'b' },
    ]
    expect(ask(search('a'), { coins })).toEqual([
      { coinId: 'a', name: 'Two lines', symbol: 'USDC.E', rank: null },
    ])
  })

  test('any coin that a search gives can be stored and put in an address', () => {
    holds(
      fc.record({
        coins: fc.array(fc.record({ id: odd, name: odd, symbol: odd, market_cap_rank: odd })),
      }),
      (body) => {
        for (const coin of listOf(ask(search('a'), body))) {
          expect(decodeAsset(draft([], coin)).record.asset.symbol).toBe(
            decodeURIComponent(encodeURIComponent(coin.symbol)),
          )
          expect(urlOf(prices([{ ...BTC, ...coin }]), '')).toMatch(/^[!-~]+$/)
        }
      },
    )
  })
})
