<script setup>
import { computed, useId } from 'vue'
import { useSubmitted } from './useFieldCheck.js'

const props = defineProps({
  label: { type: String, required: true },
  hint: { type: String, default: '' },
  error: { type: String, default: '' },
})

const id = useId()
const submitted = useSubmitted()
const refusal = computed(() => (submitted.value ? props.error : ''))
const control = computed(() => ({
  id,
  class: 'control',
  'aria-invalid': Boolean(refusal.value),
  'aria-describedby': refusal.value || props.hint ? `${id}-about` : undefined,
}))
</script>

<template>
  <div class="field">
    <label :for="id" class="small">{{ label }}</label>
    <slot :control />
    <template v-if="refusal">
      <p :id="`${id}-about`" class="fault" role="alert">{{ refusal }}</p>
      <slot name="remedy" />
    </template>
    <p v-else-if="hint" :id="`${id}-about`" class="small">{{ hint }}</p>
  </div>
</template>

<style scoped>
.field {
  display: flex;
  flex-direction: column;
  gap: 3px;
}

label {
  font-weight: 500;
}

:slotted(.control) {
  width: 100%;
  min-height: 46px;
  padding: 10px;
  border: 1px solid var(--edge);
  border-radius: var(--radius);
  background: var(--paper);
  outline-offset: -1px;
  scroll-margin-block: 8px;
  appearance: none;
}

:slotted(select.control) {
  padding-inline-end: 34px;
  background: conic-gradient(from -45deg at bottom, var(--edge) 90deg, transparent 0) right 14px
    center / 12px 6px no-repeat var(--paper);
}

:slotted(.control)::placeholder {
  color: var(--faint-ink);
}

:slotted(.control[readonly]) {
  border-color: transparent;
  background: var(--wash);
}

:slotted(.control[aria-invalid='true']) {
  border-color: var(--fault);
  outline-color: var(--fault);
}
</style>
