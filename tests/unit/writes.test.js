import { expect, test, vi } from 'vitest'
import { launch } from '../support/stores.js'
import { explain } from '../../src/helpers/edge/faults.js'
import { usePrices } from '../../src/stores/prices.js'
import { answer, armed, buy, choice, priced, quote } from '../support/builders.js'

const KEY = 'asset-BTC'

async function start() {
  const app = await launch({ [KEY]: armed([buy('1')]) })
  return { ...app, asset: app.journal.find('BTC').asset }
}

test('a change meant for a removed asset never reaches its namesake', async () => {
  const { journal, asset } = await start()
  await journal.removeAsset('BTC')
  await journal.addAsset({ ...asset, id: 'another', holdings: '5' })
  await expect(journal.setHoldings(asset, '9', Date.now())).rejects.toThrow(/was removed/)
  expect(journal.find('BTC').asset.holdings).toBe('5')
})

test('a record that could not be read back is never written', async () => {
  const { journal, disk, asset } = await start()
  await expect(journal.setHoldings(asset, '1e5', Date.now())).rejects.toThrow(/not valid/)
  expect(disk.values.get(KEY).asset.holdings).toBe('0')
})

test('a flag that waits behind a decision’s write keeps that decision', async () => {
  const record = armed([buy('50000'), buy('40000')])
  const { journal, pinia } = await launch({ [KEY]: record })
  const { asset, cycle } = record
  await Promise.all([
    journal.answerLevel(asset, answer(cycle, cycle.levels[1], choice('missed'))),
    usePrices(pinia).take(new Map([[asset.id, quote('49000')]]), true),
  ])
  expect(journal.find('BTC').cycle).toMatchObject({
    levels: [{ status: 'attention' }, { status: 'missed' }],
    decisions: [{ outcome: 'missed' }],
  })
})

test('a journal holds one asset per id and per ticker, and names the one it has', async () => {
  const { journal, asset } = await start()
  for (const twin of [{ symbol: 'XBT' }, { coinId: 'batcat' }]) {
    await expect(journal.addAsset({ ...asset, ...twin })).rejects.toThrow(
      'already has Bitcoin (BTC)',
    )
  }
})

test('an unexpected error is logged without its text, and not blamed on the device', () => {
  const log = vi.spyOn(console, 'error').mockImplementation(() => {})
  expect(explain(new SyntaxError('note "secret"\n    at key.js:1:2'))).toMatch(/wrong in the app/)
  expect(log.mock.calls).toEqual([
    [expect.stringMatching(/^Unexpected SyntaxError at writes\.test\.js:\d+/)],
  ])
  expect(log.mock.calls.join()).not.toMatch(/secret|key\.js/)
  log.mockRestore()
})

test('Store again also finds the lost records that no write has come upon', async () => {
  const { journal, disk } = await launch({
    [KEY]: armed([buy('1')]),
    'asset-ETH': armed([buy('1')], { symbol: 'ETH' }),
  })
  disk.values.clear()
  await expect(journal.setHoldings(journal.find('BTC').asset, '1', Date.now())).rejects.toThrow(
    /Store again/,
  )
  await journal.storeAgain()
  expect([...disk.values.keys()]).toEqual([KEY, 'asset-ETH'])
})

test('a price that waited for its write never reaches a removed asset’s namesake', async () => {
  const { journal, asset } = await start()
  await journal.removeAsset('BTC')
  await journal.addAsset({ ...asset, id: 'another' })
  await journal.observe([[asset, (record) => priced(record, '5')]])
  expect(journal.find('BTC')).toMatchObject({ quote: null, cycle: { anchorPrice: null } })
})

test('a failed chart is only noted, and raises no revision', async () => {
  const { journal, disk, asset } = await start()
  const chartFailedAt = new Date().toISOString()
  await journal.observe([[asset, (record) => ({ ...record, chartFailedAt })]])
  expect(disk.values.get(KEY)).toMatchObject({ chartFailedAt, revision: 1 })
})
