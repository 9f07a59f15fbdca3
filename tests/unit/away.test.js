import { beforeEach, describe, expect, test, vi } from 'vitest'
import { net, pass, startWithHistory } from '../support/feed.js'
import { checkAgainFrom } from '../../src/helpers/journal/checkedTime.js'
import { proposeCycle } from '../../src/helpers/journal/cycle.js'
import { searchCoins } from '../../src/helpers/market/coins.js'
import { review } from '../../src/helpers/report/review.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { usePrices } from '../../src/stores/prices.js'
import {
  answer,
  armed,
  breakout,
  buy,
  choice,
  decided,
  draft,
  NOW,
  sell,
  stop,
} from '../support/builders.js'

const iso = (time) => new Date(time).toISOString()
const kinds = () => net.requests.map(({ url }) => new URL(url).pathname.split('/').pop())
const chartsAskedFor = () =>
  net.requests.flatMap(({ url }) => url.match(/coins\/(.+)\/market_chart/)?.[1] ?? [])
const since = (ms, levels = [buy('49000')], more) =>
  armed(levels, { at: NOW - ms, anchor: '51000', ...more })
const spike = (ago, price, symbol = 'BTC') =>
  net.standIn.spikes.push({ symbol, time: NOW - ago, price })
const checkedTo = (ago) => (record) => ({
  ...record,
  cycle: { ...record.cycle, checkedTo: iso(NOW - ago) },
})
const forCharts = (mode) =>
  (net.standIn.mode = (url) => (/chart/.test(url.pathname) ? mode(url) : 'ok'))
const SYMBOLS = searchCoins('')
  .slice(0, 10)
  .map(({ symbol }) => symbol)

beforeEach(() => void (net.standIn.quoteLagMs = 3 * MINUTE))

/** Ten assets at 100.25, by default each with a Buy at 90, under the keyless limit. */
function ten(ago, optionsOf = () => ({})) {
  net.standIn.limited = true
  return SYMBOLS.map((symbol, sortOrder) => {
    net.standIn.prices[symbol] = '100.25'
    const { level = '90', ...more } = optionsOf(sortOrder)
    return since(ago, [buy(level)], { symbol, sortOrder, anchor: '100', ...more })
  })
}

async function leave({ device }, ms) {
  device.setForeground(false)
  await pass(1)
  vi.setSystemTime(Date.now() + ms)
  device.setForeground(true)
}

/** Holds every chart until the returned function is called. */
function holdCharts() {
  let release
  const held = new Promise((resolve) => (release = resolve))
  forCharts(() => held)
  return () => release('ok')
}

