import { changeCycle } from './asset.js'
import { reopenFrom } from './gaps.js'
import { countTrade } from './holdings.js'
import { isUnreached, needsAnswer, reachedAt } from './level.js'
import { changePast } from './past.js'
import { Refusal } from './refusal.js'
import { decisionOn, deriveCycle, watchedFrom } from './status.js'

/** @import { AssetRecord, Cycle, Decision, Level } from './schema.js' */

/** @typedef {Pick<Decision, 'outcome' | 'reason' | 'executedPrice' | 'amount' | 'note'>} Choice */

/**
 * @typedef {object} Answer
 * @property {number} cycleNumber
 * @property {Level} level The level as the user saw it.
 * @property {Choice | null} choice Null takes the decision back.
 * @property {boolean} updateHoldings
 */

const NO_TRADE = { reason: null, executedPrice: null, amount: null }

export const NOTE_NEEDED = 'The price reached this level. Note why it did not apply.'

/** @type {(level: Level, outcome: string) => boolean} */
export const needsNote = (level, outcome) =>
  outcome === 'did_not_apply' && level.status !== 'waiting' && reachedAt(level) !== undefined

/** @type {(level: Level, choice: Choice, recordedAt: string) => Decision} */
function createDecision(level, { outcome, reason, executedPrice, amount, note }, recordedAt) {
  if (needsNote(level, outcome) && !note) throw new Refusal(NOTE_NEEDED)
  const ids = { id: `${level.id}.d`, levelId: level.id, cycleId: level.cycleId }
  const trade = { reason: outcome === 'missed' ? reason : null, executedPrice, amount }
  return { ...ids, outcome, ...(outcome === 'did_not_apply' ? NO_TRADE : trade), note, recordedAt }
}

/** @type {(cycle: Cycle, levelId: string) => Level | undefined} */
export const findLevel = (cycle, levelId) => cycle.levels.find(({ id }) => id === levelId)

/** @type {(cycle: Cycle, levelId: string, change: Partial<Level>) => Cycle} */
const changeLevel = (cycle, levelId, change) => ({
  ...cycle,
  levels: cycle.levels.map((level) => (level.id === levelId ? { ...level, ...change } : level)),
})

/** @type {(cycle: Cycle, levelId: string, choice: Choice, now: number) => Cycle} */
export function decide(cycle, levelId, choice, now) {
  const level = findLevel(cycle, levelId)
  if (level && decisionOn(cycle.decisions, level)) {
    throw new Refusal('This level already has a decision.')
  }
  if (!level || cycle.state !== 'armed') throw new Refusal('This level is not in an armed plan.')
  const decision = createDecision(level, choice, new Date(now).toISOString())
  return deriveCycle({ ...cycle, decisions: [...cycle.decisions, decision] }, now)
}

/**
 * Gives Did not apply to every level that has no mark and no decision.
 * @type {(cycle: Cycle, cycleId: string, now: number) => Cycle}
 */
export function finish(cycle, cycleId, now) {
  if (cycle.id !== cycleId || cycle.state !== 'armed') {
    throw new Refusal('This cycle was closed in another tab.')
  }
  if (cycle.levels.some(needsAnswer)) throw new Refusal('A reached level needs its answer first.')
  /** @type {Choice} */
  const choice = { outcome: 'did_not_apply', ...NO_TRADE, note: null }
  return cycle.levels
    .filter(isUnreached)
    .reduce((open, { id }) => decide(open, id, choice, now), cycle)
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
  const fields = /** @type {(keyof Decision)[]} */ (Object.keys(before))
  if (after && fields.every((field) => after[field] === before[field])) return cycle

  const { outcome, reason, executedPrice, amount, note, recordedAt } = before
  const earlier = { outcome, reason, executedPrice, amount, note, recordedAt }
  const correction = { ...earlier, correctedAt: new Date(now).toISOString(), takenBack: !after }
  const corrected = {
    ...changeLevel(cycle, level.id, { corrections: [...level.corrections, correction] }),
    decisions: cycle.decisions.flatMap((one) => (one === before ? (after ?? []) : one)),
  }
  // The level was not watched while it had a decision, so that time is checked again.
  const recheckFrom = after || reachedAt(level) ? null : watchedFrom(cycle, level)
  return deriveCycle(reopenFrom(corrected, recheckFrom), now)
}

/**
 * Records, corrects or takes back a decision, and counts its trade in the holdings, as one change.
 * @type {(record: AssetRecord, answer: Answer, now: number) => AssetRecord}
 */
export function answerLevel(record, { cycleNumber, level: seen, choice, updateHoldings }, now) {
  const isNew = choice && (isUnreached(seen) || needsAnswer(seen))
  let { holdings } = record.asset

  /** @param {Cycle} before */
  function rule(before) {
    const cycle = isNew ? decide(before, seen.id, choice, now) : correct(before, seen, choice, now)
    const level = /** @type {Level} */ (findLevel(cycle, seen.id))
    const amount = decisionOn(cycle.decisions, level)?.amount ?? null
    const { holdingsChange, ...counted } = countTrade(
      { holdings, level },
      { amount, updateHoldings },
    )
    holdings = counted.holdings
    const isSame = holdingsChange === level.holdingsChange
    return isSame ? cycle : changeLevel(cycle, level.id, { holdingsChange })
  }

  const isPast = choice && cycleNumber < record.cycle.number
  const answered = isPast ? changePast(record, cycleNumber, rule) : changeCycle(record, rule)
  return answered === record ? record : { ...answered, asset: { ...record.asset, holdings } }
}
