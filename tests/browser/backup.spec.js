import { writeBackup } from '../../src/helpers/journal/stored/backup.js'
import { drive, expect, SOURCES, test } from '../support/app.js'
import { fakeBridge } from '../support/bridge.js'
import { armed, buy, decided, NOW, quote } from '../support/builders.js'
import { byKey, wipeDatabase } from '../support/database.js'
import { makeJournal } from '../support/journals.js'
import { startKillable } from '../support/killable.js'
import { PHONE } from '../support/phone.js'
import { routeProviders } from '../support/servers.js'

const EXPORT = { path: '/export' }
const backupOf = (records) => writeBackup(records, new Date(NOW).toISOString())
const lived = () => makeJournal({ assets: 3, decisions: 45 }).records

test.beforeEach(({ standIn }) => (standIn.mode = 'hang'))

test('a journal goes from a browser to a phone and back', async ({ app, browser, baseURL }) => {
  const records = lived()
  await app.launch(records, { ...EXPORT, ...SOURCES['Alpha Vantage'] })
  await expect(app.screen).toContainText('No backup yet.')
  const file = await app.download('Back up journal')
  await expect(app.screen).toContainText('Last backup:')
  expect(file).not.toContain('AVKEY123')

  const context = await browser.newContext({ ...PHONE, baseURL, serviceWorkers: 'allow' })
  await routeProviders(context, app.standIn)
  const other = drive(await context.newPage())
  const phone = await fakeBridge(other.page)
  await other.launch()
  await other.chooseBackup(`\uFEFF${file}\r\n`, 'backup.txt')
  await expect(other.sheet).toContainText('3 assets and 45 decisions')
  await other.confirm('Restore')
  await other.tap('Export')
  phone.faults['Share.share'] = 'Share canceled'
  const before = (await other.stored()).settings.lastBackupAt
  await other.tap('Back up journal')
  await expect.poll(() => phone.callsTo('Share.share')).toHaveLength(1)
  const [uri] = phone.callsTo('Share.share')[0].files
  expect((await other.stored()).settings.lastBackupAt).toBe(before)
  expect(await other.page.evaluate(() => navigator.serviceWorker.getRegistrations())).toEqual([])
  await context.close()

  await app.page.goto('/icon.svg')
  await wipeDatabase(app.page)
  await app.launch()
  await app.chooseBackup(phone.files.get(uri.replace('file:///', '')))
  await app.confirm('Restore')
  for (const record of records) expect(await app.record(record.asset.symbol)).toEqual(record)
})

test('a restore over a newer second copy survives a relaunch, and flags nothing', async ({
  app,
  page,
}) => {
  await fakeBridge(page)
  await app.launch([{ ...decided(armed([buy('9'), buy('8')]), ['missed']), revision: 30 }], EXPORT)
  await app.chooseBackup(backupOf([{ ...armed([buy('9'), buy('8')]), quote: quote('1') }]))
  await expect(app.sheet).toContainText(/Backup: 0 decisions, changed.*Mine: 1 decision, changed/s)
  await expect(app.button('Restore')).toBeDisabled()
  await app.choose('Use backup')
  await app.confirm('Restore')
  await page.goto('/icon.svg')
  await wipeDatabase(page)
  await page.goto('/#/asset/BTC')
  await expect(app.rung('Pending')).toHaveCount(2)
  await expect(app.rung('Last price')).toContainText('$1.00')
})

test('a disk that fills in mid-restore names what is done, and a second try finishes', async ({
  app,
  page,
  context,
}) => {
  await app.launch([], EXPORT)
  const other = drive(await context.newPage())
  await other.page.goto('/')
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype
    window.full = true
    IDBObjectStore.prototype.put = function (value, key) {
      if (window.full && key === 'asset-ETH') throw new DOMException('Full', 'QuotaExceededError')
      return put.call(this, value, key)
    }
  })
  await app.chooseBackup(backupOf(lived()))
  await app.tap('Restore')
  await expect(app.sheet.getByRole('alert')).toHaveText(/is full.*Restored so far: BTC\./)
  expect(Object.keys(await app.stored())).toEqual(['asset-BTC', 'settings'])
  await page.evaluate(() => (window.full = false))
  await app.confirm('Restore')
  await expect(page.getByRole('status')).toHaveText('Restored ETH, XRP.')
  await expect(other.card('XRP')).toBeVisible()
})

test('a browser killed in mid-restore leaves each asset old or new, and a second try finishes', async ({
  standIn,
  baseURL,
}) => {
  const records = lived()
  const own = armed([buy('1')], { symbol: 'ETH' })
  async function chooseAll(app) {
    await app.chooseBackup(backupOf(records))
    await app.choose('Use backup')
  }

  const first = await startKillable(standIn, baseURL)
  await first.launch([own], EXPORT)
  await first.page.evaluate(() => {
    const { put } = IDBObjectStore.prototype
    // Requests that never end keep the second asset's write from being committed.
    const holdOpen = (store) => (store.count().onsuccess = () => holdOpen(store))
    IDBObjectStore.prototype.put = function (value, key) {
      const request = put.call(this, value, key)
      if (key === 'asset-ETH') request.onsuccess = () => (window.isHeld = Boolean(holdOpen(this)))
      return request
    }
  })
  await chooseAll(first)
  await first.tap('Restore')
  await first.page.waitForFunction(() => window.isHeld)
  await first.kill()

  const second = await startKillable(standIn, baseURL)
  await second.page.goto(`/#${EXPORT.path}`)
  expect(await second.stored()).toEqual({
    ...byKey([records[0], own]),
    settings: expect.anything(),
  })
  await chooseAll(second)
  await second.confirm('Restore')
  expect(await second.stored()).toMatchObject(
    byKey(records.map((record) => ({ ...record, revision: expect.any(Number) }))),
  )
  await second.quit()
})

test('an unreadable record is named as left out, and a backup replaces it', async ({
  app,
  page,
}) => {
  await app.launch([], { raw: { 'asset-BTC': 'garbled' } })
  await app.tap('Use a backup')
  await app.at('Export')
  await expect(page.getByRole('alert')).toHaveText(/BTC cannot be read, and is left out/)
  await app.chooseBackup('asset,quote_currency\r\nBTC,USD', 'report.csv')
  await expect(page.getByText('Not restored. This is a report.')).toBeVisible()
  await app.chooseBackup(backupOf([armed([buy('1')])]))
  await app.choose('Use backup')
  await app.confirm('Restore')
  await app.back('Journal')
  await expect(app.card('BTC')).toContainText('Armed')
})

test('a browser is reminded after 30 days until it dismisses that, and a phone is not', async ({
  app,
  page,
}) => {
  const reminder = page.getByText('30 days with no backup')
  const old = decided(armed([buy('1')]), ['missed'], NOW - 31 * 86_400_000)
  await app.launch([old])
  await expect(reminder).toBeVisible()
  await app.tap('Dismiss')
  await expect(reminder).toHaveCount(0)
  await page.reload()
  await expect(app.card('BTC')).toBeVisible()
  await expect(reminder).toHaveCount(0)
  await fakeBridge(page)
  await app.launch([old], { revision: 9 })
  await expect(reminder).toHaveCount(0)
})
