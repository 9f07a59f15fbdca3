<script setup>
import { computed } from 'vue'
import { holdingsUpdate } from '../../helpers/journal/holdings.js'
import { inOrderReached, isEntry } from '../../helpers/journal/level.js'
import { formatBriefly } from '../../helpers/journal/text/labels.js'
import { formatCoins, formatNumber } from '../../helpers/values/format.js'
import { LEVEL, RECORD } from '../composables/props.js'
import SwitchRow from '../form/SwitchRow.vue'
import AppNotice from '../ui/AppNotice.vue'

const isOn = defineModel({ type: Boolean, required: true })
const props = defineProps({
  record: RECORD,
  level: LEVEL,
  /** The executed amount that stands in the sheet. */
  amount: { type: String, default: null },
  canTakeBack: Boolean,
})

const asset = computed(() => props.record.asset)
const onSave = computed(() => holdingsUpdate(asset.value.holdings, props.level, props.amount))
const onTakeBack = computed(
  () => props.canTakeBack && holdingsUpdate(asset.value.holdings, props.level, null),
)

/** @param {{ to: string }} update */
const change = ({ to }) =>
  `${formatNumber(asset.value.holdings)} → ${formatCoins(to, asset.value.symbol)}`

const shortage = computed(() => {
  if (!isOn.value || !onSave.value?.isShort) return ''
  const entry = inOrderReached(props.record.cycle.levels).find(
    (level) => isEntry(level) && level.id !== props.level.id,
  )
  const first =
    entry &&
    ` ${formatBriefly(entry, asset.value.quoteCurrency)} was reached and has no answer yet. If you bought there, record that first.`
  return `That is more than you hold here, so your holdings stop at 0.${first ?? ''}`
})
</script>

<template>
  <SwitchRow v-if="onSave || onTakeBack" v-model="isOn" label="Update holdings">
    <p v-if="onSave">{{ change(onSave) }}</p>
    <p v-if="onTakeBack">{{ `If you take it back: ${change(onTakeBack)}` }}</p>
    <p v-if="level.holdingsChange === null && !isOn">
      Your holdings may already include this trade.
    </p>
  </SwitchRow>
  <AppNotice v-if="shortage" fault
    ><p>{{ shortage }}</p></AppNotice
  >
</template>
