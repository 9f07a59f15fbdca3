import { readFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { createInterface } from 'node:readline'
import { fileURLToPath } from 'node:url'
import { serveApp } from '../bin/serveApp.js'
import { createStandIn } from './standIn.js'

// Its own port gives the demo its own journal, so a made-up price never flags a real level.
const PORT = 4748

const path = (relative) => fileURLToPath(new URL(relative, import.meta.url))
const files = serveApp(path('../dist'))
const pageScript = readFileSync(path('./demoPage.js'))
const page = readFileSync(path('../dist/index.html'), 'utf8').replace(
  '<script',
  '<script type="module" src="/demo.js"></script><script',
)

// Its prices swing within minutes, and a typed one should show at once.
const standIn = Object.assign(createStandIn(), { quoteLagMs: 0 })
const centres = { BTC: 50000, ETH: 3000, SOL: 150, DOGE: 0.1, PEPE: 0.0000089, SHIB: 0.000012 }
/** The prices that were typed, each with its time. */
const typed = []

standIn.prices = Object.fromEntries(
  standIn.coins.map(({ symbol }) => [symbol, centres[symbol] ?? 10]),
)

const startedAt = Date.now()
const wave = (time, minutes) => Math.sin(((time - startedAt) / 60_000 / minutes) * 2 * Math.PI)

/**
 * Each price swings 3% around its centre every six minutes, until one is typed. Before the demo
 * started it moved slowly, which five-minute points can draw.
 */
standIn.path = (symbol, time) => {
  const slow = 0.022 * wave(time, 1100) + 0.008 * wave(time, 170)
  const swing = 1 + (time < startedAt ? slow : 0.03 * wave(time, 6))
  // A dated reply still carries the price that was typed last.
  const until = time + (Date.now() - standIn.time()) + 1000
  const fixed = typed.findLast((one) => one.symbol === symbol && one.time <= until)
  return fixed?.price ?? (standIn.prices[symbol] * swing).toPrecision(7)
}

function obey(line) {
  const [word, ...rest] = line.trim().split(/\s+/)
  const point = (symbol, price) => ({ symbol: symbol.toUpperCase(), price, time: Date.now() })
  if (['ok', 'note', 'drop'].includes(word)) standIn.mode = word
  else if (word === 'age' && rest[0]) standIn.time = () => Date.now() - Number(rest[0]) * 1000
  else if (word === 'away' && Number(rest[1]) > 0) standIn.spikes.push(point(...rest))
  else if (Number(rest[0]) > 0) typed.push(point(word, rest[0]))
  else return console.log(USAGE)
  console.log('Set for the next poll. Save source, in the Price feed sheet, polls at once.')
}

const USAGE =
  'Type "BTC 49900" to set a price, "away BTC 45000" to put one in the history alone,\n' +
  '"age 600" to date prices, or "note", "drop", "ok".'

createServer((request, response) => {
  const send = (type, body) => response.writeHead(200, { 'content-type': type }).end(body)
  if (request.url === '/demo.js') return send('text/javascript', pageScript)
  if (/^\/+(index(\.html?)?\/?)?(\?|$)/.test(request.url))
    return send('text/html; charset=utf-8', page)
  standIn.handle(request, response, () => files(request, response))
})
  .on('error', (error) => {
    console.error(`The demo cannot use port ${PORT}: ${error.message}`)
    process.exitCode = 1
  })
  .listen(PORT, '127.0.0.1', () => {
    console.log(`Demo with made-up prices: http://127.0.0.1:${PORT}\n${USAGE}`)
    createInterface(process.stdin).on('line', obey)
  })
