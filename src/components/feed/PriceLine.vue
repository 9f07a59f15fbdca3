<script setup>
import { computed } from 'vue'
import { useDevice } from '../../stores/device.js'
import { useFeed } from '../../stores/feed.js'
import { ASSET } from '../composables/props.js'
import PriceFigure from './PriceFigure.vue'

const props = defineProps({
  asset: ASSET,
  timestamp: Boolean,
})

const device = useDevice()
const feed = useFeed()
const price = computed(() => feed.priceOf(props.asset))
</script>

<template>
  <div class="price-line">
    <PriceFigure :price />
    <p class="small">{{ price?.origin }}</p>
    <p v-if="timestamp && price?.quote" class="small">
      {{ device.format.time(price.quote.providerTime) }}
    </p>
  </div>
</template>

<style scoped>
.small {
  font-size: 0.8125rem;
}
</style>
