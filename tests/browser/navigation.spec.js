import fc from 'fast-check'
import { expect, test } from '../support/app.js'
import { fakeBridge } from '../support/bridge.js'
import { armed, buy, draft } from '../support/builders.js'
import { IPHONE_AGENT } from '../support/phone.js'

const SYMBOLS = ['BTC', 'AVAX', 'ETH']
const TITLES = { '': 'Journal', add: 'Add asset', export: 'Export', help: 'Help' }
const journal = () => SYMBOLS.map((symbol) => armed([buy('1')], { symbol }))
const go = (page, delta) => page.evaluate((delta) => history.go(delta), delta)

function titleOf(url) {
  const [, first, symbol, part] = new URL(url).hash.split('/')
  return TITLES[first] ?? [symbol, part].filter(Boolean).join(' ')
}

async function expectScreenToMatchRoute({ page }) {
  const shown = () => page.getByRole('heading', { level: 1 }).allTextContents()
  await page.waitForTimeout(1200)
  await expect.poll(async () => (await shown()).join() === titleOf(page.url())).toBe(true)
  await expect(page.getByRole('heading', { level: 1 })).toBeInViewport()
}

/** Runs in the page, where steps can follow each other within a frame. */
async function walk(steps) {
  const ways = /^(Back|History|View plan|Export|Help|Add asset|BTC|AVAX|ETH)\b/
  for (const { pick, wait, move } of steps) {
    const targets = [...document.querySelectorAll('a[href*="#"], button, ion-button')].filter(
      (one) => one.checkVisibility() && ways.test(one.ariaLabel ?? one.textContent.trim()),
    )
    const target = targets[pick % targets.length]
    // Going back from the first screen would leave the app.
    const room = history.state.position - window.first
    if (move > 0) history.go(move)
    else if (move < 0 && room + move >= 0) history.go(move)
    else if (target?.ariaLabel !== 'Back' || room > 0) target?.click()
    await new Promise((resolve) => setTimeout(resolve, wait))
  }
}

for (const [mode, device] of Object.entries({ md: {}, ios: { userAgent: IPHONE_AGENT } })) {
  test.describe(`with motion, in ${mode} mode`, () => {
    test.use({ ...device, contextOptions: { reducedMotion: 'no-preference' } })

    test('Back then Forward at once shows the screen again', async ({ app, page }) => {
      await app.launch(journal())
      await app.open('BTC')
      await go(page, -1)
      await page.waitForTimeout(80)
      await go(page, 1)
      await expectScreenToMatchRoute(app)
      await app.at('BTC')
    })

    test('after random quick taps and Backs the screen matches the route', async ({
      app,
      page,
    }) => {
      const step = fc.record({
        pick: fc.nat(50),
        wait: fc.constantFrom(30, 60, 140, 300),
        move: fc.constantFrom(0, 0, 0, 0, -1, -1, 1, -2),
      })
      await app.launch(journal())
      const first = await page.evaluate(() => history.state.position)
      await page.addInitScript((position) => (window.first = position), first)
      await page.evaluate((position) => (window.first = position), first)
      const walks = fc.sample(fc.array(step, { minLength: 8, maxLength: 14 }), {
        seed: 5,
        numRuns: 14,
      })
      for (const [index, steps] of walks.entries()) {
        if (index % 5 === 4) await page.reload()
        await page.evaluate(walk, steps)
        await expectScreenToMatchRoute(app)
      }
    })
  })
}

