import fc from 'fast-check'
import { expect, test } from '../support/app.js'
import { armed, buy, draft } from '../support/builders.js'

const EDITOR = { path: '/asset/SOL/plan' }
const sol = (levels = []) => draft(levels, { symbol: 'SOL' })
const saved = async (app) => (await app.record('SOL')).cycle.levels

test.beforeEach(({ standIn }) => void (standIn.prices.SOL = '150'))

/** Adds a level that repeats the last one. */
async function addRepeat(app, price) {
  await app.page.waitForTimeout(400)
  await app.tap('Add level')
  await app.field('Price').last().fill(price)
}

test('a Backspace in an amount that repeats an ambiguous one answers no other level', async ({
  app,
  page,
}) => {
  await app.launch([sol()], EDITOR)
  await app.addLevel('Buy', '145', { amount: '$1,000' })
  for (const price of ['140', '135']) await addRepeat(app, price)
  await app.field('Amount', app.level(3)).click()
  for (const key of ['End', ...Array(6).fill('Backspace')]) await page.keyboard.press(key)
  await page.keyboard.type('2000')
  await app.tap('Arm')
  await expect(app.button('Arm plan')).toHaveCount(0)
  await app.tap('1000 USD')
  await app.arm('SOL')
  expect((await saved(app)).map(({ value }) => value)).toEqual(['1000', '1000', '2000'])
})

test('no keystroke in one field changes another level', async ({ app, page }) => {
  const keystrokes = fc.record({
    level: fc.nat(2),
    name: fc.constantFrom('amount', 'amount', 'amount', 'price', 'percent'),
    keys: fc.array(fc.constantFrom('Backspace', 'Backspace', '0', '0', '1', ',', '.', '$'), {
      minLength: 1,
      maxLength: 5,
    }),
  })
  const start = fc.constantFrom('1,000', '$1,000', '2,500', '85.000', '250')
  const runs = fc.sample(fc.tuple(start, fc.array(keystrokes, { minLength: 4, maxLength: 6 })), {
    seed: 26,
    numRuns: 8,
  })
  const onScreen = () =>
    page
      .getByRole('group')
      .evaluateAll((levels) =>
        levels.map((level) =>
          [...level.querySelectorAll('input')].map(
            (input) => `${input.labels[0].textContent} ${input.value} ${input.checked}`,
          ),
        ),
      )
  page.on('dialog', (dialog) => dialog.accept())

  for (const [amount, edits] of runs) {
    await app.launch([sol()], { ...EDITOR, keys: { coinGecko: 'CG-key', alphaVantage: '' } })
    await expect(app.screen).toContainText('$150.00')
    await app.addLevel('Buy', '145', { amount })
    for (const price of ['140', '135']) await addRepeat(app, price)
    for (const { level, name, keys } of edits) {
      await app
        .level(level + 1)
        .locator(`[name=${name}]`)
        .press('End')
      for (const key of keys) {
        const others = (await onScreen()).toSpliced(level, 1)
        await page.keyboard.press(key)
        expect((await onScreen()).toSpliced(level, 1)).toEqual(others)
      }
    }
  }
})

test('$250 switches the unit, and the exits do not repeat it', async ({ app, page }) => {
  await app.launch([sol()], EDITOR)
  await app.addLevel('Buy', '145')
  await app.field('Amount').pressSequentially('$250')
  await expect(app.field('Amount')).toHaveAccessibleName('Amount (USD)')
  for (const [kind, price] of [
    ['Stop', '135'],
    ['Sell', '160'],
  ]) {
    await addRepeat(app, price)
    await app.choose(kind, page.getByRole('group').last())
  }
  await app.arm('SOL')
  expect((await saved(app)).map(({ amount, value }) => [amount, value])).toEqual([
    ['1.72413793', '250'],
    [null, null],
    [null, null],
  ])
})

test('a bin that has moved under the finger takes no early tap', async ({ app, page }) => {
  await app.launch([sol([buy('1'), buy('2'), buy('3')])], EDITOR)
  const bin = app.button('Remove level', app.level(1))
  await bin.click({ trial: true })
  const { x, y } = await bin.boundingBox()
  const first = Date.now()
  await app.tapAt({ x: x + 20, y: y + 20 }, first)
  await page.waitForTimeout(450)
  await app.tapAt({ x: x + 20, y: y + 20 }, first + 450)
  await app.read()
  await expect(page.getByRole('group')).toHaveCount(2)
  await bin.click()
  await expect(page.getByRole('group')).toHaveCount(1)
})

