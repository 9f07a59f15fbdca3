import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { launch } from '../support/stores.js'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { heldOf } from '../../src/helpers/journal/holdings.js'
import { formatExcess, formatHoldingsChange } from '../../src/helpers/journal/text/holdingsText.js'
import { formatGap } from '../../src/helpers/journal/text/levelFacts.js'
import {
  allCycles,
  answer,
  armed,
  arming,
  buy,
  choice,
  decided,
  NOW,
  renewed,
  sell,
  stop,
} from '../support/builders.js'

const holding = (holdings, levels = [sell('60000'), buy('50000')]) => armed(levels, { holdings })
const traded = (amount, outcome = 'followed') => choice(outcome, { amount })
const typed = (record, holdings) => ({ ...record, asset: { ...record.asset, holdings } })

/** Gives the answers to one level in turn. Each is a choice, or a choice and the switch. */
const after = (record, answers, index = 0) =>
  answers.reduce((before, made) => {
    const [cycle] = allCycles(before)
    return answerLevel(before, answer(cycle, cycle.levels[index], ...[made].flat()), NOW)
  }, record)

test.each([
  ['a sale', [traded('0.4')], '0.6'],
  ['a sale taken back', [traded('0.4'), null], '1'],
  ['a sale taken back and recorded again', [traded('0.4'), null, traded('0.4')], '0.6'],
  ['a sale taken back with the switch off', [traded('0.4'), [null, false]], '0.6'],
  ['a Missed corrected to a Followed', [choice('missed'), traded('0.4')], '0.6'],
  ['a corrected amount', [traded('0.4'), traded('0.5')], '0.5'],
  ['a panic sale', [traded('0.4', 'missed')], '0.6'],
  ['a sale corrected to Did not apply', [traded('0.4'), traded('0.4', 'did_not_apply')], '1'],
  ['a sale with the switch off', [[traded('0.4'), false]], '1'],
  ['the same, saved again', [[traded('0.4'), false], traded('0.4')], '1'],
  ['a sale of too much', [traded('4')], '0'],
  ['the same, corrected', [traded('4'), traded('0.4')], '0.6'],
])('of 1 BTC, %s leaves the right holdings', (_, answers, holdings) => {
  expect(heldOf(after(holding('1'), answers).asset)).toBe(holdings)
})

const [SALE, BUY] = [0, 1]
test.each([
  ['both taken back, the Buy first', [BUY, '10'], [SALE, '10'], [BUY, null], [SALE, null]],
  ['both taken back, the sale first', [BUY, '10'], [SALE, '10'], [SALE, null], [BUY, null]],
  ['both corrected', [BUY, '10'], [SALE, '10'], [BUY, '8'], [SALE, '8']],
  ['the sale answered first', [SALE, '4'], [BUY, '4']],
])('from 0, a Buy and a sale with %s leave 0', (_, ...steps) => {
  const { asset } = steps.reduce(
    (record, [index, amount]) => after(record, [amount && traded(amount)], index),
    holding('0'),
  )
  expect(asset.holdings).toBe('0')
})

test('typed holdings stand through a correction of the note alone', () => {
  const record = typed(after(holding('0'), [traded('4')]), '6')
  expect(after(record, [choice('followed', { amount: '4', note: 'Later' })]).asset.holdings).toBe(
    '6',
  )
})

test('an amount that release 1.1 stored with Did not apply is no trade to take away', () => {
  const record = decided(holding('1'), ['did_not_apply'])
  record.cycle.decisions[0].amount = '0.2'
  expect(after(record, [null]).asset.holdings).toBe('1')
})

test('holdings change exactly', () => {
  const record = after(holding('0.3', [sell('2'), sell('3')]), [traded('0.1')])
  expect(after(record, [traded('0.2')], 1).asset.holdings).toBe('0')
  expect(after(holding('0.00000002'), [traded('0.00000001')]).asset.holdings).toBe('0.00000001')
})

test.each([
  ['0.1', '0.3', '0.1 → 0.3 BTC', ''],
  [
    '1',
    '-4',
    '1 → 0 BTC. Sales then exceed holdings by 4 BTC',
    'Recorded sales exceed your holdings by 4 BTC',
  ],
  ['-4', '6', '0 → 6 BTC, since 4 BTC of it is already recorded as sold', ''],
])('a sum that goes from %s to %s reads "%s"', (from, to, change, excess) => {
  const [before, next] = [from, to].map((holdings) => ({ symbol: 'BTC', holdings }))
  expect([formatHoldingsChange(before, next), formatExcess(next)]).toEqual([change, excess])
})

