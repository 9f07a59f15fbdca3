import { isPending, needsAnswer } from './level.js'
import { Refusal } from './refusal.js'
import { decisionOn, settle } from './score.js'

/** @import { Cycle, Decision, Level } from './schema.js' */

/** @typedef {Pick<Decision, 'outcome' | 'executedPrice' | 'amount' | 'note'>} Choice */

/** @type {Choice} */
const NOT_REACHED = { outcome: 'did_not_apply', executedPrice: null, amount: null, note: null }

export const NOTE_NEEDED = 'The price reached this level. Note why it did not apply.'

/** @type {(level: Level, outcome: string) => boolean} */
export const needsNote = (level, outcome) =>
  outcome === 'did_not_apply' && Boolean(level.attentionAt ?? level.reachedAway)

/** @type {(level: Level, choice: Choice, recordedAt: string) => Decision} */
function createDecision(level, { outcome, executedPrice, amount, note }, recordedAt) {
  if (needsNote(level, outcome) && !note) throw new Refusal(NOTE_NEEDED)
  const ids = { id: `${level.id}.d`, levelId: level.id, cycleId: level.cycleId }
  return { ...ids, outcome, executedPrice, amount, note, recordedAt }
}

/** @type {(cycle: Cycle, levelId: string) => Level | undefined} */
export const findLevel = (cycle, levelId) => cycle.levels.find(({ id }) => id === levelId)

/** @type {(cycle: Cycle, levelId: string, choice: Choice, now: number) => Cycle} */
export function decide(cycle, levelId, choice, now) {
  const level = findLevel(cycle, levelId)
  if (level && decisionOn(cycle.decisions, level)) {
    throw new Refusal('This level already has a decision.')
  }
  if (!level || cycle.state !== 'armed') throw new Refusal('This level is not in an armed plan.')
  const decision = createDecision(level, choice, new Date(now).toISOString())
  return settle({ ...cycle, decisions: [...cycle.decisions, decision] }, now)
}

/**
 * Gives Did not apply to every level that was not reached.
 * @type {(cycle: Cycle, cycleId: string, now: number) => Cycle}
 */
export function finish(cycle, cycleId, now) {
  if (cycle.id !== cycleId || cycle.state !== 'armed') {
    throw new Refusal('This cycle was closed in another tab.')
  }
  if (cycle.levels.some(needsAnswer)) throw new Refusal('A reached level needs its answer first.')
  return cycle.levels
    .filter(isPending)
    .reduce((open, { id }) => decide(open, id, NOT_REACHED, now), cycle)
}

/**
 * Changes a decision, or takes it back if there is no choice. The level keeps the earlier answer.
 * @param {Cycle} cycle
 * @param {Level} seen The level as the user saw it.
 * @param {Choice | null} choice
 * @param {number} now
 * @returns {Cycle}
 */
export function correct(cycle, seen, choice, now) {
  const level = findLevel(cycle, seen.id)
  if (!level) throw new Refusal('A new cycle has started, so this can only be corrected.')
  const before = decisionOn(cycle.decisions, level)
  if (!before || level.corrections.length !== seen.corrections.length) {
    throw new Refusal('This decision was changed in another tab. Open it again to see it.')
  }
  const after = choice && createDecision(level, choice, before.recordedAt)
  if (JSON.stringify(after) === JSON.stringify(before)) return cycle

  const { outcome, executedPrice, amount, note, recordedAt } = before
  const earlier = { outcome, executedPrice, amount, note, recordedAt }
  const correction = { ...earlier, correctedAt: new Date(now).toISOString(), takenBack: !after }
  const corrected = { ...level, corrections: [...level.corrections, correction] }
  const levels = cycle.levels.with(cycle.levels.indexOf(level), corrected)
  const decisions = cycle.decisions.flatMap((one) => (one === before ? (after ?? []) : one))
  // The level was not watched while it had a decision, so that time is checked again.
  const checkedTo = after ? cycle.checkedTo : cycle.armedAt
  return settle({ ...cycle, levels, decisions, checkedTo }, now)
}
