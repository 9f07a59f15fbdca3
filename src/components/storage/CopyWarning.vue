<script setup>
import { shallowRef } from 'vue'
import AppNotice from '../ui/AppNotice.vue'

defineProps({
  /** The records whose second copy could not be written. A new list means a new failure. */
  uncopied: { type: Array, default: undefined },
})

const dismissed = shallowRef()
</script>

<template>
  <AppNotice v-if="uncopied && uncopied !== dismissed" fault>
    <p>Saved, but the second copy could not be written. Check this phone’s free space.</p>
    <button type="button" class="link" @click="dismissed = uncopied">Dismiss</button>
  </AppNotice>
</template>
