import { describe, expect, test } from 'vitest'
import { launch } from '../support/stores.js'
import { typedDecision } from '../../src/helpers/journal/typed/typedDecision.js'
import { withUnsavedDecision } from '../../src/helpers/journal/typed/typing.js'
import { answerLevel, finish } from '../../src/helpers/journal/decisions.js'
import { formatScore } from '../../src/helpers/journal/text/labels.js'
import {
  allCycles,
  answer,
  armed,
  arming,
  buy,
  charted,
  choice,
  decided,
  draft,
  NOW,
  priced,
  renewed,
  sell,
} from '../support/builders.js'

const LATER = NOW + 86_400_000
const levels = (count) => Array.from({ length: count }, (_, index) => buy(String(index + 1)))
const finished = (record) => finish(record, record.cycle.id, NOW)
const flagged = (record) => priced(record, '2')
const away = (record) => charted(record, [[NOW, 2]])
const corrected = (record, made, index = 0) =>
  answerLevel(record, answer(record.cycle, record.cycle.levels[index], made, false), LATER)

describe('Did not apply', () => {
  test('completes a cycle, which then has nothing to score', () => {
    const { cycle } = decided(armed(levels(1)), ['did_not_apply'])
    expect([cycle.state, cycle.score, formatScore(cycle)]).toEqual([
      'completed',
      null,
      'Nothing to score',
    ])
  })

  test.each([flagged, away])('needs a note on a level that was %o', (reached) => {
    const record = reached(armed([buy('2')]))
    expect(() => decided(record, ['did_not_apply'])).toThrow(/Note why/)
    expect(() => corrected(decided(record, ['missed']), choice('did_not_apply'))).toThrow(
      /Note why/,
    )
    expect(decided(record, [choice('did_not_apply', { note: 'Stopped out' })]).cycle.state).toBe(
      'completed',
    )
  })
})

test.each([
  ['0', 'completed'],
  ['-4', 'completed'],
  ['0.1', 'refused'],
])('Did not apply with no note, on a reached exit with holdings of %s, is %s', (holdings, end) => {
  const answered = () => decided(flagged(armed([sell('1')], { holdings })), ['did_not_apply'])
  if (end === 'refused') expect(answered).toThrow(/Note why/)
  else expect(answered().cycle.state).toBe(end)
})

describe('a replaced cycle', () => {
  const inFirst = (record, made) => {
    const [cycle] = allCycles(record)
    return answerLevel(record, answer(cycle, cycle.levels[0], made), LATER)
  }

  test('takes a decision and Take back, and keeps no score', () => {
    const record = inFirst(renewed(flagged(armed([buy('2')]))), choice('followed', { amount: '3' }))
    expect(allCycles(record)[0]).toMatchObject({ state: 'replaced', score: null })
    expect(record).toMatchObject({ asset: { holdings: '3' }, past: { decisions: 1, decided: 0 } })
    const undone = inFirst(record, null)
    expect([allCycles(undone)[0].levels[0].status, undone.asset.holdings]).toEqual([
      'attention',
      '0',
    ])
  })

  test('takes none if it was never armed', () => {
    expect(() => inFirst(renewed(draft([buy('2')])), choice('missed'))).toThrow(/armed plan/)
  })
})

describe('Finish cycle', () => {
  test('with 3 followed, 1 missed and 4 not reached scores 75', () => {
    const { cycle } = finished(
      decided(armed(levels(8)), ['followed', 'followed', 'missed', 'followed']),
    )
    expect(cycle).toMatchObject({ state: 'completed', score: 75 })
    expect(cycle.levels.slice(4).map(({ status }) => status)).toEqual(
      Array(4).fill('did_not_apply'),
    )
  })

  test.each([flagged, away])('never sweeps up a level that was %o', (reached) => {
    expect(() => finished(reached(armed(levels(2))))).toThrow(/needs its answer first/)
  })

  test('is refused for a cycle that has been replaced', () => {
    const first = armed(levels(1))
    expect(() => finish(arming(renewed(first)), first.cycle.id, NOW)).toThrow(/another tab/)
  })
})

describe('an unsaved answer', () => {
  const typedOn = (record, level) => withUnsavedDecision(record, level.id, typedDecision(level))
  const earlier = armed(levels(1))
  const current = arming(renewed(earlier))
  const [inHistory, onScreen] = [earlier, current].map(({ cycle }) => cycle.levels[0])
  const record = [inHistory, onScreen].reduce(typedOn, current)

  test.each([
    ['its level is answered', (one) => corrected(one, choice('missed'))],
    ['its cycle is finished', finished],
    ['a new cycle starts', renewed],
  ])('goes when %s, and one in History stays', (_, act) => {
    expect(Object.keys(act(record).unsavedDecisions)).toEqual([inHistory.id])
  })
})

describe('a correction', () => {
  const missed = () =>
    decided(armed(levels(1), { holdings: '1' }), [choice('missed', { note: 'Asleep' })])

  test('moves the score, and keeps the earlier answer, its time and the holdings', () => {
    const { cycle, asset } = corrected(missed(), choice('followed', { amount: '5' }))
    const recordedAt = '2027-01-05T14:04:00.000Z'
    expect(cycle).toMatchObject({ score: 100, closedAt: recordedAt, decisions: [{ recordedAt }] })
    expect(cycle.levels[0].corrections).toEqual([
      {
        ...choice('missed', { note: 'Asleep' }),
        recordedAt,
        correctedAt: '2027-01-06T14:04:00.000Z',
        takenBack: false,
      },
    ])
    expect(asset.holdings).toBe('1')
  })

  test('that changes nothing leaves no trace', () => {
    const record = missed()
    expect(corrected(record, choice('missed', { note: 'Asleep' }))).toBe(record)
  })

  test('by Take back reopens the cycle, with the level as the price left it', () => {
    const { cycle } = corrected(decided(flagged(armed([buy('2')])), ['followed']), null)
    expect(cycle).toMatchObject({ state: 'armed', score: null, closedAt: null, decisions: [] })
    expect(cycle.levels[0]).toMatchObject({
      status: 'attention',
      corrections: [{ takenBack: true }],
    })
  })

  test('reaches an earlier cycle in one write, or fails and changes nothing', async () => {
    const record = renewed(decided(arming(renewed(missed())), ['missed']))
    const { journal, disk } = await launch({ 'asset-BTC': record })
    const [level] = allCycles(record)[0].levels
    const change = () =>
      journal.answerLevel(record.asset, answer({ number: 1 }, level, choice('followed')))
    disk.failWrites = true
    await expect(change()).rejects.toThrow(/full/)
    expect(journal.find('BTC')).toEqual(record)
    disk.failWrites = false
    await change()
    expect([journal.find('BTC').revision, journal.tally]).toEqual([
      2,
      { followed: 1, decided: 2, hasCompleted: true },
    ])
    expect(allCycles(journal.find('BTC')).map(({ score }) => score)).toEqual([100, 0, null])

    await expect(change()).rejects.toThrow(/changed in another tab/)
    await expect(
      journal.answerLevel(record.asset, answer({ number: 1 }, level, null)),
    ).rejects.toThrow(/can only be corrected/)
  })
})
