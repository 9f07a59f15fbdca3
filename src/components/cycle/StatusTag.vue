<script setup>
import {
  alertCircle,
  checkmarkCircleOutline,
  checkmarkDoneOutline,
  ellipseOutline,
  lockClosedOutline,
  pencilOutline,
  removeCircleOutline,
  swapHorizontalOutline,
} from 'ionicons/icons'
import { STATUS_LABELS } from '../../helpers/values/format.js'
import AppIcon from '../ui/AppIcon.vue'

const ICONS = {
  pending: ellipseOutline,
  attention: alertCircle,
  followed: checkmarkCircleOutline,
  missed: removeCircleOutline,
  draft: pencilOutline,
  armed: lockClosedOutline,
  completed: checkmarkDoneOutline,
  replaced: swapHorizontalOutline,
}

defineProps({
  /** A level's status or a cycle's state. */
  status: {
    type: /** @type {import('vue').PropType<keyof typeof STATUS_LABELS>} */ (String),
    required: true,
  },
})
</script>

<template>
  <span class="tag" :class="status">
    <AppIcon :icon="ICONS[status]" />
    <span>{{ STATUS_LABELS[status] }}<slot /></span>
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

.attention {
  padding: 3px 8px;
  border-radius: var(--radius);
  background: var(--amber-wash);
  color: var(--amber);
}
</style>
