import fc from 'fast-check'
import { expect, test } from 'vitest'
import { answerLevel, finish } from '../../src/helpers/journal/decisions.js'
import { inOrderReached, nearestLevel, reachedAt } from '../../src/helpers/journal/level.js'
import { MINUTE } from '../../src/helpers/values/time.js'
import {
  answer,
  armed,
  breakout,
  buy,
  charted,
  choice,
  NOW,
  priced,
  sell,
  stop,
} from '../support/builders.js'

const swing = (waitForEntry = true, levels = [buy('145'), stop('135'), sell('160')]) =>
  armed(levels, { anchor: '150', waitForEntry })
const statuses = ({ cycle }) => cycle.levels.map(({ status }) => status).join(' ')
const at = (minute) => NOW + minute * MINUTE
const live = (record, ...prices) =>
  prices.reduce((judged, price, index) => priced(judged, `${price}`, at(index + 1)), record)
const history = (record, ...prices) =>
  charted(
    record,
    prices.map((price, index) => [at(index + 1), price]),
  )
const answered = (record, index, made, minute = 10) =>
  answerLevel(record, answer(record.cycle, record.cycle.levels[index], made), at(minute))

test.each([
  [[161], 'pending waiting waiting'],
  [[144, 161], 'attention pending attention'],
  [[161, 144], 'attention pending pending'],
  [[130], 'attention attention pending'],
])('from 150, %j leaves Buy 145, Stop 135 and Sell 160 as: %s', (prices, expected) => {
  expect(statuses(live(swing(), ...prices))).toBe(expected)
  expect(statuses(history(swing(), ...prices))).toBe(expected.replaceAll('attention', 'away'))
})

test('it is the spec’s rule when off, and on a plan that has no entry', () => {
  expect(statuses(live(swing(false), 161))).toBe('pending pending attention')
  expect(statuses(live(swing(true, [sell('160')]), 161))).toBe('attention')
})

test('a waiting exit is never the nearest level, and Finish cycle needs no note for it', () => {
  const { cycle } = swing()
  expect(nearestLevel(cycle.levels, '159').price).toBe('145')
  expect(statuses({ cycle: finish(cycle, cycle.id, NOW) })).toBe(
    'did_not_apply did_not_apply did_not_apply',
  )
})

test.each([
  [choice('followed'), 'attention'],
  [choice('missed', { executedPrice: '152' }), 'attention'],
  [choice('missed', { reason: 'acted_early' }), 'attention'],
  [choice('missed', { reason: 'hesitated' }), 'waiting'],
  [choice('did_not_apply'), 'waiting'],
])('after an entry is answered with %j, a price of 161 leaves the Sell as %s', (made, status) => {
  expect(priced(answered(swing(), 0, made), '161', at(11)).cycle.levels[2].status).toBe(status)
})

test('exits wait again once the entry is answered with no trade, and a correction undoes that', () => {
  const missed = answered(live(swing(), 130), 0, choice('missed'))
  expect(statuses(missed)).toBe('missed waiting waiting')
  expect(statuses(answered(missed, 0, choice('followed')))).toBe('followed attention pending')
})

test('a mark from an entry that was not traded does not come back with the next entry', () => {
  const record = swing(true, [buy('145'), stop('135'), breakout('170')])
  const missed = answered(live(record, 130), 0, choice('missed'))
  expect(statuses(priced(missed, '171', at(20)))).toBe('missed pending attention')
})

test('an entry that is answered before its history arrives still opens the exits from its first price', () => {
  const followed = answered(swing(), 0, choice('followed'))
  expect(statuses(history(followed, 161, 144, 134))).toBe('followed away pending')
})

test('reached levels are answered in the order reached, and entries first', () => {
  const order = (record) => inOrderReached(record.cycle.levels).map(({ price }) => price)
  expect(order(history(swing(false), 144, 161))).toEqual(['145', '160'])
  expect(order(history(swing(false), 161, 144))).toEqual(['160', '145'])
  expect(order(live(swing(false, [stop('146'), buy('145')]), 130))).toEqual(['145', '146'])
})

test('a waiting exit is never marked by a price from before its entry, however prices arrive', () => {
  const step = fc.record({
    kind: fc.constantFrom('live', 'live', 'chart', 'answer'),
    from: fc.nat(29),
    index: fc.nat(3),
    made: fc.constantFrom(choice('followed'), choice('missed'), null),
  })
  const path = fc.array(fc.integer({ min: 128, max: 174 }), { minLength: 30, maxLength: 30 })
  let marks = 0
  const property = fc.property(
    path,
    fc.array(step, { maxLength: 29, size: 'max' }),
    (prices, steps) => {
      let record = swing(true, [buy('135'), breakout('168'), stop('131'), sell('160')])
      const points = prices.map((price, minute) => [at(minute), price])
      for (const [minute, { kind, from, index, made }] of steps.entries()) {
        const isDecided = ['followed', 'missed'].includes(record.cycle.levels[index].status)
        if (kind === 'live') record = priced(record, `${prices[minute]}`, at(minute))
        else if (kind === 'chart') record = charted(record, points.slice(from, minute + 1))
        else if (index < 2 && (made || isDecided)) record = answered(record, index, made, minute)

        // By the path itself: when an entry that was not turned down was first reached, or traded.
        const { levels, decisions } = record.cycle
        const entries = levels.slice(0, 2).flatMap(({ id, status }, which) => {
          const reached = points.find(([, price]) => (which ? price >= 168 : price <= 135))
          const traded = decisions.find(({ levelId }) => levelId === id)?.recordedAt
          return status === 'missed'
            ? []
            : [reached?.[0] ?? Infinity, traded ? Date.parse(traded) : Infinity]
        })
        for (const exit of levels
          .slice(2)
          .filter(({ status }) => ['away', 'attention'].includes(status))) {
          expect(Date.parse(reachedAt(exit))).toBeGreaterThanOrEqual(Math.min(...entries))
          marks++
        }
      }
    },
  )
  fc.assert(property, { seed: 31, numRuns: 400 })
  expect(marks).toBeGreaterThan(500)
})
