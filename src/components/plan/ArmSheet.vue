<script setup>
import { computed } from 'vue'
import { formatDistance, formatLevel, formatMarketPrice } from '../../helpers/values/format.js'
import { highestFirst, isReached } from '../../helpers/journal/level.js'
import AppSheet from '../ui/AppSheet.vue'

/** @import { PropType } from 'vue' */
/** @import { ShownPrice } from '../../helpers/market/feedStatus.js' */
/** @import { PlannedLevel } from '../../helpers/journal/level.js' */

const props = defineProps({
  levels: { type: /** @type {PropType<PlannedLevel[]>} */ (Array), required: true },
  currency: { type: String, required: true },
  /** A getter, so that the marks follow a price that arrives while the sheet is open. */
  price: { type: /** @type {PropType<() => ShownPrice>} */ (Function), required: true },
})

const quote = computed(() => props.price().quote)
const marketPrice = computed(() => quote.value?.price)
const rows = computed(() =>
  highestFirst(props.levels).map((level) => ({
    text: formatLevel(level, props.currency),
    distance: marketPrice.value && formatDistance(level.price, marketPrice.value),
    reached: marketPrice.value && isReached(level, marketPrice.value),
  })),
)
</script>

<template>
  <AppSheet
    action="Arm plan"
    message="Its levels will be locked for this cycle, and checked while the app is open."
  >
    <p v-if="quote" class="small">
      Measured from {{ formatMarketPrice(quote.price, currency) }} ({{ quote.source }},
      {{ price().age }}{{ price().fresh ? '' : ', not current' }}).
    </p>
    <p v-else class="small">There is no price to measure these levels from.</p>
    <ul class="ruled">
      <li v-for="({ text, distance, reached }, index) in rows" :key="index" class="row">
        <span>{{ text }}</span>
        <span class="small">{{ distance }}</span>
        <strong v-if="reached">Already reached: this price would flag it at once.</strong>
      </li>
    </ul>
  </AppSheet>
</template>

<style scoped>
strong {
  width: 100%;
  padding: 6px 8px;
  border-radius: var(--radius);
  background: var(--wash);
  font-size: 0.875rem;
  font-weight: 600;
}
</style>
