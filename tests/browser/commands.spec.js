import { spawn } from 'node:child_process'
import { once } from 'node:events'
import { expect, test } from '../support/app.js'
import { armed, buy, settings } from '../support/builders.js'
import { byKey, writeDatabase } from '../support/database.js'

const started = []
test.afterEach(() => started.splice(0).forEach((child) => child.kill()))

/** Starts a script, and waits for its first words. */
async function start(script) {
  const child = spawn(process.execPath, [script], { env: { PATH: process.env.PATH } })
  started.push(child)
  const exited = once(child, 'exit')
  const [words] = await Promise.race([once(child.stdout, 'data'), once(child.stderr, 'data')])
  return { child, exited, words: String(words) }
}

test('the server gives the app on its one port, and refuses a second start', async ({ app }) => {
  await start('bin/serve.js')
  await app.page.goto('http://127.0.0.1:4747/')
  await app.at('Welcome')
  const ranged = await fetch('http://127.0.0.1:4747/icon.svg', {
    headers: { range: 'bytes=50-10' },
  })
  expect([ranged.status, await ranged.text()]).toEqual([200, expect.stringContaining('</svg>')])
  const second = await start('bin/serve.js')
  expect(second.words).toMatch(/^Port 4747 is taken.*would show it empty/s)
  expect(await second.exited).toEqual([1, null])
})

test('the demo is marked below the status bar, and flags a level by its own prices', async ({
  app,
  page,
}) => {
  const { child, words } = await start('stand-in/demo.js')
  test.skip(words.includes('cannot use port'), 'A demo is already running.')
  await page.goto('http://127.0.0.1:4748/icon.svg')
  await writeDatabase(page, {
    settings: settings(),
    ...byKey([armed([buy('40000'), buy('30000')])]),
  })
  const cdp = await page.context().newCDPSession(page)
  await cdp.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59 } })
  await page.goto('http://127.0.0.1:4748')
  const banner = await page.getByText('all prices are made up').boundingBox()
  expect(banner.y).toBe(59)
  // The header follows it with no inset of its own.
  const title = await page.getByRole('heading', { level: 1 }).boundingBox()
  expect(title.y - banner.y - banner.height).toBeLessThan(20)
  await expect(app.chip).toHaveText('Live')
  child.stdin.write('btc 39000\n')
  await once(child.stdout, 'data')
  child.stdin.write('away btc 29000\n')
  await once(child.stdout, 'data')
  await app.pollNow()
  await app.open('BTC')
  await expect(app.rung('$40,000')).toContainText('Needs attention')
  await expect(app.rung('$30,000')).toContainText('Reached while away')
  expect(await page.evaluate(() => 'serviceWorker' in navigator)).toBe(false)
  expect(app.standIn.requests).toEqual([])
})
