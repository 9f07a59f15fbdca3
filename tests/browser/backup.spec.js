import { readFileSync } from 'node:fs'
import { planVersion } from '../../src/helpers/journal/cycle.js'
import { drive, expect, SOURCES, test } from '../support/app.js'
import { fakeBridge } from '../support/bridge.js'
import { armed, backupOf, buy, decided, draft, NOW, priced, quote } from '../support/builders.js'
import { byKey, wipeDatabase } from '../support/database.js'
import { makeJournal } from '../support/journals.js'
import { startKillable } from '../support/killable.js'
import { IPHONE_AGENT, PHONE } from '../support/phone.js'
import { routeProviders } from '../support/servers.js'

const EXPORT = { path: '/export' }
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
  await expect(app.sheet).toContainText(/Mine.*1 decision.*Backup.*0 decisions/s)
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
  await expect(app.screen).toContainText('Last backup')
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

test('an unreadable record is named, and a backup replaces it', async ({ app, page }) => {
  await app.launch([], { raw: { 'asset-BTC': 'garbled' } })
  await app.tap('Use a backup')
  await app.at('Export')
  await expect(page.getByRole('alert')).toHaveText(/BTC cannot be read.*a backup keeps it as it is/)
  await app.chooseBackup('asset,quote_currency\r\nBTC,USD', 'report.csv')
  await expect(page.getByText('Not restored. This is a report.')).toBeVisible()
  await app.chooseBackup(backupOf([armed([buy('1')])]))
  await app.choose('Use backup')
  await app.confirm('Restore')
  await app.back('Journal')
  await expect(app.card('BTC')).toContainText('Armed')
})

test('the reminder comes after 30 days, and goes when it is dismissed', async ({ app, page }) => {
  const reminder = page.getByText('has not been backed up for 30 days')
  const notBackedUpSince = new Date(NOW - 31 * 86_400_000).toISOString()
  await app.launch([{ ...armed([buy('1')]), notBackedUpSince }])
  await expect(reminder).toBeVisible()
  await app.tap('Dismiss')
  await expect(reminder).toHaveCount(0)
  await page.reload()
  await expect(app.card('BTC')).toBeVisible()
  await app.loaded()
  await expect(reminder).toHaveCount(0)
})

test('the sheet names what Use backup would drop, and an asset can be left out', async ({
  app,
}) => {
  const before = armed([buy('9')], { holdings: '1' })
  const mine = priced({ ...before, asset: { ...before.asset, holdings: '2' } }, '8')
  const [eth, sol] = ['ETH', 'SOL'].map((symbol) => draft([], { symbol }))
  await app.launch([mine], EXPORT)
  await app.chooseBackup(
    backupOf([before, eth, sol, draft([], { symbol: 'ADA' })]).replace('Cardano', 'Cardanu'),
  )
  await expect(app.sheet.getByRole('alert')).toContainText('left out: ADA')
  await expect(app.sheet).toContainText(
    /Mine\s*2 BTC held\s*Cycle 1, Armed, 1 reached.*Backup\s*1 BTC held\s*Cycle 1, Armed\s*0.*Use backup replaces the whole of BTC/s,
  )
  await app.choose('Leave out', app.sheet.getByRole('radiogroup', { name: 'ETH' }))
  await app.confirm('Restore')
  expect(Object.keys(await app.stored())).toEqual(['asset-BTC', 'asset-SOL', 'settings'])
})

test('the sheet says that Use backup deletes kept typing too', async ({ app }) => {
  const record = draft([buy('1')])
  const unsavedPlan = { version: planVersion(record.cycle), waitForEntry: false, levels: [] }
  await app.launch([{ ...record, unsavedPlan }], EXPORT)
  await app.chooseBackup(backupOf([draft()]))
  await expect(app.sheet).toContainText('Your typing that is not saved goes too.')
})

test('a backup of 1.1 with one damaged asset says that the rest could not be verified', async ({
  app,
}) => {
  const old = readFileSync('tests/fixtures/format-2-backup.json', 'utf8')
  await app.launch()
  await app.chooseBackup(old.replace('85000', '85001').replace('1200000000', '1300000000'))
  await expect(app.sheet.getByRole('alert')).toContainText(/left out: BTC.*could not be verified/s)
})

