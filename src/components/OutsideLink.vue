<script setup>
import { IonIcon } from '@ionic/vue'
import { openOutline } from 'ionicons/icons'

defineProps({ href: { type: String, required: true } })
</script>

<template>
  <!-- On a phone, Capacitor hands any outside address to the system browser. -->
  <a class="link" :href target="_blank" rel="noopener noreferrer">
    <slot />
    <IonIcon :icon="openOutline" aria-hidden="true" />
  </a>
</template>
