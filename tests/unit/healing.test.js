import { describe, expect, test, vi } from 'vitest'
import { net, pass, start, startWithHistory } from '../support/feed.js'
import { useBackup } from '../../src/stores/backup.js'
import { armed, buy, draft, NOW, quote } from '../support/builders.js'

const ETH = { symbol: 'ETH', sortOrder: 2 }
const SOL = { symbol: 'SOL', sortOrder: 3 }
const three = () => [armed([buy('50000')]), armed([buy('2500')], ETH), armed([buy('100')], SOL)]
const UNAVAILABLE = 'Prices unavailable for this asset'
const reply = (body, status = 200) => ({ status, body })

async function tick(price) {
  net.standIn.prices.BTC = price
  await pass(60)
}

async function switchApps({ device }, times, everySec) {
  for (let count = 0; count < times; count++) {
    device.setForeground(false)
    await pass(everySec / 2)
    device.setForeground(true)
    await pass(everySec / 2)
  }
}

describe('an asset with no answer', () => {
  test('left out of one CoinGecko reply keeps its price, and flags on the next', async () => {
    const { level, price } = await start('coinGecko', [armed([buy('49000')]), draft([], ETH)])
    await pass(1)
    delete net.standIn.prices.BTC
    await pass(60)
    expect(price()).toMatchObject({ text: '$51,000.00', origin: 'CoinGecko · 1 min ago' })
    await tick('48000')
    expect(level()).toBe('attention')
  })

  test('is counted and named, and an empty reply stops nothing', async () => {
    net.standIn.mode = reply({})
    const { feed, price } = await start('coinGecko', three())
    await pass(1)
    expect([feed.state.label, price().text]).toEqual(['No prices', UNAVAILABLE])
    net.standIn.mode = 'ok'
    delete net.standIn.prices.ETH
    await pass(60)
    expect(feed.state).toMatchObject({
      label: 'Live · 2 of 3',
      reason: expect.stringMatching(/No price for ETH/),
    })
  })

  test('at Alpha Vantage backs off alone, while the others are asked once a minute', async () => {
    const { feed, level } = await start('alphaVantage', three())
    await pass(5)
    net.standIn.mode = (url) => (url.searchParams.get('from_currency') === 'ETH' ? reply({}) : 'ok')
    const seen = new Set()
    for (let step = 0; step < 120; step++) await pass(5).then(() => seen.add(feed.state.status))
    const gaps = (symbol) => {
      const times = net.requests.filter(({ coin }) => coin === symbol).map(({ at }) => at)
      return times.slice(1).map((time, index) => Math.round((time - times[index]) / 5) * 5)
    }
    expect([[...seen], new Set(gaps('SOL')), gaps('ETH')]).toEqual([
      ['live', 'stale'],
      new Set([60]),
      [60, 15, 30, 60, 120, 240],
    ])
    await tick('49000')
    expect([level(), feed.state.reason]).toEqual([
      'attention',
      expect.stringMatching(/price for ETH\./),
    ])
  })

  test('at Alpha Vantage is a failure of the feed once none answers', async () => {
    const { feed } = await start('alphaVantage', three())
    await pass(5)
    net.standIn.mode = 'drop'
    await pass(60)
    expect(feed.state.status).toBe('retrying')
    net.standIn.mode = 'ok'
    await pass(20)
    expect([
      feed.state.status,
      new Set(net.requests.slice(-3).map(({ coin }) => coin)).size,
    ]).toEqual(['live', 3])
  })

  test('that is not built in is never sent to Alpha Vantage', async () => {
    const { feed, price } = await start('alphaVantage', [draft([], { coinId: 'batcat' })])
    await pass(100)
    expect([net.requests, price().text, feed.state.label]).toEqual([[], UNAVAILABLE, 'No prices'])
  })
})

