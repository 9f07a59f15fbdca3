<script setup>
import { computed, shallowRef } from 'vue'
import { needsAnswer } from '../../helpers/journal/level.js'
import { decisionOn } from '../../helpers/journal/status.js'
import { formatAmount, formatEarlier, unitHint } from '../../helpers/journal/text/labels.js'
import {
  briefLine,
  formatClosest,
  formatReached,
  levelFacts,
} from '../../helpers/journal/text/levelFacts.js'
import { useDevice } from '../../stores/device.js'
import { ASSET, CYCLE, LEVEL } from '../composables/props.js'
import AppIcon from '../ui/AppIcon.vue'
import DecisionButton from './decision/DecisionButton.vue'
import InSight from '../asset/InSight.vue'
import LevelFacts from './LevelFacts.vue'
import LevelRow from './LevelRow.vue'
import UnsavedAnswer from './decision/UnsavedAnswer.vue'

/** @import { Mark } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: ASSET,
  cycle: CYCLE,
  level: LEVEL,
  /** It is the next to be answered, and has the large button. */
  isFirst: Boolean,
  distance: { type: String, default: '' },
  closest: { type: /** @type {import('vue').PropType<Mark>} */ (Object), default: undefined },
})

const { format } = useDevice()
const isOpen = shallowRef(false)
const full = computed(() => {
  const { asset, cycle, level } = props
  return { asset, level, decision: decisionOn(cycle.decisions, level) }
})
const line = computed(() => briefLine(full.value, format))

/**
 * The rung has room for one short text beside the price: an earlier answer, or else the planned
 * amount. The planned coins are left out where the level's money, or a trade below, gives an amount.
 */
const amount = computed(() => {
  const { level, asset } = props
  const { decision } = full.value
  const coins = level.value || decision?.amount ? null : level.amount
  return (decision && formatEarlier(level)) || formatAmount({ ...level, amount: coins }, asset)
})
</script>

<template>
  <LevelRow :level :currency="asset.quoteCurrency" :amount :distance>
    <DecisionButton v-if="!isFirst" :asset :cycle :level class="beside" />
  </LevelRow>
  <p v-if="closest && !full.decision" class="small">
    {{ formatClosest(closest, level, asset.quoteCurrency, format.nearTime) }}
  </p>
  <InSight v-if="needsAnswer(level)" :levels="[level]" :data-level="level.id">
    <p class="minor">{{ formatReached(full, format.nearTime) }}</p>
    <p v-if="unitHint(cycle, level)" class="small">{{ unitHint(cycle, level) }}</p>
  </InSight>
  <UnsavedAnswer :asset :level />
  <template v-if="line">
    <button type="button" class="small more" :aria-expanded="isOpen" @click="isOpen = !isOpen">
      <span>{{ isOpen ? 'Hide detail' : line }}</span> <AppIcon name="chevronDown" />
    </button>
    <LevelFacts v-if="isOpen" :facts="levelFacts(full, format)" />
  </template>
  <DecisionButton v-if="isFirst" :asset :cycle :level class="main" />
</template>

<style scoped>
/* These targets are taller than their lines, and reach into the space around them. */
.beside {
  position: relative;
  justify-content: end;
  margin-block: -8px;
  font-size: 0.875rem;
}

.more {
  display: flex;
  align-items: center;
  gap: 6px;
  width: 100%;
  min-height: 44px;
  margin-block: calc(0.7em - 22px);

  span:first-child {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }

  &[aria-expanded='true'] .icon {
    rotate: 180deg;
  }
}

.main {
  position: relative;
  justify-content: center;
  width: 100%;
  margin-top: 8px;
  border: 1px solid transparent;
  border-radius: var(--radius);
  background: var(--accent);
  color: var(--on-accent);
  text-align: center;
}
</style>
