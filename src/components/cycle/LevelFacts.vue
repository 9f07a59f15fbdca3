<script setup>
import { computed } from 'vue'
import { levelFacts } from '../../helpers/journal/text/levelFacts.js'
import { useDevice } from '../../stores/device.js'
import { ASSET, LEVEL } from '../composables/props.js'

/** @import { PropType } from 'vue' */
/** @import { Decision } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: ASSET,
  level: LEVEL,
  decision: { type: /** @type {PropType<Decision>} */ (Object), default: undefined },
})

const device = useDevice()
const facts = computed(() => levelFacts(props, device.format))
</script>

<template>
  <p v-for="({ label, text, typed }, index) in facts" :key="index" class="fact">
    <span class="label">{{ `${label} ` }}</span>
    <span class="text" :dir="typed ? 'auto' : undefined">{{ text }}</span>
  </p>
</template>

<style scoped>
.fact {
  display: flex;
  flex-wrap: wrap;
  margin-top: 2px;
  font-size: 0.875rem;

  .label {
    min-width: 5.9em;
    color: var(--faint-ink);
  }

  .text {
    flex: 1 1 10em;
    white-space: pre-wrap;
  }
}
</style>
