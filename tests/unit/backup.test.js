import fc from 'fast-check'
import { describe, expect, test, vi } from 'vitest'
import { launch, onPhone } from '../support/stores.js'
import { Refusal } from '../../src/helpers/journal/refusal.js'
import { writeBackup } from '../../src/helpers/journal/stored/backup.js'
import { backupIsDue } from '../../src/helpers/journal/stored/reminder.js'
import { reportRows } from '../../src/helpers/report/report.js'
import { reportCsv } from '../../src/helpers/report/reportCsv.js'
import { checksum } from '../../src/helpers/values/checksum.js'
import { DAY } from '../../src/helpers/values/time.js'
import { useBackup } from '../../src/stores/backup.js'
import { armed, arming, buy, choice, decided, NOW, renewed, settings } from '../support/builders.js'
import { byKey } from '../support/database.js'
import { makeJournal } from '../support/journals.js'

const MADE = new Date(NOW).toISOString()
const quiet = async () => {}
const one = (outcome, more) =>
  renewed(decided(armed([buy('1')], more), [choice(outcome, { note: 'Größe 🙂' })]))
const FILE = writeBackup([one('followed'), one('missed', { symbol: 'ETH', sortOrder: 2 })], MADE)

async function open(stored = {}) {
  const app = await launch(stored)
  const store = useBackup(app.pinia)
  async function restore(text, places = ['absent']) {
    const backup = await store.read(new Blob([text]), quiet)
    const chosen = backup.records.map(store.pair).filter(({ place }) => places.includes(place))
    return store.restore(backup, chosen, quiet)
  }
  return { ...app, store, restore }
}

test('any journal comes back equal in an empty one, and twice changes nothing', async () => {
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
    await restore(writeBackup(records, MADE))
    expect(journal.records).toEqual(records)
    const before = structuredClone(disk.values)
    expect(await restore(writeBackup(records, MADE), ['absent', 'different'])).toEqual([])
    expect(disk.values).toEqual(before)
  })
  await fc.assert(property, { seed: 11, numRuns: 60 })
})

test('a file damaged anywhere is refused by name, and nothing is written', async () => {
  const { restore, disk } = await open()
  const harm = fc.record({
    at: fc.nat(FILE.length - 1),
    cut: fc.constantFrom(1, 1, 7, Infinity),
    put: fc.constantFrom('', '7', 'x', '"', '\0'),
  })
  const property = fc.asyncProperty(harm, async ({ at, cut, put }) => {
    const text = FILE.slice(0, at) + put + FILE.slice(at + cut)
    fc.pre(text !== FILE)
    const error = await restore(text).catch((cause) => cause)
    expect(error).toBeInstanceOf(Refusal)
    expect(error.message).toMatch(/damaged|not a backup|newer version/)
    expect(disk.values.size).toBe(0)
  })
  await fc.assert(property, { seed: 12, numRuns: 1500 })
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
  writeBackup([{ ...one('missed'), past: { ...one('missed').past, ...change } }], MADE)

test.each([
  ['a report', reportCsv(reportRows([one('missed')], {})), /is a report/],
  ['a cut-off file', FILE.slice(0, -20), /cut off/],
  ['a newer format', FILE.replace('"format":2', '"format":3'), /newer version/],
  ['other JSON', '[1, 2]', /not a backup/],
  ['an empty file', '', /not a backup/],
  ['one coin twice', writeBackup([one('missed'), one('missed')], MADE), /damaged/],
  ['counts that its history does not bear out', withPast({ followed: 1 }), /damaged/],
  ['history that is no history', withPast({ packed: '1', checksum: checksum('1') }), /damaged/],
])('%s is named', async (_, text, cause) => {
  await expect((await open()).restore(text)).rejects.toThrow(cause)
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

  test('under another ticker is not doubled', async () => {
    const { restore, journal } = await open(
      byKey([one('missed', { symbol: 'XBT', name: 'Bitcoin', coinId: 'bitcoin' })]),
    )
    await restore(FILE, ['different'])
    expect(journal.records).toMatchObject([{ asset: { symbol: 'XBT' }, past: { followed: 1 } }])
  })

  test('is replaced if unreadable, and never if newer', async () => {
    const { restore, disk } = await open({ 'asset-BTC': 'garbled', 'asset-ETH': { format: 3 } })
    await expect(restore(FILE, ['unreadable', 'newer'])).rejects.toThrow(/Restored so far: BTC\./)
    expect([disk.values.get('asset-BTC').format, disk.values.get('asset-ETH')]).toEqual([
      2,
      { format: 3 },
    ])
  })

  test('is left if it changed after it was shown', async () => {
    const { store, journal } = await open(byKey([one('missed')]))
    const backup = await store.read(new Blob([FILE]), quiet)
    const shown = store.pair(backup.records[0])
    vi.advanceTimersByTime(1000)
    await journal.setHoldings(shown.own.asset, '3')
    await expect(store.restore(backup, [shown], quiet)).rejects.toThrow(/changed meanwhile/)
  })
})

test.each([
  ['no backup', 30, {}, true],
  ['no backup', 29, {}, false],
  ['a backup after it', 60, { lastBackupAt: 59 }, false],
  ['a backup before it', 40, { lastBackupAt: 41 }, true],
  ['a dismissal after it', 90, { lastBackupAt: 91, reminderDismissedAt: 50 }, false],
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
