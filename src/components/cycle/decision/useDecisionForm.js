import { computed, shallowRef } from 'vue'
import { choiceOf, typedDecision } from '../../../helpers/journal/typed/typedDecision.js'
import { withUnsavedDecision } from '../../../helpers/journal/typed/typing.js'
import { useKeptTyping } from '../../plan/useKeptTyping.js'

/** @import { AssetRecord, Decision, Level, UnsavedDecision } from '../../../helpers/journal/schema.js' */

/** @param {UnsavedDecision} form */
function typingIn({ price, amount, inMoney, note }) {
  const texts = [price, amount, note].map(({ text }) => text.trim())
  return JSON.stringify([texts, texts[1] && inMoney])
}

/** @param {UnsavedDecision} form */
const choicesIn = ({ outcome, reason, updateHoldings }) => [outcome, reason, updateHoldings].join()

/**
 * A decision's sheet as it was left, or else as it is saved.
 * @param {AssetRecord} record
 * @param {Level} level
 * @param {Decision} [saved] The decision that is being corrected.
 */
export function useDecisionForm(record, level, saved) {
  const unchanged = typedDecision(level, saved)
  const kept = record.unsavedDecisions[level.id]
  const form = shallowRef({ ...unchanged, ...kept })
  const hasTyping = computed(() => typingIn(form.value) !== typingIn(unchanged))
  /** Closing the sheet asks about typing or a kept answer, but not about a tap or two. */
  const dirty = computed(() => hasTyping.value || Boolean(kept))
  useKeptTyping({
    asset: record.asset,
    isDirty: () => hasTyping.value || choicesIn(form.value) !== choicesIn(unchanged),
    typed: () => form.value,
    keep: (latest, typed) => withUnsavedDecision(latest, level.id, typed),
  })

  return { form, dirty, choice: computed(() => choiceOf(form.value, level)) }
}
