<script setup>
import { useId } from 'vue'
import AppIcon from '../ui/AppIcon.vue'

const choice = defineModel({ type: String, default: '' })
defineProps({
  label: { type: String, required: true },
  /** The label of each value. */
  options: { type: Object, required: true },
  disabled: Boolean,
})

const name = useId()
</script>

<template>
  <div class="choices" role="radiogroup" :aria-label="label">
    <label v-for="(text, value) in options" :key="value" :class="{ chosen: value === choice }">
      <input v-model="choice" type="radio" :name :value :disabled />
      <AppIcon v-if="value === choice" name="check" />
      <span>{{ text }}</span>
    </label>
  </div>
</template>

<style scoped>
.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

label {
  position: relative;
  display: flex;
  flex: 1 1 0;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-width: fit-content;
  min-height: 46px;
  padding: 4px 8px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  font-weight: 500;

  &:has(:disabled) {
    border-color: transparent;
    color: var(--faint-ink);
  }

  &.chosen,
  &:has(:enabled):active {
    border-color: var(--accent);
    background: var(--accent-wash);
    color: var(--accent);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }
}

.icon {
  font-size: 18px;
}

input {
  position: absolute;
  z-index: 1;
  inset: 0;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}
</style>