describe('on return', () => {
  test('a reached level is marked, takes a live flag, and only its point is stored', async () => {
    spike(3 * HOUR, 48900)
    spike(2 * HOUR, 48000)
    const { cycle, level, disk } = await startWithHistory([since(8 * HOUR)])
    await pass(1)
    expect([level(), cycle().levels[0].reachedAway.price]).toEqual(['away', '48900'])
    expect(JSON.stringify([...disk.values])).not.toContain('48000')
    net.standIn.prices.BTC = '48500'
    await pass(60)
    expect(cycle().levels[0]).toMatchObject({
      status: 'attention',
      reachedAway: { price: '48900' },
    })
  })

  test.each([7 * HOUR, 5 * DAY])(
    'a level that a live price flags gets its first time, %i ms ago',
    async (ago) => {
      net.standIn.path = (_, time) => (time < NOW - ago ? 51000 : 48000)
      const { cycle } = await startWithHistory([since(7 * DAY)])
      await pass(2)
      const [{ status, reachedAway, flaggedBy }] = cycle().levels
      expect([status, flaggedBy.providerTime]).toEqual(['attention', iso(NOW - 3 * MINUTE)])
      expect(Date.parse(reachedAway.providerTime) - (NOW - ago)).toBeLessThan(
        ago < DAY ? 5 * MINUTE : HOUR,
      )
    },
  )

  test('a level that was seen to flag live gains no mark at a restart', async () => {
    net.standIn.path = (_, time) => (time < NOW + 5.5 * MINUTE ? 51000 : 48000)
    await startWithHistory([since(HOUR)])
    await pass(15 * 60)
    const { cycle } = await startWithHistory(null)
    await pass(65)
    expect(cycle()).toMatchObject({
      checkedTo: iso(NOW + 11 * MINUTE),
      levels: [{ status: 'attention', reachedAway: null }],
    })
  })

  test('a Sell that was passed since the range was last renewed is marked', async () => {
    const hour = NOW + 56 * MINUTE
    vi.setSystemTime(hour + 50 * MINUTE)
    const isHigh = (time) => time >= hour + 5 * MINUTE && time <= hour + 20 * MINUTE
    net.standIn.path = (_, time) => (isHigh(time) ? 74.27 : 73)
    const { level } = await startWithHistory(
      [since(7 * DAY, [sell('74')], { anchor: '70' })].map(checkedTo(HOUR)),
    )
    await pass(2)
    expect([level(), kinds()]).toEqual(['away', ['price', 'market_chart']])
  })

  test('the range marks five of ten at once, and checks none', async () => {
    const crossed = SYMBOLS.slice(5)
    for (const symbol of crossed) spike(3 * HOUR, 89.12, symbol)
    holdCharts()
    const { away, level, cycle } = await startWithHistory(ten(7 * DAY).map(checkedTo(8 * HOUR)))
    await pass(0.1)
    expect(SYMBOLS.filter((symbol) => level(symbol) === 'away')).toEqual(crossed)
    expect(away.summary).toMatch(/^Checked 0 of 10/)
    expect([cycle().checkedTo, kinds()]).toEqual([
      iso(NOW - 8 * HOUR),
      ['price', 'markets', 'market_chart'],
    ])
  })

  test('a mark from the range gets its time from the chart', async () => {
    spike(3 * HOUR, 48000)
    const release = holdCharts()
    const { cycle } = await startWithHistory([since(7 * DAY)])
    await pass(1)
    expect(cycle().levels[0].reachedAway.fromRange).toBe(true)
    release()
    await pass(1)
    expect(cycle().levels[0].reachedAway).toEqual({
      price: '48000',
      source: 'CoinGecko',
      providerTime: iso(NOW - 3 * HOUR),
    })
  })

  test('a low that the range rounds onto a level is a near miss, by its chart', async () => {
    net.standIn.prices.BTC = '2.4'
    spike(3 * HOUR, 2.206)
    const { journal, level } = await startWithHistory([
      since(7 * DAY, [buy('2.2')], { anchor: '2.4' }),
    ])
    await pass(2)
    expect([level(), Object.values(journal.find('BTC').closest)]).toMatchObject([
      'pending',
      [{ price: '2.206' }],
    ])
  })

  test('the checked time is the chart’s last point, however old, and the check then ends', async () => {
    net.standIn.historyLagMs = 30 * MINUTE
    const { cycle, away } = await startWithHistory([since(8 * HOUR)])
    await pass(20 * 60)
    expect([cycle().checkedTo, chartsAskedFor()]).toEqual([iso(NOW - 34 * MINUTE), ['bitcoin']])
    expect(away.summary).toMatch(/^Prices checked up to \d+:30\s[AP]M$/)
  })

  test('history that ended hours ago is no check of this visit', async () => {
    net.standIn.historyLagMs = 4 * HOUR
    const { isChecked } = await startWithHistory([since(8 * HOUR)])
    await pass(2)
    expect(isChecked()).toBe(false)
  })

  test('an hourly check is followed by the last day’s five-minute points', async () => {
    net.standIn.path = (_, time) => (time === NOW - 154 * MINUTE ? 48000 : 51000)
    const { cycle, level } = await startWithHistory([since(25 * HOUR)])
    await pass(100)
    expect(kinds()).toEqual(['price', 'markets', 'range', 'market_chart', 'price'])
    expect([level(), cycle().holes]).toEqual(['away', []])
  })

  test('two years are checked as far back as the source goes, and the rest is named', async () => {
    spike(300 * DAY, 48000)
    const { level, awayText, feed } = await startWithHistory([
      since(730 * DAY, [buy('49000'), buy('1')]),
    ])
    await pass(130)
    expect(kinds().filter((kind) => kind === 'range')).toHaveLength(5)
    expect([level(), awayText(), feed.state.status]).toEqual([
      'away',
      expect.stringMatching(/^No prices for Jan 5, 2025 to Jan 6, 2026\. The rest is checked/),
      'live',
    ])
  })

  test('a first 90 days with no prices are named, and the rest is checked', async () => {
    net.standIn.holes = [{ from: 0, to: NOW - 20 * DAY }]
    spike(10 * DAY, 48000)
    const { level, awayText } = await startWithHistory([since(120 * DAY)])
    await pass(30)
    expect([level(), awayText()]).toEqual([
      'away',
      expect.stringMatching(/^No prices for Sep 7, 2026 to Dec 16/),
    ])
  })

  test.each([6, 13, 19])('a level crossed during %i minutes away is marked', async (minutes) => {
    const app = await startWithHistory([
      since(3 * DAY),
      since(HOUR, [buy('2900')], { symbol: 'ETH', anchor: '3000' }),
    ])
    await pass(70)
    spike(-(minutes + 0.5) * MINUTE, 48000)
    spike(-(minutes + 0.5) * MINUTE, 2800, 'ETH')
    await leave(app, minutes * MINUTE)
    await pass(2)
    expect([app.level(), app.level('ETH')]).toEqual(['away', 'away'])
  })

  test('three minutes away make no check due, and Save source does', async () => {
    const app = await startWithHistory([since(HOUR)])
    await pass(2)
    await leave(app, 3 * MINUTE)
    await pass(2)
    expect([chartsAskedFor().length, app.isChecked()]).toEqual([1, true])
    await app.feed.saveSource('coinGecko', '')
    await pass(2)
    expect(chartsAskedFor()).toHaveLength(2)
  })

  test('exits that waited are checked from an entry that only older history holds', async () => {
    net.standIn.path = (_, time) => (Math.abs(time - (NOW - 9 * DAY)) < HOUR ? 48000 : 51000)
    spike(12 * DAY, 56000)
    spike(2.01 * HOUR, 55500)
    const plan = since(21 * DAY, [buy('49000'), stop('45000'), sell('55000')], {
      waitForEntry: true,
    })
    const { cycle, isChecked } = await startWithHistory([plan])
    await pass(2)
    expect(cycle().levels.map(({ reachedAway }) => reachedAway?.price)).toEqual([
      '48000',
      undefined,
      '55500',
    ])
    expect(isChecked()).toBe(true)
  })

  test('a plan armed with no price takes its anchor from history', async () => {
    net.standIn.path = (_, time) => (time < NOW - HOUR ? 52000 : 51000)
    const { cycle } = await startWithHistory([since(8 * HOUR, [buy('40000')], { anchor: null })])
    await pass(2)
    expect(cycle().anchorPrice).toBe('52000')
  })

  test('a coin whose quotes arrive seven minutes old has its history read', async () => {
    net.standIn.quoteLagMs = 7 * MINUTE
    spike(HOUR, 48000)
    const { level, feed } = await startWithHistory([since(8 * HOUR)])
    await pass(2)
    expect([feed.state.status, level()]).toEqual(['stale', 'away'])
  })

  test('with Alpha Vantage nothing goes to CoinGecko, and the app says so', async () => {
    const { awayText, show } = await startWithHistory([since(8 * HOUR)], 'alphaVantage')
    show('BTC')
    await pass(100)
    expect(new Set(kinds())).toEqual(new Set(['query']))
    expect(awayText()).toBe('Time away is not checked with Alpha Vantage')
  })

  test('an asset with no price is named, and the feed is not blamed', async () => {
    const { away } = await startWithHistory([
      since(HOUR),
      since(HOUR, [buy('1')], { symbol: 'ADA' }),
    ])
    await pass(2)
    expect(away.summary).toMatch(/^ADA not checked since .*: CoinGecko sent no price$/)
  })
})

