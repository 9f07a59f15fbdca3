import { Decimal, MAX_WHOLE_DIGITS } from '../values/decimal.js'
import { isoOf } from '../values/time.js'
import { changeCycle } from './asset.js'
import { checkAgainFrom } from './checkedTime.js'
import { holdsNothing, withHoldings, withTrade } from './holdings.js'
import { isEntry, isUnreached, needsAnswer, reachedAt } from './level.js'
import { changePast } from './past.js'
import { Refusal } from './refusal.js'
import { decisionOn, deriveCycle, endWait, endWaitNow } from './status.js'
import { withoutUnsavedAnswers, withUnsavedDecision } from './typed/typing.js'

/** @import { Asset, AssetRecord, Cycle, Decision, Level, Mark } from './schema.js' */

/** @typedef {Pick<Decision, 'outcome' | 'reason' | 'executedPrice' | 'amount' | 'note'>} Choice */

/**
 * @typedef {object} Answer
 * @property {number} cycleNumber
 * @property {Level} level The level as the user saw it.
 * @property {Choice | null} choice Null takes the decision back.
 * @property {boolean} updateHoldings
 * @property {number} providerNow The present by the clock that dates history.
 * @property {Mark} [nearMiss] The price that came close to an entry, if one did.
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
  const decision = createDecision(level, choice, isoOf(now))
  return deriveCycle({ ...cycle, decisions: [...cycle.decisions, decision] }, now)
}

/**
 * Gives Did not apply to every level that has no mark and no decision.
 * @type {(record: AssetRecord, cycleId: string, now: number) => AssetRecord}
 */
export function finish(record, cycleId, now) {
  const { cycle } = record
  if (cycle.id !== cycleId || cycle.state !== 'armed') {
    throw new Refusal('This cycle was closed in another tab.')
  }
  if (cycle.levels.some(needsAnswer)) throw new Refusal('A reached level needs its answer first.')
  /** @type {Choice} */
  const choice = { outcome: 'did_not_apply', ...NO_TRADE, note: null }
  const finished = cycle.levels
    .filter(isUnreached)
    .reduce((open, level) => decide(open, level, choice, now), cycle)
  return { ...withoutUnsavedAnswers(record), cycle: finished }
}

/**
 * Changes a decision, or takes it back if there is no choice. The level keeps the earlier answer.
 * @type {(cycle: Cycle, level: Level, before: Decision, choice: Choice | null, now: number) => Cycle}
 */
function correct(cycle, level, before, choice, now) {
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
 * An entry that is Followed or Missed ends the wait. One that is Followed after a near miss came then.
 * @type {(cycle: Cycle, answer: Answer) => Cycle}
 */
function withEntry(cycle, { level, choice, providerNow, nearMiss }) {
  if (!isEntry(level) || !choice || choice.outcome === 'did_not_apply') return cycle
  return nearMiss && choice.outcome === 'followed'
    ? endWait(cycle, Date.parse(nearMiss.providerTime))
    : endWaitNow(cycle, providerNow)
}

/** @type {(record: AssetRecord, cycle: Cycle, answer: Answer) => void} */
function requireAnswerable(record, cycle, { level: seen, choice }) {
  const level = cycle.armedAt && findLevel(cycle, seen.id)
  if (!level) throw new Refusal('This level is not in an armed plan.')
  if (!choice && !canTakeBack(record, cycle)) {
    throw new Refusal('A new cycle has started, so this can only be corrected.')
  }
  if (choice && !choice.note && needsNote(level, choice.outcome, record.asset)) {
    throw new Refusal(NOTE_NEEDED)
  }
  const before = decisionOn(cycle.decisions, level)
  if (choice && (isUnreached(seen) || needsAnswer(seen))) {
    if (before) throw new Refusal('This level already has a decision.')
  } else if (!before || level.corrections.length !== seen.corrections.length) {
    throw new Refusal('This decision was changed in another tab. Open it again to see it.')
  }
}

/**
 * Records, corrects or takes back a decision, and counts its trade in the holdings, as one change.
 * With no `check` it refuses nothing, so that a sheet can warn of what a save would leave.
 * @type {(record: AssetRecord, answer: Answer, now: number, check?: typeof requireAnswerable) => AssetRecord}
 */
export function withAnswer(record, answer, now, check) {
  const { cycleNumber, level: seen, choice, updateHoldings, nearMiss } = answer
  let { asset } = record

  /** @param {Cycle} cycle */
  function rule(cycle) {
    check?.(record, cycle, answer)
    const level = findLevel(cycle, seen.id) ?? seen
    const before = decisionOn(cycle.decisions, level)
    if (updateHoldings) asset = withTrade(asset, level, { before, after: choice })
    const entered = withEntry(cycle, answer)
    if (before) return correct(entered, level, before, choice, now)
    return choice ? decide(entered, level, choice, now) : cycle
  }

  const isPast = cycleNumber < record.cycle.number
  const answered = isPast ? changePast(record, cycleNumber, rule) : changeCycle(record, rule)
  const counted =
    asset === record.asset ? answered : withHoldings(answered, asset.holdings, answer.providerNow)
  // A later chart is weighed against the near miss that dated the entry.
  return nearMiss ? { ...counted, closest: { ...counted.closest, [seen.id]: nearMiss } } : counted
}

/** @type {(record: AssetRecord, answer: Answer, now: number) => AssetRecord} */
export function answerLevel(record, answer, now) {
  const answered = withAnswer(record, answer, now, requireAnswerable)
  if (Decimal(answered.asset.holdings).e >= MAX_WHOLE_DIGITS) {
    throw new Refusal(`Holdings take at most ${MAX_WHOLE_DIGITS} digits before the decimal mark.`)
  }
  return withUnsavedDecision(answered, answer.level.id, null)
}
