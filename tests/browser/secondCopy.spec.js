import { expect, SOURCES, test } from '../support/app.js'
import { fakeBridge } from '../support/bridge.js'
import { armed, buy, sell } from '../support/builders.js'
import { wipeDatabase, writeDatabase } from '../support/database.js'

const copyAt = (revision) => `LIBRARY/journal/asset-BTC.${revision}.json`
let phone

test.beforeEach(async ({ app, page }) => {
  phone = await fakeBridge(page)
  const record = armed([buy('50000'), sell('60000')], { anchor: '51000' })
  await app.launch([record], SOURCES['Alpha Vantage'])
  await expect(app.chip).toHaveText('Live')
  await app.open('BTC')
  await app.decide('$50,000', 'Followed', { Note: 'Größe ✓' })
  expect(phone.filesOf('BTC')).toEqual([copyAt(2)])
})

/** Changes the database while the app is closed, then launches. */
async function relaunch({ page }, change) {
  await page.goto('/icon.svg')
  await change(page)
  await page.goto('/')
}

test('a wiped database comes back whole', async ({ app }) => {
  app.standIn.mode = 'hang'
  const before = await app.stored()
  await relaunch(app, wipeDatabase)
  await expect(app.card('BTC')).toContainText('Armed')
  expect(await app.stored()).toEqual(before)
})

test('a database cleared while the app runs is restored before a write', async ({ app, page }) => {
  const cdp = await page.context().newCDPSession(page)
  const { origin } = new URL(page.url())
  await cdp.send('Storage.clearDataForOrigin', { origin, storageTypes: 'indexeddb' })
  await app.decide('$60,000', 'Missed')
  await expect(app.screen).toContainText('Score 50%')
  expect((await app.record()).cycle.decisions).toHaveLength(2)
})

test('a mere price update writes no copy', async ({ app }) => {
  const writes = () => phone.callsTo('Filesystem.writeFile').filter((f) => f.path.includes('BTC'))
  const before = writes().length
  app.standIn.prices.BTC = '52000'
  await app.pollNow()
  await expect(app.screen).toContainText('$52,000.00')
  await phone.emit('pause')
  await expect.poll(async () => (await app.record()).quote.price).toBe('52000')
  expect(writes()).toHaveLength(before)
})

test('a removed asset stays gone after a wipe', async ({ app, page }) => {
  phone.files.set('LIBRARY/journal/asset-BTC.tmp', '{"half')
  await app.remove('BTC')
  await app.at('Journal')
  expect(phone.filesOf('BTC')).toEqual([])
  await relaunch(app, wipeDatabase)
  await expect(page.getByText('No assets yet.')).toBeVisible()
})

test('an asset whose copy cannot be deleted is not removed', async ({ app }) => {
  phone.faults['Filesystem.deleteFile'] = 'Denied'
  await app.remove('BTC')
  await expect(app.sheet.getByRole('alert')).toContainText('Not removed')
  expect((await app.record()).revision).toBe(2)
})

for (const call of ['writeFile', 'rename']) {
  test(`if ${call} fails, the user is told and nothing is lost`, async ({ app, page }) => {
    phone.faults[`Filesystem.${call}`] = 'No space left'
    await app.decide('$60,000', 'Missed')
    await expect(page.getByRole('alert')).toContainText('Saved, but the second copy')
    await expect(app.screen).toContainText('Score 50%')
    expect(JSON.parse(phone.files.get(copyAt(2))).revision).toBe(2)

    delete phone.faults[`Filesystem.${call}`]
    await page.reload()
    await expect.poll(() => phone.filesOf('BTC')).toEqual([copyAt(3)])
  })
}

for (const call of ['readdir', 'readFile']) {
  test(`a failed ${call} is not taken for a missing record`, async ({ app, page }) => {
    phone.faults[`Filesystem.${call}`] = 'Busy'
    await relaunch(app, wipeDatabase)
    await expect(page.getByRole('alert')).toContainText('could not be read')
    await expect(page.getByText('No assets yet')).toHaveCount(0)
    delete phone.faults[`Filesystem.${call}`]
    await app.tap('Retry')
    await expect(app.card('BTC')).toBeVisible()
  })
}

test('an unreadable record never replaces its copy, which is offered', async ({ app }) => {
  const broken = { ...(await app.record()), revision: 9, cycle: null }
  await relaunch(app, (page) => writeDatabase(page, { 'asset-BTC': broken }))
  await app.tap('Restore from copy')
  expect([await app.record(), phone.filesOf('BTC')]).toEqual([broken, [copyAt(2)]])
  await app.confirm('Restore')
  await app.open('BTC')
  await expect(app.rung('$50,000')).toContainText('Größe ✓')
})

test('a database that fell behind its copy catches up', async ({ app }) => {
  await relaunch(app, (page) => writeDatabase(page, { 'asset-BTC': armed([buy('50000')]) }))
  await app.open('BTC')
  await expect(app.rung('$50,000')).toContainText('Followed')
})

test('an unreadable copy of a lost record is reported by name', async ({ app, page }) => {
  phone.files.set(copyAt(2), '{"format":1,')
  await relaunch(app, wipeDatabase)
  await expect(page.getByRole('alert')).toContainText('BTC cannot be opened')
})
