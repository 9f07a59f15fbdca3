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
    <div class="note">
      <div class="control twin" :data-text="field.text" />
      <textarea
        :value="field.text"
        v-bind="control"
        :placeholder="readonly ? '' : required ? 'Why it did not apply' : 'Optional'"
        :readonly
        dir="auto"
        @input="field = noteField(typedText($event))"
      />
    </div>
  </FormField>
</template>

<style scoped>
.note {
  position: relative;
}

/* An unseen twin of the text gives the field its height. iOS has no field-sizing before 26.2. */
.twin {
  max-height: max(44px, 40cqh);
  overflow: hidden;
  visibility: hidden;
  white-space: pre-wrap;
}

/* The space keeps an empty last line. */
.twin::after {
  content: attr(data-text) ' ';
}

textarea {
  position: absolute;
  inset: 0;
  height: 100%;
  resize: none;
}
</style>
