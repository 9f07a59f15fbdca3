import Papa from 'papaparse'
import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { answerLevel } from '../../src/helpers/journal/decisions.js'
import { reportName, reportRows } from '../../src/helpers/report/report.js'
import { reportCsv } from '../../src/helpers/report/reportCsv.js'
import { reportText } from '../../src/helpers/report/reportText.js'
import {
  answer,
  armed,
  arming,
  buy,
  charted,
  choice,
  decided,
  NOW,
  priced,
  renewed,
  stop,
} from '../support/builders.js'

const ALL_TIME = { from: '', to: '' }
const table = (records) =>
  Papa.parse(reportCsv(reportRows(records, ALL_TIME)), { header: true }).data
const decidedAt = (time, note) =>
  decided(armed([buy('1')]), [choice('followed', { note })], Date.parse(time))

beforeEach(() => vi.stubEnv('TZ', 'Europe/Berlin'))
afterEach(() => vi.unstubAllEnvs())

test('March in Berlin holds 1 Mar 00:30 and 31 Mar 23:30, and nothing outside', () => {
  const times = [
    '2027-02-28T23:59:00+01:00',
    '2027-03-01T00:30:00+01:00',
    '2027-03-31T23:30:00+02:00',
    '2027-04-01T00:30:00+02:00',
  ]
  const records = times.map((time) => decidedAt(time, null))
  const rows = reportRows(records, { from: '2027-03-01', to: '2027-03-31' })
  const { data } = Papa.parse(reportCsv(rows), { header: true })
  expect(data.map((row) => row.recorded_at)).toEqual(times.slice(1, 3))
})

test('a one-day range runs from its midnight to just before the next', () => {
  const times = [
    '03-27T23:59:59.999+01',
    '03-28T00:00:00+01',
    '03-28T23:59:59.999+02',
    '03-29T00:00:00+02',
  ]
  const records = times.map((time) => decidedAt(`2027-${time}:00`, time))
  const rows = reportRows(records, { from: '2027-03-28', to: '2027-03-28' })
  expect(rows.map(({ decision }) => decision.note)).toEqual(times.slice(1, 3))
})

test.each([
  ['America/St_Johns', '2027-01-05T10:34:00-03:30'],
  ['Asia/Kathmandu', '2027-01-05T19:49:00+05:45'],
  ['UTC', '2027-01-05T14:04:00+00:00'],
])('in %s a time reads %s', (zone, time) => {
  vi.stubEnv('TZ', zone)
  expect(table([decidedAt('2027-01-05T14:04Z', null)])[0].recorded_at).toBe(time)
})

test('a reversed or empty range is refused', () => {
  const records = [decidedAt('2027-03-05T10:00Z', null)]
  expect(() => reportRows(records, { from: '2027-03-06', to: '2027-03-04' })).toThrow(/after/)
  expect(() => reportRows(records, { from: '2027-03-06', to: '' })).toThrow(/in this range/)
})

test('decisions of armed and replaced cycles get rows too', () => {
  const replaced = renewed(decided(armed([buy('1'), buy('2')]), ['missed']))
  expect(table([decided(arming(replaced), ['followed'])])).toMatchObject([
    { cycle_number: '1', cycle_state: 'replaced', cycle_score: '', outcome: 'missed' },
    { cycle_number: '2', cycle_state: 'armed', cycle_score: '', outcome: 'followed' },
  ])
})

test('the CSV starts with a BOM and ends its rows with CRLF', () => {
  const csv = reportCsv(reportRows([decidedAt('2027-03-05T10:00Z', null)], ALL_TIME))
  expect(csv).toMatch(/^\uFEFFasset,[^\n]*corrected_at,missed_reason,level_value\r\nBTC,/)
})

test.each(['=1+1', '-5% dip', '+1', '@SUM(A1)', '=1+1\nmore', ' =1+1', '\t=1'])(
  'the note %j is guarded against a spreadsheet',
  (note) => expect(table([decidedAt('2027-03-05T10:00Z', note)])[0].decision_note).toBe(`'${note}`),
)

