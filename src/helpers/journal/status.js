import { isoOf } from '../values/time.js'
import { checkAgainFrom } from './checkedTime.js'
import { isEntry } from './level.js'
import { scoreOfCycle } from './score.js'

/** @import { Cycle, Decision, Level } from './schema.js' */

/** @type {(decisions: Decision[], level: Level) => Decision | undefined} */
export const decisionOn = (decisions, level) =>
  decisions.find(({ levelId }) => levelId === level.id)

/** @type {(cycle: Pick<Cycle, 'waitForEntry'>, level: Pick<Level, 'side'>) => boolean} */
export const dependsOnEntry = ({ waitForEntry }, level) => waitForEntry && !isEntry(level)

/**
 * When prices began to count for a level. Null while it waits for an entry.
 * @type {(cycle: Cycle, level: Level) => string | null}
 */
export const watchedFrom = (cycle, level) =>
  dependsOnEntry(cycle, level) ? cycle.enteredAt : cycle.armedAt

/**
 * Ends the wait for an entry, for good. An entry that turns out to have come sooner moves its end
 * back, and the time since is checked again for the exits.
 * @type {(cycle: Cycle, time: number) => Cycle}
 */
export function endWait(cycle, time) {
  const enteredAt = isoOf(Math.max(time, Date.parse(cycle.armedAt ?? '')))
  if (!cycle.waitForEntry || (cycle.enteredAt && cycle.enteredAt <= enteredAt)) return cycle
  return checkAgainFrom({ ...cycle, enteredAt }, enteredAt)
}

/**
 * Ends the wait as the user records a trade: no sooner than the checked time, whatever the clock says.
 * @type {(cycle: Cycle, providerNow: number) => Cycle}
 */
export const endWaitNow = (cycle, providerNow) =>
  cycle.checkedTo && !cycle.enteredAt
    ? endWait(cycle, Math.max(providerNow, Date.parse(cycle.checkedTo)))
    : cycle

/** @type {(level: Level, cycle: Cycle) => Level['status']} */
export function statusOf(level, cycle) {
  const decision = decisionOn(cycle.decisions, level)
  if (decision) return decision.outcome
  if (level.attentionAt) return 'attention'
  if (level.reachedAway) return 'away'
  return dependsOnEntry(cycle, level) && !cycle.enteredAt ? 'waiting' : 'pending'
}

/**
 * The one place that derives a cycle's state and score, and each level's status.
 * Every rule that changes a level or a decision ends here.
 * @type {(cycle: Cycle, now: number) => Cycle}
 */
export function deriveCycle(cycle, now) {
  const levels = cycle.levels.map((level) => ({ ...level, status: statusOf(level, cycle) }))
  const running = cycle.decisions.length === levels.length ? 'completed' : 'armed'
  const state = cycle.state === 'draft' || cycle.state === 'replaced' ? cycle.state : running
  const isOpen = state === 'draft' || state === 'armed'
  const closedAt = isOpen ? null : (cycle.closedAt ?? isoOf(now))
  return { ...cycle, levels, state, closedAt, score: scoreOfCycle(state, cycle.decisions) }
}
