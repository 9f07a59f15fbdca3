<script setup>
import { canWaitForEntry } from '../../helpers/journal/level.js'
import AppSheet from '../ui/AppSheet.vue'
import WaitForEntry from './WaitForEntry.vue'

/** @import { Plan } from '../../helpers/journal/cycle.js' */

defineProps({
  getPlan: { type: /** @type {import('vue').PropType<() => Plan>} */ (Function), required: true },
})
defineEmits(['wait'])
</script>

<template>
  <AppSheet action="Continue" cancel="Keep editing">
    <WaitForEntry
      v-if="canWaitForEntry(getPlan().levels)"
      :model-value="getPlan().waitForEntry"
      @update:model-value="$emit('wait', $event)"
    />
  </AppSheet>
</template>
