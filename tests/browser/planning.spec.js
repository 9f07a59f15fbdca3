import { drive, expect, SOURCES, test } from '../support/app.js'
import { armed, buy, choice, decided, draft, sell } from '../support/builders.js'

const EDITOR = { path: '/asset/BTC/plan' }
const savedLevels = async (app) => (await app.record()).cycle.levels

test('a duplicate asset is refused, and the last currency is the next default', async ({ app }) => {
  await app.launch()
  await app.addAsset('ETH', { holdings: '1200000000.12345678', currency: 'EUR' })
  await app.back('Journal')
  await expect(app.card('ETH')).toContainText('€3,000.00')
  expect((await app.record('ETH')).asset.holdings).toBe('1200000000.12345678')

  await app.tap('Add asset')
  await app.page.getByRole('button', { name: /^ETH / }).click()
  await expect(app.page.getByRole('alert')).toHaveText('ETH is already in your journal.')
  await expect(app.button('Save asset')).toBeDisabled()
  await app.tap('Change')
  await app.page.getByRole('button', { name: /^SOL / }).click()
  await expect(app.page.getByLabel('Quote currency')).toHaveValue('EUR')
})

test('the search follows an Android keyboard’s unfinished word', async ({ app, page }) => {
  await app.launch([], { path: '/add' })
  await page.getByRole('searchbox').focus()
  const cdp = await page.context().newCDPSession(page)
  await cdp.send('Input.imeSetComposition', { text: 'sola', selectionStart: 4, selectionEnd: 4 })
  await expect(app.screen.getByRole('listitem')).toHaveText(['SOL Solana'])
})

test('a refusal stands beside its field and keeps what was typed', async ({ app }) => {
  await app.launch([draft()], EDITOR)
  await app.addLevel('Buy', '12abc', { amount: '0.123456789', note: 'x'.repeat(2001) })
  await app.addLevel('Buy', '')
  await app.tap('Save plan')
  const [price, amount, note] = ['Price', 'Amount', 'Note'].map((n) => app.field(n, app.level(1)))
  await expect(price).toBeFocused()
  await expect(price).toHaveValue('12abc')
  await expect(price).toHaveAccessibleDescription(/“abc” is not part of a number/)
  await expect(amount).toHaveAccessibleDescription(/8 decimals/)
  await expect(note).toHaveAccessibleDescription(/2,000 characters/)
  await expect(note).toHaveValue('x'.repeat(2001))
  await expect(app.field('Price', app.level(2))).toHaveAccessibleDescription('Enter a number.')
  expect(await savedLevels(app)).toEqual([])
})

test('an ambiguous number is saved only once a reading is tapped', async ({ app }) => {
  await app.launch([draft()], EDITOR)
  await app.addLevel('Buy', '85,000')
  await app.tap('Save plan')
  await expect(app.button('85 USD')).toBeVisible()
  expect(await savedLevels(app)).toEqual([])
  await app.tap('85000 USD')
  await app.tap('Save plan')
  await app.at('BTC')
  expect(await savedLevels(app)).toMatchObject([{ price: '85000' }])
})

test.describe('on a German device', () => {
  test.use({ locale: 'de-DE' })

  test('Export starts on Spreadsheet, and still has the plain CSV', async ({ app, page }) => {
    const made = choice('followed', { executedPrice: '2.125', amount: '1375' })
    await app.launch([decided(armed([buy('2.2')]), [made])], { path: '/export' })
    await expect(page.getByRole('radio', { name: 'Spreadsheet' })).toBeChecked()
    expect(await app.download()).toContain(';followed;"2,125";1375;')
    await app.choose('CSV')
    expect(await app.download()).toContain(',followed,2.125,1375,')
  })

  test('numbers show, prefill and parse in its way', async ({ app }) => {
    await app.launch(
      [draft([buy('2.125'), buy('0.00000089')], { quoteCurrency: 'EUR', anchor: '51000' })],
      EDITOR,
    )
    await expect(app.field('Price', app.level(1))).toHaveValue('2,125')
    await app.addLevel('Buy', '3.450,50 €', { amount: '0,5' })
    await app.tap('Save plan')
    await expect(app.screen.getByRole('listitem')).toContainText([
      '51.000,00 €',
      '3.450,50 €',
      '2,125 €',
      '0,00000089 €',
    ])
    expect((await savedLevels(app)).map(({ price }) => price).join()).toBe(
      '2.125,0.00000089,3450.5',
    )
  })
})

