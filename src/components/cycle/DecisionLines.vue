<script setup>
import { computed } from 'vue'
import { REASON_LABELS } from '../../helpers/journal/text/labels.js'
import { formatGap, formatTrade } from '../../helpers/journal/text/levelFacts.js'
import { isolate } from '../../helpers/values/format.js'
import { ASSET, LEVEL } from '../composables/props.js'

/** @import { Decision } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: ASSET,
  level: LEVEL,
  decision: { type: /** @type {import('vue').PropType<Decision>} */ (Object), default: undefined },
  /** Shows only the start of the note, and the plan's if the decision has none. */
  brief: Boolean,
})

const trade = computed(() => {
  const { asset, level, decision } = props
  const parts = decision && [formatTrade(decision, asset), formatGap(decision, level, asset.symbol)]
  return parts?.filter(Boolean).join(' · ')
})
</script>

<template>
  <p v-if="decision?.reason" class="minor strong">{{ REASON_LABELS[decision.reason] }}</p>
  <p v-if="trade" class="minor">{{ trade }}</p>
  <p v-if="decision?.note" class="small note" :class="{ opening: brief }" dir="auto">
    {{ decision.note }}
  </p>
  <p v-else-if="brief && level.note" class="small opening">
    {{ `Plan note: ${isolate(level.note)}` }}
  </p>
</template>

<style scoped>
.note {
  font-style: italic;
  white-space: pre-wrap;
}
</style>
