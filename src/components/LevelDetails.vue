<script setup>
import { computed } from 'vue'
import { formatCoins, formatMarketPrice, formatPrice, formatTime } from '../helpers/format.js'

/** @import { PropType } from 'vue' */
/** @import { Asset, Decision, Level } from '../helpers/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  level: { type: /** @type {PropType<Level>} */ (Object), required: true },
  decision: { type: /** @type {PropType<Decision>} */ (Object), default: undefined },
})

const executed = computed(() => {
  const { amount, executedPrice } = props.decision ?? {}
  return [
    amount && formatCoins(amount, props.asset.symbol),
    executedPrice && `at ${formatPrice(executedPrice, props.asset.quoteCurrency)}`,
  ]
    .filter(Boolean)
    .join(' ')
})
</script>

<template>
  <p v-if="level.amount" class="small">Planned {{ formatCoins(level.amount, asset.symbol) }}</p>
  <p v-if="level.note" class="small note">{{ level.note }}</p>
  <p v-if="level.flaggedBy" class="small">
    Flagged at {{ formatMarketPrice(level.flaggedBy.price, asset.quoteCurrency) }} ·
    {{ level.flaggedBy.source }} · {{ formatTime(level.flaggedBy.providerTime) }}
  </p>
  <template v-if="decision">
    <p v-if="executed" class="small">Executed {{ executed }}</p>
    <p class="small">Recorded {{ formatTime(decision.recordedAt) }}</p>
    <p v-if="decision.note" class="small note">{{ decision.note }}</p>
  </template>
</template>
