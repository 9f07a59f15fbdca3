import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { launch, onPhone } from '../support/stores.js'
import { shareFile } from '../../src/helpers/edge/sharing.js'
import { Refusal } from '../../src/helpers/journal/refusal.js'
import { countsChecksum } from '../../src/helpers/journal/schema.js'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { factsOf, replacementText } from '../../src/helpers/journal/text/differences.js'
import { isSameRecord } from '../../src/helpers/journal/stored/backup.js'
import { decodeAsset } from '../../src/helpers/journal/stored/decode.js'
import { backupIsDue } from '../../src/helpers/journal/stored/reminder.js'
import { reportRows } from '../../src/helpers/report/report.js'
import { reportCsv } from '../../src/helpers/report/reportCsv.js'
import { checksum } from '../../src/helpers/values/checksum.js'
import { DAY } from '../../src/helpers/values/time.js'
import { useBackup } from '../../src/stores/backup.js'
import {
  answer,
  armed,
  arming,
  backupOf,
  buy,
  choice,
  decided,
  draft,
  NOW,
  priced,
  renewed,
  settings,
} from '../support/builders.js'
import { byKey } from '../support/database.js'
import { makeJournal } from '../support/journals.js'

const MADE = new Date(NOW).toISOString()
vi.mock('../../src/helpers/edge/sharing.js', () => ({ shareFile: vi.fn(), deleteShared() {} }))

const quiet = async () => {}
const one = (outcome, more) =>
  renewed(decided(armed([buy('1')], more), [choice(outcome, { note: 'Größe 🙂' })]))
const FILE = backupOf([one('followed'), one('missed', { symbol: 'ETH', sortOrder: 2 })])

async function open(stored = {}) {
  const app = await launch(stored)
  const store = useBackup(app.pinia)
  async function restore(text, places = ['absent']) {
    const backup = await read(text)
    const chosen = backup.records.map(store.pair).filter(({ place }) => places.includes(place))
    return store.restore(backup, chosen, quiet)
  }
  const read = (text) => store.read(new Blob([text]), quiet)
  async function backUp(result = 'downloaded', isKept = false) {
    shareFile.mockResolvedValue(result)
    await store.backUp(async () => isKept)
    return shareFile.mock.lastCall[0].text
  }
  return { ...app, store, read, restore, backUp }
}

test(
  'any journal comes back equal in an empty one, and twice changes nothing',
  { timeout: 120_000 },
  async () => {
    const shape = fc.record({
      assets: fc.integer({ min: 1, max: 5 }),
      decisions: fc.nat(60),
      seed: fc.integer({ min: 1, max: 1e6 }),
      notes: fc.array(fc.option(fc.string({ unit: 'binary', minLength: 1 })), { minLength: 1 }),
    })
    const property = fc.asyncProperty(shape, async (options) => {
      const { records } = makeJournal(options)
      ;(await launch()).disk.values.clear()
      const { journal, restore, disk } = await open()
      await restore(backupOf(records))
      expect(journal.records).toEqual(records)
      const before = structuredClone(disk.values)
      expect(await restore(backupOf(records), ['absent', 'different'])).toEqual([])
      expect(disk.values).toEqual(before)
    })
    await fc.assert(property, { seed: 11, numRuns: 60 })
  },
)

test(
  'a file damaged anywhere is refused, or gives only whole assets and names the rest',
  { timeout: 120_000 },
  async () => {
    const { read, disk } = await open()
    const { records: whole } = JSON.parse(FILE)
    const harm = fc.record({
      at: fc.nat(FILE.length - 1),
      cut: fc.constantFrom(1, 1, 7, Infinity),
      put: fc.constantFrom('', '7', 'x', '"', '\0'),
    })
    const property = fc.asyncProperty(harm, async ({ at, cut, put }) => {
      const result = await read(FILE.slice(0, at) + put + FILE.slice(at + cut)).catch(
        (cause) => cause,
      )
      if (result instanceof Refusal)
        return void expect(result.message).toMatch(/damaged|not a backup|newer version/)
      expect(whole).toEqual(expect.arrayContaining(result.records))
      expect([result.createdAt, result.records.length + result.damaged.length]).toEqual([MADE, 2])
    })
    await fc.assert(property, { seed: 12, numRuns: 1500 })
    expect(disk.values.size).toBe(0)
  },
)

test('one changed letter names its asset, and the other restores', async () => {
  const { read, restore } = await open()
  const edited = FILE.replace('Größe', 'Grüße')
  expect([(await read(edited)).damaged, await restore(edited)]).toEqual([['BTC'], ['ETH']])
})

