<script setup>
import { useId } from 'vue'
import AppIcon from '../ui/AppIcon.vue'

const choice = defineModel({ type: String, default: '' })
defineProps({
  label: { type: String, required: true },
  /** The label of each value. */
  options: { type: Object, required: true },
  disabled: Boolean,
  /** A second tap on the chosen one clears it. */
  optional: Boolean,
  /** Tabs on one line, for a row that is short of room. */
  compact: Boolean,
})

const name = useId()
</script>

<template>
  <div class="choices" :class="{ compact, optional }" role="radiogroup" :aria-label="label">
    <label
      v-for="(text, value) in options"
      :key="value"
      :class="{ chosen: value === choice, disabled }"
    >
      <input
        v-model="choice"
        type="radio"
        :name
        :value
        :disabled
        @click="optional && value === choice && (choice = '')"
      />
      <AppIcon v-if="value === choice && !compact && !optional" name="check" />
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
  padding: 4px 6px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  font-size: 0.9375rem;
  font-weight: 500;

  &.chosen,
  &:not(.disabled):active {
    border-color: var(--accent);
    background: var(--accent-wash);
    color: var(--accent);
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--accent);
  }
}

.optional {
  gap: 6px;

  label {
    flex: 1 1 28%;
    font-size: 0.875rem;
  }

  .chosen {
    box-shadow: inset 0 0 0 1px var(--accent);
  }
}

.compact {
  gap: 0;
  border-radius: var(--radius);
  background: var(--wash);

  label {
    flex: auto;
    min-width: 46px;
    font-size: 0.875rem;

    &:not(.chosen) {
      border-color: transparent;
      color: var(--faint-ink);
    }
  }
}

.icon {
  font-size: 16px;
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