describe('the budget', () => {
  test('checks three assets that were two days away in a visit of 40 s', async () => {
    const { away } = await startWithHistory(ten(2 * DAY).slice(0, 3))
    await pass(2)
    expect(away.summary).toBe('Checked 2 of 3 · 8 s, or at once with a free key')
    await pass(9)
    expect([away.summary, net.standIn.refused]).toEqual([
      expect.stringMatching(/^Prices checked/),
      0,
    ])
  })

  test.each([
    [4, 0],
    [5, 1],
  ])('gives %i assets that were hours away %i range', async (count, ranges) => {
    await startWithHistory(ten(8 * HOUR).slice(0, count))
    await pass(200)
    expect(kinds().filter((kind) => kind === 'markets')).toHaveLength(ranges)
  })

  test('takes three weeks of ten assets in the time that it says, with no 429 and no late price', async () => {
    const { away } = await startWithHistory(ten(21 * DAY))
    await pass(2)
    expect(away.summary).toBe('Checked 2 of 10 · about 2 min, or at once with a free key')
    await pass(100)
    expect(away.summary).toMatch(/^Checked 7 of 10 · [23]\d s/)
    await pass(33)
    expect(away.summary).toMatch(/^Prices checked/)
    await pass(300)
    const live = net.requests.filter(({ url }) => url.includes('/price')).map(({ at }) => at)
    expect(Math.max(...live.slice(1).map((at, index) => at - live[index]))).toBeLessThanOrEqual(61)
    expect([net.standIn.refused, net.requests.length - live.length]).toEqual([0, 21])
  })

  test('asks for one range, in the commonest currency, so that each short visit checks some', async () => {
    const currencies = ['EUR', 'GBP']
    const app = await startWithHistory(
      ten(3 * DAY, (index) => ({ quoteCurrency: currencies[index] ?? 'USD' })),
    )
    for (let visit = 0; visit < 6; visit++) {
      await pass(50)
      expect(app.away.summary).toMatch(/^Checked 3 of 10/)
      await leave(app, 3 * HOUR)
    }
    const ranges = net.requests.filter(({ url }) => url.includes('markets'))
    expect(ranges.map(({ url }) => new URL(url).searchParams.get('vs_currency'))).toEqual(
      Array(6).fill('usd'),
    )
  })

  test('asks for that range once, however long the check takes', async () => {
    await startWithHistory(ten(3 * DAY, (index) => ({ quoteCurrency: index < 6 ? 'USD' : 'EUR' })))
    await pass(400)
    expect(kinds().filter((kind) => kind === 'markets')).toHaveLength(1)
  })

  test('checks ten assets at once with a key', async () => {
    const { away, feed } = await startWithHistory(ten(21 * DAY))
    await feed.saveSource('coinGecko', 'CG-key')
    await pass(1)
    expect(away.summary).toMatch(/^Prices checked/)
  })

  test('says when a picture has to wait for it', async () => {
    const { show, away, journal } = await startWithHistory(ten(7 * DAY).map(checkedTo(HOUR)))
    await pass(15)
    show('HYPE')
    await pass(1)
    expect(away.placeholderOf(journal.find('HYPE'))).toMatch(/follows in 4\d s/)
  })
})

