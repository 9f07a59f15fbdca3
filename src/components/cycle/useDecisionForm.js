import { computed, shallowReactive, watch } from 'vue'
import { coinsOf, plannedAmount } from '../../helpers/journal/typed/typedAmount.js'
import { withUnsavedDecision } from '../../helpers/journal/typed/typing.js'
import { noteField, numberField } from '../../helpers/values/field.js'
import { useKeptTyping } from '../plan/useKeptTyping.js'

/** @import { Choice } from '../../helpers/journal/decisions.js' */
/** @import { AssetRecord, Decision, Level, UnsavedDecision } from '../../helpers/journal/schema.js' */

/** @param {UnsavedDecision} form */
const asTyped = ({ price, amount, inMoney, note }) =>
  JSON.stringify([price.text, amount.text, amount.text && inMoney, note.text])

/**
 * The fields of a decision, and what a change of its outcome does to them.
 * @param {AssetRecord} record
 * @param {Level} level
 * @param {Decision} [earlier] The decision that is being corrected.
 */
export function useDecisionForm(record, level, earlier) {
  const planned = { price: numberField(level.price), ...plannedAmount(level) }
  const noFigures = { ...planned, price: numberField(), amount: numberField() }
  /** @type {UnsavedDecision} */
  const saved = {
    outcome: earlier?.outcome ?? '',
    reason: earlier?.reason ?? '',
    price: numberField(earlier?.executedPrice),
    amount: numberField(earlier?.amount),
    // A stored amount is in coins.
    inMoney: planned.inMoney && !earlier?.amount,
    note: noteField(earlier?.note),
  }
  const form = shallowReactive({ ...saved, ...record.unsavedDecisions[level.id] })
  const dirty = computed(() => asTyped(form) !== asTyped(saved))
  useKeptTyping({
    asset: record.asset,
    isDirty: () => dirty.value,
    typed: () => ({ ...form }),
    keep: (latest, typed) => withUnsavedDecision(latest, level.id, typed),
  })

  /** Money becomes coins at the executed price, or else at the level's. */
  const price = computed(() => form.price.value ?? level.price)
  const coins = computed(() => coinsOf(form, price.value))

  /** @type {typeof planned | undefined} */
  let setAside
  // The plan's own figures would pass for a trade that never happened. Any others were typed.
  watch(
    () => form.outcome === 'followed',
    (isFollowed) => {
      const { price, amount, inMoney } = form
      if (isFollowed) return void (price.text || amount.text || Object.assign(form, setAside))
      const isAsPlanned =
        (!price.text || price.value === level.price) &&
        (!amount.text || (coins.value !== null && coins.value === level.amount))
      setAside = isAsPlanned ? { price, amount, inMoney } : undefined
      if (isAsPlanned) Object.assign(form, noFigures)
    },
  )

  function fillAsPlanned() {
    Object.assign(form, level.amount ? planned : { price: planned.price }, { outcome: 'followed' })
  }

  const choice = computed(
    () =>
      /** @type {Choice} */ ({
        outcome: form.outcome,
        reason: form.reason || null,
        executedPrice: form.price.value,
        amount: coins.value,
        note: form.note.value,
      }),
  )

  return { form, price, choice, dirty, fillAsPlanned }
}
