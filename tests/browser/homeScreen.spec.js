import { cpSync, renameSync, rmSync } from 'node:fs'
import { build } from 'vite'
import { expect, test } from '../support/app.js'
import { armed, buy, decided, renewed, settings } from '../support/builders.js'
import { byKey, writeDatabase } from '../support/database.js'
import { serveStatic } from '../support/servers.js'

test.use({ serviceWorkers: 'allow' })

/** Serves a copy of the build from a plain file host, under a sub-path, and visits it once. */
async function visit(page, records) {
  const root = test.info().outputPath('host')
  cpSync('dist', `${root}/my/journal`, { recursive: true })
  const server = await serveStatic(root)
  const url = `${server.url}/my/journal/`
  await page.goto(`${url}icon.svg`)
  await writeDatabase(page, { settings: settings(), ...byKey(records) })
  await page.goto(url)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  return { ...server, url, folder: `${root}/my/journal` }
}

test('under a sub-path it installs, and then opens with no network or server', async ({
  app,
  page,
  context,
}) => {
  const { url, close } = await visit(page, [renewed(decided(armed([buy('1')]), ['followed']))])
  await expect(app.chip).toHaveText('Live')
  const cdp = await context.newCDPSession(page)
  const { errors, data } = await cdp.send('Page.getAppManifest')
  expect([errors, JSON.parse(data)]).toMatchObject([[], { start_url: './', display: 'standalone' }])
  const cached = await page.evaluate(async () =>
    (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => url),
  )
  expect(cached.filter((address) => !address.startsWith(url))).toEqual([])
  expect(cached.join()).toContain('icon-512.png')

  close()
  await context.setOffline(true)
  await page.goto('about:blank')
  await page.goto(`${url}#/asset/BTC/history`)
  await app.at('BTC history')
  await app.back('BTC')
  await app.back('Journal')
  for (const screen of ['Review', 'Help', 'Add asset']) {
    await app.tap(screen)
    await app.at(screen)
    await app.back('Journal')
  }
  await app.tap('Export')
  expect(await app.download()).toContain('followed')
  expect(await app.download('Back up journal')).toContain('bitcoin')
})

test('a new version leaves an open tab’s typing alone, and shows at the second launch', async ({
  app,
  page,
  context,
}) => {
  const { url, folder, close } = await visit(page, [armed([buy('1')])])
  await app.open('BTC')
  await app.fillDecision('$1', 'Missed', { Note: 'Half typed' })

  const outDir = test.info().outputPath('next')
  const reword = {
    name: 'reword',
    transform: (code) => code.replace('Context only', 'Next version'),
  }
  await build({ plugins: [reword], build: { outDir }, logLevel: 'error' })
  rmSync(folder, { recursive: true })
  renameSync(outDir, folder)

  await page.evaluate(() =>
    navigator.serviceWorker.addEventListener('controllerchange', () => (window.upgraded = true)),
  )
  const launch = await context.newPage()
  await launch.goto(url)
  await page.waitForFunction(() => window.upgraded)
  await launch.reload()
  await expect(launch.getByText('Next version')).toBeVisible()
  await launch.close()

  await expect(app.field('Note')).toHaveValue('Half typed')
  await app.confirm('Save decision')
  await app.back('Journal')
  await app.tap('Export')
  expect(await app.download()).toContain('Half typed')
  close()
})

test('over plain HTTP from another machine it says what is needed', async ({
  page,
  baseURL,
  app,
}) => {
  await page.route('http://journal.test/**', async (route) => {
    const { pathname } = new URL(route.request().url())
    await route.fulfill({ response: await route.fetch({ url: baseURL + pathname }) })
  })
  await page.goto('http://journal.test/')
  await app.at('This address is not secure enough')
  await expect(page.getByText('https://')).toBeVisible()
})