describe('charts go', () => {
  const first = async (records, count = 3) => {
    await startWithHistory(records)
    await pass(15)
    return chartsAskedFor().slice(0, count)
  }

  test('to the nearest level first', async () => {
    const levels = { 4: '99', 7: '95', 8: '100' }
    expect(await first(ten(8 * HOUR, (index) => ({ level: levels[index] })))).toEqual([
      'chainlink',
      'solana',
      'cardano',
    ])
  })

  test('by the range, where that came nearer than the price', async () => {
    spike(3 * HOUR, 90.5, 'ADA')
    expect(await first(ten(8 * HOUR), 1)).toEqual(['cardano'])
  })

  test.each([
    [8, 'bitcoin'],
    [10, 'ethereum'],
  ])(
    'by the root of time: a level three times as far, for %i times as long, leaves %s first',
    async (times, id) => {
      const [near, far] = ten(20 * HOUR, (index) => ({ level: index ? '91.8' : '97.5' }))
      expect(await first([checkedTo(HOUR)(near), checkedTo(times * HOUR)(far)], 1)).toEqual([id])
    },
  )

  test('to the asset on screen before the rest, and its picture costs no request more', async () => {
    const { show, isChecked, asset, series } = await startWithHistory(ten(21 * DAY))
    await pass(1)
    show('HYPE')
    await pass(30)
    expect([isChecked('HYPE'), chartsAskedFor()]).toEqual([
      true,
      ['bitcoin', 'ethereum', 'hyperliquid'],
    ])
    expect(series.value[asset('HYPE').id].points.length).toBeGreaterThan(20 * 24)
  })

  const failing = (ids) =>
    forCharts(({ pathname }) => (ids.test(pathname) ? { status: 500, body: {} } : 'ok'))

  test('to the others too while two coins always fail, and only this visit’s failures are named', async () => {
    failing(/bitcoin|ethereum/)
    await startWithHistory(ten(3 * DAY))
    await pass(50)
    vi.setSystemTime(Date.now() + 3 * HOUR)
    const { away } = await startWithHistory(null)
    await pass(50)
    expect(chartsAskedFor().slice(3)).not.toContain('bitcoin')
    expect(away.summary).toBe('Checked 3 of 10 · about 1 min, or at once with a free key')
    await pass(200)
    expect(away.summary).toBe('BTC and ETH not checked since Jan 2: CoinGecko sent no history')
  })

  test('at the next visit to a coin whose chart failed once, in time for its five-minute points', async () => {
    spike(20 * MINUTE, 99.9, 'HYPE')
    failing(/hyperliquid/)
    const records = ten(8 * HOUR, (index) => ({ level: index === 9 ? '100' : '90' }))
    const app = await startWithHistory(records)
    await pass(40)
    expect([app.level('HYPE'), app.away.summary]).toEqual([
      'pending',
      'Checked 2 of 10 · CoinGecko sent no history for HYPE',
    ])
    net.standIn.mode = 'ok'
    await leave(app, 3 * HOUR)
    await pass(40)
    expect([app.level('HYPE'), app.away.summary]).toEqual([
      'away',
      expect.not.stringContaining('no history'),
    ])
  })
})

