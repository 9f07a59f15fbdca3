import { describe, expect, test } from 'vitest'
import {
  amountError,
  typedAmount,
  withOtherUnit,
} from '../../src/helpers/journal/typed/typedAmount.js'
import {
  copyPlan,
  followPrice,
  distanceError,
  readLevel,
  typedLevel,
  likelierKind,
  nextLevel,
  withDistance,
  withKind,
} from '../../src/helpers/journal/typed/typedLevel.js'
import { answersFirst, badgesOf, cardSummary } from '../../src/helpers/journal/text/card.js'
import { formatAmountBriefly } from '../../src/helpers/journal/text/labels.js'
import { noHoldingsWarning, planWarnings } from '../../src/helpers/journal/text/warnings.js'
import { typedNumber } from '../../src/helpers/values/field.js'
import { armed, buy, draft, priced, sell, stop } from '../support/builders.js'

const byDistance = (kind, text) =>
  withDistance({ ...typedLevel(), kind }, typedNumber(text, 'percent', '%'), '92000')

describe('entry by distance from 92000', () => {
  test.each([
    ['stop', '5', '87400'],
    ['buy', '-5 %', '87400'],
    ['sell', '7,5', '98900'],
    ['breakout', '+150%', '230000'],
  ])('a %s at %s is %s', (kind, text, price) =>
    expect(readLevel(byDistance(kind, text)).price).toBe(price),
  )

  test.each([
    ['sell', '-5', /lies above the price/],
    ['stop', '+5', /lies below the price/],
    ['buy', '100', /less than 100%/],
    ['buy', '0', /more than 0/],
  ])('a %s at %s is refused, and has no price', (kind, text, cause) => {
    const entry = byDistance(kind, text)
    expect([entry.price.value, distanceError(entry)]).toEqual([null, expect.stringMatching(cause)])
  })

  test('follows a change of kind, unless the price has lapsed', () => {
    expect(withKind(byDistance('buy', '5'), 'sell', '92000').price.value).toBe('96600')
    expect(withKind(byDistance('buy', '5'), 'sell', null)).toMatchObject({
      by: 'price',
      price: { value: '87400' },
    })
  })
})

test.each([
  [
    '10.12345',
    [buy('9.61728'), stop('9.1111'), sell('12.1481')],
    ['47500', '45000', '60000'],
    ['5', '10', '20'],
  ],
  ['92000', [buy('85000'), stop('93000')], ['46195', '50545'], ['7.61', '1.09']],
  ['51000', [buy('1')], ['5'], ['99.99']],
])(
  'a copy from %s to 50000 has its offsets to a hundredth of a percent',
  (anchor, levels, prices, distances) => {
    const rows = copyPlan(armed(levels, { anchor }), 'USD', '50000')
    expect([
      rows.map(({ price }) => price.value),
      rows.map(({ distance }) => distance.text),
    ]).toEqual([prices, distances])
  },
)

test('a typed distance follows the fresh price, so that a copy keeps it', () => {
  const typed = withDistance(typedLevel(), typedNumber('5', 'percent', '%'), '2.50')
  const level = readLevel(followPrice(typed, '2.575'))
  expect(copyPlan(armed([level], { anchor: '2.575' }), 'USD', '3000').map(readLevel)).toEqual([
    buy('2850'),
  ])
})

describe('an amount in money', () => {
  const inMoney = (text, price) => ({
    ...typedLevel(buy(price)),
    ...typedAmount(text, true, draft().asset),
  })

  test.each([
    ['250', '50000', '0.005'],
    ['$250', '50000', '0.005'],
    ['250', '37500', '0.00666666'],
  ])('of %s at %s is %s BTC, rounded down', (text, price, amount) => {
    expect(readLevel(inMoney(text, price))).toMatchObject({ value: '250', amount })
  })

  test('is refused if it buys less than a field can hold', () => {
    expect(amountError(inMoney('0.0001', '50000'), '50000')).toMatch(/too few/)
  })

  test.each([
    ['$250', false, true, '250'],
    ['250 usd', false, true, '250'],
    ['$', false, true, null],
    ['€250', false, true, null],
    ['US$1,000', false, true, null],
    ['0.5 BTC', true, false, '0.5'],
    ['250', false, false, '250'],
    ['250', true, true, '250'],
    ['12abc', false, false, null],
  ])('"%s", typed while in money is %s, is in money: %s', (text, before, inMoney, value) => {
    expect(typedAmount(text, before, draft().asset)).toMatchObject({
      inMoney,
      amount: { text, value },
    })
  })

  test('loses its sign when its unit is switched', () => {
    expect(withOtherUnit(inMoney('$250', '1'))).toEqual({
      inMoney: false,
      amount: { text: '250', value: '250' },
    })
  })
})

