<script setup>
import { computed } from 'vue'
import { formatHeld, formatHoldingsChange } from '../../../helpers/journal/text/holdingsText.js'
import { ASSET } from '../../composables/props.js'
import SwitchRow from '../../form/SwitchRow.vue'

const isOn = defineModel({ type: Boolean, required: true })
const props = defineProps({
  asset: ASSET,
  /** The asset with the sheet's trade counted. It is the same object if that changes nothing. */
  after: ASSET,
  /** Save asks about the holdings, so there is no switch. */
  isAsked: Boolean,
  hasNoAmount: Boolean,
})

const change = computed(() => formatHoldingsChange(props.asset, props.after))
const unchanged = computed(
  () =>
    `${props.hasNoAmount ? 'With no amount, holdings' : 'Holdings'} stay at ${formatHeld(props.asset)}`,
)
</script>

<template>
  <SwitchRow v-if="change && !isAsked" v-model="isOn" label="Update holdings">
    <p>{{ isOn ? change : unchanged }}</p>
  </SwitchRow>
  <p v-else class="small">{{ change ? 'Saving asks about your holdings' : unchanged }}</p>
</template>