describe('a cycle that is completed before its check', () => {
  test('still gets it, once, so that Review dates its decisions by the crossing', async () => {
    const five = SYMBOLS.slice(0, 5)
    net.standIn.path = (_, time) => (time < NOW - 25 * DAY ? 100 : 80)
    const app = await startWithHistory(ten(40 * DAY).slice(0, 5))
    await pass(1)
    for (const symbol of five) {
      const cycle = app.cycle(symbol)
      await app.journal.answerLevel(
        app.asset(symbol),
        answer(cycle, cycle.levels[0], choice('followed')),
      )
    }
    await pass(130)
    expect(review(app.journal.records).months).toEqual([
      { label: 'Dec 2026', followed: 5, decided: 5 },
    ])

    // A check that ends just short of the last decision is made up at the next visit.
    await leave(app, 3 * HOUR)
    await pass(130)
    const asked = chartsAskedFor().length
    await leave(app, 3 * HOUR)
    await pass(130)
    expect(chartsAskedFor()).toHaveLength(asked)
  })

  test('gets no mark from a price after its decision', async () => {
    spike(HOUR, 48000)
    const { cycle } = await startWithHistory([
      decided(since(8 * HOUR), ['did_not_apply'], NOW - 2 * HOUR),
    ])
    await pass(2)
    expect([chartsAskedFor(), cycle().levels[0].reachedAway]).toEqual([['bitcoin'], null])
  })
})

test('of one night’s two near misses the closer shows, for the rest of that visit too', async () => {
  net.standIn.path = (_, time) => (time < NOW + 7 * HOUR ? 92000 : 88750)
  spike(-HOUR, 88325)
  const app = await startWithHistory([since(HOUR, [buy('88320')], { anchor: '92000' })])
  const closest = () => Object.values(usePrices(app.pinia).closest(app.journal.find('BTC')))
  await pass(2)
  await leave(app, 8 * HOUR)
  await pass(400)
  expect(closest()).toMatchObject([{ price: '88325' }])
  await leave(app, HOUR)
  await pass(2)
  expect(closest()).toMatchObject([{ price: '88750' }])
})

describe('an entry that is Followed after a near miss came at that near miss', () => {
  const follow = ({ journal, asset, cycle, pinia }, outcome = 'followed') => {
    const [entry] = cycle().levels
    const nearMiss = usePrices(pinia).closest(journal.find('BTC'))[entry.id]
    return journal.answerLevel(asset(), { ...answer(cycle(), entry, choice(outcome)), nearMiss })
  }
  function night() {
    net.standIn.path = (_, time) => (Math.abs(time - (NOW - 3 * HOUR)) < HOUR ? 128 : 150)
    spike(5 * HOUR, 159.8)
    const levels = [breakout('160'), stop('135'), sell('180')]
    return [since(8 * HOUR, levels, { anchor: '150', waitForEntry: true })]
  }

  test.each([
    ['followed', 'away'],
    ['missed', 'pending'],
  ])('so after %s the Stop that fell later is %s', async (outcome, status) => {
    const app = await startWithHistory(night())
    await pass(2)
    await follow(app, outcome)
    await pass(2)
    expect(app.cycle().levels[1].status).toBe(status)
  })

  test('also if the app was open through both', async () => {
    const prices = [150, 159.8, 128, 150]
    net.standIn.path = (_, time) => prices[Math.floor((time - NOW) / (10 * MINUTE))] ?? 150
    const app = await startWithHistory([
      since(HOUR, [breakout('160'), stop('135')], { anchor: '150', waitForEntry: true }),
    ])
    await pass(40 * 60)
    await follow(app)
    await pass(15)
    expect(app.cycle().levels[1].status).toBe('away')
  })

  test('also if it is answered before its history comes', async () => {
    const release = holdCharts()
    const app = await startWithHistory(night())
    await pass(2)
    await follow(app)
    release()
    await pass(2)
    expect([app.cycle().enteredAt, app.cycle().levels[1].status]).toEqual([
      iso(NOW - 5 * HOUR),
      'away',
    ])
  })

  test.each([
    ['in that visit', 0],
    ['at the next visit', 3 * HOUR],
  ])(
    'also if only the five-minute points show it, after an hourly chart and the answer, %s',
    async (_, absence) => {
      const [nearAt, fallAt] = [NOW - 10 * HOUR + 6 * MINUTE, NOW - 8 * HOUR + 6 * MINUTE]
      net.standIn.path = (_, time) => ({ [nearAt]: 145.2, [fallAt]: 161 })[time] ?? 150
      forCharts(({ pathname }) => (pathname.endsWith('range') ? 'ok' : 'drop'))
      const app = await startWithHistory([
        since(25 * HOUR, [buy('145'), sell('160')], { anchor: '150', waitForEntry: true }),
      ])
      await pass(2)
      await follow(app)
      expect([app.cycle().checkedTo, app.cycle().levels[1].status]).toEqual([
        iso(NOW - 4 * MINUTE),
        'pending',
      ])
      net.standIn.mode = 'ok'
      if (absence) await leave(app, absence)
      await pass(130)
      expect([app.cycle().enteredAt, app.cycle().levels[1].status]).toEqual([iso(nearAt), 'away'])
    },
  )

  test('and not at an older one that a later one has replaced, though a chart shows it again', async () => {
    const app = await startWithHistory(night())
    await pass(2)
    net.standIn.path = (_, time) =>
      time > NOW + 3 * HOUR ? 159.5 : time > NOW ? 150 : time > NOW - 4 * HOUR ? 128 : 150
    await leave(app, 4 * HOUR)
    await pass(2)
    await follow(app)
    await pass(70)
    const { cycle } = await startWithHistory(null)
    await pass(70)
    expect([cycle().enteredAt > iso(NOW + 3 * HOUR), cycle().levels[1].status]).toEqual([
      true,
      'pending',
    ])
  })
})

