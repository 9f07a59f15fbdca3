import { vi } from 'vitest'
import { net, pass, startWithHistory } from './feed.js'
import { proposeCycle } from '../../src/helpers/journal/cycle.js'
import { isUnreached, needsAnswer } from '../../src/helpers/journal/level.js'
import { searchCoins } from '../../src/helpers/market/coins.js'
import { roundPrice } from '../../src/helpers/values/decimal.js'
import { DAY, MINUTE } from '../../src/helpers/values/time.js'
import { usePrices } from '../../src/stores/prices.js'
import { answer, buy, choice, draft, NOW, planOf, sell } from './builders.js'
import { seeded } from './journals.js'

const STARTS = [92000, 3400, 2.3, 610, 187, 0.093, 0.24, 1.3, 14, 0.0000089]
const BEGINS = NOW - 2 * DAY

export const reaches = ({ trigger, price }, seen) =>
  trigger === 'below' ? seen <= +price : seen >= +price

/** A price for each minute, with 4% daily volatility and a one-minute wick every eight hours. */
function walk(random, start, days) {
  const normal = () => Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random())
  let price = start
  const prices = Float64Array.from({ length: days * 1440 }, () => {
    price *= Math.exp((0.04 / Math.sqrt(1440)) * normal())
    return Number((random() < 1 / 480 ? price * (1 + 0.005 * normal()) : price).toPrecision(9))
  })
  return (time) => prices[Math.floor((time - BEGINS) / MINUTE)]
}

/** How often a trader opens the app, where their levels lie in %, and how many visits a plan lasts. */
export const HABITS = {
  daily: {
    absence: (random) => (DAY / (2 + Math.floor(random() * 4))) * (0.5 + random()),
    offsets: [-3, 3, -6, 6, -10, 10, -15, 15],
    visitsPerPlan: 25,
  },
  weekly: {
    absence: (random) => (6.5 + random()) * DAY,
    offsets: [-15, -25, 20, 35],
    visitsPerPlan: 8,
  },
}

/** A seeded market under the keyless limit, and a trader with a ladder on each of its assets. */
export async function startTrader({ assets, days, seed, habit = HABITS.daily, ...more }) {
  const { waitForEntry = () => false, currencies = ['USD'] } = more
  const random = seeded(seed * 7919)
  const symbols = searchCoins('')
    .slice(0, assets)
    .map(({ symbol }) => symbol)
  const paths = Object.fromEntries(
    symbols.map((symbol, i) => [symbol, walk(random, STARTS[i], days + 25)]),
  )
  Object.assign(net.standIn, {
    limited: true,
    quoteLagMs: 3 * MINUTE,
    prices: paths,
    path: (symbol, time) => paths[symbol](time),
  })

  const trader = {
    random,
    symbols,
    /** When each asset's plan was armed, by the true time. */
    armedAt: {},
    app: await startWithHistory(
      symbols.map((symbol, sortOrder) =>
        draft([], { symbol, sortOrder, quoteCurrency: currencies[sortOrder % currencies.length] }),
      ),
    ),

    /** The path's first price that reaches a level, among those at whole steps of time. */
    crossing(symbol, level, { from, to, step }) {
      for (let time = Math.ceil(from / step) * step; time <= to; time += step) {
        if (reaches(level, paths[symbol](time))) return time
      }
    },

    closest: (record) => usePrices(trader.app.pinia).closest(record),

    /** Answers what was reached, finishes the cycle and arms new levels. */
    async replan(symbol) {
      const { journal, planning, asset, cycle } = trader.app
      if (cycle(symbol).state !== 'draft') {
        for (const level of cycle(symbol).levels.filter(
          (one) => needsAnswer(one) || isUnreached(one),
        )) {
          await journal.answerLevel(asset(symbol), answer(cycle(symbol), level, choice('followed')))
        }
        await journal.startCycle(asset(symbol), proposeCycle(journal.find(symbol), null))
      }
      const now = (trader.armedAt[symbol] = net.standIn.time())
      const levels = habit.offsets.map((percent) =>
        (percent < 0 ? buy : sell)(roundPrice(paths[symbol](now) * (1 + percent / 100))),
      )
      await planning.armPlan(asset(symbol), planOf(cycle(symbol), levels, waitForEntry(symbol)))
    },

    async stayAway(ms, meanwhile) {
      trader.app.device.setForeground(false)
      await pass(11)
      vi.setSystemTime(Date.now() + ms)
      meanwhile?.()
      if (random() < 0.4) trader.app = await startWithHistory(null)
      else trader.app.device.setForeground(true)
    },
  }
  await pass(1)
  for (const symbol of symbols) await trader.replan(symbol)
  return trader
}

/** In a rough world, one chart in ten is dropped and two assets are in another currency. */
export const ROUGH = { dropped: 0.1, currencies: ['USD', 'USD', 'USD', 'USD', 'EUR'] }

/**
 * Opens the app for 20 to 60 s at a time. Counts the crossings since the last opening that show by
 * the end of the next, and the false marks.
 */
export async function countCrossings({ assets, days, seed, habit = HABITS.daily, world = {} }) {
  const { dropped = 0, currencies } = world
  // Its own series of chances, so that the visits stay those of the clean world.
  const luck = seeded(seed * 104_729)
  net.standIn.mode = ({ pathname }) =>
    pathname.includes('market_chart') && luck() < dropped ? 'drop' : 'ok'
  const trader = await startTrader({ assets, days, seed, habit, currencies })
  const { random } = trader
  const counts = { sampled: 0, shown: 0, real: 0, shownOrClose: 0, falseMarks: 0 }
  const counted = new Set()
  const isNew = (key) => !counted.has(key) && counted.add(key)

  while (Date.now() < NOW + days * DAY) {
    await trader.stayAway(habit.absence(random))
    const openedAt = Date.now()
    await pass(20 + Math.floor(random() * 41))
    for (const record of trader.app.journal.records) {
      const { asset, cycle } = record
      for (const level of cycle.levels) {
        const crossed = (step, to, from = trader.armedAt[asset.symbol]) =>
          trader.crossing(asset.symbol, level, { from, to, step })
        const isMarked = needsAnswer(level)
        if (crossed(5 * MINUTE, openedAt) && isNew(`sampled ${level.id}`)) {
          counts.sampled++
          counts.shown += isMarked
        }
        if (crossed(MINUTE, openedAt) && isNew(`real ${level.id}`)) {
          counts.real++
          counts.shownOrClose += isMarked || level.id in trader.closest(record)
        }
        // The fresh price at arming counts too, and is a few minutes old.
        const from = trader.armedAt[asset.symbol] - 5 * MINUTE
        if (isMarked && isNew(`mark ${level.id}`) && !crossed(MINUTE, Date.now(), from))
          counts.falseMarks++
      }
      if (random() < 1 / habit.visitsPerPlan) await trader.replan(asset.symbol)
    }
  }
  return { ...counts, refused: net.standIn.refused }
}
