import { createPinia, disposePinia } from 'pinia'
import { afterEach, beforeEach, vi } from 'vitest'
import { blameDevice } from '../../src/helpers/edge/faults.js'
import { useJournal } from '../../src/stores/journal.js'
import { useSettings } from '../../src/stores/settings.js'
import { NOW } from './builders.js'
import { fakeFiles } from './files.js'

/** Lets the stores run in Node, on a database in memory and a simulated clock. */

const disk = vi.hoisted(() => ({ values: new Map(), failWrites: false }))
const device = vi.hoisted(() => ({ setForeground: null, phone: null }))

vi.mock('../../src/helpers/edge/database.js', () => ({
  keys: async () => [...disk.values.keys()],
  get: async (key) => structuredClone(disk.values.get(key) ?? null),
  remove: async (key) => disk.values.delete(key),
  async set(key, value) {
    if (disk.failWrites) disk.blame(new DOMException('Full', 'QuotaExceededError'))
    disk.values.set(key, structuredClone(value))
  },
}))

// VueUse starts no timer where it finds no window.
vi.hoisted(() => {
  const document = Object.assign(new EventTarget(), {
    visibilityState: 'visible',
    createElement() {},
  })
  vi.stubGlobal('window', new EventTarget()).stubGlobal('document', document)
  vi.stubGlobal('Storage', class {})
})

vi.mock('../../src/helpers/edge/device.js', () => ({
  onForegroundChange: (listener) => (device.setForeground = listener),
}))

vi.mock('@capacitor/core', () => ({
  Capacitor: { isNativePlatform: () => device.phone !== null, getPlatform: () => 'web' },
  registerPlugin: () => ({}),
}))
vi.mock('@capacitor/share', () => ({}))
vi.mock('@capacitor/filesystem', () => ({
  Directory: { Library: 'LIBRARY', Cache: 'CACHE' },
  Encoding: { UTF8: 'utf8' },
  Filesystem: new Proxy({}, { get: (_, name) => async (file) => device.phone.call(name, file) }),
}))

/** Makes this test's device a phone, which keeps second copies. */
export const onPhone = () => (device.phone = fakeFiles())

let pinia

beforeEach(() => {
  vi.useFakeTimers({ now: NOW })
  let last = Promise.resolve()
  const request = (_, task) => {
    const result = last.then(task)
    last = result.catch(() => {})
    return result
  }
  vi.stubGlobal('navigator', { onLine: true, locks: { request } })
  vi.stubGlobal(
    'BroadcastChannel',
    class {
      postMessage() {}
    },
  )
  device.phone = null
  Object.assign(disk, { values: new Map(), failWrites: false, blame: blameDevice })
  const local = new Map()
  window.localStorage = {
    getItem: (key) => local.get(key) ?? null,
    setItem: (key, value) => local.set(key, value),
  }
})

afterEach(async () => {
  if (pinia) disposePinia(pinia)
  // Alpha Vantage's turn-taking would otherwise wait on this test's clock in the next.
  await vi.advanceTimersByTimeAsync(30_000)
  vi.useRealTimers()
})

/** Starts the app's stores anew on what the database holds. */
export async function launch(stored = {}) {
  for (const [key, value] of Object.entries(stored)) disk.values.set(key, value)
  if (pinia) disposePinia(pinia)
  pinia = createPinia()
  const [journal, settings] = [useJournal(pinia), useSettings(pinia)]
  await Promise.all([journal.load(), settings.load()])
  // Migrations and copies are written after the records show.
  await navigator.locks.request('', () => {})
  return { pinia, journal, settings, disk, device }
}
