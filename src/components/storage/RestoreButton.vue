<script setup>
import { IonButton } from '@ionic/vue'
import { shallowRef } from 'vue'
import { useBackup } from '../../stores/backup.js'
import { useAction } from '../composables/useAction.js'
import ActionResult from '../ui/ActionResult.vue'
import { openSheet } from '../ui/sheets.js'
import RestoreSheet from './RestoreSheet.vue'
import { useProgress } from './useProgress.js'

defineProps({
  /** The Dashboard offers no restore once it has assets, but still confirms the one that brought them. */
  resultOnly: Boolean,
})

const backup = useBackup()
const { error, run } = useAction('Not restored')
const { text: progress, report } = useProgress('Checking')
const restored = shallowRef('')

/** @param {Event} event */
function restore(event) {
  const input = /** @type {HTMLInputElement} */ (event.target)
  const file = input.files?.[0]
  if (!file) return
  run(async () => {
    restored.value = ''
    progress.value = 'Reading the file…'
    const read = await backup.read(file, report).finally(() => {
      progress.value = ''
      // Or choosing the same file again would not count as a change.
      input.value = ''
    })
    const symbols = await openSheet(RestoreSheet, { title: 'Restore backup', backup: read })
    if (symbols) restored.value = `Restored ${symbols.join(', ')}.`
  })
}
</script>

<template>
  <!-- Mail apps change a backup's name and type. With no list at all, iOS would offer its camera. -->
  <input
    ref="picker"
    type="file"
    accept=".json,.txt,application/json,text/plain,application/octet-stream"
    hidden
    @change="restore"
  />
  <IonButton
    v-if="!resultOnly"
    fill="outline"
    @click="/** @type {HTMLElement} */ ($refs.picker).click()"
    >Restore backup</IonButton
  >
  <ActionResult :error :status="progress || restored" class="whole" />
</template>
