/** @import { AssetRecord, Cycle, Decision } from './schema.js' */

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
const credited = ({ state, decisions }) => (state === 'completed' ? decisions : [])

/** @param {Pick<Cycle, 'state' | 'decisions'>} cycle */
export const tallyCycle = (cycle) => tallyDecisions(credited(cycle))

/** @type {(tallies: Tally[]) => Tally} */
export const pool = (tallies) => ({
  followed: tallies.reduce((sum, { followed }) => sum + followed, 0),
  decided: tallies.reduce((sum, { decided }) => sum + decided, 0),
})

/** @param {AssetRecord} record */
export const tallyRecord = ({ cycle, past }) => pool([past, tallyCycle(cycle)])

/** @param {AssetRecord} record */
export const hasCompleted = ({ cycle, past }) => past.completed > 0 || cycle.state === 'completed'

/**
 * Rounds half up. Multiplying first keeps 23 of 40 at exactly 57.5.
 * @param {Tally} tally
 */
export const scoreOf = ({ followed, decided }) =>
  decided ? Math.round((followed * 100) / decided) : null

/** @type {(state: Cycle['state'], decisions: Decision[]) => number | null} */
export const scoreOfCycle = (state, decisions) => scoreOf(tallyCycle({ state, decisions }))
