import { HOUR } from '../../src/helpers/values/time.js'
import { expect, test } from '../support/app.js'
import { armed, buy, charted, NOW, sell, stop } from '../support/builders.js'

const SOL = { path: '/asset/SOL' }
const holdings = async (app) => (await app.record('SOL')).asset.holdings
const sheets = (app) => app.page.locator('ion-modal')

/** A plan whose history had these prices, an hour apart. */
const after = (prices, levels, held = '0') =>
  charted(
    armed(levels, { symbol: 'SOL', anchor: '150', holdings: held, at: NOW - 8 * HOUR }),
    prices.map((price, index) => [NOW - (7 - index) * HOUR, price]),
  )

/** Answers the level that the open sheet waits for, and comes back. */
async function answerFirst(app, name, offer) {
  await app.tap(`Answer ${name} first`)
  await expect(sheets(app)).toHaveCount(2)
  await app.tap('As planned')
  if (offer) await app.tap(offer, app.sheet)
  await app.tap('Save decision', app.sheet)
  await expect(sheets(app)).toHaveCount(1)
}

test.beforeEach(({ standIn }) => void (standIn.prices.SOL = '150'))

test('a Sell that is tapped first leads to its Buy, comes back, and asks how much', async ({
  app,
}) => {
  await app.launch(
    [after([144, 161], [buy('145', { amount: '10' }), stop('135'), sell('160')])],
    SOL,
  )
  const widthOf = async (price) =>
    (await app.button('Record decision', app.rung(price)).boundingBox()).width
  expect(await widthOf('$145')).toBeGreaterThan(2 * (await widthOf('$160')))
  await app.fillDecision('$160', 'Followed', { Note: 'Kept' })
  await expect(app.button('As planned')).toHaveCount(0)
  await answerFirst(app, 'Buy $145')
  await app.tap('As planned')
  await app.tap('All 10 SOL')
  await app.confirm('Save decision')
  expect(await app.record('SOL')).toMatchObject({
    asset: { holdings: '0' },
    cycle: { decisions: [{ amount: '10' }, { amount: '10', note: 'Kept' }] },
  })
})

test('a Stop waits for both Buys of one fall, and closing one of them saves nothing', async ({
  app,
  page,
}) => {
  const buys = [
    buy('140', { value: '700', amount: '5' }),
    buy('145', { value: '580', amount: '4' }),
  ]
  await app.launch([after([130], [stop('135'), ...buys])], SOL)
  await app.tap('Record decision', app.rung('$135'))
  await app.button('Answer Buy $145 first').focus()
  await Promise.all([page.keyboard.press('Enter'), page.keyboard.press('Enter')])
  await expect(app.button('As planned')).toBeVisible()
  await expect(sheets(app)).toHaveCount(2)
  await app.tap('Close', app.sheet)
  await expect(sheets(app)).toHaveCount(1)
  await answerFirst(app, 'Buy $145')
  await answerFirst(app, 'Buy $140')
  await app.tap('As planned')
  await app.tap('All 9 SOL')
  await app.confirm('Save decision')
  expect(await holdings(app)).toBe('0')
})

test('a Stop comes before a lower Buy that was reached later, in Finish cycle too', async ({
  app,
}) => {
  await app.launch(
    [after([137, 129], [buy('130', { amount: '4' }), stop('138'), sell('170')], '4')],
    SOL,
  )
  await app.tap('Finish cycle')
  await expect(app.sheet.getByRole('listitem')).toHaveText([/\$138/, /\$130/, /\$170/])
  await app.button('Record decision', app.sheet).nth(1).click()
  await expect(app.button('Finish and score')).toHaveCount(0)
  await expect(sheets(app)).toHaveCount(1)
  await answerFirst(app, 'Stop $138', 'All 4 SOL')
  await app.tap('As planned')
  await expect(app.sheet).toContainText('After this: No Stop is watched · 4 SOL held')
  await app.confirm('Save decision')
  await app.confirm('Finish and score')
  expect(await holdings(app)).toBe('4')
})

test('an entry with no mark does not wait, and a Stop that is answered before it asks how much', async ({
  app,
}) => {
  const [entry, exit] = [buy('130', { amount: '10' }), stop('135')]
  await app.launch([after([134], [entry, exit])], SOL)
  await app.tap('Record decision', app.rung('$135'))
  await app.tap('As planned')
  await expect(app.sheet).toContainText('How much did you sell?')
  await app.field('Amount').fill('10')
  await app.confirm('Save decision')
  await app.asPlanned('$130')
  expect(await holdings(app)).toBe('0')
})
