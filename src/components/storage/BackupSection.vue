<script setup>
import { IonButton } from '@ionic/vue'
import { shallowRef } from 'vue'
import { useBackup } from '../../stores/backup.js'
import { useDevice } from '../../stores/device.js'
import { useSettings } from '../../stores/settings.js'
import { useAction } from '../composables/useAction.js'
import { afterPaint } from '../ui/afterPaint.js'
import RestoreButton from './RestoreButton.vue'

const backup = useBackup()
const device = useDevice()
const settings = useSettings()
const { error, run } = useAction('Not backed up')
const status = shallowRef('')

const backUp = () =>
  run(async () => {
    status.value = 'Preparing the backup…'
    await afterPaint()
    const { name, result } = await backup.backUp().finally(() => (status.value = ''))
    if (result === 'downloaded') status.value = `Downloaded ${name}`
  })
</script>

<template>
  <section class="stack">
    <div>
      <h2>Backup</h2>
      <p class="small">One file with every asset, holding, plan and decision, and no API key.</p>
      <p>
        {{
          settings.current.lastBackupAt
            ? `Last backup: ${device.format.time(settings.current.lastBackupAt)}`
            : 'No backup yet.'
        }}
      </p>
    </div>
    <div class="pair">
      <IonButton fill="outline" @click="backUp">Back up journal</IonButton>
      <RestoreButton />
      <p v-if="error" class="fault whole" role="alert">{{ error }}</p>
      <p v-else-if="status" class="small whole" role="status">{{ status }}</p>
    </div>
  </section>
</template>
