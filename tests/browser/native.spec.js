import { build } from 'vite'
import { expect, SOURCES, test } from '../support/app.js'
import { fakeBridge } from '../support/bridge.js'
import { armed, buy, decided, draft } from '../support/builders.js'
import { serveBuild } from '../support/servers.js'

let phone
test.beforeEach(async ({ page }) => (phone = await fakeBridge(page)))

const completed = () => decided(armed([buy('1')]), ['followed'])

test('a cancelled share is no error, and a failed one is', async ({ app, page }) => {
  await app.launch([completed()], { path: '/export' })
  phone.faults['Share.share'] = 'Share canceled'
  await app.tap('Export report')
  await expect.poll(() => phone.callsTo('Share.share')).toHaveLength(1)
  await expect(page.locator('[role=alert], [role=status]')).toHaveCount(0)
  phone.faults['Share.share'] = 'No activity found'
  await app.tap('Export report')
  await expect(page.getByRole('alert')).toContainText('Not exported')
})

test('cached reports go at the next launch and when an asset is removed', async ({ app, page }) => {
  await app.launch([completed()], { path: '/export' })
  for (const clear of [() => page.reload(), () => removeBitcoin()]) {
    await app.tap('Export report')
    await expect.poll(() => phone.filesOf('CACHE/')).toHaveLength(1)
    await clear()
    await expect.poll(() => phone.filesOf('CACHE/')).toEqual([])
  }
  async function removeBitcoin() {
    await app.back('Journal')
    await app.open('BTC')
    await app.remove('BTC')
  }
})

for (const fault of [undefined, 'No vibrator']) {
  test(`arming and deciding tap lightly, ${fault ? 'or fail to' : 'once'}`, async ({ app }) => {
    Object.assign(phone.faults, { 'Haptics.impact': fault, 'StatusBar.setStyle': fault })
    await app.launch([draft([buy('1')])], { path: '/asset/BTC/plan' })
    await app.arm()
    await app.decide('$1', 'Followed')
    await expect(app.screen).toContainText('Score 100%')
    expect(phone.callsTo('Haptics.impact')).toEqual([{ style: 'LIGHT' }, { style: 'LIGHT' }])
  })
}

test('the status bar and the navigation bar follow the theme', async ({ app, page }) => {
  await app.launch()
  await page.emulateMedia({ colorScheme: 'dark' })
  for (const call of ['StatusBar.setStyle', 'SystemBars.setStyle']) {
    await expect.poll(() => phone.callsTo(call)).toEqual([{ style: 'LIGHT' }, { style: 'DARK' }])
  }
})

test('Back steps back a slide, and then leaves a replayed introduction', async ({ app, page }) => {
  await app.launch()
  await app.tap('Help')
  await app.tap('Replay introduction')
  await app.tap('Next')
  await expect(page.getByRole('status')).toHaveText('2 of 4')
  await phone.emit('backButton')
  await expect(page.getByRole('status')).toHaveText('1 of 4')
  await phone.emit('backButton')
  await app.at('Journal')
  await app.tap('Help')
  await app.tap('Replay introduction')
  await app.tap('Next')
  await app.tap('Close')
  await app.at('Journal')
})

test('Back closes a sheet, asks about edits, goes back, then leaves', async ({ app, page }) => {
  const back = () => phone.emit('backButton')
  await app.launch([draft([buy('1')])])
  await app.open('BTC')
  await app.tap('Edit plan')
  await app.field('Price').fill('2')
  await app.tap('Arm')
  await expect(app.button('Arm plan')).toBeVisible()
  await back()
  await expect(page.locator('ion-modal')).toHaveCount(0)
  await back()
  await expect(app.button('Discard')).toBeVisible()
  await back()
  await expect(page.locator('ion-modal')).toHaveCount(0)
  await expect(page).toHaveURL(/plan$/)
  await back()
  await app.read()
  await app.confirm('Discard')
  await app.at('BTC')
  await back()
  await app.at('Journal')
  expect(phone.callsTo('App.exitApp')).toHaveLength(0)
  await back()
  await expect.poll(() => phone.callsTo('App.exitApp')).toHaveLength(1)
})

test('pause stops polling, and resume warms up again', async ({ app, clock }) => {
  await app.launch([armed([buy('50000')])], SOURCES['Alpha Vantage'])
  await expect(app.chip).toHaveText('Live')
  await phone.emit('pause')
  await clock.pass(300)
  let answer
  app.standIn.mode = () => new Promise((resolve) => (answer = resolve))
  app.standIn.prices.BTC = '49000'
  await phone.emit('resume')
  await expect(app.chip).toHaveText('Warming up')
  await expect.poll(() => answer).toBeDefined()
  answer('ok')
  await expect(app.card('BTC')).toContainText('Needs attention')
  expect(app.standIn.requests).toHaveLength(2)
})

test('Share the app invents no address', async ({ app }) => {
  await app.launch([], { path: '/help' })
  await app.tap('Share the app')
  await expect
    .poll(() => phone.callsTo('Share.share'))
    .toEqual([{ title: 'Crypto Trading Journal', text: expect.not.stringContaining('http') }])
})

test('a build with a store link and a privacy link shares and opens them', async ({
  app,
  page,
}) => {
  const url = 'https://store.example/journal'
  const outDir = test.info().outputPath('dist')
  const define = {
    'import.meta.env.VITE_PLAY_STORE_URL': JSON.stringify(url),
    'import.meta.env.VITE_PRIVACY_URL': JSON.stringify(`${url}/privacy.html`),
  }
  await build({ define, build: { outDir }, logLevel: 'error' })
  const server = await serveBuild(outDir)
  await page.goto(server.url)
  await app.finishIntro()
  await app.tap('Help')
  await app.tap('Share the app')
  await expect.poll(() => phone.callsTo('Share.share')).toMatchObject([{ url }])
  const link = page.getByRole('link', { name: 'Open store page' })
  await expect(link).toHaveAttribute('href', url)
  await expect(link).toHaveAttribute('target', '_blank')
  await expect(page.getByRole('link', { name: 'Privacy policy' })).toHaveAttribute(
    'href',
    `${url}/privacy.html`,
  )
  await page.goto(`${server.url}/privacy.html`)
  await app.at('Privacy policy')
  server.close()
})

test('safe areas and the keyboard cover no field or main button', async ({ app, page }) => {
  const cdp = await page.context().newCDPSession(page)
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59, bottom: 34 } })
  await app.launch([armed([buy('1')])], { path: '/asset/BTC' })
  const edges = async (locator) => {
    const { y, height } = await locator.boundingBox()
    return { top: y, bottom: y + height }
  }
  expect((await edges(app.button('Back'))).top).toBeGreaterThanOrEqual(59)
  expect((await edges(page.getByText('Context only'))).bottom).toBeLessThanOrEqual(844 - 34)

  await app.fillDecision('$1', 'Missed', { Note: 'Typing' })
  // iOS keeps the page's size and shrinks only the visual viewport.
  await page.evaluate(() => {
    Object.defineProperty(visualViewport, 'height', { value: 430 })
    visualViewport.dispatchEvent(new Event('resize'))
  })
  const [note, save] = [await edges(app.field('Note')), await edges(app.button('Save decision'))]
  expect(save.bottom).toBeLessThanOrEqual(430)
  expect(note.bottom).toBeLessThanOrEqual(save.top)
  expect(note.top).toBeGreaterThanOrEqual(59)
})
