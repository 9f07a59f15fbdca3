import { expect, test } from '../support/app.js'
import { armed, buy, draft, sell, stop } from '../support/builders.js'

const SOL = { path: '/asset/SOL' }
const QUESTION = 'How much did you sell?'
const sol = (levels, holdings = '0') => armed(levels, { symbol: 'SOL', anchor: '150', holdings })
const holdings = async (app, symbol = 'SOL') => (await app.record(symbol)).asset.holdings
const updateHoldings = (app) => app.sheet.getByRole('switch', { name: 'Update holdings' })

test.beforeEach(({ standIn }) => void (standIn.prices.SOL = '150'))

test('a Stop under a Buy of $250 starts empty, a typed $250 stays, and Arm says what will be asked', async ({
  app,
}) => {
  await app.launch([draft()], { path: '/asset/BTC/plan' })
  await app.addLevel('Buy', '50000', { amount: '$250' })
  await app.tap('Add level')
  await app.field('Amount', app.level(2)).fill('$250')
  await app.field('Price', app.level(2)).fill('60000')
  await app.choose('Sell', app.level(2))
  await app.tap('Add level')
  await expect(app.field('Amount', app.level(3))).toHaveValue('$250')
  await app.choose('Stop', app.level(3))
  await app.field('Price', app.level(3)).fill('45000')
  await app.tap('Arm')
  await expect(app.sheet.getByRole('listitem')).toHaveText([
    /Sell.*\$250 = 0.00416666 BTC/,
    /Buy.*\$250 = 0.005 BTC/,
    /Stop.*No amount: As planned asks for it/,
  ])
})

for (const [answer, left] of [
  ['All 6 SOL', '0'],
  ['Planned 10 SOL', '-4'],
]) {
  test(`a Stop for more than is held asks, and ${answer} leaves ${left}`, async ({ app }) => {
    const [ten, four] = [{ amount: '10' }, { amount: '4' }]
    await app.launch([sol([buy('145', ten), sell('160', four), stop('135', ten)])], SOL)
    await app.asPlanned('$145')
    await app.asPlanned('$160')
    await app.tap('Record decision', app.rung('$135'))
    await app.tap('As planned')
    await app.tap('Save decision')
    await expect(app.sheet.getByRole('alert')).toContainText(QUESTION)
    await expect(app.field('Amount')).toBeFocused()
    await expect(app.field('Amount')).toHaveAttribute('aria-invalid', 'false')
    await app.tap(answer)
    await app.confirm('Save decision')
    expect(await holdings(app)).toBe(left)
  })
}

for (const size of ['100%', '200%']) {
  test(`at 360x640 and ${size} text, the question, its answers and Save are in view`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 640 })
    await app.launch([sol([stop('135')], '6')], SOL)
    await page.addStyleTag({ content: `html { font-size: ${size} }` })
    await app.tap('Record decision')
    await app.tap('As planned')
    const buttons = ['All 6 SOL', 'No amount', 'Save decision'].map((name) => app.button(name))
    for (const part of [app.sheet.getByText(QUESTION), ...buttons]) {
      await expect(part).toBeInViewport({ ratio: 0.99 })
    }
    await app.tap('All 6 SOL')
    await app.field('Amount').fill('2')
    await app.choose('Missed')
    for (const part of [app.sheet.getByText('No Stop is watched'), updateHoldings(app)]) {
      await expect(part).toBeInViewport({ ratio: 0.99 })
    }
    await app.field('Amount').clear()
    await app.tap('As planned')
    await app.tap('No amount')
    await app.confirm('Save decision')
    expect(await holdings(app)).toBe('6')
  })
}

test('a Stop under a Buy in money is in coins, and a slip of the kind loses no amount', async ({
  app,
}) => {
  await app.launch([draft([], { symbol: 'SOL' })], { path: '/asset/SOL/plan' })
  await app.addLevel('Buy', '145', { amount: '$500' })
  await app.tap('Add level')
  await app.choose('Sell', app.level(2))
  await app.choose('Buy', app.level(2))
  await app.field('Price', app.level(2)).fill('140')
  await app.addLevel('Stop', '135', { amount: '7' })
  await app.addLevel('Breakout', '160', { amount: '200' })
  await app.tap('Arm')
  await expect(app.sheet.getByRole('listitem')).toHaveText([
    /\$200 = /,
    /\$500 = /,
    /\$500 = /,
    /\$1357 SOL/,
  ])
})