const sortKeys = (_, value) =>
  value?.constructor === Object ? Object.fromEntries(Object.entries(value).sort()) : value

test.each([
  ['a BOM', `\uFEFF${FILE}`],
  ['tabs and CRLF', `${JSON.stringify(JSON.parse(FILE), null, '\t').replaceAll('\n', '\r\n')}\r\n`],
  ['sorted fields', JSON.stringify(JSON.parse(FILE), sortKeys, 4)],
  ['escaped letters', FILE.replaceAll('ö', '\\u00f6')],
])('the file saved again with %s restores alike', async (_, text) => {
  const { restore, journal } = await open()
  await restore(text)
  expect(journal.records).toEqual(JSON.parse(FILE).records)
})

/** A record whose history is changed, with every checksum made to fit, as an editor could. */
function withPast(change) {
  const past = { ...one('missed').past, ...change }
  past.checksum = checksum(past.packed) ^ countsChecksum(past)
  const record = { ...one('missed'), past }
  expect(decodeAsset(record).record).toBeDefined()
  return backupOf([record])
}

test.each([
  ['a report', reportCsv(reportRows([one('missed')], {})), /is a report/],
  ['a cut-off file', FILE.slice(0, -20), /cut off/],
  ['a newer format', FILE.replace('"format":4', '"format":5'), /newer version/],
  ['other JSON', '[1, 2]', /not a backup/],
  ['an empty file', '', /not a backup/],
])('%s is named', async (_, text, cause) => {
  await expect((await open()).restore(text)).rejects.toThrow(cause)
})

test.each([
  ['one coin twice', backupOf([one('missed'), one('missed')])],
  ['counts that its history does not bear out', withPast({ followed: 1 })],
  ['history that is no history', withPast({ packed: '1' })],
  ['a line that is cut off', withPast({ packed: one('missed').past.packed.slice(0, -9) })],
  [
    'a price in its history that is none',
    withPast({ packed: one('missed').past.packed.replace('"1"', '"x"') }),
  ],
])('an asset with %s is named as damaged', async (_, text) => {
  expect((await (await open()).read(text)).damaged).toEqual(['BTC'])
})

describe('a backup of release 1.1', () => {
  const OLD = readFileSync('tests/fixtures/format-2-backup.json', 'utf8')

  test('restores whole', async () => {
    const { restore, journal } = await open()
    await restore(OLD)
    expect(journal.records).toMatchObject(
      JSON.parse(OLD).records.map(({ asset, cycle, past }) => ({
        asset,
        cycle,
        past: { packed: past.packed },
      })),
    )
  })

  test('names an asset whose history is damaged, and is refused if the damage cannot be placed', async () => {
    const { read } = await open()
    expect((await read(OLD.replace('85000', '85001'))).damaged).toEqual(['BTC'])
    await expect(read(OLD.replace('"holdings":"0.3"', '"holdings":"0.4"'))).rejects.toThrow(
      /damaged/,
    )
  })

  test('with one asset damaged cannot vouch for the rest', async () => {
    const { read } = await open()
    expect((await read(OLD.replace('85000', '85001'))).isUnverified).toBe(true)
    expect((await read(OLD)).isUnverified).toBe(false)
    expect((await read(FILE.replace('Größe', 'Grüße'))).isUnverified).toBe(false)
  })
})

test('a backup omits kept typing', async () => {
  const typed = { text: 'Half typed', value: null }
  const fields = { price: typed, amount: typed, inMoney: false, note: typed }
  const unsavedPlan = {
    version: '',
    waitForEntry: false,
    levels: [{ kind: 'buy', by: 'price', distance: typed, ...fields }],
  }
  const unsavedDecisions = { level: { outcome: '', reason: '', ...fields } }
  const { backUp, journal } = await open(byKey([{ ...draft(), unsavedPlan, unsavedDecisions }]))
  expect(journal.find('BTC')).toMatchObject({ unsavedPlan, unsavedDecisions })
  expect(await backUp()).not.toContain('Half typed')
})

test('a record that cannot be read goes into the backup as it is, which is then no last backup', async () => {
  const garbled = { ...one('missed'), cycle: 'garbled' }
  const { backUp, read, settings } = await open({
    'asset-BTC': garbled,
    ...byKey([draft([], { symbol: 'ETH' })]),
  })
  const text = await backUp()
  expect(JSON.parse(text).records).toContainEqual(garbled)
  expect(settings.current.lastBackupAt).toBeNull()
  expect(await read(text)).toMatchObject({
    damaged: ['BTC'],
    records: [{ asset: { symbol: 'ETH' } }],
  })
})

