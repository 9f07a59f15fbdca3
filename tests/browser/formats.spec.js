import { readFileSync } from 'node:fs'
import Papa from 'papaparse'
import { expect, test } from '../support/app.js'
import { fakeBridge } from '../support/bridge.js'

// The app itself wrote this fixture. It never changes: every later release must open it.
const format1 = JSON.parse(readFileSync('tests/fixtures/format-1.json', 'utf8'))

test.beforeEach(({ standIn }) => (standIn.mode = 'hang'))

test('a format 1 journal opens whole, and takes a decision', async ({ app, page }) => {
  await app.launch([], { raw: format1 })
  await expect(page.getByRole('img', { name: 'Discipline: 50%' })).toBeVisible()
  await expect(app.card('BTC')).toContainText(/\$70,000.00.*Armed.*Needs attention/s)
  await expect(app.card('PEPE')).toContainText(/€0.0000089.*Draft.*€0.0000085/s)
  await expect.poll(() => app.standIn.requests[0]?.url()).toMatch(/apikey=MADEUPKEY$/)
  await app.open('PEPE')
  await expect(app.field('Holdings')).toHaveValue('1200000000.12345678')
  await app.back('Journal')
  await app.open('BTC')
  await app.decide('Needs attention', 'Missed')
  await app.back('Journal')

  await app.tap('Export')
  expect(Papa.parse(await app.download(), { header: true }).data).toMatchObject([
    {
      cycle_state: 'completed',
      level_price: '85000',
      level_note: 'First "third", größer',
      flagged_price: '84990.123456',
      executed_price: '84995.5',
      decision_note: "'=as planned\nsecond line",
    },
    { cycle_score: '50', outcome: 'missed' },
    { cycle_state: 'replaced', outcome: 'followed' },
    { cycle_state: 'armed', flagged_price: '70000', outcome: 'missed' },
  ])
})

test('format 1 copies on a phone restore an empty database', async ({ app, page }) => {
  const { files } = await fakeBridge(page)
  for (const [key, record] of Object.entries(format1)) {
    files.set(`LIBRARY/journal/${key}.${record.revision}.json`, JSON.stringify(record))
  }
  await page.goto('/')
  await expect(page.getByText('1 of 2 followed')).toBeVisible()
  await expect(app.card('PEPE')).toContainText('Draft')
})
