<script setup>
import { useFeed } from '../../stores/feed.js'
import AppIcon from '../ui/AppIcon.vue'
import { openFeedSheet } from './openFeedSheet.js'

const feed = useFeed()
</script>

<template>
  <button
    type="button"
    :class="[feed.state.status, { stopped: feed.state.remedy }]"
    :aria-label="`Price feed: ${feed.state.label}`"
    @click="openFeedSheet"
  >
    <AppIcon :name="feed.state.remedy ? 'warning' : feed.state.status" />
    <span>{{ feed.state.label }}</span>
  </button>
</template>

<style scoped>
button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 4px 14px 4px 12px;
  border: 1px solid var(--edge);
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 600;
}

.live {
  border-color: transparent;
  background: var(--accent-wash);
  color: var(--accent);
}

.stopped {
  border-color: var(--fault);
  color: var(--fault);
}
</style>
