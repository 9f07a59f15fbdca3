import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { hasHadAmount, withHoldings, withTrade } from '../../src/helpers/journal/holdings.js'
import { decisionOn } from '../../src/helpers/journal/status.js'
import { plannedAmount, typedAmount } from '../../src/helpers/journal/typed/typedAmount.js'
import {
  asPlanned,
  choiceOf,
  coinsToSell,
  keepsAmounts,
  lacksAmount,
  typedDecision,
  withOffered,
  withOutcome,
  withTyped,
} from '../../src/helpers/journal/typed/typedDecision.js'
import {
  nextLevel,
  readLevel,
  withKind,
  withPrice,
} from '../../src/helpers/journal/typed/typedLevel.js'
import { numberField } from '../../src/helpers/values/field.js'
import { answer, armed, buy, choice, NOW, sell, stop } from '../support/builders.js'

const coins = (amount) => ({ amount: numberField(amount), inMoney: false })
const figures = (form) => [form.price.value, form.amount.value]

describe('As planned', () => {
  test.each([
    ['an exit with no amount', stop('135'), '6', true, null],
    ['an exit with more than is held', stop('135', { amount: '10' }), '6', true, null],
    ['an exit with all that is held', stop('135', { amount: '6' }), '6', false, '6'],
    ['an exit while nothing is held', sell('160', { amount: '10' }), '-1', false, '10'],
    ['an entry', buy('145'), '6', false, null],
  ])('on %s', (_, level, holdings, asks, amount) => {
    const form = asPlanned(typedDecision(level), level, coinsToSell({ holdings }, level), true)
    expect([lacksAmount(form), ...figures(form)]).toEqual([asks, level.price, amount])
  })

  test.each([
    ['an exit', [stop('135'), buy('145', { amount: '10' })], true],
    ['an entry', [buy('145'), stop('135', { amount: '10' })], false],
    ['an exit of a plan with no amounts', [stop('135'), buy('145')], false],
  ])('with nothing held, on %s with no amount', (_, levels, asks) => {
    const hasAmounts = keepsAmounts(levels, { holdings: '0' })
    expect(lacksAmount(asPlanned(typedDecision(levels[0]), levels[0], null, hasAmounts))).toBe(asks)
  })

  test('waits until an amount is tapped or typed, and spaces are none', () => {
    const level = stop('135')
    const asked = asPlanned(typedDecision(level), level, '6', true)
    const forms = [
      withTyped(asked, { amount: { text: ' ', value: null } }),
      withOutcome(withOutcome(asked, 'missed', level), 'followed', level),
      withOutcome(asked, 'missed', level),
      withTyped(asked, coins('2')),
      withOffered(asked, plannedAmount(level)),
    ]
    expect(forms.map(lacksAmount)).toEqual([true, true, false, false, false])
  })

  test('offers All without the level’s own saved sale', () => {
    expect(coinsToSell({ holdings: '3' }, sell('160'), choice('followed', { amount: '7' }))).toBe(
      '10',
    )
  })
})

describe('a change of outcome', () => {
  const level = sell('160', { amount: '10' })
  const through = (form, ...outcomes) =>
    figures(outcomes.reduce((last, outcome) => withOutcome(last, outcome, level), form))
  const planned = asPlanned(typedDecision(level), level, '10')
  const saved = (outcome, more) => typedDecision(level, choice(outcome, more))

  test.each([
    ['filled in', planned],
    ['saved with Followed', saved('followed', { executedPrice: '160', amount: '10' })],
    [
      'filled in over other typing',
      asPlanned(withTyped(planned, { price: numberField('1'), ...coins('2') }), level, '10'),
    ],
  ])('sets the plan’s figures aside and brings them back, if they were %s', (_, form) => {
    expect([through(form, 'missed'), through(form, 'missed', 'did_not_apply', 'followed')]).toEqual(
      [
        [null, null],
        ['160', '10'],
      ],
    )
  })

  test.each([
    ['All', withOffered(asPlanned(typedDecision(level), level, '6'), coins('6')), ['160', '6']],
    ['saved', saved('followed', { executedPrice: '160', amount: '6' }), ['160', '6']],
    ['saved with no price', saved('followed', { amount: '6' }), [null, '6']],
  ])('does so too with another amount that was %s', (_, form, back) => {
    expect([through(form, 'missed'), through(form, 'missed', 'followed')]).toEqual([
      [null, null],
      back,
    ])
  })

  test.each([
    [{ price: numberField('150') }, ['150', null]],
    [coins('2'), [null, '2']],
  ])('does not bring them back over %j that was typed meanwhile', (typed, kept) => {
    expect(through(withTyped(withOutcome(planned, 'missed', level), typed), 'followed')).toEqual(
      kept,
    )
  })

  test.each([
    ['typed', withTyped(planned, coins('10')), ['160', '10']],
    ['saved with Missed', saved('missed', { amount: '10' }), [null, '10']],
    [
      'saved with Missed and filled in again',
      asPlanned(saved('missed', { amount: '10' }), level, '10'),
      ['160', '10'],
    ],
    ['another price', saved('followed', { executedPrice: '161', amount: '10' }), ['161', '10']],
  ])('keeps figures that are %s', (_, form, kept) => {
    expect(through(form, 'followed', 'missed')).toEqual(kept)
  })
})

