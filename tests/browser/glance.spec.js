import { searchCoins } from '../../src/helpers/market/coins.js'
import { HOUR } from '../../src/helpers/values/time.js'
import { expect, SOURCES, test } from '../support/app.js'
import { armed, buy, NOW, sell } from '../support/builders.js'

const SYMBOLS = searchCoins('')
  .slice(0, 10)
  .map(({ symbol }) => symbol)
const cards = (app) => app.screen.locator('a.leaf')
function ten(app) {
  for (const symbol of SYMBOLS) app.standIn.prices[symbol] = '20'
  return SYMBOLS.map((symbol, sortOrder) => armed([buy('19'), buy('18')], { symbol, sortOrder }))
}
const dip = (app) => Object.assign(app.standIn.prices, { [SYMBOLS[6]]: '18.6', [SYMBOLS[8]]: '17' })

test('five calm cards fit between the status bar and the buttons', async ({ app, page }) => {
  const cdp = await page.context().newCDPSession(page)
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } })
  await app.launch(ten(app))
  await expect(app.chip).toHaveText('Live')
  await expect(cards(app).nth(4)).toBeInViewport({ ratio: 1 })
})

test('on opening, the assets that need an answer come first, under their count', async ({
  app,
}) => {
  const records = ten(app)
  dip(app)
  await app.launch(records)
  await expect(app.screen.getByText('3 levels need an answer')).toBeInViewport()
  await expect(cards(app).first()).toContainText(
    /^TRX.*Needs attention: Buy \$19.*Buy at or below \$18 · 3.2% to go/s,
  )
  await expect(cards(app).nth(1)).toContainText(/^LINK.*Needs attention: Buy \$19 · Buy \$18/s)
})

test('a flag that lands while the list is in use hides nothing, and reorders nothing until asked', async ({
  app,
  clock,
}) => {
  await app.launch(ten(app), { keys: { coinGecko: 'CG-key', alphaVantage: '' } })
  await expect(app.chip).toHaveText('Live')
  // A jump of the clock would time out a request that is still on its way.
  await expect(app.screen).toContainText('Prices checked up to')
  await cards(app).last().scrollIntoViewIfNeeded()
  dip(app)
  await clock.pass(60)
  await expect(app.card('TRX')).toContainText(/Needs attention: Buy \$19.*\$18 · 3.2% to go/s)
  await expect(cards(app).first()).toContainText('BTC')
  for (const text of ['3 levels need an answer', 'Prices checked up to']) {
    await expect(app.screen.getByText(text)).toBeInViewport({ ratio: 1 })
  }
  await app.tap('Show')
  await expect(cards(app).first()).toContainText('TRX')
  await expect(app.chip).toBeInViewport()
})

test('cards that have just moved take no tap', async ({ app, page }) => {
  await page.clock.install({ time: NOW })
  await page.clock.pauseAt(Date.now() + 60_000)
  const records = ten(app)
  dip(app)
  await app.launch(records)
  await expect
    .poll(() => page.clock.runFor(20).then(() => cards(app).first().textContent()))
    .toContain('TRX')
  const { x, y } = await cards(app).first().boundingBox()
  const tapCard = () => page.touchscreen.tap(x + 50, y + 20).then(() => page.clock.runFor(500))
  await tapCard()
  await expect(page).toHaveURL(/#\/$/)
  await tapCard()
  await expect(page).toHaveURL(/TRX$/)
})

for (const way of ['a return to the app', 'Back']) {
  test(`coming by ${way} to a flag that is new starts at the top`, async ({ app, clock }) => {
    await app.launch(ten(app))
    await expect(app.chip).toHaveText('Live')
    await app.open('HYPE')
    if (way !== 'Back') await app.back('Journal').then(() => app.show('hidden'))
    app.standIn.prices.LINK = '18.5'
    await clock.pass(8 * 3600)
    await (way === 'Back'
      ? expect(app.page.getByRole('log'))
          .toContainText('LINK')
          .then(() => app.back('Journal'))
      : app.show('visible'))
    await expect(cards(app).first()).toContainText('LINK')
    await expect(app.chip).toBeInViewport()
  })
}

test('a near miss is quiet text on the card and the ladder, and Finish cycle asks about it first', async ({
  app,
}) => {
  app.standIn.spikes.push({ symbol: 'BTC', time: NOW - 3 * HOUR, price: 49090 })
  await app.launch([armed([sell('60000'), buy('49000')], { at: NOW - 8 * HOUR })])
  await expect(app.card('BTC')).toContainText('Came within 0.2% of Buy $49,000')
  await expect(app.screen).not.toContainText('an answer')
  await app.open('BTC')
  await expect(app.rung('$49,000')).toContainText(/Pending.*Came within 0.2%: \$49,090.00, \S/s)
  await app.tap('Finish cycle')
  await expect(app.sheet).toContainText(
    /Did an order fill\?.*\$49,000.*will get Did not apply.*as Missed.*\$60,000/s,
  )
  await expect(app.button('Finish and score')).toBeEnabled()
})

for (const [symbol, price] of [
  ['BTC', '104250.55'],
  ['PEPE', '0.00000891234'],
]) {
  test(`at 360 px the chip stands beside ${price}, and the picture moves no level`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width: 360, height: 780 })
    let answer
    const held = new Promise((resolve) => (answer = resolve))
    app.standIn.mode = ({ pathname }) => (pathname.includes('chart') ? held : 'ok')
    app.standIn.prices[symbol] = price
    await app.launch([armed([buy((price * 0.9).toFixed(7))], { symbol })], {
      path: `/asset/${symbol}`,
    })
    await expect(app.rung('Current price')).toBeVisible()
    const [figure, chip, rung] = await Promise.all(
      [app.screen.locator('.price'), app.chip, app.rung('Buy at')].map((part) =>
        part.boundingBox(),
      ),
    )
    expect(chip.x).toBeGreaterThan(figure.x + figure.width)
    answer('ok')
    await expect(page.getByRole('figure')).toBeInViewport({ ratio: 1 })
    expect((await app.rung('Buy at').boundingBox()).y).toBe(rung.y)
  })
}

