import { HOUR } from '../../src/helpers/values/time.js'
import { expect, test } from '../support/app.js'
import {
  armed,
  arming,
  buy,
  choice,
  decided,
  draft,
  NOW,
  priced,
  renewed,
  sell,
  stop,
} from '../support/builders.js'

const DETAIL = { path: '/asset/BTC' }
const ring = (app, score) =>
  app.page.getByRole('img', { name: `Discipline: ${score}`, exact: true })

async function moveTo(app, clock, price) {
  app.standIn.prices.BTC = price
  await clock.pass(60)
}

test('an honest swing trade scores 100', async ({ app, clock }) => {
  await app.launch([draft([], { holdings: '0.1' })], { path: '/asset/BTC/plan' })
  await app.addLevel('Buy', '50000', { amount: '0.2' })
  await app.addLevel('Stop', '47000', { amount: '0.2' })
  await app.addLevel('Sell', '56000', { amount: '0.2' })
  await app.arm()
  await expect(app.rung('$47,000')).toContainText(/Stop: sell at or below.*Pending.*7.8% to go/s)

  for (const [price, level, holdings] of [
    ['49900', '$50,000', '0.3'],
    ['56100', '$56,000', '0.1'],
  ]) {
    await moveTo(app, clock, price)
    await expect(app.rung('Needs attention')).toContainText(level)
    await app.tap('Record decision', app.rung('Needs attention'))
    await app.tap('As planned')
    await app.confirm('Save decision')
    await expect(app.field('Holdings')).toHaveValue(holdings)
    await expect(app.rung('Followed').first()).toContainText(`0.2 BTC at ${level}`)
  }
  await app.tap('Finish cycle')
  await app.confirm('Finish and score')
  await expect(app.screen).toContainText('Score 100% · 2 of 2 followed')
  await expect(app.rung('$47,000')).toContainText('Did not apply')
})

test('a ladder with unreached levels is led through its answers to 75', async ({ app }) => {
  const prices = [49, 48, 47, 46, 40, 39, 38, 37].map((thousands) => buy(`${thousands}000`))
  app.standIn.prices.BTC = '45500'
  await app.launch([armed(prices)], DETAIL)
  await expect(app.rung('Needs attention')).toHaveCount(4)
  await app.tap('New cycle')
  await expect(app.sheet.getByRole('alert')).toContainText('4 reached levels with no answer')
  await app.tap('Finish cycle', app.sheet)
  for (const outcome of ['Followed', 'Followed', 'Missed', 'Followed']) {
    await expect(app.button('Finish and score')).toBeDisabled()
    await app.button('Record decision', app.sheet).first().click()
    await app.choose(outcome, app.sheet)
    await app.confirm('Save decision')
  }
  await app.confirm('Finish and score')
  await expect(app.sheet).toContainText('Cycle 1: Score 75% · 3 of 4 followed')
  await app.read()
  await app.startCycle()
})

test('a level flagged while the Finish sheet is open needs its answer', async ({ app, clock }) => {
  await app.launch([armed([buy('50000'), sell('60000')])], DETAIL)
  await expect(app.screen).toContainText('Prices checked up to')
  await app.tap('Finish cycle')
  await expect(app.button('Finish and score')).toBeEnabled()
  await moveTo(app, clock, '49000')
  await expect(app.button('Finish and score')).toBeDisabled()
  await app.button('Record decision', app.sheet).first().click()
  await app.choose('Did not apply')
  await app.tap('Save decision')
  await expect(app.field('Note')).toHaveAccessibleDescription(/Note why it did not apply/)
  await app.field('Note').fill('Already bought')
  await app.confirm('Save decision')
  await app.confirm('Finish and score')
  await expect(app.screen).toContainText('Nothing to score')
})

test('a decision is corrected and taken back, with the earlier answers in sight', async ({
  app,
}) => {
  await app.launch([decided(armed([buy('50000')]), ['missed'])], DETAIL)
  await app.tap('Correct')
  await app.choose('Followed')
  await app.confirm('Save decision')
  await expect(app.screen).toContainText(/Score 100%.*Corrected \w+ \d+, was Missed/s)
  await app.tap('Correct')
  await app.confirm('Take back')
  await expect(app.screen).toContainText(/Armed.*Pending.*Taken back .* was Followed/s)
  await app.rung('$50,000').getByRole('button', { expanded: false }).click()
  await expect(app.rung('$50,000')).toContainText(/Taken back .* was Followed.*was Missed/s)
})

