import { describe, expect, test } from 'vitest'
import { net, pass, startWithHistory } from '../support/feed.js'
import { searchCoins } from '../../src/helpers/market/coins.js'
import { layOutPicture } from '../../src/helpers/market/picture.js'
import { applyDayRange, applyPoints, cleanPoints } from '../../src/helpers/market/points.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { armed, breakout, buy, choice, decided, NOW, sell, stop } from '../support/builders.js'

const iso = (time) => new Date(time).toISOString()
const kinds = () => net.requests.map(({ url }) => new URL(url).pathname.split('/').pop())
const since = (ms, levels = [buy('49000')], more) =>
  armed(levels, { at: NOW - ms, anchor: '51000', ...more })
const spike = (ago, price, symbol = 'BTC') =>
  net.standIn.spikes.push({ symbol, time: NOW - ago, price })

/** Ten assets at 100. The last two have a level within 0.5% of that. */
function ten(ago) {
  net.standIn.limited = true
  return searchCoins('')
    .slice(0, 10)
    .map(({ symbol }, sortOrder) => {
      net.standIn.prices[symbol] = '100'
      return since(ago, [buy(sortOrder < 8 ? `${80 + sortOrder}` : '99.7')], { symbol, sortOrder })
    })
}

describe('points', () => {
  const apply = (record, points, more) =>
    applyPoints(
      record.cycle,
      { points, source: 'CoinGecko', from: NOW - DAY, settles: NOW, ...more },
      NOW,
    )

  test('mark each kind at the first that reaches it, and none from before arming', () => {
    const record = since(HOUR, [buy('90'), stop('80'), sell('110'), breakout('120')])
    const points = [
      [NOW - 2 * HOUR, 200],
      ...[100, 90, 85, 110, 79.99].map((price, i) => [NOW - (50 - i) * MINUTE, price]),
    ]
    const { levels, checkedTo } = apply(record, points)
    expect(levels.map(({ status, reachedAway }) => [status, reachedAway?.price])).toEqual([
      ['away', '90'],
      ['away', '79.99'],
      ['away', '110'],
      ['pending', undefined],
    ])
    expect(levels[0]).toMatchObject({
      attentionAt: null,
      reachedAway: { source: 'CoinGecko', providerTime: iso(NOW - 49 * MINUTE) },
    })
    expect(checkedTo).toBe(iso(NOW - 46 * MINUTE))
  })

  test('are compared exactly, past what a float can tell apart', () => {
    const record = since(HOUR, [buy('89.999999999999999999')])
    expect(apply(record, [[NOW, 90]]).levels[0].status).toBe('pending')
  })

  test('move checkedTo over no hole, and an empty list not at all', () => {
    expect(apply(since(3 * DAY), [[NOW, 51000]]).checkedTo).toBe(iso(NOW - 3 * DAY))
    expect(apply(since(HOUR), []).checkedTo).toBe(iso(NOW - HOUR))
  })

  test.each([
    [
      [100, 20, 101, 102],
      [100, 101, 102],
    ],
    [
      [0.1, 100, 101],
      [100, 101],
    ],
    [
      [100, 101, 505],
      [100, 101],
    ],
    [
      [100, 19, 18, 100, 101],
      [19, 18, 100, 101],
    ],
    [[0.1], []],
    [[99], [99]],
  ])('%j are cleaned to %j, in order of time', (prices, kept) => {
    const shuffled = prices.map((price, time) => [time, price]).reverse()
    expect(cleanPoints(shuffled, 100).map(([, price]) => price)).toEqual(kept)
  })

  test.each([
    [buy('99.49'), true],
    [buy('99.5'), false],
    [sell('110.56'), true],
    [sell('110.55'), false],
    [buy('200'), false],
  ])('a day from 100 to 110 rules out %o: %s', (level, isOut) => {
    const { cycle } = since(HOUR, [level])
    expect(applyDayRange(cycle, { low: '100', high: '110', time: NOW }, NOW) !== cycle).toBe(isOut)
  })
})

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

  test('a level that the first live price flags is left as it is', async () => {
    net.standIn.prices.BTC = '48000'
    const { cycle } = await startWithHistory([since(8 * HOUR, [buy('49000'), buy('1')])])
    await pass(2)
    expect(kinds()).toEqual(['price', 'market_chart'])
    expect(cycle().levels[0]).toMatchObject({ status: 'attention', reachedAway: null })
  })

  test('ten assets, two near a level, take four requests after eight hours', async () => {
    const { journal, checked } = await startWithHistory(ten(8 * HOUR))
    await pass(0.1)
    expect(kinds()).toEqual(['price', 'markets', 'market_chart', 'market_chart'])
    expect(journal.records.map(({ asset }) => checked(asset.symbol).state)).toEqual(
      Array(10).fill('checked'),
    )
  })

  test('after three weeks the nearest go first, with no 429 and no late price', async () => {
    const { journal, checked } = await startWithHistory(ten(21 * DAY))
    await pass(1)
    expect(checked()).toEqual({ state: 'checking', text: 'Checking…' })
    await pass(300)
    expect(net.requests[1].url).toContain('/chainlink/market_chart/range')
    expect(journal.records.map(({ asset }) => checked(asset.symbol).state)).toEqual(
      Array(10).fill('checked'),
    )
    const live = net.requests.filter(({ url }) => url.includes('/price'))
    expect([net.standIn.refused, live.map(({ at }) => at)]).toEqual([
      0,
      [0, 60, 120, 180, 240, 300],
    ])
  })

  test('of two levels that show the same distance, the nearer goes first', async () => {
    Object.assign(net.standIn.prices, { BTC: '100', ETH: '100' })
    const near = (symbol, price, sortOrder) =>
      since(21 * DAY, [buy(price)], { symbol, sortOrder, anchor: '100' })
    await startWithHistory([near('BTC', '98.97', 1), near('ETH', '99.03', 2)])
    await pass(1)
    expect(net.requests[1].url).toContain('/ethereum/market_chart/range')
  })

  test('the asset on screen goes before the rest, with its picture', async () => {
    const { away, asset, checked } = await startWithHistory(ten(21 * DAY))
    await pass(1)
    away.shownId = asset().id
    await pass(62)
    expect(checked().state).toBe('checked')
    expect(away.series[asset().id].points.length).toBeGreaterThan(20 * 24 + 280)
  })

  test('two years are checked 90 days at a time, as far back as the source goes', async () => {
    spike(300 * DAY, 48000)
    const { cycle, checked, feed } = await startWithHistory([
      since(730 * DAY, [buy('49000'), buy('1')]),
    ])
    await pass(130)
    expect(kinds().filter((kind) => kind === 'range')).toHaveLength(5)
    expect([cycle().levels[0].status, checked().state, feed.state.status]).toEqual([
      'away',
      'checked',
      'live',
    ])
  })

  test.each([
    'drop',
    { status: 200, body: { prices: [] } },
    { status: 401, body: { error_code: 10012 } },
  ])('history that answers %j leaves the feed live, says so, and is asked again', async (mode) => {
    spike(HOUR, 48000)
    net.standIn.mode = (url) => (url.pathname.includes('market_chart') ? mode : 'ok')
    const { feed, checked, level } = await startWithHistory([since(8 * HOUR)])
    await pass(30)
    expect([feed.state.status, kinds().length]).toEqual(['live', 2])
    expect(checked()).toEqual({ state: 'unchecked', text: expect.stringMatching(/no history/) })
    net.standIn.mode = 'ok'
    await pass(35)
    expect(level()).toBe('away')
  })

  test('a rate limit on history backs the live feed off too', async () => {
    net.standIn.mode = (url) => (url.pathname.includes('market_chart') ? 'note' : 'ok')
    const { feed } = await startWithHistory([since(8 * HOUR)])
    await pass(59)
    expect([feed.state.status, net.requests.length]).toEqual(['retrying', 2])
  })

  test('with Alpha Vantage nothing goes to CoinGecko, and the app says so', async () => {
    const { checked, away, asset } = await startWithHistory([since(8 * HOUR)], 'alphaVantage')
    away.shownId = asset().id
    await pass(100)
    expect(new Set(kinds())).toEqual(new Set(['query']))
    expect(checked().text).toBe('Time away is not checked with Alpha Vantage.')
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

test('a level that is taken back is checked for the time that it had a decision', async () => {
  spike(HOUR, 48000)
  const record = decided(since(8 * HOUR, [buy('49000'), buy('1')]), [choice('did_not_apply')])
  const { journal, asset, cycle, level } = await startWithHistory([record])
  await pass(2)
  await journal.takeBack(asset(), cycle().levels[0])
  await pass(2)
  expect(level()).toBe('away')
})

test('the picture keeps a lone spike, and leaves out a level that would flatten it', () => {
  const points = Array.from({ length: 2200 }, (_, index) => [
    index,
    index === 777 ? 90 : 100 + (index % 5),
  ])
  const { levels } = armed([sell('1000'), sell('106'), buy('91')]).cycle
  const { lines, low, high, leftOut, path } = layOutPicture(points, levels)
  expect([low, high, leftOut, lines.map(({ level }) => level.price)]).toEqual([
    90,
    104,
    1,
    ['106', '91'],
  ])
  expect(path.split(' ').length).toBeLessThan(250)
})
