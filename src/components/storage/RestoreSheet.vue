<script setup>
import { computed, reactive, shallowRef } from 'vue'
import { countDecisions } from '../../helpers/journal/past.js'
import { formatCoin } from '../../helpers/journal/text/labels.js'
import { formatCount } from '../../helpers/values/format.js'
import { useBackup } from '../../stores/backup.js'
import { useDevice } from '../../stores/device.js'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import AppSheet from '../ui/AppSheet.vue'
import { useProgress } from './useProgress.js'

/** @import { AssetRecord } from '../../helpers/journal/schema.js' */
/** @import { Backup } from '../../helpers/journal/stored/backup.js' */

const SIDES = { own: 'Keep mine', backup: 'Use backup' }
const REMARKS = {
  absent: 'Will be added.',
  same: 'Your journal has the same.',
  different: '',
  unreadable: 'Your journal’s record cannot be read.',
  newer: 'A newer version of the app saved your journal’s record, so it is kept.',
}

const props = defineProps({
  backup: { type: /** @type {import('vue').PropType<Backup>} */ (Object), required: true },
})

const store = useBackup()
const device = useDevice()
const { text: progress, report } = useProgress('Restoring')
/** @type {Record<string, string>} */
const sides = reactive({})

const { createdAt, records } = props.backup
const total = records.reduce((sum, record) => sum + countDecisions(record), 0)
const pairings = shallowRef(records.map(store.pair))
const chosen = computed(() =>
  pairings.value.filter(
    ({ place, record }) =>
      place === 'absent' || (place !== 'same' && sides[record.asset.symbol] === 'backup'),
  ),
)

/** @param {AssetRecord} record */
const describe = (record) =>
  `${formatCount(countDecisions(record), 'decision')}, changed ${device.format.nearTime(record.changedAt)}`

/** After a failure the list shows what is left, so that a second try finishes. */
const restore = () =>
  store.restore(props.backup, chosen.value, report).catch((cause) => {
    pairings.value = records.map(store.pair)
    throw cause
  })
</script>

<template>
  <AppSheet
    :message="`Made ${device.format.time(createdAt)}, with ${formatCount(records.length, 'asset')} and ${formatCount(total, 'decision')}.`"
    action="Restore"
    failure="Not all restored"
    :progress
    :disabled="chosen.length === 0"
    :submit="restore"
  >
    <ul class="ruled">
      <li v-for="{ record, own, place } in pairings" :key="record.asset.symbol" class="stack tight">
        <h3>{{ formatCoin(record.asset) }}</h3>
        <p class="small">Backup: {{ describe(record) }}</p>
        <p v-if="own && place === 'different'" class="small">
          Mine{{
            own.asset.coinId === record.asset.coinId ? '' : `, which is ${formatCoin(own.asset)}`
          }}: {{ describe(own) }}
        </p>
        <p v-else class="small">{{ REMARKS[place] }}</p>
        <ChoiceGroup
          v-if="place === 'different' || place === 'unreadable'"
          :model-value="sides[record.asset.symbol] ?? 'own'"
          :label="record.asset.symbol"
          :options="SIDES"
          @update:model-value="sides[record.asset.symbol] = $event"
        />
        <p v-if="place === 'different' && sides[record.asset.symbol] === 'backup'" class="fault">
          This replaces your plan and history for it.
        </p>
      </li>
    </ul>
  </AppSheet>
</template>
