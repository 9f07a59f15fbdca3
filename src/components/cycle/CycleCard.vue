<script setup>
import { computed, shallowReactive } from 'vue'
import { highestFirst, kindOf, needsAnswer } from '../../helpers/journal/level.js'
import { decisionOn } from '../../helpers/journal/status.js'
import { formatBriefly, formatEarlier } from '../../helpers/journal/text/labels.js'
import { levelFacts } from '../../helpers/journal/text/levelFacts.js'
import { useDevice } from '../../stores/device.js'
import { ASSET, CYCLE } from '../composables/props.js'
import { useGradual } from '../composables/useGradual.js'
import AppIcon from '../ui/AppIcon.vue'
import CycleSummary from './CycleSummary.vue'
import DecisionButton from './decision/DecisionButton.vue'
import DecisionLines from './decision/DecisionLines.vue'
import LevelFacts from './LevelFacts.vue'
import StatusTag from './StatusTag.vue'
import UnsavedAnswer from './decision/UnsavedAnswer.vue'

const props = defineProps({ asset: ASSET, cycle: CYCLE })

const device = useDevice()
/** The ids of the levels whose detail shows. */
const open = shallowReactive(new Set())

const levels = useGradual(() => highestFirst(props.cycle.levels), 8)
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
      <li v-for="level in levels" :key="level.id">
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
          <StatusTag :status="level.status" :detail="formatEarlier(level)" />
        </button>
        <div v-if="open.has(level.id)" class="detail">
          <LevelFacts
            :facts="
              levelFacts(
                { asset, level, decision: decisionOn(cycle.decisions, level) },
                device.format,
              )
            "
          />
        </div>
        <div v-else class="lines">
          <DecisionLines :asset :level :decision="decisionOn(cycle.decisions, level)" />
        </div>
        <UnsavedAnswer :asset :level />
        <DecisionButton v-if="open.has(level.id) || needsAnswer(level)" :asset :cycle :level />
      </li>
    </ul>
  </article>
</template>

<style scoped>
article:nth-child(n + 3) {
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
  position: relative;
  gap: 0 8px;
  width: 100%;
  min-height: 44px;
  padding: 4px 18px 4px 0;
}

.row::after {
  content: '';
  position: absolute;
  inset: calc(50% - 6px) 2px auto auto;
  width: 7px;
  height: 7px;
  border: solid var(--edge);
  border-width: 0 1.5px 1.5px 0;
  rotate: 45deg;
}

[aria-expanded='true']::after {
  margin-top: 4px;
  rotate: 225deg;
}

.name {
  display: flex;
  flex: auto;
  align-items: center;
  gap: 6px;
  font-weight: 500;
}

.lines:has(p) {
  margin-top: -6px;
  padding-bottom: 10px;
  pointer-events: none;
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