test('a Stop that sold All and is corrected to Missed asks to put the coins back', async ({
  app,
}) => {
  await app.launch([sol([stop('135')], '6')], SOL)
  await app.asPlanned('$135', 'All 6 SOL')
  await app.tap('Correct')
  await app.choose('Missed')
  await expect(app.field('Amount')).toHaveValue('')
  await app.answerHoldings('Save decision', 'Change to 6 SOL')
  expect(await holdings(app)).toBe('6')
})

test.describe('the question about the holdings stays open', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch([sol([sell('160')], '10')], SOL)
    await app.decide('$160', 'Followed', { Amount: '4' })
    await app.tap('Correct')
    await app.field('Amount').fill('5')
  })

  async function expectOneQuestion({ page, read, record }) {
    await read()
    await expect(
      page.getByRole('heading', { name: 'Change your holdings?', includeHidden: true }),
    ).toHaveCount(1)
    expect((await record('SOL')).cycle.decisions).toMatchObject([{ amount: '4' }])
  }

  for (const name of ['Save decision', 'Take back']) {
    test(`after a slow double tap on ${name}`, async ({ app }) => {
      await app.button(name).click({ trial: true })
      const { x, y, width, height } = await app.button(name).boundingBox()
      const [point, now] = [{ x: x + width / 2, y: y + height / 2 }, Date.now()]
      await app.tapAt(point, now)
      await app.button('Keep 6 SOL').click({ trial: true })
      await app.tapAt(point, now + 600)
      await expectOneQuestion(app)
    })
  }

  test('once, after Enter twice', async ({ app, page }) => {
    await app.button('Save decision').focus()
    await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')])
    await expectOneQuestion(app)
  })
})

test('All leaves out the sale that is being corrected', async ({ app }) => {
  await app.launch([sol([sell('160')], '10')], SOL)
  await app.decide('$160', 'Followed', { Amount: '7' })
  await app.tap('Correct')
  await app.tap('All 10 SOL')
  await app.answerHoldings('Save decision', 'Change to 0 SOL')
  expect(await holdings(app)).toBe('0')
})

test('a correction after typed holdings asks, and cancelling saves nothing', async ({
  app,
  page,
}) => {
  await app.launch([sol([sell('160')], '1')], SOL)
  await app.decide('$160', 'Followed', { Amount: '0.4' })
  await app.field('Holdings').fill('0.5')
  await app.tap('Correct')
  await app.field('Amount').fill('0.5')
  await expect(updateHoldings(app)).toHaveCount(0)
  await app.tap('Save decision')
  await expect(app.button('Change to 0.4 SOL')).toBeVisible()
  await app.tap('Close', app.sheet)
  await expect(page.locator('ion-modal')).toHaveCount(1)
  expect((await app.record('SOL')).cycle.decisions).toMatchObject([{ amount: '0.4' }])
  await app.answerHoldings('Save decision', 'Keep 0.5 SOL')
  expect(await app.record('SOL')).toMatchObject({
    asset: { holdings: '0.5' },
    cycle: { decisions: [{ amount: '0.5' }] },
  })
})

test('taking back a trade that was never counted asks, and names an excess', async ({ app }) => {
  await app.launch([sol([buy('145')], '6')], SOL)
  await app.fillDecision('$145', 'Followed', { Amount: '10' })
  await updateHoldings(app).uncheck()
  await app.confirm('Save decision')
  await app.tap('Correct')
  await app.tap('Take back')
  await expect(app.sheet.getByRole('button', { name: /^Change to 0 SOL/ })).toContainText(
    'exceed your holdings by 4 SOL',
  )
  await app.read()
  await app.tap('Keep 6 SOL')
  await expect(app.rung('$145')).toContainText('Taken back')
  expect(await holdings(app)).toBe('6')
})

