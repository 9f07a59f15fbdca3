/** @import { AssetRecord, Cycle, Decision, Level } from './schema.js' */

/** @typedef {{ followed: number, decided: number }} Tally "Did not apply" is in neither. */

/** @type {(decisions: Decision[]) => Tally} */
export function tallyDecisions(decisions) {
  const tally = { followed: 0, decided: 0 }
  for (const { outcome } of decisions) {
    if (outcome !== 'did_not_apply') tally.decided++
    if (outcome === 'followed') tally.followed++
  }
  return tally
}

/**
 * The decisions that a ring pools: only a completed cycle earns credit.
 * @param {Pick<Cycle, 'state' | 'decisions'>} cycle
 */
export const credited = ({ state, decisions }) => (state === 'completed' ? decisions : [])

/** @param {Pick<Cycle, 'state' | 'decisions'>} cycle */
export const tallyCycle = (cycle) => tallyDecisions(credited(cycle))

/** @type {(tallies: Tally[]) => Tally} */
export const pool = (tallies) => ({
  followed: tallies.reduce((sum, { followed }) => sum + followed, 0),
  decided: tallies.reduce((sum, { decided }) => sum + decided, 0),
})

/** @param {AssetRecord} record */
export const tallyRecord = ({ cycle, past }) => pool([past, tallyCycle(cycle)])

/**
 * Rounds half up. Multiplying first keeps 23 of 40 at exactly 57.5.
 * @param {Tally} tally
 */
export const scoreOf = ({ followed, decided }) =>
  decided ? Math.round((followed * 100) / decided) : null

/** @type {(state: Cycle['state'], decisions: Decision[]) => number | null} */
export const scoreOfCycle = (state, decisions) => scoreOf(tallyCycle({ state, decisions }))

/** @type {(decisions: Decision[], level: Level) => Decision | undefined} */
export const decisionOn = (decisions, level) =>
  decisions.find(({ levelId }) => levelId === level.id)

/** @type {(level: Level, decisions: Decision[]) => Level['status']} */
export const statusOf = (level, decisions) =>
  decisionOn(decisions, level)?.outcome ??
  (level.attentionAt ? 'attention' : level.reachedAway ? 'away' : 'pending')

/**
 * The one place that derives each level's status, and a cycle's state and score.
 * Every rule that changes a flag or a decision ends here.
 * @type {(cycle: Cycle, now: number) => Cycle}
 */
export function settle(cycle, now) {
  const { decisions } = cycle
  const levels = cycle.levels.map((level) => ({ ...level, status: statusOf(level, decisions) }))
  const running = decisions.length === levels.length ? 'completed' : 'armed'
  const state = cycle.state === 'draft' || cycle.state === 'replaced' ? cycle.state : running
  const isOpen = state === 'draft' || state === 'armed'
  const closedAt = isOpen ? null : (cycle.closedAt ?? new Date(now).toISOString())
  return { ...cycle, levels, state, closedAt, score: scoreOfCycle(state, decisions) }
}
