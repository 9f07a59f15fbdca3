<script setup>
import { useClipboard } from '@vueuse/core'
import { shallowRef } from 'vue'
import AppSheet from '../ui/AppSheet.vue'
import FormField from '../form/FormField.vue'
import { typedText } from '../form/typedText.js'

defineProps({ symbol: { type: String, required: true } })

const typed = shallowRef('')
// Some tickers are on no keyboard.
const { copy, copied } = useClipboard({ legacy: true })
</script>

<template>
  <AppSheet
    :message="`This deletes the holdings, plan and decision history of ${symbol} from this device. It cannot be undone.`"
    action="Remove"
    failure="Not removed"
    progress="Removing…"
    destructive
    :disabled="typed.trim().toUpperCase() !== symbol.toUpperCase()"
  >
    <p class="row">
      <bdi class="figure">{{ symbol }}</bdi>
      <button type="button" class="offer" @click="copy(symbol)">
        {{ copied ? 'Copied' : 'Copy symbol' }}
      </button>
    </p>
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

<style scoped>
.figure {
  font-size: 1.25rem;
  -webkit-user-select: all;
  user-select: all;
}
</style>
