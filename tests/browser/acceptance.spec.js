import Papa from 'papaparse'
import { expect, SOURCES, test } from '../support/app.js'
import { fakeBridge } from '../support/bridge.js'
import { armed, arming, buy, decided, draft, renewed, sell } from '../support/builders.js'

// The spec's acceptance checks, by number.

test('1. a fresh install adds an asset with no holdings', async ({ app, page }) => {
  await page.goto('/')
  await app.finishIntro()
  await expect(page.getByText('No assets yet. Add one to build your first plan.')).toBeVisible()
  await expect(page.getByText('Complete a cycle to see adherence')).toBeVisible()
  await app.addAsset('BTC', { holdings: '0' })
  await app.addLevel('Buy', '50000')
  await app.tap('Save plan')
  await app.at('BTC')
  await app.back('Journal')
  await expect(app.card('BTC')).toContainText('Draft')
  await page.reload()
  await expect(app.card('BTC')).toContainText('Buy at or below $50,000 · 2% below')
})

test('2. arming locks the plan', async ({ app }) => {
  await app.launch([draft([buy('50000', { note: 'Dip' })])])
  await app.open('BTC')
  await app.tap('Edit plan')
  await app.arm()
  await expect(app.screen.getByText('Armed')).toBeVisible()
  await app.tap('View plan')
  await app.at('BTC plan')
  for (const name of ['Price', 'Amount', 'Note']) await expect(app.field(name)).not.toBeEditable()
  await expect(app.page.getByRole('radio', { name: 'Sell' })).toBeDisabled()
  await expect(app.screen.getByRole('button')).toHaveAccessibleName('Back')
})

test('3. an empty plan cannot be armed', async ({ app, page }) => {
  await app.launch([draft()], { path: '/asset/BTC/plan' })
  await expect(app.button('Arm')).toBeDisabled()
  await expect(page.getByText('Add a level to arm this plan.')).toBeVisible()
})

for (const [name, source] of Object.entries(SOURCES)) {
  for (const timezoneId of ['America/New_York', 'Asia/Tokyo']) {
    test.describe(`${name}, in ${timezoneId}`, () => {
      test.use({ timezoneId })

      test.beforeEach(async ({ app, clock }) => {
        await clock.pass(0)
        await app.launch([armed([buy('50000')])], source)
        await expect(app.chip).toHaveText('Live')
      })

      test('4. a crossed buy level needs attention', async ({ app, clock, page }) => {
        const stamp = clock.now() + 55_000
        Object.assign(app.standIn, { prices: { BTC: '49900' }, time: () => stamp })
        await clock.pass(60)
        await expect(app.card('BTC')).toContainText('Needs attention: Buy $50,000')
        await expect(page.getByRole('log')).toHaveText(/BTC reached a level: Buy at or below/)
        await app.open('BTC')
        const rung = app.rung('$50,000')
        await expect(rung).toContainText('Needs attention')
        await expect(rung).toContainText(`$49,900.00 on ${name}`)
        const local = new Date(stamp).toLocaleTimeString('en-US', {
          timeZone: timezoneId,
          timeStyle: 'short',
        })
        await expect(rung).toContainText(local)
      })

      test('5. stale prices do not trigger attention', async ({ app, clock }) => {
        Object.assign(app.standIn, { prices: { BTC: '49000' }, time: () => clock.now() - 600_000 })
        await clock.pass(60)
        await expect(app.chip).toHaveText('Stale')
        await expect(app.card('BTC')).toContainText(`${name} · 10 min ago · not current`)
        await app.show('hidden')
        await expect.poll(async () => (await app.record()).quote.price).toBe('49000')
        expect((await app.record()).cycle.levels[0].attentionAt).toBeNull()
      })

      test('6. offline shows the cached price', async ({ app, clock, context, page }) => {
        // Emulated airplane mode would cut off the app's own files too.
        await app.loaded()
        // It does not stop the requests that are routed to the stand-in.
        app.standIn.mode = 'drop'
        await context.setOffline(true)
        await expect(app.chip).toHaveText('Offline')
        const isPoll = (request) => /simple\/price|query/.test(request.url())
        await Promise.all([page.waitForEvent('requestfailed', isPoll), clock.pass(185)])
        await expect(app.card('BTC')).toContainText('$51,000.00')
        await expect(app.card('BTC')).toContainText(`${name} · 3 min ago`)
        await expect(app.chip).toHaveText('Offline')
        app.standIn.mode = 'ok'
        await context.setOffline(false)
        await expect(app.card('BTC')).toContainText('under 1 min ago')
        await expect(app.chip).toHaveText('Live')
      })
    })
  }
}

