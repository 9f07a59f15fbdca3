<script setup>
import AppIcon from './AppIcon.vue'

defineProps({ href: { type: String, required: true } })
</script>

<template>
  <!-- On a phone, Capacitor hands any outside address to the system browser. -->
  <a class="link" :href target="_blank" rel="noopener noreferrer">
    <slot />
    <AppIcon name="outside" />
  </a>
</template>
