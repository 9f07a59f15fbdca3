import { expect, test } from '../support/app.js'
import { armed, buy, decided, draft, priced, sell, stop } from '../support/builders.js'

const DETAIL = { path: '/asset/SOL' }
const ten = { amount: '10' }
const swing = () =>
  armed([buy('145', ten), stop('135', ten), sell('160', ten)], {
    symbol: 'SOL',
    anchor: '150',
    waitForEntry: true,
  })

test.beforeEach(({ standIn }) => void Object.assign(standIn.prices, { SOL: '150', ETH: '3000' }))

async function moveTo(app, clock, price) {
  app.standIn.prices.SOL = price
  await clock.pass(61)
  await expect(app.rung('Current price')).toContainText(price)
}

test('a Stop that is raised after the entry flags, and the filled Buy stays behind', async ({
  app,
  clock,
}) => {
  await app.launch([swing()], DETAIL)
  await app.asPlanned('$145')
  await app.tap('New cycle')
  await app.choose('Keep prices')
  await expect(
    app.sheet.getByRole('switch', { name: 'Leave out followed levels', checked: true }),
  ).toHaveAccessibleDescription('You followed Buy $145. A Stop is always kept.')
  await app.startCycle('SOL')
  await app.field('Price', app.level(1)).fill('149')
  await app.arm('SOL')
  await moveTo(app, clock, '148')
  await expect(app.rung('at or')).toContainText([/Pending.*\$160/, /Needs attention.*\$149/])
})

test('a plan that is copied to a held coin is watched, and turning the wait on warns', async ({
  app,
  page,
}) => {
  await app.launch([swing(), draft([], { symbol: 'ETH', holdings: '2' })], {
    path: '/asset/ETH/plan',
  })
  await app.tap('Copy plan')
  await app.sheet.getByRole('button', { name: /^SOL / }).click()
  const wait = page.getByRole('switch', { name: 'Wait for entry' })
  await expect(wait).not.toBeChecked()
  await wait.check()
  await app.tap('Arm')
  await expect(app.sheet.getByRole('alert')).toHaveText(
    'You hold 2 ETH. The Stop and Sell levels are not watched until a Buy is reached.',
  )
})

test('after a stop-out, a reached Sell takes Did not apply with no note', async ({
  app,
  clock,
}) => {
  await app.launch([swing()], DETAIL)
  await moveTo(app, clock, '130')
  await app.asPlanned('$145')
  await app.asPlanned('$135')
  await moveTo(app, clock, '161')
  await app.decide('$160', 'Did not apply')
  await expect(app.screen).toContainText('Score 100%')
  await expect(app.field('Holdings')).toHaveValue('0')
})

test('an entry that is recorded with the clock three hours ahead counts from the provider’s time', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: Date.now() + 3 * 3_600_000 })
  await app.launch([swing()], DETAIL)
  await expect(app.chip).toHaveText('Stale')
  await app.decide('$145', 'Followed')
  expect(Math.abs(Date.parse((await app.record('SOL')).cycle.enteredAt) - Date.now())).toBeLessThan(
    60_000,
  )
})

test.describe('on a level of $500 at 2500', () => {
  const record = () =>
    armed([buy('2500', { amount: '0.2', value: '500' }), buy('1')], { symbol: 'ETH' })
  const holdings = async (app) => (await app.record('ETH')).asset.holdings
  test.beforeEach(({ app }) => app.launch([record()], { path: '/asset/ETH' }))

  for (const [Amount, coins] of [
    ['250', '0.1'],
    ['$250', '0.1'],
    ['0.3 ETH', '0.3'],
  ]) {
    test(`an amount of ${Amount} is ${coins} ETH`, async ({ app }) => {
      await app.decide('$2,500', 'Followed', { Amount })
      expect(await holdings(app)).toBe(coins)
    })
  }

  test('the money buys more at a lower price, and its coins follow a corrected one', async ({
    app,
  }) => {
    await app.tap('Record decision', app.rung('$2,500'))
    await app.tap('As planned')
    await app.field('Executed price').fill('2400')
    await expect(app.field('Amount')).toHaveAccessibleDescription('$500 = 0.20833333 ETH')
    await app.confirm('Save decision')
    expect(await holdings(app)).toBe('0.20833333')
    await app.tap('Correct')
    await expect(app.field('Amount \\(USD')).toHaveValue('500')
    await app.field('Executed price').fill('2500')
    await app.answerHoldings('Save decision', 'Change to 0.2 ETH')
    expect(await holdings(app)).toBe('0.2')
  })

  test('the plan’s own figures leave with Followed, and come back with it', async ({ app }) => {
    await app.tap('Record decision', app.rung('$2,500'))
    await app.tap('As planned')
    await app.choose('Missed')
    await expect(app.field('Amount')).toHaveValue('')
    await app.choose('Did not apply')
    await app.choose('Followed')
    await expect(app.field('Amount')).toHaveValue('500')
    await expect(app.field('Executed price')).toHaveValue('2500')
  })
})

