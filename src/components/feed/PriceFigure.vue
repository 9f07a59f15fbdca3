<script setup>
/** @import { ShownPrice } from '../../helpers/market/shownPrice.js' */

defineProps({
  price: { type: /** @type {import('vue').PropType<ShownPrice>} */ (Object), default: undefined },
})
</script>

<template>
  <p
    v-if="price?.quote"
    class="price figure fitted"
    :class="{ old: !price.isLive }"
    :style="{ '--length': price.text.length }"
  >
    {{ price.text }}
  </p>
  <p v-else class="small">{{ price?.text }}</p>
</template>

<style scoped>
.price {
  --size: var(--price-size, 2rem);
  line-height: 1.2;
}

.old {
  color: var(--faint-ink);
}
</style>