test('History shows every level, and corrects an earlier cycle', async ({ app, page }) => {
  const first = renewed(
    decided(armed([buy('1'), buy('2'), stop('52000')]), ['followed', 'missed', 'missed']),
  )
  await app.launch([decided(arming(first), ['followed', 'followed'])], DETAIL)
  await expect(app.rung('$52,000')).toContainText('Needs attention')
  await app.tap('New cycle')
  await app.startCycle()
  await app.back('BTC')
  await app.tap('History')
  const cycle = (number) => page.getByRole('article', { name: `Cycle ${number}` })
  await expect(cycle(2).getByRole('listitem')).toHaveText([
    /Stop \$52,000\s*Needs attention/,
    /Followed/,
    /Followed/,
  ])
  await expect(page.getByText('Recorded')).toHaveCount(0)
  await cycle(1)
    .getByRole('button', { name: /Buy \$2/ })
    .click()
  await app.tap('Correct')
  await expect(app.button('Take back')).toHaveCount(0)
  await app.choose('Followed')
  await app.confirm('Save decision')
  await expect(cycle(1)).toContainText(/Score 67%.*was Missed/s)
  await page.goto('/')
  await expect(ring(app, '67%')).toBeVisible()
})

test('Review counts every decision, in the device’s calendar', async ({ app, page }) => {
  const on = (time, level, made, symbol) =>
    renewed(decided(armed([level], { symbol }), [made], Date.parse(time)))
  await app.launch([
    on('2026-03-01T03:00Z', buy('1'), choice('missed', { note: 'Asleep' }), 'BTC'),
    on('2026-03-01T06:00Z', stop('2'), choice('missed', { note: 'Hoped' }), 'ETH'),
    on('2026-03-09T06:00Z', stop('3'), 'followed', 'SOL'),
    on('2026-04-09T06:00Z', sell('4'), 'did_not_apply', 'ADA'),
    decided(armed([buy('5'), buy('6')], { symbol: 'DOT' }), ['missed']),
  ])
  const { x, y } = await ring(app, '33%').boundingBox()
  await page.touchscreen.tap(x + 20, y + 20)
  await app.at('Review')
  const rows = (name) => page.getByRole('region', { name }).getByRole('listitem')
  await expect(rows('By month')).toHaveText([
    /0 of 1/,
    /Mar 2026\s*1 of 2 followed\s*50%/,
    /Feb 2026\s*0 of 1/,
  ])
  await expect(rows('By kind')).toHaveText([/Buy\s*0 of 2/, /Stop\s*1 of 2/])
  await expect(rows('By asset')).toHaveText([/BTC/, /DOT/, /ETH/, /SOL\s*1 of 1/])
  await expect(rows('Latest misses')).toHaveText([/DOT/, /ETH · Stop \$2.*Hoped/, /BTC.*Asleep/])
  await expect(rows('Latest misses').last()).toBeInViewport({ ratio: 1 })
})

test('a level that a new cycle left unanswered takes its decision in History, and Review counts it', async ({
  app,
  page,
}) => {
  await app.launch(
    [renewed(priced(armed([stop('52000'), sell('60000')], { holdings: '1' }), '51500'))],
    { path: '/asset/BTC/history' },
  )
  const first = page.getByRole('article', { name: 'Cycle 1' })
  await app.tap('Record decision', first)
  await app.choose('Missed')
  await app.confirm('Save decision')
  await expect(first).toContainText(/Replaced\s*No score · 1 of 2 decided/)
  await page.goto('/#/review')
  await expect(app.screen).toContainText('In all, 0 of 1.')
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Discipline',
    'Misses by reason',
    'Latest misses',
    'By month',
  ])
  await page.goto('/#/asset/BTC/history')
  await first.getByRole('button', { name: /Missed/ }).click()
  await app.tap('Correct')
  await app.confirm('Take back')
  await expect(first).toContainText('Needs attention')
})

test('a cycle of only Did not apply has nothing to score yet', async ({ app }) => {
  await app.launch([renewed(decided(armed([buy('1')]), ['did_not_apply']))])
  await expect(app.screen).toContainText('Nothing to score yet')
  await app.tap('Review')
  await app.at('Review')
  await expect(app.screen).toContainText('Nothing to score yet. Each level')
  await expect(app.screen).not.toContainText('Complete a cycle')
})

test('Finish cycle leads to a Buy before the Sell that followed it, and holdings end at 0', async ({
  app,
}) => {
  app.standIn.prices.BTC = '150'
  app.standIn.spikes.push(
    { symbol: 'BTC', time: NOW - 5 * HOUR, price: 144 },
    { symbol: 'BTC', time: NOW - 2 * HOUR, price: 161 },
  )
  await app.launch(
    [armed([sell('160', { amount: '10' }), buy('145', { amount: '10' })], { at: NOW - 8 * HOUR })],
    DETAIL,
  )
  await expect(app.rung('Reached while away')).toHaveCount(2)
  await app.tap('Finish cycle')
  for (const change of ['0 → 10 BTC', '10 → 0 BTC']) {
    await app.button('Record decision', app.sheet).first().click()
    await app.tap('As planned')
    await expect(app.sheet).toContainText(change)
    await app.confirm('Save decision')
  }
  await expect(app.screen).toContainText('Score 100%')
  expect((await app.record()).asset.holdings).toBe('0')
})