describe('a wild price', () => {
  test('between two sane ones is not shown, judged or used as an anchor', async () => {
    const { level, price, cycle, arm } = await start('coinGecko', [draft()])
    await pass(1)
    await tick('51.02')
    expect(price().text).toBe('$51,000.00')
    await arm([buy('45000')])
    await tick('51010')
    expect([level(), cycle().anchorPrice, price().text]).toEqual(['pending', '51000', '$51,010.00'])
  })

  test('counts once a later-dated quote agrees', async () => {
    const { level } = await start('coinGecko')
    await pass(1)
    net.standIn.time = () => NOW + 60_000
    await tick('5100')
    await tick('5100')
    expect(level()).toBe('pending')
    net.standIn.time = Date.now
    await tick('5090')
    expect(level()).toBe('attention')
  })

  test.each([
    ['the anchor', { anchor: '51000' }],
    ['the levels', {}],
  ])('that is the very first is held against %s', async (_, options) => {
    net.standIn.prices.BTC = '5'
    const { level, price } = await start('coinGecko', [armed([buy('50000')], options)])
    await pass(1)
    expect(price().text).toMatch(/^No price yet: waiting to confirm/)
    await tick('51000')
    expect([level(), price().text]).toEqual(['pending', '$51,000.00'])
  })

  test('is held against a cached one too, and the feed says why', async () => {
    net.standIn.prices.BTC = '51.02'
    const record = { ...armed([buy('50000')]), quote: quote('51000', { at: NOW - 86_400_000 }) }
    const { level, feed } = await start('coinGecko', [record])
    await pass(1)
    expect([level(), feed.state.status]).toEqual(['pending', 'stale'])
    expect(feed.state.reason).toMatch(/waits for the next to agree/)
  })
})

test('a quote dated before one already seen flags nothing, at arming either', async () => {
  const { level, arm } = await start('coinGecko', [draft()])
  await pass(1)
  net.standIn.time = () => NOW - 30_000
  await tick('49000')
  await arm([buy('50000')])
  await pass(60)
  expect(level()).toBe('pending')
})

test('a quote dated far ahead does not block the ones after it', async () => {
  net.standIn.time = () => NOW + 86_400_000
  const { level } = await start('coinGecko')
  await pass(1)
  net.standIn.time = Date.now
  await tick('49000')
  expect(level()).toBe('attention')
})

describe('switching apps', () => {
  test('thirty times under a 429 sends nothing until a minute is over', async () => {
    net.standIn.mode = 'note'
    const app = await start('coinGecko')
    await switchApps(app, 30, 0.2)
    await switchApps(app, 1, 80)
    expect(net.requests.map(({ at }) => Math.round(at))).toEqual([0, 60])
  })

  test('within 30 s continues the session, and spends none of Alpha Vantage’s day', async () => {
    const app = await start('alphaVantage', three())
    await pass(3)
    await switchApps(app, 5, 4)
    expect([net.requests.length, app.feed.state.status]).toEqual([3, 'live'])
  })
})

test.each([
  ['drop', [0, 15, 45, 56, 71, 101]],
  ['note', [0, 60]],
])('coming back online after "%s" asks at %j', async (mode, times) => {
  net.standIn.mode = mode
  await start('coinGecko')
  await pass(50)
  navigator.onLine = false
  await pass(5)
  navigator.onLine = true
  await pass(55)
  expect(net.requests.map(({ at }) => at)).toEqual(times)
})

test('no price flags while the feed waits out a limit that another request met', async () => {
  const { planning, level, feed } = await start('coinGecko')
  await pass(59)
  net.standIn.prices.BTC = '49000'
  net.standIn.mode = ({ pathname }) =>
    new Promise((resolve) => setTimeout(resolve, 3000, pathname.endsWith('price') ? 'ok' : 'note'))
  planning.searchCoinGecko('moon').catch(() => {})
  await pass(10)
  expect([feed.state.status, level()]).toEqual(['retrying', 'pending'])
})

test('the first reply of another source counts, though it is dated earlier', async () => {
  const { feed, level } = await start('coinGecko')
  await pass(1)
  Object.assign(net.standIn, { prices: { BTC: '49000' }, time: () => Date.now() - 40_000 })
  await feed.saveSource('alphaVantage', 'AVKEY')
  await pass(1)
  expect(level()).toBe('attention')
})

test('keyless requests that keep failing suggest a key, and a refused key gets its own source’s advice', async () => {
  net.standIn.mode = 'drop'
  const { feed } = await start('coinGecko')
  await pass(20)
  expect(feed.state.remedy).toBeUndefined()
  await pass(30)
  expect(feed.state.remedy).toBe('newKey')
  net.standIn.mode = reply({ 'Error Message': 'apikey is invalid' })
  await feed.saveSource('alphaVantage', 'AVKEY')
  await pass(1)
  expect(feed.state.reason).toBe('Alpha Vantage refused the request. Check the key.')
})

