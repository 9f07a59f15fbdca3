import { expect, test } from '../support/app.js'
import { armed, buy, draft, sell, stop } from '../support/builders.js'

const EDITOR = { path: '/asset/BTC/plan' }
const pick = (page, symbol) => page.getByRole('button', { name: RegExp(`^${symbol} `) }).click()

test('a distance fills the price, and the next level repeats the way', async ({ app, page }) => {
  app.standIn.prices.BTC = '92000'
  await app.launch([draft([], { holdings: '1' })], EDITOR)
  await app.tap('Add level')
  await app.choose('Stop')
  await app.field('Distance').fill('5')
  await app.field('Amount').fill('0.5')
  await expect(app.field('Price')).toHaveValue('87400')
  await app.tap('Add level')
  await page.keyboard.type('10')
  await expect(app.field('Price', app.level(2))).toHaveAccessibleDescription('$82,800')
  await app.field('Price', app.level(2)).fill('85000')
  await expect(app.field('Distance', app.level(2))).toHaveValue('7.6')
  await app.arm()
  expect((await app.record()).cycle.levels).toMatchObject([
    stop('87400', { amount: '0.5' }),
    stop('85000', { amount: '0.5' }),
  ])
})

test('a Sell below the price offers to become a Stop', async ({ app }) => {
  await app.launch([draft([], { holdings: '1' })], EDITOR)
  await app.addLevel('Sell', '47000')
  await app.tap('Make it a Stop')
  await app.arm()
  await expect(app.rung('$47,000')).toContainText(/Stop: sell at or below\s*Pending/)
})

test('Copy plan fills an empty Draft around its own price', async ({ app, page }) => {
  await app.launch([armed([buy('45000', { amount: '1' }), sell('60000')], { anchor: '50000' })])
  await app.addAsset('ETH', { holdings: '2' })
  await app.tap('Copy plan')
  await page.getByRole('button', { name: 'BTC Sell 20% above · Buy 10% below' }).click()
  await app.arm('ETH')
  expect((await app.record('ETH')).cycle).toMatchObject({
    anchorPrice: '3000',
    levels: [buy('2700'), sell('3600')],
  })
})

test('eight levels take two screens, with the price in view', async ({ app }) => {
  await app.launch(
    [draft(Array.from({ length: 8 }, (_, index) => buy(`${42 + index}000`, { amount: '0.1' })))],
    EDITOR,
  )
  await app.field('Amount', app.level(8)).click()
  await expect(app.screen.getByText('$51,000.00')).toBeInViewport()
  const screens = await app.screen.locator('ion-content').evaluate(async (content) => {
    const { scrollHeight, clientHeight } = await content.getScrollElement()
    return scrollHeight / clientHeight
  })
  expect(screens).toBeLessThanOrEqual(2)
})

test('no error flashes and no field moves while a number is typed', async ({ app, page }) => {
  await app.launch([draft([buy('49000'), buy('48000')])], EDITOR)
  await expect(app.screen).toContainText('$51,000.00')
  const amount = app.field('Amount', app.level(1))
  async function typeCalmly(text) {
    await amount.fill('')
    const top = (await app.level(2).boundingBox()).y
    for (const key of text) {
      await page.keyboard.type(key)
      await expect(page.getByRole('alert')).toHaveCount(0)
      expect((await app.level(2).boundingBox()).y).toBe(top)
    }
  }
  await typeCalmly('250,0000')
  await app.tap('Arm')
  await expect(app.button('2500000 BTC')).toBeVisible()
  await typeCalmly('0.025')
  await expect(amount).toHaveAccessibleDescription('0.025 BTC')
})

test('a field keeps its focus while a price is stored', async ({ app }) => {
  let answer
  const held = new Promise((resolve) => (answer = resolve))
  app.standIn.mode = () => held
  await app.launch([draft([buy('49000')])], EDITOR)
  await app.tap('Note')
  await expect(app.field('Note')).toBeFocused()
  answer('ok')
  await expect.poll(async () => (await app.record()).quote?.price).toBe('51000')
  await app.page.keyboard.type('Still here')
  await expect(app.field('Note')).toHaveValue('Still here')
})

