import { checksum } from '../../values/checksum.js'

// The step from format 2 to 3. It reads format 2's lines itself, and never changes.

/**
 * The lines stay as they are. They are counted again, since format 2's checksum left the counts
 * out. It is carried over, so damage to the lines still shows.
 * @param {any} past
 */
function pastTo3({ packed, checksum: ofLines }) {
  const counts = { cycles: 0, completed: 0, decisions: 0, followed: 0, decided: 0 }
  for (const line of packed.split('\n').slice(1)) {
    const { 1: state, 8: answers } = JSON.parse(line)
    counts.cycles++
    counts.decisions += answers.length
    if (state !== 'completed') continue
    counts.completed++
    for (const [, outcome] of answers) {
      if (outcome === 'followed') counts.followed++
      if (outcome !== 'did_not_apply') counts.decided++
    }
  }
  return { packed, checksum: ofLines ^ checksum(Object.values(counts).join()), ...counts }
}

/** @param {any} answer */
const answerTo3 = (answer) => ({ ...answer, reason: null })

/** @param {any} record */
export function assetTo3({ cycle, past, ...record }) {
  const levels = cycle.levels.map((/** @type {any} */ level) => {
    const isAnswered = !['pending', 'away', 'attention'].includes(level.status)
    return {
      ...level,
      value: null,
      // Format 2 does not say whether an answer changed the holdings.
      holdingsChange: isAnswered || level.corrections.length > 0 ? null : '0',
      corrections: level.corrections.map(answerTo3),
    }
  })
  return {
    ...record,
    format: 3,
    cycle: {
      ...cycle,
      enteredAt: null,
      gaps: [],
      armedPrice: cycle.armedAt && cycle.anchorPrice,
      waitForEntry: false,
      levels,
      decisions: cycle.decisions.map(answerTo3),
    },
    past: pastTo3(past),
    closest: {},
    unsavedPlan: null,
  }
}

/** @param {any} settings */
export const settingsTo3 = (settings) => ({ ...settings, format: 3, safariNoticeSeen: false })
