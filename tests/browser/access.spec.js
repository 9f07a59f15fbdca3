import AxeBuilder from '@axe-core/playwright'
import { expect, test } from '../support/app.js'
import {
  armed,
  arming,
  backupOf,
  breakout,
  buy,
  choice,
  decided,
  draft,
  NOW,
  renewed,
  stop,
} from '../support/builders.js'
import { IPHONE_AGENT } from '../support/phone.js'

const WCAG = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa']

function pepe(count) {
  const more = { amount: '1200000000', note: 'A note' }
  const levels = Array.from({ length: count }, (_, i) => buy(`0.00000${8951 - i * 37}`, more))
  const first = armed(levels, { symbol: 'PEPE', holdings: '1200000000', anchor: '0.000009' })
  const choices = levels.map((_, i) => choice(i % 2 ? 'missed' : 'followed', more))
  return arming(renewed(decided(first, choices)))
}

/** In francs, with a level that a live price flags and one that only the history reaches. */
const sol = () =>
  armed([breakout('140'), stop('120'), buy('100')], {
    symbol: 'SOL',
    quoteCurrency: 'CHF',
    anchor: '130',
    holdings: '6',
    at: NOW - 7_200_000,
  })

/** Visits every screen and sheet, and calls `check` on each. */
async function tour(app, levels, check) {
  const { page } = app
  const visit = async (name, action) => {
    await action()
    // Long lists are drawn over several frames.
    await page.waitForTimeout(600)
    await test.step(name, check)
  }
  const sheet = async (name, open, close = 'Close') => {
    await visit(name, open)
    await page.waitForTimeout(250)
    await app.confirm(close)
  }
  Object.assign(app.standIn.prices, { PEPE: '0.00000891234', SOL: '150' })
  app.standIn.spikes.push({ symbol: 'SOL', time: NOW - 3_600_000, price: 119 })
  const oddCoin = { symbol: 'LONGMOON'.repeat(5), name: `<b>${'Moon'.repeat(30)}`, coinId: 'odd' }
  app.standIn.coins = [...app.standIn.coins, oddCoin]

  await visit('Introduction', () => page.goto('/'))
  for (const slide of [2, 3, 4]) await visit(`Slide ${slide}`, () => app.tap('Next'))
  await visit('Empty Dashboard', () => app.tap('Get started'))
  await visit('Dashboard', async () => {
    await app.launch([pepe(levels), sol()], {
      raw: { 'asset-ETH': 'corrupt' },
      keys: { coinGecko: 'CG-key', alphaVantage: '' },
    })
    // The cards take no tap just after a reached level has moved them.
    await expect(app.screen).toContainText('Prices checked up to')
    await app.card('SOL').click({ trial: true })
  })
  await visit('Review', () => app.tap('Review'))
  await app.back('Journal')
  await visit('Reached levels', () => app.open('SOL'))
  await sheet('Finish cycle', () => app.tap('Finish cycle'))
  await visit('A level that waits', () => app.tap('Record decision', app.rung('Stop')))
  await visit('One sheet over another', () => app.tap('Answer Breakout CHF 140 first'))
  await app.tap('As planned')
  await app.tap('Save decision', app.sheet)
  await expect(page.locator('ion-modal')).toHaveCount(1)
  await visit('The question about the amount', () => app.tap('As planned'))
  await app.tap('All 6 SOL')
  await sheet(
    'The warning about the Stop',
    async () => {
      await app.field('Amount').fill('2')
      await app.choose('Missed')
    },
    'Save decision',
  )
  await visit('No Stop is watched', () => expect(app.screen).toContainText('No Stop is watched'))
  await app.back('Journal')
  await sheet('Price feed', () => app.chip.click())
  await visit('Asset Detail', () => app.open('PEPE'))
  await sheet(
    'Record Decision',
    () => app.fillDecision('$0.000008951', 'Missed', { Amount: '1100000000' }),
    'Save decision',
  )
  await visit('Correct', () => app.tap('Correct'))
  await visit('The question about holdings', () => app.tap('Take back'))
  await app.read()
  await page.getByRole('button', { name: /^Change to/ }).click()
  await expect(page.locator('ion-modal')).toHaveCount(0)
  await sheet('Remove asset', () => app.tap('Remove asset'))
  await visit('History', () => app.tap('History'))
  await visit('A level’s detail', () =>
    page
      .getByRole('button', { name: /Missed/ })
      .first()
      .click(),
  )
  await app.back('PEPE')
  await visit('Locked plan', () => app.tap('View plan'))
  await app.back('PEPE')
  await sheet('New Cycle', () => app.tap('New cycle'), 'Start new cycle')
  await app.field('Price', app.level(1)).fill('85,000')
  await app.choose('Stop', app.level(2))
  await visit('Plan Editor', () => app.tap('Arm'))
  await app.tap('85 USD')
  await sheet('Arm', () => app.tap('Arm'))
  await sheet('Discard', () => app.tap('Back'), 'Discard')
  await app.at('PEPE')
  await app.back('Journal')
  await visit('Add Asset', () => app.tap('Add asset'))
  await visit('Picked asset', () => page.getByRole('button', { name: /^FET / }).click())
  await app.tap('Back')
  await page.getByRole('searchbox').fill('moon')
  await visit('Search', () => app.tap('Search CoinGecko'))
  await page.getByRole('button', { name: /^LONGMOON/ }).click()
  app.standIn.prices[oddCoin.symbol] = '2'
  await visit('Empty plan', () => app.tap('Save asset'))
  await sheet('Copy plan', () => app.tap('Copy plan'))
  await app.back('Journal')
  await visit('Export', () => app.tap('Export'))
  await sheet('Restore', () => app.chooseBackup(backupOf([pepe(1), sol(), armed([buy('1')])])))
  await app.back('Journal')
  await app.tap('Help')
  await visit('Help', () => page.getByText('Feed status').click())
}

