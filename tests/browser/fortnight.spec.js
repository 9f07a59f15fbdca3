import { DAY, HOUR } from '../../src/helpers/values/time.js'
import { expect, test } from '../support/app.js'
import { armed, buy } from '../support/builders.js'

const NO_STOP = 'No Stop is watched'

test('a swing trader’s fortnight is told as it happened', async ({ app, clock, page }) => {
  test.slow()
  // The ledger: SOL's true price from each time on, and the exchange's trades.
  const path = [[0, 150]]
  const trades = []
  const held = () => trades.reduce((sum, { coins }) => sum + coins, 0)
  app.standIn.prices.SOL = '150'
  app.standIn.path = (symbol, time) =>
    symbol === 'SOL' ? path.findLast(([from]) => from <= time)[1] : 3000

  /** Leaves the app for some days. Each move is a price from so many hours after leaving. */
  async function away(days, ...moves) {
    await app.show('hidden')
    const times = moves.map(([hours, price]) => [clock.now() + hours * HOUR, price])
    path.push(...times)
    await clock.pass((days * DAY) / 1000)
    await app.show('visible')
    return times.map(([time]) => time)
  }
  async function expectMark(index, crossedAt) {
    const markedAt = async () => {
      const mark = (await app.record('SOL')).cycle.levels[index].reachedAway
      return mark && !mark.fromRange ? Date.parse(mark.providerTime) - crossedAt : Infinity
    }
    await expect.poll(markedAt).toBeLessThanOrEqual(HOUR)
    expect(await markedAt()).toBeGreaterThanOrEqual(0)
  }
  const expectHoldings = () => expect(app.field('Holdings')).toHaveValue(`${held()}`)
  async function keepPrices() {
    await app.tap('New cycle')
    await app.choose('Keep prices')
    await app.read()
    await app.startCycle('SOL')
  }

  await app.launch([armed([buy('2000')], { symbol: 'ETH', anchor: '3000' })], {
    keys: { coinGecko: 'CG-key', alphaVantage: '' },
  })
  await app.addAsset('SOL')
  await app.addLevel('Breakout', '160', { amount: '10' })
  await app.addLevel('Stop', '135')
  await app.addLevel('Sell', '180')
  await app.arm('SOL')

  await test.step('the Stop comes before the Breakout', async () => {
    const [dip] = await away(2, [10, 133], [20, 150])
    await expectMark(1, dip)
    await app.decide('$135', 'Did not apply')
    await expect(app.screen).not.toContainText(NO_STOP)
  })

  await test.step('the Breakout fills, and a second try watches the Stop', async () => {
    const [rise] = await away(2, [30, 161])
    trades.push({ coins: 10, outcome: 'followed' })
    await expectMark(0, rise)
    await app.tap('Record decision', app.rung('$160'))
    await app.tap('As planned')
    await expect(app.sheet).toContainText(`After this: ${NO_STOP} · 10 SOL held`)
    await app.confirm('Save decision')
    await expectHoldings()
    await keepPrices()
    await app.arm('SOL')
    await expect(app.rung('at or')).toContainText([/Pending.*\$180/, /Pending.*\$135/])
  })

  await test.step('the Stop is raised', async () => {
    await away(3, [20, 168])
    await keepPrices()
    await app.field('Price', app.level(1)).fill('150')
    await app.arm('SOL')
    await expect(app.screen).not.toContainText(NO_STOP)
  })

  await test.step('the next move is cut off', async () => {
    await away(2, [5, 174])
    await keepPrices()
    await app.field('Price', app.level(1)).fill('162')
    await app.show('hidden')
    await expect.poll(async () => (await app.record('SOL')).unsavedPlan).not.toBeNull()
    page.on('dialog', (dialog) => dialog.accept())
    await page.goto('/icon.svg')
    await clock.pass(DAY / 1000)
    await page.goto('/')
    await expect(app.card('SOL')).toContainText(`${NO_STOP} · 10 SOL held`)
    await app.open('SOL')
    await app.tap('Review and arm')
    await expect(app.field('Price', app.level(1))).toHaveValue('162')
    await app.arm('SOL')
  })

  await test.step('half is sold early', async () => {
    await away(3, [40, 171])
    trades.push({ coins: -5, outcome: 'missed' })
    await app.decide('$180', 'Missed', { 'Executed price': '171', Amount: '5' })
    await expectHoldings()
    await expect(app.rung('$162')).toContainText('Pending')
  })

  await test.step('the Stop is reached overnight, while the app rests on ETH', async () => {
    await app.back('Journal')
    await app.open('ETH')
    const [fall] = await away(0.4, [4, 158], [6, 166])
    await app.tap('SOL reached its Stop $162')
    await app.at('SOL')
    await expectMark(0, fall)
    trades.push({ coins: -5, outcome: 'followed' })
    await app.asPlanned('$162', 'All 5 SOL')
    await expectHoldings()
    await expect(app.screen).toContainText('Score 50%')
  })

  await app.back('Journal')
  await expect(app.card('SOL')).not.toContainText(NO_STOP)
  await app.tap('Export')
  const [head, ...rows] = (await app.download()).split('\r\n').map((line) => line.split(','))
  const cell = (row, name) => row[head.indexOf(name)]
  expect(
    rows
      .filter((row) => cell(row, 'executed_amount'))
      .map((row) => ({
        coins: cell(row, 'executed_amount') * (cell(row, 'level_side') === 'buy' ? 1 : -1),
        outcome: cell(row, 'outcome'),
      })),
  ).toEqual(trades)
})