test.describe('on an iPhone with motion', () => {
  test.use({ userAgent: IPHONE_AGENT, contextOptions: { reducedMotion: 'no-preference' } })

  /** Opens BTC and its plan, and drags a finger in from the left edge. */
  async function swipeFromPlan(app) {
    await app.launch(journal())
    await app.open('BTC')
    await app.tap('View plan')
    await expectScreenToMatchRoute(app)
    // Real touches would also start Chromium's own swipe, which an iPhone does not have.
    await app.screen.evaluate(async (target) => {
      const xs = [4, 30, 70, 120, 180, 240, 300, 360, 360]
      for (const [index, clientX] of xs.entries()) {
        const type = index === 0 ? 'touchstart' : index < xs.length - 1 ? 'touchmove' : 'touchend'
        const changedTouches = [new Touch({ identifier: 0, target, clientX, clientY: 400 })]
        target.dispatchEvent(
          new TouchEvent(type, { changedTouches, bubbles: true, composed: true }),
        )
        await new Promise((resolve) => setTimeout(resolve, 40))
      }
    })
  }

  test('a swipe from the edge in a browser is Safari’s alone, and goes one step back', async ({
    app,
    page,
  }) => {
    await swipeFromPlan(app)
    // Safari's own gesture ends in this.
    await go(page, -1)
    await expectScreenToMatchRoute(app)
    await app.at('BTC')
    await app.back('Journal')
  })

  test('a swipe from the edge in the native app goes one step back', async ({ app, page }) => {
    await fakeBridge(page, 'ios')
    await swipeFromPlan(app)
    await app.at('BTC')
    await expectScreenToMatchRoute(app)
    await app.tap('History')
    await app.at('BTC history')
    await app.back('BTC')
    await app.back('Journal')
  })

  test('Ionic does not slide a screen that Safari has slid', async ({ app, page }) => {
    const slides = () => page.evaluate(() => window.slides.splice(0).length)
    await page.addInitScript(() => {
      const { animate } = Element.prototype
      window.slides = []
      Element.prototype.animate = function (frames, timing) {
        if (timing.duration > 0) window.slides.push(frames)
        return animate.call(this, frames, timing)
      }
      Object.defineProperty(PopStateEvent.prototype, 'hasUAVisualTransition', {
        get: () => Boolean(window.swiping),
      })
    })
    await app.launch(journal())
    await app.open('BTC')
    await expectScreenToMatchRoute(app)
    await slides()

    await page.evaluate(() => (window.swiping = true))
    await go(page, -1)
    await app.at('Journal')
    expect(await slides()).toBe(0)
    await expect(page.locator('ion-router-outlet > .ion-page')).toHaveCount(1)

    await page.evaluate(() => (window.swiping = false))
    await app.open('ETH')
    await expectScreenToMatchRoute(app)
    expect(await slides()).toBeGreaterThan(0)
    await app.back('Journal')
    expect(await slides()).toBeGreaterThan(0)
  })

  test('a screen slides in with its title, its reminder and its buttons', async ({ app, page }) => {
    await app.launch(journal(), { safariNoticeSeen: false })
    await page.evaluate(() => {
      const { animate } = Element.prototype
      window.slid = []
      Element.prototype.animate = function (frames, timing) {
        if (/translateX\(99/.test(JSON.stringify(frames))) window.slid.push(this.textContent)
        return animate.call(this, frames, timing)
      }
    })
    await app.open('AVAX')
    const slid = (await page.evaluate(() => window.slid)).join()
    for (const text of ['History', 'Cycle 1', 'Back up', 'View plan']) expect(slid).toContain(text)
  })
})

test('a card opens in a new tab with Control held, as any link does', async ({ app, context }) => {
  await app.launch(journal())
  const opened = context.waitForEvent('page')
  await app.card('ETH').click({ modifiers: ['Control'] })
  await expect((await opened).getByRole('heading', { level: 1 })).toHaveText('ETH')
  await app.at('Journal')
})

test('Asset Detail shows each new cycle, also after one that was called off', async ({ app }) => {
  await app.launch(journal())
  await app.open('BTC')
  await app.tap('New cycle')
  await app.confirm('Close')
  for (const number of [2, 3]) {
    await app.tap('New cycle')
    await app.startCycle()
    await app.back('BTC')
    await expect(app.screen).toContainText(RegExp(`Cycle ${number}\\s*Draft`))
  }
})

for (const way of ['Discard', 'Save plan']) {
  test(`after Back twice in an edited plan, ${way} still leaves`, async ({ app, page }) => {
    await app.launch([draft([buy('1')])])
    await app.open('BTC')
    await app.tap('Edit plan')
    await app.field('Price').fill('2')
    await go(page, -1)
    await expect(app.button('Discard')).toBeVisible()
    await go(page, -1)
    await expect(page.locator('ion-modal')).toHaveCount(0)
    await expect(page).toHaveURL(/plan$/)
    if (way === 'Discard') await app.tap('Back')
    await app.tap(way)
    await app.at('BTC')
    await app.back('Journal')
  })
}
