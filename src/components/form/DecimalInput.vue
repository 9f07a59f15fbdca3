<script setup>
import { computed } from 'vue'
import { numberEntry, typedNumber } from '../../helpers/values/entry.js'
import { formatEditable } from '../../helpers/values/format.js'
import FormField from './FormField.vue'
import { typedText } from './typedText.js'

/** @import { PropType } from 'vue' */

const entry = defineModel({
  type: /** @type {PropType<import('../../helpers/values/entry.js').Entry>} */ (Object),
  required: true,
})
const props = defineProps({
  label: { type: String, required: true },
  kind: {
    type: /** @type {PropType<import('../../helpers/values/parseNumber.js').NumberKind>} */ (
      String
    ),
    required: true,
  },
  unit: { type: String, required: true },
  hint: { type: String, default: '' },
  placeholder: { type: String, default: 'Optional' },
  required: Boolean,
  readonly: Boolean,
})
const emit = defineEmits(['settle'])

const error = computed(
  () => entry.value.error ?? (props.required && !entry.value.value ? 'Enter a number.' : ''),
)

/** @param {string} reading */
function choose(reading) {
  entry.value = numberEntry(reading)
  emit('settle')
}
</script>

<template>
  <FormField
    :label="`${label} (${unit})`"
    :hint
    :error
    :style="{ '--length': entry.text.length || 1 }"
  >
    <template #default="{ control }">
      <!-- A number input would turn a typed "0,5" into "05". -->
      <input
        :value="entry.text"
        v-bind="control"
        type="text"
        inputmode="decimal"
        autocomplete="off"
        :placeholder="required || readonly ? '' : placeholder"
        :aria-required="required"
        :readonly
        class="fitted"
        @input="entry = typedNumber(typedText($event), kind, unit)"
        @change="emit('settle')"
      />
    </template>
    <template #remedy>
      <div v-if="entry.readings" class="readings">
        <button v-for="value in entry.readings" :key="value" type="button" @click="choose(value)">
          {{ formatEditable(value) }} {{ unit }}
        </button>
      </div>
    </template>
  </FormField>
</template>

<style scoped>
input {
  --size: 1rem;
  --margins: 100px;
  /* In em, for the widest system font. */
  --digit: 0.64;
}

.readings {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;

  button {
    min-height: 44px;
    padding-inline: 12px;
    border-radius: var(--radius);
    background: var(--accent-wash);
    color: var(--accent);
    font-weight: 600;
  }
}
</style>
