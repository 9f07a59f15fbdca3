import { gapsOf, unreadFrom } from '../../journal/gaps.js'
import { isPending } from '../../journal/level.js'
import { MAX_ASSETS } from '../../journal/schema.js'
import { DAY, HOUR, MINUTE, timeLeft } from '../../values/time.js'
import { backoffMs } from '../polling.js'
import { wantsPoints } from './replies.js'

// Which request the check of time away needs next, and how each one ends.

/** @import { AssetRecord, Cycle } from '../../journal/schema.js' */

/**
 * How the check of one asset has gone since it last became due.
 * @typedef {object} Check
 * @property {number} dueTo
 * @property {'done' | 'needsChart' | 'failed'} outcome
 * @property {{ count: number, at: number } | null} failures
 * @property {ChartRequest[]} charts Those that were answered. Their holes wait for a later session.
 */

/**
 * An armed asset that has had a reply in this session, and must be checked up to `dueTo`.
 * @typedef {{ record: AssetRecord, price: string, dueTo: number, check?: Check }} Subject
 */

/**
 * Five-minute points for the last `day`, or hourly ones for a `span`. The reply answers for the
 * time from `checksFrom` to `checksTo`.
 * @typedef {{ kind: 'day' | 'span', from: number, to: number, checksFrom: number, checksTo: number }} ChartRequest
 */

/** CoinGecko's free history goes back 365 days, and is hourly for up to 90 at a time. */
export const HISTORY_MS = 364 * DAY
export const HOURLY_MS = 90 * DAY - HOUR
/** The newest of the five-minute points can be this old. */
const NEWEST_POINT_MS = 6 * MINUTE
/** The order in which charts are asked for. */
const RANK = { onScreen: 0, unread: 1, untimed: 2, hole: 3 }

/** @param {Cycle} cycle */
export const isWatched = ({ state, levels }) => state === 'armed' && levels.some(isPending)

/**
 * A level that is taken back, or an entry that is corrected, makes the time until then due again.
 * @type {(cycle: Cycle, liveSince: number, now: number) => number}
 */
export function dueUntil({ levels, waitForEntry }, liveSince, now) {
  const changes = levels
    .flatMap(({ corrections }) => corrections)
    .filter(({ takenBack }) => takenBack || waitForEntry)
    .map(({ correctedAt }) => Date.parse(correctedAt))
  return Math.max(liveSince, ...changes.filter((time) => time <= now))
}

/**
 * Whether time is left that no reply has spoken of, and that could mark or date a level.
 * @param {Subject} subject
 */
export function isBehind({ record, dueTo, check }) {
  const from = unreadFrom(record.cycle)
  const unread = { from: new Date(from).toISOString(), to: new Date(dueTo).toISOString() }
  if (!isWatched(record.cycle) && !wantsPoints(record, unread)) return false
  const slack = check && check.outcome !== 'needsChart' ? NEWEST_POINT_MS : 0
  return gapsOf(record.cycle, 'unread').length > 0 || from < dueTo - slack
}

/** @type {(start: number, now: number) => ChartRequest} */
export function chartFrom(start, now) {
  const from = Math.max(start, now - HISTORY_MS)
  if (now - from <= 23.5 * HOUR) {
    return { kind: 'day', from, to: now, checksFrom: from, checksTo: now }
  }
  const to = Math.min(from + HOURLY_MS, now)
  // The last day is left to the range, or to its five-minute points.
  return { kind: 'span', from, to, checksFrom: start, checksTo: Math.min(to, now - 23 * HOUR) }
}

/**
 * Where an asset's next chart starts, and how soon it is wanted.
 * @type {(subject: Subject, now: number) => { start: number, rank: number } | undefined}
 */
function chartNeeded(subject, now) {
  const { cycle } = subject.record
  if (isBehind(subject)) return { start: unreadFrom(cycle), rank: RANK.unread }
  const [untimed] = gapsOf(cycle, 'untimed')
  if (untimed) return { start: Date.parse(untimed.from), rank: RANK.untimed }
  const asked = subject.check?.charts.toSorted((a, b) => a.checksFrom - b.checksFrom) ?? []
  for (const hole of isWatched(cycle) ? gapsOf(cycle, 'noPrices') : []) {
    // A long hole takes several charts, and each part of it is asked about once.
    let start = Math.max(Date.parse(hole.from), now - HISTORY_MS)
    for (const { checksFrom, checksTo } of asked) {
      if (checksFrom <= start && start < checksTo) start = checksTo
    }
    if (start < Date.parse(hole.to)) return { start, rank: RANK.hole }
  }
}

