import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome']

/** The Chrome or Chromium in CHROME_BIN or on PATH. Undefined leaves Playwright to use its own. */
export const findBrowser = () =>
  process.env.CHROME_BIN ||
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((file) => existsSync(file))

/** No name resolves, so the browser's own background requests stay on this machine too. */
export const launchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
})
