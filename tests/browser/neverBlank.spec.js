import { mkdirSync, readFileSync, writeFileSync } from 'node:fs'
import AxeBuilder from '@axe-core/playwright'
import { chromium } from '@playwright/test'
import { launchOptions } from '../../scripts/browser.js'
import { expect, test } from '../support/app.js'
import { armed, buy, settings } from '../support/builders.js'
import { byKey, writeDatabase } from '../support/database.js'
import { routeProviders } from '../support/servers.js'

const reload = (page) => page.getByRole('link', { name: 'Reload' })

/** Checks that the page names this cause alone, and warns against clearing the site's data. */
async function expectMessage(page, cause) {
  const message = page.locator('[aria-live=assertive]').filter({ has: reload(page) })
  await expect(message.getByRole('heading')).toHaveText([cause])
  await expect(message.getByText(/journal is untouched. Do not clear/)).toBeInViewport()
  await expect(reload(page)).toBeInViewport()
}

async function openWithJournal(page) {
  await page.goto('/icon.svg')
  await writeDatabase(page, { settings: settings(), ...byKey([armed([buy('1')])]) })
  await page.goto('/')
}

const drop = (route) => route.abort('internetdisconnected')
const script = (body) => (route) => route.fulfill({ contentType: 'text/javascript', body })
const appended = (code) => async (route) =>
  script(`${await (await route.fetch()).text()};${code}`)(route)

const BAD_FILES = {
  'the main script is dropped': [/index-.*\.js/, drop, /did not load/],
  'a library is dropped': [/vue-router-/, drop, /did not load/],
  'the style sheet is dropped': [/\.css$/, drop, /did not load/],
  'the other screens are dropped': [/later-/, drop, /did not load/],
  'the other screens and the guard are dropped': [/later-|guard/, drop, /did not load/],
  'a part of Ionic is dropped': [/assets\/p-/, drop, /did not load/],
  'every file is dropped': [/\.(js|css)$/, drop, /has not started/],
  'the main script is cut off': [/index-.*\.js/, script('function ('), /error as it started/],
  'a library throws': [/rolldown-runtime-/, appended('null.x'), /error as it started/],
  'the main script throws': [/index-.*\.js/, script('null.x'), /error as it started/],
}

for (const [name, [files, reply, cause]] of Object.entries(BAD_FILES)) {
  test(`when ${name}, a message offers a Reload that works`, async ({ app, page }) => {
    await page.route(files, reply)
    await openWithJournal(page)
    await expectMessage(page, cause)
    await page.unroute(files)
    await reload(page).click()
    await app.open('BTC')
    await expect(reload(page)).toBeHidden()
    // The browser has logged the failure.
    app.errors.length = 0
  })
}

test('the message leaves a running app in sight, and passes axe', async ({ app, page }) => {
  await page.route(/later-/, drop)
  await openWithJournal(page)
  await expectMessage(page, /did not load/)
  await expect(app.card('BTC')).toBeInViewport({ ratio: 1 })
  await expect(app.button('Add asset')).toBeInViewport({ ratio: 1 })
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme })
    expect((await new AxeBuilder({ page }).include('#fault').analyze()).violations).toEqual([])
  }
  app.errors.length = 0
})

test('an error in a script that is not the app’s gets no message', async ({ app, page }) => {
  // As one that an extension adds to the page. The app comes second.
  await page.route('/extension.js', script('<!doctype html>'))
  await page.addInitScript(() =>
    document.addEventListener(
      'readystatechange',
      () =>
        document.head?.append(
          Object.assign(document.createElement('script'), { src: '/extension.js' }),
        ),
      { once: true },
    ),
  )
  const thrown = page.waitForEvent('pageerror')
  await page.route(/index-.*\.js/, (route) => thrown.then(() => route.continue()))
  await openWithJournal(page)
  await app.open('BTC')
  await expect(reload(page)).toBeHidden()
  expect(app.errors.splice(0)).toEqual(["Unexpected token '<'"])
})

const HOST_SCRIPTS = {
  'is dropped': ['async', drop],
  'is a module and is dropped': ['async type="module"', drop],
  throws: ['async', script('null.x')],
  'is a module and throws': ['async type="module"', script('null.x')],
}

