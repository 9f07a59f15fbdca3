/** @import { Level } from '../journal/schema.js' */
/** @import { Point } from './points.js' */

const COLUMNS = 120
/** The least room between two labels, as a share of the height. */
const LABEL_GAP = 13

/**
 * Keeps each column's lowest and highest point, so that no spike is lost.
 * @type {(points: Point[]) => Point[]}
 */
function thin(points) {
  const size = Math.ceil(points.length / COLUMNS)
  const kept = [points[0]]
  for (let start = 0; start < points.length; start += size) {
    const column = points.slice(start, start + size)
    const low = column.reduce((a, b) => (b[1] < a[1] ? b : a))
    const high = column.reduce((a, b) => (b[1] > a[1] ? b : a))
    kept.push(...column.filter((point) => point === low || point === high))
  }
  return [...kept, points[points.length - 1]]
}

/**
 * Lays out a price line and its levels, in % of the width and height. A level so far off that it
 * would flatten the line is left out.
 * @param {Point[]} history At least two, in order.
 * @param {Level[]} levels Highest first.
 */
export function layOutPicture(history, levels) {
  const points = thin(history)
  const prices = points.map(([, price]) => price)
  const [low, high] = [Math.min(...prices), Math.max(...prices)]
  const room = Math.max((high - low) * 1.5, high * 0.03)
  const near = levels.filter(({ price }) => +price >= low - room && +price <= high + room)
  const top = Math.max(high, ...near.map(({ price }) => +price)) + room * 0.08
  const bottom = Math.min(low, ...near.map(({ price }) => +price)) - room * 0.08
  const [start, end] = [points[0][0], points[points.length - 1][0]]
  const x = (/** @type {number} */ time) => (100 * (time - start)) / (end - start || 1)
  const y = (/** @type {number} */ price) => (100 * (top - price)) / (top - bottom)

  let labelledAt = -Infinity
  const lines = near.map((level) => {
    const height = y(+level.price)
    const labelled = height - labelledAt >= LABEL_GAP
    if (labelled) labelledAt = height
    const reached = level.reachedAway ?? level.flaggedBy
    const mark = reached && Math.min(Math.max(x(Date.parse(reached.providerTime)), 0), 100)
    return { level, y: height, labelled, mark }
  })
  const path = points
    .map(([time, price]) => `${x(time).toFixed(1)},${y(price).toFixed(1)}`)
    .join(' ')
  return { path, lines, low, high, start, leftOut: levels.length - near.length }
}
