import { expect, test } from 'vitest'
import { net, pass } from '../support/feed.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { usePrices } from '../../src/stores/prices.js'
import { answer, choice, NOW } from '../support/builders.js'
import { countCrossings, HABITS, reaches, startTrader } from '../support/trader.js'

const DAYS = 60
const FAULTS = [
  'drop',
  'hang',
  'note',
  { status: 200, body: {} },
  { status: 200, body: { prices: [] } },
]
const ABSENCES = [
  5000,
  40_000,
  4 * MINUTE,
  9 * MINUTE,
  18 * MINUTE,
  HOUR,
  5 * HOUR,
  9 * HOUR,
  30 * HOUR,
]

const CLOCK_ERRORS = [0, 0, 0, 0, 0, 0, 3 * HOUR, -3 * HOUR, 26 * HOUR, -26 * HOUR]
/** A quote is three minutes old, and it is all that the app can tell the time by. */
const SLACK_MS = 5 * MINUTE

test.each([1, 2, 3])(
  'through outages, holes, late replies and wrong clocks, every point before the checked time is judged (seed %i)',
  { timeout: 120_000 },
  async (seed) => {
    const trader = await startTrader({
      assets: 6,
      days: DAYS,
      seed,
      currencies: ['USD', 'EUR', 'USD', 'GBP'],
      waitForEntry: (symbol) => ['ETH', 'SOL'].includes(symbol),
    })
    const { random, symbols } = trader
    const { standIn } = net
    const pick = (list) => list[Math.floor(random() * list.length)]
    const late = () =>
      new Promise((resolve) => setTimeout(resolve, pick([3000, 9000, 12_000]), 'ok'))
    standIn.mode = () => (random() < 0.1 ? pick(FAULTS) : random() < 0.1 ? late() : 'ok')
    standIn.holes = Array.from({ length: 8 }, (_, index) => {
      const from = NOW + (index + random()) * 8 * DAY
      return { from, to: from + pick([2, 5, 7, 40]) * HOUR }
    })
    let clockError = 0
    standIn.time = () => Date.now() - clockError

    /** The ledger: by coin, every point that reached the app, with the levels not watched then. */
    const served = {}
    let setAside = []
    net.onReply = (url, body) => {
      const id = url.match(/coins\/(.+)\/market_chart/)?.[1]
      const points = (JSON.parse(body).prices ?? []).map((point) => [...point, setAside])
      if (id) (served[id] ??= []).push(...points)
    }
    const counts = { marked: 0, unmarked: 0, waiting: 0, takenBack: 0, holes: 0 }

    function audit({ asset: { symbol, coinId }, cycle }) {
      const [armedAt, checkedTo] = [trader.armedAt[symbol], Date.parse(cycle.checkedTo)]
      const points = (served[coinId] = served[coinId]?.filter(([time]) => time >= armedAt) ?? [])
      const crossing = (level, from) =>
        trader.crossing(symbol, level, { from, to: standIn.time(), step: MINUTE }) ?? Infinity
      const firstServed = (level, from) =>
        points.reduce(
          (first, [time, price, unwatched]) =>
            time >= from && time < first && reaches(level, price) && !unwatched.includes(level.id)
              ? time
              : first,
          Infinity,
        )
      const entries = cycle.levels.filter(({ side }) => side === 'buy')
      const firstOf = (find, from) => Math.min(...entries.map((level) => find(level, from)))
      expect(checkedTo).toBeLessThanOrEqual(standIn.time() + SLACK_MS)

      for (const level of cycle.levels.filter(({ status }) => status !== 'did_not_apply')) {
        const waits = cycle.waitForEntry && level.side === 'sell'
        const mark = level.reachedAway ?? level.flaggedBy
        if (mark) {
          const from = (waits ? firstOf(crossing, armedAt - SLACK_MS) : armedAt) - SLACK_MS
          expect(crossing(level, from)).toBeLessThanOrEqual(Date.parse(mark.providerTime))
        } else {
          const from = waits ? firstOf(firstServed, armedAt) : armedAt
          expect(firstServed(level, from)).toBeGreaterThan(checkedTo)
        }
        counts[mark ? 'marked' : level.status === 'waiting' ? 'waiting' : 'unmarked']++
        counts.takenBack += level.corrections.length
      }

      // No stretch of over three hours without a point passes as checked, unless it is named.
      const times = [armedAt, ...points.map(([time]) => time).sort((a, b) => a - b)]
      times.forEach((time, index) => {
        if (time > checkedTo || !(time - times[index - 1] > 3 * HOUR + SLACK_MS)) return
        const middle = new Date((time + times[index - 1]) / 2).toISOString()
        expect(cycle.holes.some(({ from, to }) => from < middle && middle < to)).toBe(true)
        counts.holes++
      })
      expect(checkedTo).toBeLessThanOrEqual(times.at(-1) + SLACK_MS)
    }

    /** Sets a level aside with Did not apply, or takes that back. */
    function toggle(symbol) {
      const { journal, asset, cycle } = trader.app
      const level = cycle(symbol).levels[pick([2, 3])]
      const made = level.status === 'did_not_apply' ? null : choice('did_not_apply', { note: 'No' })
      setAside = made ? [...setAside, level.id] : setAside.filter((id) => id !== level.id)
      return journal.answerLevel(asset(symbol), answer(cycle(symbol), level, made))
    }

    while (standIn.time() < NOW + DAYS * DAY) {
      trader.app.show(random() < 0.3 ? pick(symbols) : null)
      standIn.historyLagMs = pick([0, 0, 0, 2 * MINUTE, 25 * MINUTE])
      await pass(pick([1, 5, 20, 60, 60, 150]))
      trader.app.journal.records.forEach(audit)
      if (random() < 0.4) await toggle(pick(symbols))
      // With a wrong clock and no price, nothing can tell when a plan was armed.
      const knowsTime = !usePrices(trader.app.pinia).trackOf(trader.app.journal.records[0]).isCached
      if (random() < 0.2 && knowsTime) await trader.replan(pick(symbols))

      const absence = random() < 0.01 ? 21 * DAY : pick(ABSENCES)
      const nextError = absence >= HOUR ? pick(CLOCK_ERRORS) : clockError
      await trader.stayAway(absence + nextError - clockError, () => (clockError = nextError))
    }

    // Given time, a right clock and a source that answers, all is checked.
    Object.assign(standIn, { mode: 'ok', historyLagMs: 0, holes: [] })
    await trader.stayAway(HOUR - clockError, () => (clockError = 0))
    await pass(900)
    for (const record of trader.app.journal.records) {
      audit(record)
      expect(Date.now() - Date.parse(record.cycle.checkedTo)).toBeLessThan(20 * MINUTE)
    }
    expect(standIn.refused).toBe(0)
    expect(Math.min(...Object.values(counts))).toBeGreaterThan(30)
  },
)

test.each([
  ['daily', 30, 0.95],
  ['weekly', 250, 0.8],
])(
  'short %s visits over %i days show a share of %f of ten assets’ crossings, and no false one',
  { timeout: 120_000 },
  async (habit, days, share) => {
    const { sampled, shown, falseMarks, refused } = await countCrossings({
      assets: 10,
      days,
      seed: 4,
      habit: HABITS[habit],
    })
    expect(sampled).toBeGreaterThan(50)
    expect(shown / sampled).toBeGreaterThanOrEqual(share)
    expect([falseMarks, refused]).toEqual([0, 0])
  },
)
