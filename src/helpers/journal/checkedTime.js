import { HOUR, isoOf, WRONG_CLOCK_MS } from '../values/time.js'

/** @import { Cycle, Hole } from './schema.js' */

// An armed cycle is checked up to `checkedTo`, except for its `holes`.

/** Points further apart than this leave a hole between them. */
export const HOLE_MS = 3 * HOUR

/**
 * What is left of a span once these points of time are known.
 * @type {(span: Hole, times: number[]) => Hole[]}
 */
function holesIn(span, times) {
  const [from, to] = [Date.parse(span.from), Date.parse(span.to)]
  const known = [from, ...times.filter((time) => time > from && time < to), to]
  return known.flatMap((time, index) =>
    time - known[index - 1] > HOLE_MS ? { from: isoOf(known[index - 1]), to: isoOf(time) } : [],
  )
}

/**
 * Closes the holes that a chart covers, and moves the checked time to its last point. A chart that
 * covers only later time moves nothing: the cycle changed while it was on its way.
 * @param {Cycle} cycle An armed one.
 * @param {{ coversFrom: number, times: number[] }} chart Its times are in order.
 * @returns {Cycle}
 */
export function checkByChart(cycle, { coversFrom, times }) {
  const from = cycle.checkedTo ?? ''
  const last = isoOf(times[times.length - 1])
  const checkedTo = coversFrom <= Date.parse(from) && last > from ? last : from
  const holes = [...cycle.holes, { from, to: checkedTo }].flatMap((span) => holesIn(span, times))
  const isSame = checkedTo === from && JSON.stringify(holes) === JSON.stringify(cycle.holes)
  return isSame ? cycle : { ...cycle, checkedTo, holes }
}

/**
 * Moves the checked time back, but never to before arming.
 * @type {(cycle: Cycle, time: string) => Cycle}
 */
export function checkAgainFrom(cycle, time) {
  const { armedAt, checkedTo } = cycle
  if (!armedAt || !checkedTo || time >= checkedTo) return cycle
  // A hole is found again whole, from its start.
  const from = cycle.holes.find((hole) => hole.from < time && time < hole.to)?.from ?? time
  const holes = cycle.holes.filter(({ to }) => to <= from)
  return { ...cycle, checkedTo: from > armedAt ? from : armedAt, holes }
}

/**
 * A time ahead of a clock that a fresh price has borne out came from a wrong one. It would keep
 * the prices until then from counting.
 * @type {(cycle: Cycle, now: number) => Cycle}
 */
export function withinClock(cycle, now) {
  const isAhead = (/** @type {string | null} */ time) =>
    Date.parse(time ?? '') > now + WRONG_CLOCK_MS
  if (cycle.state !== 'armed') return cycle
  if (isAhead(cycle.checkedTo)) {
    const armedAt = isoOf(Math.min(Date.parse(cycle.armedAt ?? ''), now))
    cycle = checkAgainFrom({ ...cycle, armedAt }, armedAt)
  }
  return isAhead(cycle.enteredAt) ? { ...cycle, enteredAt: cycle.checkedTo } : cycle
}
