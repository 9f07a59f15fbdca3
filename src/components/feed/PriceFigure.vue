<script setup>
defineProps({
  price: {
    type: /** @type {import('vue').PropType<import('../../helpers/market/feedStatus.js').ShownPrice>} */ (
      Object
    ),
    default: undefined,
  },
})
</script>

<template>
  <p
    v-if="price?.quote"
    class="price figure fitted"
    :class="{ old: !price.current }"
    :style="{ '--length': price.text.length }"
  >
    {{ price.text }}
  </p>
  <p v-else class="small">
    {{ price?.supported ? 'No price yet' : 'Prices unavailable for this asset' }}
  </p>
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
