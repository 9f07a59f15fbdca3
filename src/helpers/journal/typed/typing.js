import { planVersion } from '../cycle.js'

/** @import { AssetRecord, UnsavedDecision, UnsavedPlan } from '../schema.js' */

// What was typed and not saved is kept with its asset, since a phone may end the app out of sight.

export const NO_TYPING = { unsavedPlan: null, unsavedDecisions: {} }

/**
 * The typing that the editor would bring back: that for the Draft as it still stands.
 * @param {AssetRecord} record
 */
export const keptPlan = ({ cycle, unsavedPlan }) =>
  cycle.state === 'draft' && unsavedPlan?.version === planVersion(cycle) ? unsavedPlan : null

/** @param {AssetRecord} record */
export const hasTyping = (record) =>
  keptPlan(record) !== null || Object.keys(record.unsavedDecisions).length > 0

/** @type {(record: AssetRecord, unsavedPlan: UnsavedPlan | null) => AssetRecord} */
export const withUnsavedPlan = (record, unsavedPlan) =>
  unsavedPlan || record.unsavedPlan ? { ...record, unsavedPlan } : record

/** @type {(record: AssetRecord, levelId: string, typed: UnsavedDecision | null) => AssetRecord} */
export function withUnsavedDecision(record, levelId, typed) {
  const { [levelId]: kept, ...others } = record.unsavedDecisions
  if (typed) return { ...record, unsavedDecisions: { ...others, [levelId]: typed } }
  return kept ? { ...record, unsavedDecisions: others } : record
}

/**
 * The current cycle's levels that have an unsaved answer.
 * @param {AssetRecord} record
 */
export const levelsWithTyping = ({ cycle, unsavedDecisions }) =>
  cycle.levels.filter(({ id }) => id in unsavedDecisions)

/** @type {(record: AssetRecord) => AssetRecord} */
export const withoutUnsavedAnswers = (record) =>
  levelsWithTyping(record).reduce((left, { id }) => withUnsavedDecision(left, id, null), record)
