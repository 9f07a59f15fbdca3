<script setup>
import { useId } from 'vue'

const isOn = defineModel({ type: Boolean, required: true })
defineProps({ label: { type: String, required: true }, disabled: Boolean })

const id = useId()
</script>

<template>
  <div class="switch">
    <label :for="id">{{ label }}</label>
    <div :id="`${id}-about`" class="small"><slot /></div>
    <input
      :id
      v-model="isOn"
      type="checkbox"
      role="switch"
      :disabled
      :aria-describedby="`${id}-about`"
    />
  </div>
</template>

<style scoped>
.switch {
  position: relative;
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  column-gap: 12px;
}

label {
  font-weight: 600;

  /* The whole row switches. */
  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

input {
  --knob: var(--edge);
  --track: var(--rule);
  position: relative;
  grid-area: 1 / 2 / 3;
  width: 50px;
  height: 44px;
  border-block: 7px solid transparent;
  border-radius: 15px / 22px;
  background: radial-gradient(circle, var(--knob) 10.5px, transparent 11.5px) 0 / 30px no-repeat
    var(--track) padding-box;
  appearance: none;
  cursor: pointer;

  &:checked {
    --knob: var(--on-accent);
    --track: var(--accent);
    background-position: 100%;
  }

  &:disabled {
    opacity: 0.5;
  }
}
</style>
