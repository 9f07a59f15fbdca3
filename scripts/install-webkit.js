import { findProgram } from './browser.js'
import { canInstallPackages, installPackages } from './debian.js'

const PROGRAMS = ['WebKitWebDriver', 'xvfb-run', 'xauth', 'openssl']
const PACKAGES = 'webkit2gtk-driver xvfb xauth openssl'

if (!PROGRAMS.every((name) => findProgram([name]))) {
  if (canInstallPackages()) installPackages(`--no-install-recommends ${PACKAGES}`)
  else {
    console.error(`The WebKit test runs on Linux, and needs these Debian packages: ${PACKAGES}`)
    process.exitCode = 1
  }
}