test.describe('after the app is ended', () => {
  test.beforeEach(({ app }) => app.launch([sol([sell('160'), stop('135')], '10')], SOL))

  test('Update holdings is still off', async ({ app }) => {
    await app.fillDecision('$160', 'Followed', { Amount: '4' })
    await updateHoldings(app).uncheck()
    const next = await app.endAndReopen('SOL')
    await next.tap('Record decision', next.rung('$160'))
    await next.confirm('Save decision')
    expect(await holdings(next)).toBe('10')
  })

  test('the question about the amount is still open', async ({ app }) => {
    await app.tap('Record decision', app.rung('$135'))
    await app.tap('As planned')
    const next = await app.endAndReopen('SOL')
    await next.tap('Record decision', next.rung('$135'))
    await expect(next.sheet.getByRole('alert')).toContainText(QUESTION)
  })

  test('an outcome and a reason alone are kept, named, and then deleted by Finish cycle', async ({
    app,
  }) => {
    await app.fillDecision('$135', 'Missed')
    await app.choose('Hesitated')
    const next = await app.endAndReopen('SOL')
    await expect(next.rung('$135')).toContainText('unsaved answer')
    await next.tap('New cycle')
    await expect(next.sheet).toContainText(
      'Stop $135 has an unsaved answer. A new cycle deletes it.',
    )
    await next.tap('Finish cycle', next.sheet)
    await expect(next.sheet).toContainText('Stop $135 has an unsaved answer. Finishing deletes it.')
    await next.confirm('Finish and score')
    await next.confirm('Close')
    await next.tap('Correct', next.rung('$135'))
    await expect(next.sheet.getByRole('radio', { checked: true })).toHaveAccessibleName(
      'Did not apply',
    )
  })
})

test.describe('a new price leaves the field with the focus alone', () => {
  for (const [typedIn, first, selected, typed, price] of [
    ['Distance', '10', 'Price', '142', '142'],
    ['Price', '135', 'Distance', '5', '142.88'],
  ]) {
    test(selected, async ({ app, clock, page }) => {
      await app.launch([draft([stop('130')], { symbol: 'SOL' })], { path: '/asset/SOL/plan' })
      await app.field(typedIn).fill(first)
      await app.field(selected).selectText()
      app.standIn.prices.SOL = '150.4'
      await clock.pass(61)
      await expect(app.screen).toContainText('$150.40')
      await page.keyboard.type(typed)
      await expect(app.field(selected)).toHaveValue(typed)
      await expect(app.field('Price')).toHaveValue(price)
    })
  }

  test('and its distance catches up once it is left', async ({ app, clock }) => {
    await app.launch([draft([stop('130')], { symbol: 'SOL' })], { path: '/asset/SOL/plan' })
    await app.field('Distance').fill('10')
    await app.field('Price').focus()
    app.standIn.prices.SOL = '160'
    await clock.pass(61)
    await expect(app.screen).toContainText('$160.00')
    await app.field('Amount').focus()
    await expect(app.field('Price')).toHaveValue('144')
  })
})

test('a field with only spaces is empty', async ({ app, page }) => {
  await app.launch([draft([buy('145')], { symbol: 'SOL' })], { path: '/asset/SOL/plan' })
  for (const name of ['Distance', 'Price']) {
    await app.field(name).fill(' ')
    await app.tap('Arm')
    await expect(app.level(1).getByRole('alert')).toHaveText('Enter a number.')
    await expect(page.locator('ion-modal')).toHaveCount(0)
  }
  await app.field('Price').fill('145')
  await app.tap('Note')
  for (const name of ['Amount', 'Note']) await app.field(name).fill('  ')
  await app.arm('SOL')
  await app.decide('$145', 'Followed', { 'Executed price': ' ', Amount: ' ', Note: ' ' })
  expect((await app.record('SOL')).cycle).toMatchObject({
    levels: [{ amount: null, note: null }],
    decisions: [{ executedPrice: null, amount: null, note: null }],
  })
})

test('a pair’s currency is for its own coin', async ({ app, page }) => {
  await app.launch([], { path: '/add' })
  const search = page.getByRole('searchbox')
  await search.fill('BTC/EUR')
  await search.press('Enter')
  await expect(page.getByLabel('Quote currency')).toHaveValue('EUR')
  await app.tap('Change')
  await search.fill('SOL')
  await search.press('Enter')
  await expect(page.getByLabel('Quote currency')).toHaveValue('USD')
})
