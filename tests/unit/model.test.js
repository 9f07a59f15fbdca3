import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { launch } from '../support/stores.js'
import { proposeCycle } from '../../src/helpers/journal/cycle.js'
import { kindOf, plannedLevel } from '../../src/helpers/journal/level.js'
import { Refusal } from '../../src/helpers/journal/refusal.js'
import { findCoin } from '../../src/helpers/market/coins.js'
import { review } from '../../src/helpers/report/review.js'
import { formatMonth } from '../../src/helpers/values/formatTime.js'
import { usePlanning } from '../../src/stores/planning.js'
import { allCycles, answer, choice, planOf, priced } from '../support/builders.js'

const STEPS = 6000
const WEIGHTS = {
  add: 2,
  edit: 3,
  arm: 4,
  quote: 5,
  decide: 8,
  finish: 2,
  correct: 3,
  takeBack: 1,
  renew: 2,
  remove: 0.2,
  reload: 1,
}

const price = fc.integer({ min: 1, max: 100 })
const level = fc.record({
  side: fc.constantFrom('buy', 'sell'),
  trigger: fc.constantFrom('below', 'above'),
  price: price.map(String),
  amount: fc.constantFrom(null, '0.5'),
  value: fc.constant(null),
  note: fc.option(fc.string({ minLength: 1 })),
})
const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action),
      weight: weight * 5,
    })),
  ),
  symbol: fc.constantFrom('BTC', 'ETH', 'SOL'),
  levels: fc.array(level, { maxLength: 4 }),
  price,
  index: fc.nat(3),
  cyclesBack: fc.nat(2),
  outcome: fc.constantFrom('followed', 'missed', 'did_not_apply'),
  note: fc.constantFrom(null, 'Why'),
  diskIsFull: fc.integer({ min: 0, max: 19 }).map((roll) => roll === 0),
})

const isOpen = (one) => ['pending', 'attention'].includes(one?.status)

/** The journal as plain lists, changed by the rulings alone. Returns false for a refusal. */
function applyToModel(model, { action, symbol, levels, price, index, outcome, ...more }, proposal) {
  const open = (planned) => planned.map((one) => ({ ...one, status: 'pending' }))
  const cycle = model[symbol]?.at(action === 'correct' ? -1 - more.cyclesBack : -1)
  const one = cycle?.levels[index]
  const lacksNote = outcome === 'did_not_apply' && one?.flagged && !more.note
  const month = formatMonth(Date.now())

  if (action === 'add') return !cycle && (model[symbol] = [{ state: 'draft', levels: [] }])
  if (action === 'remove') return delete model[symbol]
  if (action === 'edit' || action === 'arm') {
    if (cycle.state !== 'draft' || (action === 'arm' && levels.length === 0)) return false
    Object.assign(cycle, { levels: open(levels), state: action === 'arm' ? 'armed' : 'draft' })
  } else if (action === 'quote' && cycle.state === 'armed') {
    for (const each of cycle.levels) {
      const reached = each.trigger === 'below' ? price <= +each.price : price >= +each.price
      if (reached && each.status === 'pending')
        Object.assign(each, { status: 'attention', flagged: true, reachedIn: month })
    }
  } else if (action === 'decide') {
    if (cycle.state !== 'armed' || !isOpen(one) || lacksNote) return false
    Object.assign(one, { status: outcome, month: one.reachedIn ?? month })
  } else if (action === 'finish') {
    if (cycle.state !== 'armed' || cycle.levels.some(({ status }) => status === 'attention'))
      return false
    for (const each of cycle.levels.filter(isOpen))
      Object.assign(each, { status: 'did_not_apply', month })
  } else if (action === 'correct') {
    if (isOpen(one) || lacksNote) return false
    one.status = outcome
  } else if (action === 'takeBack') {
    if (isOpen(one)) return false
    one.status = one.flagged ? 'attention' : 'pending'
  } else if (action === 'renew') {
    if (cycle.state !== 'completed') cycle.state = 'replaced'
    model[symbol].push({ state: 'draft', levels: open(proposal.levels) })
  }
  if (['armed', 'completed'].includes(cycle.state))
    cycle.state = cycle.levels.some(isOpen) ? 'armed' : 'completed'
  return true
}

