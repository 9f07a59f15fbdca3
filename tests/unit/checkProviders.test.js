import { execFile } from 'node:child_process'
import { afterEach, beforeEach, expect, test } from 'vitest'
import { startStandIn } from '../support/servers.js'

let standIn
beforeEach(async () => {
  standIn = await startStandIn()
  Object.assign(standIn, { limited: true, prices: { BTC: '51000', ETH: '3000' } })
})
afterEach(() => standIn.close())

const check = (env = {}) =>
  new Promise((resolve) =>
    execFile(
      process.execPath,
      ['scripts/check-providers.js', '--origin', standIn.url],
      { env },
      (error, output) => resolve({ code: error?.code ?? 0, output }),
    ),
  )

test('the stand-in agrees on every address, within the keyless limit', async () => {
  const paths = []
  standIn.mode = ({ pathname }) => paths.push(pathname) && 'ok'
  const { code, output } = await check()
  expect([code, standIn.refused, new Set(paths).size, paths.length]).toEqual([0, 0, 5, 5])
  expect(output).toMatch(/agrees +CORS admits capacitor:[^]*Alpha Vantage was not asked/)
})

test('a difference is named and fails the check, and no key is printed', async () => {
  standIn.time = () => Date.now() - 600_000
  const refusal = { status: 200, body: { Information: 'Key SECRET1 has 25 requests per day' } }
  standIn.mode = ({ pathname }) =>
    ({ '/query': refusal, '/api/v3/search': 'drop' })[pathname] ?? 'ok'
  const { code, output } = await check({ ALPHA_VANTAGE_KEY: 'SECRET1' })
  expect(code).toBe(1)
  expect(output).toMatch(
    /DIFFERS +the prices are under five[^]*DIFFERS +it answers[^]*"dailyLimit"/,
  )
  expect(output).not.toContain('SECRET1')
})

const withRange = (range) => {
  const row = { id: 'bitcoin', low_24h: 51000, high_24h: 51000, last_updated: new Date(), ...range }
  standIn.mode = ({ pathname }) =>
    pathname.endsWith('markets') ? { status: 200, body: [row] } : 'ok'
}

test('a range that its chart does not bear out is named', async () => {
  withRange({ low_24h: 49000 })
  expect((await check()).output.match(/DIFFERS.*/g)).toEqual([
    'DIFFERS  the range’s low and high are this chart’s, rounded',
  ])
})

test.each([
  [40, 'agrees '],
  [180, 'DIFFERS'],
])(
  'a range that lacks a price of %i minutes ago has its lag reported: %s',
  async (minutes, verdict) => {
    withRange()
    standIn.spikes.push({ symbol: 'BTC', time: Date.now() - minutes * 60_000, price: 52000 })
    expect((await check()).output).toContain(
      `${verdict}  the range lags its date by at least ${minutes} min`,
    )
  },
)