test.each(['junk', '7', '[null]', '{"at":1}'])(
  '%s in the budget’s key stops nothing',
  async (junk) => {
    window.localStorage.setItem('coinGeckoRequests', junk)
    const { feed } = await start('coinGecko')
    await pass(1)
    expect(feed.state.status).toBe('live')
  },
)

test('a journal takes 200 assets, and a larger one is priced in parts', async () => {
  const coins = Array.from({ length: 250 }, (_, i) => ({
    symbol: `C${i}`,
    name: 'Coin',
    coinId: `coin-${i}`,
  }))
  Object.assign(net.standIn, {
    coins,
    prices: Object.fromEntries(coins.map(({ symbol }) => [symbol, 5])),
  })
  const { feed, journal } = await start(
    'coinGecko',
    coins.map((coin) => draft([], coin)),
  )
  await pass(2)
  expect(net.requests.map(({ url }) => url.match(/coin-/g).length)).toEqual([100, 100, 50])
  expect(feed.state.label).toBe('Live')
  await expect(journal.addAsset(draft().asset)).rejects.toThrow('takes 200 assets')
})

test.each(['', 'k'.repeat(200)])(
  '200 long ids go in requests of at most 2,000 characters, with the key %.5s',
  async (key) => {
    const coins = Array.from({ length: 200 }, (_, i) => ({
      symbol: `C${i}`,
      name: 'Coin',
      coinId: `a-wrapped-coin-[${i}]`,
    }))
    Object.assign(net.standIn, {
      coins,
      prices: Object.fromEntries(coins.map(({ symbol }) => [symbol, 5])),
    })
    const { feed } = await startWithHistory(
      coins.map((coin) => armed([buy('1')], { ...coin, at: NOW - 2e8 })),
    )
    if (key) await feed.saveSource('coinGecko', key)
    await pass(130)
    expect(feed.state.label).toBe('Live')
    expect(net.requests.filter(({ url }) => url.includes('markets')).length).toBeGreaterThan(1)
    expect(Math.max(...net.requests.map(({ url }) => url.length))).toBeLessThanOrEqual(2000)
  },
)

test('restarts and relaunches share one budget: 5 a minute, or 25 with a key', async () => {
  for (let launch = 0; launch < 4; launch++) {
    const { feed } = await start('coinGecko')
    await pass(1)
    feed.restart()
    await pass(1)
  }
  expect(net.requests).toHaveLength(5)
  const { feed } = await start('coinGecko')
  for (let save = 0; save < 30; save++)
    await feed.saveSource('coinGecko', 'CG-key').then(() => pass(1))
  expect(net.requests).toHaveLength(25)
})

test.each([
  ['alphaVantage', reply({ Information: '25 requests per day' }), /daily limit/],
  ['alphaVantage', reply({ 'Error Message': 'apikey is invalid' }), /Check the key/],
  ['coinGecko', reply({ error_code: 10010 }, 400), /not a paid one/],
  ['coinGecko', reply({ status: { error_code: 10006 } }, 429), /monthly limit/],
])('%s’s %j needs the user', async (source, mode, reason) => {
  net.standIn.mode = mode
  const { feed } = await start(source)
  await pass(1)
  expect(feed.state).toMatchObject({
    remedy: expect.any(String),
    reason: expect.stringMatching(reason),
  })
})

test('a clock six minutes fast needs the user, and one late asset does not', async () => {
  net.standIn.time = () => Date.now() - 360_000
  const { feed } = await start('alphaVantage', three())
  await pass(5)
  expect(feed.state).toMatchObject({
    status: 'stale',
    remedy: expect.any(String),
    reason: expect.stringMatching(/clock/),
  })
  net.standIn.time = () => Date.now() - (net.requests.at(-1).coin === 'ETH' ? 360_000 : 0)
  await pass(60)
  expect(feed.state).toMatchObject({
    remedy: undefined,
    reason: expect.stringMatching(/price for ETH\./),
  })
})

test('a healthy first Alpha Vantage round warms up until it is over', async () => {
  const { feed } = await start('alphaVantage', three())
  const seen = new Set()
  for (let step = 0; step < 40; step++) await pass(0.1).then(() => seen.add(feed.state.status))
  expect([...seen]).toEqual(['warming', 'live'])
})

