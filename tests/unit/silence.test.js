import fc from 'fast-check'
import { expect, test } from 'vitest'
import { startCycle } from '../../src/helpers/journal/asset.js'
import { proposeCycle } from '../../src/helpers/journal/cycle.js'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { MINUTE } from '../../src/helpers/values/time.js'
import {
  allCycles,
  answer,
  armed,
  arming,
  breakout,
  buy,
  charted,
  choice,
  NOW,
  priced,
  sell,
  stop,
  withPlan,
} from '../support/builders.js'

const PLAN = [buy('140'), breakout('168'), stop('133'), sell('160')]
const step = fc.record({
  action: fc.constantFrom(
    ...['live', 'live', 'chart', 'chart', 'answer', 'answer', 'answer', 'takeBack'],
    ...['renew', 'choose', 'choose'],
  ),
  price: fc.oneof(fc.integer({ min: 141, max: 167 }), fc.integer({ min: 128, max: 174 })),
  index: fc.nat(3),
  outcome: fc.constantFrom('followed', 'missed', 'did_not_apply'),
  coins: fc.constantFrom(0, 0, 10),
  way: fc.constantFrom('keep', 'copy'),
  clockError: fc.constantFrom(0, 0, 0, 180, -180),
})

const reaches = (level, price) =>
  level.trigger === 'below' ? price <= +level.price : price >= +level.price

const isStop = ({ side, trigger }) => side === 'sell' && trigger === 'below'

/** The rulings, on plain lists. It shares no code with the app. */
function createLedger() {
  const open = (levels, waits, minute) => ({
    levels: levels.map(({ side, trigger, price }) => ({ side, trigger, price, coins: 0 })),
    waits,
    armedAt: minute,
    hasEntered: false,
  })
  const ledger = {
    held: 0,
    ...open(PLAN, true, 0),

    see(price) {
      ledger.hasEntered ||= ledger.levels.some((one) => one.side === 'buy' && reaches(one, price))
    },

    answer(index, outcome, coins) {
      const level = ledger.levels[index]
      const traded = outcome === 'followed' || outcome === 'missed'
      const before = Math.max(ledger.held, 0)
      ledger.held += ((traded ? coins : 0) - level.coins) * (level.side === 'buy' ? 1 : -1)
      Object.assign(level, { outcome, coins: traded ? coins : 0 })
      ledger.hasEntered ||= (traded && level.side === 'buy') || ledger.held > before
    },

    isUnfinished: () => ledger.levels.some(({ outcome }) => !outcome),

    startOver: (levels, isChosen, minute) => Object.assign(ledger, open(levels, isChosen, minute)),
  }
  return ledger
}

test(
  'an exit is silent only while the user chose the wait and no entry has come, and no mark disappears',
  { timeout: 60_000 },
  () => {
    const seen = { silent: 0, watched: 0, marks: 0 }
    const property = fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
      const ledger = createLedger()
      let record = armed(PLAN, { anchor: '150', waitForEntry: true })
      const marked = new Set()

      steps.forEach(({ action, price, index, outcome, coins, way, clockError }, count) => {
        const minute = count + 1
        const at = NOW + minute * MINUTE
        const { cycle } = record
        const [level, noted] = [cycle.levels[index], ledger.levels[index]]
        const give = (made) => {
          const clock = at + clockError * MINUTE
          record = answerLevel(record, answer(cycle, level, made, true, clock), clock)
        }

        if (action === 'live' || action === 'chart') {
          record =
            action === 'live' ? priced(record, `${price}`, at) : charted(record, [[at, price]])
          if (ledger.isUnfinished()) ledger.see(price)
        } else if (action === 'answer' && level) {
          give(choice(outcome, { amount: coins ? `${coins}` : null, note: 'Why' }))
          ledger.answer(index, outcome, coins)
        } else if (action === 'takeBack' && noted?.outcome) {
          give(null)
          ledger.answer(index, undefined, 0)
        } else if (action === 'renew' || action === 'choose') {
          const leaveOutFollowed = ledger.isUnfinished()
          record = startCycle(record, proposeCycle(record, null, { way, leaveOutFollowed }), at)
          const isChosen = action === 'choose'
          const isKept = (one) =>
            way !== 'keep' || !ledger.isUnfinished() || one.outcome !== 'followed' || isStop(one)
          ledger.startOver(isChosen ? PLAN : ledger.levels.filter(isKept), isChosen, minute)
          record = arming(isChosen ? withPlan(record, PLAN, null, true) : record, at)
        }

        // Each exit is tried with a price that reaches it and no entry of its own plan.
        ledger.levels.forEach((one, place) => {
          if (one.side === 'buy' || one.outcome) return
          const isEntryToo = ledger.levels.some(
            (entry) => entry.side === 'buy' && reaches(entry, +one.price),
          )
          const mayBeSilent = ledger.waits && !ledger.hasEntered && !isEntryToo
          const { status } = priced(record, one.price, at).cycle.levels[place]
          expect(status).toBe(mayBeSilent ? 'waiting' : 'attention')
          seen[mayBeSilent ? 'silent' : 'watched']++
        })

        const levels = allCycles(record).flatMap((one) => one.levels)
        const withMark = levels.filter(({ flaggedBy, reachedAway }) => flaggedBy ?? reachedAway)
        expect(withMark.map(({ id }) => id)).toEqual(expect.arrayContaining([...marked]))
        expect(withMark.filter(({ status }) => ['pending', 'waiting'].includes(status))).toEqual([])
        for (const { id } of withMark) marked.add(id)
        seen.marks += withMark.length
      })
    })
    fc.assert(property, { seed: 31, numRuns: 300 })
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(500)
  },
)
