<script setup>
import { computed } from 'vue'
import { decisionOn } from '../../helpers/journal/score.js'
import { formatLevel } from '../../helpers/journal/text/labels.js'
import { ASSET, CYCLE, LEVEL } from '../composables/props.js'
import { correctDecision, recordDecision } from './flows.js'

const props = defineProps({ asset: ASSET, cycle: CYCLE, level: LEVEL })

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
