import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { startCycle } from '../../src/helpers/journal/asset.js'
import { proposeCycle } from '../../src/helpers/journal/cycle.js'
import { answerLevel, finish, withAnswer } from '../../src/helpers/journal/decisions.js'
import { withHoldings } from '../../src/helpers/journal/holdings.js'
import { needsAnswer } from '../../src/helpers/journal/level.js'
import { cardSummary } from '../../src/helpers/journal/text/card.js'
import { reachedLine } from '../../src/helpers/journal/text/reachedLine.js'
import { noStopLine, noStopWarning } from '../../src/helpers/journal/text/stopText.js'
import { planWarnings } from '../../src/helpers/journal/text/warnings.js'
import { MINUTE } from '../../src/helpers/values/time.js'
import {
  answer,
  armed,
  arming,
  breakout,
  buy,
  charted,
  choice,
  NOW,
  priced,
  renewed,
  sell,
  stop,
  withPlan,
} from '../support/builders.js'

const SOL = { symbol: 'SOL', anchor: '150' }
const [ENTRY, STOP, SELL] = [0, 1, 2]
const at = (minute) => NOW + minute * MINUTE
const plan = (more) => armed([breakout('160'), stop('135'), sell('180')], { ...SOL, ...more })
const give = (record, index, outcome, amount = null, minute = 1) => {
  const made = choice(outcome, { amount, note: 'Why' })
  const { cycle } = record
  return answerLevel(record, answer(cycle, cycle.levels[index], made, true, at(minute)), at(minute))
}