/** Runs in the page. Lists what is cut off, too small to tap, covered, or under the footer. */
function layoutFaults() {
  const faults = []
  const top =
    [...document.querySelectorAll('ion-modal')].at(-1) ??
    document.querySelector('ion-router-outlet > .ion-page:not(.ion-page-hidden)')
  const footer = document.querySelector('.disclaimer').getBoundingClientRect()
  if (footer.height === 0 || footer.bottom > innerHeight + 1) faults.push('the footer is not shown')

  for (const element of top.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], option')) continue
    const name = `${element.localName} "${element.textContent.trim().slice(0, 30)}"`
    const { left, right } = element.getBoundingClientRect()
    const isClipped = getComputedStyle(element.parentElement).textOverflow === 'ellipsis'
    if (!isClipped && (left < -1 || right > innerWidth + 1)) faults.push(`${name} sticks out`)
    if (element.matches('input') && element.scrollWidth > element.clientWidth + 1) {
      faults.push(`"${element.value}" is cut off`)
    }
    if (
      element.matches('input, select, textarea') &&
      element.type !== 'radio' &&
      element.type !== 'checkbox' &&
      parseFloat(getComputedStyle(element).fontSize) < 16
    ) {
      faults.push(`iOS would zoom in on ${name}`)
    }
    if (element.matches('.fitted:not(input)')) {
      const range = document.createRange()
      range.selectNodeContents(element)
      if (range.getClientRects().length > 1) faults.push(`${name} is split over lines`)
    }
    // A code or a word that fits a line must not be split. Longer ones have to be.
    for (const node of element.childNodes) {
      for (const { index, 0: word } of node.data?.matchAll(/\b[a-z]{2,8}\b/gi) ?? []) {
        const range = document.createRange()
        range.setStart(node, index)
        range.setEnd(node, index + word.length)
        const lines = new Set([...range.getClientRects()].map(({ top }) => Math.round(top)))
        if (lines.size > 1) faults.push(`"${word}" is split in ${name}`)
      }
    }
    if (!element.matches('a, button, ion-button, input, select, textarea, summary')) continue

    element.scrollIntoView({ block: 'center' })
    const box = element.getBoundingClientRect()
    if (Math.min(box.width, box.height) < 43.9) faults.push(`${name} is under 44 px`)
    const [x, y] = [box.x + box.width / 2, box.y + box.height / 2]
    const isHit = element.disabled || element.contains(document.elementFromPoint(x, y))
    if (!isHit || y > footer.top) faults.push(`${name} cannot be reached`)
  }
  return faults
}