test('Arm warns of a waiting Stop above its Buy', async ({ app, page }) => {
  await app.launch([sol()], EDITOR)
  await app.addLevel('Buy', '135')
  await app.addLevel('Stop', '142.5')
  await page.getByRole('switch', { name: 'Wait for entry' }).check()
  await app.tap('Arm')
  await expect(app.sheet.getByRole('alert')).toContainText(
    'Stop $142.50 is at or above every entry',
  )
})

test('a copied plan keeps its $250, and its 5% when the price moves', async ({ app, clock }) => {
  const from = armed([buy('47500', { amount: '0.00526315', value: '250' })], { anchor: '50000' })
  await app.launch([from, sol()], EDITOR)
  await app.tap('Copy plan')
  await app.sheet.getByRole('button', { name: /^BTC / }).click()
  app.standIn.prices.SOL = '153'
  await clock.pass(61)
  await expect(app.field('Price')).toHaveValue('145.35')
  await expect(app.field('Distance')).toHaveValue('5')
  await expect(app.field('Amount \\(USD')).toHaveValue('250')
})

test('an ambiguous number shows its two readings once its field is left', async ({ app }) => {
  await app.launch([sol([buy('1')])], EDITOR)
  await app.field('Price').fill('1,450')
  await expect(app.button('1450 USD')).toHaveCount(0)
  await app.field('Amount').focus()
  await expect(app.button('1.45 USD')).toBeVisible()
  await app.tap('1450 USD')
  await expect(app.field('Price')).toHaveAccessibleDescription('$1,450')
})

for (const [text, currency] of [
  ['BINANCE:BTCUSDT', 'USD'],
  ['BTC/EUR', 'EUR'],
  ['BTC', 'GBP'],
]) {
  test(`a search for ${text} gives BTC in ${currency}`, async ({ app, page }) => {
    await app.launch([], { path: '/add', defaultQuote: 'GBP' })
    await page.getByRole('searchbox').fill(text)
    await page.getByRole('button', { name: /^BTC / }).click()
    await expect(page.getByLabel('Quote currency')).toHaveValue(currency)
  })
}

test('Enter on new text searches for it while an older search hangs', async ({ app, page }) => {
  app.standIn.mode = ({ search }) => (search.includes('slow') ? 'hang' : 'ok')
  await app.launch([], { path: '/add' })
  for (const text of ['slow', 'moon']) {
    await page.getByRole('searchbox').fill(text)
    await page.keyboard.press('Enter')
    await expect.poll(() => app.standIn.requests.at(-1)?.url()).toContain(text)
  }
  await expect(page.getByRole('button', { name: /^MOON Moonlit/ })).toBeVisible()
  await expect(page.getByRole('alert')).toHaveCount(0)
})

for (const [name, text] of [
  ['Amount', '0.1'],
  ['Amount', '$25'],
  ['Price', '0.09'],
]) {
  test(`no field moves while ${text} is typed as the ${name}`, async ({ app, page }) => {
    await app.launch([sol()], EDITOR)
    await app.tap('Add level')
    await app.field(name).focus()
    const boxes = () =>
      Promise.all(['Price', 'Distance', 'Amount'].map((one) => app.field(one).boundingBox()))
    const before = await boxes()
    for (const key of text) {
      await page.keyboard.press(key)
      expect(await boxes()).toEqual(before)
    }
  })
}

test('a pair’s currency does not stay for the next asset, and Enter in Holdings saves nothing', async ({
  app,
  page,
}) => {
  const [search, currency] = [page.getByRole('searchbox'), page.getByLabel('Quote currency')]
  await app.launch()
  await app.tap('Add asset')
  await search.fill('BTC/EUR')
  await search.press('Enter')
  await app.field('Holdings').fill('2')
  await page.keyboard.press('Enter')
  await expect(currency).toBeFocused()
  expect(await app.record()).toBeUndefined()
  await app.tap('Save asset')
  await app.at('BTC plan')
  await app.back('Journal')
  await app.addAsset('ADA')
  expect(await app.stored()).toMatchObject({
    'asset-BTC': { asset: { quoteCurrency: 'EUR', holdings: '2' } },
    'asset-ADA': { asset: { quoteCurrency: 'USD' } },
  })
})
