import { readFileSync } from 'node:fs'
import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { launch, onPhone } from '../support/stores.js'
import { shareFile } from '../../src/helpers/edge/sharing.js'
import { Refusal } from '../../src/helpers/journal/refusal.js'
import { differences } from '../../src/helpers/journal/text/differences.js'
import { backupIsDue } from '../../src/helpers/journal/stored/reminder.js'
import { reportRows } from '../../src/helpers/report/report.js'
import { reportCsv } from '../../src/helpers/report/reportCsv.js'
import { checksum } from '../../src/helpers/values/checksum.js'
import { DAY } from '../../src/helpers/values/time.js'
import { useBackup } from '../../src/stores/backup.js'
import {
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

const withPast = (change) =>
  backupOf([{ ...one('missed'), past: { ...one('missed').past, ...change } }])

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
  ['history that is no history', withPast({ packed: '1', checksum: checksum('1') })],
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
})

test('a record that cannot be read goes into the backup as it is', async () => {
  const garbled = { ...one('missed'), cycle: 'garbled' }
  const { backUp, read } = await open({
    'asset-BTC': garbled,
    ...byKey([draft([], { symbol: 'ETH' })]),
  })
  const text = await backUp()
  expect(JSON.parse(text).records).toContainEqual(garbled)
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

test('each difference is named, and no two lines read the same', () => {
  const before = armed([buy('9', { note: 'a' })], { holdings: '1', anchor: '10' })
  const lines = (after) =>
    differences(after, before).map((found) => Object.values(found).join(' | '))
  expect(lines({ ...before, asset: { ...before.asset, holdings: '2' } })).toEqual([
    'Holdings | 2 BTC | 1 BTC',
  ])
  expect(lines(priced(before, '8'))).toEqual(['Reached levels | Buy $9 | none'])
  expect(lines(priced(before, '9.01'))).toEqual([])
  expect(lines(armed([buy('9')], { holdings: '1' }))).toEqual([
    expect.stringMatching(/^Plan.*with other amounts, notes or times$/),
  ])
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
    await journal.setHoldings(shown.own.asset, '3')
    await expect(store.restore(backup, [shown], quiet)).rejects.toThrow(/changed meanwhile/)
  })
})

test.each([
  ['no backup', 30, {}, true],
  ['no backup', 29, {}, false],
  ['a backup after it', 60, { lastBackupAt: 59 }, false],
  ['a backup before it', 40, { lastBackupAt: 41 }, true],
  ['a dismissal', 90, { reminderDismissedAt: 29 }, false],
  ['an older dismissal', 90, { reminderDismissedAt: 30 }, true],
])('with %s, a decision of %i days ago %j is due for a backup: %s', (_, days, ago, isDue) => {
  const time = (count) => NOW - count * DAY
  const record = arming(
    renewed(decided(armed([buy('1')]), ['missed'], time(days)), null, time(days)),
  )
  const times = Object.entries(ago).map(([name, count]) => [
    name,
    new Date(time(count)).toISOString(),
  ])
  expect(backupIsDue([record], settings(Object.fromEntries(times)), NOW)).toBe(isDue)
})

test('a plan with no decision is due for a backup too, and an empty Draft is not', () => {
  const isDue = (levels) => backupIsDue([draft(levels, { at: NOW - 31 * DAY })], settings(), NOW)
  expect([isDue([buy('1')]), isDue([])]).toEqual([true, false])
})
