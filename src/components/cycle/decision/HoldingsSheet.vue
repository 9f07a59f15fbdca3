<script setup>
import { formatExcess, formatHeld } from '../../../helpers/journal/text/holdingsText.js'
import NoStopLine from '../../asset/NoStopLine.vue'
import AppSheet from '../../ui/AppSheet.vue'

/** @typedef {{ asset: import('../../../helpers/journal/schema.js').Asset, noStop: string }} Option */

const NAMES = { change: 'Change to', keep: 'Keep' }

defineProps({
  /** What each answer would leave. */
  options: {
    type: /** @type {import('vue').PropType<Record<keyof typeof NAMES, Option>>} */ (Object),
    required: true,
  },
})
</script>

<template>
  <AppSheet
    v-slot="{ finish }"
    message="The app cannot know whether your holdings include what you recorded for this level before. Choose what you hold now."
    final
  >
    <div v-for="({ asset, noStop }, answer) in options" :key="answer" class="stack tight">
      <button type="button" class="offer" @click="finish(() => answer)">
        <span>{{ `${NAMES[answer]} ${formatHeld(asset)}` }}</span>
        <span v-if="formatExcess(asset)" class="small">{{ formatExcess(asset) }}</span>
      </button>
      <NoStopLine :text="noStop" />
    </div>
  </AppSheet>
</template>

<style scoped>
.offer {
  display: grid;
  align-content: center;
  min-height: 48px;
  padding-block: 6px;
  text-align: center;
}
</style>