describe('"No Stop is watched"', () => {
  const [HELD, ENTERED] = ['10 SOL held', 'you followed an entry']
  const holding = plan({ holdings: '10' })
  const early = give(priced(plan(), '134'), STOP, 'did_not_apply')
  const won = give(give(plan({ holdings: '50' }), ENTRY, 'followed', '10'), SELL, 'followed', '10')
  const stoppedOut = give(priced(plan(), '134'), STOP, 'followed')
  const ladder = armed([sell('170'), stop('135'), sell('180')], { ...SOL, holdings: '10' })
  const entered = give(plan(), ENTRY, 'followed')
  const twoTargets = give(
    armed([buy('145'), stop('135'), sell('170'), sell('180')], SOL),
    ENTRY,
    'followed',
  )
  const twoStops = armed([stop('140'), stop('135')], { ...SOL, holdings: '10' })

  test.each([
    ['a panic sale on the Stop', give(holding, STOP, 'missed', '5'), '150', '5 SOL held'],
    ['a Stop that came before its entry', give(early, ENTRY, 'followed', '10'), '160', HELD],
    ['the same with no amount', give(early, ENTRY, 'followed'), '160', ENTERED],
    ['a plan with Stops alone', give(give(twoStops, 0, 'missed'), 1, 'missed'), '150', HELD],
    [
      'an answered Stop beside one that waits',
      give(
        armed([buy('145'), stop('140'), stop('135')], {
          ...SOL,
          holdings: '10',
          waitForEntry: true,
        }),
        1,
        'missed',
      ),
      '150',
      HELD,
    ],
    [
      'a chased entry after the Stop was Followed',
      give(priced(stoppedOut, '161', at(2)), ENTRY, 'missed', '10', 3),
      '160',
      HELD,
    ],
    ['a Draft', renewed(holding), '150', HELD],
    [
      'a Draft that would wait',
      withPlan(renewed(holding), holding.cycle.levels, null, true),
      '150',
      HELD,
    ],
    ['a finished cycle', finish(holding, holding.cycle.id, NOW), undefined, HELD],
    [
      'a waiting Stop that the price has come to',
      plan({ holdings: '10', waitForEntry: true }),
      '135',
      HELD,
    ],
    ['one target of two', give(give(ladder, 0, 'followed'), STOP, 'missed'), '150', HELD],
    [
      'a Stop that was Followed for half',
      give(holding, STOP, 'followed', '5'),
      '110',
      '5 SOL held',
    ],
    [
      'a Stop and then a Breakout in one absence',
      give(
        give(
          charted(holding, [
            [at(1), 134],
            [at(2), 161],
          ]),
          STOP,
          'followed',
          '10',
          3,
        ),
        ENTRY,
        'followed',
        '5',
        4,
      ),
      '161',
      '5 SOL held',
    ],
    [
      'holdings that are typed after a stop-out',
      withHoldings(give(holding, STOP, 'followed', '10'), '8', at(2)),
      '150',
      '8 SOL held',
    ],
    ['long-term coins after a won trade', finish(won, won.cycle.id, NOW), '120', '50 SOL held'],
    [
      'one target of two, with no amounts',
      give(give(twoTargets, 2, 'followed'), STOP, 'missed'),
      '150',
      ENTERED,
    ],
    [
      'a target that was Missed, with no amounts',
      give(give(entered, SELL, 'missed'), STOP, 'missed'),
      '150',
      ENTERED,
    ],
    [
      'a plan with no target, and no amounts',
      give(give(armed([buy('145'), stop('135')], SOL), ENTRY, 'followed'), STOP, 'missed'),
      '150',
      ENTERED,
    ],
  ])('stands for %s', (_, record, price, held) => {
    expect(noStopLine(record, price)).toBe(`No Stop is watched · ${held}`)
    expect(cardSummary(record, price)).not.toMatch(/not watched/i)
  })

  test.each([
    ['a watched Stop', holding, '150'],
    ['a Stop that needs an answer', priced(holding, '120'), '120'],
    ['a Stop that sold all', give(holding, STOP, 'followed', '10'), '120'],
    ['an entry with no amount whose Stop was Followed', give(entered, STOP, 'followed'), '120'],
    [
      'the same whose every Sell was Followed',
      give(give(entered, SELL, 'followed'), STOP, 'missed'),
      '120',
    ],
    [
      'an exit with no amount, and no entry',
      give(
        give(armed([sell('170'), stop('135'), sell('180')], SOL), 0, 'followed'),
        STOP,
        'missed',
      ),
      '150',
    ],
    [
      'an entry answered after the Stop that it came before',
      give(
        give(priced(priced(plan(), '161'), '120'), STOP, 'followed'),
        ENTRY,
        'followed',
        null,
        2,
      ),
      '120',
    ],
    ['a second Stop that is watched', give(twoStops, 0, 'missed'), '150'],
    ['a waiting Stop below the price', plan({ holdings: '50', waitForEntry: true }), '135.01'],
    ['a plan with no Stop', renewed(armed([sell('180')], { holdings: '10' })), '120'],
    [
      'an entry whose coins are sold',
      give(give(plan(), ENTRY, 'followed', '10'), STOP, 'missed', '10'),
      '150',
    ],
    ['no position', early, '150'],
  ])('does not stand for %s', (_, record, price) => {
    expect(noStopLine(record, price)).toBe('')
  })

  test('is said before the decision that would bring it, and only then', () => {
    const warning = (record, index, made) => {
      const given = answer(record.cycle, record.cycle.levels[index], made)
      return noStopWarning(record, withAnswer(record, given, NOW), '150')
    }
    expect([
      warning(holding, STOP, choice('missed', { amount: '5' })),
      warning(holding, STOP, choice('missed', { amount: '10' })),
      warning(holding, STOP, choice('followed', { amount: '5' })),
      warning(give(holding, STOP, 'missed'), SELL, choice('missed')),
    ]).toEqual([
      'After this: No Stop is watched · 5 SOL held',
      '',
      'After this: No Stop is watched · 5 SOL held',
      '',
    ])
  })
})

test.each([
  [renewed(plan()), '150', 'Not watched · Breakout: buy at or above $160 · 6.7% above'],
  [
    finish(plan(), 'id-SOL.1', NOW),
    '150',
    'Not watched · Every level is decided. Nothing to score.',
  ],
  [
    plan({ waitForEntry: true }),
    '128',
    'Stop $135 not watched · Breakout: buy at or above $160 · 25% to go',
  ],
  [
    give(plan(), STOP, 'followed'),
    '128',
    'Stop $135 not watched · Breakout: buy at or above $160 · 25% to go',
  ],
  [plan({ waitForEntry: true }), '150', 'Breakout: buy at or above $160 · 6.7% to go'],
])('with no known position, card %# says quietly what is not watched', (record, price, text) => {
  expect(cardSummary(record, price)).toBe(text)
})

