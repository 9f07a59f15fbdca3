import { expect, test } from '../support/app.js'
import { armed, buy, choice, decided, sell } from '../support/builders.js'

const DETAIL = { path: '/asset/BTC' }

/** Expects these parts of an element's text to stand from left to right. */
async function expectOrder(locator, ...parts) {
  const lefts = await locator.evaluate((element, parts) => {
    const node = [...element.childNodes].find(({ data }) => data?.trim())
    return parts.map((part) => {
      const range = document.createRange()
      range.setStart(node, node.data.indexOf(part))
      range.setEnd(node, node.data.indexOf(part) + part.length)
      return range.getBoundingClientRect().left
    })
  }, parts)
  expect(lefts).toEqual(lefts.toSorted((a, b) => a - b))
}

test.describe('in Hebrew', () => {
  test.use({ locale: 'he-IL' })

  test('a card’s clauses and a note keep their order', async ({ app, page }) => {
    const note = 'מכרתי BTC מוקדם'
    await app.launch([decided(armed([buy('1'), sell('60000')]), [choice('missed', { note })])])
    await expectOrder(page.getByText('% to go'), 'above', '60,000', '·', '17.6', '%', 'to go')
    await app.open('BTC')
    await expectOrder(page.getByText(/מכרתי BTC/), 'מוקדם', 'BTC', 'מכרתי')
  })
})

test.describe('in Egyptian Arabic', () => {
  test.use({ locale: 'ar-EG' })

  test('the holdings offer runs from the old figure to the new', async ({ app }) => {
    await app.launch([armed([buy('1')], { holdings: '0.1' })], DETAIL)
    await app.fillDecision('Buy at', 'Followed', { Amount: '0.2' })
    await expectOrder(app.sheet.getByText('→'), '٠٫١', '→', '٠٫٣', 'BTC')
  })
})

test.describe('on a device that travels', () => {
  test.use({ timezoneId: '' })

  test('a time on screen follows it from New York to Tokyo', async ({ app, page }) => {
    const cdp = await page.context().newCDPSession(page)
    const moveTo = (timezoneId) => cdp.send('Emulation.setTimezoneOverride', { timezoneId })
    await moveTo('America/New_York')
    await app.launch(
      [decided(armed([buy('1')]), ['missed'], Date.parse('2027-01-02T20:30Z'))],
      DETAIL,
    )
    await app.tap('History')
    await page.getByRole('button', { name: /Missed/ }).click()
    await expect(app.rung('Recorded')).toContainText('Jan 2, 2027, 3:30 PM')
    await moveTo('Asia/Tokyo')
    await expect(app.rung('Recorded')).toContainText('Jan 3, 2027, 5:30 AM')
  })
})

test('a translated page still follows the feed', async ({ app, clock, context, page }) => {
  await app.launch([armed([buy('50000')])])
  await expect(page.getByText('Prices checked up to')).toBeVisible()
  await app.loaded()
  const translate = () =>
    page.evaluate(() => {
      const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT)
      const nodes = []
      while (walker.nextNode()) if (walker.currentNode.data.trim()) nodes.push(walker.currentNode)
      for (const node of nodes)
        node.replaceWith(Object.assign(document.createElement('font'), { textContent: node.data }))
    })
  await translate()
  app.standIn.prices.BTC = '49000'
  await clock.pass(60)
  await expect(app.card('BTC')).toContainText(/\$49,000.00.*Needs attention/s)
  await translate()
  app.standIn.mode = 'drop'
  await context.setOffline(true)
  await clock.pass(180)
  await expect(app.chip).toHaveText('Offline')
  await expect(app.card('BTC')).toContainText('3 min ago · not current')
})
