import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { inOrderReached, levelToAnswerFirst } from '../../src/helpers/journal/answerOrder.js'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { needsAnswer } from '../../src/helpers/journal/level.js'
import { noStopLine } from '../../src/helpers/journal/text/stopText.js'
import {
  asPlanned,
  choiceOf,
  coinsToSell,
  keepsAmounts,
  lacksAmount,
  typedDecision,
  withOffered,
} from '../../src/helpers/journal/typed/typedDecision.js'
import { numberField } from '../../src/helpers/values/field.js'
import { DAY, MINUTE } from '../../src/helpers/values/time.js'
import {
  answer,
  armed,
  breakout,
  buy,
  charted,
  choice,
  decided,
  NOW,
  priced,
  ranged,
  sell,
  stop,
} from '../support/builders.js'

const at = (minute) => NOW + minute * MINUTE
const plan = (levels, more) =>
  armed(levels, { symbol: 'SOL', anchor: '150', at: NOW - 2 * DAY, ...more })
const history = (record, ...prices) =>
  charted(
    record,
    prices.map((price, index) => [at(index + 1), price]),
  )
const swing = plan([buy('145'), stop('135'), sell('160')])

describe('reached levels stand', () => {
  test.each([
    ['in the order reached', history(swing, 144, 161), [145, 160]],
    ['in that order, an exit first too', history(swing, 161, 144), [160, 145]],
    ['with one price’s entries first', priced(plan([stop('146'), buy('145')]), '130'), [145, 146]],
    [
      'as a fall passed them',
      priced(plan([stop('120'), buy('140'), stop('130'), buy('145')]), '110'),
      [145, 140, 130, 120],
    ],
    [
      'as a rise passed them',
      priced(plan([sell('180'), breakout('165'), sell('170'), breakout('160')]), '190'),
      [160, 165, 170, 180],
    ],
    [
      'with a Buy before the Stop whose price reached it too, though it keeps a live flag',
      history(priced(swing, '140', at(3)), 130),
      [145, 135],
    ],
    [
      'with a day’s low before the live price of that visit',
      ranged(priced(swing, '161', at(-1)), '144', '155'),
      [145, 160],
    ],
    [
      'with a day’s low after a flag of hours ago',
      ranged(priced(swing, '161', at(-300)), '144', '162'),
      [160, 145],
    ],
  ])('%s', (_, { cycle }, prices) => {
    expect(inOrderReached(cycle.levels).map(({ price }) => +price)).toEqual(prices)
  })
})

test('every undecided level waits for the first, bar an entry with no mark', () => {
  const levels = [sell('190'), buy('145'), breakout('160'), buy('120'), stop('110')]
  const { cycle } = history(decided(plan(levels), ['missed']), 144, 161)
  const ids = [...cycle.levels.map(({ id }) => id), 'of another cycle']
  expect(ids.map((id) => levelToAnswerFirst(cycle.levels, id)?.price ?? '')).toEqual([
    '',
    '',
    '145',
    '',
    '145',
    '',
  ])
})

/** An exchange with a resting order at each level. It shares no code with the app. */
function createExchange(orders, held) {
  const exchange = {
    price: 150,
    held,
    /** The coins that each order traded, once the price has come to it. */
    fills: new Map(),

    /** Goes dollar by dollar. It stops short of an entry after an exit, since one price cannot tell that order. */
    moveTowards(target) {
      let hasSold = false
      while (exchange.price !== target) {
        const next = exchange.price + Math.sign(target - exchange.price)
        const order = orders.find((one) => +one.price === next && !exchange.fills.has(one))
        if (order?.side === 'buy' && hasSold) break
        exchange.price = next
        if (!order) continue
        const coins =
          order.side === 'buy' ? +order.amount : Math.min(order.amount ?? Infinity, exchange.held)
        exchange.fills.set(order, coins)
        exchange.held += order.side === 'buy' ? coins : -coins
        hasSold ||= order.side === 'sell'
      }
      return exchange.price
    },
  }
  return exchange
}

test(
  'a trader who taps reached levels in any order ends on the exchange’s holdings',
  { timeout: 60_000 },
  () => {
    const entries = [
      buy('145', { amount: '10' }),
      buy('130', { amount: '4' }),
      breakout('156', { amount: '5' }),
      breakout('168', { amount: '2' }),
    ]
    const exits = [
      stop('138'),
      stop('125', { amount: '10' }),
      sell('160', { amount: '4' }),
      sell('175'),
    ]
    const trader = fc.record({
      orders: fc
        .tuple(fc.subarray(entries, { minLength: 1 }), fc.subarray(exits, { minLength: 1 }))
        .map((both) => both.flat()),
      held: fc.constantFrom(0, 0, 4, 50),
    })
    const visit = fc.record({
      prices: fc.array(fc.integer({ min: 120, max: 180 }), { minLength: 1, maxLength: 5 }),
      isLive: fc.boolean(),
      taps: fc.array(fc.nat(), { maxLength: 4 }),
    })
    const seen = { redirected: 0, asked: 0, spent: 0 }

    function play({ orders, held }, visits) {
      const exchange = createExchange(orders, held)
      let record = plan(orders, { holdings: `${held}` })
      let minute = 0
      const answered = new Set()

      /** Opens a level's sheet, takes its offer until that is As planned, taps All if asked, and saves. */
      function open(index) {
        const firstOf = ({ cycle }) => levelToAnswerFirst(cycle.levels, cycle.levels[index].id)
        for (let first = firstOf(record); first; first = firstOf(record)) {
          seen.redirected++
          open(record.cycle.levels.indexOf(first))
        }
        const { asset, cycle } = record
        const level = cycle.levels[index]
        const toSell = coinsToSell(asset, level)
        let form = asPlanned(typedDecision(level), level, toSell, keepsAmounts(cycle.levels, asset))
        seen.asked += lacksAmount(form)
        if (lacksAmount(form))
          form = withOffered(form, { amount: numberField(toSell), inMoney: false })
        const made = exchange.fills.get(orders[index])
          ? choiceOf(form, level)
          : choice('did_not_apply')
        record = answerLevel(record, answer(cycle, level, made, true, at(++minute)), at(minute))
        answered.add(orders[index])
        expectNoSilence()
      }

      function expectNoSilence() {
        const stops = orders.filter(({ side, trigger }) => side === 'sell' && trigger === 'below')
        if (exchange.held === 0 || stops.length === 0 || !stops.every((one) => answered.has(one)))
          return
        if (record.cycle.levels.some(needsAnswer)) return
        expect(noStopLine(record, `${exchange.price}`)).toBe(
          `No Stop is watched · ${exchange.held} SOL held`,
        )
        seen.spent++
      }

      function tap(chance) {
        const reached = record.cycle.levels.filter(needsAnswer)
        if (reached.length > 0) open(record.cycle.levels.indexOf(reached[chance % reached.length]))
      }

      for (const { prices, isLive, taps } of visits) {
        const points = prices.map((target) => [at((minute += 10)), exchange.moveTowards(target)])
        for (const [time, price] of isLive ? points : points.slice(-1))
          record = priced(record, `${price}`, time)
        if (!isLive) record = charted(record, points)
        expectNoSilence()
        taps.forEach(tap)
      }
      orders.forEach((_, index) => tap(index))
      expect([record.asset.holdings, answered.size]).toEqual([
        `${exchange.held}`,
        exchange.fills.size,
      ])
    }

    fc.assert(fc.property(trader, fc.array(visit, { minLength: 1, maxLength: 5 }), play), {
      seed: 35,
      numRuns: 2000,
    })
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(300)
  },
)
