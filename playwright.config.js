import { defineConfig } from '@playwright/test'
import { launchOptions } from './scripts/browser.js'
import { PHONE } from './tests/support/phone.js'

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    launchOptions: launchOptions(),
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
  },
})
