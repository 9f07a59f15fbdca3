<script setup>
import { ICONS } from './icons.js'

defineProps({
  name: {
    type: /** @type {import('vue').PropType<keyof typeof ICONS>} */ (String),
    required: true,
  },
})
</script>

<template>
  <!-- Inline, because each ion-icon is a web component that takes milliseconds to start. -->
  <!-- eslint-disable-next-line vue/no-v-html -->
  <span class="icon" aria-hidden="true" v-html="ICONS[name]" />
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