test('a price with lowered zeros is pasted from a page', async ({ app, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.launch([draft()], EDITOR)
  await app.tap('Add level')
  await page.evaluate(() => {
    const html = '<span style="color: red">$0.0<sub title="0.0000089">5</sub>89</span>'
    const parts = { 'text/html': html, 'text/plain': '$0.0589' }
    const blobs = Object.entries(parts).map(([type, text]) => [type, new Blob([text], { type })])
    return navigator.clipboard.write([new ClipboardItem(Object.fromEntries(blobs))])
  })
  await app.field('Price').press('ControlOrMeta+V')
  await expect(app.field('Price')).toHaveAccessibleDescription('$0.0000089')
})

test('holdings never carry over to another coin, and Back returns to the list', async ({
  app,
  page,
}) => {
  await app.launch()
  await app.tap('Add asset')
  await pick(page, 'XRP')
  await app.field('Holdings').fill('5000 XRP')
  await page.evaluate(() => history.back())
  await pick(page, 'XRP')
  await expect(app.field('Holdings')).toHaveAccessibleDescription('5,000 XRP')
  await app.tap('Back')
  await pick(page, 'SOL')
  await expect(app.field('Holdings')).toHaveValue('')
})

test('Enter while an input method is composing picks nothing', async ({ app, page }) => {
  await app.launch([], { path: '/add' })
  await page.getByRole('searchbox').focus()
  const cdp = await page.context().newCDPSession(page)
  await cdp.send('Input.imeSetComposition', { text: 'so', selectionStart: 2, selectionEnd: 2 })
  await page.keyboard.down('Enter')
  await expect(app.button('Save asset')).toHaveCount(0)
  await page.getByRole('searchbox').fill('matic')
  await page.keyboard.press('Enter')
  await expect(app.screen).toContainText('Polygon (POL)')
})

test('a searched coin with a dot is added, priced and reloaded', async ({ app, page }) => {
  app.standIn.prices['USDC.E'] = '0.999'
  await app.launch([draft()], { path: '/add' })
  await page.getByRole('searchbox').fill('b')
  expect(app.standIn.requests.filter((request) => request.url().includes('search'))).toEqual([])
  await app.tap('Search CoinGecko')
  await page.getByRole('button', { name: 'BTC Batcat No rank' }).click()
  await expect(page.getByRole('alert')).toContainText('already has Bitcoin (BTC)')
  await app.tap('Change')
  await page.getByRole('button', { name: 'USDC.E Bridged USDC Rank 412' }).click()
  await app.tap('Save asset')
  await app.at('USDC.E plan')
  await page.reload()
  await app.at('USDC.E plan')
  await expect(app.screen).toContainText('$0.999')
})

test('an empty, failed or offline search says which it was', async ({ app, page, context }) => {
  await app.launch([], { path: '/add' })
  const search = async (text, words) => {
    await page.getByRole('searchbox').fill(text)
    await app.tap('Search CoinGecko')
    await expect(app.screen).toContainText(words)
  }
  await search('nothing', 'CoinGecko has no coin that matches “nothing”')
  app.standIn.mode = 'drop'
  await search('moon', 'Not searched. CoinGecko gave no usable answer')
  await context.setOffline(true)
  await search('moons', 'Not searched. This device is offline')
})

test('Enter picks only an exact match, and otherwise searches CoinGecko for a pair’s coin', async ({
  app,
  page,
}) => {
  const search = (text) =>
    page
      .getByRole('searchbox')
      .fill(text)
      .then(() => page.keyboard.press('Enter'))
  await app.launch([], { path: '/add' })
  await search('AR')
  await expect(page.getByRole('heading', { name: 'On CoinGecko' })).toBeInViewport()
  await search('MOON/USDT')
  await expect(page.getByRole('button', { name: /^MOON Moonlit/ })).toBeVisible()
  await search('BTCUSDT.P')
  await expect(page.getByRole('heading', { name: 'Bitcoin (BTC)' })).toBeVisible()
})

test('with Alpha Vantage, a coin that it cannot price says so before it is added', async ({
  app,
  page,
}) => {
  await app.launch([], { path: '/add', source: 'alphaVantage' })
  await page.getByRole('searchbox').fill('moon')
  await app.tap('Search CoinGecko')
  await page.getByRole('button', { name: /^MOON / }).click()
  await expect(app.screen).toContainText('Alpha Vantage has no prices for this coin')
})

test('a ticker that is on no keyboard can be copied to remove its asset', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  await app.launch([draft([], { symbol: '币安人生', name: 'Life', coinId: 'life' })])
  await app.open('币安人生')
  await app.tap('Remove asset')
  await app.tap('Copy symbol')
  await expect(app.button('Copied')).toBeVisible()
  await app.field('Symbol').focus()
  await page.keyboard.press('ControlOrMeta+V')
  await app.confirm('Remove')
  await app.at('Journal')
})

