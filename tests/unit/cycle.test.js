import { describe, expect, test } from 'vitest'
import { applyQuote, holdingsAfter, startCycle } from '../../src/helpers/journal/asset.js'
import { planVersion, proposeCycle, savePlan } from '../../src/helpers/journal/cycle.js'
import { decide } from '../../src/helpers/journal/decisions.js'
import { nearestLevel } from '../../src/helpers/journal/level.js'
import { pool, scoreOf, tallyRecord } from '../../src/helpers/journal/score.js'
import {
  allCycles,
  armed,
  arming,
  breakout,
  buy,
  choice,
  decided,
  draft,
  NOW,
  quote,
  renewed,
  sell,
  stop,
  withPlan,
} from '../support/builders.js'

const MINUTE = 60_000
const currentCycle = ({ cycle }) => cycle
const statuses = (record) => currentCycle(record).levels.map(({ status }) => status)
const anchor = (record) => currentCycle(record).anchorPrice
const priced = (record, price, at = NOW) => applyQuote(record, quote(price, { at }), at, 300)
const levels = (count) => Array.from({ length: count }, (_, index) => buy(String(index + 1)))

describe('plans', () => {
  test('a Draft holds 0 to 20 levels, and needs one to be armed', () => {
    expect(statuses(draft(levels(20)))).toHaveLength(20)
    expect(() => draft(levels(21))).toThrow(/20 levels/)
    expect(() => armed([])).toThrow(/Add a level/)
  })

  test('the lock is a rule', () => {
    expect(() => withPlan(armed([buy('1')]), [buy('2')])).toThrow(/locked/)
    expect(() => arming(armed([buy('1')]))).toThrow(/already armed/)
  })

  test('a save made from an older plan is refused', () => {
    const version = planVersion(currentCycle(draft([buy('1')])))
    const latest = currentCycle(draft([buy('2')]))
    expect(() => savePlan(latest, { version, levels: [] }, null)).toThrow(/another tab/)
  })
})

describe('attention', () => {
  test.each([
    [buy('50000'), '50000', 'attention'],
    [buy('50000'), '50000.000000001', 'pending'],
    [buy('50000'), '100000', 'pending'],
    [buy('0.0000085'), '0.00000851', 'pending'],
    [sell('50000'), '50000', 'attention'],
    [sell('50000'), '9000', 'pending'],
    [stop('50000'), '50000', 'attention'],
    [stop('50000'), '51000', 'pending'],
    [breakout('50000'), '50000', 'attention'],
    [breakout('50000'), '49000', 'pending'],
  ])('%o at %s is %s', (level, price, status) => {
    expect(statuses(priced(armed([level]), price))).toEqual([status])
  })

  test('one jump flags every level it crosses, and each keeps what flagged it', () => {
    const flagged = priced(armed([buy('50000'), buy('48000'), buy('40000')]), '47000.123456')
    const later = priced(priced(flagged, '46000', NOW + MINUTE), '60000', NOW + 2 * MINUTE)
    expect(statuses(later)).toEqual(['attention', 'attention', 'pending'])
    expect(currentCycle(later).levels[1]).toMatchObject({
      attentionAt: '2027-01-05T14:04:00.000Z',
      flaggedBy: {
        price: '47000.123456',
        source: 'CoinGecko',
        providerTime: '2027-01-05T14:04:00.000Z',
      },
    })
  })

  test.each([
    ['stale', { at: NOW - 301_000, fetched: NOW }],
    ['stamped far in the future', { at: NOW + 301_000, fetched: NOW }],
    ['not fresh on arrival', { at: NOW, fetched: NOW - 10 * MINUTE }],
    ['for another coin', { symbol: 'ETH' }],
    ['for another currency', { quote: 'EUR' }],
  ])('a quote that is %s flags nothing', (_, fault) => {
    expect(statuses(applyQuote(armed([buy('9')]), quote('1', fault), NOW, 300))).toEqual([
      'pending',
    ])
  })

  test('a Draft and a decided level are not flagged', () => {
    expect(statuses(priced(draft([buy('9')]), '1'))).toEqual(['pending'])
    const record = decided(armed([buy('9'), sell('20')]), ['missed'])
    expect(statuses(priced(record, '1'))).toEqual(['missed', 'pending'])
  })

  test('the nearest level is the nearest undecided one', () => {
    const record = decided(armed([buy('91000'), sell('99500'), buy('85000')]), ['followed'])
    expect(nearestLevel(currentCycle(record).levels, '92000').price).toBe('85000')
  })
})

