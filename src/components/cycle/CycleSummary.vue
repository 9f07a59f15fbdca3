<script setup>
import { tallyDecisions } from '../../helpers/journal/score.js'
import StatusTag from './StatusTag.vue'

defineProps({
  cycle: {
    type: /** @type {import('vue').PropType<import('../../helpers/journal/schema.js').Cycle>} */ (
      Object
    ),
    required: true,
  },
})
</script>

<template>
  <div class="row">
    <h2>Cycle {{ cycle.number }}</h2>
    <StatusTag :status="cycle.state" />
  </div>
  <p v-if="cycle.score !== null">
    <b>Score {{ cycle.score }}%</b> · {{ tallyDecisions([cycle]).followed }} of
    {{ cycle.decisions.length }} followed
  </p>
  <p v-else-if="cycle.state === 'draft'" class="small">
    {{ cycle.levels.length > 0 ? 'Not tracked until it is armed.' : 'No levels yet.' }}
  </p>
  <p v-else class="small">
    {{ cycle.state === 'replaced' ? 'No score · ' : '' }}{{ cycle.decisions.length }} of
    {{ cycle.levels.length }} decided
  </p>
</template>
