import { beforeEach, vi } from 'vitest'
import { toRefs } from 'vue'
import { launch } from './stores.js'
import { useAway } from '../../src/stores/away.js'
import { useAwayText } from '../../src/stores/awayText.js'
import { useFeed } from '../../src/stores/feed.js'
import { useDevice } from '../../src/stores/device.js'
import { usePlanning } from '../../src/stores/planning.js'
import { useStorageAudit } from '../../src/stores/storageAudit.js'
import { createStandIn } from '../../stand-in/standIn.js'
import { armed, buy, NOW, planOf, settings } from './builders.js'
import { byKey } from './database.js'

/**
 * Connects the stores to the stand-in, with no socket. `onReply` sees each reply that arrives.
 * Requests fail while the browser says offline, unless `worksOffline` is set.
 */
export const net = { standIn: null, requests: [], onReply() {} }

beforeEach(() => {
  Object.assign(net, { standIn: createStandIn(), requests: [], onReply() {}, worksOffline: false })
  // A test that is about late quotes sets their lag itself.
  net.standIn.quoteLagMs = 0
  net.standIn.prices = { BTC: '51000', ETH: '3000', SOL: '150' }
  vi.stubGlobal('fetch', (url, { signal }) => {
    const query = new URL(url).searchParams
    net.requests.push({ url, at: (Date.now() - NOW) / 1000, coin: query.get('from_currency') })
    return new Promise((resolve, reject) => {
      if (!navigator.onLine && !net.worksOffline) return reject(new TypeError('Failed to fetch'))
      signal.onabort = reject
      const writeHead = (status) => (response.status = status)
      function end(body) {
        if (!signal.aborted) net.onReply(url, body)
        resolve({ status: response.status, json: async () => JSON.parse(body) })
      }
      const response = { writeHead, end }
      net.standIn.handle({ url, socket: { destroy: reject } }, response)
    })
  })
})

export const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000)

/** Launches on these records, or on what is stored if they are null, and starts the feed. */
export async function start(source, records = [armed([buy('50000')])]) {
  const keys = { coinGecko: '', alphaVantage: 'AVKEY' }
  const app = await launch(
    records ? { settings: settings({ source, keys }), ...byKey(records) } : {},
  )
  const [feed, planning] = [useFeed(app.pinia), usePlanning(app.pinia)]
  useStorageAudit(app.pinia)
  const asset = (symbol = 'BTC') => app.journal.find(symbol).asset
  const cycle = (symbol = 'BTC') => app.journal.find(symbol).cycle
  const level = (symbol) => cycle(symbol).levels[0].status
  const price = (symbol) => feed.priceOf(asset(symbol))
  const arm = (levels, wait) => planning.armPlan(asset(), planOf(cycle(), levels, wait))
  return { ...app, feed, planning, asset, cycle, level, price, arm }
}

/** As `start` with CoinGecko, and checks the time away too. */
export async function startWithHistory(records, source = 'coinGecko') {
  const app = await start(source, records)
  const { series } = toRefs(useAway(app.pinia))
  const away = useAwayText(app.pinia)
  const isChecked = (symbol = 'BTC') => away.isChecked(app.journal.find(symbol))
  const awayText = (symbol = 'BTC') => away.lineOf(app.journal.find(symbol))
  const show = (symbol) => (useDevice(app.pinia).symbolOnScreen = symbol)
  return { ...app, away, series, isChecked, awayText, show }
}
