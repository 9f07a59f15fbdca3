import Papa from 'papaparse'
import { expect, SOURCES, test } from '../support/app.js'
import { armed, buy, choice, decided } from '../support/builders.js'
import { makeJournal } from '../support/journals.js'

const EXPORT = { path: '/export' }
const decidedOn = (time, note, symbol = 'BTC') =>
  decided(armed([buy('1')], { symbol }), [choice('missed', { note })], Date.parse(time))

test.use({ timezoneId: 'Europe/Berlin' })

test('History draws the newest of 500 cycles, and more as it scrolls', async ({ app, page }) => {
  const { records } = makeJournal({ assets: 1, decisions: 500, perCycle: [1, 1] })
  await app.launch(records, { path: '/asset/BTC/history' })
  const cycles = page.getByRole('article').getByRole('heading')
  await expect(cycles.first()).toHaveText('Cycle 501')
  expect(await cycles.count()).toBeLessThan(10)
  await expect(async () => {
    await page
      .getByRole('article')
      .last()
      .evaluate((last) => last.scrollIntoView())
    await expect(cycles.nth(9)).toHaveText('Cycle 492', { timeout: 500 })
  }).toPass()
})

test('the CSV reads back as what was entered, and holds no key', async ({ app }) => {
  app.standIn.prices.PEPE = '0.0000084'
  await app.launch([], SOURCES['Alpha Vantage'])
  await app.addAsset('PEPE')
  await expect(app.screen).toContainText('$0.0000084')
  await app.addLevel('Buy', '0.0000085', { amount: '1200000000.12345678', note: '=1+1' })
  await app.addLevel('Buy', '0.00000001', { note: '-5% dip' })
  await app.arm('PEPE')
  const Note = 'half, "too early"\nnächstes Mal 🙂'
  await app.decide('$0.0000085', 'Followed', { 'Executed price': '0.000008412345678901', Note })
  await app.decide('$0.00000001', 'Missed', { Amount: '0.00000001' })
  await app.back('Journal')
  await app.tap('Export')
  const csv = await app.download()

  const time = expect.stringMatching(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\+0[12]:00$/)
  const { data, errors } = Papa.parse(csv, { header: true })
  expect(errors).toEqual([])
  expect(data).toEqual([
    {
      asset: 'PEPE',
      quote_currency: 'USD',
      cycle_number: '1',
      cycle_state: 'completed',
      cycle_score: '50',
      level_side: 'buy',
      level_price: '0.0000085',
      level_amount: '1200000000.12345678',
      level_note: "'=1+1",
      flagged_at: time,
      flagged_price: '0.0000084',
      flagged_source: 'Alpha Vantage',
      flagged_price_time: time,
      outcome: 'followed',
      executed_price: '0.000008412345678901',
      executed_amount: '',
      decision_note: Note,
      recorded_at: time,
      level_trigger: 'at_or_below',
      away_price: '',
      away_source: '',
      away_price_time: '',
      earlier_outcomes: '',
      corrected_at: '',
      missed_reason: '',
      level_value: '',
    },
    expect.objectContaining({ level_note: "'-5% dip", executed_amount: '0.00000001' }),
  ])
  expect(csv).toMatch(/^\uFEFF/)
  expect(csv).not.toContain('AVKEY123')
})

test('a report holds the chosen asset and days', async ({ app, page }) => {
  const records = [
    decidedOn('2027-03-01T00:30+01:00', 'first night'),
    decidedOn('2027-03-31T23:30+02:00', 'last night', 'ETH'),
    decidedOn('2027-04-01T00:30+02:00', 'April', 'SOL'),
  ]
  await app.launch(records, EXPORT)
  await page.getByLabel('From').fill('2027-03-01')
  await page.getByLabel('To', { exact: true }).fill('2027-03-31')
  await expect(page.getByRole('radio', { name: 'Spreadsheet' })).toHaveCount(0)
  await app.choose('Plain text')
  const notes = async () => (await app.download()).match(/first night|last night|April/g)
  expect(await notes()).toEqual(['first night', 'last night'])
  await page.getByLabel('Assets').selectOption('ETH')
  expect(await notes()).toEqual(['last night'])
})

test('a reversed, empty or half-typed range gets a message and no file', async ({ app, page }) => {
  const files = []
  page.on('download', (file) => files.push(file))
  await app.launch([decidedOn('2027-03-05T12:00Z', null)], EXPORT)
  const refusal = async (words) => {
    await app.tap('Export report')
    await expect(page.getByRole('alert')).toContainText(words)
  }
  await page.getByLabel('From').pressSequentially('03')
  await refusal('incomplete')
  await page.getByLabel('From').fill('2027-03-06')
  await refusal('No decisions were recorded in this range.')
  await page.getByLabel('To', { exact: true }).fill('2027-03-01')
  await expect(page.getByRole('alert')).toHaveCount(0)
  await refusal('The From date is after the To date.')
  expect(files).toEqual([])
})

test('a browser that shares files gets one, and cancelling is no error', async ({ app, page }) => {
  await page.addInitScript(() => {
    navigator.canShare = () => true
    navigator.share = async ({ files }) => {
      window.shared = files[0].type
      throw new DOMException('Cancelled', 'AbortError')
    }
  })
  await app.launch([decidedOn('2027-03-05T12:00Z', null)], EXPORT)
  await app.tap('Export report')
  await expect.poll(() => page.evaluate(() => window.shared)).toBe('text/csv')
  await expect(page.locator('[role=alert], [role=status]')).toHaveCount(0)
})

test('an open tab keeps every screen and report after its files are gone', async ({
  app,
  page,
}) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await app.launch([decidedOn('2027-03-05T12:00Z', 'kept')])
  await app.loaded()
  await page.route('**/assets/*', (route) => route.fulfill({ status: 404 }))
  await app.open('BTC')
  await app.back('Journal')
  await app.tap('Export')
  expect(await app.download()).toContain('kept')
})

test('Help states the limits, and copes with no store or share sheet', async ({ app, page }) => {
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write'])
  await page.addInitScript(() => delete Navigator.prototype.share)
  await app.launch([], { path: '/help' })
  for (const words of ['IP address', 'A quiet panel', 'not profit', 'guarantees nothing']) {
    await expect(page.getByText(words).last()).toBeVisible()
  }
  await page.getByText('Saved data').click()
  await expect(page.getByText('backups can hold the journal')).toBeVisible()
  await app.tap('Open store page')
  await expect(page.getByRole('status')).toHaveText('This build has no store listing.')
  await app.tap('Privacy policy')
  await expect(page.getByRole('status')).toHaveText('This build has no link to its privacy policy.')
  await app.tap('Share the app')
  await expect(page.getByRole('status')).toContainText('copied')
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /^Crypto Trading Journal/,
  )
})

test('a refusal at the fold is scrolled into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 })
  await app.launch([armed([buy('1')])], { path: '/export' })
  await app.button('Export report').evaluate((button) => button.scrollIntoView({ block: 'end' }))
  await app.tap('Export report')
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 })
})
