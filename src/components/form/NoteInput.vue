<script setup>
import { noteField } from '../../helpers/values/field.js'
import FormField from './FormField.vue'
import { typedText } from './typedText.js'

/** @import { Field } from '../../helpers/values/field.js' */

const field = defineModel({
  type: /** @type {import('vue').PropType<Field>} */ (Object),
  required: true,
})
defineProps({
  readonly: Boolean,
  /** Why a note is needed, if it is. */
  required: { type: String, default: '' },
})
</script>

<template>
  <FormField
    v-slot="{ control }"
    label="Note"
    :error="field.error ?? (field.value ? '' : required)"
  >
    <textarea
      :value="field.text"
      v-bind="control"
      :placeholder="readonly ? '' : required ? 'Why it did not apply' : 'Optional'"
      :readonly
      dir="auto"
      rows="1"
      @input="field = noteField(typedText($event))"
    />
  </FormField>
</template>

<style scoped>
textarea {
  field-sizing: content;
  max-height: max(44px, 40cqh);
  resize: none;
}
</style>
