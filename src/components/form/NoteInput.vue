<script setup>
import { noteEntry } from '../../helpers/values/entry.js'
import FormField from './FormField.vue'
import { typedText } from './typedText.js'

/** @import { Entry } from '../../helpers/values/entry.js' */

const entry = defineModel({
  type: /** @type {import('vue').PropType<Entry>} */ (Object),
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
    :error="entry.error ?? (entry.value ? '' : required)"
  >
    <textarea
      :value="entry.text"
      v-bind="control"
      :placeholder="readonly ? '' : required ? 'Why it did not apply' : 'Optional'"
      :readonly
      dir="auto"
      rows="1"
      @input="entry = noteEntry(typedText($event))"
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
