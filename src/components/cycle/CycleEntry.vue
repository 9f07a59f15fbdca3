<script setup>
import { computed, shallowReactive } from 'vue'
import { highestFirst, kindOf } from '../../helpers/journal/level.js'
import { decisionOn } from '../../helpers/journal/score.js'
import { formatBriefly } from '../../helpers/report/labels.js'
import { useDevice } from '../../stores/device.js'
import AppIcon from '../ui/AppIcon.vue'
import CycleSummary from './CycleSummary.vue'
import DecisionButton from './DecisionButton.vue'
import LevelFacts from './LevelFacts.vue'
import StatusTag from './StatusTag.vue'

/** @import { PropType } from 'vue' */
/** @import { Asset, Cycle } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  cycle: { type: /** @type {PropType<Cycle>} */ (Object), required: true },
})

const device = useDevice()
/** The ids of the levels whose detail shows. */
const open = shallowReactive(new Set())

const dates = computed(() => {
  const { createdAt, armedAt, closedAt } = props.cycle
  return Object.entries({ Started: createdAt, armed: armedAt, closed: closedAt })
    .flatMap(([event, time]) => (time ? `${event} ${device.format.day(time)}` : []))
    .join(' · ')
})
</script>

<template>
  <article class="leaf" :aria-label="`Cycle ${cycle.number}`">
    <CycleSummary :cycle />
    <p class="small">{{ dates }}</p>
    <ul v-if="cycle.levels.length > 0">
      <li v-for="level in highestFirst(cycle.levels)" :key="level.id">
        <button
          type="button"
          class="row"
          :aria-expanded="open.has(level.id)"
          @click="open.delete(level.id) || open.add(level.id)"
        >
          <span class="name"
            ><AppIcon :name="kindOf(level)" />
            <span>{{ formatBriefly(level, asset.quoteCurrency) }}</span></span
          >
          <StatusTag
            :status="level.status"
            :detail="level.corrections.length > 0 ? 'corrected' : ''"
          />
        </button>
        <div v-if="open.has(level.id)" class="detail">
          <LevelFacts :asset :level :decision="decisionOn(cycle.decisions, level)" />
          <DecisionButton :asset :cycle :level />
        </div>
      </li>
    </ul>
  </article>
</template>

<style scoped>
article {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 18rem;
}

ul {
  margin-block: 10px -12px;
}

li {
  border-top: 1px solid var(--rule);
}

.row {
  width: 100%;
  min-height: 44px;
  padding-block: 4px;
}

.name {
  display: flex;
  align-items: center;
  gap: 6px;
  font-weight: 500;
}

.detail {
  padding-bottom: 6px;

  &:empty::before {
    content: 'No amount, note or decision.';
    font-size: 0.875rem;
    color: var(--faint-ink);
  }
}
</style>