test('the planned amount at another price is a trade, and stays when it is corrected to Missed', async ({
  app,
}) => {
  await app.launch([armed([buy('90', { amount: '1' })], { symbol: 'SOL' })], DETAIL)
  await app.decide('$90', 'Followed', { 'Executed price': '97', Amount: '1' })
  await app.tap('Correct')
  await app.choose('Missed')
  await app.confirm('Save decision')
  expect(await app.record('SOL')).toMatchObject({
    asset: { holdings: '1' },
    cycle: { decisions: [{ outcome: 'missed', executedPrice: '97', amount: '1' }] },
  })
})

test.describe('New cycle', () => {
  const way = (app) => app.sheet.getByRole('radio', { checked: true })

  test('warns while time away is unchecked', async ({ app }) => {
    app.standIn.mode = ({ pathname }) => (pathname.includes('chart') ? 'drop' : 'ok')
    await app.launch([swing()], DETAIL)
    await app.tap('New cycle')
    await expect(app.sheet).toContainText(
      'CoinGecko sent no history. A level may have been reached.',
    )
  })

  test('says first that a Draft’s kept typing would go, as Asset Detail shows that it is there', async ({
    app,
    page,
  }) => {
    await app.launch([draft([buy('145')], { symbol: 'SOL' })], { path: '/asset/SOL/plan' })
    await app.field('Price').fill('140')
    await app.show('hidden')
    await expect.poll(async () => (await app.record('SOL')).unsavedPlan).not.toBeNull()
    await page.goto('/icon.svg')
    await page.goto('/#/asset/SOL')
    await expect(app.screen).toContainText('The plan has edits that are not saved.')
    await app.tap('New cycle')
    await expect(app.sheet.getByRole('alert')).toContainText('A new cycle deletes them.')
  })

  test('keeps the choice of Keep prices through Finish cycle', async ({ app }) => {
    await app.launch([swing()], DETAIL)
    await expect(app.chip).toHaveText('Live')
    await app.tap('New cycle')
    await app.choose('Keep prices')
    await app.tap('Finish cycle', app.sheet)
    await app.confirm('Finish and score')
    await expect(way(app)).toHaveAccessibleName('Keep prices')
  })

  test('that was opened before the first price still copies once it has come', async ({ app }) => {
    let answer
    const held = new Promise((resolve) => (answer = resolve))
    app.standIn.mode = () => held
    app.standIn.prices.SOL = '155'
    await app.launch([decided(priced(swing(), '150'), ['followed'])], DETAIL)
    await app.tap('New cycle')
    await expect(app.sheet).toContainText('copied unchanged, because there is no fresh price')
    answer('ok')
    await expect(app.sheet).toContainText('A fresh price has come')
    await expect(way(app)).toHaveCount(0)
    await app.read()
    await app.startCycle('SOL')
    expect((await app.record('SOL')).cycle.levels.map(({ price }) => price)).toEqual([
      '145',
      '135',
      '160',
    ])
  })

  test('waits for the user when the price lapses under Move with price', async ({ app, clock }) => {
    await app.launch([swing()], DETAIL)
    await expect(app.chip).toHaveText('Live')
    await app.tap('New cycle')
    await expect(app.sheet).toContainText('Re-centred')
    app.standIn.mode = 'drop'
    await clock.pass(400)
    await expect(app.sheet).toContainText(
      'The levels cannot move, because there is no fresh price.',
    )
    await expect(way(app)).toHaveAccessibleName('Move with price')
    await expect(app.button('Start new cycle')).toBeDisabled()
  })
})
