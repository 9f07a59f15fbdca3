import { readFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { launch, onPhone } from '../support/stores.js'
import { decodeAsset, decodeSettings } from '../../src/helpers/journal/stored/decode.js'
import { assetTo2 } from '../../src/helpers/journal/stored/toFormat2.js'
import { checksum } from '../../src/helpers/values/checksum.js'
import { toFileName } from '../../src/helpers/values/fileName.js'
import { allCycles } from '../support/builders.js'
import { byKey } from '../support/database.js'

// The app itself wrote these fixtures. They never change: every later release must open them.
const fixture = (name) => JSON.parse(readFileSync(`tests/fixtures/${name}.json`, 'utf8'))
const format1 = () => fixture('format-1')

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

test('format 1 opens whole, and is stored as format 3', async () => {
  const { journal, settings, disk } = await launch(format1())
  expectWhole(journal)
  expect(settings.current).toMatchObject({ ...format1().settings, format: 3 })
  expect([...disk.values.values()].map(({ format }) => format)).toEqual([3, 3, 3])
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

test('the step to format 2 packs as release 1.1 did', () => {
  expect(checksum(assetTo2(format1()['asset-BTC']).past.packed)).toBe(585290485)
})

test.each(['database', 'copies'])('format 2 opens whole from the %s', async (place) => {
  const stored = fixture('format-2')
  const { files } = onPhone()
  for (const [key, record] of place === 'copies' ? Object.entries(stored) : []) {
    files.set(`LIBRARY/journal/${toFileName(key)}.${record.revision}.json`, JSON.stringify(record))
  }
  const { journal, settings } = await launch(place === 'database' ? stored : {})
  const { settings: before, ...records } = stored
  expect(settings.current).toMatchObject({ ...before, format: 3 })
  expect(journal.records).toHaveLength(Object.keys(records).length)
  for (const { past, ...record } of Object.values(records)) {
    expect(journal.find(record.asset.symbol)).toMatchObject({
      ...record,
      format: 3,
      past: { ...past, checksum: expect.any(Number) },
    })
  }
})

test('format 3 opens as it was stored, and its history is sound', async () => {
  const { settings: before, ...records } = fixture('format-3')
  const { journal, settings } = await launch(fixture('format-3'))
  expect([settings.current, byKey(journal.records)]).toEqual([before, records])
  expect(allCycles(journal.find('BTC'))[0]).toMatchObject({
    waitForEntry: true,
    levels: [{ value: '250' }, { holdingsChange: '-0.4' }, { status: 'did_not_apply' }],
    decisions: [{ reason: null }, { reason: 'acted_early' }, {}],
  })
})

test('only a level that format 2 had never answered is known not to be in the holdings', () => {
  const { record } = decodeAsset(fixture('format-2')['asset-BTC'])
  const [first, , current] = allCycles(record)
  expect(current.levels.map(({ holdingsChange }) => holdingsChange)).toEqual(['0', null, '0', '0'])
  expect(first.levels[0].holdingsChange).toBeNull()
})

test('a wrong count in format 2 is counted again, and damaged history is not taken', () => {
  const record = fixture('format-2')['asset-BTC']
  const withPast = (change) =>
    decodeAsset({ ...record, past: { ...record.past, ...change } }).record
  expect(withPast({ followed: 99 }).past.followed).toBe(record.past.followed)
  expect(withPast({ packed: record.past.packed.replace('85000', '85001') })).toBeUndefined()
})
