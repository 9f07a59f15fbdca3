import { describe, expect, test, vi } from 'vitest'
import { net, pass, startWithHistory } from '../support/feed.js'
import { nextStep } from '../../src/helpers/market/away/queue.js'
import { searchCoins } from '../../src/helpers/market/coins.js'
import { HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { armed, charted, NOW, sell, stop } from '../support/builders.js'

const SYMBOLS = searchCoins('')
  .slice(0, 10)
  .map(({ symbol }) => symbol)

/** Plans are armed at 10 PM, and the visits are these many hours later. */
describe.each([
  ['five', [10, 13, 16, 19, 23]],
  ['three', [10, 16, 23]],
])('with ten assets, no key and %s visits of 45 s a day', (_, visits) => {
  /** Each coin is at 100, but for its dips, and has a Stop at 95. Returns LINK's record at night. */
  async function spendDay(dips, linkCurrency = 'USD') {
    Object.assign(net.standIn, { limited: true, quoteLagMs: 3 * MINUTE })
    net.standIn.prices = Object.fromEntries(SYMBOLS.map((symbol) => [symbol, 100]))
    net.standIn.path = (symbol, time) => {
      const [hours, minutes, price] = dips[symbol] ?? []
      const since = time - NOW - hours * HOUR
      return since >= 0 && since < minutes * MINUTE ? price : 100
    }
    let app = await startWithHistory(
      SYMBOLS.map((symbol, sortOrder) => {
        const quoteCurrency = symbol === 'LINK' ? linkCurrency : 'USD'
        return armed([stop('95')], { symbol, sortOrder, quoteCurrency, anchor: '100' })
      }),
    )
    for (const hours of visits) {
      app.device.setForeground(false)
      vi.setSystemTime(NOW + hours * HOUR)
      app = await startWithHistory(null)
      await pass(45)
    }
    expect(net.standIn.refused).toBe(0)
    return app.journal.find('LINK')
  }
  const others = (count, dip) =>
    Object.fromEntries(SYMBOLS.slice(0, count).map((one) => [one, dip]))

  test('three coins that were beyond their levels before arming do not hide a near miss', async () => {
    const { closest } = await spendDay({ ...others(3, [-0.07, 1, 94]), LINK: [2.2, 10, 95.38] })
    expect(Object.values(closest)).toMatchObject([{ price: '95.38' }])
  })

  test('four near misses that a chart has shown do not keep going first', async () => {
    const { closest } = await spendDay({ ...others(4, [1.2, 10, 95.01]), LINK: [2.2, 10, 95.45] })
    expect(Object.values(closest)).toMatchObject([{ price: '95.45' }])
  })

  test('the only asset in EUR has its dip of 40 minutes marked', async () => {
    const { cycle } = await spendDay({ ...others(9, [1.2, 10, 97.5]), LINK: [2.1, 40, 94] }, 'EUR')
    expect(cycle.levels[0].status).toBe('away')
  })
})

describe('the first chart', () => {
  const one = (symbol, level, range, seen = []) => ({
    record: charted(
      armed([level], { symbol, anchor: '100', at: NOW - 8 * HOUR }),
      seen.map((price) => [NOW - 8 * HOUR, price]),
    ),
    price: '100',
    check: { stage: 'due', askedTo: 0, range, failures: null },
  })
  const range = (low) => ({ low, high: '100' })
  const other = one('ETH', stop('95'), range('97'))

  test.each([
    ['an edge that is near a level', one('BTC', stop('95'), range('95.2')), other, 'BTC'],
    [
      'the same once its near miss is known',
      one('BTC', stop('95'), range('95.2'), [95.2]),
      other,
      'ETH',
    ],
    [
      'an edge that has reached that level since',
      one('BTC', stop('95'), range('95'), [95.2]),
      other,
      'BTC',
    ],
    ['no range and a Stop 5% off', one('BTC', stop('95.1'), null), other, 'BTC'],
    ['no range and a Stop further off', one('BTC', stop('94.9'), null), other, 'ETH'],
    ['no range and a Sell 5% off', one('BTC', sell('105'), null), other, 'BTC'],
    [
      'no range, where none has one',
      one('BTC', stop('99'), null),
      one('ETH', stop('98'), null),
      'BTC',
    ],
  ])('with %s', (_, btc, eth, symbol) => {
    const step = nextStep([eth, btc], { symbolOnScreen: null, freeRequests: 4 }, NOW)
    expect(step.one.record.asset.symbol).toBe(symbol)
  })
})
