import { readFileSync } from 'node:fs'
import Papa from 'papaparse'
import { expect, test } from '../support/app.js'
import { armed, buy, decided } from '../support/builders.js'
import { fakeBridge } from '../support/bridge.js'

// The app itself wrote the fixtures. They never change: every later release must open them.
const fixture = (name) => readFileSync(`tests/fixtures/${name}.json`, 'utf8')
const format1 = JSON.parse(fixture('format-1'))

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

const waysIn = (format) =>
  Object.entries({
    journal: (app) => app.launch([], { raw: JSON.parse(fixture(`format-${format}`)) }),
    async backup(app) {
      await app.launch()
      await app.chooseBackup(fixture(`format-${format}-backup`))
      await app.confirm('Restore')
    },
  })

for (const [way, open] of waysIn(2)) {
  test(`a format 2 ${way} opens whole`, async ({ app, page }) => {
    await open(app)
    await expect(page.getByRole('img', { name: 'Discipline: 50%' })).toBeVisible()
    await app.open('USDC.E')
    await expect(app.field('Holdings')).toHaveValue('1200000000.12345678')
    await app.back('Journal')
    await app.open('BTC')
    await expect(app.rung('Stop')).toContainText(/Pending.*Taken back .* was Followed/s)
    await expect(app.rung('Buy at or below')).toContainText(/Needs attention.*\$77,000.00/s)
    await app.fillDecision('Stop', 'Followed', { Amount: '0.1' })
    await expect(page.getByRole('switch', { name: 'Update holdings' })).toBeChecked()
    await app.tap('Close')
    await app.confirm('Discard')
    await app.back('Journal')

    await app.tap('Export')
    expect(Papa.parse(await app.download(), { header: true }).data).toMatchObject([
      {
        cycle_score: '50',
        level_note: 'First "third", größer',
        flagged_price: '84990.123456',
        executed_price: '84995.5',
        decision_note: "'=as planned\nsecond line 🙂",
      },
      { outcome: 'missed', away_price: '100500.25', earlier_outcomes: 'followed' },
      { outcome: 'did_not_apply', level_side: 'sell', level_trigger: 'at_or_below' },
      { outcome: 'did_not_apply', level_side: 'buy', level_trigger: 'at_or_above' },
      { cycle_number: '2', cycle_state: 'replaced', outcome: 'missed' },
    ])
  })
}

for (const [way, open] of waysIn(3)) {
  test(`a format 3 ${way} opens whole`, async ({ app }) => {
    await open(app)
    await expect(app.card('SOL')).toContainText('Not checked since Jan 1')
    await app.open('SOL')
    await expect(app.rung('Pending')).toContainText('Came within 0.2%: 24-hour low $140.21')
    await expect(app.rung('$145')).toContainText('24-hour low $140.21 on CoinGecko')
    await app.back('Journal')
    await app.open('BTC')
    await expect(app.rung('Waiting for entry')).toHaveCount(2)
    await expect(app.field('Holdings')).toHaveValue('0.60294117')
    await app.back('Journal')

    await app.tap('Export')
    expect(Papa.parse(await app.download(), { header: true }).data).toMatchObject([
      { level_amount: '0.00294117', level_value: '250', level_note: 'First "third", größer' },
      {
        missed_reason: 'acted_early',
        decision_note: "'=panic\nsecond line 🙂",
        earlier_outcomes: 'followed',
      },
      { outcome: 'did_not_apply' },
    ])
  })
}

for (const [way, open] of waysIn(4)) {
  test(`a format 4 ${way} opens whole`, async ({ app, page }) => {
    await open(app)
    await expect(app.card('BTC')).toContainText(way === 'journal' ? 'not saved' : /No levels yet$/)
    await app.open('ETH')
    await expect(page.getByText('Recorded sales exceed your holdings by 0.25 ETH')).toBeVisible()
    await expect(app.rung('Came within 0.3%')).toContainText('$2,800')
    await app.tap('Record decision', app.rung('$2,800'))
    await expect(app.field('Executed price')).toHaveValue(way === 'journal' ? '2,801' : '')
    await page.goto('/icon.svg')
    await page.goto('/#/export')
    expect(Papa.parse(await app.download(), { header: true }).data).toMatchObject([
      { cycle_state: 'replaced', level_value: '1450', away_price: '144.9941' },
      { missed_reason: 'acted_early', decision_note: "'=nervous\nsecond line 🙂" },
      { cycle_score: '50', executed_price: '156.8', earlier_outcomes: 'followed' },
      { asset: 'ETH', executed_amount: '0.25' },
    ])
  })
}

test('a Did not apply that release 1.1 stored with an amount offers no change of holdings', async ({
  app,
  page,
}) => {
  const record = decided(armed([buy('50000'), buy('1')]), ['did_not_apply'])
  record.cycle.decisions[0].amount = '0.2'
  await app.launch([record], { path: '/asset/BTC' })
  await app.tap('Correct')
  await expect(app.sheet.getByRole('radio', { name: 'Did not apply' })).toBeChecked()
  await expect(page.getByRole('switch', { name: 'Update holdings' })).toHaveCount(0)
})