test.each([
  ['0.05219206', true, '250', '0.0052192'],
  ['0.05', false, '0.05', '0.05'],
])(
  'Correct opens %s BTC at 4790, on a Buy of $250, in money: %s',
  (amount, inMoney, shown, after) => {
    const level = buy('48000', { value: '250', amount: '0.00520833' })
    const form = typedDecision(level, choice('followed', { executedPrice: '4790', amount }))
    expect(form).toMatchObject({ inMoney, amount: { text: shown } })
    expect(choiceOf(withTyped(form, { price: numberField('47900') }), level).amount).toBe(after)
  },
)

test.each([
  [[], undefined, false],
  [[], choice('followed'), false],
  [[], choice('missed', { amount: '1' }), true],
  [[choice('followed', { amount: '1' })], undefined, true],
])('after the earlier answers %j and %j, a change asks: %s', (corrections, saved, asks) => {
  expect(hasHadAmount({ corrections }, saved)).toBe(asks)
})

// The exchange counts in whole units of 0.00000001 coins, and prices in units of 10^-12.
const scaled = (units, places) => {
  const digits = `${units}`.padStart(places + 1, '0')
  return `${digits.slice(0, -places)}.${digits.slice(-places)}`.replace(/\.?0*$/, '')
}
const [asCoins, asPrice] = [(units) => scaled(units, 8), (units) => scaled(units, 12)]
const unitsFor = (money, price) => (BigInt(money) * 10n ** 20n) / price

const MARKETS = {
  'BTC in USD': { symbol: 'BTC', quoteCurrency: 'USD', price: 47900n * 10n ** 12n, money: 250 },
  'ETH in JPY': { symbol: 'ETH', quoteCurrency: 'JPY', price: 512345n * 10n ** 12n, money: 30000 },
  'PEPE in USD': { symbol: 'PEPE', quoteCurrency: 'USD', price: 8_900_000n, money: 250 },
}

/** A trader at an exchange, who answers each of the app's questions truthfully and otherwise takes its default. */
function createTrader({ price, money, ...asset }, longTerm) {
  const exchange = { balance: longTerm, trades: {} }
  let record
  const priceAt = (percent) => (price * BigInt(percent)) / 100n

  function save(index, made) {
    const { cycle } = record
    const level = cycle.levels[index]
    const before = decisionOn(cycle.decisions, level)
    const changed = withTrade(record.asset, level, { before, after: made })
    const updates = !hasHadAmount(level, before) || changed.holdings === asCoins(exchange.balance)
    record = answerLevel(record, answer(cycle, level, made, updates), NOW)
  }

  return {
    exchange,
    money,
    priceAt,
    position: () => exchange.balance - longTerm,
    record: () => record,

    /** Adds the levels as the editor does. Each is a kind, a price in % and what is typed as its amount. */
    plan(...levels) {
      const rows = []
      for (const [kind, percent, amount] of levels) {
        const added = nextLevel(rows.at(-1))
        const row = withPrice(
          kind === added.kind ? added : withKind(added, kind, null, rows),
          numberField(asPrice(priceAt(percent))),
        )
        rows.push(amount ? { ...row, ...typedAmount(amount, row.inMoney, asset) } : row)
      }
      record = armed(rows.map(readLevel), { ...asset, holdings: asCoins(longTerm) })
    },

    fill(index, units, at) {
      exchange.balance += record.cycle.levels[index].side === 'buy' ? units : -units
      exchange.trades[index] = { amount: asCoins(units), executedPrice: asPrice(at) }
    },

    /** Taps As planned, types the price if it was another, and saves. */
    answer(index, typo = {}) {
      const level = record.cycle.levels[index]
      const { amount, executedPrice } = { ...exchange.trades[index], ...typo }
      const toSell = coinsToSell(record.asset, level)
      let form = asPlanned(typedDecision(level), level, toSell, true)
      if (executedPrice !== level.price)
        form = withTyped(form, { price: numberField(executedPrice) })
      if (lacksAmount(form))
        form = (toSell === amount ? withOffered : withTyped)(form, coins(amount))
      save(index, choiceOf(form, level))
    },

    correct(index, typed) {
      const level = record.cycle.levels[index]
      const form = typedDecision(level, decisionOn(record.cycle.decisions, level))
      save(index, choiceOf(withTyped(form, typed), level))
    },

    takeBack: (index) => save(index, null),
    typeHoldings: () => (record = withHoldings(record, asCoins(exchange.balance), NOW)),
  }
}

