import { expect, test } from '../support/app.js'
import { armed, buy, priced, sell, stop } from '../support/builders.js'

const sol = (levels = [stop('135')]) => armed(levels, { symbol: 'SOL', anchor: '150' })
const RECORDS = [armed([buy('50000')]), armed([buy('2900')], { symbol: 'ETH' }), sol()]
const line = (app) => app.page.getByRole('button', { name: / reached / })

test.beforeEach(({ standIn }) => void (standIn.prices.SOL = '150'))

async function fall(app, clock, prices) {
  await expect.poll(() => app.standIn.requests.length).toBeGreaterThan(0)
  Object.assign(app.standIn.prices, prices)
  await clock.pass(61)
}

for (const [size, viewport] of [
  ['100%', { width: 390, height: 844 }],
  ['200%', { width: 360, height: 640 }],
]) {
  test(`at ${size} text it names a level on another asset’s screen, and covers and moves no control`, async ({
    app,
    clock,
    page,
  }) => {
    await page.setViewportSize(viewport)
    await app.launch(RECORDS, { path: '/asset/ETH' })
    await page.addStyleTag({ content: `html { font-size: ${size} }` })
    await expect(app.screen).toContainText('Prices checked up to')
    const controls = () =>
      Promise.all(
        [app.button('Back'), app.button('History'), app.chip, app.button('New cycle')].map((one) =>
          one.boundingBox(),
        ),
      )
    const before = await controls()
    await fall(app, clock, { SOL: '134' })
    await expect(line(app)).toHaveText('SOL reached its Stop $135')
    await expect(line(app)).toBeInViewport({ ratio: 1 })
    expect(await controls()).toEqual(before)
    const [[back, history], own] = [before, await line(app).boundingBox()]
    expect([back.x + back.width <= own.x, own.x + own.width <= history.x]).toEqual([true, true])
    const isWhole = (text) => text.scrollWidth <= text.clientWidth
    expect(await line(app).locator('span').evaluate(isWhole)).toBe(true)
  })
}

test('it leads to the asset, and is gone once the level has been on screen', async ({
  app,
  clock,
}) => {
  await app.launch(RECORDS)
  await app.open('ETH')
  await fall(app, clock, { SOL: '134' })
  await line(app).click()
  await app.at('SOL')
  await expect(app.rung('$135')).toBeInViewport()
  await app.tap('History')
  await app.at('SOL history')
  await app.read()
  await expect(line(app)).toHaveCount(0)
  await app.back('SOL')
  await app.back('Journal')
})

test('after a night on Help it counts several assets, and leads to the Dashboard', async ({
  app,
  clock,
}) => {
  await app.launch(RECORDS)
  await app.tap('Help')
  await app.at('Help')
  await app.show('hidden')
  Object.assign(app.standIn.prices, { SOL: '134', ETH: '2800' })
  await clock.pass(8 * 3600)
  await app.show('visible')
  await expect(line(app)).toHaveText('2 assets reached a level')
  await line(app).click()
  await app.at('Journal')
  await expect(app.card('SOL')).toContainText('Needs attention: Stop $135')
  await app.tap('Help')
  await app.at('Help')
  await app.read()
  await expect(line(app)).toHaveCount(0)
})

test('from a deeper screen it leads to the Dashboard and to an asset that is behind it', async ({
  app,
  clock,
}) => {
  await app.launch(RECORDS)
  await app.open('SOL')
  await app.tap('View plan')
  await app.at('SOL plan')
  await fall(app, clock, { SOL: '134' })
  await line(app).click()
  await app.at('SOL')
  await app.tap('History')
  await app.at('SOL history')
  await fall(app, clock, { BTC: '49000', ETH: '2800' })
  await line(app).click()
  await app.at('Journal')
  await app.open('SOL')
  await app.back('Journal')
})

test('on its own screen it brings a level that is out of view into sight', async ({
  app,
  clock,
}) => {
  const targets = Array.from({ length: 14 }, (_, index) => sell(`${160 + index}`))
  await app.launch([sol([...targets, stop('135')])], { path: '/asset/SOL' })
  await fall(app, clock, { SOL: '134' })
  await line(app).click()
  await expect(app.rung('$135')).toBeInViewport()
  await expect(line(app)).toHaveCount(0)
})

for (const reducedMotion of ['reduce', 'no-preference']) {
  for (const [title, button] of [
    ['Review', 'Review'],
    ['SOL history', 'History'],
  ]) {
    test(`from ${title} it leads to a Stop at the foot of a long ladder (motion: ${reducedMotion})`, async ({
      app,
      clock,
      page,
    }) => {
      await page.emulateMedia({ reducedMotion })
      const targets = Array.from({ length: 14 }, (_, index) => sell(`${160 + index}`))
      // A Sell above it also needs an answer, and has been seen on its card.
      await app.launch([priced(sol([...targets, stop('135')]), '160', Date.now() - 3_600_000)])
      await app.read()
      if (title !== 'Review') await app.open('SOL')
      await app.tap(button)
      await app.at(title)
      await fall(app, clock, { SOL: '134' })
      await line(app).click()
      await app.at('SOL')
      await app.read()
      await expect(app.button('Record decision', app.rung('$135'))).toBeInViewport({ ratio: 0.99 })
      await expect(line(app)).toHaveCount(0)
    })
  }
}

test('the picture keeps a live dip once the price is back', async ({ app, clock }) => {
  await app.launch([sol()], { path: '/asset/SOL' })
  await expect(app.screen.locator('figure')).toBeVisible()
  for (const price of ['137', '149']) {
    await fall(app, clock, { SOL: price })
    await expect(app.rung('Current price')).toContainText(price)
    await fall(app, clock, { SOL: price })
  }
  await expect(app.screen.locator('figcaption')).toContainText('low $137.00')
})

test('a flag’s time gets its day when the app resumes days later, offline', async ({
  app,
  clock,
  context,
}) => {
  app.standIn.mode = 'drop'
  await app.launch([priced(sol(), '134', Date.now())], { path: '/asset/SOL' })
  await expect(app.rung('$135')).toContainText(/on CoinGecko, \d+:\d\d/)
  await app.loaded()
  await app.show('hidden')
  await context.setOffline(true)
  await clock.pass(3 * 86_400)
  await app.show('visible')
  await expect(app.rung('$135')).toContainText(/on CoinGecko, [A-Z][a-z]{2} \d+/)
})
