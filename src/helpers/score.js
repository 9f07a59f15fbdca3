/** @import { Cycle, Decision } from './schema.js' */

/** @typedef {{ followed: number, decided: number }} Tally */

/** @type {(decisions: Decision[]) => Tally} */
export const tallyDecisions = (decisions) => ({
  followed: decisions.filter(({ outcome }) => outcome === 'followed').length,
  decided: decisions.length,
})

/**
 * Pools the decisions of completed cycles. No other cycle earns credit.
 * @type {(cycles: Cycle[]) => Tally}
 */
export const tallyCycles = (cycles) =>
  tallyDecisions(cycles.flatMap((cycle) => (cycle.state === 'completed' ? cycle.decisions : [])))

/**
 * Rounds half up. Multiplying first keeps 23 of 40 at exactly 57.5.
 * @param {Tally} tally
 */
export const scoreOf = ({ followed, decided }) =>
  decided ? Math.round((followed * 100) / decided) : null
