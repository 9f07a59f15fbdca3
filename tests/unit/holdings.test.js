import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { launch } from '../support/stores.js'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { holdingsUpdate } from '../../src/helpers/journal/holdings.js'
import { formatGap } from '../../src/helpers/journal/text/levelFacts.js'
import { Decimal } from '../../src/helpers/values/decimal.js'
import {
  allCycles,
  answer,
  armed,
  arming,
  buy,
  choice,
  NOW,
  renewed,
  sell,
  stop,
} from '../support/builders.js'

const holding = (holdings, levels = [sell('60000'), buy('50000')]) => armed(levels, { holdings })
const traded = (amount, outcome = 'followed') => choice(outcome, { amount })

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
  [
    'the same, with the switch off to take it back',
    [traded('0.4'), [null, false], traded('0.4')],
    '0.6',
  ],
  ['a Missed corrected to a Followed', [choice('missed'), traded('0.4')], '0.6'],
  ['a corrected amount', [traded('0.4'), traded('0.5')], '0.5'],
  ['a panic sale', [traded('0.4', 'missed')], '0.6'],
  ['a sale corrected to Did not apply', [traded('0.4'), traded('0.4', 'did_not_apply')], '1'],
  ['a sale with the switch off', [[traded('0.4'), false]], '1'],
  ['the same, then turned on', [[traded('0.4'), false], traded('0.4')], '0.6'],
  ['a sale of too much', [traded('4')], '0'],
  ['the same, corrected', [traded('4'), traded('0.4')], '0.6'],
])('of 1 BTC, %s leaves the right holdings', (_, answers, holdings) => {
  expect(after(holding('1'), answers).asset.holdings).toBe(holdings)
})

test('holdings change exactly, and a sale of more than is held says so', () => {
  const record = after(holding('0.3', [sell('2'), sell('3')]), [traded('0.1')])
  const [, next] = record.cycle.levels
  expect(holdingsUpdate(record.asset.holdings, next, '0.2')).toEqual({ to: '0', isShort: false })
  expect(holdingsUpdate(record.asset.holdings, next, '0.3')).toEqual({ to: '0', isShort: true })
  expect(holdingsUpdate('0.00000002', next, '0.00000001').to).toBe('0.00000001')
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

test('after any answers, holdings are the start plus the standing trades, unless they ran short', () => {
  const amount = fc.option(
    fc.integer({ min: 1, max: 3e8 }).map((units) => Decimal(units).div(1e8).toFixed()),
  )
  const step = fc.record({
    action: fc.constantFrom(
      'followed',
      'followed',
      'missed',
      'did_not_apply',
      'takeBack',
      'takeBack',
      'renew',
    ),
    cyclesBack: fc.constantFrom(0, 0, 0, 1, 2),
    index: fc.nat(3),
    amount,
  })
  let checked = 0
  const property = fc.property(
    fc.nat(12),
    fc.array(step, { maxLength: 40, size: 'max' }),
    (start, steps) => {
      let record = holding(`${start}`, [buy('1'), buy('2'), sell('3'), stop('1')])
      for (const { action, cyclesBack, index, amount } of steps) {
        const cycle = allCycles(record).at(-1 - cyclesBack) ?? record.cycle
        const level = cycle.levels[index]
        const [isOpen, isCurrent] = [level.status === 'pending', cycle === record.cycle]
        if (action === 'renew') record = arming(renewed(record))
        else if (action === 'takeBack' ? isCurrent && !isOpen : isCurrent || !isOpen) {
          const made = action === 'takeBack' ? null : traded(amount, action)
          record = answerLevel(record, answer(cycle, level, made), NOW)
        }
        const standing = allCycles(record)
          .flatMap(({ levels, decisions }) =>
            decisions.map((one) => [
              levels.find(({ id }) => id === one.levelId).side,
              one.amount ?? 0,
            ]),
          )
          .reduce(
            (sum, [side, coins]) => (side === 'buy' ? sum.plus(coins) : sum.minus(coins)),
            Decimal(start),
          )
        if (standing.lt(0)) return
        expect(record.asset.holdings).toBe(standing.toFixed())
        checked++
      }
    },
  )
  fc.assert(property, { seed: 16, numRuns: 300 })
  expect(checked).toBeGreaterThan(3000)
})

test.each([
  [{ executedPrice: '120', amount: '1' }, '14.3% below the level · 1 of 10 SOL'],
  [{ executedPrice: '14000', amount: '10' }, '9,900% above the level'],
  [{ executedPrice: '140', amount: '10' }, ''],
  [{ executedPrice: null, amount: null }, ''],
])('at a level of 10 SOL at 140, %j has the gap "%s"', (trade, gap) => {
  expect(formatGap(trade, sell('140', { amount: '10' }), 'SOL')).toBe(gap)
})
