<script setup>
import { openOutline } from 'ionicons/icons'
import AppIcon from './AppIcon.vue'

defineProps({ href: { type: String, required: true } })
</script>

<template>
  <!-- On a phone, Capacitor hands any outside address to the system browser. -->
  <a class="link" :href target="_blank" rel="noopener noreferrer">
    <slot />
    <AppIcon :icon="openOutline" />
  </a>
</template>
