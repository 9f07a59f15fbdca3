import { expect, test } from '../support/app.js'
import { armed, buy, sell } from '../support/builders.js'

test.beforeEach(({ app }) =>
  app
    .launch([armed([buy('50000'), sell('60000')], { holdings: '0.1' })])
    .then(() => app.open('BTC')),
)

const holdings = async (app) => (await app.record()).asset.holdings

test('no outcome is preselected, and the sheet says what the amount is for', async ({ app }) => {
  await app.tap('Record decision', app.rung('$50,000'))
  await expect(app.sheet).toContainText('offers to update your holdings')
  await expect(app.sheet.getByRole('radio', { checked: true })).toHaveCount(0)
  await expect(app.button('Save decision')).toBeDisabled()
})

test('a followed decision with an amount offers the new holdings', async ({ app }) => {
  await app.decide('$50,000', 'Followed', { 'Executed price': '$49,950.5', Amount: '0.2' })
  await expect(app.sheet).toContainText('0.1 → 0.3 BTC')
  await app.confirm('Update holdings')
  await expect(app.field('Holdings')).toHaveValue('0.3')
  await expect(app.rung('$50,000')).toContainText('0.2 BTC at $49,950.50')
})

test('a sale of more than is held offers 0, and declining keeps the decision', async ({ app }) => {
  await app.decide('$60,000', 'Followed', { Amount: '0.5' })
  await expect(app.sheet).toContainText(/0.1 → 0 BTC.*more than you hold/s)
  await app.confirm('Keep as is')
  await expect(app.rung('$60,000')).toContainText('Followed')
  expect(await holdings(app)).toBe('0.1')
})

test('a missed decision offers no holdings', async ({ app, page }) => {
  await app.decide('$50,000', 'Missed', { Amount: '0.2' })
  await expect(page.locator('ion-modal')).toHaveCount(0)
})

test('closing the sheet with a typed note asks first', async ({ app, page }) => {
  await app.fillDecision('$50,000', 'Missed', { Note: 'Asleep' })
  await page.keyboard.press('Escape')
  await app.confirm('Keep editing')
  await expect(app.field('Note')).toHaveValue('Asleep')
  await page.evaluate(() => history.back())
  await app.confirm('Discard')
  await expect(page.locator('ion-modal')).toHaveCount(0)
  await expect(page).toHaveURL(/BTC$/)
  await app.back('Journal')
})

test('markup in a note stays text', async ({ app, page }) => {
  const Note = '<img src=x onerror="document.title=1"><b>bold</b> {{ 1 + 1 }}'
  await app.decide('$50,000', 'Missed', { Note })
  await app.tap('History')
  await app.at('BTC history')
  await page.getByRole('button', { name: /Buy \$50,000/ }).click()
  await expect(app.screen.getByText(Note)).toBeVisible()
  await expect(page.locator('img')).toHaveCount(0)
})

test('holdings save on Enter, and on leaving the screen', async ({ app, page }) => {
  await app.field('Holdings').fill('1 200,5')
  await page.keyboard.press('Enter')
  await expect(app.field('Holdings')).toHaveAccessibleDescription('Saved: 1,200.5 BTC')
  await app.field('Holdings').fill('0')
  await page.evaluate(() => history.back())
  await app.at('Journal')
  expect(await holdings(app)).toBe('0')
})

test('refused holdings are not saved, and leaving them asks first', async ({ app }) => {
  await app.field('Holdings').fill('-1')
  await app.tap('History')
  await app.confirm('Keep editing')
  await expect(app.field('Holdings')).toHaveAccessibleDescription('This cannot be negative.')
  expect(await holdings(app)).toBe('0.1')
  await app.field('Holdings').fill('2,500')
  await app.field('Holdings').press('Enter')
  await app.tap('2500 BTC')
  await expect.poll(() => holdings(app)).toBe('2500')
})

test('holdings are saved when the app is left in mid-typing', async ({ app }) => {
  await app.field('Holdings').fill('7.5')
  await app.show('hidden')
  await expect.poll(() => holdings(app)).toBe('7.5')
})

test('an entry that was not saved never overwrites the accepted offer', async ({ app, page }) => {
  await page.evaluate(() => {
    window.put = IDBObjectStore.prototype.put
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError')
    }
  })
  await app.field('Holdings').fill('9')
  await page.keyboard.press('Enter')
  await expect(page.getByRole('alert')).toContainText('Not saved')
  await app.field('Holdings').blur()
  await page.evaluate(() => void (IDBObjectStore.prototype.put = window.put))
  await app.decide('$50,000', 'Followed', { Amount: '0.2' })
  await app.confirm('Update holdings')
  await expect(app.field('Holdings')).toHaveValue('0.3')
  await app.back('Journal')
  expect(await holdings(app)).toBe('0.3')
})

test('a second tap after Save decision does not answer the holdings offer', async ({
  app,
  page,
}) => {
  await app.fillDecision('$50,000', 'Followed', { Amount: '0.2' })
  const { x, y, width } = await app.button('Save decision').boundingBox()
  await page.touchscreen.tap(x + width - 20, y + 20)
  await page.waitForTimeout(400)
  await page.touchscreen.tap(x + width - 20, y + 20)
  await expect(app.button('Update holdings')).toBeEnabled()
  expect(await holdings(app)).toBe('0.1')
})
