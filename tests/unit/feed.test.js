import { beforeEach, describe, expect, test, vi } from 'vitest'
import { net, pass, start } from '../support/feed.js'
import { findCoin } from '../../src/helpers/market/coins.js'
import { armed, buy, draft, NOW, quote } from '../support/builders.js'

const SOURCES = ['coinGecko', 'alphaVantage']
const KEYS = { coinGecko: '', alphaVantage: 'AVKEY' }
const ETH = { symbol: 'ETH', sortOrder: 2 }
const SOL = { symbol: 'SOL', sortOrder: 3 }

let standIn, requests
beforeEach(() => void ({ standIn, requests } = net))

describe.each(SOURCES)('with %s', (source) => {
  test('a cached quote is shown during warm-up and never judged', async () => {
    standIn.mode = 'hang'
    const record = { ...armed([buy('50000')]), quote: quote('49000') }
    const { feed, level } = await start(source, [record])
    await pass(5)
    expect(feed.state.status).toBe('warming')
    expect(feed.priceOf(record.asset)).toMatchObject({
      quote: { price: '49000' },
      freshPrice: null,
    })
    expect(level()).toBe('pending')
  })

  test('the first good reply ends warm-up and is judged', async () => {
    standIn.prices.BTC = '50000'
    const { feed, level } = await start(source)
    await pass(0)
    expect([feed.state.status, level()]).toEqual(['live', 'attention'])
  })

  test('it polls every 60 s in the foreground only, and a return warms up again', async () => {
    const { feed, device } = await start(source)
    await pass(130)
    device.setForeground(false)
    await pass(600)
    standIn.mode = 'hang'
    device.setForeground(true)
    await pass(0)
    expect(requests.map(({ at }) => at)).toEqual([0, 60, 120, 730])
    expect(feed.state.status).toBe('warming')
  })

  test.each(['note', 'drop'])('"%s" backs off, and a good round resets that', async (mode) => {
    standIn.mode = mode
    const { feed } = await start(source)
    // CoinGecko's rate limit is waited out for at least a minute.
    const [first, second] = source === 'coinGecko' && mode === 'note' ? [60, 60] : [15, 30]
    await pass(955 + first + second)
    expect([feed.state.status, feed.nextTrySec]).toEqual(['retrying', 65])
    standIn.mode = 'ok'
    await pass(66)
    expect(feed.state.status).toBe('live')
    standIn.mode = mode
    await pass(65 + first)
    const gaps = requests.slice(1).map(({ at }, index) => at - requests[index].at)
    expect(gaps).toEqual([first, second, 60, 120, 240, 300, 300, 60, first])
  })

  test('a request that hangs fails after 10 s', async () => {
    standIn.mode = 'hang'
    const { feed } = await start(source)
    await pass(9.9)
    expect(feed.state.status).toBe('warming')
    await pass(0.2)
    expect(feed.state.status).toBe('retrying')
  })

  test('a bad quote spares the others, and a round of only bad ones fails', async () => {
    standIn.prices = { BTC: '0', ETH: '2000' }
    const { feed, level } = await start(source, [armed([buy('50000')]), armed([buy('2500')], ETH)])
    await pass(5)
    expect([feed.state.label, level(), level('ETH')]).toEqual([
      'Live · 1 of 2',
      'pending',
      'attention',
    ])
    standIn.prices.ETH = '0'
    await pass(60)
    expect(feed.state.status).toBe('retrying')
  })

  test('an asset that the source has no price for is asked for again', async () => {
    standIn.prices = {}
    const { feed, price } = await start(source)
    await pass(50)
    expect([feed.state.status, price().text]).toEqual(['none', 'Prices unavailable for this asset'])
    standIn.prices = { BTC: '51000' }
    await pass(860)
    expect([requests[1].at, feed.state.status]).toEqual([source === 'coinGecko' ? 60 : 900, 'live'])
  })

  test('nothing is requested without assets, and a new one is fetched at once', async () => {
    const { feed, journal } = await start(source, [])
    await pass(70)
    expect([requests.length, feed.state.status]).toEqual([0, 'none'])
    await journal.addAsset({ ...findCoin('ETH'), quoteCurrency: 'EUR', holdings: '0' })
    await pass(0)
    expect(journal.find('ETH').quote).toMatchObject({ price: '3000', quote: 'EUR' })
  })

  test('freshness lapses with the clock, and a late quote never becomes fresh', async () => {
    standIn.time = () => NOW - 280_000
    const { feed } = await start(source)
    await pass(19)
    expect(feed.state.status).toBe('live')
    await pass(2)
    expect(feed.state.status).toBe('stale')
    await pass(40)
    standIn.mode = 'hang'
    vi.setSystemTime(NOW - 280_000)
    await pass(1)
    expect(feed.state.status).toBe('stale')
  })

  test.each([3600, -3600])(
    'a clock that jumps %i s flags nothing, asks again and keeps polling',
    async (s) => {
      const { feed, level, arm } = await start(source, [draft()])
      await pass(1)
      vi.setSystemTime(Date.now() + s * 1000)
      standIn.time = () => Date.now() - s * 1000
      await arm([buy('60000')])
      await pass(60)
      expect([feed.state.status, level(), requests.length]).toEqual(['stale', 'pending', 3])
    },
  )

  test('arming judges by the fresh quote, unless the feed is retrying or offline', async () => {
    const live = await start(source, [draft()])
    await pass(2)
    await live.arm([buy('60000')])
    expect([live.level(), live.cycle().anchorPrice]).toEqual(['attention', '51000'])

    for (const fault of [() => (standIn.mode = 'drop'), () => (navigator.onLine = false)]) {
      standIn.mode = 'ok'
      const app = await start(source, [draft()])
      await pass(2)
      fault()
      await pass(61)
      await app.arm([buy('60000')])
      expect(app.level()).toBe('pending')
    }
  })

  test('it goes offline and comes back with no event from the system', async () => {
    const { feed, level } = await start(source)
    await pass(2)
    navigator.onLine = false
    standIn.prices.BTC = '49000'
    await pass(200)
    expect([feed.state.status, level()]).toEqual(['offline', 'pending'])
    navigator.onLine = true
    await pass(1)
    expect([feed.state.status, level()]).toEqual(['live', 'attention'])
  })

  test('a browser that says offline while requests work has its prices judged', async () => {
    navigator.onLine = false
    net.worksOffline = true
    const { feed, level, price } = await start(source)
    await pass(2)
    expect([feed.state.status, price().isLive]).toEqual(['live', true])
    standIn.prices.BTC = '49000'
    await pass(60)
    expect(level()).toBe('attention')

    navigator.onLine = true
    await pass(1)
    navigator.onLine = net.worksOffline = false
    await pass(1)
    expect(feed.state.status).toBe('offline')
  })

  test('a reply that was on its way as the connection went does not end Offline', async () => {
    standIn.mode = () => new Promise((resolve) => setTimeout(resolve, 3000, 'ok'))
    const { feed } = await start(source)
    await pass(1)
    navigator.onLine = false
    await pass(70)
    expect(feed.state.status).toBe('offline')
  })

  test('a reply that lands after its asset was removed does not bring it back', async () => {
    standIn.mode = () => new Promise((resolve) => setTimeout(resolve, 3000, 'ok'))
    const { journal, disk } = await start(source)
    await pass(1)
    await journal.removeAsset('BTC')
    await pass(5)
    expect([requests.length, journal.records, [...disk.values.keys()]]).toEqual([
      1,
      [],
      ['settings'],
    ])
  })

  test('a reply that lands after the source was changed is dropped', async () => {
    standIn.prices.BTC = '49000'
    standIn.mode = () => new Promise((resolve) => setTimeout(resolve, 3000, 'ok'))
    const { feed, level } = await start(source)
    await pass(1)
    standIn.mode = 'hang'
    const other = SOURCES.find((one) => one !== source)
    await feed.saveSource(other, KEYS[other])
    await pass(5)
    expect([feed.state.status, level(), requests.length]).toEqual(['warming', 'pending', 2])
  })

  test('a reply that lands just before the app is left still flags its level', async () => {
    standIn.prices.BTC = '49000'
    standIn.mode = () => new Promise((resolve) => setTimeout(resolve, 1000, 'ok'))
    const { device, level } = await start(source)
    navigator.locks.request('busy', () => new Promise((resolve) => setTimeout(resolve, 3000)))
    await pass(2)
    device.setForeground(false)
    await pass(2)
    expect(level()).toBe('attention')
  })

  test('a flag that cannot be stored is not shown, and the feed says so', async () => {
    const { feed, level, disk } = await start(source)
    await pass(2)
    disk.failWrites = true
    standIn.prices.BTC = '49000'
    await pass(60)
    expect([level(), feed.state.reason]).toEqual(['pending', expect.stringMatching(/^Not saved/)])
    disk.failWrites = false
    await pass(15)
    expect([level(), feed.state.status]).toEqual(['attention', 'live'])
  })

  test('a mere price update leaves the revision, and a flag raises it', async () => {
    const { journal } = await start(source, [armed([buy('50000')], { anchor: '51000' })])
    await pass(61)
    expect(journal.find('BTC').revision).toBe(1)
    standIn.prices.BTC = '49000'
    await pass(60)
    expect(journal.find('BTC').revision).toBe(2)
  })
})