test('7. a completed cycle is scored', async ({ app, page }) => {
  await app.launch([armed([buy('50000'), sell('60000')])])
  await app.open('BTC')
  await app.decide('$50,000', 'Followed')
  await app.decide('$60,000', 'Missed')
  await expect(app.screen).toContainText(/Completed\s*Score 50%/)
  await app.back('Journal')
  await expect(page.getByRole('img', { name: 'Discipline: 50%' })).toHaveText('50%')
  await expect(page.getByText('1 of 2 followed')).toBeVisible()
})

test('8. a replaced cycle gets no credit', async ({ app, page }) => {
  const levels = [buy('85000'), buy('80000'), sell('100000')]
  const first = decided(armed(levels, { anchor: '92000' }), ['followed', 'missed', 'missed'])
  app.standIn.prices.BTC = '97350.12'
  await app.launch([decided(arming(renewed(first)), ['followed'])])
  await expect(app.chip).toHaveText('Live')
  await app.open('BTC')
  await app.tap('New cycle')
  await expect(app.sheet).toContainText('gets no credit')
  await expect(app.sheet).toContainText('$85,000 → $89,943.05')
  await app.startCycle()
  await expect(app.field('Price', app.level(1))).toHaveValue('89943.05')
  await app.back('BTC')
  await app.tap('History')
  const replaced = page.getByRole('article', { name: 'Cycle 2' })
  await expect(replaced).toContainText(/Replaced\s*No score/)
  await expect(replaced.getByRole('listitem')).toContainText(['Followed'])
  await page.goto('/')
  await expect(page.getByRole('img', { name: 'Discipline: 33%' })).toBeVisible()
})

test('9. removing an asset deletes everything', async ({ app, page }) => {
  await app.launch([renewed(decided(armed([buy('1')]), ['followed']))])
  await app.open('BTC')
  await app.tap('Remove asset')
  await app.field('Symbol').fill('ETH')
  await expect(app.button('Remove')).toBeDisabled()
  await app.field('Symbol').fill(' btc ')
  await app.confirm('Remove')
  await app.at('Journal')
  await page.reload()
  await expect(page.getByText('No assets yet.')).toBeVisible()
  expect(Object.keys(await app.stored())).toEqual(['settings'])
})

test('10. the share sheet gets a CSV with a row per decision', async ({ app, page }) => {
  const phone = await fakeBridge(page)
  await app.launch([decided(armed([buy('1'), sell('2')]), ['followed', 'missed'])])
  await app.tap('Export')
  await expect(page.getByText('Exported files leave the app’s control.')).toBeVisible()
  await app.tap('Export report')
  await expect.poll(() => phone.callsTo('Share.share')).toHaveLength(1)
  const [uri] = phone.callsTo('Share.share')[0].files
  expect(uri).toMatch(/^file:\/\/\/CACHE\/reports\/journal-all-[\d-]+\.csv$/)
  const { data } = Papa.parse(phone.files.get(uri.replace('file:///', '')), { header: true })
  expect(data.map(({ outcome }) => outcome)).toEqual(['followed', 'missed'])
})

test('11. the introduction can be replayed', async ({ app, page }) => {
  await app.launch()
  await app.tap('Help')
  await app.tap('Replay introduction')
  await app.at('Welcome')
  const slide = page.getByRole('region')
  for (const words of ['your own buy and sell levels', 'only while the app is open', 'followed']) {
    await expect(slide).toContainText(words)
    await expect(slide).toBeInViewport({ ratio: 0.95 })
    await app.tap('Next')
  }
  await expect(slide).toContainText('gives no advice')
  await app.tap('Get started')
  await app.at('Journal')
})
