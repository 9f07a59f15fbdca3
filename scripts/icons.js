// Redraws every icon and launch image of the native projects and the home screen from public/icon.svg.
import { readdirSync, readFileSync } from 'node:fs'
import { basename, join } from 'node:path'
import { chromium } from '@playwright/test'
import { launchOptions } from './browser.js'

const FOLDERS = ['public', 'android/app/src/main/res', 'ios/App/App/Assets.xcassets']

const svg = readFileSync('public/icon.svg', 'utf8')
const ground = svg.match(/id="ground".*fill="(#\w+)"/)[1]

/** The first style whose pattern matches a file's name. */
const STYLES = [
  [/^splash/, `body { background: ${ground} } svg { width: min(50vmin, 24vmax) }`],
  // Android shows the middle two thirds of an adaptive icon's layer.
  [/foreground/, 'svg { width: 90vw } #ground { display: none }'],
  [/round/, 'body { clip-path: circle(50%) }'],
  [/ic_launcher/, 'body { clip-path: inset(4% round 18%) }'],
  [/AppIcon|^icon-/, ''],
]
const BASE = `body { margin: 0; height: 100vh; overflow: hidden }
  svg { position: absolute; top: 50%; left: 50%; translate: -50% -50%; width: 130vw }`

const browser = await chromium.launch(launchOptions())
const page = await browser.newPage()
for (const folder of FOLDERS) {
  for (const file of readdirSync(folder, { recursive: true })) {
    if (!file.endsWith('.png')) continue
    const path = join(folder, file)
    const png = readFileSync(path)
    const [, style] = STYLES.find(([name]) => name.test(basename(file)))
    await page.setViewportSize({ width: png.readUInt32BE(16), height: png.readUInt32BE(20) })
    await page.setContent(`<style>${BASE} ${style}</style>${svg}`)
    // The App Store refuses an icon with transparency.
    await page.screenshot({ path, omitBackground: file.includes('ic_launcher') })
  }
}
await browser.close()
