import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { launch } from '../support/stores.js'
import { currentCycle } from '../../src/helpers/journal/asset.js'
import { planVersion, proposeCycle } from '../../src/helpers/journal/cycle.js'
import { plannedLevel } from '../../src/helpers/journal/level.js'
import { Refusal } from '../../src/helpers/journal/refusal.js'
import { choice, quote } from '../support/builders.js'

const STEPS = 6000
const WEIGHTS = { add: 2, edit: 3, arm: 4, quote: 6, decide: 8, renew: 2, remove: 0.2, reload: 1 }

const price = fc.integer({ min: 1, max: 100 })
const level = fc.record({
  side: fc.constantFrom('buy', 'sell'),
  price: price.map(String),
  amount: fc.constantFrom(null, '0.5'),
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
  ageSec: fc.constantFrom(0, 30, 300, -300, 301, -301, 9000),
  index: fc.nat(3),
  outcome: fc.constantFrom('followed', 'missed'),
  diskIsFull: fc.integer({ min: 0, max: 19 }).map((roll) => roll === 0),
})

/** The journal as plain lists, changed by the spec's rules alone. Returns false for a refusal. */
function applyToModel(model, { action, symbol, levels, price, ageSec, index, outcome }, proposal) {
  const open = (planned) => planned.map((one) => ({ ...one, status: 'pending' }))
  const cycle = model[symbol]?.at(-1)
  if (action === 'add') return !cycle && (model[symbol] = [{ state: 'draft', levels: [] }])
  if (action === 'remove') return delete model[symbol]
  if (action === 'edit' || action === 'arm') {
    if (cycle.state !== 'draft' || (action === 'arm' && levels.length === 0)) return false
    Object.assign(cycle, { levels: open(levels), state: action === 'arm' ? 'armed' : 'draft' })
  } else if (action === 'quote' && cycle?.state === 'armed' && Math.abs(ageSec) <= 300) {
    for (const one of cycle.levels) {
      const reached = one.side === 'buy' ? price <= Number(one.price) : price >= Number(one.price)
      if (reached && one.status === 'pending') one.status = 'attention'
    }
  } else if (action === 'decide') {
    const isOpen = (one) => ['pending', 'attention'].includes(one?.status)
    if (cycle.state !== 'armed' || !isOpen(cycle.levels[index])) return false
    cycle.levels[index].status = outcome
    if (!cycle.levels.some(isOpen)) cycle.state = 'completed'
  } else if (action === 'renew') {
    if (cycle.state !== 'completed') cycle.state = 'replaced'
    model[symbol].push({ state: 'draft', levels: open(proposal.levels) })
  }
  return true
}

function applyToJournal(journal, { action, symbol, levels, price, ...more }, proposal) {
  const record = journal.find(symbol)
  const cycle = record && currentCycle(record)
  const plan = cycle && { version: planVersion(cycle), levels }
  const market = () => ({ freshPrice: String(price), judgeBy: null })
  const at = Date.now() - more.ageSec * 1000
  const sent = quote(String(price), { symbol, at, fetched: Date.now() })
  return {
    add: () => journal.addAsset({ symbol, quoteCurrency: 'USD', holdings: '1' }),
    edit: () => journal.savePlan(record.asset, plan, market),
    arm: () => journal.armPlan(record.asset, plan, market),
    quote: () => journal.applyQuote(sent, 300),
    decide: () =>
      journal.recordDecision(record.asset, cycle.levels[more.index]?.id, choice(more.outcome)),
    renew: () => journal.startCycle(record.asset, proposal),
    remove: () => journal.removeAsset(symbol),
  }[action]()
}

const outline = ({ state, levels }) => ({
  state,
  levels: levels.map((one) => ({ ...plannedLevel(one), status: one.status })),
})

test(`${STEPS} random steps leave the journal as the spec says`, { timeout: 60_000 }, async () => {
  const { disk } = await launch()
  let { journal } = await launch()
  let model = {}
  const seen = new Set()

  for (const next of fc.sample(step, { seed: 7, numRuns: STEPS })) {
    vi.advanceTimersByTime(20_000)
    const record = journal.find(next.symbol)
    if (next.action === 'reload') {
      const shown = journal.records
      ;({ journal } = await launch())
      expect(journal.records).toEqual(shown)
      continue
    }
    if (!record && !['add', 'quote', 'remove'].includes(next.action)) continue

    const proposal = record && proposeCycle(currentCycle(record), String(next.price))
    const changed = structuredClone(model)
    const allowed = Boolean(applyToModel(changed, next, proposal))
    disk.failWrites = next.diskIsFull
    const error = await applyToJournal(journal, next, proposal).then(
      () => null,
      (cause) => cause,
    )
    expect(error instanceof Refusal).toBe(!allowed)
    if (!error) model = changed

    const outlines = journal.records.map(({ asset, cycles }) => [asset.symbol, cycles.map(outline)])
    expect(Object.fromEntries(outlines)).toEqual(model)
    const cycles = Object.values(model).flat()
    const scored = cycles.filter(({ state }) => state === 'completed').flatMap((c) => c.levels)
    const followed = scored.filter(({ status }) => status === 'followed').length
    expect(journal.tally).toEqual({ followed, decided: scored.length })
    for (const { state, levels } of cycles) seen.add(state).add(levels[0]?.status ?? 'pending')
  }
  expect([...seen].sort().join()).toBe(
    'armed,attention,completed,draft,followed,missed,pending,replaced',
  )
})