test('Keep prices after a stop-out keeps the Stop, and Arm says that it is reached', () => {
  const stoppedOut = give(give(priced(plan(), '161'), ENTRY, 'followed'), STOP, 'followed')
  const { levels } = proposeCycle(stoppedOut, '130', { way: 'keep', leaveOutFollowed: true })
  expect(levels).toEqual([stop('135'), sell('180')])
  for (const waitForEntry of [false, true]) {
    const next = { levels: [buy('120'), ...levels], waitForEntry }
    expect(planWarnings(next, stoppedOut.asset, '130')).toContain(
      'Already reached: Stop: sell at or below $135.',
    )
  }
})

test('the line on other screens names one level, and counts several', () => {
  const { asset, cycle } = plan()
  const one = { asset, levels: [cycle.levels[STOP]] }
  expect([[], [one], [{ asset, levels: cycle.levels }], [one, one]].map(reachedLine)).toEqual([
    '',
    'SOL reached its Stop $135',
    'SOL reached 3 levels',
    '2 assets reached a level',
  ])
})

/** What really happens to a trader's position and plan. It shares no code with the app. */
function createLedger(entries) {
  const ledger = {
    price: 150,
    position: 0,
    isArmed: true,
    /** Each level's `fill` is the coins that its order traded, once the price has come to it. */
    levels: [...entries, 'stop', 'sell'].map((kind) => ({ kind })),
    prices: { buy: 145, breakout: 160, stop: 135, sell: 180 },
    isEntry: ({ kind }) => kind === 'buy' || kind === 'breakout',
    isAt: ({ kind }) =>
      ['buy', 'stop'].includes(kind)
        ? ledger.price <= ledger.prices[kind]
        : ledger.price >= ledger.prices[kind],

    partOf: (coins, share = 1) => Math.ceil(coins * share),

    trade(level, coins) {
      level.fill = coins
      ledger.position += ledger.isEntry(level) ? coins : -coins
    },

    /** Entries and targets are resting orders, of which a share fills. The Stop is the trader's own job. */
    move(price, share) {
      ledger.price = price
      for (const level of ledger.levels) {
        const isOpen = ledger.isArmed && !level.outcome && !level.fill && ledger.isAt(level)
        if (isOpen && level.kind !== 'stop') {
          ledger.trade(level, ledger.partOf(ledger.isEntry(level) ? 10 : ledger.position, share))
        }
      }
    },

    areStopsSpent: () => ledger.levels.every((one) => one.kind !== 'stop' || one.outcome),
    isExposed: () =>
      ledger.position > 0 && ledger.levels.some((one) => one.kind === 'stop' && ledger.isAt(one)),
  }
  return ledger
}

