import { directionOf, isPending } from '../../journal/level.js'
import { HOUR } from '../../values/time.js'
import { chartFrom, chartToCheck, checkedTime, mustWait, takesCheck } from './check.js'
import { pictureNeeds } from './series.js'

// Which request for history goes next.

/** @import { AssetRecord } from '../../journal/schema.js' */
/** @import { Priority } from '../budget.js' */
/** @import { ChartRequest, Check } from './check.js' */
/** @import { Series } from './series.js' */

/**
 * An asset that was armed and has had a price in this session.
 * @typedef {{ record: AssetRecord, price: string, awayFrom: number, check: Check, series?: Series }} AssetToCheck
 */

/**
 * A chart of one asset, or the day's range of several.
 * @typedef {{ priority: Priority } & ({ one: AssetToCheck, chart: ChartRequest }
 *   | { ranged: AssetToCheck[], passedOver: AssetToCheck[] })} Step
 */

/** @param {AssetToCheck} one */
export const isDue = ({ record, check }) => check.stage === 'due' && takesCheck(record.cycle)

/** Keeps a distance of 0 from outranking any length of unchecked time. */
const LEAST_DISTANCE = 0.005
/** How far a coin with no range is taken to have moved, beside others that have one. */
const USUAL_MOVE = 0.03

/**
 * The lower it is, the likelier the unchecked time holds a crossing: prices wander with the root
 * of time. A coin whose history failed counts its time from then, or it would soon lead again.
 * @type {(one: AssetToCheck, assumedMove: number, now: number) => number}
 */
function unlikeliness({ record, price, check: { range } }, assumedMove, now) {
  const { cycle, closest, chartFailedAt } = record
  const distances = cycle.levels.filter(isPending).map((level) => {
    const direction = directionOf(level)
    const edge =
      (direction < 0 ? range?.low : range?.high) ?? +price * (1 + direction * assumedMove)
    const [toPrice, toEdge] = [price, edge].map((seen) => direction * (1 - +seen / +level.price))
    // An edge that falls short of a level with a near miss tells nothing new.
    return closest[level.id] && toEdge > 0 ? toPrice : Math.min(toPrice, toEdge)
  })
  const since = Math.max(checkedTime(cycle), chartFailedAt ? Date.parse(chartFailedAt) : 0)
  const hours = Math.max((now - since) / HOUR, 0.1)
  return (LEAST_DISTANCE + Math.max(Math.min(1, ...distances), 0)) / Math.sqrt(hours)
}

/**
 * One range for a check, in the currency with the most assets. It is not worth a request if
 * five-minute charts can check them all at once.
 * @type {(due: AssetToCheck[], freeRequests: number, now: number) => Step | undefined}
 */
function rangeStep(due, freeRequests, now) {
  const unranged = due.filter(
    ({ record, check }) =>
      record.cycle.state === 'armed' && check.range === undefined && !check.failures,
  )
  const isFine = (/** @type {AssetToCheck} */ { record, check }) =>
    chartToCheck(record.cycle, check, now).kind === 'day'
  if (unranged.length === 0 || (due.length <= freeRequests && unranged.every(isFine))) return

  const currencies = new Set(unranged.map(({ record }) => record.asset.quoteCurrency))
  const [ranged, ...others] = [...currencies]
    .map((currency) => unranged.filter(({ record }) => record.asset.quoteCurrency === currency))
    .sort((a, b) => b.length - a.length)
  return { priority: 'visible', ranged, passedOver: others.flat() }
}

/**
 * The asset on screen goes first, then the range, then the likeliest crossing. When nothing else
 * waits, the last day of an hourly check is read again in five-minute points.
 * @param {AssetToCheck[]} assets
 * @param {{ symbolOnScreen: string | null, freeRequests: number }} facts
 * @param {number} now
 * @returns {Step | undefined}
 */
export function nextStep(assets, { symbolOnScreen, freeRequests }, now) {
  const ready = assets.filter(({ check }) => !mustWait(check, now))
  const shown = ready.find(({ record }) => record.asset.symbol === symbolOnScreen)
  if (shown) {
    const { record, check, series } = shown
    const chart = isDue(shown)
      ? chartToCheck(record.cycle, check, now)
      : pictureNeeds(record.cycle, series, now)
    if (chart) return { priority: 'visible', one: shown, chart }
  }

  const due = ready.filter(isDue)
  const range = rangeStep(due, freeRequests, now)
  if (range) return range
  const hourly = ready.filter(({ check }) => check.stage === 'hourly')
  const assumedMove = assets.some(({ check }) => check.range) ? USUAL_MOVE : 0
  const one = (due.length > 0 ? due : hourly)
    .map((one) => ({ one, score: unlikeliness(one, assumedMove, now) }))
    .sort((a, b) => a.score - b.score)[0]?.one
  if (!one) return
  const { record, check } = one
  const chart = isDue(one) ? chartToCheck(record.cycle, check, now) : chartFrom(now, now)
  return { priority: 'background', one, chart }
}
