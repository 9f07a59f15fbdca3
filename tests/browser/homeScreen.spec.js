import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { build } from 'vite'
import { expect, test } from '../support/app.js'
import { armed, buy, decided, renewed, settings } from '../support/builders.js'
import { byKey, writeDatabase } from '../support/database.js'
import { serveStatic, serveWithFallback } from '../support/servers.js'

test.use({ serviceWorkers: 'allow' })

/** Serves a copy of the build with these records stored. By default a plain host, in a sub-path. */
async function host(page, records, { serve = serveStatic, path = '/my/journal' } = {}) {
  const root = test.info().outputPath('host')
  cpSync('dist', root + path, { recursive: true })
  const server = await serve(root)
  const url = `${server.url}${path}/`
  await page.goto(`${url}icon.svg`)
  await writeDatabase(page, { settings: settings(), ...byKey(records) })
  return { ...server, url, folder: root + path }
}

const WITH_FALLBACK = { serve: serveWithFallback, path: '' }

/** Hosts the build, and visits it until it is installed. */
async function visit(page, ...options) {
  const site = await host(page, ...options)
  await page.goto(site.url)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  return site
}

/** Makes a later build, whose footer says "Next version". Returns its folder. */
async function buildNext() {
  const outDir = test.info().outputPath('next')
  const reword = {
    name: 'reword',
    transform: (code) => code.replace('Context only', 'Next version'),
  }
  await build({ plugins: [reword], build: { outDir }, logLevel: 'error' })
  return outDir
}

function deploy(from, folder) {
  rmSync(folder, { recursive: true })
  cpSync(from, folder, { recursive: true })
}

/** Has the browser try the host's worker. Resolves with "activated", or "redundant" if refused. */
const update = (page) =>
  page.evaluate(async () => {
    const registration = await navigator.serviceWorker.register('sw.js')
    await registration.update()
    const worker = registration.installing ?? registration.waiting ?? registration.active
    while (!['activated', 'redundant'].includes(worker.state)) {
      await new Promise((resolve) => (worker.onstatechange = resolve))
    }
    return worker.state
  })

const noteUpgrade = () =>
  navigator.serviceWorker.addEventListener('controllerchange', () => (window.upgraded = true))

/** The browser logs an error for each script that the host answers with its page. */
const forgiveFallbackPages = ({ errors }) =>
  expect(errors.splice(0).filter((error) => !/MIME type|Unexpected token '<'/.test(error))).toEqual(
    [],
  )

const fileNamed = (folder, start) =>
  `${folder}/assets/${readdirSync(`${folder}/assets`).find((name) => name.startsWith(start))}`

