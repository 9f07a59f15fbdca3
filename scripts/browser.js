import { existsSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'chrome']

/** The first program on PATH with one of these names. */
export const findProgram = (names) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((file) => existsSync(file))

/** The Chrome or Chromium in CHROME_BIN or on PATH. Undefined leaves Playwright to use its own. */
export const findBrowser = () => process.env.CHROME_BIN || findProgram(NAMES)

/** No name resolves, so the browser's own background requests stay on this machine too. */
export const launchOptions = () => ({
  executablePath: findBrowser(),
  args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
})
