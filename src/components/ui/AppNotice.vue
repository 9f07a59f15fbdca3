<script setup>
import AppIcon from './AppIcon.vue'

defineProps({ fault: Boolean })
</script>

<template>
  <div class="notice" :role="fault ? 'alert' : undefined">
    <AppIcon :name="fault ? 'warning' : 'information'" />
    <div><slot /></div>
  </div>
</template>

<style scoped>
.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--wash);
  font-size: 0.875rem;

  > div {
    flex: 1;
  }

  > .icon {
    margin-top: calc(0.61rem - 9px);
    font-size: 18px;
  }

  &[role='alert'] > .icon {
    color: var(--fault);
  }
}

.notice :deep(.link) {
  margin-bottom: -10px;
}
</style>
