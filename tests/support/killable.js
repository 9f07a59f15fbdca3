import { chromium, test } from '@playwright/test'
import { launchOptions } from '../../scripts/browser.js'
import { drive } from './app.js'
import { routeProviders } from './servers.js'

/** The app in a browser of its own, on this test's profile, which outlives a `kill`. */
export async function startKillable(standIn, baseURL) {
  const profile = test.info().outputPath('profile')
  const context = await chromium.launchPersistentContext(profile, { ...launchOptions(), baseURL })
  await routeProviders(context, standIn)
  const session = await context.browser().newBrowserCDPSession()
  const { processInfo } = await session.send('SystemInfo.getProcessInfo')

  async function kill() {
    const closed = context.waitForEvent('close')
    process.kill(processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL')
    await closed
  }
  return { ...drive(await context.newPage()), kill, quit: () => context.close() }
}