/** Buys for the plan's money at a price in %, and returns the coins. */
function buyAt(trader, index, percent, typo) {
  const units = unitsFor(trader.money, trader.priceAt(percent))
  trader.fill(index, units, trader.priceAt(percent))
  trader.answer(index, typo)
  return units
}
function sellAt(trader, index, percent, units, typo) {
  trader.fill(index, units, trader.priceAt(percent))
  trader.answer(index, typo)
}
const inMoney = ({ money }, currency) => `${money} ${currency}`

const STORIES = {
  'a ladder in money with a Stop'(trader, { currency, filled }) {
    const rungs = [97, 94, 91, 88]
    const buys = rungs.map((percent, index) => [
      'buy',
      percent,
      !index && inMoney(trader, currency),
    ])
    trader.plan(...buys, ['stop', 80])
    rungs.slice(0, filled).forEach((percent, index) => buyAt(trader, index, percent))
    sellAt(trader, 4, 80, trader.position())
  },
  'a swing in money with fills at other prices'(trader, { currency, slip }) {
    trader.plan(['buy', 97, inMoney(trader, currency)], ['stop', 90], ['sell', 110])
    sellAt(trader, 2, 110 + slip, buyAt(trader, 0, 97 - slip))
  },
  'a partial target and then the Stop'(trader, { longTerm }) {
    // On top of other coins, a Stop for the whole 10 would be a plan to sell 4 of those.
    trader.plan(['buy', 97, '10'], ['sell', 110, '4'], ['stop', 90, !longTerm && '10'])
    trader.fill(0, 10n ** 9n, trader.priceAt(97))
    trader.answer(0)
    sellAt(trader, 1, 110, 4n * 10n ** 8n)
    sellAt(trader, 2, 90, trader.position())
  },
  'a mistyped price that is corrected'(trader, { currency, types }) {
    trader.plan(['buy', 100, inMoney(trader, currency)])
    buyAt(trader, 0, 100, { executedPrice: asPrice(trader.priceAt(10)) })
    if (types) trader.typeHoldings()
    trader.correct(0, { price: numberField(asPrice(trader.priceAt(100))) })
  },
  'a sale that is corrected'(trader, { currency, types }) {
    trader.plan(['buy', 97, inMoney(trader, currency)], ['sell', 110])
    const half = buyAt(trader, 0, 97) / 2n
    sellAt(trader, 1, 110, half, { amount: asCoins(half / 2n) })
    if (types) trader.typeHoldings()
    trader.correct(1, coins(asCoins(half)))
  },
  'a trade that never happened, taken back and made later'(trader, { currency, types, slip }) {
    trader.plan(['buy', 97, inMoney(trader, currency)])
    trader.answer(0, { executedPrice: asPrice(trader.priceAt(97)) })
    if (types) trader.typeHoldings()
    trader.takeBack(0)
    buyAt(trader, 0, 97 - slip)
  },
}

describe.each(Object.entries(MARKETS))('with %s', (_, market) => {
  test.each(Object.entries(STORIES))('%s ends as the exchange has it', (_, story) => {
    const chance = fc.record({
      longTerm: fc.oneof(fc.constant(0n), fc.bigInt({ min: 1n, max: 10n ** 12n })),
      filled: fc.integer({ min: 1, max: 4 }),
      slip: fc.integer({ min: -2, max: 2 }),
      types: fc.boolean(),
    })
    const property = fc.property(chance, (how) => {
      const trader = createTrader(market, how.longTerm)
      story(trader, { ...how, currency: market.quoteCurrency })
      const { asset, cycle } = trader.record()
      const trades = cycle.decisions.map(({ levelId, amount, executedPrice }) => [
        cycle.levels.findIndex(({ id }) => id === levelId),
        { amount, executedPrice },
      ])
      expect([asset.holdings, Object.fromEntries(trades)]).toEqual([
        asCoins(trader.exchange.balance),
        trader.exchange.trades,
      ])
    })
    fc.assert(property, { seed: 31, numRuns: 40 })
  })
})
