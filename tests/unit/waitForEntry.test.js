import { expect, test } from 'vitest'
import { withinClock } from '../../src/helpers/journal/checkedTime.js'
import { answerLevel, finish } from '../../src/helpers/journal/decisions.js'
import { withHoldings } from '../../src/helpers/journal/holdings.js'
import { nearestLevel } from '../../src/helpers/journal/level.js'
import { cardRemark } from '../../src/helpers/journal/text/card.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import {
  answer,
  armed,
  arming,
  buy,
  charted,
  choice,
  NOW,
  priced,
  ranged,
  renewed,
  sell,
  stop,
  withPlan,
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
  answerLevel(
    record,
    answer(record.cycle, record.cycle.levels[index], made, true, at(minute)),
    at(minute),
  )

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
  const record = swing()
  const { cycle } = record
  expect(nearestLevel(cycle.levels, '159').price).toBe('145')
  expect(statuses(finish(record, cycle.id, NOW))).toBe('did_not_apply did_not_apply did_not_apply')
})

test.each([
  [choice('followed'), 'attention'],
  [choice('missed', { executedPrice: '152' }), 'attention'],
  [choice('missed', { reason: 'acted_early' }), 'attention'],
  [choice('missed', { reason: 'changed_mind' }), 'attention'],
  [choice('did_not_apply'), 'waiting'],
])('after an entry is answered with %j, a price of 161 leaves the Sell as %s', (made, status) => {
  expect(priced(answered(swing(), 0, made), '161', at(11)).cycle.levels[2].status).toBe(status)
})

test.each([choice('missed'), choice('did_not_apply', { note: 'No' })])(
  'an entry that was reached and is answered with %j leaves the exits watched and marked',
  (made) => {
    const record = answered(live(swing(), 130), 0, made)
    expect(statuses(priced(record, '161', at(11)))).toBe(`${made.outcome} attention attention`)
  },
)

test('an entry that is taken back leaves the exits watched, and their flags', () => {
  const flagged = priced(answered(swing(), 0, choice('followed')), '161', at(11))
  const undone = answered(flagged, 0, null, 12)
  expect(statuses(undone)).toBe('pending pending attention')
  expect(statuses(answered(undone, 0, choice('followed'), 13))).toBe('followed pending attention')
})

test('a price that reaches an entry ends the wait, though the entry has Did not apply', () => {
  const record = answered(swing(), 0, choice('did_not_apply'))
  expect(statuses(priced(record, '130', at(11)))).toBe('did_not_apply attention pending')
})

test('an entry that is recorded with the clock ahead silences no live price, nor the history after the next', () => {
  const record = answered(swing(), 0, choice('followed'), 180)
  expect(statuses(live(record, 130))).toBe('followed attention pending')
  const mended = { ...record, cycle: withinClock(record.cycle, at(1)) }
  expect(statuses(charted(mended, [[at(30), 130]]))).toBe('followed away pending')
})

test('a wait that ended by a clock that was ahead counts from the checked time', () => {
  const { cycle } = answered(charted(swing(), [[at(4), 150]]), 0, choice('followed'), 180)
  expect(withinClock(cycle, at(5)).enteredAt).toBe(new Date(at(4)).toISOString())
})

test.each([
  ['0', '10', 'pending'],
  ['50', '50.1', 'pending'],
  ['50', '50', 'waiting'],
  ['50', '40', 'waiting'],
  ['-4', '0', 'waiting'],
])('holdings of %s that are typed as %s after arming leave the Stop %s', (from, to, status) => {
  const record = armed([buy('145'), stop('135')], { holdings: from, waitForEntry: true })
  expect(withHoldings(record, to, at(1)).cycle.levels[1].status).toBe(status)
})

test('holdings that rise before arming end no wait', () => {
  const record = withPlan(renewed(swing()), [buy('145'), stop('135')], null, true)
  expect(statuses(arming(withHoldings(record, '10', NOW)))).toBe('pending waiting')
})

