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
  const trade = { 'Executed price': '$49,950.5', Amount: '0.2' }
  await app.fillDecision('$50,000', 'Followed', trade)
  await expect(updateHoldings(app)).toHaveAccessibleDescription('0.1 → 0.3 BTC')
  await app.confirm('Save decision')
  await expect(app.field('Holdings')).toHaveValue('0.3')
  await expect(app.rung('$50,000')).toContainText('0.2 BTC at $49,950.50 · 0.1% below the level')
  await app.tap('Correct')
  await expect(app.sheet).toContainText('Holdings stay at 0.3 BTC')
  await app.answerHoldings('Take back', 'Change to 0.1 BTC')
  await app.fillDecision('$50,000', 'Followed', trade)
  await app.answerHoldings('Save decision', 'Change to 0.3 BTC')
  await expect(app.field('Holdings')).toHaveValue('0.3')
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
  await expect(app.screen).toContainText(/In all, 0 of 1\..*by reason\s*Acted early\s*1/s)
  await expect(app.screen).toContainText(lines)
})

test('a change of outcome erases nothing that was typed', async ({ app }) => {
  await app.decide('$50,000', 'Followed', {
    'Executed price': '53000',
    Amount: '0.2',
    Note: 'Filled',
  })
  await app.tap('Correct')
  await app.choose('Did not apply')
  await expect(app.sheet).toContainText('Saving asks about your holdings')
  await app.choose('Missed')
  await app.choose('Acted early')
  await app.confirm('Save decision')
  expect(await app.record()).toMatchObject({
    asset: { holdings: '0.3' },
    cycle: {
      decisions: [{ outcome: 'missed', executedPrice: '53000', amount: '0.2', note: 'Filled' }],
    },
  })
})

test('each outcome has its own hint, and the sheet says what holdings will do', async ({ app }) => {
  await app.fillDecision('$50,000', 'Followed')
  await expect(app.sheet).toContainText(
    /You did what the level said.*With no amount, holdings stay at 0.1 BTC/s,
  )
  await expect(app.sheet).not.toContainText('That is Missed')
  await app.choose('Did not apply')
  await expect(app.sheet).toContainText(/It counts in no score.*Holdings stay at 0.1 BTC/s)
})

test('on a small phone, Update holdings is in view whenever Save would change them', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 })
  await app.fillDecision('$50,000', 'Missed', { Note: 'Two\nlines' })
  await app.confirm('Save decision')
  await app.tap('Correct')
  await app.field('Amount').fill('0.25')
  await expect(updateHoldings(app)).toBeInViewport({ ratio: 1 })
  await expect(app.field('Amount')).toBeInViewport({ ratio: 0.99 })
  await expect(app.sheet.getByText('0.1 → 0.35 BTC')).toBeInViewport({ ratio: 1 })
})

test('sales past the holdings are named until a trade makes them up, or 0 is saved', async ({
  app,
}) => {
  const excess = app.screen.getByText('Recorded sales exceed your holdings by 0.4 BTC')
  await app.decide('$60,000', 'Followed', { Amount: '0.5' })
  await expect(app.field('Holdings')).toHaveValue('0')
  await app.show('hidden')
  await app.show('visible')
  await app.back('Journal')
  await app.open('BTC')
  await expect(excess).toBeVisible()
  await app.fillDecision('$50,000', 'Followed', { Amount: '1' })
  await expect(updateHoldings(app)).toHaveAccessibleDescription(
    '0 → 0.6 BTC, since 0.4 BTC of it is already recorded as sold',
  )
  await app.tap('Close')
  await app.read()
  await app.confirm('Discard')
  await app.tap('Save holdings')
  await expect(excess).toHaveCount(0)
  expect(await holdings(app)).toBe('0')
})

test('typed holdings stand when only a note is corrected', async ({ app }) => {
  await app.decide('$60,000', 'Followed', { Amount: '4' })
  await app.field('Holdings').fill('6')
  await app.tap('Correct')
  await app.field('Note').fill('Only a note')
  await app.confirm('Save decision')
  await expect(app.rung('$60,000')).toContainText('Only a note')
  expect(await holdings(app)).toBe('6')
})

test('typing in the sheet survives the app being ended, until it is saved or discarded', async ({
  app,
}) => {
  await app.fillDecision('$50,000', 'Missed', {
    'Executed price': '49,500',
    Amount: '$250',
    Note: 'Half',
  })
  await app.choose('Acted late')
  const second = await app.endAndReopen()
  await second.tap('Record decision', second.rung('$50,000'))
  await expect(second.sheet.getByRole('radio', { checked: true })).toHaveCount(2)
  await expect(second.field('Amount \\(USD')).toHaveValue('$250')
  await second.tap('Save decision')
  await second.tap('49500 USD')
  await second.confirm('Save decision')
  expect(await second.record()).toMatchObject({
    cycle: { decisions: [{ reason: 'acted_late', amount: '0.0050505', note: 'Half' }] },
  })

  await second.tap('Correct')
  await second.field('Note').fill('Again')
  const third = await second.endAndReopen()
  await third.tap('Correct')
  await expect(third.field('Note')).toHaveValue('Again')
  await third.tap('Close')
  await third.confirm('Discard')
  await expect.poll(async () => (await third.record()).unsavedDecisions).toEqual({})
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
