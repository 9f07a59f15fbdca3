<script setup>
import AppIcon from '../ui/AppIcon.vue'
import { FEED_LABELS } from '../../helpers/market/feedStatus.js'

defineProps({
  status: {
    type: /** @type {import('vue').PropType<import('../../helpers/market/feedStatus.js').Status>} */ (
      String
    ),
    required: true,
  },
})
</script>

<template>
  <button type="button" :class="status" :aria-label="`Price feed: ${FEED_LABELS[status]}`">
    <AppIcon :name="status" />
    {{ FEED_LABELS[status] }}
  </button>
</template>

<style scoped>
button {
  display: inline-flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 4px 16px 4px 14px;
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
</style>
