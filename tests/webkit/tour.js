import { writeFileSync } from 'node:fs'
import { DAY, HOUR } from '../../src/helpers/values/time.js'
import {
  armed,
  arming,
  backupOf,
  buy,
  choice,
  decided,
  draft,
  NOW,
  renewed,
  sell,
  settings,
  stop,
} from '../support/builders.js'
import { byKey, writeDatabase } from '../support/database.js'
import { drive } from './drive.js'

const NOTE = 'Wait for the daily close.\nHalf here,\nhalf on a retest.\nNo chasing.'

function journal() {
  const levels = [sell('52000', { note: NOTE }), buy('50000', { amount: '0.1' }), stop('49200')]
  const old = { symbol: 'ETH', holdings: '2', anchor: '3000', at: NOW - 40 * DAY }
  const choices = [choice('followed', { executedPrice: '2905' }), choice('missed', { note: NOTE })]
  const scored = decided(armed([buy('2900'), sell('3300')], old), choices, NOW - 35 * DAY)
  return [
    armed(levels, { holdings: '0.5', anchor: '51000', at: NOW - 20 * HOUR }),
    { ...arming(renewed(scored)), notBackedUpSince: new Date(old.at).toISOString() },
    draft([buy('140'), stop('120')], { symbol: 'SOL', anchor: '150' }),
  ]
}

/** Visits the screens and sheets of the app at `url`, and calls `check` with the name of each. */
export async function tour({ browser, standIn, url, backupFile }, check) {
  const app = drive(browser)
  async function visit(name, action) {
    await action()
    await app.settle()
    await check(name)
  }
  async function sheet(name, button) {
    await visit(name, () => app.tap(button))
    await app.tap('Close')
  }
  async function launch(path, stored = {}) {
    await browser.open(`${url}/privacy.html`)
    await writeDatabase({ evaluate: browser.run }, stored)
    await browser.open(`${url}/#${path}`)
  }

  standIn.prices = { BTC: 51000, ETH: 3000, SOL: 150 }
  standIn.path = (symbol, time) =>
    (standIn.prices[symbol] * (1 + 0.008 * Math.sin((time - NOW) / 2 / HOUR))).toFixed(2)
  standIn.spikes = [{ symbol: 'BTC', time: NOW - 5 * HOUR, price: 49900 }]
  // A key lifts the limit of five requests a minute.
  const keys = { coinGecko: 'CG-key', alphaVantage: '' }
  const records = journal()
  writeFileSync(backupFile, backupOf([armed([buy('1')]), draft([], { symbol: 'XRP' })]))

  await visit('Introduction', () => launch('/'))
  await visit('Dashboard', async () => {
    await launch('/', { settings: settings({ keys }), ...byKey(records) })
    await app.shows('not been backed up')
    await app.shows('Prices checked up to')
  })
  await sheet('Price feed', 'Price feed.*')

  await visit('Asset Detail', async () => {
    await app.tapCoin('BTC')
    await app.until('the picture', () => document.querySelector('figure line')).toBeTruthy()
  })
  await visit('Record decision', async () => {
    await app.tap('Record decision')
    await app.tap('Missed')
    await app.fill('Note', NOTE)
  })
  await sheet('One sheet over another', 'Answer Buy .* first')
  await visit('Discard', () => app.tap('Close'))
  await app.tap('Discard')
  await sheet('Remove asset', 'Remove asset')
  await visit('View plan', () => app.tap('View plan'))

  await launch('/asset/ETH')
  await sheet('Finish cycle', 'Finish cycle')
  await sheet('New cycle', 'New cycle')
  await visit('History', () => app.tap('History'))

  await visit('Plan Editor', () => launch('/asset/SOL/plan'))
  await sheet('Arm', 'Arm')
  await visit('Add Asset', () => launch('/add'))
  await visit('Picked asset', () => app.tapCoin('XRP'))
  await visit('Empty plan', () => app.tap('Save asset'))
  await visit('Copy plan', () => app.tap('Copy plan'))

  await visit('Review', () => launch('/review'))
  await visit('Help', () => launch('/help'))
  await visit('Export', () => launch('/export'))
  await visit('Restore', async () => {
    await browser.type(await browser.run(() => document.querySelector('[type=file]')), backupFile)
    await app.until('the sheet', () => document.querySelector('ion-modal')).toBeTruthy()
  })
  await visit('Safari’s notice', async () => {
    await launch('/', { settings: settings({ keys, safariNoticeSeen: false }) })
    await app.shows('Safari can delete')
  })
}