test.each([
  ['shared', false, MADE],
  ['downloaded', false, MADE],
  ['cancelled', true, null],
  ['unknown', true, MADE],
  ['unknown', false, null],
])(
  'after a share that ends as %s, and the answer %s, the last backup is %s',
  async (result, isKept, time) => {
    const { backUp, settings } = await open(byKey([draft()]))
    await backUp(result, isKept)
    expect(settings.current.lastBackupAt).toBe(time)
  },
)

test('a restore counts as the last backup once the journal holds nothing else, on any try', async () => {
  const { store, read, restore, settings } = await open(byKey([one('missed')]))
  await restore(FILE)
  expect(settings.current.lastBackupAt).toBeNull()
  const backup = await read(FILE)
  await store.restore(backup, [store.pair(backup.records[0])], quiet)
  expect(settings.current.lastBackupAt).toBe(MADE)
})

test('a restore compares with what is stored, not with what the app remembers', async () => {
  const { disk, restore, journal } = await open({
    settings: settings(),
    ...byKey(JSON.parse(FILE).records),
  })
  disk.values.clear()
  expect(await restore(FILE, ['lost'])).toEqual(['BTC', 'ETH'])
  expect([journal.lost, disk.values.size]).toEqual([[], 3])
})

test('a record differs by what was recorded or reached, and not by a price that came close', () => {
  const before = armed([buy('9', { note: 'a' })], { holdings: '1', anchor: '10' })
  const others = [
    { ...before, asset: { ...before.asset, holdings: '2' } },
    priced(before, '8'),
    decided(before, ['missed']),
    armed([buy('9')], { holdings: '1' }),
    priced(before, '9.01'),
  ]
  expect(others.map((other) => isSameRecord(other, before))).toEqual([
    false,
    false,
    false,
    false,
    true,
  ])
})

test('two records differ by a decision’s note alone', () => {
  const [a, b] = ['a', 'b'].map((note) => decided(armed([buy('9')]), [choice('missed', { note })]))
  expect(isSameRecord(a, b)).toBe(false)
})

describe('Use backup says what would go', () => {
  const plan = [buy('9'), buy('8')]
  const first = decided(armed(plan), ['missed', 'followed'])
  const later = decided(arming(renewed(first)), ['missed'], NOW + DAY)
  const corrected = ({ cycle, ...record }) =>
    answerLevel({ ...record, cycle }, answer(cycle, cycle.levels[0], choice('followed')), NOW)
  const elsewhere = decided(armed(plan, { id: 'other' }), ['missed', 'missed'], NOW + 9 * DAY)
  const lost = (count) => `You lose ${count} that the backup lacks or has otherwise.`

  test.each([
    ['a later decision', later, first, lost('1 decision')],
    ['a corrected one', corrected(later), later, lost('1 decision')],
    ['those older than another device’s backup', later, elsewhere, lost('3 decisions')],
    ['nothing, for a backup that is ahead', first, later, 'The backup has all your decisions.'],
    [
      'an edited Draft',
      draft([buy('7')]),
      draft(plan),
      'Your current plan differs from the backup’s, and goes.',
    ],
  ])('%s', (_, own, theirs, text) => {
    expect(replacementText(own, theirs)).toBe(
      `Use backup replaces the whole of BTC, reached levels too, and cannot be undone. ${text}`,
    )
  })
})

test('both sides get the same facts, with the decisions of replaced cycles', () => {
  const before = armed([buy('9'), buy('8')], { holdings: '1' })
  const facts = (record) => factsOf(record, before, () => 'then')
  expect([facts(renewed(decided(before, ['missed']))), facts(before)]).toEqual([
    ['1 BTC held', 'Cycle 2, Draft', '1 decision', 'Changed then'],
    ['1 BTC held', 'Cycle 1, Armed', '0 decisions', 'Changed then'],
  ])
  expect(facts(armed([buy('9')], { quoteCurrency: 'EUR' }))[0]).toBe('Bitcoin (BTC) in EUR')
})

test('a file past 100 MB is refused unread', async () => {
  const file = { size: 100_000_001, text: vi.fn() }
  await expect((await open()).store.read(file, quiet)).rejects.toThrow(/100 MB/)
  expect(file.text).not.toHaveBeenCalled()
})