test('nine flags take a quarter of the screen at most', async ({ app }) => {
  await app.launch([armed(Array.from({ length: 9 }, (_, index) => buy(`${52 + index}000`)))])
  await expect(app.card('BTC')).toContainText(/\$60,000.*\$52,000/)
  expect((await app.card('BTC').boundingBox()).height).toBeLessThan(844 / 4)
})

test('Asset Detail opens with a flagged buy in view under twelve sells', async ({ app }) => {
  const sells = Array.from({ length: 12 }, (_, index) => sell(`${60 + index}000`))
  await app.launch([armed([...sells, buy('52000')])])
  await expect(app.card('BTC')).toContainText('Needs attention')
  await app.open('BTC')
  await expect(app.button('Record decision', app.rung('$52,000'))).toBeInViewport({ ratio: 1 })
})

test.describe('a level reached while away', () => {
  const record = () => armed([buy('49000'), sell('90000')], { at: NOW - 8 * HOUR })
  test.beforeEach(({ app }) =>
    app.standIn.spikes.push({ symbol: 'BTC', time: NOW - 3 * HOUR, price: 48900 }),
  )

  test('shows on every screen, is spoken, and holds up Finish cycle', async ({ app, page }) => {
    await app.launch([record()])
    await expect(app.card('BTC')).toContainText('Reached while away: Buy $49,000')
    await expect(page.getByRole('log')).toContainText('BTC reached a level while away')
    await app.open('BTC')
    await expect(app.rung('$49,000')).toContainText(/Reached while away.*\$48,900.00 on CoinGecko/s)
    await expect(app.screen).toContainText(/Prices checked up to \S/)
    await expect(
      page.getByRole('img', { name: /Reached: Buy \$49,000. Too far off to draw: 1 level/ }),
    ).toBeVisible()
    await expect(page.getByRole('figure')).toContainText(/low \$48,900.00, high \$51,000.00/)
    await app.tap('Finish cycle')
    await expect(app.button('Finish and score')).toBeDisabled()
    await app.confirm('Close')
    await app.tap('History')
    await expect(app.rung('Buy $49,000')).toContainText('Reached while away')
  })

  test('is not looked for with Alpha Vantage, and the app says so', async ({ app, page }) => {
    await app.launch([record()], SOURCES['Alpha Vantage'])
    await expect(page.getByText('Time away is not checked')).toBeVisible()
    await app.open('BTC')
    await app.tap('Finish cycle')
    await expect(app.sheet).toContainText('not checked with Alpha Vantage')
    await expect(page.getByRole('figure')).toHaveCount(0)
  })
})

test('offline, the ladder’s price is the last one', async ({ app, context }) => {
  await app.launch([armed([buy('49000')])], { path: '/asset/BTC' })
  await expect(app.rung('Current price')).toBeVisible()
  await app.loaded()
  await context.setOffline(true)
  await expect(app.rung('Last price')).toBeVisible()
})
