import { describe, expect, test, vi } from 'vitest'
import { net, pass, startWithHistory } from '../support/feed.js'
import { searchCoins } from '../../src/helpers/market/coins.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { useCharts } from '../../src/stores/charts.js'
import { answer, armed, buy, choice, decided, draft, NOW, sell, stop } from '../support/builders.js'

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
const SYMBOLS = searchCoins('')
  .slice(0, 10)
  .map(({ symbol }) => symbol)

/** Ten assets at 100.25, each with a Buy at 90, under the keyless limit. */
function ten(ago) {
  net.standIn.limited = true
  return SYMBOLS.map((symbol, sortOrder) => {
    net.standIn.prices[symbol] = '100.25'
    return since(ago, [buy('90')], { symbol, sortOrder, anchor: '100' })
  })
}

async function leave({ device }, ms) {
  device.setForeground(false)
  await pass(1)
  vi.setSystemTime(Date.now() + ms)
  device.setForeground(true)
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
      expect([status, flaggedBy.providerTime]).toEqual(['attention', iso(NOW)])
      expect(Date.parse(reachedAway.providerTime) - (NOW - ago)).toBeLessThan(
        ago < DAY ? 5 * MINUTE : HOUR,
      )
    },
  )

  test('ten assets armed last week are checked by one request, which marks five', async () => {
    const crossed = SYMBOLS.slice(5)
    for (const symbol of crossed) spike(3 * HOUR, 89.12, symbol)
    net.standIn.mode = ({ pathname }) => (pathname.includes('chart') ? 'hang' : 'ok')
    const { away, level } = await startWithHistory(ten(7 * DAY).map(checkedTo(8 * HOUR)))
    await pass(0.1)
    expect(SYMBOLS.filter((symbol) => level(symbol) === 'away')).toEqual(crossed)
    expect(away.summary).toMatch(/^Prices checked up to \d/)
    expect(kinds()).toEqual(['price', 'markets', 'market_chart'])
  })

  test('with nothing crossed, no chart is asked for', async () => {
    await startWithHistory(ten(7 * DAY).map(checkedTo(8 * HOUR)))
    await pass(100)
    expect(kinds()).toEqual(['price', 'markets', 'price'])
  })

  test('a mark gets its time in a later session, if this one ends first', async () => {
    spike(3 * HOUR, 48000)
    net.standIn.mode = ({ pathname }) => (pathname.includes('chart') ? 'drop' : 'ok')
    const first = await startWithHistory([checkedTo(8 * HOUR)(since(7 * DAY))])
    await pass(1)
    expect([first.cycle().levels[0].reachedAway.fromRange, first.isChecked()]).toEqual([true, true])
    net.standIn.mode = 'ok'
    vi.setSystemTime(NOW + HOUR)
    const { cycle } = await startWithHistory(null)
    await pass(1)
    expect(cycle().levels[0].reachedAway).toEqual({
      price: '48000',
      source: 'CoinGecko',
      providerTime: iso(NOW - 3 * HOUR),
    })
    expect(cycle().gaps).toEqual([])
  })

  test('a crossing that the range’s rounding hides is close at once, and then marked', async () => {
    net.standIn.prices.BTC = '1.4'
    spike(3 * HOUR, 1.241)
    const { level } = await startWithHistory([
      checkedTo(8 * HOUR)(since(7 * DAY, [buy('1.243')], { anchor: '1.4' })),
    ])
    await pass(1)
    expect(level()).toBe('away')
  })

  test('three weeks take eleven requests and say how long, with no 429 and no late price', async () => {
    const { away } = await startWithHistory(ten(21 * DAY))
    await pass(2)
    expect(away.summary).toBe('Checked 2 of 10 · about 3 min, or at once with a free key')
    await pass(123)
    expect(away.summary).toMatch(/^Checked 8 of 10 · 5\d s/)
    await pass(60)
    expect(away.summary).toMatch(/^Prices checked/)
    const live = net.requests.filter(({ url }) => url.includes('/price')).map(({ at }) => at)
    expect([net.standIn.refused, live, net.requests.length - live.length]).toEqual([
      0,
      [0, 60, 120, 180],
      11,
    ])
  })

  test('three weeks are checked in five short visits', async () => {
    const app = await startWithHistory(ten(21 * DAY))
    for (let visit = 1; visit < 5; visit++) await pass(45).then(() => leave(app, 3 * HOUR))
    await pass(45)
    expect(app.away.summary).toMatch(/^Prices checked/)
  })

  test('short visits reach every young plan in turn, the longest unchecked first', async () => {
    const records = ten(9 * HOUR)
      .slice(0, 5)
      .map((record, index) =>
        index < 4 ? since(9 * HOUR, [buy('100')], { ...record.asset, anchor: '100.25' }) : record,
      )
    spike(5 * HOUR, 89, 'SOL')
    const app = await startWithHistory(records)
    for (let visit = 1; visit < 3; visit++) await pass(45).then(() => leave(app, HOUR))
    await pass(45)
    expect(app.level('SOL')).toBe('away')
  })

  test('the asset on screen goes before the rest, and its picture costs no request more', async () => {
    const { show, isChecked, asset, pinia } = await startWithHistory(ten(21 * DAY))
    await pass(1)
    show('HYPE')
    await pass(30)
    expect([isChecked('HYPE'), chartsAskedFor()]).toEqual([
      true,
      ['bitcoin', 'ethereum', 'hyperliquid'],
    ])
    expect(useCharts(pinia).series[asset('HYPE').id].points.length).toBeGreaterThan(20 * 24)
  })

  test('a picture that waits for the budget says so', async () => {
    const { show, picture } = await startWithHistory(ten(7 * DAY).map(checkedTo(HOUR)))
    for (const symbol of SYMBOLS.slice(0, 4)) await pass(1).then(() => show(symbol))
    await pass(1)
    expect(picture.placeholder).toMatch(/follows in 5\d s/)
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
      'No prices for Jan 5, 2025 to Jan 6, 2026.',
      'live',
    ])
  })

  test.each([3, 8, 13, 19])('a level crossed during %i minutes away is marked', async (minutes) => {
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
    expect(awayText()).toBe('Time away is not checked with Alpha Vantage.')
  })

  test('an asset with no price is named, and the feed is not blamed', async () => {
    const { away } = await startWithHistory([
      since(HOUR),
      since(HOUR, [buy('1')], { symbol: 'ADA' }),
    ])
    await pass(2)
    expect(away.summary).toMatch(
      /^Checked 1 of 2 · ADA: Not checked since .*: it has no current price\.$/,
    )
  })
})

