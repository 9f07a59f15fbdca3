import { defineConfig } from '@playwright/test'

// Only the runner and its assertions are Playwright's. The browser is driven through WebDriver.
export default defineConfig({
  outputDir: '../../test-results/webkit',
  forbidOnly: Boolean(process.env.CI),
  timeout: 360_000,
  reporter: 'list',
})