test('a sell with no holdings needs a confirmed warning', async ({ app }) => {
  await app.launch([draft()], EDITOR)
  await app.addLevel('Sell', '60000')
  await app.tap('Save plan')
  await app.confirm('Keep editing')
  expect(await savedLevels(app)).toEqual([])
  await app.tap('Save plan')
  await app.confirm('Continue')
  await expect(app.rung('$60,000')).toContainText('Sell at or above')
})

test('Arm marks a reached level, and saves the screen in the same write', async ({ app }) => {
  await app.launch([draft([buy('45000')], { holdings: '1', anchor: '40000' })], {
    ...EDITOR,
    ...SOURCES['Alpha Vantage'],
  })
  await expect(app.screen).toContainText('$51,000.00')
  await app.addLevel('Sell', '40000', { amount: '0.5' })
  await app.tap('Arm')
  await expect(app.sheet.getByRole('alert')).toHaveText(
    'Already reached: Sell at or above $40,000.',
  )
  await expect(app.sheet.getByRole('listitem')).toHaveText([
    /^Buy at or below \$45,000\s*No amount\s*11.8% below$/,
    /^Sell at or above \$40,000\s*0.5 BTC\s*21.6% below$/,
  ])
  await app.confirm('Arm plan')
  await expect(app.rung('$40,000')).toContainText('Needs attention')
  expect(await app.record()).toMatchObject({ revision: 2, cycle: { anchorPrice: '51000' } })
})

test('a plan takes 20 levels', async ({ app }) => {
  await app.launch([draft(Array.from({ length: 19 }, (_, index) => buy(`${index + 1}`)))], EDITOR)
  await app.tap('Add level')
  await expect(app.level(20)).toBeInViewport()
  await expect(app.button('Add level')).toBeDisabled()
  await expect(app.screen).toContainText('A plan holds 20 levels.')
})

test('leaving unsaved edits asks first, by either Back', async ({ app, page }) => {
  await app.launch([draft([buy('1')])])
  await app.open('BTC')
  await app.tap('Edit plan')
  await app.field('Price').fill('2')
  await app.tap('Back')
  await app.confirm('Keep editing')
  await expect(page).toHaveURL(/plan$/)
  await expect(app.field('Price')).toHaveValue('2')
  await page.evaluate(() => history.back())
  await app.confirm('Discard')
  await app.at('BTC')
  await app.tap('Edit plan')
  await expect(app.field('Price')).toHaveValue('1')
  await app.back('BTC')
  await app.back('Journal')
})

test('a double tap acts once', async ({ app, page }) => {
  await app.launch([draft([buy('1'), buy('2'), buy('3')])], EDITOR)
  await app.button('Remove level', app.level(1)).dblclick()
  await expect(page.getByRole('group')).toHaveCount(2)
  await app.button('Arm').dblclick({ delay: 60 })
  await expect(app.button('Arm plan')).toBeVisible()
  expect((await app.record()).cycle.state).toBe('draft')
  await app.button('Arm plan').dblclick()
  await app.at('BTC')
  await app.button('New cycle').dblclick()
  await app.button('Start new cycle').dblclick()
  await app.at('BTC plan')
  expect((await app.record()).cycle.number).toBe(2)
})

test('the ladder runs from the highest level, with the price in its place', async ({ app }) => {
  await app.launch([draft([buy('9000'), sell('100000'), buy('50000')])], { path: '/asset/BTC' })
  await expect(app.screen.getByRole('listitem')).toContainText([
    '$100,000',
    'Current price',
    '$50,000',
    '$9,000',
  ])
  await expect(app.button('Record decision')).toHaveCount(0)
})

test('with no price, planning still works and levels are copied with a notice', async ({ app }) => {
  app.standIn.prices = {}
  await app.launch([armed([buy('50000')], { anchor: '52000' })])
  await expect(app.card('BTC')).toContainText('Prices unavailable for this asset')
  await expect(app.chip).toHaveText('No prices')
  await app.open('BTC')
  await app.decide('$50,000', 'Missed')
  await expect(app.screen.getByRole('img')).toHaveText('0%')
  await app.tap('New cycle')
  await expect(app.sheet).toContainText('copied unchanged, because there is no fresh price.')
  await app.startCycle()
  await expect(app.field('Price')).toHaveValue('50000')
})

