<script setup>
import { useTimeoutFn } from '@vueuse/core'
import { computed, shallowRef, useId, watch } from 'vue'
import { useChecks } from './useFieldCheck.js'

const TAP_LANDS_MS = 300

const props = defineProps({
  label: { type: String, required: true },
  hint: { type: String, default: '' },
  error: { type: String, default: '' },
  /** A word of the error that fits the hint's line, shown once the field is left. */
  shortError: { type: String, default: '' },
})

const id = useId()
/** The error at the last check. It keeps its room while the user retypes, so nothing jumps. */
const refusal = shallowRef('')
const typing = shallowRef(false)
const isRefused = computed(() => !typing.value && refusal.value !== '' && props.error !== '')
const showsShortError = computed(() => !typing.value && props.shortError !== '')

watch([typing, () => props.error], () => typing.value || props.error || (refusal.value = ''))
watch(useChecks(), () => {
  refusal.value = props.error
  typing.value = false
})
// The tap that leaves the field must land before anything moves.
const leaving = useTimeoutFn(() => (typing.value = false), TAP_LANDS_MS, { immediate: false })

const control = computed(() => ({
  id,
  class: 'control',
  'aria-invalid': isRefused.value,
  'aria-describedby': isRefused.value || props.hint ? `${id}-about` : undefined,
}))
</script>

<template>
  <div
    class="field"
    :class="{ refused: refusal }"
    @input="typing = true"
    @focusin="leaving.stop()"
    @focusout="leaving.start()"
  >
    <label :for="id" class="small">{{ label }}</label>
    <slot :control />
    <template v-if="isRefused">
      <p :id="`${id}-about`" class="fault" role="alert">{{ error }}</p>
      <slot name="remedy" />
    </template>
    <div v-else-if="hint || (typing && refusal)" class="about">
      <p :id="`${id}-about`" :class="showsShortError ? 'fault' : 'small'">
        {{ showsShortError ? shortError : hint }}
      </p>
      <p v-if="typing && refusal" class="fault room">{{ refusal }}</p>
    </div>
  </div>
</template>

<style scoped>
.field {
  display: flex;
  flex-direction: column;
  gap: 1px;
  min-width: 0;
}

.small,
.fault {
  font-size: 0.8125rem;
  white-space: pre-wrap;
}

.about {
  display: grid;

  > * {
    grid-area: 1 / 1;
  }
}

.room {
  visibility: hidden;
}

label {
  font-weight: 500;
}

:slotted(.control) {
  width: 100%;
  min-height: max(44px, 1.4rem + 20px);
  padding: 9px 10px;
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