test('CoinGecko gets one request for every asset, by id, with a key only if one is set', async () => {
  const { feed } = await start('coinGecko', [draft(), draft([], { ...ETH, quoteCurrency: 'EUR' })])
  await pass(1)
  await feed.saveSource('coinGecko', 'CG-a&b')
  await pass(1)
  const url =
    'https://api.coingecko.com/api/v3/simple/price?ids=bitcoin,ethereum&vs_currencies=usd,eur&include_last_updated_at=true&precision=full'
  expect(requests.map((request) => request.url)).toEqual([url, `${url}&x_cg_demo_api_key=CG-a%26b`])
})

test('Alpha Vantage is asked in turn, armed assets first, and one that failed goes to the back', async () => {
  standIn.mode = (url) => (url.searchParams.get('from_currency') === 'BTC' ? 'note' : 'ok')
  await start('alphaVantage', [draft(), armed([buy('1')], ETH), draft([], SOL)])
  await pass(10)
  standIn.mode = 'ok'
  await pass(10)
  expect(requests[0].url).toBe(
    'https://www.alphavantage.co/query?function=CURRENCY_EXCHANGE_RATE&from_currency=ETH&to_currency=USD&apikey=AVKEY',
  )
  expect(requests.map(({ coin, at }) => `${coin} ${at}`)).toEqual([
    'ETH 0',
    'BTC 1.1',
    'SOL 17',
    'BTC 18.1',
  ])
})

test('Alpha Vantage’s pace holds across sessions', async () => {
  const { feed } = await start('alphaVantage')
  await pass(0.1)
  await feed.saveSource('alphaVantage', 'AVKEY')
  await pass(5)
  expect(requests.map(({ at }) => at)).toEqual([0, 1.1])
})
