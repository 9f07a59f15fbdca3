import { readdirSync, readFileSync } from 'node:fs'
import { ESLint } from 'eslint'
import { expect, test } from 'vitest'
import viteConfig from '../../vite.config.js'

const read = (path) => readFileSync(path, 'utf8')
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1])
const xcodeProject = read('ios/App/App.xcodeproj/project.pbxproj')

test('src holds the four folders of the layout', () => {
  const folders = readdirSync('src', { withFileTypes: true }).filter((item) => item.isDirectory())
  expect(folders.map(({ name }) => name)).toEqual(['components', 'helpers', 'stores', 'views'])
})

test.each([
  ['components/ui/a.js', '../../stores/journal.js'],
  ['components/form/a.js', '../asset/AssetCard.vue'],
  ['components/asset/a.js', '../../views/HelpView.vue'],
  ['stores/journal.js', './feed.js'],
  ['stores/feed.js', '../components/ui/AppPage.vue'],
  ['helpers/journal/cycle.js', '../edge/database.js'],
  ['helpers/report/a.js', '../edge/storage/database.js'],
  ['helpers/edge/device.js', 'vue'],
  ['views/a.js', '@capacitor/share'],
])('ESLint keeps %s from importing %s', { timeout: 30_000 }, async (file, source) => {
  const [{ messages }] = await new ESLint().lintText(`import '${source}'\n`, {
    filePath: `src/${file}`,
  })
  expect(messages.map(({ ruleId }) => ruleId)).toEqual(['no-restricted-imports'])
})

test('Android asks for three permissions, and shares from the cache alone', () => {
  const manifest = read('android/app/src/main/AndroidManifest.xml')
  expect(matches(manifest, /android\.permission\.(\w+)/g)).toEqual([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'VIBRATE',
  ])
  expect(manifest).toContain('usesCleartextTraffic="false"')
  const shared = read('android/app/src/main/res/xml/file_paths.xml')
  expect(matches(shared, /<([\w-]+-path) /g)).toEqual(['cache-path'])
})

test('the iOS app target includes the privacy manifest', () => {
  expect(read('ios/App/App/PrivacyInfo.xcprivacy')).toMatch(/FileTimestamp[^]*C617\.1/)
  expect(xcodeProject).toMatch(/isa = PBXResourcesBuildPhase;[^}]*PrivacyInfo\.xcprivacy/)
})

test('the native minimums are the build’s targets', () => {
  const { android } = JSON.parse(read('capacitor.config.json'))
  const minimums = matches(xcodeProject, /IPHONEOS_DEPLOYMENT_TARGET = ([\d.]+)/g)
  expect(viteConfig.build.target).toEqual(
    expect.arrayContaining([
      `chrome${android.minWebViewVersion}`,
      ...minimums.map((v) => `ios${v}`),
    ]),
  )
})
