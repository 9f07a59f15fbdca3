<script setup>
import { useFeed } from '../../stores/feed.js'
import OutsideLink from '../ui/OutsideLink.vue'

const feed = useFeed()
</script>

<template>
  <OutsideLink v-if="feed.showsCoinGecko" href="https://www.coingecko.com"
    >Powered by CoinGecko</OutsideLink
  >
</template>

<style scoped>
.link {
  gap: 3px;
  font-size: 0.75rem;
  font-weight: 400;
  color: var(--faint-ink);
}
</style>
