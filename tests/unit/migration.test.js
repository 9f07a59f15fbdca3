import { readdirSync, readFileSync } from 'node:fs'
import { describe, expect, test } from 'vitest'
import { launch, onPhone } from '../support/stores.js'
import { decodeAsset, decodeSettings } from '../../src/helpers/journal/stored/decode.js'
import { assetTo2 } from '../../src/helpers/journal/stored/toFormat2.js'
import { checksum } from '../../src/helpers/values/checksum.js'
import { toFileName } from '../../src/helpers/values/fileName.js'
import { allCycles, choice } from '../support/builders.js'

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

test('format 1 opens whole, and is stored as format 4', async () => {
  const { journal, settings, disk } = await launch(format1())
  expectWhole(journal)
  expect(settings.current).toMatchObject({ ...format1().settings, format: 4 })
  expect([...disk.values.values()].map(({ format }) => format)).toEqual([4, 4, 4])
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

function launchFrom(place, stored) {
  const { files } = onPhone()
  for (const [key, record] of place === 'copies' ? Object.entries(stored) : []) {
    files.set(`LIBRARY/journal/${toFileName(key)}.${record.revision}.json`, JSON.stringify(record))
  }
  return launch(place === 'database' ? stored : {})
}

test.each(['database', 'copies'])('format 2 opens whole from the %s', async (place) => {
  const stored = fixture('format-2')
  const { journal, settings } = await launchFrom(place, stored)
  const { settings: before, ...records } = stored
  expect(settings.current).toMatchObject({ ...before, format: 4 })
  expect(journal.records).toHaveLength(Object.keys(records).length)
  for (const { past, ...record } of Object.values(records)) {
    expect(journal.find(record.asset.symbol)).toMatchObject({
      ...record,
      format: 4,
      past: { ...past, checksum: expect.any(Number) },
    })
  }
})

test.each(['database', 'copies'])('format 3 opens whole from the %s', async (place) => {
  const { settings: before, ...records } = fixture('format-3')
  const { journal, settings } = await launchFrom(place, fixture('format-3'))
  expect(settings.current).toEqual({ ...before, format: 4 })
  expect(journal.records).toHaveLength(3)
  for (const record of Object.values(records)) {
    delete record.cycle.gaps
    for (const level of record.cycle.levels) delete level.holdingsChange
    expect(journal.find(record.asset.symbol)).toMatchObject({
      ...record,
      format: 4,
      cycle: { ...record.cycle, checkedTo: expect.toBeOneOf([null, expect.any(String)]) },
    })
  }
  expect(allCycles(journal.find('BTC'))[0]).toMatchObject({
    waitForEntry: true,
    levels: [{ value: '250' }, { status: 'missed' }, { status: 'did_not_apply' }],
    decisions: [{ reason: null }, { reason: 'acted_early' }, {}],
  })
})

test.each(['database', 'copies'])('format 4 opens unchanged from the %s', async (place) => {
  const { settings: before, ...records } = fixture('format-4')
  const { journal, settings } = await launchFrom(place, fixture('format-4'))
  expect(settings.current).toEqual(before)
  expect(journal.records).toHaveLength(3)
  for (const record of Object.values(records)) {
    expect(journal.find(record.asset.symbol)).toEqual(record)
  }
  expect(allCycles(journal.find('SOL'))[0]).toMatchObject({
    state: 'replaced',
    enteredAt: '2026-12-20T06:50:00.000Z',
    levels: [{ value: '1450', status: 'followed' }, { status: 'pending' }, { status: 'pending' }],
  })
})

describe('a cycle of format 3', () => {
  const day = (number) => `2027-01-0${number}T00:00:00.000Z`
  const gap = (from, to, kind) => ({ from: day(from), to: day(to), kind })
  const mark = (price, number, more) => ({
    price,
    source: 'CoinGecko',
    providerTime: day(number),
    ...more,
  })

  /** Buy 82,000, Stop 80,000 and Sell 100,000, waiting, as `change` leaves them. */
  function migrated(change) {
    const record = fixture('format-3')['asset-BTC']
    Object.assign(record.cycle, { gaps: [], checkedTo: day(5) })
    change(record.cycle, record)
    return decodeAsset(record).record.cycle
  }
  const answered = ({ id, levels, decisions }, outcome) => {
    levels[0].status = outcome
    const ids = { id: 'd', cycleId: id, levelId: levels[0].id }
    decisions.push({ ...ids, ...choice(outcome), recordedAt: day(4) })
  }

  test.each([
    [[gap(2, 3, 'noPrices')], 5, [[2, 3]]],
    [[gap(2, 3, 'noPrices'), gap(3, 4, 'unread')], 3, [[2, 3]]],
    [[gap(2, 3, 'unread'), gap(3, 4, 'noPrices')], 2, []],
    [[gap(4, 5, 'untimed')], 4, []],
  ])('with the gaps %j is checked up to day %i', (gaps, to, holes) => {
    const cycle = migrated((old) => (old.gaps = gaps))
    expect([cycle.checkedTo, cycle.holes]).toEqual([
      day(to),
      holes.map(([from, to]) => ({ from: day(from), to: day(to) })),
    ])
  })

  test('whose exits were waiting again has them watched, with their marks, from its entry', () => {
    const cycle = migrated((old) => {
      old.levels[0].reachedAway = old.levels[1].reachedAway = mark('79000', 3)
      answered(old, 'missed')
    })
    expect(cycle).toMatchObject({ enteredAt: day(3), checkedTo: day(3) })
    expect(cycle.levels.map(({ status }) => status)).toEqual(['missed', 'away', 'pending'])
  })

  test('whose entry was taken back has its exits watched too', () => {
    const earlier = {
      ...choice('followed'),
      recordedAt: day(2),
      correctedAt: day(3),
      takenBack: true,
    }
    const cycle = migrated((old) => old.levels[0].corrections.push(earlier))
    expect([cycle.enteredAt, cycle.levels[1].status]).toEqual([day(2), 'pending'])
  })

  test('whose entry never came still waits', () => {
    const cycle = migrated((old) => answered(old, 'did_not_apply'))
    expect([cycle.enteredAt, cycle.checkedTo, cycle.levels[1].status]).toEqual([
      null,
      day(5),
      'waiting',
    ])
  })

  test.each([
    ['13.45', 'away'],
    ['13.004', 'pending'],
  ])('with a low of 13 as the near miss of a Buy at %s has it %s', (price, status) => {
    const cycle = migrated(({ levels }, record) => {
      levels[0].price = price
      record.closest = { [levels[0].id]: mark('13', 4, { fromRange: true }) }
    })
    expect(cycle.levels[0].status).toBe(status)
  })
})

test('a step needs nothing that a later release may change', () => {
  const folder = 'src/helpers/journal/stored'
  const steps = readdirSync(folder).filter((name) => /^(toFormat|format1)/.test(name))
  const imports = steps.flatMap(
    (name) => readFileSync(`${folder}/${name}`, 'utf8').match(/[\w]+\.js(?=')/g) ?? [],
  )
  expect(new Set(imports)).toEqual(new Set(['checksum.js', 'format1Coins.js']))
})

test('a wrong count in format 2 is counted again, and damaged history is not taken', () => {
  const record = fixture('format-2')['asset-BTC']
  const withPast = (change) =>
    decodeAsset({ ...record, past: { ...record.past, ...change } }).record
  expect(withPast({ followed: 99 }).past.followed).toBe(record.past.followed)
  expect(withPast({ packed: record.past.packed.replace('85000', '85001') })).toBeUndefined()
})
