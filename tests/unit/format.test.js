import { expect, test, vi } from 'vitest'
import {
  exactCoins,
  pairCurrency,
  searchCoins,
  searchTerm,
} from '../../src/helpers/market/coins.js'
import { CURRENCIES } from '../../src/helpers/values/currencies.js'
import { roundApart, roundPrice } from '../../src/helpers/values/decimal.js'
import { formatDistance } from '../../src/helpers/journal/text/labels.js'
import { fromFileName, toFileName } from '../../src/helpers/values/fileName.js'
import { formatAge, formatTime } from '../../src/helpers/values/formatTime.js'
import { NOW } from '../support/builders.js'

test.each([
  ['83250.90730785819', '83250.91'],
  ['49900.125', '49900.13'],
  ['118.48628492841699', '118.486'],
  ['0.09323210326398859', '0.0932321'],
  ['0.00000089', '0.00000089'],
  ['0.9999995', '1'],
])('the market price %s rounds to %s', (price, rounded) => {
  expect(roundPrice(price)).toBe(rounded)
})

test.each([
  ['85000', '92000', /^7.6% below$/],
  ['101200', '92000', /^10% above$/],
  ['92001', '92000', /^under 0.1% above$/],
  ['92000.001', '92000', /^under 0.1% above$/],
  ['98.75', '100', /^1.3% below$/],
  ['98.750001', '100', /^1.2% below$/],
  ['92000', '92000.0', /^at the price$/],
])('the distance of %s from %s', (level, price, words) => {
  expect(formatDistance(level, price)).toMatch(words)
})

test.each([
  [-30, 'under 1 min ago'],
  [59, 'under 1 min ago'],
  [600, '10 min ago'],
  [7200, '2 h ago'],
  [3 * 86_400, '3 days ago'],
  [-3600, 'ahead of this device’s clock'],
])('an age of %i s reads "%s"', (seconds, words) => {
  expect(formatAge(new Date(NOW - seconds * 1000).toISOString(), NOW)).toBe(words)
})

test('coins are found by symbol or name, the exact symbol first', () => {
  const symbols = (text) => searchCoins(text).map(({ symbol }) => symbol)
  expect(symbols(' bitcoin  cash ')).toEqual(['BCH'])
  expect(symbols('$pepe')).toEqual(['PEPE'])
  expect(symbols('arb')[0]).toBe('ARB')
  expect(symbols('ton')[0]).toBe('TON')
})

test('no listed ticker is also a currency code', () => {
  const codes = [...CURRENCIES, ...Intl.supportedValuesOf('currency')]
  expect(searchCoins('').filter(({ symbol }) => codes.includes(symbol))).toEqual([])
})

test.each([
  ['MATIC', 'POL'],
  ['BINANCE:BTCUSDT', 'BTC'],
  ['bybit:solusdt.p', 'SOL'],
  ['COINBASE:ETH', 'ETH'],
  ['BTC:USDT', 'BTC'],
  ['BTC/USDT:USDT', 'BTC'],
  ['Ripple', 'XRP'],
  ['GRAM', 'TON'],
  ['fetch.ai', 'FET'],
  ['BTC/USDT', 'BTC'],
  ['btcusdt', 'BTC'],
  ['BTCUSDT.P', 'BTC'],
  ['SOL-PERP', 'SOL'],
  ['BNBUSD', 'BNB'],
  ['ETHBTC', 'ETH'],
  ['XBT-USD', 'BTC'],
  ['SOL / TRY', 'SOL'],
  ['ＥＴＨ', 'ETH'],
  ['USDT', 'USDT'],
])('%s finds %s first', (text, symbol) => expect(searchCoins(text)[0].symbol).toBe(symbol))

test.each(['AR', 'moon', 'Bitco', ''])('"%s" is no exact match', (text) => {
  expect(exactCoins(text)).toEqual([])
})

test.each([
  ['MOON/USDT', 'MOON'],
  ['moonusdt.p', 'MOON'],
  ['MOON-PERP', 'MOON'],
  ['MOON-USD', 'MOON'],
  ['stETH', 'stETH'],
  ['Bridged USDC', 'Bridged USDC'],
  ['perp', 'perp'],
])('for %s, CoinGecko is asked for %s', (text, term) => expect(searchTerm(text)).toBe(term))

test.each([
  ['49000.004', '49000', '49000.004'],
  ['48999.9996', '49000', '48999.9996'],
  ['49000.0041', '49000.003', '49000.004'],
  ['49000.004', '48000', '49000'],
  ['49000', '49000', '49000'],
])('%s beside a level at %s shows as %s', (price, level, shown) => {
  expect(roundApart(price, [{ price: level }])).toBe(shown)
})

test('a time follows the device from New York to Tokyo', () => {
  const inZone = (zone) =>
    vi.stubEnv('TZ', zone) && formatTime('2027-01-02T20:30Z').replace(/\s/g, ' ')
  expect(inZone('America/New_York')).toBe('Jan 2, 2027, 3:30 PM')
  expect(inZone('Asia/Tokyo')).toBe('Jan 3, 2027, 5:30 AM')
  vi.unstubAllEnvs()
})

test.each(['USDC.E', '../A_2E_%', '币🙂 *'])('%s survives in a file name', (symbol) => {
  expect(toFileName(symbol)).toMatch(/^[\w-]+$/)
  expect(fromFileName(toFileName(symbol))).toBe(symbol)
})

test.each([
  ['BTC/EUR', 'BTC', 'EUR'],
  ['KRAKEN:XBTGBP', 'BTC', 'GBP'],
  ['moon - chf', 'MOON', 'CHF'],
  ['BTC/USDT:USDT', 'BTC', 'USD'],
  ['ETH/BTC', 'ETH', undefined],
  ['USDT', 'USDT', undefined],
  ['FRAUD', 'FRAUD', undefined],
  ['BTC/EUR', 'BCH', undefined],
])('"%s" chooses for %s the currency %s', (text, symbol, currency) => {
  expect(pairCurrency(text, { symbol })).toBe(currency)
})
