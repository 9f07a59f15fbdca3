<script setup>
import { shallowRef } from 'vue'
import AppSheet from '../ui/AppSheet.vue'
import FormField from '../form/FormField.vue'
import { typedText } from '../form/typedText.js'

defineProps({ symbol: { type: String, required: true } })

const typed = shallowRef('')
</script>

<template>
  <AppSheet
    :message="`This deletes the holdings, plan and decision history of ${symbol} from this device. It cannot be undone.`"
    action="Remove"
    failure="Not removed"
    progress="Removing…"
    destructive
    :disabled="typed.trim().toUpperCase() !== symbol"
  >
    <FormField v-slot="{ control }" label="Symbol" :hint="`Type ${symbol} to confirm.`">
      <input
        :value="typed"
        v-bind="control"
        autocomplete="off"
        autocapitalize="characters"
        autocorrect="off"
        spellcheck="false"
        @input="typed = typedText($event)"
      />
    </FormField>
  </AppSheet>
</template>
