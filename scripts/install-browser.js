import { execSync } from 'node:child_process'
import { existsSync } from 'node:fs'
import { chromium } from '@playwright/test'
import { findBrowser } from './browser.js'
import { canInstallPackages, installPackages } from './debian.js'

if (!findBrowser() && !existsSync(chromium.executablePath())) {
  if (canInstallPackages()) installPackages('chromium')
  else execSync('npx playwright install chromium', { stdio: 'inherit' })
}