for (const [name, [attributes, reply]] of Object.entries(HOST_SCRIPTS)) {
  test(`a host’s script in assets/ that ${name} gets no message`, async ({ app, page }) => {
    const added = `<script ${attributes} src="/assets/stats.js"></script></head>`
    const body = readFileSync('dist/index.html', 'utf8').replace('</head>', added)
    await page.route('/', (route) => route.fulfill({ contentType: 'text/html', body }))
    // It fails once the guard listens, and the app comes after it.
    await page.addInitScript(() => addEventListener('error', () => (window.failed = true), true))
    await page.route(/guard\.js/, script(`${readFileSync('dist/guard.js')};window.guarded = true`))
    const once = (fact, answer) => async (route) => {
      await page.waitForFunction((key) => window[key], fact, { polling: 50 })
      await answer(route)
    }
    await page.route(/stats\.js/, once('guarded', reply))
    await page.route(
      /index-.*\.js/,
      once('failed', (route) => route.continue()),
    )
    await openWithJournal(page)
    await app.open('BTC')
    await expect(reload(page)).toBeHidden()
    app.errors.length = 0
  })
}

/** Each breaks a browser function that the app calls at that stage of its start. */
const THROWERS = {
  'before the app is mounted': () => (window.BroadcastChannel = null),
  'in a component': () => (Date.prototype.getTimezoneOffset = null),
}

for (const [stage, sabotage] of Object.entries(THROWERS)) {
  test(`an error ${stage} gets a message`, async ({ app, page }) => {
    await page.addInitScript(sabotage)
    await openWithJournal(page)
    await expectMessage(page, /error as it started/)
    expect(app.errors.splice(0)[0]).toMatch(/^Unexpected TypeError/)
  })
}

const OLD_BROWSERS = {
  'Chrome 110': () => (CSS.supports = (condition) => !condition.includes('color-mix')),
  'Safari 16.3': () => delete CSSStyleSheet.prototype.replaceSync,
  'Firefox 120': () => (CSS.supports = (condition) => !condition.includes(':has')),
}

for (const [name, age] of Object.entries(OLD_BROWSERS)) {
  test(`a browser that lacks what ${name} does is asked to update`, async ({ app, page }) => {
    await page.addInitScript(age)
    await openWithJournal(page)
    await expectMessage(page, 'This browser needs an update')
    await expect(page.getByText(/needs Chrome \d+, Safari [\d.]+ or Firefox \d+, or/)).toBeVisible()
    await expect(app.chip).toHaveCount(0)
  })
}

test('an old browser that cannot parse the app is still asked to update', async ({ app, page }) => {
  await page.addInitScript(OLD_BROWSERS['Safari 16.3'])
  await page.route(/index-.*\.js/, script('function ('))
  await page.goto('/')
  await expectMessage(page, 'This browser needs an update')
  expect(app.errors.splice(0)).toHaveLength(1)
})

test('a secure page with no Web Locks explains Lockdown Mode', async ({ app, page }) => {
  await page.addInitScript(() => delete Navigator.prototype.locks)
  await page.goto('/')
  await expectMessage(page, /Lockdown Mode/)
  await expect(page.getByText('To exclude the app')).toBeVisible()
  await expect(app.button('Next')).toHaveCount(0)
})

test('plain HTTP from another machine says what is needed', async ({ app, page, baseURL }) => {
  await page.route('http://journal.test/**', async (route) => {
    const { pathname } = new URL(route.request().url())
    await route.fulfill({ response: await route.fetch({ url: baseURL + pathname }) })
  })
  await page.goto('http://journal.test/')
  await expectMessage(page, 'This address is not secure enough')
  await expect(page.getByText('https://')).toBeVisible()
  await expect(app.button('Next')).toHaveCount(0)
})

test('a browser that is set to block site data is told so', async ({ standIn, baseURL }) => {
  const profile = test.info().outputPath('profile')
  const blocking = { profile: { default_content_setting_values: { cookies: 2 } } }
  mkdirSync(`${profile}/Default`, { recursive: true })
  writeFileSync(`${profile}/Default/Preferences`, JSON.stringify(blocking))
  // Playwright's default, the headless shell, reads no preferences.
  const options = { ...launchOptions(), channel: 'chromium', baseURL }
  const context = await chromium.launchPersistentContext(profile, options)
  await routeProviders(context, standIn)
  const page = await context.newPage()
  await page.goto('/')
  await expectMessage(page, 'This browser is blocking site data')
  await context.close()
})

test('Get started works with no navigator.storage, as in WebKitGTK', async ({ app, page }) => {
  await page.addInitScript(() => delete Navigator.prototype.storage)
  await page.goto('/')
  await app.finishIntro()
  await app.at('Journal')
})

test('a first launch shows the introduction before the other screens load', async ({
  app,
  page,
}) => {
  let release
  const released = new Promise((resolve) => (release = resolve))
  await page.route(/later-/, (route) => released.then(() => route.continue()))
  await page.emulateMedia({ reducedMotion: 'no-preference' })
  await page.goto('/')
  await app.at('Welcome')
  release()
  await app.finishIntro()
  await app.at('Journal')
})
