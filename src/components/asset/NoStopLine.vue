<script setup>
import AppIcon from '../ui/AppIcon.vue'

defineProps({ text: { type: String, required: true } })
</script>

<template>
  <p v-if="text" class="minor strong">
    <AppIcon name="stop" /> <span>{{ text }}</span>
  </p>
</template>

<style scoped>
/* It is no alert, so it stands out in the ink's colour and not in amber. */
p {
  display: flex;
  gap: 5px;
  padding: 2px 7px;
  border: 1px solid var(--ink);
  border-radius: var(--radius);
}

.icon {
  margin-top: 0.1em;
}
</style>