test('the Spreadsheet is the CSV with semicolons and decimal commas, and its text is the same', () => {
  const made = choice('followed', { executedPrice: '2.125', amount: '1375', note: 'a; b, 1.5' })
  const rows = reportRows(
    [
      decided(priced(armed([buy('2.2', { amount: '0.5', value: '1.1', note: '=1, 2' })]), '2.19'), [
        made,
      ]),
    ],
    {},
  )
  const sheet = reportCsv(rows, { decimalComma: true })
  const [[plain], [german]] = [
    [reportCsv(rows), ','],
    [sheet, ';'],
  ].map(([text, delimiter]) => Papa.parse(text, { header: true, delimiter }).data)
  const figures = {
    level_price: '2,2',
    level_amount: '0,5',
    level_value: '1,1',
    flagged_price: '2,19',
    executed_price: '2,125',
  }
  expect(german).toEqual({ ...plain, ...figures, decision_note: 'a; b, 1.5', level_note: "'=1, 2" })
  expect(sheet.replace(/"[^"]*"/g, '')).not.toContain(',')
})

test('the plain text reads as a report', () => {
  const planned = armed([buy('80', { amount: '2', note: 'first\nsecond' })])
  const flagged = priced(planned, '79')
  const record = decided(flagged, [choice('followed', { executedPrice: '78', amount: '2' })])
  const text = reportText(reportRows([record], ALL_TIME), ALL_TIME, NOW)
  expect(text).toContain('Range: all time\n1 decision: 1 followed, 0 missed')
  expect(text).toContain(
    'Bitcoin (BTC), in USD\n=====================\n\nCycle 1: Completed, score 100%',
  )
  expect(text).toMatch(/Followed: Buy at or below .*80.*\n {4}Planned {4}2 BTC\n/)
  expect(text).toContain('Plan note  first\n               second')
  expect(text).toContain('Recorded   2027-01-05 15:04:00 +01:00')
})

test('both reports carry the trigger, a point reached while away and corrections', () => {
  const reached = charted(armed([stop('80')]), [[NOW, 79.5]])
  const missed = decided(reached, ['missed'])
  const made = choice('did_not_apply', { note: 'Sold earlier' })
  const record = answerLevel(
    missed,
    answer(missed.cycle, missed.cycle.levels[0], made),
    NOW + 86_400_000,
  )
  expect(Object.entries(table([renewed(record)])[0]).slice(13)).toEqual([
    ['outcome', 'did_not_apply'],
    ['executed_price', ''],
    ['executed_amount', ''],
    ['decision_note', 'Sold earlier'],
    ['recorded_at', '2027-01-05T15:04:00+01:00'],
    ['level_trigger', 'at_or_below'],
    ['away_price', '79.5'],
    ['away_source', 'CoinGecko'],
    ['away_price_time', '2027-01-05T15:04:00+01:00'],
    ['earlier_outcomes', 'missed'],
    ['corrected_at', '2027-01-06T15:04:00+01:00'],
    ['missed_reason', ''],
    ['level_value', ''],
  ])
  const text = reportText(reportRows([record], ALL_TIME), ALL_TIME, NOW)
  expect(text).toContain('0 followed, 0 missed, 1 did not apply')
  expect(text).toContain(
    'Did not apply: Stop: sell at or below $80\n    While away $79.50 on CoinGecko',
  )
  expect(text).toContain('Corrected  2027-01-06, was Missed')
})

test('both reports carry the reason and an amount in money, and the text the gap', () => {
  const level = buy('50000', { amount: '0.005', value: '250' })
  const made = choice('missed', { reason: 'acted_early', executedPrice: '51000' })
  const record = renewed(decided(armed([level]), [made]))
  expect(table([record])[0]).toMatchObject({
    level_amount: '0.005',
    level_value: '250',
    missed_reason: 'acted_early',
  })
  expect(reportText(reportRows([record], ALL_TIME), ALL_TIME, NOW)).toMatch(
    /Planned +\$250 = 0.005 BTC\n +Reason +Acted early\n +Executed +\$51,000\n +Gap +2% above the level\n/,
  )
})

test('a file’s name carries its range', () => {
  const rows = reportRows(
    ['2026-10-09', '2026-10-03'].map((day) => decidedAt(`${day}T12:00Z`, null)),
    ALL_TIME,
  )
  expect(reportName(rows, { from: '2026-10-01', to: '2026-10-31' })).toBe(
    'journal-all-2026-10-01--2026-10-31',
  )
  expect(reportName(rows, { ...ALL_TIME, symbol: 'A/B' })).toBe(
    'journal-A_2f_B-2026-10-03--2026-10-09',
  )
})

test('an asset with no decisions is named', () => {
  const records = [decidedAt('2027-03-05T10:00Z', null), armed([buy('1')], { symbol: 'ETH' })]
  expect(() => reportRows(records, { ...ALL_TIME, symbol: 'ETH' })).toThrow('recorded for ETH yet')
})
