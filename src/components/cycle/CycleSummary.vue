<script setup>
import { computed } from 'vue'
import { formatScore } from '../../helpers/journal/text/labels.js'
import { CYCLE } from '../composables/props.js'
import StatusTag from './StatusTag.vue'

const props = defineProps({ cycle: CYCLE })

const progress = computed(() => {
  const { state, levels, decisions } = props.cycle
  if (state === 'draft')
    return levels.length > 0 ? 'Not watched until it is armed.' : 'No levels yet.'
  return `${state === 'replaced' ? 'No score · ' : ''}${decisions.length} of ${levels.length} decided`
})
</script>

<template>
  <div class="row">
    <h2>Cycle {{ cycle.number }}</h2>
    <StatusTag :status="cycle.state" />
  </div>
  <div class="row">
    <b v-if="cycle.state === 'completed'">{{ formatScore(cycle) }}</b>
    <p v-else class="small">{{ progress }}</p>
    <slot />
  </div>
</template>
