/** @import { Cycle } from './schema.js' */

/** @typedef {{ followed: number, decided: number }} Tally */

/** @type {(cycles: Pick<Cycle, 'decisions'>[]) => Tally} */
export function tallyDecisions(cycles) {
  const tally = { followed: 0, decided: 0 }
  for (const { decisions } of cycles) {
    tally.decided += decisions.length
    for (const { outcome } of decisions) if (outcome === 'followed') tally.followed++
  }
  return tally
}

/**
 * What a ring pools: only a completed cycle earns credit.
 * @param {Cycle[]} cycles
 */
export const tallyCycles = (cycles) =>
  tallyDecisions(cycles.filter(({ state }) => state === 'completed'))

/**
 * Rounds half up. Multiplying first keeps 23 of 40 at exactly 57.5.
 * @param {Tally} tally
 */
export const scoreOf = ({ followed, decided }) =>
  decided ? Math.round((followed * 100) / decided) : null
