import { beforeEach, expect, test, vi } from 'vitest'
import { launch, onPhone } from '../support/stores.js'
import { armed, buy, renewed } from '../support/builders.js'

const KEY = 'asset-BTC'
const copyAt = (revision) => `LIBRARY/journal/${KEY}.${revision}.json`
const holdings = ({ journal }) => journal.find('BTC')?.asset.holdings
const hold = ({ journal }, amount) =>
  journal.setHoldings(journal.find('BTC').asset, amount, Date.now())

let phone, app

beforeEach(async () => {
  phone = onPhone()
  app = await launch({ [KEY]: armed([buy('1')]) })
  await hold(app, '2')
})

test('each change leaves one whole copy, named by its revision', () => {
  expect(phone.filesOf('BTC')).toEqual([copyAt(2)])
  expect(JSON.parse(phone.files.get(copyAt(2)))).toEqual(app.disk.values.get(KEY))
})

test('a database that lost a record, or fell behind, catches up at launch', async () => {
  const whole = app.disk.values.get(KEY)
  app.disk.values.clear()
  expect(holdings(await launch())).toBe('2')
  expect(holdings(await launch({ [KEY]: armed([buy('1')]) }))).toBe('2')
  expect(app.disk.values.get(KEY)).toEqual(whole)
})

test('on a full device the copy still shows', async () => {
  app.disk.values.clear()
  app.disk.failWrites = true
  expect(holdings(await launch())).toBe('2')
})

test.each(['writeFile', 'rename'])('a failed %s keeps the older copy', async (method) => {
  phone.faults[`Filesystem.${method}`] = 'No space left'
  await hold(app, '3')
  expect([holdings(app), app.journal.stored.uncopied]).toEqual(['3', [KEY]])
  expect(JSON.parse(phone.files.get(copyAt(2))).asset.holdings).toBe('2')
  delete phone.faults[`Filesystem.${method}`]
  await launch()
  expect(phone.filesOf('BTC')).toEqual([copyAt(3)])
})

test('an unreadable record and its copy both stay until the copy is chosen', async () => {
  const { journal, disk } = await launch({ [KEY]: 'garbled' })
  expect(journal.damaged).toEqual([{ symbol: 'BTC', newer: false, hasCopy: true }])
  expect([disk.values.get(KEY), phone.filesOf('BTC')]).toEqual(['garbled', [copyAt(2)]])
  await journal.restoreCopy('BTC')
  expect(holdings({ journal })).toBe('2')
})

test('a newer format is never replaced by its copy', async () => {
  const { journal, disk } = await launch({ [KEY]: { format: 99 } })
  await journal.restoreCopy('BTC')
  expect(journal.damaged).toEqual([{ symbol: 'BTC', newer: true, hasCopy: false }])
  expect(disk.values.get(KEY)).toEqual({ format: 99 })
})

test('a copy that cannot be read is a failed read, not a missing record', async () => {
  app.disk.values.clear()
  phone.faults['Filesystem.readFile'] = 'Busy'
  expect((await launch()).journal.stored.state).toBe('failed')
})

test('removal takes the copy first, and stops if it cannot', async () => {
  phone.faults['Filesystem.deleteFile'] = 'Denied'
  await expect(app.journal.removeAsset('BTC')).rejects.toThrow()
  expect(holdings(await launch())).toBe('2')
})

test('a removal that is cut off after its first step leaves no copy to come back', async () => {
  const steps = []
  vi.spyOn(phone.files, 'delete').mockImplementation(() => steps.push('copy'))
  vi.spyOn(app.disk.values, 'delete').mockImplementation(() => steps.push('record'))
  await app.journal.removeAsset('BTC')
  expect(steps).toEqual(['copy', 'record'])
})

test('a copy one write behind never takes the place of what the app holds', async () => {
  phone.faults['Filesystem.writeFile'] = 'No space left'
  await hold(app, '3')
  delete phone.faults['Filesystem.writeFile']
  app.disk.values.clear()
  await app.journal.audit({ readAll: false })
  expect([holdings(app), app.journal.lost]).toEqual(['3', ['BTC']])
  await expect(hold(app, '4')).rejects.toThrow(/Store again/)
  await app.journal.storeAgain()
  expect(holdings(await launch())).toBe('3')
})

test('a rule that returns an older record is numbered from the stored one', async () => {
  await app.journal.change(app.journal.find('BTC').asset, () => armed([buy('1')]))
  expect([holdings(await launch()), phone.filesOf('BTC')]).toEqual(['0', [copyAt(3)]])
})

test('damage in packed history is named, and reaches neither the record nor its copy', async () => {
  const { journal, disk } = await launch({ [KEY]: { ...renewed(armed([buy('7')])), revision: 5 } })
  const whole = disk.values.get(KEY)
  const damaged = {
    ...whole,
    past: { ...whole.past, packed: whole.past.packed.replace('"7"', '"8"') },
  }
  disk.values.set(KEY, damaged)
  await expect(hold({ journal }, '9')).rejects.toThrow()
  expect((await launch()).journal.damaged).toMatchObject([{ symbol: 'BTC', hasCopy: true }])
  expect([disk.values.get(KEY), JSON.parse(phone.files.get(copyAt(5)))]).toEqual([damaged, whole])
})

test('a symbol with a dot comes back from its copy', async () => {
  const coin = { symbol: 'USDC.E', name: 'Bridged', coinId: 'bridged' }
  await app.journal.addAsset({ ...coin, quoteCurrency: 'USD', holdings: '1' })
  app.disk.values.clear()
  expect((await launch()).journal.find('USDC.E').asset).toMatchObject(coin)
})
