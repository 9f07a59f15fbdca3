import { isPending, nearestLevel } from '../journal/level.js'
import { DAY, HOUR, MINUTE, timeLeft } from '../values/time.js'
import { uncheckedFrom } from './points.js'
import { backoffMs } from './polling.js'

/** @import { Asset, Cycle } from '../journal/schema.js' */
/** @import { Point } from './points.js' */

/**
 * How the check of one asset's time away stands.
 * @typedef {object} Check
 * @property {number} since The start of the run of fresh prices that it belongs to.
 * @property {number} dueTo How far the cycle has to be checked.
 * @property {boolean} served A reply has helped, but did not finish it.
 * @property {boolean} needsChart The day's range did not rule it out.
 * @property {number} failures
 * @property {number} failedAt
 */

/** @typedef {{ points: Point[], from: number, at: number }} Series The history held for a picture. */
/** @typedef {{ asset: Asset, cycle: Cycle, price: string, check: Check, series?: Series }} Subject */

/**
 * `settles` is how far its reply can count as the check.
 * @typedef {{ kind: 'day' | 'span', subjects: [Subject], from: number, to: number, settles: number }} ChartRequest
 */
/** @typedef {ChartRequest | { kind: 'dayRanges', subjects: Subject[] }} HistoryRequest */

/** The last day comes in five-minute points, with a margin here for the wait in the queue. */
const FINE_MS = 23.5 * HOUR
const HOURLY_MS = 90 * DAY
/** How far the newest history may trail the live price. */
const LAG_MS = 20 * MINUTE
const PICTURE_KEEPS_MS = 30 * MINUTE

/** @type {(since: number) => Check} */
export const newCheck = (since) => ({
  since,
  dueTo: since,
  served: false,
  needsChart: false,
  failures: 0,
  failedAt: 0,
})

/** @param {Cycle} cycle */
export const isWatched = ({ state, levels }) => state === 'armed' && levels.some(isPending)

/** @param {Cycle} cycle */
export const checkedTo = (cycle) => Date.parse(cycle.checkedTo ?? '')

/** @param {Pick<Subject, 'cycle' | 'check'>} subject */
export const isDue = ({ cycle, check }) => isWatched(cycle) && checkedTo(cycle) < check.dueTo

/**
 * Where a cycle's picture begins: at arming, but at least a day ago.
 * @type {(cycle: Cycle, now: number) => number}
 */
export const pictureFrom = (cycle, now) =>
  Math.min(uncheckedFrom({ ...cycle, checkedTo: cycle.armedAt }, now), now - DAY)

/** @type {(subject: Subject, now: number) => boolean} */
const lacksPicture = ({ cycle, series }, now) =>
  cycle.armedAt !== null &&
  (!series || series.from > pictureFrom(cycle, now) || !timeLeft(series.at, PICTURE_KEEPS_MS, now))

/** @type {(subject: Subject, now: number) => ChartRequest} */
const lastDay = (subject, now) => ({
  kind: 'day',
  subjects: [subject],
  from: now - DAY,
  to: now,
  settles: now + LAG_MS,
})

/**
 * Hourly points leave the last day to the finer ones, and daily points settle nothing.
 * @type {(subject: Subject, from: number, to: number, now: number) => ChartRequest}
 */
const span = (subject, from, to, now) => ({
  kind: 'span',
  subjects: [subject],
  from,
  to,
  settles: to - from > HOURLY_MS ? from : now - FINE_MS + HOUR,
})

/** @type {(subject: Subject, now: number) => ChartRequest} */
function nextChart(subject, now) {
  const from = uncheckedFrom(subject.cycle, now)
  if (now - from <= FINE_MS) return lastDay(subject, now)
  return span(subject, from, Math.min(from + HOURLY_MS - HOUR, now), now)
}

/**
 * Only for ordering, so a float serves, and the shown distance is too coarse.
 * @param {Subject} subject
 */
function nearness({ cycle, price }) {
  const level = nearestLevel(cycle.levels, price)
  return level ? Math.abs(Number(level.price) / Number(price) - 1) : Infinity
}

/**
 * What to ask CoinGecko's history next: what the user is looking at, then the nearest level.
 * @param {Subject[]} subjects The assets that have a fresh price.
 * @param {string | null} shownId The asset on screen.
 * @param {number} now
 * @returns {HistoryRequest | undefined}
 */
export function nextRequest(subjects, shownId, now) {
  const ready = subjects.filter(
    ({ check }) => !timeLeft(check.failedAt, Math.max(backoffMs(check.failures), MINUTE), now),
  )
  const shown = ready.find(({ asset }) => asset.id === shownId)
  if (shown && isDue(shown)) return nextChart(shown, now)
  if (shown && lacksPicture(shown, now)) {
    const from = pictureFrom(shown.cycle, now)
    return from < now - DAY ? span(shown, from, now, now) : lastDay(shown, now)
  }

  // After weeks away, every asset gets its hourly history before any gets the last day's.
  const due = ready
    .filter(isDue)
    .map((subject) => ({ subject, rank: Number(subject.check.served), near: nearness(subject) }))
    .sort((a, b) => a.rank - b.rank || a.near - b.near)
    .map(({ subject }) => subject)
  if (due.length === 0) return
  const [first] = due
  const alike = due.filter(
    (subject) =>
      !subject.check.needsChart &&
      subject.asset.quoteCurrency === first.asset.quoteCurrency &&
      nextChart(subject, now).kind === 'day',
  )
  const sparesCharts = alike.length > 1 && alike[0] === first
  return sparesCharts ? { kind: 'dayRanges', subjects: alike } : nextChart(first, now)
}

/** @type {(check: Check, now: number) => Check} */
export const afterNoHistory = (check, now) => ({
  ...check,
  needsChart: true,
  failures: check.failures + 1,
  failedAt: now,
})

/**
 * The check once a reply has been applied to its cycle.
 * @type {(subject: Subject, request: HistoryRequest, applied: Cycle, now: number) => Check}
 */
export function afterHistory({ check, cycle }, { kind }, applied, now) {
  const reached = checkedTo(applied)
  if (!isDue({ cycle: applied, check })) return { ...check, failures: 0 }
  if (reached >= check.dueTo - LAG_MS) return { ...check, dueTo: reached, failures: 0 }
  if (kind === 'dayRanges') return { ...check, needsChart: true }
  const isCoarse = kind === 'span' && reached > checkedTo(cycle)
  return isCoarse ? { ...check, served: true, failures: 0 } : afterNoHistory(check, now)
}

/**
 * Adds a reply to the history held, keeping older points that it joins on to.
 * @type {(held: Series | undefined, request: ChartRequest, points: Point[]) => Series}
 */
export function joinSeries(held, { from, to }, points) {
  if (!held || held.from >= from || held.at < from) return { points, from, at: to }
  const older = held.points.filter(([time]) => time < from)
  return { points: [...older, ...points], from: held.from, at: to }
}
