import { HOUR } from '../../src/helpers/values/time.js'
import { expect, test } from '../support/app.js'
import { armed, breakout, buy, NOW, priced, sell, stop } from '../support/builders.js'

const DETAIL = { path: '/asset/SOL' }
const LINE = 'No Stop is watched'
const sol = (levels, more) => armed(levels, { symbol: 'SOL', anchor: '150', sortOrder: 3, ...more })
const plan = (more) =>
  sol([breakout('160'), stop('135'), sell('180')], { waitForEntry: true, ...more })
const leaveOut = (app) => app.sheet.getByRole('switch', { name: 'Leave out followed levels' })

test.beforeEach(({ standIn }) => void (standIn.prices.SOL = '150'))

async function moveTo(app, clock, price) {
  app.standIn.prices.SOL = price
  await clock.pass(61)
  await expect(app.rung('Current price')).toContainText(price)
}

test('a Stop that is raised through Finish cycle is watched, with no amounts too', async ({
  app,
  clock,
}) => {
  await app.launch([plan()], DETAIL)
  await app.asPlanned('$160')
  await moveTo(app, clock, '158')
  await app.tap('New cycle')
  await app.choose('Keep prices')
  await app.tap('Finish cycle', app.sheet)
  await expect(app.sheet).toContainText(`After this: ${LINE} · you followed an entry`)
  await app.confirm('Finish and score')
  await expect(leaveOut(app)).toBeChecked()
  await app.read()
  await app.startCycle('SOL')
  await app.field('Price', app.level(1)).fill('145')
  await app.arm('SOL')
  await moveTo(app, clock, '140')
  await expect(app.rung('$145')).toContainText('Needs attention')
})

test('one switch brings the followed levels back', async ({ app }) => {
  await app.launch([plan()], DETAIL)
  await app.asPlanned('$160')
  await app.asPlanned('$180')
  await app.tap('New cycle')
  await app.choose('Keep prices')
  await expect(app.sheet.getByRole('listitem')).toHaveText([/\$135/])
  await leaveOut(app).uncheck()
  await expect(app.sheet.getByRole('listitem')).toHaveText([/\$180/, /\$160/, /\$135/])
  await app.startCycle('SOL')
  await expect(app.page.getByRole('switch', { name: 'Wait for entry' })).not.toBeChecked()
})

test('holdings that are typed after arming end the wait', async ({ app, clock, page }) => {
  await app.launch([plan()], DETAIL)
  await app.field('Holdings').fill('10')
  await page.keyboard.press('Enter')
  await expect(app.rung('$135')).toContainText('Pending')
  await moveTo(app, clock, '120')
  await expect(app.rung('$135')).toContainText('Needs attention')
})

test('an entry that filled at its near miss has its Stop checked from then', async ({ app }) => {
  app.standIn.path = (_, time) => (Math.abs(time - (NOW - 3 * HOUR)) < HOUR ? 128 : 150)
  app.standIn.spikes.push({ symbol: 'SOL', time: NOW - 5 * HOUR, price: 159.8 })
  await app.launch([plan({ at: NOW - 8 * HOUR })], DETAIL)
  await expect(app.rung('$160')).toContainText('Came within 0.2%')
  await app.asPlanned('$160')
  await expect(app.rung('$135')).toContainText('Reached while away')
})

test('a panic sale warns first, and its card then stands after those that need an answer', async ({
  app,
}) => {
  const others = [armed([buy('1')]), priced(armed([buy('3100')], { symbol: 'ETH' }), '3000')]
  await app.launch([...others, sol([stop('135'), sell('180')], { holdings: '10' })])
  await app.open('SOL')
  await app.fillDecision('$135', 'Missed', { Amount: '5' })
  await expect(app.sheet.getByText(`After this: ${LINE} · 5 SOL held`)).toBeInViewport()
  await app.confirm('Save decision')
  await expect(app.screen).toContainText(/5 SOL held\s*Arm a Stop below the price/)
  await app.back('Journal')
  await expect(app.screen.locator('a.leaf')).toHaveText([
    /^ETH/,
    RegExp(`^SOL.*${LINE} · 5 SOL held`),
    /^BTC/,
  ])
})

test('a Draft that was left before arming says so, and leads to Arm', async ({ app }) => {
  await app.launch([sol([stop('135')], { holdings: '10' })])
  await app.open('SOL')
  await app.tap('New cycle')
  await app.read()
  await app.startCycle('SOL')
  await app.back('SOL')
  await app.back('Journal')
  await expect(app.card('SOL')).toContainText(`${LINE} · 10 SOL held`)
  await app.open('SOL')
  await app.tap('Review and arm')
  await app.at('SOL plan')
  await app.arm('SOL')
  await expect(app.screen).not.toContainText(LINE)
})

test('coins that a won trade leaves bring the line at Finish cycle, and typing 0 clears it', async ({
  app,
  page,
}) => {
  await app.launch(
    [sol([stop('135', { amount: '10' }), sell('165', { amount: '5' })], { holdings: '10' })],
    DETAIL,
  )
  await app.asPlanned('$165')
  await app.tap('Finish cycle')
  await expect(app.sheet).toContainText(`After this: ${LINE} · 5 SOL held`)
  await app.confirm('Finish and score')
  await expect(app.screen).toContainText(`${LINE} · 5 SOL held`)
  await app.field('Holdings').fill('0')
  await page.keyboard.press('Enter')
  await expect(app.screen).not.toContainText(LINE)
})

test('a Stop that is Followed for half warns first, and Watch a Stop again keeps it', async ({
  app,
  clock,
}) => {
  await app.launch([sol([stop('135'), sell('180')], { holdings: '10' })], DETAIL)
  await moveTo(app, clock, '110')
  await app.fillDecision('$135', 'Followed', { Amount: '5' })
  await expect(app.sheet).toContainText(`After this: ${LINE} · 5 SOL held`)
  await app.confirm('Save decision')
  await app.tap('Watch a Stop again')
  await expect(app.sheet.getByRole('listitem')).toHaveText([/\$180/, /\$135/])
  await expect(leaveOut(app)).toHaveCount(0)
  await app.startCycle('SOL')
  await app.field('Price', app.level(1)).fill('100')
  await app.arm('SOL')
  await expect(app.screen).not.toContainText(LINE)
})

test('the remedy for a waiting Stop that the price has passed does not lower it', async ({
  app,
}) => {
  app.standIn.prices.SOL = '128'
  await app.launch([plan({ holdings: '10' })], DETAIL)
  await app.tap('Watch a Stop again')
  await expect(app.sheet.getByRole('radio', { checked: true })).toHaveAccessibleName('Keep prices')
  await app.startCycle('SOL')
  await app.page.getByRole('switch', { name: 'Wait for entry' }).check()
  await app.tap('Arm')
  await expect(app.sheet).toContainText('Already reached: Stop: sell at or below $135.')
})