/** @param {Subject} subject */
function needsRange(subject) {
  const { record, dueTo, check } = subject
  const isFirstStep = !check || check.outcome === 'failed'
  return isFirstStep && Date.parse(record.cycle.checkedTo ?? '') < dueTo && isBehind(subject)
}

/** @type {(failures: Check['failures'] | undefined, now: number) => boolean} */
export const mustWait = (failures, now) =>
  Boolean(failures && timeLeft(failures.at, Math.max(backoffMs(failures.count), MINUTE), now))

/**
 * Whether this asset's chart would go next if it were on screen.
 * @type {(subject: Subject, now: number) => boolean}
 */
export const chartIsNext = (subject, now) =>
  (chartNeeded(subject, now)?.rank ?? RANK.hole) < RANK.hole &&
  !mustWait(subject.check?.failures, now)

/**
 * One range answers for every asset of a currency, so it goes first. Then comes the chart of the
 * asset on screen, and then that of the one unchecked for longest.
 * @param {Subject[]} subjects
 * @param {string | null} symbolOnScreen
 * @param {number} now
 * @returns {{ subjects: Subject[], chart?: ChartRequest } | undefined}
 */
export function nextStep(subjects, symbolOnScreen, now) {
  const ready = subjects.filter(({ check }) => !mustWait(check?.failures, now))
  const ranged = ready.filter(needsRange)
  if (ranged.length > 0) {
    const currencyOf = (/** @type {Subject} */ { record }) => record.asset.quoteCurrency
    const alike = ranged.filter((subject) => currencyOf(subject) === currencyOf(ranged[0]))
    return { subjects: alike.slice(0, MAX_ASSETS) }
  }
  const [first] = ready
    .flatMap((subject) => {
      const need = chartNeeded(subject, now)
      const isOnScreen = subject.record.asset.symbol === symbolOnScreen
      return need
        ? {
            subject,
            ...need,
            rank: isOnScreen && need.rank < RANK.hole ? RANK.onScreen : need.rank,
          }
        : []
    })
    .sort((a, b) => a.rank - b.rank || a.start - b.start)
  return first && { subjects: [first.subject], chart: chartFrom(first.start, now) }
}

/**
 * How a step ends. A range that does not finish the check leaves it to a chart, and so does a
 * chart of older time. The last day's chart has to finish it.
 * @param {Subject} subject
 * @param {{ chart?: ChartRequest, applied?: AssetRecord | null }} step `applied` has the reply in it.
 * @param {number} now
 * @returns {Check}
 */
export function afterStep(subject, { chart, applied }, now) {
  const { dueTo, check: { failures = null, charts = [] } = {} } = subject
  /** @type {Check} */
  const done = {
    dueTo,
    outcome: 'done',
    failures: null,
    charts: chart ? [...charts, chart] : charts,
  }
  if (applied) {
    const after = { ...subject, record: applied, check: done }
    const hasMoved = applied.cycle.checkedTo !== subject.record.cycle.checkedTo
    if (chart ? !isStuck(after, chart, now) : hasMoved) {
      return isBehind(after) ? { ...done, outcome: 'needsChart' } : done
    }
  }
  if (!chart) return { dueTo, outcome: 'needsChart', failures, charts }
  return {
    dueTo,
    outcome: 'failed',
    failures: { count: (failures?.count ?? 0) + 1, at: now },
    charts,
  }
}

/**
 * Whether the same chart would have to be asked for again: it was empty, or its tail lags.
 * @type {(after: Subject, chart: ChartRequest, now: number) => boolean}
 */
function isStuck(after, { kind, from }, now) {
  const need = kind === 'day' && chartNeeded(after, now)
  return Boolean(need && need.start >= from)
}
