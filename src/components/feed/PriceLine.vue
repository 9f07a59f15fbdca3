<script setup>
import { computed } from 'vue'
import { useDevice } from '../../stores/device.js'
import { useFeed } from '../../stores/feed.js'

const props = defineProps({
  asset: {
    type: /** @type {import('vue').PropType<import('../../helpers/journal/schema.js').Asset>} */ (
      Object
    ),
    required: true,
  },
  timestamp: Boolean,
})

const device = useDevice()
const feed = useFeed()
const price = computed(() => feed.priceOf(props.asset))
</script>

<template>
  <div class="price-line">
    <template v-if="price?.quote">
      <p
        class="price figure fitted"
        :class="{ old: !price.current }"
        :style="{ '--length': price.text.length }"
      >
        {{ price.text }}
      </p>
      <p class="small">{{ price.origin }}</p>
      <p v-if="timestamp" class="small">{{ device.format.time(price.quote.providerTime) }}</p>
    </template>
    <p v-else class="old absent">
      {{ price?.supported ? 'No price yet' : 'Prices unavailable for this asset' }}
    </p>
  </div>
</template>

<style scoped>
.price {
  --size: var(--price-size, 2rem);
  line-height: 1.2;
}

.small {
  font-size: 0.8125rem;
}

.old {
  color: var(--faint-ink);
}
</style>
