<script setup>
import { computed } from 'vue'
import { levelOf } from '../../helpers/journal/cycle.js'
import { formatDay } from '../../helpers/values/format.js'
import CycleSummary from './CycleSummary.vue'
import LevelRow from './LevelRow.vue'
import { useGradual } from '../composables/useGradual.js'

/** @import { PropType } from 'vue' */
/** @import { Asset, Cycle } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  cycle: { type: /** @type {PropType<Cycle>} */ (Object), required: true },
})

const decisions = useGradual(() => props.cycle.decisions, 4)
const dates = computed(() => {
  const { createdAt, armedAt, closedAt } = props.cycle
  return Object.entries({ Started: createdAt, armed: armedAt, closed: closedAt })
    .flatMap(([event, time]) => (time ? `${event} ${formatDay(time)}` : []))
    .join(', ')
})
</script>

<template>
  <article class="leaf" :aria-label="`Cycle ${cycle.number}`">
    <CycleSummary :cycle />
    <p class="small">{{ dates }}</p>
    <ul v-if="cycle.decisions.length > 0" class="ruled">
      <li v-for="decision in decisions" :key="decision.id">
        <LevelRow :asset :level="levelOf(cycle, decision)" :decision />
      </li>
    </ul>
  </article>
</template>

<style scoped>
ul {
  margin-block: 10px -10px;
}
</style>
