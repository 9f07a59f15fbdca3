<script setup>
import AppIcon from '../ui/AppIcon.vue'

defineProps({
  title: { type: String, required: true },
  paragraphs: { type: Array, required: true },
})
</script>

<template>
  <details>
    <summary>
      <span>{{ title }}</span> <AppIcon name="chevronDown" />
    </summary>
    <p v-for="(paragraph, index) in paragraphs" :key="index">{{ paragraph }}</p>
  </details>
</template>

<style scoped>
details {
  border-top: 1px solid var(--rule);
}

summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 50px;
  padding-block: 8px;
  font-weight: 500;
  cursor: pointer;

  &::-webkit-details-marker {
    display: none;
  }
}

.icon {
  font-size: 18px;
  color: var(--faint-ink);
}

[open] .icon {
  rotate: 180deg;
}

p {
  margin-bottom: 12px;
  color: var(--faint-ink);
}
</style>