test('a new cycle’s preview follows the feed, and is saved as it shows', async ({ app, clock }) => {
  await app.launch([armed([buy('45000')], { anchor: '50000' })], { path: '/asset/BTC' })
  await expect(app.chip).toHaveText('Live')
  await app.tap('New cycle')
  await expect(app.sheet).toContainText('$45,900')
  app.standIn.prices.BTC = '60000'
  await clock.pass(60)
  await expect(app.sheet).toContainText(/from \$50,000.00 to \$60,000.00.*\$54,000/s)
  await app.startCycle()
  expect((await app.record()).cycle).toMatchObject({
    anchorPrice: '60000',
    levels: [{ price: '54000' }],
  })
})

test('Arm has one confirmation, whose warning offers Wait for entry', async ({
  app,
  clock,
  page,
}) => {
  async function expectAt(price, ...statuses) {
    app.standIn.prices.BTC = price
    await clock.pass(60)
    await expect(app.rung('Current price')).toContainText(price)
    await expect(app.rung('at or')).toContainText(statuses)
  }
  app.standIn.prices.BTC = '150'
  await app.launch([draft([buy('145'), sell('160')])], EDITOR)
  await expect(page.getByRole('switch', { name: 'Wait for entry' })).not.toBeChecked()
  await app.tap('Arm')
  await expect(app.sheet.getByRole('alert')).toContainText('you hold no BTC')
  await app.sheet.getByRole('switch', { name: 'Wait for entry' }).check()
  await expect(app.sheet.getByRole('alert')).toHaveCount(0)
  await app.confirm('Arm plan')
  await app.at('BTC')
  await expectAt('161', 'Waiting for entry', 'Pending')
  await expectAt('144', 'Pending', 'Needs attention')
  await expectAt('162', 'Needs attention', 'Needs attention')
})

test('New cycle can keep the prices', async ({ app }) => {
  await app.launch([armed([sell('60000')], { anchor: '34000' })], { path: '/asset/BTC' })
  await app.tap('New cycle')
  await expect(app.sheet.getByRole('listitem')).toContainText('$60,000 → $90,000')
  await app.choose('Keep prices')
  await app.startCycle()
  await expect(app.field('Price')).toHaveValue('60000')
})

for (const [opener, action, record, path] of [
  ['Arm', 'Arm plan', draft([buy('450000')]), '/asset/BTC/plan'],
  ['New cycle', 'Start new cycle', armed([buy('45000')]), '/asset/BTC'],
]) {
  test(`a second tap on ${opener} within 0.8 s leaves its sheet open`, async ({ app, page }) => {
    await app.launch([record], { path })
    await app.button(opener).click({ trial: true })
    const { x, y } = await app.button(opener).boundingBox()
    const tapAt = (ms) => app.tapAt({ x: x + 30, y: y + 20 }, ms)
    const first = Date.now()
    await tapAt(first)
    await expect(app.button(action)).toBeVisible()
    await page.waitForTimeout(400)
    await tapAt(first + 400)
    await app.read()
    await expect(app.button(action)).toBeVisible()
    await tapAt(Date.now())
    await expect(app.button(action)).toHaveCount(0)
  })
}

test('typing survives the app being ended in the background, until it is discarded', async ({
  app,
  context,
}) => {
  await app.launch([draft()], EDITOR)
  await app.addLevel('Buy', '50000', { amount: '2,500' })
  await app.addLevel('Stop', '47000', { note: 'Firm' })
  await app.show('hidden')
  await expect.poll(async () => (await app.record()).unsavedPlan).not.toBeNull()
  await app.page.close()

  const next = drive(await context.newPage())
  await next.page.goto('/')
  await expect(next.card('BTC')).toContainText('edits that are not saved')
  await next.open('BTC')
  await next.tap('Edit plan')
  await expect(next.field('Amount', next.level(1))).toHaveValue('2,500')
  await expect(next.field('Note', next.level(2))).toHaveValue('Firm')
  await next.tap('Back')
  await next.confirm('Discard')
  await expect.poll(async () => (await next.record()).unsavedPlan).toBeNull()
})

test('removing a level by keyboard leaves the focus in the plan', async ({ app, page }) => {
  await app.launch([draft([buy('1'), buy('2')])], EDITOR)
  await app.button('Remove level', app.level(1)).press('Enter')
  await page.keyboard.press('Tab')
  await expect(app.level(1).getByRole('radio', { name: 'Buy' })).toBeFocused()
})
