import { expect, test } from 'vitest'
import { net, pass } from '../support/feed.js'
import { gapsOf } from '../../src/helpers/journal/gaps.js'
import { isEntry, isPending, needsAnswer, reachedAt } from '../../src/helpers/journal/level.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { NOW } from '../support/builders.js'
import { countCrossings, reaches, startTrader } from '../support/trader.js'

const DAYS = 100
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

test.each([1, 2, 3])(
  'over months of openings and faults, no time that counts as checked holds a crossing without a mark (seed %i)',
  { timeout: 120_000 },
  async (seed) => {
    const trader = await startTrader({
      assets: 4,
      days: DAYS,
      seed,
      waitForEntry: (symbol) => symbol === 'ETH',
    })
    const { random, symbols } = trader
    const pick = (list) => list[Math.floor(random() * list.length)]
    net.standIn.mode = () => (random() < 0.12 ? pick(FAULTS) : 'ok')
    const counts = { away: 0, attention: 0, pending: 0, waiting: 0 }
    /** By cycle, the times that were first checked within a day, when five-minute points existed. */
    const lastCheck = new Map()

    /** Compares a record with the true path, not with what was served. */
    function audit(record) {
      const { asset, cycle } = record
      const armedAt = Date.parse(cycle.armedAt)
      const crossing = (level, from, to, step) =>
        trader.crossing(asset.symbol, level, { from, to, step })
      const entries = cycle.levels
        .filter(isEntry)
        .map((level) => crossing(level, armedAt - MINUTE, Date.now(), MINUTE) ?? Infinity)
      const isClose = ({ id }) => id in trader.closest(record)
      const isExit = (level) => cycle.waitForEntry && !isEntry(level)

      // What is claimed: all up to `checkedTo`, but for the gaps that are named.
      const open = cycle.gaps.filter(({ kind }) => kind !== 'untimed')
      const starts = [cycle.armedAt, ...open.map(({ to }) => to)].map(Date.parse)
      const ends = [...open.map(({ from }) => from), cycle.checkedTo].map(Date.parse)
      const fineFrom = Math.max(lastCheck.get(cycle.id) ?? armedAt, Date.now() - 22 * HOUR)
      lastCheck.set(cycle.id, Date.parse(cycle.checkedTo))

      for (const level of cycle.levels) {
        counts[level.status]++
        if (needsAnswer(level)) {
          const from = isExit(level) ? Math.min(...entries) : armedAt - MINUTE
          expect(crossing(level, from, Date.parse(reachedAt(level)), MINUTE)).toBeDefined()
          expect(reaches(level, +(level.reachedAway ?? level.flaggedBy).price)).toBe(true)
        }
        // A rounded edge can hide a crossing. The level is then called close until a chart tells.
        if (!isPending(level) || (isClose(level) && gapsOf(cycle, 'untimed').length > 0)) continue
        const watchedFrom = Date.parse(isExit(level) ? cycle.enteredAt : cycle.armedAt)
        starts.forEach((start, index) => {
          const from = Math.max(start + 1, watchedFrom)
          expect(crossing(level, from, ends[index] - 1, HOUR)).toBeUndefined()
          expect(
            crossing(level, Math.max(from, fineFrom), ends[index] - 1, 5 * MINUTE),
          ).toBeUndefined()
        })
      }
    }

    while (Date.now() < NOW + DAYS * DAY) {
      trader.app.show(random() < 0.3 ? pick(symbols) : null)
      net.standIn.historyLagMs = pick([0, 0, 0, 2 * MINUTE, 25 * MINUTE])
      await pass(pick([1, 5, 20, 60, 60, 150]))
      trader.app.journal.records.forEach(audit)
      if (random() < 0.2) await trader.replan(pick(symbols))
      await trader.stayAway(random() < 0.01 ? 21 * DAY : pick(ABSENCES))
    }

    // Given time, a source that answers and a second session for the holes, all is checked.
    Object.assign(net.standIn, { mode: 'ok', historyLagMs: 0 })
    await pass(600)
      .then(() => trader.stayAway(MINUTE))
      .then(() => pass(300))
    trader.app.journal.records.forEach(audit)
    expect(trader.app.away.summary).toMatch(/^Prices checked up to/)
    const times = net.requests.map(({ at }) => at)
    expect(times.filter((time, index) => time - times[index - 5] <= 60)).toEqual([])
    expect(Math.min(...Object.values(counts))).toBeGreaterThan(30)
  },
)

test(
  'short visits show 95% of the sampled crossings of ten assets, and no false one',
  { timeout: 120_000 },
  async () => {
    const { sampled, shown, falseMarks, refused } = await countCrossings({
      assets: 10,
      days: 45,
      seed: 4,
    })
    expect(sampled).toBeGreaterThan(100)
    expect(shown / sampled).toBeGreaterThanOrEqual(0.95)
    expect([falseMarks, refused]).toEqual([0, 0])
  },
)
