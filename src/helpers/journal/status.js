import { reopenFrom } from './gaps.js'
import { isEntry, reachedAt } from './level.js'
import { scoreOfCycle } from './score.js'

/** @import { Cycle, Decision, Level, Mark } from './schema.js' */

/** @type {(decisions: Decision[], level: Level) => Decision | undefined} */
export const decisionOn = (decisions, level) =>
  decisions.find(({ levelId }) => levelId === level.id)

/**
 * A miss is a trade too if it has executed figures, or a reason that says so.
 * @param {Decision} decision
 */
const isTrade = ({ outcome, executedPrice, amount, reason }) =>
  outcome === 'followed' ||
  (outcome === 'missed' && Boolean(executedPrice ?? amount ?? reason?.startsWith('acted')))

/**
 * The first entry that was reached or traded, unless it was answered with no trade.
 * @type {(cycle: Pick<Cycle, 'levels' | 'decisions'>) => { level: Level, at: string } | undefined}
 */
export function firstEntry({ levels, decisions }) {
  const entered = levels.filter(isEntry).flatMap((level) => {
    const decision = decisionOn(decisions, level)
    if (decision && !isTrade(decision)) return []
    return [reachedAt(level), decision?.recordedAt].flatMap((at) => (at ? { level, at } : []))
  })
  return entered.sort((a, b) => Date.parse(a.at) - Date.parse(b.at))[0]
}

/** @type {(cycle: Pick<Cycle, 'waitForEntry'>, level: Pick<Level, 'side'>) => boolean} */
export const dependsOnEntry = ({ waitForEntry }, level) => waitForEntry && !isEntry(level)

/**
 * When prices began to count for a level. Null while it waits for an entry.
 * @type {(cycle: Cycle, level: Level) => string | null}
 */
export const watchedFrom = (cycle, level) =>
  dependsOnEntry(cycle, level) ? cycle.enteredAt : cycle.armedAt

/** @type {(level: Level, cycle: Cycle) => Level['status']} */
export function statusOf(level, cycle) {
  const decision = decisionOn(cycle.decisions, level)
  if (decision) return decision.outcome
  if (dependsOnEntry(cycle, level) && !cycle.enteredAt) return 'waiting'
  return level.attentionAt ? 'attention' : level.reachedAway ? 'away' : 'pending'
}

/**
 * An exit can hold marks from an entry that was then not traded. They are nothing to a later one.
 * @type {(level: Level, cycle: Cycle) => Level}
 */
function withoutEarlierMarks(level, cycle) {
  const { enteredAt, decisions } = cycle
  if (!enteredAt || !dependsOnEntry(cycle, level) || decisionOn(decisions, level)) return level
  const counted = (/** @type {Mark | null} */ mark) =>
    mark && mark.providerTime >= enteredAt ? mark : null
  const [flaggedBy, reachedAway] = [counted(level.flaggedBy), counted(level.reachedAway)]
  return { ...level, attentionAt: flaggedBy && level.attentionAt, flaggedBy, reachedAway }
}

/**
 * The one place that derives a cycle's entry, state and score, and each level's status.
 * Every rule that changes a level or a decision ends here.
 * @type {(changed: Cycle, now: number) => Cycle}
 */
export function deriveCycle(changed, now) {
  const enteredAt = (changed.waitForEntry && firstEntry(changed)?.at) || null
  // The time since a new entry was checked without the exits.
  const isNewEntry = enteredAt && enteredAt !== changed.enteredAt
  const cycle = { ...(isNewEntry ? reopenFrom(changed, enteredAt) : changed), enteredAt }
  const levels = cycle.levels
    .map((level) => withoutEarlierMarks(level, cycle))
    .map((level) => ({ ...level, status: statusOf(level, cycle) }))
  const running = cycle.decisions.length === levels.length ? 'completed' : 'armed'
  const state = cycle.state === 'draft' || cycle.state === 'replaced' ? cycle.state : running
  const isOpen = state === 'draft' || state === 'armed'
  const closedAt = isOpen ? null : (cycle.closedAt ?? new Date(now).toISOString())
  return { ...cycle, levels, state, closedAt, score: scoreOfCycle(state, cycle.decisions) }
}
