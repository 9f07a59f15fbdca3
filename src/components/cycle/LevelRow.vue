<script setup>
import { computed } from 'vue'
import {
  formatDistance,
  formatPrice,
  formatTime,
  SIDE_LABELS,
} from '../../helpers/values/format.js'
import { isUndecided } from '../../helpers/journal/level.js'
import { levelFacts } from '../../helpers/report/levelFacts.js'
import StatusTag from './StatusTag.vue'

/** @import { PropType } from 'vue' */
/** @import { Asset, Decision, Level } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  level: { type: /** @type {PropType<Level>} */ (Object), required: true },
  decision: { type: /** @type {PropType<Decision>} */ (Object), default: undefined },
  marketPrice: { type: String, default: '' },
})

const price = computed(() => formatPrice(props.level.price, props.asset.quoteCurrency))
</script>

<template>
  <div class="level">
    <p class="row">
      <span class="side">{{ SIDE_LABELS[level.side] }}</span> <StatusTag :status="level.status" />
    </p>
    <p class="row">
      <span class="figure fitted" :style="{ '--length': price.length }">{{ price }}</span>
      <span v-if="marketPrice && isUndecided(level)" class="small">
        {{ formatDistance(level.price, marketPrice) }}
      </span>
    </p>
    <p v-for="[label, text] in levelFacts($props, formatTime)" :key="label" class="fact">
      <span>{{ label }}</span> <span>{{ text }}</span>
    </p>
    <slot />
  </div>
</template>

<style scoped>
.side {
  font-size: 0.875rem;
  font-weight: 500;
}

.figure {
  --size: 1.25rem;
}

.fact {
  display: flex;
  flex-wrap: wrap;
  margin-top: 2px;
  font-size: 0.875rem;

  :first-child {
    width: 5.2em;
    color: var(--faint-ink);
  }

  :last-child {
    flex: 1 1 10em;
    white-space: pre-wrap;
  }
}
</style>