test('a price shows the digits that tell it from a level, and is not current offline', async () => {
  net.standIn.prices.BTC = '49000.004'
  const { price, level } = await start('coinGecko', [armed([buy('49000')])])
  await pass(1)
  expect([price().text, price().isLive, level()]).toEqual(['$49,000.004', true, 'pending'])
  navigator.onLine = false
  await pass(1)
  expect(price().isLive).toBe(false)
})

test('a price alone, or a closer one, is written every 15 minutes, and when the app is left', async () => {
  net.standIn.path = (_, time) => 50200 - (time - NOW) / 60_000
  const { disk, device } = await start('coinGecko', [armed([buy('50000')], { anchor: '52000' })])
  const writes = vi.spyOn(disk.values, 'set')
  await pass(59 * 60 + 1)
  expect(writes).toHaveBeenCalledTimes(4)
  device.setForeground(false)
  await pass(0)
  expect(writes).toHaveBeenCalledTimes(5)
  expect(disk.values.get('asset-BTC')).toMatchObject({
    revision: 1,
    closest: { 'id-BTC.1.1': { price: '50141' } },
    quote: { fetchedAt: '2027-01-05T15:03:00.000Z' },
  })
})

test('a journal that vanishes is kept, stops the feed, and is stored again on request', async () => {
  const { disk, journal, settings, feed, level } = await start('coinGecko')
  await pass(1)
  disk.values.clear()
  await pass(60)
  expect([journal.lost, settings.lost, feed.state.remedy]).toEqual([['BTC'], true, 'retry'])
  await tick('49000')
  expect(disk.values.size).toBe(0)
  await journal.storeAgain()
  await pass(1)
  expect([journal.lost, level(), feed.state.status]).toEqual([[], 'attention', 'live'])
})

test('a restore asks for prices once, at its end', async () => {
  const { pinia } = await start('coinGecko', [])
  const backup = useBackup(pinia)
  const records = ['BTC', 'ETH', 'SOL'].map((symbol) => armed([buy('1')], { symbol }))
  await backup.restore({ createdAt: '', records }, records.map(backup.pair), () => pass(1))
  await pass(1)
  expect(net.requests.map(({ url }) => new URL(url).searchParams.get('ids'))).toEqual([
    'bitcoin,ethereum,solana',
  ])
})

describe('a search', () => {
  test('shares the budget, and leaves the live price its request', async () => {
    const { planning } = await start('coinGecko')
    await pass(30)
    for (let count = 0; count < 4; count++) await planning.searchCoinGecko('moon')
    await expect(planning.searchCoinGecko('moon')).rejects.toThrow('Try again in 61 s')
    await pass(32)
    expect(net.requests.at(-1)).toMatchObject({ url: expect.stringContaining('/price'), at: 61 })
  })

  test('makes a new asset’s price wait, which says for how long', async () => {
    const { planning, price } = await start('coinGecko')
    await pass(10)
    for (let count = 0; count < 4; count++) await planning.searchCoinGecko('moon')
    await planning.addAsset(draft([], ETH).asset, 'USD')
    await pass(1)
    expect(price('ETH').text).toBe('No price yet: next request in 50 s')
  })

  test('goes out while the browser says offline, and blames that only if it fails', async () => {
    navigator.onLine = false
    const { planning } = await start('coinGecko')
    await pass(1)
    await expect(planning.searchCoinGecko('moon')).rejects.toThrow('This device is offline.')
    net.worksOffline = true
    expect(await planning.searchCoinGecko('moon')).toMatchObject([{ symbol: 'MOON' }])
  })

  test('that meets a rate limit backs the feed off', async () => {
    const { planning, feed } = await start('coinGecko')
    await pass(1)
    net.standIn.mode = 'note'
    await expect(planning.searchCoinGecko('moon')).rejects.toThrow(/limit was reached/)
    await pass(1)
    expect([feed.state.status, feed.nextTrySec]).toEqual(['retrying', 59])
  })
})

test('a journal that vanishes is noticed with no prices too, and one that falls behind on return', async () => {
  navigator.onLine = false
  const app = await start('coinGecko', [{ ...draft(), revision: 5 }, draft([], ETH)])
  await pass(1)
  app.disk.values.delete('asset-ETH')
  app.disk.values.set('asset-BTC', draft())
  await pass(61)
  expect(app.journal.lost).toEqual(['ETH'])
  await switchApps(app, 1, 2)
  expect(app.journal.lost).toEqual(['BTC', 'ETH'])
})