describe('an asset that the journal has', () => {
  test('is kept unless the backup’s is chosen, which outranks the second copy', async () => {
    onPhone()
    const { restore, journal } = await open(byKey([{ ...one('missed'), revision: 40 }]))
    expect(await restore(FILE)).toEqual(['ETH'])
    expect(journal.find('BTC').past.followed).toBe(0)
    await restore(FILE, ['different'])
    expect((await launch()).journal.find('BTC')).toMatchObject({
      revision: 41,
      past: { followed: 1 },
    })
  })

  test('outranks a second copy that is ahead of an unreadable record', async () => {
    onPhone().files.set(
      'LIBRARY/journal/asset-BTC.40.json',
      JSON.stringify({ ...one('missed'), revision: 40 }),
    )
    await (await open({ 'asset-BTC': 'garbled' })).restore(FILE, ['unreadable'])
    expect((await launch()).journal.find('BTC').past.followed).toBe(1)
  })

  test('under another ticker is not doubled, and is then the same', async () => {
    const { restore, journal } = await open(
      byKey([one('missed', { symbol: 'XBT', name: 'Bitcoin', coinId: 'bitcoin' })]),
    )
    await restore(FILE, ['different'])
    expect(journal.records).toMatchObject([{ asset: { symbol: 'XBT' }, past: { followed: 1 } }])
    expect(await restore(FILE, ['different'])).toEqual([])
  })

  test('is replaced if unreadable, and never if newer', async () => {
    const { restore, disk } = await open({ 'asset-BTC': 'garbled', 'asset-ETH': { format: 5 } })
    await expect(restore(FILE, ['unreadable', 'newer'])).rejects.toThrow(/Restored so far: BTC\./)
    expect([disk.values.get('asset-BTC').format, disk.values.get('asset-ETH')]).toEqual([
      4,
      { format: 5 },
    ])
  })

  test('is left if it changed after it was shown', async () => {
    const { store, journal } = await open(byKey([one('missed')]))
    const backup = await store.read(new Blob([FILE]), quiet)
    const shown = store.pair(backup.records[0])
    await journal.setHoldings(shown.own.asset, '3', Date.now())
    await expect(store.restore(backup, [shown], quiet)).rejects.toThrow(/changed meanwhile/)
  })
})

describe('the reminder', () => {
  const onDay = (day) => vi.setSystemTime(NOW + day * DAY)
  async function start() {
    const app = await open(byKey([decided(armed([buy('1'), buy('2')]), ['missed'])]))
    const { journal, settings } = app
    const { asset, cycle } = journal.find('BTC')
    return {
      ...app,
      correct: () => journal.answerLevel(asset, answer(cycle, cycle.levels[0], choice('followed'))),
      type: (holdings) => journal.setHoldings(asset, holdings, Date.now()),
      dueOn: (...days) =>
        days.map((day) => backupIsDue(journal.records, settings.current, NOW + day * DAY)),
    }
  }

  test('comes 30 days after the first change that no backup holds', async () => {
    const { backUp, correct, type, dueOn } = await start()
    await type('1')
    await backUp()
    expect(dueOn(100)).toEqual([false])
    onDay(1)
    await correct()
    onDay(29)
    await type('2')
    expect(dueOn(30.9, 31)).toEqual([false, true])
  })

  test('comes on time after a backup with the clock a year ahead', async () => {
    const { backUp, correct, dueOn } = await start()
    onDay(365)
    await backUp()
    onDay(1)
    await correct()
    expect(dueOn(30.9, 31)).toEqual([false, true])
  })

  test('counts a change that was made while the share sheet was open, and no cancelled backup', async () => {
    const { store, backUp, type, dueOn } = await start()
    await type('1')
    await backUp('cancelled')
    expect(dueOn(30)).toEqual([true])
    shareFile.mockImplementation(() => (onDay(1), type('2').then(() => 'shared')))
    await store.backUp()
    expect(dueOn(31)).toEqual([true])
  })

  test('comes again 30 days after it is dismissed', async () => {
    const { type, settings, dueOn } = await start()
    await type('1')
    await settings.remember({ reminderDismissedAt: new Date(NOW + 40 * DAY).toISOString() })
    expect(dueOn(69.9, 70)).toEqual([false, true])
  })

  test('counts an added asset, and no restored one', async () => {
    const { journal, restore, settings } = await open()
    const isDue = () => backupIsDue(journal.records, settings.current, NOW + 30 * DAY)
    await restore(backupOf([{ ...one('missed'), notBackedUpSince: MADE }]))
    expect(isDue()).toBe(false)
    await journal.addAsset(draft([], { symbol: 'ETH' }).asset)
    expect(isDue()).toBe(true)
  })
})
