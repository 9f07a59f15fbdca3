import { describe, expect, test } from 'vitest'
import { planVersion } from '../../src/helpers/journal/cycle.js'
import { cardRemark } from '../../src/helpers/journal/text/card.js'
import { markFacts } from '../../src/helpers/journal/text/levelFacts.js'
import { layOutPicture } from '../../src/helpers/market/away/picture.js'
import { cleanPoints, cleanRange } from '../../src/helpers/market/away/replies.js'
import { loadedSpan } from '../../src/helpers/market/away/series.js'
import { DAY, HOUR, MINUTE } from '../../src/helpers/values/time.js'
import {
  armed,
  arming,
  breakout,
  buy,
  charted,
  choice,
  decided,
  draft,
  NOW,
  priced,
  ranged,
  sell,
  stop,
  withPlan,
} from '../support/builders.js'

const iso = (time) => new Date(time).toISOString()
const since = (ms, levels, anchor = '100') => armed(levels, { at: NOW - ms, anchor })
const remark = (record, now = NOW) => cardRemark(record, record.closest, now).replace(/ today$/, '')
const statuses = ({ cycle }) => cycle.levels.map(({ status }) => status)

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
      expect(charted(marked, [[NOW - HOUR, 96]]).cycle.levels).toBe(marked.cycle.levels)
    }
  })

  test.each([
    [0.1, null],
    [5, null],
    [5.1, '94.5'],
  ])('%s minutes before a live flag add the mark %s', (minutes, price) => {
    const flagged = priced(since(DAY, [buy('95')]), '94')
    const [level] = charted(flagged, [[NOW - minutes * MINUTE, 94.5]]).cycle.levels
    expect(level.reachedAway?.price ?? null).toBe(price)
  })

  test('mark a level that was answered before its history came, but not for later time', () => {
    const answered = decided(since(DAY, [buy('95'), buy('1')]), [choice('missed')], NOW - HOUR)
    const markAt = (ago) => charted(answered, [[NOW - ago, 94]]).cycle.levels[0].reachedAway?.price
    expect([markAt(2 * HOUR), markAt(MINUTE)]).toEqual(['94', undefined])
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
  test('with a low of 1.24 marks a Buy at 1.25 and not 1.243, checks nothing and is close to nothing', () => {
    const before = since(26 * HOUR, [buy('1.25'), buy('1.243')], '1.4')
    const record = ranged(before, '1.24', '1.43')
    const { asset, cycle } = record
    expect(statuses(record)).toEqual(['away', 'pending'])
    expect(
      markFacts({ asset, cycle, level: cycle.levels[0] }, { time: () => 'then' })[0].text,
    ).toBe('24-hour low $1.24 on CoinGecko\nup to then')
    expect([record.closest, cycle.checkedTo]).toEqual([{}, cycle.armedAt])
  })

  test.each([
    ['41747', '41747.5', '41747.49'],
    ['13', '13.005', '13.0049'],
    ['2.2', '2.205', '2.2049'],
    ['1.1', '1.105', '1.1049'],
    ['1', '1.0005', '1.00049'],
    ['0.05', '0.0500005', '0.05000049'],
    ['0.04', '0.040000005', '0.0400000049'],
    ['0.0000009', '0.0000009000005', '0.00000090000049'],
  ])('rounds a low of %s by its size: it reaches %s and not %s', (low, reached, open) => {
    const record = ranged(since(2 * DAY, [buy(reached), buy(open)]), low, null)
    expect(statuses(record)).toEqual(['away', 'pending'])
  })

  test('allows as much under a high', () => {
    const record = ranged(since(2 * DAY, [sell('43087.5'), sell('43088')]), '41747', '43088')
    expect(statuses(record)).toEqual(['away', 'pending'])
  })

  test('marks no level that has been watched for under 26 hours', () => {
    const record = since(25.9 * HOUR, [buy('99'), sell('101')])
    expect(ranged(record, '90', '110')).toBe(record)
  })

  test.each([
    [null, null],
    ['20', null],
    ['20.01', '20.01'],
  ])('at a live price of 100, a low of %s is read as %s', (low, read) => {
    expect(cleanRange({ low, high: '106' }, '100')).toEqual({ low: read, high: '106' })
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

describe('a card', () => {
  const start = since(HOUR, [buy('90')])
  const checked = (...points) => charted(start, points)

  test.each([
    [6.1 * HOUR, '90.3'],
    [6 * HOUR, '90.1'],
  ])(
    'with a wider near miss %i ms later, in a later absence, keeps %s however often they are read',
    (later, price) => {
      const points = [
        [NOW, 90.1],
        [NOW + later, 90.3],
      ]
      const second = charted(checked(points[0]), points, NOW + MINUTE)
      const records = [
        second,
        priced(checked(points[0]), '90.3', NOW + later, NOW + MINUTE),
        charted(second, points, NOW + MINUTE),
        charted(second, points, NOW + later + MINUTE),
      ]
      for (const { closest } of records) expect(Object.values(closest)).toMatchObject([{ price }])
    },
  )

  test('keeps the closest of one absence and the visit after it, in whichever order they come', () => {
    const [night, morning] = [[NOW + HOUR, 90.1], NOW + 8 * HOUR]
    const records = [
      charted(start, [night, [morning, 90.3]], NOW),
      charted(priced(start, '90.3', morning, NOW), [night], NOW),
      priced(charted(start, [night], NOW), '90.3', morning, NOW),
      // The first visit was too short for a chart.
      charted(priced(start, '90.3', morning, NOW), [night], morning),
    ]
    for (const { closest } of records) {
      expect(Object.values(closest)).toMatchObject([{ price: '90.1' }])
    }
  })

  test('gives a near miss its day', () => {
    const record = checked([NOW + DAY, 90.4], [NOW + 4 * DAY, 90.3], [NOW + 5 * DAY, 99])
    expect(remark(record, NOW + 5 * DAY)).toBe('Came within 0.4% of Buy $90 on Jan 9')
    expect(cardRemark(record, record.closest, NOW + 4 * DAY)).toMatch(/ today$/)
  })

  test('that is more than a day behind says so, in place of a near miss', () => {
    const record = checked([NOW, 90.1])
    expect(remark(record, NOW + DAY)).toMatch(/^Came within/)
    expect(remark(record, NOW + DAY + 1)).toBe('Not checked since Jan 5')
  })

  test('has no near miss from before its level was watched', () => {
    expect(checked([NOW - 61 * MINUTE, 90.1]).closest).toEqual({})
  })

  test('tells of kept typing only while the editor would bring it back', () => {
    const record = draft([buy('1')])
    const typed = { ...record, unsavedPlan: { version: planVersion(record.cycle), levels: [] } }
    expect([typed, withPlan(typed, [buy('2')]), arming(typed)].map((one) => remark(one))).toEqual([
      'The plan has edits that are not saved.',
      '',
      '',
    ])
  })
})

test('a level flagged five times off its anchor hints at a change of unit', () => {
  expect(remark(priced(since(HOUR, [sell('0.03')], '0.02'), '20'))).toMatch(/changed its unit/)
  expect(remark(priced(since(HOUR, [sell('0.03')], '0.02'), '0.09'))).toBe('')
})

describe('the picture', () => {
  const hourly = (count) =>
    Array.from({ length: count }, (_, i) => [NOW - (count - i) * HOUR, 100 + (i % 5)])
  const layOut = (history, { cycle, closest }, loaded = { from: 0, to: Infinity }) =>
    layOutPicture({ history, latest: [], loaded }, cycle, closest)
  const pairOf = ({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`

  test('keeps a lone spike, and leaves out a level that would flatten it', () => {
    const points = hourly(2100).map(([time, price], index) => [time, index === 777 ? 90 : price])
    const record = since(100 * DAY, [sell('1000'), sell('106'), buy('91')])
    const { lines, extremes, leftOut, path } = layOut(points, record)
    expect([extremes.map(({ price }) => price), leftOut]).toEqual([[90, 104], 1])
    expect(lines.map(({ level }) => level.price)).toEqual(['106', '91'])
    expect(path.split(' ').length).toBeLessThan(250)
  })

  test('passes through a mark that its points lack', () => {
    const start = since(3 * DAY, [buy('95')])
    for (const record of [
      charted(start, [[NOW - 9.5 * HOUR, 94.2]]),
      ranged(start, '94.2', '104'),
    ]) {
      const { extremes, path, lines } = layOut(hourly(72), record)
      expect(extremes[0]).toEqual({ price: 94.2, isHourly: false })
      expect(path).toContain(pairOf(lines[0].mark))
    }
  })

  test('passes through every mark, also one that is no low or high of its column', () => {
    const falling = hourly(2000).map(([time], index) => [time, 100 - index / 100])
    const record = charted(
      since(
        100 * DAY,
        ['97.03', '91.17', '85.55'].map((price) => buy(price)),
      ),
      falling,
    )
    const { path, lines } = layOut(falling, record)
    expect(lines.filter(({ mark }) => path.split(/[M ]/).includes(pairOf(mark)))).toHaveLength(3)
  })

  test('gives the low and high of the time that is loaded, and names only that', () => {
    const record = charted(since(20 * DAY, [buy('95')]), [[NOW - 9 * DAY, 94.2]])
    const figures = (loaded) => {
      const { start, extremes } = layOut(hourly(24), record, loaded)
      return [start, ...extremes.map(({ price }) => price)]
    }
    expect(figures({ from: NOW - DAY, to: Infinity })).toEqual([NOW - DAY, 100, 104])
    expect(figures({ from: NOW - DAY, to: NOW - 22 * HOUR })).toEqual([NOW - DAY, 100, 102])
    const series = { from: NOW - DAY, to: NOW }
    expect([NOW + HOUR, NOW + 2 * HOUR].map((now) => loadedSpan(series, now).to)).toEqual([
      Infinity,
      NOW,
    ])
  })

  test('draws a hole as a gap', () => {
    const lines = (points) => layOut(points, since(4 * DAY, [buy('1')])).path.match(/M/g).length
    expect([lines(hourly(72).toSpliced(9, 2)), lines(hourly(72).toSpliced(9, 3))]).toEqual([1, 2])
  })

  test('sets the time before arming apart: no level runs through it, and it has no low or high', () => {
    const points = hourly(40).map(([time, price], index) => [time, index === 3 ? 90 : price])
    const { pathBefore, path, lines, extremes } = layOut(points, since(20 * HOUR, [buy('95')]))
    expect(extremes.map(({ price }) => price)).toEqual([100, 104])
    const armingX = `${lines[0].x.toFixed(1)},`
    expect([path.slice(1), pathBefore.split(' ').at(-1)]).toEqual(
      Array(2).fill(expect.stringMatching(`^${armingX}`)),
    )
  })

  test('says which of its low and high comes from hourly points', () => {
    const fine = [20, 15, 10].map((minutes, i) => [NOW - minutes * MINUTE, 99 - i])
    expect(layOut([...hourly(72), ...fine], since(4 * DAY, [buy('1')])).extremes).toEqual([
      { price: 97, isHourly: false },
      { price: 104, isHourly: true },
    ])
  })
})
