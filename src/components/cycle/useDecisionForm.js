import { computed, shallowRef, watch } from 'vue'
import { noteEntry, numberEntry } from '../../helpers/values/entry.js'

/** @import { Choice } from '../../helpers/journal/decisions.js' */
/** @import { Decision, Level } from '../../helpers/journal/schema.js' */

/**
 * The fields of a decision, and what a change of its outcome does to them.
 * @param {Level} level
 * @param {Decision} [earlier] The decision that is being corrected.
 */
export function useDecisionForm(level, earlier) {
  const outcome = shallowRef(earlier?.outcome ?? '')
  const reason = shallowRef(earlier?.reason ?? '')
  const price = shallowRef(numberEntry(earlier?.executedPrice))
  const amount = shallowRef(numberEntry(earlier?.amount))
  const note = shallowRef(noteEntry(earlier?.note))
  const asTyped = () => JSON.stringify([price, amount, note].map((entry) => entry.value.text))
  const untouched = asTyped()

  watch(outcome, (chosen, before) => {
    // The figures of a Followed would pass for a trade that never happened.
    if (before === 'followed' || chosen === 'did_not_apply')
      price.value = amount.value = numberEntry()
    // Likewise, another outcome's note is no reason why the level did not apply.
    if (!earlier?.note || earlier.outcome === 'did_not_apply') return
    if (chosen === 'did_not_apply' && note.value.text === earlier.note) note.value = noteEntry()
    else if (before === 'did_not_apply' && !note.value.text) note.value = noteEntry(earlier.note)
  })

  function fillAsPlanned() {
    outcome.value = 'followed'
    price.value = numberEntry(level.price)
    if (level.amount) amount.value = numberEntry(level.amount)
  }

  const choice = computed(() => {
    // Release 1.1 could store figures with a Did not apply, and they are no trade.
    const isTrade = outcome.value !== 'did_not_apply'
    return /** @type {Choice} */ ({
      outcome: outcome.value,
      reason: reason.value || null,
      executedPrice: isTrade ? price.value.value : null,
      amount: isTrade ? amount.value.value : null,
      note: note.value.value,
    })
  })
  const dirty = computed(() => asTyped() !== untouched)

  return { outcome, reason, price, amount, note, choice, dirty, fillAsPlanned }
}
