<script setup>
import { drawIcon as vIcon } from './icons.js'

defineProps({
  name: {
    type: /** @type {import('vue').PropType<import('./icons.js').IconName>} */ (String),
    required: true,
  },
})
</script>

<template>
  <!-- Inline, because each ion-icon is a web component that takes milliseconds to start. -->
  <span v-icon="name" class="icon" aria-hidden="true" />
</template>

<style>
.icon {
  flex: none;
  width: 1em;
  height: 1em;
  font-size: 1.15em;

  svg {
    display: block;
    fill: currentColor;
  }
}
</style>
