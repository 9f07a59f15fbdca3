<script setup>
import { computed } from 'vue'
import { useDevice } from '../../stores/device.js'
import { ASSET } from '../composables/props.js'
import PriceFigure from './PriceFigure.vue'
import { usePrice } from './usePrice.js'

const props = defineProps({
  asset: ASSET,
  timestamp: Boolean,
})

const device = useDevice()
const price = usePrice(() => props.asset)
const origin = computed(() => {
  const { origin, quote } = price.value ?? {}
  return props.timestamp && quote
    ? `${origin} · ${device.format.nearTime(quote.providerTime)}`
    : origin
})
</script>

<template>
  <div class="price-line">
    <div class="row"><PriceFigure :price /><slot /></div>
    <p class="fine">{{ origin }}</p>
  </div>
</template>

<style scoped>
.row {
  gap: 0 8px;

  > .small {
    font-size: 0.8125rem;
    flex: 1 1 8rem;
  }
}
</style>