describe('time that the replies do not cover', () => {
  test.each([
    ['days 2 to 8', 9, /^No prices for Dec 27, 2026 to Jan 2\.$/],
    ['all but its end', 11, /^No prices for Dec 26, 2026 to Jan 2\.$/],
  ])(
    'is named when history lacks %s, and asked about in a later session',
    async (_, daysAgo, text) => {
      net.standIn.holes = [{ from: NOW - daysAgo * DAY, to: NOW - 3 * DAY }]
      spike(5 * DAY, 48000)
      const app = await startWithHistory([since(10 * DAY)])
      await pass(200)
      expect([app.isChecked(), app.away.summary, chartsAskedFor().length]).toEqual([
        false,
        expect.stringMatching(text),
        1,
      ])
      net.standIn.holes = []
      await leave(app, HOUR)
      await pass(2)
      expect([app.level(), app.cycle().gaps]).toEqual(['away', []])
    },
  )

  test('is asked about once in each session, also where it reaches into the last day', async () => {
    net.standIn.holes = [{ from: NOW - 30 * HOUR, to: NOW - 10 * HOUR }]
    net.standIn.mode = ({ pathname }) => (pathname.endsWith('markets') ? 'drop' : 'ok')
    const app = await startWithHistory([since(3 * DAY)])
    await pass(200)
    await leave(app, HOUR)
    await pass(600)
    expect([app.awayText(), chartsAskedFor().length]).toEqual([
      expect.stringMatching(/^No prices for .* today\.$/),
      5,
    ])
  })

  test('is no hole up to three hours', async () => {
    net.standIn.holes = [{ from: NOW - 5 * DAY, to: NOW - 5 * DAY + 111 * MINUTE }]
    const { isChecked } = await startWithHistory([since(10 * DAY)])
    await pass(2)
    expect(isChecked()).toBe(true)
  })

  test('is the end of a range that lags, until it has caught up', async () => {
    net.standIn.historyLagMs = 30 * MINUTE
    spike(10 * MINUTE, 48000)
    const { isChecked, cycle, level } = await startWithHistory([
      checkedTo(8 * HOUR)(since(7 * DAY)),
    ])
    await pass(2)
    expect([isChecked(), cycle().checkedTo]).toEqual([false, iso(NOW - 30 * MINUTE)])
    await pass(30 * 60)
    expect(level()).toBe('away')
  })

  test.each([
    'drop',
    { status: 200, body: { prices: [] } },
    { status: 401, body: { error_code: 10012 } },
  ])('after %j leaves the feed live, says so, and is asked for again', async (mode) => {
    spike(HOUR, 48000)
    net.standIn.mode = (url) => (url.pathname.includes('market_chart') ? mode : 'ok')
    const { feed, isChecked, awayText, level } = await startWithHistory([since(8 * HOUR)])
    await pass(30)
    expect([feed.state.status, kinds().length, isChecked()]).toEqual(['live', 3, false])
    expect(awayText()).toMatch(/^Not checked since .* no history/)
    net.standIn.mode = 'ok'
    await pass(35)
    expect(level()).toBe('away')
  })

  test('after a rate limit backs the live feed off too', async () => {
    net.standIn.mode = (url) => (url.pathname.includes('markets') ? 'note' : 'ok')
    const { feed } = await startWithHistory([since(8 * HOUR)])
    await pass(59)
    expect([feed.state.status, net.requests.length]).toEqual(['retrying', 2])
  })
})

describe('a wrong clock at arming', () => {
  test.each([6, -6])(
    'of %i hours neither counts earlier prices nor skips later ones',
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

test('a long session says that prices have been live since its check', async () => {
  const { away } = await startWithHistory([since(HOUR)])
  await pass(20 * 60)
  expect(away.summary).toMatch(/^Prices checked up to .*, and live since$/)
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

describe('a level that is taken back is checked for the time that it had a decision', () => {
  const give = ({ journal, asset, cycle }, made) =>
    journal.answerLevel(asset(), answer(cycle(), cycle().levels[0], made))

  test('in an earlier session', async () => {
    spike(HOUR, 48000)
    const app = await startWithHistory([
      decided(since(8 * HOUR, [buy('49000'), buy('1')]), ['did_not_apply']),
    ])
    await pass(2)
    await give(app, null)
    await pass(2)
    expect(app.level()).toBe('away')
  })

  test('in the session that armed it', async () => {
    const app = await startWithHistory([draft()])
    await pass(2)
    await app.arm([buy('49000'), buy('40000')])
    await give(app, choice('did_not_apply'))
    spike(-2 * MINUTE, 48000)
    await pass(240)
    await give(app, null)
    await pass(2)
    expect(app.level()).toBe('away')
  })
})
