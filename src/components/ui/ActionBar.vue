<script setup>
import ActionResult from './ActionResult.vue'

defineProps({ error: { type: String, default: '' }, status: { type: String, default: '' } })
</script>

<template>
  <ion-footer>
    <div class="bar">
      <ActionResult :error :status />
      <div class="actions"><slot /></div>
    </div>
  </ion-footer>
</template>

<style scoped>
.bar {
  padding: 10px var(--gutter);
  border-top: 1px solid var(--rule);
  background: var(--paper);
}

p {
  max-height: 25cqh;
  margin-bottom: 8px;
  overflow-y: auto;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 8px;

  > :slotted(*) {
    flex: 1 1 auto;
  }
}
</style>