for (const [mode, device] of Object.entries({ md: {}, ios: { userAgent: IPHONE_AGENT } })) {
  test.describe(`in ${mode} mode`, () => {
    test.use(device)
    test.slow()

    for (const colorScheme of ['light', 'dark']) {
      test(`axe finds no violation in ${colorScheme}`, async ({ app, page }) => {
        await page.emulateMedia({ colorScheme })
        await tour(app, 3, async () => {
          const { violations } = await new AxeBuilder({ page }).withTags(WCAG).analyze()
          const found = violations.flatMap(({ id, nodes }) => nodes.map((n) => `${id}: ${n.html}`))
          expect.soft([...found, ...(await page.evaluate(layoutFaults))]).toEqual([])
        })
        await expect(page.locator('html')).toHaveAttribute('mode', mode)
      })
    }

    test('every screen holds at 320 px with 200% text', async ({ app, page }) => {
      await page.setViewportSize({ width: 320, height: 568 })
      const cdp = await page.context().newCDPSession(page)
      await cdp.send('Page.setFontSizes', { fontSizes: { standard: 32 } })
      await tour(app, 20, async () => expect.soft(await page.evaluate(layoutFaults)).toEqual([]))
      await expect(page.locator('html')).toHaveCSS('font-size', '32px')
    })
  })
}

test('at 400% zoom, every control can be reached', async ({ app, page }) => {
  test.slow()
  await page.setViewportSize({ width: 320, height: 180 })
  await tour(app, 3, async () => expect.soft(await page.evaluate(layoutFaults)).toEqual([]))
})

test('at 320x256, each slide of the introduction can be read from its top', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 320, height: 256 })
  await page.goto('/')
  for (const button of ['Next', 'Next', 'Next', 'Get started']) {
    const slide = page.getByRole('region')
    await expect(slide.getByRole('heading')).toBeInViewport({ ratio: 0.99 })
    expect(await slide.evaluate((one) => one.scrollHeight - one.clientHeight)).toBe(0)
    await app.tap(button)
  }
  await app.at('Journal')
})

test('with forced colours, every state shows', async ({ app, page }) => {
  /** Expects a control to look different after a change. */
  async function expectChange(control, change) {
    await control.scrollIntoViewIfNeeded()
    const picture = async () => {
      await page.evaluate(() => document.activeElement.blur())
      return (await control.screenshot()).toString('base64')
    }
    const before = await picture()
    await change()
    expect(await picture()).not.toBe(before)
  }
  const option = (name) => page.locator('label').filter({ hasText: name }).last()

  await page.emulateMedia({ forcedColors: 'active' })
  await app.launch([arming(draft([buy('1'), stop('0.5')]))], { path: '/asset/BTC' })
  await app.fillDecision('$1', 'Missed', { Amount: '1' })
  await expectChange(option('Hesitated'), () => app.choose('Hesitated'))
  await expectChange(page.getByRole('switch'), () => page.getByRole('switch').uncheck())
  await app.confirm('Save decision')
  await app.tap('New cycle')
  await app.read()
  await app.startCycle()
  await expectChange(option('Breakout'), () => app.choose('Breakout', app.level(2)))
})

for (const [reducedMotion, moves] of [
  ['reduce', false],
  ['no-preference', true],
]) {
  test(`with motion set to ${reducedMotion}, screens ${moves ? 'move' : 'stay still'}`, async ({
    app,
    page,
  }) => {
    await page.emulateMedia({ reducedMotion })
    await page.addInitScript(() => {
      const { animate } = Element.prototype
      window.moved = false
      Element.prototype.animate = function (frames, timing) {
        window.moved ||= timing.duration > 0
        return animate.call(this, frames, timing)
      }
    })
    await app.launch([pepe(2)])
    await app.open('PEPE')
    await app.decide('$0.000008951', 'Followed', { Amount: '1' })
    await app.tap('New cycle')
    await app.startCycle('PEPE')
    await app.arm('PEPE')
    await app.back('Journal')
    expect(await page.evaluate(() => window.moved)).toBe(moves)
  })
}