test.each([
  [true, 'pending pending'],
  [false, 'pending waiting'],
])('an entry in History with Update holdings %s leaves this cycle as %s', (updates, expected) => {
  const { cycle, ...first } = swing()
  const next = withPlan(renewed({ ...first, cycle }), [buy('140'), stop('135')], null, true)
  const bought = answer(
    cycle,
    cycle.levels[0],
    choice('followed', { amount: '10' }),
    updates,
    at(1),
  )
  expect(statuses(answerLevel(arming(next), bought, at(1)))).toBe(expected)
})

test('an entry that is recorded with the clock behind lets no earlier price count', () => {
  const before = [
    [at(-60), 130],
    [at(5), 161],
    [at(10), 150],
  ]
  const record = answered(charted(swing(), before.slice(1)), 0, choice('followed'), -180)
  expect(statuses(charted(record, before))).toBe('followed pending pending')
})

test.each([
  [['172.28', '190'], 'away away pending'],
  [['180', '205'], 'away pending pending'],
  [['182', '205'], 'pending waiting waiting'],
])('a day from %j leaves Buy 181, Stop 176 and Sell 200 as: %s', ([low, high], expected) => {
  const levels = [buy('181'), stop('176'), sell('200')]
  const record = armed(levels, { anchor: '190', waitForEntry: true, at: NOW - 2 * DAY })
  expect(statuses(ranged(record, low, high))).toBe(expected)
})

test('a day’s low marks the Stop too where a live price has flagged the Buy first', () => {
  const record = armed([buy('181'), stop('176')], { waitForEntry: true, at: NOW - 2 * DAY })
  expect(statuses(ranged(priced(record, '180'), '172.28', '190'))).toBe('attention away')
})

test('an entry that a live price finds has the time since it checked again', () => {
  const checked = charted(swing(), [[at(4), 150]])
  expect(priced(checked, '144', at(2)).cycle.checkedTo).toBe(new Date(at(2)).toISOString())
})

test('an exit’s near miss is measured from its entry, and none counts from before it', () => {
  const plan = (price) =>
    armed([buy('145'), stop(price)], { anchor: '150', waitForEntry: true, at: NOW - HOUR })
  const closest = (record) => Object.values(record.closest).map(({ price }) => price)
  expect(closest(live(plan('144.5'), 144.9))).toEqual([])
  expect(closest(live(plan('144.5'), 144.7))).toEqual(['144.7'])
  expect(closest(history(swing(), 159.9, 144))).toEqual([])
  expect(closest(history(swing(), 144, 159.9))).toEqual(['159.9'])
})

test('an entry that is answered before its history arrives still opens the exits from its first price', () => {
  const followed = answered(swing(), 0, choice('followed'))
  expect(statuses(history(followed, 161, 144, 134))).toBe('followed away pending')
})

test.each([
  ['followed', 1],
  ['missed', 10],
])(
  'an entry that is %s before its near misses are read ends the wait at minute %i',
  (outcome, minute) => {
    const points = [
      [at(1), 145.5],
      [at(5), 150],
      [at(20), 145.1],
    ]
    const { cycle } = charted(answered(swing(), 0, choice(outcome)), points)
    expect(cycle.enteredAt).toBe(new Date(at(minute)).toISOString())
  },
)

test('an entry keeps the live near miss that dated it, so no chart dates it by one of long before', () => {
  const points = [
    [at(10), 145.1],
    [at(20), 161],
    [at(600), 150],
  ]
  const checked = charted(swing(), points)
  const nearMiss = {
    price: '145.5',
    source: 'CoinGecko',
    providerTime: new Date(at(610)).toISOString(),
  }
  const made = answer(checked.cycle, checked.cycle.levels[0], choice('followed'), true, at(611))
  const followed = answerLevel(checked, { ...made, nearMiss }, at(611))
  // The Sell's own near miss makes the app store them all anew.
  const later = charted(priced(followed, '159.9', at(612), at(600)), points, at(600))
  expect([statuses(later), later.cycle.enteredAt]).toEqual([
    'followed pending pending',
    nearMiss.providerTime,
  ])
  expect(cardRemark(later, later.closest, at(612))).toMatch(
    /^Came within 0.1% of Sell \$160 [^·]+$/,
  )
})

test('a live price changes nothing in a completed cycle', () => {
  const record = finish(swing(), swing().cycle.id, NOW)
  expect(live(record, 130).cycle).toBe(record.cycle)
})
