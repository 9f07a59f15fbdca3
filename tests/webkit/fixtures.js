import { writeFileSync } from 'node:fs'
import { test as base } from '@playwright/test'
import { createStandIn } from '../../stand-in/standIn.js'
import { startProxy } from './proxy.js'
import { startWebKit } from './webDriver.js'

export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern to find fixtures.
  standIn: ({}, use) => use(createStandIn()),

  async webKit({ standIn }, use, info) {
    const proxy = await startProxy(standIn)
    const browser = await startWebKit(proxy.address)
    try {
      // The window goes no narrower.
      await browser.resize(447, 900)
      await use(browser)
      if (info.status !== 'passed')
        writeFileSync(info.outputPath('failed.png'), await browser.screenshot())
    } finally {
      proxy.close()
      await browser.quit()
    }
  },
})
