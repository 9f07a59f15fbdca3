import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { startCycle } from '../../src/helpers/journal/asset.js'
import { planVersion, proposeCycle, savePlan } from '../../src/helpers/journal/cycle.js'
import { highestFirst, nearestLevel } from '../../src/helpers/journal/level.js'
import { pool, scoreOf, tallyRecord } from '../../src/helpers/journal/score.js'
import { wayText } from '../../src/helpers/journal/text/renewalText.js'
import { MINUTE } from '../../src/helpers/values/time.js'
import {
  allCycles,
  armed,
  arming,
  breakout,
  buy,
  charted,
  decided,
  draft,
  NOW,
  priced,
  renewed,
  sell,
  stop,
  withPlan,
} from '../support/builders.js'

const currentCycle = ({ cycle }) => cycle
const statuses = (record) => currentCycle(record).levels.map(({ status }) => status)
const anchor = (record) => currentCycle(record).anchorPrice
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

test('a plan’s version includes Wait for entry', () => {
  const version = (waitForEntry) =>
    planVersion(draft([buy('1'), sell('2')], { waitForEntry }).cycle)
  expect(version(true)).not.toBe(version(false))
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

  test('of a Draft is the fresh price at a save that changes a price, or the first after it', () => {
    expect(anchor(withPlan(anchored, [buy('85000'), buy('86000')], '95000'))).toBe('95000')
    expect(anchor(priced(withPlan(anchored, [buy('86000')], null), '60000'))).toBe('60000')
  })

  test.each([
    ['92900', '92000'],
    ['91100', '92000'],
    ['93000', '93000'],
    [null, null],
  ])('of a Draft at 92000 that is armed at %s is %s', (price, kept) => {
    expect(anchor(arming(anchored, NOW, price))).toBe(kept)
  })

  test('of levels saved with no price is the one at arming', () => {
    const saved = withPlan(priced(draft(), '50000'), [buy('57000'), sell('63000'), stop('54000')])
    const { levels } = renewed(arming(saved, NOW, '60000'), '66000').cycle
    expect(levels.map(({ price }) => price)).toEqual(['62700', '69300', '59400'])
  })

  test('of levels that were repriced one per save moves none at the same price', () => {
    let record = draft([buy('140'), buy('130'), sell('170')], { anchor: '150' })
    for (const [index, price] of ['154', '143', '187'].entries()) {
      const { levels } = record.cycle
      record = withPlan(record, levels.with(index, { ...levels[index], price }), '165')
    }
    const { levels } = renewed(arming(record, NOW, '165'), '165').cycle
    expect(levels.map(({ price }) => price)).toEqual(['154', '143', '187'])
  })

  test('is filled by the first point of history within an hour of arming', () => {
    const points = (...minutes) => minutes.map((minute) => [NOW + minute * MINUTE, 100 + minute])
    expect(anchor(charted(armed([buy('1')]), points(-5, 3, 8)))).toBe('103')
    expect(anchor(charted(armed([buy('1')]), points(-5, 61)))).toBeNull()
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
    ['92000', null, 'no fresh price'],
    [null, '97000', 'no anchor price (the price at arming)'],
    [null, null, 'no anchor price (the price at arming) and no fresh price'],
  ])(
    'with anchor %s and price %s copies the levels, Followed ones too',
    (anchor, price, missing) => {
      const record = decided(armed([buy('85000'), buy('1')], { anchor }), ['followed'])
      expect(proposeCycle(record, price, { way: 'copy', leaveOutFollowed: true }).levels).toEqual([
        buy('85000'),
        buy('1'),
      ])
      expect(wayText(record, price, 'copy')).toBe(
        `The levels are copied unchanged, because there is ${missing}.`,
      )
    },
  )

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

  test('can keep its prices, and is then anchored at the present one', () => {
    expect(
      proposeCycle(armed([sell('4.33')], { anchor: '2' }), '3', { way: 'keep' }),
    ).toMatchObject({
      levels: [sell('4.33')],
      anchorPrice: '3',
    })
  })

  test.each([
    ['keep', true, ['135', '160']],
    ['keep', false, ['145', '135', '160']],
    ['move', true, ['145', '135', '160']],
  ])('with %s and Leave out followed levels %s has %j', (way, leaveOutFollowed, prices) => {
    const plan = armed([buy('145'), stop('135'), sell('160')], { anchor: '150' })
    const record = decided(plan, ['followed', 'missed'])
    const { levels } = proposeCycle(record, '150', { way, leaveOutFollowed })
    expect(levels.map(({ price }) => price)).toEqual(prices)
  })

  test.each([
    ['0', []],
    ['0.1', []],
    ['0', ['missed']],
    ['0', ['followed', 'followed']],
  ])('with holdings of %s and the answers %j never carries the wait', (holdings, answers) => {
    const plan = armed([buy('145'), stop('135')], { holdings, waitForEntry: true })
    expect(renewed(decided(plan, answers)).cycle.waitForEntry).toBe(false)
  })

  test('keeps an amount in money', () => {
    const levels = [buy('50000', { amount: '0.005', value: '250' }), stop('45000')]
    const { cycle } = renewed(armed(levels, { anchor: '55000', waitForEntry: true }), '33000')
    expect(cycle).toMatchObject({
      levels: [{ price: '30000', value: '250', amount: '0.00833333' }, { status: 'pending' }],
    })
  })

  test('keeps every level on the side of the market where it stood at arming, bar 1%', () => {
    const price = fc.integer({ min: 5000, max: 20_000 })
    const property = fc.property(
      fc.array(price, { minLength: 1, maxLength: 6 }),
      fc.option(price),
      price,
      price,
      (planned, atSave, atArming, atRenewal) => {
        const saved = draft(
          planned.map((one) => buy(`${one}`)),
          { anchor: atSave && `${atSave}` },
        )
        const { levels } = renewed(arming(saved, NOW, `${atArming}`), `${atRenewal}`).cycle
        planned.forEach((one, index) => {
          if (Math.abs(one / atArming - 1) <= 0.01) return
          expect(Math.sign(levels[index].price - atRenewal)).toBe(Math.sign(one - atArming))
        })
      },
    )
    fc.assert(property, { seed: 21, numRuns: 500 })
  })

  test('starts once from one preview', () => {
    const record = armed(levels(1))
    const proposal = proposeCycle(record, null)
    const start = (from) => startCycle(from, proposal, NOW)
    expect(() => start(start(record))).toThrow(/another tab/)
  })
})

describe('decisions and scores', () => {
  test('only an armed cycle takes decisions, one per level', () => {
    expect(() => decided(draft(levels(1)), ['followed'])).toThrow(/armed plan/)
    expect(() => decided(decided(armed(levels(2)), ['followed']), ['missed'])).toThrow(/already/)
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
})

test('levels stand highest first, also where a float cannot tell two prices apart', () => {
  const prices = ['100000', '85000.000000000000000002', '85000.000000000000000001', '9000', '0.5']
  const shuffled = [4, 2, 0, 1, 3].map((index) => ({ price: prices[index] }))
  expect(highestFirst(shuffled).map(({ price }) => price)).toEqual(prices)
})