test.each([
  [[buy('9'), sell('11')], false, '0', true],
  [[buy('9'), sell('11')], true, '0', false],
  [[buy('9'), sell('11')], false, '1', false],
  [[buy('9')], false, '0', false],
])(
  '%j, waiting %s, holding %s, warns of no holdings: %s',
  (levels, waitForEntry, holdings, warns) => {
    expect(Boolean(noHoldingsWarning({ levels, waitForEntry }, { holdings, symbol: 'BTC' }))).toBe(
      warns,
    )
  },
)

test('a new level repeats the last one’s kind, amount and way of entry', () => {
  const last = withDistance(
    typedLevel(stop('1', { amount: '2', note: 'Mine' })),
    typedNumber('5', 'percent', '%'),
    '9',
  )
  expect(nextLevel(last)).toMatchObject({
    kind: 'stop',
    by: 'distance',
    amount: { value: '2' },
    price: { text: '' },
    distance: { text: '' },
    note: { text: '' },
  })
})

test.each([
  [sell('90'), 'stop'],
  [buy('110'), 'breakout'],
  [sell('110'), undefined],
  [stop('110'), undefined],
])('at 100, %o is offered %s', (level, kind) =>
  expect(likelierKind(typedLevel(level), '100')).toBe(kind),
)

describe('Copy plan', () => {
  const money = { amount: '0.00286041', value: '250', note: 'Mine' }
  const from = armed([buy('87400', money), stop('85000', { amount: '1' }), sell('90160')], {
    anchor: '92000',
  })

  test('keeps kinds and offsets, and amounts in the same currency’s money', () => {
    expect(copyPlan(from, 'USD', '3000').map(readLevel)).toEqual([
      buy('2850', { value: '250', amount: '0.08771929' }),
      stop('2771.7'),
      sell('2940'),
    ])
    expect(readLevel(copyPlan(from, 'EUR', '3000')[0])).toEqual(buy('2850'))
    expect(copyPlan(armed([buy('1')]), 'USD', '3000')).toEqual([])
  })

  test('gives distances that follow the price', () => {
    const moved = copyPlan(from, 'USD', '3000').map((entry) => followPrice(entry, '3060'))
    expect(moved.map(({ distance, price }) => [distance.text, price.value])).toEqual([
      ['5', '2907'],
      ['7.61', '2827.13'],
      ['2', '2998.8'],
    ])
  })
})

describe('a change of kind', () => {
  const [inMoney, inCoins] = [
    typedLevel(buy('145', { value: '250' })),
    typedLevel(stop('135', { amount: '7' })),
  ]
  const amountAfter = (above, ...kinds) => {
    const row = kinds.reduce(
      (last, kind) => withKind(last, kind, null, above),
      nextLevel(above.at(-1)),
    )
    return `${row.amount.text} ${row.inMoney ? 'money' : 'coins'}`.trim()
  }

  test.each([
    [[inMoney], ['stop'], 'coins'],
    [[inMoney], ['sell'], 'coins'],
    [[inMoney], ['breakout'], 'money'],
    [[inMoney], ['stop', 'breakout'], 'money'],
    [[inMoney, inCoins], ['breakout'], 'money'],
    [[inMoney], ['sell', 'buy'], '250 money'],
    [[inMoney, inCoins], ['buy'], '250 money'],
    [[inCoins, inMoney], ['stop'], '7 coins'],
    [[typedLevel(buy('149', { amount: '1' })), inMoney, inCoins], ['buy'], '250 money'],
  ])('repeats the last amount of the new kind, or else none (%#)', (above, kinds, amount) => {
    expect(amountAfter(above, ...kinds)).toBe(amount)
  })

  test('keeps a typed amount', () => {
    expect(withKind(inMoney, 'stop', null, [inCoins])).toMatchObject({
      inMoney: true,
      amount: { value: '250' },
    })
  })
})