test(
  'a position is never below its Stop, or under spent ones, with nothing said',
  { timeout: 60_000 },
  () => {
    const trader = fc.record({
      hasAmounts: fc.boolean(),
      longTerm: fc.constantFrom(0, 0, 0, 50),
      entries: fc.constantFrom(['buy'], ['breakout'], ['buy', 'breakout']),
      waits: fc.boolean(),
    })
    const step = fc.record({
      action: fc.constantFrom(
        ...['live', 'live', 'live', 'away', 'answer', 'answer', 'answer'],
        ...[
          'buyEarly',
          'buyEarly',
          'buyAndType',
          'sellAndType',
          'panic',
          'finish',
          'renew',
          'arm',
          'arm',
        ],
      ),
      prices: fc.array(fc.constantFrom(120, 128, 134, 144, 150, 158, 161, 170, 181), {
        minLength: 1,
        maxLength: 4,
      }),
      coin: fc.boolean(),
      share: fc.constantFrom(1, 1, 0.5),
    })
    const seen = { spent: 0, reached: 0, noStop: 0, planNotWatched: 0, stopNotWatched: 0 }

    function play({ hasAmounts, longTerm, entries, waits }, steps) {
      const ledger = createLedger(entries)
      const first = entries.map((kind) => (kind === 'buy' ? buy('145') : breakout('160')))
      const options = { ...SOL, holdings: `${longTerm}`, waitForEntry: waits }
      let record = armed([...first, stop('135'), sell('180')], options)
      let minute = 0
      /** The coins that the trader has told the app of, which a fill with no answer is not among. */
      let held = longTerm
      const now = () => at(++minute)
      const open = (test) => ledger.levels.find((level) => !level.outcome && test(level))

      function tell(level, outcome) {
        const amount = hasAmounts && level.fill ? `${level.fill}` : null
        record = give(record, ledger.levels.indexOf(level), outcome, amount, ++minute)
        level.outcome = outcome
        held += ledger.isEntry(level) ? Number(amount) : -amount
      }
      function typeHoldings() {
        held = longTerm + ledger.position
        record = withHoldings(record, `${held}`, now())
      }
      function answerReached({ coin: obeysStop, share }) {
        const level = ledger.levels[record.cycle.levels.findIndex(needsAnswer)]
        if (!level) return
        const isStopped = level.kind === 'stop' && ledger.position > 0
        if (isStopped && obeysStop) ledger.trade(level, ledger.partOf(ledger.position, share))
        tell(level, level.fill ? 'followed' : isStopped ? 'missed' : 'did_not_apply')
      }

      const actions = {
        live({ prices: [price], share }) {
          ledger.move(price, share)
          record = priced(record, `${price}`, now())
        },
        away({ prices, share }) {
          const points = prices.map((price) => (ledger.move(price, share), [now(), price]))
          record = charted(priced(record, `${ledger.price}`, at(minute)), points)
        },
        answer: answerReached,
        buyEarly({ coin }) {
          const level = open((one) => ledger.isEntry(one) && !one.fill)
          if (!level || !ledger.isArmed) return
          ledger.trade(level, 10)
          tell(level, coin ? 'followed' : 'missed')
        },
        buyAndType() {
          ledger.position += 10
          typeHoldings()
        },
        sellAndType({ share }) {
          ledger.position -= ledger.partOf(ledger.position, share)
          typeHoldings()
        },
        panic() {
          const level = open(({ kind }) => kind === 'stop')
          if (!level || !ledger.isArmed || ledger.position === 0) return
          ledger.trade(level, ledger.partOf(ledger.position, 0.5))
          tell(level, 'missed')
        },
        finish(chance) {
          for (let left = ledger.levels.length; left > 0; left--) answerReached(chance)
          if (record.cycle.state !== 'armed') return
          record = finish(record, record.cycle.id, now())
          for (const level of ledger.levels) level.outcome ??= 'did_not_apply'
        },
        // The trader is cut off here, unless the next step is to arm.
        renew({ coin: leaveOutFollowed }) {
          const proposal = proposeCycle(record, null, { way: 'keep', leaveOutFollowed })
          record = startCycle(record, proposal, now())
          ledger.levels = ledger.levels
            .filter(
              ({ kind, outcome }) => kind === 'stop' || !leaveOutFollowed || outcome !== 'followed',
            )
            .map(({ kind }) => ({ kind }))
          ledger.isArmed = false
        },
        arm() {
          if (ledger.isArmed) return
          record = arming(withPlan(record, record.cycle.levels, null, waits), now())
          ledger.isArmed = true
          actions.live({ prices: [ledger.price] })
        },
      }

      for (const { action, ...chance } of steps) {
        actions[action](chance)
        // The next poll comes within a minute.
        actions.live({ prices: [ledger.price] })
        const price = `${ledger.price}`
        if (held > 0 && ledger.areStopsSpent()) {
          expect(noStopLine(record, price)).toBe(`No Stop is watched · ${held} SOL held`)
          seen.spent++
        }
        if (!ledger.isExposed()) continue
        const shows = Object.entries({
          reached: record.cycle.levels.some(needsAnswer),
          noStop: noStopLine(record, price),
          planNotWatched: cardSummary(record, price).startsWith('Not watched'),
          stopNotWatched: cardSummary(record, price).startsWith('Stop $135 not watched'),
        }).find(([, isShown]) => isShown)
        expect(shows).toBeDefined()
        seen[shows[0]]++
      }
    }

    const steps = fc.array(step, { maxLength: 40, size: 'max' })
    fc.assert(fc.property(trader, steps, play), { seed: 30, numRuns: 2000 })
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(20)
  },
)
