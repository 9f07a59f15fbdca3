<script setup>
import { useTimeoutFn } from '@vueuse/core'
import { computed, shallowRef, useId, watch, watchEffect } from 'vue'
import { useChecks } from './useFieldCheck.js'

const TAP_LANDS_MS = 300

const props = defineProps({
  label: { type: String, required: true },
  hint: { type: String, default: '' },
  error: { type: String, default: '' },
  /** The error is about what was typed, so it shows once the field is left and awaits no submit. */
  isMistyped: Boolean,
  /** How many digits it must have room for. */
  digits: { type: Number, default: 0 },
})

const id = useId()
/** The error at the last check. It keeps its room while the user retypes, so nothing jumps. */
const refusal = shallowRef('')
/** Set before the text changes too, since Vue redraws before the input event has come up to here. */
const typing = shallowRef(false)
const isRefused = computed(() => !typing.value && refusal.value !== '' && props.error !== '')

watchEffect(() => {
  if (!typing.value && (props.isMistyped || !props.error)) refusal.value = props.error
})
watch(useChecks(), () => {
  refusal.value = props.error
  typing.value = false
})
// A field widens for a long figure only once it is left, so that nothing moves under the keys.
const roomFor = shallowRef(0)
watchEffect(() => typing.value || (roomFor.value = props.digits))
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
    :style="{ '--digits': roomFor }"
    @beforeinput="typing = true"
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
      <p :id="`${id}-about`" class="small">{{ hint }}</p>
      <p v-if="typing && refusal" class="fault room">{{ refusal }}</p>
    </div>
  </div>
</template>

<style scoped>
.field {
  display: flex;
  flex-direction: column;
  gap: 1px;
  min-width: min(100%, var(--digits) * min(1ch, 10.3px) + var(--padding, 22px));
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
  font-size: max(16px, 1rem);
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