test('a restore from the empty Dashboard is confirmed there', async ({ app, page }) => {
  await app.launch()
  await app.chooseBackup(backupOf([draft()]))
  await app.confirm('Restore')
  await expect(page.getByRole('status')).toHaveText('Restored BTC.')
  await expect(app.card('BTC')).toBeVisible()
  await app.open('BTC')
  await app.back('Journal')
  await expect(page.getByText('Restored BTC.')).toBeHidden()
})

test('with no prices, a journal that is cleared under the app is noticed and restored', async ({
  app,
  page,
}) => {
  const records = lived()
  await app.launch(records, EXPORT)
  await wipeDatabase(page)
  await app.chooseBackup(backupOf(records))
  await expect(page.getByText('storage lost BTC, ETH, XRP')).toBeVisible()
  await app.confirm('Restore')
  await expect(page.getByRole('alert')).toHaveCount(0)
  expect(Object.keys(await app.stored())).toEqual([
    'asset-BTC',
    'asset-ETH',
    'asset-XRP',
    'settings',
  ])
})

test('Android is asked whether the backup was kept, whatever its share sheet says', async ({
  app,
  page,
}) => {
  const phone = await fakeBridge(page)
  await app.launch([draft()], EXPORT)
  await app.tap('Back up journal')
  await app.confirm('No')
  await expect(app.screen).toContainText('No backup yet')
  phone.faults['Share.share'] = 'Share canceled'
  await app.tap('Back up journal')
  await app.confirm('Yes, I kept it')
  await expect(app.screen).toContainText('Last backup')
})

test('a browser’s share sheet gets the backup as text, and a cancelled share is no backup', async ({
  app,
  page,
}) => {
  await page.addInitScript(() => {
    navigator.canShare = ({ files }) => files[0].name.endsWith('.txt')
    navigator.share = async ({ files }) => {
      window.shared = await files[0].text()
      throw new DOMException('Cancelled', 'AbortError')
    }
  })
  await app.launch([draft()], EXPORT)
  await app.tap('Back up journal')
  await expect.poll(() => page.evaluate(() => window.shared)).toContain('bitcoin')
  await expect(page.getByRole('status')).toHaveCount(0)
  await app.loaded()
  expect((await app.stored()).settings.lastBackupAt).toBeNull()
})

test('every write asks for strict durability', async ({ app, page }) => {
  await app.launch([draft()], { path: '/asset/BTC' })
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype
    IDBObjectStore.prototype.put = function (...values) {
      window.durability = this.transaction.durability
      return put.apply(this, values)
    }
  })
  await app.field('Holdings').fill('3')
  await page.keyboard.press('Enter')
  await expect.poll(() => page.evaluate(() => window.durability)).toBe('strict')
})

test.describe('in a Safari tab', () => {
  test.use({ userAgent: IPHONE_AGENT })

  test('the first armed plan brings one notice', async ({ app, page }) => {
    const notice = app.screen.getByText('Add the app to your home screen')
    await app.launch([draft([buy('1')])], { path: '/asset/BTC', safariNoticeSeen: false })
    await expect(notice).toHaveCount(0)
    await app.tap('Edit plan')
    await app.arm()
    await expect(notice).toBeVisible()
    await app.tap('Dismiss')
    await expect(notice).toHaveCount(0)
    await page.reload()
    await app.at('BTC')
    await expect(notice).toHaveCount(0)
  })
})

test('a second backup of a day has a name of its own, and a near miss that is not stored yet', async ({
  app,
  clock,
  page,
}) => {
  app.standIn.mode = 'ok'
  await app.launch([armed([buy('50000')], { anchor: '51000' })])
  await expect(app.screen).toContainText('Prices checked up to')
  await app.tap('Export')
  async function backUp() {
    const [file] = await Promise.all([page.waitForEvent('download'), app.tap('Back up journal')])
    return {
      name: file.suggestedFilename(),
      ...JSON.parse(readFileSync(await file.path(), 'utf8')),
    }
  }
  const first = await backUp()
  app.standIn.prices.BTC = '50100'
  await clock.pass(61)
  await app.back('Journal')
  await expect(app.card('BTC')).toContainText('Came within 0.2%')
  await app.tap('Export')
  const second = await backUp()
  expect(second.name).toMatch(/^journal-backup-\d{4}-\d\d-\d\d-\d{6}\.json$/)
  expect(second.name).not.toBe(first.name)
  expect(Object.values(second.records[0].closest)).toMatchObject([{ price: '50100' }])
})
