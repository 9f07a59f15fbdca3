<script setup>
import { computed } from 'vue'
import { echoOf, numberField, typedNumber } from '../../helpers/values/field.js'
import { formatEditable } from '../../helpers/values/format.js'
import FormField from './FormField.vue'
import { pasteNumber } from './pasteNumber.js'
import { typedText } from './typedText.js'

/** @import { PropType } from 'vue' */
/** @import { NumberKind } from '../../helpers/values/parseNumber.js' */

const field = defineModel({
  type: /** @type {PropType<import('../../helpers/values/field.js').Field>} */ (Object),
  required: true,
})
const props = defineProps({
  label: { type: String, required: true },
  kind: { type: /** @type {PropType<NumberKind>} */ (String), required: true },
  unit: { type: String, required: true },
  /** Stands under the field in place of the number as it was read. */
  hint: { type: String, default: '' },
  placeholder: { type: String, default: 'Optional' },
  required: Boolean,
  readonly: Boolean,
})
const emit = defineEmits(['change', 'answer'])

const error = computed(
  () => field.value.error ?? (props.required && !field.value.value ? 'Enter a number.' : ''),
)

/** @param {string} reading */
function choose(reading) {
  emit('answer', numberField(reading))
  field.value = numberField(reading)
  emit('change')
}
</script>

<template>
  <FormField
    :label="`${label} (${unit})`"
    :hint="hint || echoOf(field, kind, unit) || ' '"
    :error
    :is-mistyped="Boolean(field.error)"
    :digits="field.text.length - (/\D/.test(field.text) ? 0.4 : 0)"
  >
    <template #default="{ control }">
      <!-- A number input would turn a typed "0,5" into "05". -->
      <input
        :value="field.text"
        v-bind="control"
        type="text"
        inputmode="decimal"
        autocomplete="off"
        :name="kind"
        :placeholder="readonly ? '' : placeholder"
        :aria-required="required"
        :readonly
        :style="{ '--length': field.text.length || 1 }"
        @input="field = typedNumber(typedText($event), kind, unit)"
        @paste="readonly || pasteNumber($event)"
        @change="emit('change')"
      />
      <slot />
    </template>
    <template #remedy>
      <div v-if="field.readings" class="readings">
        <button
          v-for="value in field.readings"
          :key="value"
          type="button"
          class="offer"
          @click="choose(value)"
        >
          {{ formatEditable(value) }} {{ unit }}
        </button>
      </div>
    </template>
  </FormField>
</template>

<style scoped>
/* Large text shrinks to keep a long figure in sight, but iOS would zoom in for good under 16 px.
   A digit is 0.64 em in the widest system font. */
.field input {
  font-size: clamp(16px, min(var(--room, 100vw), 100vw - 90px) / var(--length) / 0.64, 1rem);
}

.readings {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
</style>