test.each([
  ['0.005', '$250 = 0.005 BTC'],
  ['0.08928571', '$250 ≈ 0.08929 BTC'],
  ['28089887.64044943', '$250 ≈ 28,089,888 BTC'],
])('the editor gives the %s coins of $250 as "%s"', (amount, text) => {
  expect(formatAmountBriefly({ amount, value: '250' }, draft().asset)).toBe(text)
})

describe('Arm’s warnings at 100, holding 1', () => {
  const warnings = (...levels) =>
    planWarnings({ levels }, draft([], { holdings: '1' }).asset, '100')

  test('are none for a swing trade', () => {
    expect(
      warnings(
        buy('95', { amount: '1' }),
        stop('90', { amount: '2' }),
        sell('120', { amount: '2' }),
      ),
    ).toEqual([])
  })

  test('name each cause once', () => {
    expect(
      warnings(
        sell('99', { amount: '0.6' }),
        sell('1000', { amount: '0.5' }),
        buy('80'),
        buy('80'),
        buy('80'),
      ),
    ).toEqual([
      'Already reached: Sell at or above $99.',
      '10 times or more off the price: Sell at or above $1,000.',
      'Two levels are the same: Buy at or below $80.',
      'Sells total 1.1 BTC, but you hold and plan to buy 1 BTC.',
    ])
  })
})

describe('Arm’s warnings with Wait for entry', () => {
  const warnings = (holdings, ...levels) =>
    planWarnings(
      { levels, waitForEntry: true },
      draft([], { symbol: 'SOL', holdings }).asset,
      '150',
    )

  test('name coins that are held', () => {
    expect(warnings('10', buy('145'), stop('135'))).toEqual([
      'You hold 10 SOL. The Stop is not watched until a Buy is reached.',
    ])
    expect(warnings('-1', buy('145'), stop('135'))).toEqual([])
  })

  test.each([
    [[buy('135'), stop('142.5')], 1],
    [[buy('135'), stop('135')], 1],
    [[buy('135'), stop('134')], 0],
    [[buy('135'), buy('145'), stop('140')], 0],
    [[buy('135'), sell('160')], 0],
  ])('name a Stop at or above every entry: %j', (levels, count) => {
    expect(warnings('0', ...levels)).toEqual(
      Array(count).fill(expect.stringMatching(/^Stop \$.* above every entry/)),
    )
  })
})

describe('a card', () => {
  const flagged = priced(armed([buy('19'), buy('18')]), '18.6')

  test('shows the next level that is not reached, and a badge for the one that is', () => {
    expect(cardSummary(flagged, '18.6')).toBe('Buy at or below $18 · 3.2% to go')
    expect(badgesOf(flagged.cycle.levels, 'USD')).toEqual([
      { status: 'attention', text: 'Buy $19' },
    ])
  })

  test('says "below" while planning and "to go" once armed', () => {
    expect(cardSummary(draft([buy('85000')]), '92000')).toMatch(/ · 7.6% below$/)
    expect(cardSummary(armed([buy('85000')]), '92000')).toMatch(/ · 7.6% to go$/)
  })

  test('that needs an answer comes first, and the others keep their order', () => {
    const [eth, sol] = ['ETH', 'SOL'].map((symbol) => armed([buy('1')], { symbol }))
    expect(answersFirst([sol, eth, flagged], new Set([flagged.cycle.levels[0].id]))).toEqual([
      flagged,
      sol,
      eth,
    ])
  })

  test('with no Stop watched comes after those that need an answer', () => {
    const [eth, sol] = ['ETH', 'SOL'].map((symbol) => armed([buy('1')], { symbol }))
    const ids = new Set([eth.asset.id, flagged.cycle.levels[0].id])
    expect(answersFirst([sol, eth, flagged], ids)).toEqual([flagged, eth, sol])
  })
})
