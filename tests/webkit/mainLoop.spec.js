import { writeFileSync } from 'node:fs'
import { expect } from '@playwright/test'
import { serveBuild } from '../support/servers.js'
import { drive } from './drive.js'
import { test } from './fixtures.js'

/** Runs in the page. WebDriver cannot answer a save dialog, so this keeps the file's text. */
function keepDownload() {
  const files = new Map()
  const { createObjectURL } = URL
  URL.createObjectURL = (file) => {
    const address = createObjectURL(file)
    files.set(address, file)
    return address
  }
  HTMLAnchorElement.prototype.click = async function () {
    window.downloaded = await files.get(this.href).text()
  }
}

test('the main loop, a backup and an offline reload work in WebKit', async ({
  webKit,
  standIn,
}) => {
  standIn.prices.BTC = '51000'
  const app = drive(webKit)
  const [site, otherSite] = [await serveBuild('dist'), await serveBuild('dist')]
  const backupFile = test.info().outputPath('backup.json')

  async function finishIntro() {
    for (let slide = 1; slide < 4; slide++) await app.tap('Next')
    await app.tap('Get started')
  }

  await test.step('introduction', async () => {
    await webKit.open(site.url)
    await finishIntro()
    expect(await webKit.run(() => document.documentElement.getAttribute('mode'))).toBe('ios')
  })

  await test.step('add an asset, plan and arm', async () => {
    await app.tap('Add asset')
    await app.fill('Search assets', 'BTC')
    await app.tapCoin('BTC')
    await app.tap('Save asset')
    for (const price of ['50000', '40000']) {
      await app.tap('Add level')
      await app.fill('Price', price)
    }
    await app.tap('Arm')
    await app.tap('Arm plan')
    await app.shows('View plan')
    await app.shows(/51,?000\.00/)
  })

  await test.step('a price flags a level', async () => {
    await app.tap('Back')
    standIn.prices.BTC = '49900'
    await app.tap('Price feed.*')
    await app.tap('Save source')
    await app.shows('Needs attention')
  })

  await test.step('record, finish and start a new cycle', async () => {
    await app.tapCoin('BTC')
    await app.tap('Record decision')
    await app.tap('Followed')
    await app.fill('Executed price', '49950')
    await app.tap('Save decision')
    await app.tap('Finish cycle')
    await app.tap('Finish and score')
    await app.tap('New cycle')
    await app.tap('Start new cycle')
    await app.shows('Save plan')
    await app.tap('Back')
    await app.tap('Back')
    await app.shows('1 of 1 followed')
  })

  await test.step('back up', async () => {
    await app.tap('Export')
    await webKit.run(keepDownload)
    await app.tap('Back up journal')
    await app.until('the backup', () => window.downloaded ?? '').toContain('bitcoin')
    writeFileSync(backupFile, await webKit.run(() => window.downloaded))
    await app.tap('Back')
  })

  await test.step('reload with no server and no prices', async () => {
    await app.until('the worker', () => navigator.serviceWorker.controller?.state).toBe('activated')
    site.close()
    standIn.mode = 'drop'
    await webKit.reload()
    await app.shows('1 of 1 followed')
    await app.tapCoin('BTC')
    await app.shows('Edit plan')
  })

  await test.step('restore at another address', async () => {
    await webKit.open(otherSite.url)
    await finishIntro()
    await app.shows('Restore backup')
    await webKit.type(await webKit.run(() => document.querySelector('[type=file]')), backupFile)
    await app.tap('Restore')
    await app.shows('1 of 1 followed')
    otherSite.close()
  })
})
