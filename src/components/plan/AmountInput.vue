<script setup>
import { computed } from 'vue'
import {
  amountError,
  typedAmount,
  unitOf,
  withOtherUnit,
} from '../../helpers/journal/typed/typedAmount.js'
import { ASSET } from '../composables/props.js'
import DecimalInput from '../form/DecimalInput.vue'
import AppIcon from '../ui/AppIcon.vue'

/** @import { TypedAmount } from '../../helpers/journal/typed/typedAmount.js' */
/** @import { Field } from '../../helpers/values/field.js' */

const props = defineProps({
  typed: { type: /** @type {import('vue').PropType<TypedAmount>} */ (Object), required: true },
  asset: ASSET,
  /** At which money becomes coins. */
  price: { type: /** @type {import('vue').PropType<string | null>} */ (String), default: null },
  readonly: Boolean,
})
const emit = defineEmits(['edit'])

const unit = computed(() => unitOf(props.typed.inMoney, props.asset))

/** @param {Field} amount */
function edit(amount) {
  const { typed, asset } = props
  // Only a text that this unit refuses can be in the other.
  emit('edit', amount.error ? typedAmount(amount.text, typed.inMoney, asset) : { amount })
}
</script>

<template>
  <DecimalInput
    :model-value="{ ...typed.amount, error: amountError(typed, price) }"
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
      @click="emit('edit', withOtherUnit(typed))"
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
