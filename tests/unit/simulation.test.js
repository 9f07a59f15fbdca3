import { expect, test, vi } from 'vitest'
import { net, pass, startWithHistory } from '../support/feed.js'
import { planVersion, proposeCycle } from '../../src/helpers/journal/cycle.js'
import { findCoin } from '../../src/helpers/market/coins.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { allCycles, breakout, buy, choice, draft, NOW, sell, stop } from '../support/builders.js'
import { seeded } from '../support/journals.js'

const SYMBOLS = ['BTC', 'ETH', 'SOL', 'ADA']
const MONTHS = 4
const STEP = 5 * MINUTE
const FAULTS = [
  'drop',
  'hang',
  'note',
  { status: 200, body: {} },
  { status: 200, body: { prices: [] } },
]

const reaches = ({ trigger, price }, seen) =>
  trigger === 'below' ? seen <= +price : seen >= +price

/** A random walk in five-minute steps, which starts two days before the journal does. */
function walk(random) {
  const prices = [100]
  while (prices.length < ((MONTHS * 30 + 40) * DAY) / STEP)
    prices.push(prices.at(-1) * (1 + (random() - 0.5) * 0.006))
  return (time) => prices[Math.floor((time - NOW + 2 * DAY) / STEP)]
}

test.each([1, 2, 3])(
  'months of openings miss no served crossing (seed %i)',
  { timeout: 120_000 },
  async (seed) => {
    const random = seeded(seed * 7919)
    const pick = (list) => list[Math.floor(random() * list.length)]
    const paths = Object.fromEntries(SYMBOLS.map((symbol) => [symbol, walk(random)]))
    Object.assign(net.standIn, { limited: true, path: (symbol, time) => paths[symbol](time) })
    net.standIn.prices.ADA = '100'
    net.standIn.mode = () => (random() < 0.12 ? pick(FAULTS) : 'ok')

    /** What the source has sent for each asset since its plan was armed. */
    const served = Object.fromEntries(SYMBOLS.map((symbol) => [symbol, []]))
    net.onReply = (url, body) => {
      const symbol = SYMBOLS.find((one) => url.includes(`/${findCoin(one).coinId}/`))
      if (symbol) served[symbol].push(...(JSON.parse(body).prices ?? []))
    }

    const counts = { away: 0, attention: 0, pending: 0 }
    function audit({ asset: { symbol }, cycle }) {
      const points = served[symbol]
        .filter(([time]) => time >= Date.parse(cycle.armedAt))
        .sort((a, b) => a[0] - b[0])
      for (const level of cycle.levels) {
        const first = points.find(([, price]) => reaches(level, price))
        counts[level.status]++
        if (level.flaggedBy) expect(reaches(level, +level.flaggedBy.price)).toBe(true)
        else
          expect(level.reachedAway).toEqual(
            first
              ? {
                  price: `${first[1]}`,
                  source: 'CoinGecko',
                  providerTime: new Date(first[0]).toISOString(),
                }
              : null,
          )
      }
    }

    async function replan({ journal, planning }, symbol) {
      const { asset, cycle } = journal.find(symbol)
      if (cycle.state === 'armed') {
        for (const { id } of cycle.levels)
          await journal.recordDecision(asset, id, choice('followed'))
        await journal.startCycle(asset, proposeCycle(journal.find(symbol).cycle, null))
      }
      const at = (side) =>
        (paths[symbol](Date.now()) * (1 + side * (0.005 + random() * 0.1))).toFixed(2)
      const levels = [buy(at(-1)), stop(at(-1)), sell(at(1)), breakout(at(1))]
      await planning.armPlan(asset, { version: planVersion(journal.find(symbol).cycle), levels })
      served[symbol] = []
    }

    let app = await startWithHistory(
      SYMBOLS.map((symbol, sortOrder) => draft([], { symbol, sortOrder })),
    )
    for (const symbol of SYMBOLS) await replan(app, symbol)
    while (Date.now() < NOW + MONTHS * 30 * DAY) {
      app.away.shownId = random() < 0.3 ? app.asset(pick(SYMBOLS)).id : null
      await pass(pick([1, 5, 20, 60, 60, 150]))
      app.device.setForeground(false)
      await pass(11)
      app.journal.records.forEach(audit)
      if (random() < 0.3) await replan(app, pick(SYMBOLS))
      vi.setSystemTime(
        Date.now() +
          (random() < 0.02 ? 21 * DAY : pick([5000, 40_000, HOUR, 5 * HOUR, 9 * HOUR, 30 * HOUR])),
      )
      if (random() < 0.4) app = await startWithHistory(null)
      else app.device.setForeground(true)
    }

    // Given time and a source that answers, no hourly point since arming is left unseen.
    net.standIn.mode = 'ok'
    await pass(900)
    for (const { asset, cycle } of app.journal.records) {
      for (
        let time = Math.ceil(Date.parse(cycle.armedAt) / HOUR) * HOUR;
        time < Date.now() - HOUR;
        time += HOUR
      ) {
        const missed = cycle.levels.filter(
          (level) => level.status === 'pending' && reaches(level, paths[asset.symbol](time)),
        )
        expect(missed).toEqual([])
      }
    }
    const times = net.requests.map(({ at }) => at)
    expect(times.filter((time, index) => time - times[index - 5] <= 60)).toEqual([])
    expect(net.standIn.refused).toBe(0)
    expect(Math.min(...Object.values(counts))).toBeGreaterThan(30)
    expect(app.journal.records.flatMap(allCycles).length).toBeGreaterThan(20)
  },
)