test('an amount in money keeps its value through a new cycle', async ({ app, page, clock }) => {
  app.standIn.prices.BTC = '55000'
  await app.launch([draft()], EDITOR)
  await app.addLevel('Buy', '50000', { amount: '250' })
  await page.getByRole('button', { name: /^Amount unit/ }).click()
  await expect(app.field('Amount')).toHaveAccessibleName('Amount (USD)')
  await expect(app.field('Amount')).toHaveAccessibleDescription('$250 = 0.005 BTC')
  await app.arm()
  app.standIn.prices.BTC = '110000'
  await clock.pass(60)
  await app.tap('New cycle')
  await expect(app.sheet).toContainText('$100,000')
  await app.startCycle()
  await expect(app.field('Amount')).toHaveAccessibleDescription('$250 = 0.0025 BTC')
})

test('an ambiguous amount that later levels repeat is asked about once', async ({ app, page }) => {
  await app.launch([draft()], EDITOR)
  await app.addLevel('Buy', '50000', { amount: '2,500' })
  for (const price of ['49000', '48000']) {
    await app.tap('Add level')
    await app.field('Price').last().fill(price)
    await page.waitForTimeout(400)
  }
  await app.tap('Arm')
  await expect(page.getByRole('alert')).toHaveCount(1)
  await app.tap('2500 BTC')
  await app.arm()
  expect((await app.record()).cycle.levels.map(({ amount }) => amount)).toEqual(
    Array(3).fill('2500'),
  )
})

test('a typed distance follows the price until it is armed, under the confirmation too', async ({
  app,
  clock,
}) => {
  app.standIn.prices.BTC = '2.5'
  await app.launch([draft()], EDITOR)
  await expect(app.screen).toContainText('$2.50')
  await app.tap('Add level')
  await app.field('Distance').fill('5')
  await app.tap('Arm')
  app.standIn.prices.BTC = '2.575'
  await clock.pass(60)
  await expect(app.sheet.getByRole('listitem')).toContainText(/\$2.44625.*5% below/)
  await app.confirm('Arm plan')
  expect((await app.record()).cycle).toMatchObject({
    anchorPrice: '2.575',
    levels: [{ price: '2.44625' }],
  })
})

test('with the keyboard up in landscape, the focused field is in view', async ({ app, page }) => {
  async function expectInView(field) {
    await page.setViewportSize({ width: 800, height: 360 })
    await field.click()
    await page.setViewportSize({ width: 800, height: 130 })
    await expect(field).toBeInViewport({ ratio: 0.99 })
    await page.setViewportSize({ width: 800, height: 360 })
  }
  await app.launch([draft([buy('49000'), buy('48000')])], EDITOR)
  await expectInView(app.field('Amount', app.level(2)))
  await app.tap('Arm')
  await app.read()
  await app.confirm('Arm plan')
  await app.fillDecision('$48,000', 'Missed')
  await expectInView(app.field('Note'))
})
