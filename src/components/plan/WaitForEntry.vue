<script setup>
import SwitchRow from '../form/SwitchRow.vue'

const isOn = defineModel({ type: Boolean, required: true })
defineProps({ disabled: Boolean })
</script>

<template>
  <SwitchRow v-model="isOn" label="Wait for entry" :disabled>
    Sells and Stops are watched only once a Buy or Breakout is reached, Followed or Missed, or your
    holdings rise.
  </SwitchRow>
</template>
