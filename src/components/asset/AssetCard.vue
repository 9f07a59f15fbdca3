<script setup>
import { computed } from 'vue'
import { RouterLink } from 'vue-router'
import { currentCycle } from '../../helpers/journal/asset.js'
import { findCoin } from '../../helpers/market/coins.js'
import { formatCount, formatDistance, formatLevel } from '../../helpers/values/format.js'
import { highestFirst, nearestLevel, needsAttention } from '../../helpers/journal/level.js'
import PriceLine from '../feed/PriceLine.vue'
import StatusTag from '../cycle/StatusTag.vue'

/** @import { PropType } from 'vue' */
/** @import { AssetRecord, PriceQuote } from '../../helpers/journal/schema.js' */

const props = defineProps({
  record: { type: /** @type {PropType<AssetRecord>} */ (Object), required: true },
  quote: { type: /** @type {PropType<PriceQuote | null>} */ (Object), default: null },
  age: { type: String, required: true },
  supported: Boolean,
  fresh: Boolean,
})

const asset = computed(() => props.record.asset)
const name = computed(() => findCoin(asset.value.symbol)?.name)
const cycle = computed(() => currentCycle(props.record))
const flagged = computed(() => highestFirst(cycle.value.levels.filter(needsAttention)))

const summary = computed(() => {
  const { levels, score } = cycle.value
  if (score !== null) return `Every level is decided. Score ${score}%.`
  const price = props.quote?.price
  const nearest = price && nearestLevel(levels, price)
  if (!nearest) return levels.length ? formatCount(levels.length, 'level') : 'No levels yet'
  const level = formatLevel(nearest, asset.value.quoteCurrency)
  return `${level} · ${formatDistance(nearest.price, price)}`
})
</script>

<template>
  <RouterLink :to="`/asset/${asset.symbol}`" class="leaf" :class="{ flagged: flagged.length }">
    <div class="row">
      <h3>
        {{ asset.symbol }} <span v-if="name !== asset.symbol" class="small">{{ name }}</span>
      </h3>
      <StatusTag :status="cycle.state" />
    </div>
    <PriceLine :quote :age :supported :fresh />
    <p class="summary">{{ summary }}</p>
    <StatusTag v-for="level in flagged" :key="level.id" status="attention" class="badge"
      >: {{ formatLevel(level, asset.quoteCurrency) }}</StatusTag
    >
  </RouterLink>
</template>

<style scoped>
.flagged {
  --margin-line: var(--amber-line);
}

h3 .small {
  font-weight: 400;
}

.summary {
  margin-top: 10px;
  padding-top: 8px;
  border-top: 1px solid var(--rule);
  font-size: 0.875rem;
}

.tag.badge {
  display: flex;
  margin-top: 6px;
}
</style>