test('a correction in History counts the difference', () => {
  const record = arming(renewed(after(holding('1'), [traded('0.4')])))
  expect(after(record, [traded('0.1')]).asset.holdings).toBe('0.9')
})

test('holdings past 15 digits are refused by that limit', () => {
  expect(() => after(holding('999999999999999'), [traded('1')], 1)).toThrow(/15 digits/)
})

test('only a Missed keeps a reason, and Did not apply keeps no figures', () => {
  const full = { executedPrice: '3200', amount: '0.25', reason: 'hesitated' }
  const saved = (outcome) => after(holding('1'), [choice(outcome, full)]).cycle.decisions[0]
  expect(saved('missed')).toMatchObject(full)
  expect(saved('followed')).toMatchObject({ ...full, reason: null })
  expect(saved('did_not_apply')).toMatchObject(choice('did_not_apply'))
})

test('the decision and the holdings are one write', async () => {
  const record = holding('1')
  const { journal, disk } = await launch({ 'asset-BTC': record })
  const writes = vi.spyOn(disk.values, 'set')
  await journal.answerLevel(
    record.asset,
    answer(record.cycle, record.cycle.levels[0], traded('0.4')),
  )
  expect(writes.mock.calls).toMatchObject([
    ['asset-BTC', { asset: { holdings: '0.6' }, cycle: { decisions: [{ amount: '0.4' }] } }],
  ])
})

test('after any answers and typed holdings, the holdings are a ledger’s sum, or 0 below that', () => {
  const step = fc.record({
    action: fc.constantFrom(
      ...['followed', 'followed', 'missed', 'did_not_apply'],
      ...['takeBack', 'takeBack', 'renew', 'type'],
    ),
    cyclesBack: fc.constantFrom(0, 0, 0, 1, 2),
    index: fc.nat(3),
    units: fc.option(fc.integer({ min: 1, max: 3e8 })),
  })
  const SIGNS = [1, 1, -1, -1]
  const asCoins = (units) => (units / 1e8).toFixed(8).replace(/\.?0+$/, '')
  const seen = { short: 0, held: 0, inHistory: 0 }

  const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
    let record = holding('0', [buy('1'), buy('2'), sell('3'), stop('1')])
    // The ledger, in whole hundred-millionths: what was typed, and the trades then and now.
    const trades = [[]]
    const total = () => trades.flat().reduce((sum, units) => sum + (units ?? 0), 0)
    let last = { typed: 0, total: 0 }

    for (const { action, cyclesBack, index, units } of steps) {
      const number = Math.max(trades.length - 1 - cyclesBack, 0)
      const cycle = allCycles(record)[number]
      const give = (made) => answerLevel(record, answer(cycle, cycle.levels[index], made), NOW)
      if (action === 'renew') {
        record = arming(renewed(record))
        trades.push([])
      } else if (action === 'type') {
        record = typed(record, asCoins(units ?? 0))
        last = { typed: units ?? 0, total: total() }
      } else if (action !== 'takeBack') {
        record = give(traded(units && asCoins(units), action))
        trades[number][index] = action === 'did_not_apply' ? 0 : SIGNS[index] * units
        seen.inHistory += cycle.state === 'replaced'
      } else if (
        index in trades[number] &&
        (cycle === record.cycle || cycle.state === 'replaced')
      ) {
        record = give(null)
        delete trades[number][index]
      }
      const sum = last.typed + total() - last.total
      expect(heldOf(record.asset)).toBe(asCoins(Math.max(sum, 0)))
      seen[sum < 0 ? 'short' : 'held']++
    }
  })
  fc.assert(property, { seed: 16, numRuns: 300 })
  expect(Math.min(...Object.values(seen))).toBeGreaterThan(500)
})

test.each([
  ['0.20833333', '4% below the level'],
  ['0.1', '4% below the level · 0.1 of 0.20833333 ETH'],
])('at a level of $500 at 2500, %s ETH at 2400 have the gap "%s"', (amount, gap) => {
  const level = buy('2500', { amount: '0.2', value: '500' })
  expect(formatGap({ amount, executedPrice: '2400' }, level, 'ETH')).toBe(gap)
})

test.each([
  [{ executedPrice: '120', amount: '1' }, '14.3% below the level · 1 of 10 SOL'],
  [{ executedPrice: '14000', amount: '10' }, '9,900% above the level'],
  [{ executedPrice: '140', amount: '30' }, '30 SOL, planned 10'],
  [{ executedPrice: '140', amount: '10' }, ''],
  [{ executedPrice: null, amount: null }, ''],
])('at a level of 10 SOL at 140, %j has the gap "%s"', (trade, gap) => {
  expect(formatGap(trade, sell('140', { amount: '10' }), 'SOL')).toBe(gap)
})
