<script setup>
import { computed } from 'vue'
import { noteEntry } from '../helpers/entry.js'
import FormField from './FormField.vue'

const entry = defineModel({
  type: /** @type {import('vue').PropType<import('../helpers/entry.js').Entry>} */ (Object),
  required: true,
})
defineProps({ readonly: Boolean })

const text = computed({
  get: () => entry.value.text,
  set: (typed) => (entry.value = noteEntry(typed)),
})
</script>

<template>
  <FormField v-slot="{ control }" label="Note" :error="entry.error">
    <textarea v-model="text" v-bind="control" :placeholder="readonly ? '' : 'Optional'" :readonly />
  </FormField>
</template>

<style scoped>
textarea {
  field-sizing: content;
  max-height: 40vh;
  resize: none;
}
</style>
