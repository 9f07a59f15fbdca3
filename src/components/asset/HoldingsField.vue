<script setup>
import { computed, nextTick, shallowRef, watch } from 'vue'
import { numberEntry } from '../../helpers/values/entry.js'
import { formatCoins } from '../../helpers/values/format.js'
import DecimalInput from '../form/DecimalInput.vue'
import { useAction } from '../composables/useAction.js'
import { useFieldCheck } from '../form/useFieldCheck.js'
import { useLeaveGuard } from '../composables/useLeaveGuard.js'

const props = defineProps({
  holdings: { type: String, required: true },
  symbol: { type: String, required: true },
  save: { type: Function, required: true },
})

const entry = shallowRef(numberEntry(props.holdings))
const dirty = computed(() => entry.value.value !== props.holdings)
const { error, run } = useAction()
const showRefusal = useFieldCheck()

watch(
  () => props.holdings,
  (holdings, before) => {
    if (entry.value.value === before) entry.value = numberEntry(holdings)
  },
)

let saving = Promise.resolve()
/** Saves in turn, so that a quick second edit is not dropped while the first is written. */
function settle() {
  const { value } = entry.value
  if (!value) showRefusal(null)
  else saving = saving.then(() => run(() => value !== props.holdings && props.save(value)))
  return saving
}

useLeaveGuard({
  isDirty: () => dirty.value,
  save: () => settle().then(() => nextTick()),
  discard: () => (entry.value = numberEntry(props.holdings)),
})
</script>

<template>
  <form class="stack tight" @submit.prevent="settle">
    <DecimalInput
      v-model="entry"
      label="Holdings"
      kind="holdings"
      :unit="symbol"
      :hint="dirty ? 'Saves when you leave the field.' : `Saved: ${formatCoins(holdings, symbol)}`"
      required
      @settle="settle"
    />
    <template v-if="error">
      <p class="fault" role="alert">{{ error }}</p>
      <button class="link">Try again</button>
    </template>
  </form>
</template>
