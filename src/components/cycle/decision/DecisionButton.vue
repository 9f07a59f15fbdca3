<script setup>
import { computed } from 'vue'
import { takesDecisions } from '../../../helpers/journal/decisions.js'
import { decisionOn } from '../../../helpers/journal/status.js'
import { formatLevel } from '../../../helpers/journal/text/labels.js'
import { ASSET, CYCLE, LEVEL } from '../../composables/props.js'
import { openDecision } from '../flows.js'

const props = defineProps({ asset: ASSET, cycle: CYCLE, level: LEVEL })

const decided = computed(() => decisionOn(props.cycle.decisions, props.level))
</script>

<template>
  <button
    v-if="decided || takesDecisions(cycle)"
    type="button"
    class="link"
    :aria-description="formatLevel(level, asset.quoteCurrency)"
    @click="openDecision(asset.symbol, cycle, level)"
  >
    {{ decided ? 'Correct' : 'Record decision' }}
  </button>
</template>
