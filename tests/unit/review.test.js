import { execFileSync } from 'node:child_process'
import { expect, test } from 'vitest'
import { hasCompleted } from '../../src/helpers/journal/score.js'
import { review } from '../../src/helpers/report/review.js'
import { reviewBars, reviewScope } from '../../src/helpers/report/reviewText.js'
import { armed, arming, buy, charted, choice, decided, renewed, stop } from '../support/builders.js'

const missed = (reason) => choice('missed', { reason })
const plan = () => armed([buy('3'), stop('2'), buy('1'), buy('0.5')])

test('open and replaced cycles count, and the reasons run from the commonest', () => {
  const replaced = renewed(decided(plan(), ['followed', missed('hesitated'), 'did_not_apply']))
  const counts = review([
    decided(arming(replaced), [missed(null), missed('not_seen'), missed('not_seen')]),
  ])
  const lines = (bars) => bars.map(({ label, text }) => `${label}: ${text}`)
  expect(lines(reviewBars(counts).kinds)).toEqual(['Buy: 1 of 3 followed', 'Stop: 0 of 2 followed'])
  expect(lines(reviewBars(counts).reasons)).toEqual([
    "Didn't see it: 2",
    'Hesitated: 1',
    'No reason given: 1',
  ])
  expect(reviewScope(counts.total, { followed: 0, decided: 0 })).toBe(
    'In all, 1 of 5. The ring counts completed cycles only.',
  )
  expect(reviewScope(counts.total, counts.total)).toBe('')
})

test.each([
  ['2026-09-18', '2026-10-12', 'Sep 2026'],
  ['2026-10-12', '2026-09-18', 'Sep 2026'],
  [null, '2026-10-12', 'Oct 2026'],
])('a level reached on %s and answered on %s counts in %s', (reached, answered, label) => {
  const noon = (day) => Date.parse(`${day}T12:00Z`)
  const record = armed([buy('2')], { at: noon('2026-09-01') })
  const marked = reached ? charted(record, [[noon(reached), 1]]) : record
  expect(review([decided(marked, ['missed'], noon(answered))]).months).toEqual([
    { label, followed: 0, decided: 1 },
  ])
})

test('a cycle of only Did not apply counts as completed, also once it is history', () => {
  const record = decided(armed([buy('1')]), ['did_not_apply'])
  expect([record, renewed(record), renewed(plan())].map(hasCompleted)).toEqual([true, true, false])
})

test('months are grouped in the calendar that names them', () => {
  // Node takes its locale from the environment, once.
  const script = `
    import { review } from './src/helpers/report/review.js'
    import { armed, buy, decided } from './tests/support/builders.js'
    const on = (day, outcome) => decided(armed([buy('1')]), [outcome], Date.parse(day + 'T12:00Z'))
    const records = [on('2026-03-10', 'followed'), on('2026-03-25', 'missed'), on('2026-04-05', 'missed')]
    console.log(JSON.stringify(review(records).months))`
  const output = execFileSync(process.execPath, ['--input-type=module', '-e', script], {
    env: { LC_ALL: 'fa_IR' },
  })
  expect(JSON.parse(output)).toEqual([
    { label: expect.stringContaining('فروردین'), followed: 0, decided: 2 },
    { label: expect.stringContaining('اسفند'), followed: 1, decided: 1 },
  ])
})
