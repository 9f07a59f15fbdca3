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
.price-line {
  top: 0;
  z-index: 2;
  padding-block: 4px;
  border-bottom: 1px solid var(--rule);
  background: var(--paper);
}

/* The price stays in view unless a keyboard or large text leaves no room for it. */
@container app (height > 22rem) {
  .price-line {
    position: sticky;
  }

  :global(.under-price::part(scroll)) {
    scroll-padding-top: 4.5rem;
  }
}

:global(ion-content.under-price) {
  --padding-top: 0;
}

.row {
  gap: 0 8px;

  > .small {
    font-size: 0.8125rem;
    flex: 1 1 8rem;
  }
}
</style>
