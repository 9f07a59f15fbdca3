import { CLOCKS_DIFFER_MS } from '../values/time.js'

/** @import { Cycle, Gap } from './schema.js' */

// An armed cycle is checked up to `checkedTo`, except for its `gaps`. Times here are ISO strings
// in UTC, which sort as the times do.

/** @typedef {{ from: string, to: string }} Span */

/**
 * Renames the gaps inside a span, or closes those that get no new kind.
 * @type {(cycle: Cycle, span: Span, rename: (kind: Gap['kind']) => Gap['kind'] | null) => Cycle}
 */
export function changeGaps(cycle, { from, to }, rename) {
  if (from >= to) return cycle
  const pieces = cycle.gaps.flatMap((gap) => {
    if (gap.to <= from || gap.from >= to) return gap
    const kind = rename(gap.kind)
    const inside = { from: gap.from > from ? gap.from : from, to: gap.to < to ? gap.to : to }
    return [{ ...gap, to: from }, ...(kind ? [{ ...inside, kind }] : []), { ...gap, from: to }]
  })
  /** @type {Gap[]} */
  const gaps = []
  for (const piece of pieces.filter(({ from, to }) => from < to)) {
    const last = gaps.at(-1)
    if (last?.kind === piece.kind && last.to === piece.from) last.to = piece.to
    else gaps.push({ ...piece })
  }
  return { ...cycle, gaps }
}

/**
 * Moves `checkedTo` on. The time that it passes is a gap until a reply closes it.
 * @type {(cycle: Cycle, to: string) => Cycle}
 */
export function extendTo(cycle, to) {
  const { checkedTo, gaps } = cycle
  if (!checkedTo || to <= checkedTo) return cycle
  return { ...cycle, checkedTo: to, gaps: [...gaps, { from: checkedTo, to, kind: 'unread' }] }
}

/**
 * Has all the time from a moment on checked again.
 * @type {(cycle: Cycle, from: string | null) => Cycle}
 */
export function reopenFrom(cycle, from) {
  const { checkedTo } = cycle
  if (!from || !checkedTo || from >= checkedTo) return cycle
  return { ...changeGaps(cycle, { from, to: checkedTo }, () => null), checkedTo: from }
}

/** @type {(cycle: Cycle, kind: Gap['kind']) => Gap[]} */
export const gapsOf = ({ gaps }, kind) => gaps.filter((gap) => gap.kind === kind)

/**
 * Where the time begins that no reply has spoken of.
 * @param {Cycle} cycle An armed one.
 */
export const unreadFrom = (cycle) =>
  Date.parse(gapsOf(cycle, 'unread')[0]?.from ?? cycle.checkedTo ?? '')

/**
 * A time ahead of a clock that a fresh price has borne out came from a wrong one, and checks nothing.
 * @type {(cycle: Cycle, now: number) => Cycle}
 */
export function withinClock(cycle, now) {
  if (cycle.state !== 'armed' || Date.parse(cycle.checkedTo ?? '') <= now + CLOCKS_DIFFER_MS)
    return cycle
  const armedAt = new Date(Math.min(Date.parse(cycle.armedAt ?? ''), now)).toISOString()
  return reopenFrom({ ...cycle, armedAt }, armedAt)
}
