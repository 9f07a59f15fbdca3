import { Decimal, MAX_WHOLE_DIGITS } from '../values/decimal.js'
import { isoOf } from '../values/time.js'
import { changeCycle } from './asset.js'
import { checkAgainFrom } from './checkedTime.js'
import { holdsNothing, withTrade } from './holdings.js'
import { isEntry, isUnreached, needsAnswer, reachedAt } from './level.js'
import { changePast } from './past.js'
import { Refusal } from './refusal.js'
import { decisionOn, deriveCycle, endWait } from './status.js'
import { withUnsavedDecision } from './typed/typing.js'

/** @import { Asset, AssetRecord, Cycle, Decision, Level } from './schema.js' */

/** @typedef {Pick<Decision, 'outcome' | 'reason' | 'executedPrice' | 'amount' | 'note'>} Choice */

/**
 * @typedef {object} Answer
 * @property {number} cycleNumber
 * @property {Level} level The level as the user saw it.
 * @property {Choice | null} choice Null takes the decision back.
 * @property {boolean} updateHoldings
 * @property {number} providerNow The present by the clock that dates history.
 */

const NO_TRADE = { reason: null, executedPrice: null, amount: null }

export const NOTE_NEEDED = 'The price reached this level. Note why it did not apply.'

/**
 * An exit with nothing to sell explains itself.
 * @type {(level: Level, outcome: string, asset: Asset) => boolean}
 */
export const needsNote = (level, outcome, asset) =>
  outcome === 'did_not_apply' &&
  reachedAt(level) !== undefined &&
  (isEntry(level) || !holdsNothing(asset))

/**
 * A cycle that was armed takes decisions until it is completed, also once it has been replaced.
 * @param {Cycle} cycle
 */
export const takesDecisions = ({ armedAt, state }) => armedAt !== null && state !== 'completed'

/** @type {(record: AssetRecord, cycle: Cycle) => boolean} */
export const canTakeBack = (record, cycle) => cycle.id === record.cycle.id || takesDecisions(cycle)

/** @type {(level: Level, choice: Choice, recordedAt: string) => Decision} */
function createDecision(level, { outcome, reason, executedPrice, amount, note }, recordedAt) {
  const ids = { id: `${level.id}.d`, levelId: level.id, cycleId: level.cycleId }
  const trade = { reason: outcome === 'missed' ? reason : null, executedPrice, amount }
  return { ...ids, outcome, ...(outcome === 'did_not_apply' ? NO_TRADE : trade), note, recordedAt }
}

/** @type {(cycle: Cycle, levelId: string) => Level | undefined} */
export const findLevel = (cycle, levelId) => cycle.levels.find(({ id }) => id === levelId)

/** @type {(cycle: Cycle, level: Level, choice: Choice, now: number) => Cycle} */
function decide(cycle, level, choice, now) {
  if (decisionOn(cycle.decisions, level)) throw new Refusal('This level already has a decision.')
  const decision = createDecision(level, choice, isoOf(now))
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
    .reduce((open, level) => decide(open, level, choice, now), cycle)
}

/**
 * Changes a decision, or takes it back if there is no choice. The level keeps the earlier answer.
 * @type {(cycle: Cycle, level: Level, answer: Answer, now: number) => Cycle}
 */
function correct(cycle, level, { level: seen, choice }, now) {
  const before = decisionOn(cycle.decisions, level)
  if (!before || level.corrections.length !== seen.corrections.length) {
    throw new Refusal('This decision was changed in another tab. Open it again to see it.')
  }
  const after = choice && createDecision(level, choice, before.recordedAt)
  const fields = /** @type {(keyof Decision)[]} */ (Object.keys(before))
  if (after && fields.every((field) => after[field] === before[field])) return cycle

  const { outcome, reason, executedPrice, amount, note, recordedAt } = before
  const earlier = { outcome, reason, executedPrice, amount, note, recordedAt }
  const corrections = [
    ...level.corrections,
    { ...earlier, correctedAt: isoOf(now), takenBack: !after },
  ]
  const corrected = {
    ...cycle,
    levels: cycle.levels.map((one) => (one === level ? { ...level, corrections } : one)),
    decisions: cycle.decisions.flatMap((one) => (one === before ? (after ?? []) : one)),
  }
  // The level was not watched while it had a decision, so that time is checked again.
  return deriveCycle(after ? corrected : checkAgainFrom(corrected, recordedAt), now)
}

/**
 * An entry that is Followed or Missed ends the wait. That is no sooner than the checked time,
 * whatever the clock says.
 * @type {(cycle: Cycle, answer: Answer) => Cycle}
 */
function withEntry(cycle, { level, choice, providerNow }) {
  if (cycle.enteredAt || !isEntry(level) || !choice || choice.outcome === 'did_not_apply')
    return cycle
  return endWait(cycle, Math.max(providerNow, Date.parse(cycle.checkedTo ?? '')))
}

/**
 * Records, corrects or takes back a decision, and counts its trade in the holdings, as one change.
 * @type {(record: AssetRecord, answer: Answer, now: number) => AssetRecord}
 */
export function answerLevel(record, answer, now) {
  const { cycleNumber, level: seen, choice, updateHoldings } = answer
  let { asset } = record

  /** @param {Cycle} cycle */
  function rule(cycle) {
    const level = cycle.armedAt && findLevel(cycle, seen.id)
    if (!level) throw new Refusal('This level is not in an armed plan.')
    if (!choice && !canTakeBack(record, cycle)) {
      throw new Refusal('A new cycle has started, so this can only be corrected.')
    }
    if (choice && !choice.note && needsNote(level, choice.outcome, asset)) {
      throw new Refusal(NOTE_NEEDED)
    }
    const before = decisionOn(cycle.decisions, level)
    if (updateHoldings) asset = withTrade(asset, level, { before, after: choice })
    if (Decimal(asset.holdings).e >= MAX_WHOLE_DIGITS) {
      throw new Refusal(`Holdings take at most ${MAX_WHOLE_DIGITS} digits before the decimal mark.`)
    }
    const isNew = choice && (isUnreached(seen) || needsAnswer(seen))
    const entered = withEntry(cycle, answer)
    return isNew ? decide(entered, level, choice, now) : correct(entered, level, answer, now)
  }

  const isPast = cycleNumber < record.cycle.number
  const answered = isPast ? changePast(record, cycleNumber, rule) : changeCycle(record, rule)
  return withUnsavedDecision(answered === record ? record : { ...answered, asset }, seen.id, null)
}
