import { expect, test } from 'vitest'
import { decodeAsset, decodeSettings } from '../../src/helpers/journal/stored/decode.js'
import { armed, buy, choice, decided, priced, settings } from '../support/builders.js'

const isAssetRecord = (raw) => Boolean(decodeAsset(raw).record)
const isSettings = (raw) => Boolean(decodeSettings(raw).record)

const flagged = priced(armed([buy('9', { amount: '1', note: 'a' })]), '8')
const record = decided(flagged, [
  choice('followed', { executedPrice: '8', amount: '1', note: 'b' }),
])

function changed(path, value) {
  const copy = structuredClone(record)
  const steps = path.split('.')
  const field = steps.pop()
  steps.reduce((part, step) => part[step], copy)[field] = value
  return copy
}

test('what the rules make is readable', () => {
  expect(isAssetRecord(record)).toBe(true)
  expect(isSettings(settings())).toBe(true)
})

test.each([null, 'text', 7, [], {}, { format: 1, revision: 1 }])('%j is no record', (value) => {
  expect([isAssetRecord(value), isSettings(value)]).toEqual([false, false])
})

test.each([
  ['format', 5],
  ['asset', null],
  ['asset.holdings', 0.5],
  ['asset.quoteCurrency', 'XYZ!'],
  ['cycle', []],
  ['cycle.levels.0.trigger', undefined],
  ['past', null],
  ['past.packed', '\n[1]'],
  ['past.followed', 1],
  ['past.completed', 1],
  ['cycle', null],
  ['cycle.state', 'open'],
  ['cycle.anchorPrice', '0'],
  ['cycle.levels', []],
  ['cycle.levels.0', null],
  ['cycle.levels.0.price', 'abc'],
  ['cycle.levels.0.price', '0.00'],
  ['cycle.levels.0.flaggedBy', {}],
  ['cycle.decisions.0.recordedAt', '2027-13-01T00:00:00.000Z'],
  ['cycle.decisions.0.note', {}],
  ['quote', undefined],
  ['quote.price', '0'],
])('a record whose %s is %j is unreadable', (path, value) => {
  expect(isAssetRecord(changed(path, value))).toBe(false)
})