function applyToJournal(
  { journal, pinia },
  { action, symbol, levels, price, ...more },
  cycle,
  proposal,
) {
  const asset = journal.find(symbol)?.asset
  const plan = cycle && planOf(cycle, levels)
  const [one, made] = [cycle?.levels[more.index], choice(more.outcome, { note: more.note })]
  return {
    add: () => journal.addAsset({ ...findCoin(symbol), quoteCurrency: 'USD', holdings: '1' }),
    edit: () => usePlanning(pinia).savePlan(asset, plan),
    arm: () => usePlanning(pinia).armPlan(asset, plan),
    quote: () => journal.change(asset, (record, now) => priced(record, `${price}`, now)),
    decide: () => journal.answerLevel(asset, answer(cycle, { ...one, status: 'pending' }, made)),
    finish: () => journal.finishCycle(asset, cycle.id),
    correct: () => journal.answerLevel(asset, answer(cycle, { ...one, status: 'missed' }, made)),
    takeBack: () => journal.answerLevel(asset, answer(cycle, one, null)),
    renew: () => journal.startCycle(asset, proposal),
    remove: () => journal.removeAsset(symbol),
  }[action]()
}

const outline = ({ state, levels }) => [state, levels.map((one) => [plannedLevel(one), one.status])]
const mapValues = (object, map) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, map(value)]))

/** The ring and Review against a plain recount of the model. */
function expectCounts(journal, model) {
  const scored = Object.entries(model)
    .flatMap(([symbol, cycles]) =>
      cycles.flatMap(({ state, levels }) => levels.map((one) => ({ ...one, symbol, state }))),
    )
    .filter(({ status }) => status === 'followed' || status === 'missed')
  const tally = (levels) => ({
    followed: levels.filter(({ status }) => status === 'followed').length,
    decided: levels.length,
  })
  const recount = (keyOf) =>
    Object.fromEntries(
      scored.map(keyOf).map((key) => [key, tally(scored.filter((one) => keyOf(one) === key))]),
    )
  const counted = (rows, keyOf) =>
    Object.fromEntries(
      rows.map((row) => [keyOf(row), { followed: row.followed, decided: row.decided }]),
    )

  const { months, kinds, assets, missed } = review(journal.records)
  expect(journal.tally).toMatchObject(tally(scored.filter(({ state }) => state === 'completed')))
  expect(counted(months, ({ label }) => label)).toEqual(recount(({ month }) => month))
  expect(counted(kinds, ({ kind }) => kind)).toEqual(recount(kindOf))
  expect(counted(assets, ({ symbol }) => symbol)).toEqual(recount(({ symbol }) => symbol))
  expect(missed).toHaveLength(scored.length - tally(scored).followed)
}

test(
  `${STEPS} random steps leave the journal as the rulings say`,
  { timeout: 120_000 },
  async () => {
    // The feed's requests fail, so that only the steps bring prices.
    vi.stubGlobal('fetch', () => Promise.reject(new TypeError()))
    let app = await launch()
    let model = {}
    const seen = new Set()

    for (const next of fc.sample(step, { seed: 7, numRuns: STEPS })) {
      vi.setSystemTime(Date.now() + 7_200_000)
      const record = app.journal.find(next.symbol)
      if (next.action === 'reload') {
        const shown = app.journal.records
        app = await launch()
        expect(app.journal.records).toEqual(shown)
        continue
      }
      const cycle =
        record && allCycles(record).at(next.action === 'correct' ? -1 - next.cyclesBack : -1)
      if (!cycle && !['add', 'remove'].includes(next.action)) continue
      if (['correct', 'takeBack'].includes(next.action) && !cycle.levels[next.index]) continue

      const proposal = record && proposeCycle(record, String(next.price))
      const changed = structuredClone(model)
      const allowed = Boolean(applyToModel(changed, next, proposal))
      app.disk.failWrites = next.diskIsFull
      const error = await applyToJournal(app, next, cycle, proposal).then(
        () => null,
        (cause) => cause,
      )
      expect(error instanceof Refusal).toBe(!allowed)
      if (!error) model = changed

      const outlines = app.journal.records.map((one) => [
        one.asset.symbol,
        allCycles(one).map(outline),
      ])
      expect(Object.fromEntries(outlines)).toEqual(
        mapValues(model, (cycles) => cycles.map(outline)),
      )
      expectCounts(app.journal, model)
      for (const { state, levels } of Object.values(model).flat())
        seen.add(state).add(levels[0]?.status ?? 'pending')
    }
    expect([...seen].sort().join()).toBe(
      'armed,attention,completed,did_not_apply,draft,followed,missed,pending,replaced',
    )
  },
)
