import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { launch, onPhone } from '../support/stores.js'
import { decodeAsset, decodeSettings } from '../../src/helpers/journal/stored/decode.js'
import { allCycles } from '../support/builders.js'

// The app itself wrote this fixture. It never changes: every later release must open it.
const format1 = () => JSON.parse(readFileSync('tests/fixtures/format-1.json', 'utf8'))

function expectWhole(journal) {
  expect(journal.records).toHaveLength(2)
  for (const record of journal.records) {
    const { asset, cycles, quote, revision } = format1()[`asset-${record.asset.symbol}`]
    expect({ ...record, cycles: allCycles(record) }).toMatchObject({
      asset,
      cycles,
      quote,
      revision,
    })
  }
}

test('format 1 opens whole, and is stored as format 2', async () => {
  const { journal, settings, disk } = await launch(format1())
  expectWhole(journal)
  expect(settings.current).toMatchObject({ ...format1().settings, format: 2 })
  expect([...disk.values.values()].map(({ format }) => format)).toEqual([2, 2, 2])
  expectWhole((await launch()).journal)
})

test('its levels stay Buy and Sell, and an armed cycle is checked from its arming', () => {
  const { asset, cycle } = decodeAsset(format1()['asset-BTC']).record
  expect(asset).toMatchObject({ coinId: 'bitcoin', name: 'Bitcoin' })
  expect(cycle).toMatchObject({
    checkedTo: cycle.armedAt,
    levels: [
      { side: 'buy', trigger: 'below' },
      { side: 'sell', trigger: 'above' },
    ],
  })
})

test('a migration that cannot be written leaves format 1, and still opens', async () => {
  const { disk } = await launch()
  disk.failWrites = true
  expectWhole((await launch(format1())).journal)
  expect(Object.fromEntries(disk.values)).toEqual(format1())
})

test('damage in an old format 1 cycle is named, and left as it is', async () => {
  const stored = format1()
  stored['asset-BTC'].cycles[0].levels[0].price = 'abc'
  const { journal, disk } = await launch(structuredClone(stored))
  expect(journal.damaged).toMatchObject([{ symbol: 'BTC', newer: false }])
  expect(disk.values.get('asset-BTC')).toEqual(stored['asset-BTC'])
})

test('format 1 copies alone open whole', async () => {
  const { files } = onPhone()
  for (const [key, record] of Object.entries(format1())) {
    files.set(`LIBRARY/journal/${key}.${record.revision}.json`, JSON.stringify(record))
  }
  expectWhole((await launch()).journal)
})

test.each([
  [
    ['CG-abc', 'CG-abc'],
    ['CG-abc', ''],
  ],
  [
    ['AVKEY', 'AVKEY'],
    ['', 'AVKEY'],
  ],
  [
    ['CG-abc', 'AVKEY'],
    ['CG-abc', 'AVKEY'],
  ],
])('the keys %j become %j', ([coinGecko, alphaVantage], kept) => {
  const { record } = decodeSettings({ ...format1().settings, keys: { coinGecko, alphaVantage } })
  expect(Object.values(record.keys)).toEqual(kept)
})
