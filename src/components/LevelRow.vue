<script setup>
import { formatDistance, formatPrice, SIDE_LABELS } from '../helpers/format.js'
import { isUndecided } from '../helpers/level.js'
import LevelDetails from './LevelDetails.vue'
import StatusTag from './StatusTag.vue'

/** @import { PropType } from 'vue' */
/** @import { Asset, Decision, Level } from '../helpers/schema.js' */

defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  level: { type: /** @type {PropType<Level>} */ (Object), required: true },
  decision: { type: /** @type {PropType<Decision>} */ (Object), default: undefined },
  marketPrice: { type: String, default: '' },
})
</script>

<template>
  <div class="level">
    <p class="row">
      <span class="side">{{ SIDE_LABELS[level.side] }}</span> <StatusTag :status="level.status" />
    </p>
    <p class="row">
      <span class="figure">{{ formatPrice(level.price, asset.quoteCurrency) }}</span>
      <span v-if="marketPrice && isUndecided(level)" class="small">
        {{ formatDistance(level.price, marketPrice) }}
      </span>
    </p>
    <LevelDetails :asset :level :decision />
    <slot />
  </div>
</template>

<style scoped>
.side {
  font-size: 0.875rem;
  font-weight: 500;
}

.figure {
  font-size: 1.25rem;
}
</style>
