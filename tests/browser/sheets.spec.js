import { expect, test } from '../support/app.js'
import { armed, buy, draft } from '../support/builders.js'

const DETAIL = { path: '/asset/BTC' }

test('a tall sheet stays below the status bar, with its Close in view', async ({ app, page }) => {
  const cdp = await page.context().newCDPSession(page)
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } })
  const levels = Array.from({ length: 20 }, (_, index) => buy(`${40000 + index}`))
  await app.launch([draft(levels)], { path: '/asset/BTC/plan' })
  await app.tap('Arm')
  await app.sheet.getByRole('listitem').last().scrollIntoViewIfNeeded()
  expect((await app.button('Close').boundingBox()).y).toBeGreaterThanOrEqual(59)
})

test('a slow save shows as busy, and holds the sheet open', async ({ app, page }) => {
  await app.launch([armed([buy('50000')])], DETAIL)
  await app.fillDecision('$50,000', 'Missed', { Note: 'Slow' })
  await page.evaluate(() => {
    navigator.locks.request('asset-', () => new Promise((resolve) => (window.release = resolve)))
  })
  await app.tap('Save decision')
  // At once, before the busy state shows.
  await app.button('Close').dispatchEvent('click')
  await expect(app.sheet.getByRole('status')).toHaveText('Saving…')
  await expect(app.button('Close')).toBeDisabled()
  await page.keyboard.press('Escape')
  await page.waitForTimeout(300)
  await expect(page.locator('ion-modal')).toHaveCount(1)
  await page.evaluate(() => window.release())
  await expect(page.locator('ion-modal')).toHaveCount(0)
  await expect(app.rung('$50,000')).toContainText('Slow')
})

test('a sheet over a sheet dims the one below', async ({ app }) => {
  await app.launch([armed([buy('50000')])], DETAIL)
  await app.fillDecision('$50,000', 'Missed', { Note: 'Typed' })
  await app.tap('Close')
  await expect(app.button('Discard')).toBeVisible()
  await expect(app.sheet.locator('ion-backdrop')).toHaveCSS('opacity', '0.5')
})

test('a reload asks before it drops a typed decision', async ({ app, page }) => {
  await app.launch([armed([buy('50000')])], DETAIL)
  await app.fillDecision('$50,000', 'Missed', { Note: 'Typed' })
  const asked = page.waitForEvent('dialog')
  await page.evaluate(() => void setTimeout(() => location.reload()))
  const dialog = await asked
  expect(dialog.type()).toBe('beforeunload')
  await dialog.dismiss()
  await expect(app.field('Note')).toHaveValue('Typed')
})