describe('the anchor price', () => {
  const anchored = draft([buy('85000')], { anchor: '92000' })

  test('is the fresh price when changed prices are saved, and is never erased', () => {
    expect(anchor(withPlan(anchored, [buy('86000')], '95000'))).toBe('95000')
    expect(anchor(withPlan(anchored, [buy('86000')], null))).toBe('92000')
  })

  test('moves only when more than half of the prices change', () => {
    const edited = (from, to) =>
      anchor(
        withPlan(
          draft(
            from.map((price) => buy(price)),
            { anchor: '92' },
          ),
          to.map((price) => buy(price)),
          '95',
        ),
      )
    expect(edited(['1', '2', '3'], ['1', '2', '4'])).toBe('92')
    expect(edited(['1', '2'], ['1', '4'])).toBe('92')
    expect(edited(['1', '2', '3'], ['1', '5', '4'])).toBe('95')
  })

  test('outlasts other edits and later quotes', () => {
    expect(anchor(withPlan(anchored, [buy('85000', { note: 'x' })], '95000'))).toBe('92000')
    expect(anchor(priced(anchored, '95000'))).toBe('92000')
  })

  test('is filled by a fresh quote in Draft or within an hour of arming', () => {
    expect(anchor(priced(draft([buy('1')]), '5', NOW + 999 * MINUTE))).toBe('5')
    expect(anchor(priced(armed([buy('1')]), '5', NOW + 60 * MINUTE))).toBe('5')
    expect(anchor(priced(armed([buy('1')]), '5', NOW + 61 * MINUTE))).toBeNull()
  })
})

describe('a new cycle', () => {
  test.each([
    ['92000', '97350.12', '85000', '89943.05'],
    ['0.0000089', '0.0000113', '0.000012', '0.000015236'],
    ['1', '100', '999999999999998', '999999999999999'],
    ['100', '1', '0.000000000000000001', '0.000000000000000001'],
  ])('from %s to %s moves %s to %s', (from, to, level, moved) => {
    const details = { amount: '0.5', note: 'half' }
    const next = currentCycle(renewed(armed([sell(level, details)], { anchor: from }), to))
    expect(next).toMatchObject({ number: 2, state: 'draft', anchorPrice: to, decisions: [] })
    expect(next.levels).toMatchObject([sell(moved, { ...details, status: 'pending' })])
  })

  test.each([
    ['92000', null, ['price']],
    [null, '97000', ['anchor']],
    [null, null, ['anchor', 'price']],
  ])('with anchor %s and price %s copies the levels', (anchor, price, missing) => {
    const proposal = proposeCycle(currentCycle(armed([buy('85000')], { anchor })), price)
    expect(proposal).toMatchObject({ levels: [buy('85000')], anchorPrice: anchor, missing })
  })

  test('replaces an unfinished cycle with no score, and leaves a completed one', () => {
    const unfinished = renewed(decided(armed(levels(3)), ['followed']))
    expect(allCycles(unfinished)[0]).toMatchObject({
      state: 'replaced',
      score: null,
      closedAt: '2027-01-05T14:04:00.000Z',
    })
    expect(allCycles(unfinished)[0].decisions).toHaveLength(1)
    expect(tallyRecord(unfinished)).toEqual({ followed: 0, decided: 0 })
    const completed = decided(armed(levels(1)), ['followed'])
    expect(allCycles(renewed(completed))[0]).toEqual(completed.cycle)
  })

  test('carries each kind over', () => {
    const next = renewed(armed([stop('90'), breakout('110')], { anchor: '100' }), '200')
    expect(next.cycle.levels).toMatchObject([stop('180'), breakout('220')])
  })

  test('starts once from one preview', () => {
    const record = armed(levels(1))
    const proposal = proposeCycle(currentCycle(record), null)
    const start = (from) => startCycle(from, proposal, NOW)
    expect(() => start(start(record))).toThrow(/another tab/)
  })
})

describe('decisions and scores', () => {
  test('only an armed cycle takes decisions, one per level', () => {
    expect(() => decided(draft(levels(1)), ['followed'])).toThrow(/armed plan/)
    const cycle = currentCycle(decided(armed(levels(2)), ['followed']))
    expect(() => decide(cycle, cycle.levels[0].id, choice('missed'), NOW)).toThrow(/already/)
  })

  test('scores round half up, and 0 is a score', () => {
    expect(scoreOf({ followed: 23, decided: 40 })).toBe(58)
    expect(scoreOf({ followed: 0, decided: 0 })).toBeNull()
    expect(currentCycle(decided(armed(levels(1)), ['missed']))).toMatchObject({
      state: 'completed',
      score: 0,
    })
  })

  test('rings pool decisions: 1 of 1 and 1 of 4 make 40', () => {
    const one = decided(armed(levels(1)), ['followed'])
    const four = decided(armed(levels(4)), ['followed', 'missed', 'missed', 'missed'])
    expect(scoreOf(pool([one, four].map(tallyRecord)))).toBe(40)
  })

  test('holdings change exactly, and never go below 0', () => {
    expect(holdingsAfter('0.1', 'buy', '0.2').holdings).toBe('0.3')
    const left = holdingsAfter('0.3', 'sell', '0.1').holdings
    expect(holdingsAfter(left, 'sell', '0.2')).toEqual({ holdings: '0', oversold: false })
    expect(holdingsAfter('0.1', 'sell', '0.2')).toEqual({ holdings: '0', oversold: true })
    expect(holdingsAfter('0.00000002', 'sell', '0.00000001').holdings).toBe('0.00000001')
  })
})
