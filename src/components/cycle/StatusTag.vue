<script setup>
import { STATUS_LABELS } from '../../helpers/journal/text/labels.js'
import AppIcon from '../ui/AppIcon.vue'

defineProps({
  /** A level's status or a cycle's state. */
  status: {
    type: /** @type {import('vue').PropType<keyof typeof STATUS_LABELS>} */ (String),
    required: true,
  },
  detail: { type: String, default: '' },
})
</script>

<template>
  <span class="tag" :class="status">
    <AppIcon :name="status" />
    <span>{{ STATUS_LABELS[status] }}{{ detail && `: ${detail}` }}</span>
  </span>
</template>

<style scoped>
.tag {
  display: inline-flex;
  gap: 5px;
  font-size: 0.875rem;
  font-weight: 600;
  color: var(--faint-ink);
}

.icon {
  margin-top: 0.05em;
}

.armed,
.completed,
.followed {
  color: var(--accent);
}

.attention,
.away {
  padding: 3px 8px;
  border-radius: var(--radius);
  background: var(--amber-wash);
  color: var(--amber);
}
</style>