test('a picture that cannot be fetched says why', async () => {
  navigator.onLine = false
  const { away, journal } = await startWithHistory([since(8 * HOUR)])
  await pass(2)
  expect(away.placeholderOf(journal.find('BTC'))).toBe(
    'Price history could not be fetched: this device is offline.',
  )
})

describe('a check is due', () => {
  test('when the provider’s time skips ahead, though replies kept coming', async () => {
    net.standIn.quoteLagMs = 4 * MINUTE
    await startWithHistory([since(HOUR)])
    await pass(2)
    net.standIn.quoteLagMs = -2 * MINUTE
    await pass(62)
    expect(chartsAskedFor()).toHaveLength(2)
  })

  test('after five minutes in which every quote arrived stale', async () => {
    net.standIn.quoteLagMs = 7 * MINUTE
    await startWithHistory([since(HOUR)])
    await pass(4 * 60)
    expect(chartsAskedFor()).toHaveLength(1)
    await pass(3 * 60)
    expect(chartsAskedFor()).toHaveLength(2)
  })

  test('when the checked time moves back', async () => {
    const { journal, asset } = await startWithHistory([since(8 * HOUR)])
    await pass(2)
    await journal.observe([[asset(), checkedTo(HOUR)]])
    await pass(2)
    expect(chartsAskedFor()).toHaveLength(2)
  })
})

describe('a hole', () => {
  test('that a decision was taken back in is checked again from its start', () => {
    const hole = { from: iso(NOW - 9 * HOUR), to: iso(NOW - 2 * HOUR) }
    const cycle = { ...since(DAY).cycle, checkedTo: iso(NOW), holes: [hole] }
    expect(checkAgainFrom(cycle, iso(NOW - 3 * HOUR))).toMatchObject({
      checkedTo: hole.from,
      holes: [],
    })
  })

  test.each([
    ['days 2 to 8', 9, /^No prices for Dec 27, 2026 to Jan 2\. The rest/],
    ['all but its end', 11, /^No prices for Dec 26, 2026 to Jan 2\. The rest/],
  ])(
    'over %s is named, not asked for again, and closed by a chart that covers it',
    async (_, daysAgo, text) => {
      net.standIn.holes = [{ from: NOW - daysAgo * DAY, to: NOW - 3 * DAY }]
      spike(5 * DAY, 48000)
      const app = await startWithHistory([since(10 * DAY)])
      await pass(200)
      net.standIn.holes = []
      await leave(app, HOUR)
      await pass(200)
      expect([app.isChecked(), app.away.summary]).toEqual([false, expect.stringMatching(text)])
      expect(kinds().filter((kind) => kind === 'range')).toHaveLength(1)

      const { show, level, cycle } = await startWithHistory(null)
      show('BTC')
      await pass(70)
      expect([level(), cycle().holes]).toEqual(['away', []])
    },
  )

  test('of 7 hours in the last day is named, at the next visit too', async () => {
    net.standIn.holes = [{ from: NOW - 10 * HOUR, to: NOW - 3 * HOUR }]
    const app = await startWithHistory([checkedTo(12 * HOUR)(since(7 * DAY))])
    for (const visit of [1, 2]) {
      await pass(5)
      expect([visit, app.awayText()]).toEqual([visit, expect.stringMatching(/^No prices for /)])
      await leave(app, HOUR)
    }
  })

  test('of 5 hours across the edge of two requests is named', async () => {
    net.standIn.holes = [{ from: NOW - 2.5 * HOUR, to: NOW + 2.5 * HOUR }]
    const app = await startWithHistory([since(8 * HOUR)])
    await pass(5)
    await leave(app, 4 * HOUR)
    await pass(5)
    expect(app.cycle().holes).toEqual([
      { from: iso(NOW - 154 * MINUTE), to: iso(NOW + 151 * MINUTE) },
    ])
  })

  test('is none up to three hours', async () => {
    net.standIn.holes = [{ from: NOW - 124 * HOUR - 4 * MINUTE, to: NOW - 121 * HOUR - 4 * MINUTE }]
    const { isChecked } = await startWithHistory([since(10 * DAY)])
    await pass(2)
    expect(isChecked()).toBe(true)
  })
})

