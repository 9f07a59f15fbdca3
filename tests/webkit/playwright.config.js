import { defineConfig } from '@playwright/test'

// Only the runner and its assertions are Playwright's. The browser is driven through WebDriver.
export default defineConfig({
  outputDir: '../../test-results/webkit',
  forbidOnly: Boolean(process.env.CI),
  // Two windows on one display would take the focus from each other.
  workers: 1,
  timeout: 360_000,
  reporter: 'list',
})
