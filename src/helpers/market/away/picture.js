import { HOLE_MS } from '../../journal/checkedTime.js'
import { directionOf, highestFirst } from '../../journal/level.js'
import { watchedFrom } from '../../journal/status.js'
import { DAY, HOUR, MINUTE } from '../../values/time.js'
import { mergePoints } from './series.js'

/** @import { Cycle, Level, Mark } from '../../journal/schema.js' */
/** @import { Point } from './replies.js' */

const COLUMNS = 120
/** The least room between two labels, as a share of the height. */
const LABEL_GAP = 14
/** A plan that was just armed has room for its levels, which start there. */
const LEAST_ARMED_MS = 12 * HOUR

/**
 * A day's low or high has no time of its own, so it stands where the chart came nearest to it.
 * @type {(level: Level, mark: Mark, points: Point[]) => Point}
 */
function pointOf(level, { price, providerTime, fromRange }, points) {
  const time = Date.parse(providerTime)
  const day = fromRange ? points.filter(([at]) => at <= time && at >= time - DAY) : []
  const [nearest] = day.sort((a, b) => (b[1] - a[1]) * directionOf(level))
  return [nearest?.[0] ?? time, Number(price)]
}

/** @param {Point[]} points */
function splitAtHoles(points) {
  /** @type {Point[][]} */
  const runs = []
  points.forEach((point, index) => {
    if (index === 0 || point[0] - points[index - 1][0] > HOLE_MS) runs.push([point])
    else runs[runs.length - 1].push(point)
  })
  return runs
}

/** @param {Point[]} points At least one. */
const extremesOf = (points) => [
  points.reduce((a, b) => (b[1] < a[1] ? b : a)),
  points.reduce((a, b) => (b[1] > a[1] ? b : a)),
]

/**
 * Keeps each column's lowest and highest point, and those that must stay.
 * @type {(run: Point[], size: number, kept: Set<number>) => Point[]}
 */
function thin(run, size, kept) {
  const drawn = [run[0]]
  for (let start = 0; start < run.length; start += size) {
    const column = run.slice(start, start + size)
    const extremes = extremesOf(column)
    drawn.push(...column.filter((point) => extremes.includes(point) || kept.has(point[0])))
  }
  return [...drawn, run[run.length - 1]]
}

/**
 * Lays out a price line through every mark, and its levels from when each was watched, in % of the
 * width and height. A level so far off that it would flatten the line is left out.
 * @param {{ history: Point[], latest: Point[], loaded: { from: number, to: number } }} prices At
 *   least two in order, the live prices, and the time for which history is loaded with no break.
 * @param {Cycle} cycle One that was armed.
 * @param {Record<string, Mark>} closest
 */
export function layOutPicture({ history, latest, loaded }, cycle, closest) {
  const [levels, armedAt] = [highestFirst(cycle.levels), Date.parse(cycle.armedAt ?? '')]
  /** @type {(level: Level, ...marks: (Mark | null)[]) => Point[]} */
  const pointsOf = (level, ...marks) =>
    marks.flatMap((mark) => (mark ? [pointOf(level, mark, history)] : []))
  const marks = levels.flatMap((level) =>
    pointsOf(level, level.reachedAway, level.flaggedBy, closest[level.id]),
  )
  const points = mergePoints(history, latest, marks)
  const [start, last] = [points[0][0], points[points.length - 1][0]]
  const end = Math.max(last, armedAt + LEAST_ARMED_MS)
  const since = points.filter(([time]) => time >= armedAt)
  const before = points.slice(0, points.length - since.length + 1)

  const [low, high] = extremesOf(points).map(([, price]) => price)
  const room = Math.max((high - low) * 1.5, high * 0.03)
  const near = levels.filter(({ price }) => +price >= low - room && +price <= high + room)
  const top = Math.max(high, ...near.map(({ price }) => +price)) + room * 0.08
  const bottom = Math.min(low, ...near.map(({ price }) => +price)) - room * 0.08
  const x = (/** @type {number} */ time) => Math.max((100 * (time - start)) / (end - start), 0)
  const y = (/** @type {number} */ price) => (100 * (top - price)) / (top - bottom)

  let labelledAt = -Infinity
  const lines = near.map((level) => {
    const height = y(+level.price)
    const labelled = height - labelledAt >= LABEL_GAP
    if (labelled) labelledAt = height
    const from = watchedFrom(cycle, level)
    const [first] = pointsOf(level, level.reachedAway ?? level.flaggedBy)
    const mark = first && { x: x(first[0]), y: y(first[1]) }
    return { level, x: x(from ? Date.parse(from) : last), y: height, labelled, mark }
  })

  const kept = new Set(marks.map(([time]) => time))
  /** @param {Point[]} part */
  const pathOf = (part) =>
    splitAtHoles(part)
      .map((run) => thin(run, Math.ceil(points.length / COLUMNS), kept))
      .map((run) => run.map(([time, price]) => `${x(time).toFixed(1)},${y(price).toFixed(1)}`))
      .map((pairs) => `M${pairs.join(' ')}`)
      .join(' ')
  /** @param {Point} point */
  function extreme([time, price]) {
    const around = history.filter(([at]) => Math.abs(at - time) < 20 * MINUTE)
    return { price, isHourly: around.length === 1 && around[0][1] === price }
  }
  // An older mark can stand in time that is not loaded, whose low and high are not known.
  const known = since.filter(([time]) => time >= loaded.from && time <= loaded.to)
  return {
    pathBefore: before.length > 1 ? pathOf(before) : '',
    path: pathOf(since),
    lines,
    extremes: known.length > 1 ? extremesOf(known).map(extreme) : null,
    start: Math.max(history[0][0], loaded.from, armedAt),
    leftOut: levels.length - near.length,
  }
}
