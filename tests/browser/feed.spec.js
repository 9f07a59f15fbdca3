import { expect, SOURCES, test } from '../support/app.js'
import { armed, buy, draft } from '../support/builders.js'

/** The requests for live prices. */
const urls = (app) =>
  app.standIn.requests.map((request) => request.url()).filter((url) => !url.includes('/coins/'))

test('CoinGecko answers on a fresh install, with its credit', async ({ app, page }) => {
  await app.launch([draft()], { raw: { settings: undefined } })
  await expect.poll(() => urls(app)).toEqual([expect.stringMatching(/coingecko.*precision=full$/)])
  await app.finishIntro()
  const credit = page.getByRole('link', { name: 'Powered by CoinGecko' })
  await expect(credit).toHaveAttribute('href', 'https://www.coingecko.com')
})

test('each source keeps its own key, which goes nowhere else', async ({ app, page }) => {
  const secret = { holdings: '7.654321' }
  await app.launch([armed([buy('43210', { note: 'private' })], secret)])
  await app.chip.click()
  await app.field('API key').fill('CG-demo')
  await app.confirm('Save source')
  await app.chip.click()
  // A key pasted before its source is chosen is not kept for the other.
  await app.field('API key').fill('AVKEY123')
  await app.choose('Alpha Vantage')
  await expect(app.sheet).toContainText('25 requests a day')
  await app.tap('Save source')
  await expect(app.field('API key')).toHaveAccessibleDescription('Alpha Vantage needs a key.')
  await app.field('API key').fill(' AVKEY123 ')
  await app.confirm('Save source')
  await expect(app.card('BTC')).toContainText('Alpha Vantage')

  await page.reload()
  await app.chip.click()
  await app.choose('CoinGecko')
  await expect(app.field('API key')).toHaveValue('CG-demo')
  await app.confirm('Save source')
  await expect.poll(() => urls(app).at(-1)).toMatch(/&x_cg_demo_api_key=CG-demo$/)
  for (const request of app.standIn.requests) {
    const otherKey = request.url().includes('coingecko') ? 'AVKEY123' : 'CG-demo'
    const sent = JSON.stringify([request.url(), request.headers(), request.postData()])
    expect(sent).not.toMatch(RegExp(`${otherKey}|43210|654321|private|/asset/`))
  }
})

for (const source of ['alphaVantage', 'coinGecko']) {
  test(`Alpha Vantage’s key can be deleted while the source is ${source}`, async ({ app }) => {
    await app.launch([draft()], {
      source,
      keys: { coinGecko: 'CG-demo', alphaVantage: 'AVKEY123' },
    })
    await app.chip.click()
    await app.choose('Alpha Vantage')
    await app.field('API key').fill('')
    await expect(app.field('API key')).toHaveAccessibleDescription(
      'Saving deletes this key, and CoinGecko is then the source.',
    )
    await app.confirm('Save source')
    await expect(app.card('BTC')).toContainText('CoinGecko')
    expect((await app.stored()).settings.keys).toEqual({ coinGecko: 'CG-demo', alphaVantage: '' })
  })
}

test('a daily limit is told in the app’s own words, with the next try', async ({ app, page }) => {
  const logged = []
  page.on('console', (message) => logged.push(message.text()))
  const body = { Information: 'Your API key AVKEY123 is limited to 25 requests per day.' }
  app.standIn.mode = { status: 200, body }
  await app.launch([draft()], SOURCES['Alpha Vantage'])
  await expect(app.chip).toHaveText('Retrying')
  await expect(page.getByRole('alert')).toHaveText(/Levels are not being watched.*daily limit/)
  await app.chip.click()
  await expect(app.sheet).toContainText(/daily limit is used up. CoinGecko.*Next try in \d+ s/s)
  const shown = await page.locator('body').textContent()
  expect(JSON.stringify([shown, logged, await app.record()])).not.toContain('AVKEY123')
})

for (const [name, source] of Object.entries(SOURCES)) {
  for (const [fault, mode] of Object.entries({
    'a dropped connection': 'drop',
    'a rate limit': 'note',
    'an HTML page': { status: 503, body: '<html></html>' },
  })) {
    test(`${name} recovers from ${fault}`, async ({ app, clock }) => {
      app.standIn.mode = mode
      await app.launch([draft()], source)
      await expect(app.chip).toHaveText('Retrying')
      app.standIn.mode = 'ok'
      await clock.pass(name === 'CoinGecko' && mode === 'note' ? 60 : 15)
      await expect(app.chip).toHaveText('Live')
    })
  }
}

test('a request that hangs is given up after 10 s', async ({ app, clock }) => {
  app.standIn.mode = 'hang'
  await app.launch([draft()])
  await expect.poll(() => urls(app)).toHaveLength(1)
  await clock.pass(10)
  await expect(app.chip).toHaveText('Retrying')
})

test('a hidden page does not poll, and warms up when it returns', async ({ app, clock }) => {
  await app.launch([draft()])
  await expect(app.chip).toHaveText('Live')
  await app.show('hidden')
  await clock.pass(600)
  app.standIn.mode = 'hang'
  await app.show('visible')
  await expect(app.chip).toHaveText('Warming up')
  await expect(app.card('BTC')).toContainText('10 min ago · not current')
  await expect.poll(() => urls(app)).toHaveLength(2)
})

test('the content security policy admits only the app and its providers', async ({ app, page }) => {
  await app.launch()
  const blocked = await page.evaluate(async (elsewhere) => {
    const directives = []
    const two = new Promise((resolve) =>
      addEventListener('securitypolicyviolation', ({ effectiveDirective }) => {
        if (directives.push(effectiveDirective) === 2) resolve(directives.sort())
      }),
    )
    document.body.append(Object.assign(document.createElement('script'), { text: '1' }))
    await fetch(elsewhere).catch(() => {})
    return two
  }, app.standIn.url)
  expect(blocked).toEqual(['connect-src', 'script-src-elem'])
  // The browser logs each block as an error.
  await expect.poll(() => app.errors.length).toBeGreaterThanOrEqual(2)
  await page.goto('about:blank')
  app.errors.length = 0
})

test('a refused key has a button for its remedy on the Dashboard', async ({ app }) => {
  app.standIn.mode = { status: 401, body: {} }
  await app.launch([armed([buy('50000')])], { keys: { coinGecko: 'CG-old', alphaVantage: '' } })
  await app.tap('Change the key')
  await expect(app.field('API key')).toHaveValue('CG-old')
})
