import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { readReply as readAlphaVantage } from '../../src/helpers/edge/alphaVantage.js'
import { readReply as readCoinGecko } from '../../src/helpers/edge/coinGecko.js'
import { isFresh } from '../../src/helpers/market/quote.js'
import { isAssetRecord } from '../../src/helpers/journal/schema.js'
import { draft, NOW, quote } from '../support/builders.js'

const BTC = { symbol: 'BTC', quoteCurrency: 'USD' }
const ETH = { symbol: 'ETH', quoteCurrency: 'EUR' }
const FAILURES = ['key', 'rateLimit', 'dailyLimit', 'failure']

afterEach(() => vi.unstubAllEnvs())

/** A reply is a named failure, or an answer that can be stored and has a price above 0. */
function expectSound(reply) {
  if ('failure' in reply) return void expect(FAILURES).toContain(reply.failure)
  const [answer] = reply.answers
  if (typeof answer === 'string') return void expect(['bad', 'unsupported']).toContain(answer)
  expect(Number(answer.price)).toBeGreaterThan(0)
  expect(isAssetRecord({ ...draft(), quote: answer })).toBe(true)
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
      answers: [quote('91320.01', expected)],
    })
  })

  test.each(['Europe/Berlin', 'America/New_York', 'Asia/Tokyo'])(
    'a time is live at 14:04Z and stale at 14:13Z on a device in %s',
    (zone) => {
      vi.stubEnv('TZ', zone)
      const [answer] = read(rate()).answers
      expect(isFresh(answer, Date.parse('2027-01-05T14:04Z'), 300)).toBe(true)
      expect(isFresh(answer, Date.parse('2027-01-05T14:13Z'), 300)).toBe(false)
    },
  )

  test.each([
    ['2027-01-05 09:03:01', 'US/Eastern', '2027-01-05T14:03:01.000Z'],
    ['2027-03-14 03:30:00', 'US/Eastern', '2027-03-14T07:30:00.000Z'],
    ['2027-01-05 19:33:01', 'Asia/Kolkata', '2027-01-05T14:03:01.000Z'],
    ['2027-01-05 14:03:01', 'GMT', '2027-01-05T14:03:01.000Z'],
  ])('reads %s in %s', (time, zone, utc) => {
    const { answers } = read(rate({ '6. Last Refreshed': time, '7. Time Zone': zone }))
    expect(answers[0].providerTime).toBe(utc)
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
  ])('a quote with %o is bad', (change) => expect(read(rate(change))).toEqual({ answers: ['bad'] }))

  test('any other Error Message is an unsupported pair', () => {
    expect(read({ 'Error Message': 'Invalid API call.' })).toEqual({ answers: ['unsupported'] })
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

describe('CoinGecko', () => {
  const read = (body, status = 200) => readCoinGecko({ status, body }, [BTC, ETH], NOW)
  const last_updated_at = NOW / 1000
  const ethereum = { usd: 3, eur: 6.44e-7, last_updated_at }
  const goodEth = quote('0.000000644', { symbol: 'ETH', quote: 'EUR' })

  test('reads each asset by id, in its own currency, unrounded and with no exponent', () => {
    expect(read({ bitcoin: { usd: 83250.90730785819, last_updated_at }, ethereum })).toEqual({
      answers: [quote('83250.90730785819'), goodEth],
    })
  })

  test.each([
    [undefined, 'unsupported'],
    [{}, 'unsupported'],
    [{ eur: 5, last_updated_at }, 'unsupported'],
    [{ usd: 0, last_updated_at }, 'bad'],
    [{ usd: null, last_updated_at }, 'bad'],
    [{ usd: 5 }, 'bad'],
    [{ usd: 5, last_updated_at: null }, 'bad'],
  ])('%o is %s, and does not spoil the others', (bitcoin, answer) => {
    expect(read({ bitcoin, ethereum })).toEqual({ answers: [answer, goodEth] })
  })

  test.each([
    [401, {}, 'key'],
    [429, { status: { error_code: 429 } }, 'rateLimit'],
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
