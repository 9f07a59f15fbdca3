import { expect, test } from '../support/app.js'
import { armed, buy, sell } from '../support/builders.js'

test.beforeEach(({ app }) =>
  app
    .launch([armed([buy('50000'), sell('60000')], { holdings: '0.1' })])
    .then(() => app.open('BTC')),
)

const holdings = async (app) => (await app.record()).asset.holdings

const updateHoldings = (app) => app.sheet.getByRole('switch', { name: 'Update holdings' })

test('no outcome is preselected, and a level with no mark says that trading early is a Missed', async ({
  app,
}) => {
  await app.tap('Record decision', app.rung('$50,000'))
  await expect(app.sheet).toContainText(/Traded early.*That is Missed/)
  await expect(app.sheet.getByRole('radio', { checked: true })).toHaveCount(0)
  await expect(app.button('Save decision')).toBeDisabled()
})

test('a trade is counted with its decision, and once after Take back', async ({ app }) => {
  const record = async () => {
    await app.fillDecision('$50,000', 'Followed', { 'Executed price': '$49,950.5', Amount: '0.2' })
    await expect(updateHoldings(app)).toHaveAccessibleDescription('0.1 → 0.3 BTC')
    await app.confirm('Save decision')
    await expect(app.field('Holdings')).toHaveValue('0.3')
  }
  await record()
  await expect(app.rung('$50,000')).toContainText('0.2 BTC at $49,950.50 · 0.1% below the level')
  await app.tap('Correct')
  await expect(updateHoldings(app)).toHaveAccessibleDescription(
    'Holdings stay at 0.3 BTC If you take it back: 0.3 → 0.1 BTC',
  )
  await app.confirm('Take back')
  await record()
})

test('a sale of more than is held offers 0, and the switch leaves the holdings alone', async ({
  app,
}) => {
  await app.fillDecision('$60,000', 'Followed', { Amount: '0.5' })
  await expect(app.sheet).toContainText('0.1 → 0 BTC. Sales then exceed holdings by 0.4 BTC')
  await updateHoldings(app).uncheck()
  await app.confirm('Save decision')
  await expect(app.rung('$60,000')).toContainText('Followed')
  expect(await holdings(app)).toBe('0.1')
  await app.tap('Correct')
  await expect(updateHoldings(app)).toBeChecked()
})

test('a miss takes one optional reason, and shows it with its gap and note in History and Review', async ({
  app,
}) => {
  await app.fillDecision('$60,000', 'Missed', { 'Executed price': '5100000', Note: 'Panic' })
  await expect(app.sheet).toContainText('8,400% above the level')
  await app.field('Executed price').fill('51000')
  const reason = app.sheet.getByRole('radio', { name: 'Hesitated' })
  await reason.check()
  await reason.click()
  await expect(reason).not.toBeChecked()
  await app.choose('Acted early')
  await app.confirm('Save decision')
  const lines = /Acted early\s*\$51,000 · 15% below the level\s*Panic/
  await app.tap('History')
  await app.at('BTC history')
  await expect(app.rung('Sell $60,000')).toContainText(lines)
  await app.back('BTC')
  await app.back('Journal')
  await app.tap('Review')
  await expect(app.screen).toContainText(/ring leaves out 1.*by reason\s*Acted early\s*1 of 1/s)
  await expect(app.screen).toContainText(lines)
})

test('a correction away from Followed keeps no trade, and no note as the reason', async ({
  app,
}) => {
  await app.fillDecision('$50,000', 'Followed', { Amount: '0.2', Note: 'Filled' })
  await app.tap('As planned')
  await app.confirm('Save decision')
  await app.tap('Correct')
  await app.choose('Did not apply')
  await expect(app.field('Note')).toHaveValue('')
  await app.choose('Missed')
  await expect(app.field('Note')).toHaveValue('Filled')
  await app.confirm('Save decision')
  expect(await app.record()).toMatchObject({
    asset: { holdings: '0.1' },
    cycle: { decisions: [{ outcome: 'missed', executedPrice: null, amount: null }] },
  })
})

test('a long note that was taken back leaves the outcomes in view', async ({ app }) => {
  await app.decide('$50,000', 'Missed', { Note: 'A long line\n'.repeat(150) })
  await app.tap('Correct')
  await app.confirm('Take back')
  await app.tap('Record decision', app.rung('$50,000'))
  await expect(app.sheet.getByRole('radio', { name: 'Followed' })).toBeInViewport({ ratio: 1 })
})

test('by keyboard, the focus stays on a reached level through saving and Take back', async ({
  app,
  page,
}) => {
  app.standIn.prices.BTC = '49000'
  await app.pollNow()
  const rung = app.rung('$50,000')
  await expect(rung).toContainText('Needs attention')
  const hasFocus = () =>
    expect.poll(() => rung.evaluate((one) => one.matches(':focus-within'))).toBe(true)
  await app.button('Record decision', rung).press('Enter')
  await app.button('As planned').press('Enter')
  await app.button('Save decision').press('Enter')
  await expect(page.locator('ion-modal')).toHaveCount(0)
  await hasFocus()
  await app.button('Correct').press('Enter')
  await app.button('Take back').press('Enter')
  await expect(page.locator('ion-modal')).toHaveCount(0)
  await hasFocus()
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

test('an entry that was not saved never overwrites a counted trade', async ({ app, page }) => {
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
  await expect(app.field('Holdings')).toHaveValue('0.3')
  await app.back('Journal')
  expect(await holdings(app)).toBe('0.3')
})
