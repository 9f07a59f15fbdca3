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

test.describe('Android’s Back in a browser', () => {
  // Escape makes the same close request. Android's comes with no key event, so the page gets none.
  test.beforeEach(({ page }) =>
    page.addInitScript(() =>
      addEventListener('keydown', (event) => event.stopImmediatePropagation(), true),
    ),
  )
  const back = (page) => page.keyboard.press('Escape')

  test('closes a sheet on the Dashboard', async ({ app, page }) => {
    await app.launch([armed([buy('50000')])])
    await app.loaded()
    await app.chip.click()
    await expect(app.button('Save source')).toBeVisible()
    await back(page)
    await expect(page.locator('ion-modal')).toHaveCount(0)
    await app.at('Journal')
  })

  test('asks about typing each time, and closes one sheet at a time', async ({ app, page }) => {
    await app.launch([armed([buy('50000')])])
    await app.open('BTC')
    await app.loaded()
    await app.fillDecision('$50,000', 'Missed', { Note: 'Typed' })
    for (let round = 0; round < 2; round++) {
      await back(page)
      await expect(app.button('Discard')).toBeVisible()
      await back(page)
      await expect(page.locator('ion-modal')).toHaveCount(1)
      await expect(app.field('Note')).toHaveValue('Typed')
    }
    await expect(page).toHaveURL(/BTC$/)
  })
})

test('each Escape acts once: on the top sheet, and never on the screen', async ({ app, page }) => {
  await app.launch([armed([buy('50000')])])
  await app.open('BTC')
  await app.loaded()
  await app.fillDecision('$50,000', 'Missed', { Note: 'Typed' })
  await page.keyboard.press('Escape')
  await expect(app.button('Discard')).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(page.locator('ion-modal')).toHaveCount(1)
  await app.confirm('Save decision')
  await page.keyboard.press('Escape')
  await app.tap('History')
  await app.at('BTC history')
})

test('a note’s field fits its text at any width, and keeps the caret in view', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 390, height: 500 })
  await app.launch([armed([buy('50000')])], DETAIL)
  // As on iOS before 26.2.
  await page.addStyleTag({ content: 'textarea { field-sizing: fixed !important }' })
  await app.fillDecision('$50,000', 'Missed')
  const note = app.field('Note')
  const hidden = () => note.evaluate((field) => field.scrollHeight - field.clientHeight)
  const oneLine = (await note.boundingBox()).height

  await note.pressSequentially('Waited for the daily close, and slept\nHalf\nRetest\n')
  expect(await hidden()).toBe(0)
  const [field, form] = [await note.boundingBox(), await app.sheet.locator('form').boundingBox()]
  // The field's padding may be out of view, but not its last line.
  expect(field.y + field.height - 15).toBeLessThanOrEqual(form.y + form.height)
  await page.setViewportSize({ width: 280, height: 500 })
  expect((await note.boundingBox()).height).toBeGreaterThan(field.height)
  expect(await hidden()).toBe(0)
  await note.clear()
  expect((await note.boundingBox()).height).toBe(oneLine)
})
