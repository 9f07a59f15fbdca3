<script setup>
import AppNotice from '../ui/AppNotice.vue'
import { confirm } from '../ui/sheets.js'

const props = defineProps({
  /** What cannot be read, such as "BTC". */
  name: { type: String, required: true },
  newer: Boolean,
  hasCopy: Boolean,
  restore: { type: Function, required: true },
})

const offerCopy = () =>
  confirm({
    title: `Restore ${props.name}?`,
    message: 'The second copy on this phone replaces the record that cannot be read.',
    action: 'Restore',
    submit: () => props.restore(),
  })
</script>

<template>
  <AppNotice fault>
    <h3>{{ name }} cannot be opened</h3>
    <p v-if="newer">A newer version of the app saved this record. Update the app to open it.</p>
    <p v-else>The saved record cannot be read. It has been left as it is.</p>
    <div class="row">
      <button v-if="hasCopy" type="button" class="link" @click="offerCopy">
        Restore from copy
      </button>
      <slot />
    </div>
  </AppNotice>
</template>