describe('a chart that fails', () => {
  test.each([
    'drop',
    { status: 200, body: { prices: [] } },
    { status: 401, body: { error_code: 10012 } },
  ])('with %j leaves the feed live, says so, and is asked for again', async (mode) => {
    spike(HOUR, 48000)
    forCharts(() => mode)
    const { feed, isChecked, awayText, level, journal } = await startWithHistory([since(8 * HOUR)])
    await pass(30)
    expect([feed.state.status, kinds().length, isChecked()]).toEqual(['live', 2, false])
    expect(awayText()).toMatch(/^Not checked since .*: CoinGecko sent no history$/)
    net.standIn.mode = 'ok'
    await pass(35)
    expect([level(), journal.find('BTC').chartFailedAt]).toEqual(['away', null])
  })

  test('by a rate limit backs the live feed off too', async () => {
    forCharts(() => 'note')
    const { feed, journal } = await startWithHistory([since(8 * HOUR)])
    await pass(59)
    expect([feed.state.status, net.requests.length, journal.find('BTC').chartFailedAt]).toEqual([
      'retrying',
      2,
      null,
    ])
  })

  test('because the app was left is not held against its coin', async () => {
    forCharts(() => 'hang')
    const { device, journal } = await startWithHistory([since(8 * HOUR)])
    await pass(2)
    device.setForeground(false)
    await pass(15)
    expect(journal.find('BTC').chartFailedAt).toBeNull()
  })

  test('to be stored checks nothing, and does not blame CoinGecko', async () => {
    const release = holdCharts()
    const { disk, awayText, cycle } = await startWithHistory([since(8 * HOUR)])
    await pass(2)
    disk.failWrites = true
    release()
    await pass(2)
    expect([cycle().checkedTo, awayText()]).toEqual([
      cycle().armedAt,
      expect.stringMatching(/could not be saved$/),
    ])
  })
})

describe('nothing stops', () => {
  test('after a new cycle starts while its chart is on its way', async () => {
    spike(HOUR, 2800, 'ETH')
    const release = holdCharts()
    const eth = since(2 * HOUR, [buy('2900')], { symbol: 'ETH', anchor: '3000' })
    const { journal, level, cycle } = await startWithHistory([since(20 * HOUR), eth])
    await pass(1)
    const record = journal.find('BTC')
    await journal.startCycle(record.asset, proposeCycle(record, null))
    release()
    await pass(2)
    expect([cycle().checkedTo, level('ETH')]).toEqual([null, 'away'])
  })

  test.each([
    ['the check', (app) => vi.spyOn(app.feed, 'askCoinGecko')],
    ['the live poll', (app) => vi.spyOn(usePrices(app.pinia), 'take')],
  ])('after an error in %s', async (_, spyOn) => {
    const log = vi.spyOn(console, 'error').mockImplementation(() => {})
    const app = await startWithHistory([since(8 * HOUR)])
    await pass(2)
    spyOn(app).mockRejectedValueOnce(new TypeError())
    spike(-5 * MINUTE, 48000)
    await leave(app, 10 * MINUTE)
    await pass(70)
    expect([app.level(), app.feed.state.status, log.mock.calls.length]).toEqual(['away', 'live', 1])
    log.mockRestore()
  })
})