test('under a sub-path it installs, and then opens with no network or server', async ({
  app,
  page,
  context,
}) => {
  const { url, close } = await visit(page, [renewed(decided(armed([buy('49000')]), ['followed']))])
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
  await page.goto(`${url}?ref=x`)
  await app.at('Journal')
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

  deploy(await buildNext(), folder)
  await page.evaluate(noteUpgrade)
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

const HALF_UPLOADS = {
  'the old page': (folder) => cpSync('dist/index.html', `${folder}/index.html`),
  'a page that is cut off': (folder) =>
    writeFileSync(
      `${folder}/index.html`,
      readFileSync(`${folder}/index.html`, 'utf8').split('<body')[0],
    ),
  'a fallback page for a script': (folder) => rmSync(fileNamed(folder, 'index-')),
}

for (const [name, spoil] of Object.entries(HALF_UPLOADS)) {
  test(`an upload with ${name} is not used until it is whole`, async ({ app, page }) => {
    const { folder, close } = await visit(page, [armed([buy('1')])], WITH_FALLBACK)
    const next = await buildNext()
    deploy(next, folder)
    spoil(folder)
    expect(await update(page)).toBe('redundant')
    await page.reload()
    await app.open('BTC')
    await expect(page.getByText('Context only')).toBeVisible()

    deploy(next, folder)
    await expect.poll(() => update(page)).toBe('activated')
    await page.reload()
    await app.at('BTC')
    await expect(page.getByText('Next version')).toBeVisible()
    close()
  })
}

test('a page that is cut off anywhere in its body is refused', async ({ page }) => {
  const { folder, close } = await visit(page, [])
  deploy(await buildNext(), folder)
  const whole = readFileSync(`${folder}/index.html`, 'utf8')
  const upTo = (text) => whole.slice(0, whole.indexOf(text) + text.length)
  const cuts = ['id="app"', 'id="app"></div>', 'Reload', 'Reload</a>'].map(upTo)
  // A host that rewrites its pages may close the tags of a cut one.
  for (const cut of [...cuts, `${upTo('id="app">')}</div></body></html>`]) {
    writeFileSync(`${folder}/index.html`, cut)
    expect(await update(page), cut.slice(-30)).toBe('redundant')
  }
  writeFileSync(`${folder}/index.html`, whole)
  await expect.poll(() => update(page)).toBe('activated')
  close()
})

for (const [name, end] of [
  ['drops its last end tags', ''],
  ['writes them in capitals', '</BODY></HTML>'],
]) {
  test(`on a host that ${name} it installs`, async ({ app, page, context }) => {
    const { url, folder, close } = await host(page, [armed([buy('1')])])
    const whole = readFileSync(`${folder}/index.html`, 'utf8')
    const minified = whole.replace(/<\/body>.*/s, end).replace('id="reload"', 'id=reload')
    writeFileSync(`${folder}/index.html`, end ? minified.replaceAll('</div>', '</DIV>') : minified)
    await page.goto(url)
    await page.waitForFunction(() => navigator.serviceWorker.controller)
    close()
    await context.setOffline(true)
    await page.reload()
    await app.open('BTC')
  })
}

test('a launch that a new version takes over before its late files load still works', async ({
  app,
  page,
  context,
}) => {
  const { url, folder, close } = await visit(page, [armed([buy('1')])])
  const next = await buildNext()
  // With no animation frame, the page stays just before its first paint.
  await page.addInitScript(hideTab)
  await page.addInitScript(() => delete document.hidden)
  await page.reload()
  deploy(next, folder)
  expect(await update(page)).toBe('activated')
  const other = await context.newPage()
  await other.goto(url)
  await expect(other.getByText('Next version')).toBeVisible()
  await other.close()

  await Promise.all([page.waitForResponse(/later-/), page.evaluate(() => window.showTab())])
  await app.open('BTC')
  await expect(page.getByText('Context only')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Reload' })).toBeHidden()
  await page.reload()
  await expect.poll(() => page.evaluate(() => caches.keys())).toHaveLength(1)
  close()
})

test('an install that version 1.1’s worker left broken recovers', async ({ app, page }) => {
  const { url, folder, close } = await host(page, [armed([buy('1')])], WITH_FALLBACK)
  // That worker checked nothing, and kept its files in Workbox's cache.
  const files = ['./', ...readdirSync('dist/assets').map((name) => `assets/${name}`)]
  const worker = `
    const kept = caches.open('workbox-precache-v2-' + registration.scope)
    oninstall = (event) => event.waitUntil(kept.then((cache) => cache.addAll(${JSON.stringify(files)})))
    onfetch = (event) => event.respondWith(caches.match(event.request).then((file) => file ?? fetch(event.request)))`
  writeFileSync(`${folder}/sw.js`, worker)
  // A library's file keeps its name from one version to the next.
  rmSync(fileNamed(folder, 'storage-'))
  expect(await update(page)).toBe('activated')

  deploy('dist', folder)
  await page.addInitScript(noteUpgrade)
  await page.goto(url)
  await expect(page.getByText('Part of the app did not load')).toBeVisible()
  // The browser looks for a new worker by itself, since this page cannot ask.
  await page.waitForFunction(() => window.upgraded)
  await page.getByRole('link', { name: 'Reload' }).click()
  await app.open('BTC')
  await expect
    .poll(() => page.evaluate(() => caches.keys()))
    .toEqual([expect.stringMatching(/^journal-/)])
  forgiveFallbackPages(app)
  close()
})

/** As in a background tab: hidden, and with no animation frame until `window.showTab()`. */
function hideTab() {
  const { requestAnimationFrame } = window
  const waiting = []
  window.requestAnimationFrame = (callback) => waiting.push(callback)
  Object.defineProperty(document, 'hidden', { value: true, configurable: true })
  window.showTab = () => {
    delete document.hidden
    window.requestAnimationFrame = requestAnimationFrame
    waiting.forEach((callback) => requestAnimationFrame(callback))
  }
}

test('a background tab works after a new version has replaced its files on the host', async ({
  app,
  page,
}) => {
  const { folder, close } = await visit(page, [armed([buy('1')])])
  const next = await buildNext()
  // Screen transitions and haptics are among the files that load late.
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await page.addInitScript(hideTab)
  await Promise.all([page.waitForResponse(/later-/), page.reload()])
  deploy(next, folder)
  expect(await update(page)).toBe('activated')

  await page.evaluate(() => window.showTab())
  await app.open('BTC')
  await app.decide('$1', 'Missed')
  await app.back('Journal')
  await app.tap('Help')
  await app.at('Help')
  await expect(page.getByText('Context only')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Reload' })).toBeHidden()
  close()
})

/** As a host that adds to every page: a comment, and a script that it does not have offline. */
function addToPage(folder) {
  const added = `<!-- Served at ${Math.random()} --><script type="module" src="/assets/host.js"></script>`
  writeFileSync(
    `${folder}/index.html`,
    readFileSync(`${folder}/index.html`, 'utf8').replace('</body>', `${added}</body>`) + added,
  )
}

test('on a host that adds to its pages it installs, updates and works offline', async ({
  app,
  page,
  context,
}) => {
  const { url, folder, close } = await host(page, [armed([buy('1')])])
  addToPage(folder)
  await page.goto(url)
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  deploy(await buildNext(), folder)
  addToPage(folder)
  await expect.poll(() => update(page)).toBe('activated')

  close()
  await context.setOffline(true)
  await page.reload()
  await app.open('BTC')
  await expect(page.getByText('Next version')).toBeVisible()
  await expect(page.getByRole('link', { name: 'Reload' })).toBeHidden()
  await expect.poll(() => page.evaluate(() => caches.keys())).toHaveLength(1)
})

for (const [release, text] of [
  ['a new release', 'Next version'],
  ['no release', 'Context only'],
]) {
  test(`with only its file cache cleared it opens after ${release}, and then offline again`, async ({
    app,
    page,
    context,
  }) => {
    const { url, folder, close } = await visit(page, [armed([buy('1')])])
    await page.evaluate(async () =>
      Promise.all((await caches.keys()).map((name) => caches.delete(name))),
    )
    await page.goto('about:blank')
    if (text === 'Next version') deploy(await buildNext(), folder)
    await page.goto(url)
    await app.open('BTC')
    await expect(page.getByText(text)).toBeVisible()

    await expect.poll(() => update(page)).toBe('activated')
    await expect
      .poll(() => page.evaluate(async () => Boolean(await caches.match('index.html'))))
      .toBe(true)
    close()
    await context.setOffline(true)
    await page.reload()
    await expect(page.getByText(text)).toBeVisible()
  })
}
