import { describe, expect, test } from 'vitest'
import { cardRemark } from '../../src/helpers/journal/text/card.js'
import { markFacts } from '../../src/helpers/journal/text/levelFacts.js'
import { layOutPicture } from '../../src/helpers/market/away/picture.js'
import { applyRange, cleanPoints } from '../../src/helpers/market/away/replies.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import { armed, breakout, buy, charted, NOW, priced, sell, stop } from '../support/builders.js'

const iso = (time) => new Date(time).toISOString()
const since = (ms, levels, anchor = '100') => armed(levels, { at: NOW - ms, anchor })
const remark = (record) => cardRemark(record, record.closest)
const ranged = (record, low, high, live = high) =>
  applyRange(record, { low, high, end: NOW, source: 'CoinGecko' }, live, NOW)
const isChecked = ({ cycle }) => cycle.checkedTo === iso(NOW)

describe('points', () => {
  test('mark each kind at the first that reaches it, and none from before arming', () => {
    const { cycle } = charted(since(HOUR, [buy('90'), stop('80'), sell('110'), breakout('120')]), [
      [NOW - 2 * HOUR, 200],
      ...[100, 90, 85, 110, 79.99].map((price, i) => [NOW - (50 - i) * MINUTE, price]),
    ])
    expect(cycle.levels.map(({ status, reachedAway }) => [status, reachedAway?.price])).toEqual([
      ['away', '90'],
      ['away', '79.99'],
      ['away', '110'],
      ['pending', undefined],
    ])
    expect(cycle.levels[0]).toMatchObject({
      attentionAt: null,
      reachedAway: { source: 'CoinGecko', providerTime: iso(NOW - 49 * MINUTE) },
    })
  })

  test('are compared exactly, past what a float can tell apart', () => {
    const record = charted(since(HOUR, [buy('89.999999999999999999')]), [[NOW, 90]])
    expect(record.cycle.levels[0].status).toBe('pending')
  })

  test('date a mark that a live price or a range made first, and leave one that they do not confirm', () => {
    const record = since(2 * DAY, [buy('95')])
    const point = { price: '94.5', source: 'CoinGecko', providerTime: iso(NOW - 7 * HOUR) }
    for (const marked of [priced(record, '94'), ranged(record, '93.12', '101')]) {
      const [level] = charted(marked, [
        [NOW - 7 * HOUR, 94.5],
        [NOW - HOUR, 93],
      ]).cycle.levels
      expect(level).toEqual({ ...marked.cycle.levels[0], reachedAway: point })
      expect(charted(marked, [[NOW - HOUR, 96]])).toBe(marked)
    }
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
})

describe('a day’s range', () => {
  test('with a low of 1.24 marks a Buy at 1.25, is close to one at 1.243, and checks the day', () => {
    const record = ranged(since(26 * HOUR, [buy('1.25'), buy('1.243')], '1.4'), '1.24', '1.43')
    const { asset, cycle } = record
    expect(cycle.levels.map(({ status }) => status)).toEqual(['away', 'pending'])
    expect(
      markFacts({ asset, cycle, level: cycle.levels[0] }, { time: () => 'then' })[0].text,
    ).toBe('24-hour low $1.24 on CoinGecko\nup to then')
    expect([remark(record), isChecked(record)]).toEqual(['Came within 0.2% of Buy $1.243', true])
  })

  test.each([
    [buy('41747.5'), 'away'],
    [buy('41747'), 'pending'],
    [sell('43087.5'), 'away'],
    [sell('43088'), 'pending'],
  ])('from 41747 to 43088 leaves %o %s', (level, status) => {
    expect(ranged(since(2 * DAY, [level], '42500'), '41747', '43088').cycle.levels[0].status).toBe(
      status,
    )
  })

  test.each([
    [buy('99.5'), true],
    [buy('99.51'), false],
    [sell('110.57'), true],
    [sell('110.56'), false],
    [buy('105'), false],
  ])(
    'from 100.01 to 110.01 marks no level of under 25 hours, and rules out %o: %s',
    (level, isOut) => {
      const record = ranged(since(24.9 * HOUR, [level]), '100.01', '110.01')
      expect([record.cycle.levels[0].status, isChecked(record), record.closest]).toEqual([
        'pending',
        isOut,
        {},
      ])
    },
  )

  test.each([null, '19.99'])('says nothing by a low of %s, while its high still counts', (low) => {
    const record = ranged(since(2 * DAY, [buy('90'), sell('105')]), low, '106.12', '100')
    expect(record.cycle.levels.map(({ status }) => status)).toEqual(['pending', 'away'])
    expect(isChecked(record)).toBe(false)
  })
})

describe('coming close', () => {
  test.each([
    ['90', ['90.45'], 'Came within 0.5% of Buy $90'],
    ['90', ['90.46'], ''],
    ['90', ['90.4', '90.1', '90.3'], 'Came within 0.2% of Buy $90'],
    ['90', ['90.1', '90'], ''],
    ['99.4', ['99.7'], ''],
    ['99.4', ['99.69'], 'Came within 0.3% of Buy $99.40'],
  ])('from 100 to a Buy at %s, %j gives "%s"', (level, prices, text) => {
    const start = since(HOUR, [buy(level)])
    const points = prices.map((price, index) => [NOW - (9 - index) * MINUTE, Number(price)])
    expect(remark(charted(start, points))).toBe(text)
    const seen = prices.reduce((record, price) => priced(record, price), start)
    expect(seen.cycle.levels[0].status === 'pending' ? remark(seen) : '').toBe(text)
  })
})

test('a level flagged five times off its anchor hints at a change of unit', () => {
  expect(remark(priced(since(HOUR, [sell('0.03')], '0.02'), '20'))).toMatch(/changed its unit/)
  expect(remark(priced(since(HOUR, [sell('0.03')], '0.02'), '0.09'))).toBe('')
})

describe('the picture', () => {
  const hourly = (count) =>
    Array.from({ length: count }, (_, i) => [NOW - (count - i) * HOUR, 100 + (i % 5)])

  test('keeps a lone spike, and leaves out a level that would flatten it', () => {
    const points = hourly(2100).map(([time, price], index) => [time, index === 777 ? 90 : price])
    const { levels } = armed([sell('1000'), sell('106'), buy('91')]).cycle
    const { lines, low, high, leftOut, path } = layOutPicture(points, levels, {})
    expect([low, high, leftOut, lines.map(({ level }) => level.price)]).toEqual([
      90,
      104,
      1,
      ['106', '91'],
    ])
    expect(path.split(' ').length).toBeLessThan(250)
  })

  test('passes through a mark that its points lack', () => {
    const start = since(3 * DAY, [buy('95')])
    for (const { cycle } of [
      charted(start, [[NOW - 9.5 * HOUR, 94.2]]),
      ranged(start, '94.2', '104'),
    ]) {
      const { low, path, lines } = layOutPicture(hourly(72), cycle.levels, {})
      expect(low).toBe(94.2)
      expect(path).toContain(`${lines[0].mark.x.toFixed(1)},${lines[0].mark.y.toFixed(1)}`)
    }
  })

  test('draws a hole as a gap', () => {
    const lines = (points) => layOutPicture(points, [], {}).path.match(/M/g).length
    expect([lines(hourly(72).toSpliced(9, 2)), lines(hourly(72).toSpliced(9, 3))]).toEqual([1, 2])
  })
})
