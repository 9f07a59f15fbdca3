<script setup>
import { IonButton } from '@ionic/vue'
import { shallowRef } from 'vue'
import { useBackup } from '../../stores/backup.js'
import { useDevice } from '../../stores/device.js'
import { useSettings } from '../../stores/settings.js'
import { useAction } from '../composables/useAction.js'
import ActionResult from '../ui/ActionResult.vue'
import { afterPaint } from '../ui/afterPaint.js'
import { confirm } from '../ui/sheets.js'
import RestoreButton from './RestoreButton.vue'

const backup = useBackup()
const device = useDevice()
const settings = useSettings()
const { error, run } = useAction('Not backed up')
const status = shallowRef('')

const askIfKept = () =>
  confirm({
    title: 'Did you keep the backup?',
    message: 'Android does not tell the app whether the file was saved or sent.',
    action: 'Yes, I kept it',
    cancel: 'No',
  })

const backUp = () =>
  run(async () => {
    status.value = 'Preparing the backup…'
    await afterPaint()
    const { name, result } = await backup.backUp(askIfKept).finally(() => (status.value = ''))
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
      <ActionResult :error :status class="whole" />
    </div>
  </section>
</template>
