<script setup>
import { computed } from 'vue'
import { formatMarketPrice, formatTime } from '../../helpers/values/format.js'

const props = defineProps({
  quote: {
    type: /** @type {import('vue').PropType<import('../../helpers/journal/schema.js').PriceQuote | null>} */ (
      Object
    ),
    default: null,
  },
  age: { type: String, required: true },
  supported: Boolean,
  fresh: Boolean,
  timestamp: Boolean,
})

const price = computed(() =>
  props.quote ? formatMarketPrice(props.quote.price, props.quote.quote) : '',
)
</script>

<template>
  <div v-if="quote">
    <p class="price figure fitted" :class="{ fresh }" :style="{ '--length': price.length }">
      {{ price }}
    </p>
    <p class="small">
      {{ quote.source }} · {{ age }}<template v-if="!fresh"> · not current</template>
    </p>
    <p v-if="timestamp" class="small">{{ formatTime(quote.providerTime) }}</p>
  </div>
  <p v-else class="absent">
    {{ supported ? 'No price yet' : 'Prices unavailable for this asset' }}
  </p>
</template>

<style scoped>
.price {
  --size: 2rem;
  line-height: 1.2;
}

.price:not(.fresh),
.absent {
  color: var(--faint-ink);
}

.absent {
  padding-block: 6px;
}
</style>
