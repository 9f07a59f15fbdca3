<script setup>
import { computed } from 'vue'
import { formatDistance, SIDE_LABELS } from '../../helpers/values/format.js'
import AppIcon from '../ui/AppIcon.vue'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import DecimalInput from '../form/DecimalInput.vue'
import NoteInput from '../form/NoteInput.vue'

/** @import { PropType } from 'vue' */
/** @import { LevelEntry } from '../../helpers/values/entry.js' */

const SIDES = { buy: 'Buy', sell: 'Sell' }

const props = defineProps({
  entry: { type: /** @type {PropType<LevelEntry>} */ (Object), required: true },
  number: { type: Number, required: true },
  symbol: { type: String, required: true },
  currency: { type: String, required: true },
  marketPrice: { type: String, default: '' },
  readonly: Boolean,
})
defineEmits(['edit', 'remove'])

const distance = computed(() => {
  const { value } = props.entry.price
  return value && props.marketPrice ? formatDistance(value, props.marketPrice) : ''
})
</script>

<template>
  <div class="leaf" role="group" :aria-label="`Level ${number}`">
    <div class="head">
      <h2>{{ number }}. {{ SIDE_LABELS[entry.side] }}</h2>
      <button
        v-if="!readonly"
        type="button"
        class="link glyph"
        aria-label="Remove level"
        @click="$emit('remove')"
      >
        <AppIcon name="trash" />
      </button>
    </div>
    <ChoiceGroup
      :model-value="entry.side"
      label="Side"
      :options="SIDES"
      :disabled="readonly"
      @update:model-value="$emit('edit', { side: $event })"
    />
    <div class="pair">
      <DecimalInput
        :model-value="entry.price"
        label="Price"
        kind="price"
        :unit="currency"
        :hint="distance"
        required
        :readonly
        @update:model-value="$emit('edit', { price: $event })"
      />
      <DecimalInput
        :model-value="entry.amount"
        label="Amount"
        kind="amount"
        :unit="symbol"
        :readonly
        @update:model-value="$emit('edit', { amount: $event })"
      />
    </div>
    <NoteInput
      v-if="!readonly || entry.note.text"
      :model-value="entry.note"
      :readonly
      @update:model-value="$emit('edit', { note: $event })"
    />
  </div>
</template>

<style scoped>
.leaf {
  display: flex;
  flex-direction: column;
  gap: 10px;
  /* Levels out of view are not styled again each time a sheet or screen moves. */
  content-visibility: auto;
  contain-intrinsic-block-size: auto 15rem;
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
}

h2 {
  font-size: 1.125rem;
}

.glyph {
  margin-block: -8px;
}
</style>
