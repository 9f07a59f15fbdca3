<script setup>
import { computed } from 'vue'
import { formatLevel, formatMarketPrice } from '../../helpers/values/format.js'
import { highestFirst, isUndecided } from '../../helpers/journal/level.js'
import LevelRow from './LevelRow.vue'
import { useGradual } from '../composables/useGradual.js'

/** @import { PropType } from 'vue' */
/** @import { Asset, Cycle, Level } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  cycle: { type: /** @type {PropType<Cycle>} */ (Object), required: true },
  marketPrice: { type: String, default: '' },
  fresh: Boolean,
})
defineEmits(['record'])

const sorted = computed(() => {
  /** @type {{ price: string, level?: Level }[]} */
  const all = props.cycle.levels.map((level) => ({ price: level.price, level }))
  return highestFirst(props.marketPrice ? [...all, { price: props.marketPrice }] : all)
})

const rungs = useGradual(() => sorted.value, 4)

/** @param {Level} level */
const decisionOf = ({ id }) => props.cycle.decisions.find(({ levelId }) => levelId === id)
</script>

<template>
  <ol aria-label="Levels">
    <li v-for="{ level, price } in rungs" :key="level?.id ?? 0" :class="level?.status ?? 'market'">
      <LevelRow v-if="level" :asset :level :decision="decisionOf(level)" :market-price>
        <button
          v-if="cycle.state === 'armed' && isUndecided(level)"
          type="button"
          class="link"
          :aria-description="formatLevel(level, asset.quoteCurrency)"
          @click="$emit('record', level)"
        >
          Record decision
        </button>
      </LevelRow>
      <p v-else class="row">
        <span>{{ fresh ? 'Current price' : 'Last price' }}</span>
        <span>{{ formatMarketPrice(price, asset.quoteCurrency) }}</span>
      </p>
    </li>
  </ol>
</template>

<style scoped>
li {
  position: relative;
  margin-inline-start: 5px;
  padding: 10px 0 10px 18px;
  border-inline-start: 2px solid var(--rule);

  &::before {
    content: '';
    position: absolute;
    inset: calc(4px + 0.61rem) auto auto -7px;
    width: 8px;
    height: 8px;
    border: 2px solid var(--edge);
    border-radius: 50%;
    background: var(--paper);
  }
}

:is(.followed, .missed)::before {
  background: var(--edge);
}

.attention::before {
  border-color: var(--amber-line);
  background: var(--amber-line);
}

ol {
  margin-top: 8px;
}

.pending .link {
  margin-bottom: -10px;
}

.attention .link {
  justify-content: center;
  width: 100%;
  margin-top: 8px;
  border-radius: var(--radius);
  background: var(--accent);
  color: var(--on-accent);
  text-align: center;
}

.market {
  padding-inline-start: 10px;

  &::before {
    top: calc(50% - 6px);
    border-color: var(--accent);
    border-radius: 0;
    background: var(--accent);
    rotate: 45deg;
  }

  p {
    padding: 6px 8px;
    border-radius: var(--radius);
    background: var(--accent-wash);
    color: var(--accent);
    font-size: 0.875rem;
    font-weight: 600;
  }
}
</style>
