<script setup>
import { computed } from 'vue'
import { briefly } from '../../../helpers/journal/text/levelFacts.js'
import { ASSET, LEVEL } from '../../composables/props.js'

/** @import { Decision } from '../../../helpers/journal/schema.js' */

const props = defineProps({
  asset: ASSET,
  level: LEVEL,
  decision: { type: /** @type {import('vue').PropType<Decision>} */ (Object), default: undefined },
})

const lines = computed(() => briefly(props))
</script>

<template>
  <p v-if="lines.reason" class="minor strong">{{ lines.reason }}</p>
  <p v-if="lines.trade" class="minor">{{ lines.trade }}</p>
  <p v-if="lines.note" class="small note opening" dir="auto">{{ lines.note }}</p>
  <p v-else-if="lines.planNote" class="small opening">{{ lines.planNote }}</p>
</template>

<style scoped>
.note {
  font-style: italic;
  white-space: pre-wrap;
}
</style>
