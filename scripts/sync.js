import { execSync } from 'node:child_process'
import { existsSync } from 'node:fs'

const NEEDED = 22

function stop(message) {
  console.error(message)
  process.exit(1)
}

if (Number.parseInt(process.versions.node) < NEEDED) {
  stop(
    `Capacitor's CLI needs Node ${NEEDED} or later, and this is Node ${process.versions.node}.\n` +
      'Switch to a newer Node, then run: npm ci && npm run sync',
  )
}
if (!existsSync('node_modules/@capacitor/cli')) {
  stop("Capacitor's CLI is missing, as npm skips it on older Node. Run: npm ci && npm run sync")
}
execSync('vite build --logLevel warn && cap sync', { stdio: 'inherit' })