describe('time that was never seen does not count as checked', () => {
  test.each([
    ['an older backup', false],
    ['one that comes while a chart is on its way', true],
  ])('after a restore of %s', async (_, isInFlight) => {
    spike(3 * DAY, 48000)
    const older = since(7 * DAY)
    const release = holdCharts()
    const { journal, level, isChecked } = await startWithHistory([checkedTo(HOUR)(older)])
    if (!isInFlight) release()
    await pass(2)
    await journal.replace('BTC', () => older)
    expect(isChecked()).toBe(false)
    release()
    await pass(2)
    expect([level(), isChecked()]).toEqual(['away', true])
  })

  test('after a restore that lacks a flag of this visit', async () => {
    const { journal, level } = await startWithHistory([since(HOUR)])
    await pass(2)
    const backup = journal.find('BTC')
    spike(-30_000, 48000)
    await pass(70)
    await journal.replace('BTC', () => backup)
    await pass(2)
    expect(level()).toBe('away')
  })

  test.each([24, -24])('after a return with the clock off by %i hours', async (hours) => {
    let error = hours * HOUR
    vi.setSystemTime(NOW + error)
    net.standIn.time = () => Date.now() - error
    spike(27 * HOUR, 48000)
    spike(-2 * HOUR, 47000)
    const app = await startWithHistory([since(30 * HOUR, [buy('49000'), buy('47500')])])
    await pass(15)
    expect([app.cycle().checkedTo, app.cycle().holes, app.level()]).toEqual([
      iso(NOW - 4 * MINUTE),
      [],
      'away',
    ])
    error = 0
    await leave(app, (3 - hours) * HOUR)
    await pass(65)
    expect(app.cycle().levels[1].status).toBe('away')
  })
})

describe('a wrong clock', () => {
  test.each([6, -6])(
    'at arming, of %i hours, neither counts earlier prices nor skips later ones',
    async (hours) => {
      let error = hours * HOUR
      vi.setSystemTime(NOW + error)
      net.standIn.time = () => Date.now() - error
      spike(HOUR, 47000)
      spike(-HOUR, 48500)
      const app = await startWithHistory([draft()])
      await pass(2)
      await app.arm([buy('49000'), buy('48000')])
      error = 0
      await leave(app, (2 - hours) * HOUR)
      await pass(2)
      expect(app.cycle().levels.map(({ reachedAway }) => reachedAway?.price)).toEqual([
        '48500',
        undefined,
      ])
    },
  )

  test('with no price to tell by, is mended by the first fresh one', async () => {
    const app = await startWithHistory([since(-6 * HOUR)])
    await pass(2)
    spike(-HOUR, 48000)
    await leave(app, 2 * HOUR)
    await pass(2)
    expect(app.level()).toBe('away')
  })
})

test('a gap of more than five minutes in an open app is checked', async () => {
  const { level } = await startWithHistory([since(HOUR)])
  await pass(10)
  navigator.onLine = false
  spike(-3 * MINUTE, 48000)
  await pass(400)
  navigator.onLine = true
  await pass(2)
  expect(level()).toBe('away')
})

test(
  'an app that stays open is checked again before a day is over',
  { timeout: 60_000 },
  async () => {
    const { cycle } = await startWithHistory([since(HOUR)])
    await pass(23 * 3600)
    expect([chartsAskedFor().length, Date.now() - Date.parse(cycle().checkedTo) < HOUR]).toEqual([
      2,
      true,
    ])
  },
)

describe('a level that is taken back is checked for the time that it had a decision', () => {
  const give = ({ journal, asset, cycle }, made) =>
    journal.answerLevel(asset(), answer(cycle(), cycle().levels[0], made))

  test.each([5 * HOUR, 5 * DAY])('%i ms ago', async (ago) => {
    spike(ago - HOUR, 48000)
    const plan = since(7 * DAY, [buy('49000'), buy('1')])
    const app = await startWithHistory([decided(plan, ['did_not_apply'], NOW - ago)])
    await pass(62)
    await give(app, null)
    expect(app.cycle().checkedTo).toBe(iso(NOW - ago))
    await pass(2)
    expect(app.level()).toBe('away')
  })

  test('in the session that armed it', async () => {
    const app = await startWithHistory([draft()])
    await pass(2)
    await app.arm([buy('49000'), buy('40000')])
    await pass(2)
    await give(app, choice('did_not_apply'))
    spike(-2 * MINUTE, 48000)
    await pass(240)
    await give(app, null)
    await pass(2)
    expect(app.level()).toBe('away')
  })
})
