<script setup>
import { computed } from 'vue'
import {
  amountError,
  typedAmount,
  unitOf,
  withOtherUnit,
} from '../../helpers/journal/typed/amountEntry.js'
import { ASSET } from '../composables/props.js'
import DecimalInput from '../form/DecimalInput.vue'
import AppIcon from '../ui/AppIcon.vue'

/** @import { AmountEntry } from '../../helpers/journal/typed/amountEntry.js' */
/** @import { Entry } from '../../helpers/values/entry.js' */

const props = defineProps({
  entry: { type: /** @type {import('vue').PropType<AmountEntry>} */ (Object), required: true },
  asset: ASSET,
  /** At which money becomes coins. */
  price: { type: /** @type {import('vue').PropType<string | null>} */ (String), default: null },
  readonly: Boolean,
})
const emit = defineEmits(['edit'])

const unit = computed(() => unitOf(props.entry.inMoney, props.asset))

/** @param {Entry} amount */
function edit(amount) {
  const { entry, asset } = props
  // Only a text that this unit refuses can be in the other.
  emit('edit', amount.error ? typedAmount(amount.text, entry.inMoney, asset) : { amount })
}
</script>

<template>
  <DecimalInput
    :model-value="{ ...entry.amount, error: amountError(entry, price) }"
    label="Amount"
    kind="amount"
    :unit
    :readonly
    :class="{ switchable: !readonly }"
    @update:model-value="edit"
  >
    <button
      v-if="!readonly"
      type="button"
      class="link glyph unit"
      :aria-label="`Amount unit: ${unit}`"
      @click="emit('edit', withOtherUnit(entry))"
    >
      <AppIcon name="swap" />
    </button>
  </DecimalInput>
</template>

<style scoped>
/* The unit's button stands in the end of its field, and its target reaches into the margin. */
.switchable {
  --padding: 40px;
}

.field.switchable :deep(input) {
  padding-inline-end: 28px;
}

.unit {
  align-self: end;
  margin: -45px -7px 0 0;
  font-size: 15px;
  color: var(--accent);
}
</style>
