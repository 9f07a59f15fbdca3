<script setup>
import { computed } from 'vue'
import { decisionOn } from '../../helpers/journal/score.js'
import { formatLevel } from '../../helpers/report/labels.js'
import { correctDecision, recordDecision } from './flows.js'

/** @import { PropType } from 'vue' */
/** @import { Asset, Cycle, Level } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  cycle: { type: /** @type {PropType<Cycle>} */ (Object), required: true },
  level: { type: /** @type {PropType<Level>} */ (Object), required: true },
})

const decided = computed(() => decisionOn(props.cycle.decisions, props.level))
</script>

<template>
  <button
    v-if="decided || cycle.state === 'armed'"
    type="button"
    class="link"
    :aria-description="formatLevel(level, asset.quoteCurrency)"
    @click="(decided ? correctDecision : recordDecision)({ asset, cycle, level })"
  >
    {{ decided ? 'Correct' : 'Record decision' }}
  </button>
</template>
