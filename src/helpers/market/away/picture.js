import { directionOf } from '../../journal/marks.js'
import { DAY, MINUTE, timeLeft } from '../../values/time.js'
import { chartFrom, HISTORY_MS, HOURLY_MS } from './check.js'
import { HOLE_MS, splitAtHoles } from './replies.js'

/** @import { Cycle, Level, Mark } from '../../journal/schema.js' */
/** @import { Point } from './replies.js' */

/** @typedef {{ points: Point[], from: number, to: number }} Series An asset's history in memory. */
/** @typedef {{ kind: 'day' | 'span', from: number, to: number }} Asked */

const COLUMNS = 120
/** The least room between two labels, as a share of the height. */
const LABEL_GAP = 16
const REFRESH_MS = 30 * MINUTE

/**
 * Where a cycle's picture begins: at arming, but at least a day ago.
 * @type {(cycle: Cycle, now: number) => number}
 */
export const pictureFrom = ({ armedAt }, now) =>
  Math.max(Math.min(Date.parse(armedAt ?? ''), now - DAY), now - HISTORY_MS)

/**
 * The chart that a picture still lacks.
 * @type {(cycle: Cycle, series: Series | undefined, now: number) => Asked | undefined}
 */
export function pictureNeeds(cycle, series, now) {
  const from = pictureFrom(cycle, now)
  if (!series || series.from > from || series.to < from) {
    return { kind: from < now - DAY ? 'span' : 'day', from, to: now }
  }
  if (!timeLeft(series.to, REFRESH_MS, now)) return chartFrom(Math.min(series.to, now), now)
}

/** @type {(...lists: Point[][]) => Point[]} */
const merge = (...lists) => [...new Map(lists.flat())].sort((a, b) => a[0] - b[0])

/**
 * Adds a reply to the history in memory, so that the finest points of any time are kept.
 * @type {(series: Series | undefined, asked: Asked, points: Point[]) => Series}
 */
export function joinSeries(series, { kind, to, ...asked }, points) {
  const from = kind === 'day' ? to - DAY : asked.from
  const all = merge(series?.points ?? [], points)
  if (!series || series.to < from || to < series.from) return { points: all, from, to }
  return { points: all, from: Math.min(from, series.from), to: Math.max(to, series.to) }
}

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

/**
 * Keeps each column's lowest and highest point, and those that must stay.
 * @type {(run: Point[], size: number, kept: Set<number>) => Point[]}
 */
function thin(run, size, kept) {
  const drawn = [run[0]]
  for (let start = 0; start < run.length; start += size) {
    const column = run.slice(start, start + size)
    const low = column.reduce((a, b) => (b[1] < a[1] ? b : a))
    const high = column.reduce((a, b) => (b[1] > a[1] ? b : a))
    drawn.push(...column.filter((point) => point === low || point === high || kept.has(point[0])))
  }
  return [...drawn, run[run.length - 1]]
}

/**
 * Lays out a price line through every mark, and its levels, in % of the width and height. A level
 * so far off that it would flatten the line is left out.
 * @param {Point[]} history At least two, in order.
 * @param {Level[]} levels Highest first.
 * @param {Record<string, Mark>} closest
 */
export function layOutPicture(history, levels, closest) {
  /** @type {(level: Level, ...marks: (Mark | null)[]) => Point[]} */
  const pointsOf = (level, ...marks) =>
    marks.flatMap((mark) => (mark ? [pointOf(level, mark, history)] : []))
  const marks = levels.flatMap((level) =>
    pointsOf(level, level.reachedAway, level.flaggedBy, closest[level.id]),
  )
  const points = merge(history, marks)
  const [start, end] = [points[0][0], points[points.length - 1][0]]
  const runs = splitAtHoles(points, end - start > HOURLY_MS ? 2 * DAY : HOLE_MS).map((run) =>
    thin(run, Math.ceil(points.length / COLUMNS), new Set(marks.map(([time]) => time))),
  )

  const prices = runs.flat().map(([, price]) => price)
  const [low, high] = [Math.min(...prices), Math.max(...prices)]
  const room = Math.max((high - low) * 1.5, high * 0.03)
  const near = levels.filter(({ price }) => +price >= low - room && +price <= high + room)
  const top = Math.max(high, ...near.map(({ price }) => +price)) + room * 0.08
  const bottom = Math.min(low, ...near.map(({ price }) => +price)) - room * 0.08
  const x = (/** @type {number} */ time) => (100 * (time - start)) / (end - start || 1)
  const y = (/** @type {number} */ price) => (100 * (top - price)) / (top - bottom)

  let labelledAt = -Infinity
  const lines = near.map((level) => {
    const height = y(+level.price)
    const labelled = height - labelledAt >= LABEL_GAP
    if (labelled) labelledAt = height
    const [first] = pointsOf(level, level.reachedAway ?? level.flaggedBy)
    return { level, y: height, labelled, mark: first && { x: x(first[0]), y: y(first[1]) } }
  })
  const path = runs
    .map(
      (run) =>
        `M${run.map(([time, price]) => `${x(time).toFixed(1)},${y(price).toFixed(1)}`).join(' ')}`,
    )
    .join(' ')
  return { path, lines, low, high, start, leftOut: levels.length - near.length }
}
