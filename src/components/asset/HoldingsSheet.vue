<script setup>
import { holdingsAfter } from '../../helpers/journal/asset.js'
import { formatCoins, formatNumber } from '../../helpers/values/format.js'
import AppNotice from '../ui/AppNotice.vue'
import AppSheet from '../ui/AppSheet.vue'

/** @import { PropType } from 'vue' */
/** @import { Asset, Level } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  side: { type: /** @type {PropType<Level['side']>} */ (String), required: true },
  amount: { type: String, required: true },
  save: { type: Function, required: true },
})

const { holdings, oversold } = holdingsAfter(props.asset.holdings, props.side, props.amount)
</script>

<template>
  <AppSheet
    message="Your decision is saved either way."
    action="Update holdings"
    cancel="Keep as is"
    :submit="() => save(holdings)"
  >
    <p class="figure">
      {{ formatNumber(asset.holdings) }} → {{ formatCoins(holdings, asset.symbol) }}
    </p>
    <AppNotice v-if="oversold">
      You sold {{ formatCoins(amount, asset.symbol) }}, which is more than you hold here.
    </AppNotice>
  </AppSheet>
</template>

<style scoped>
.figure {
  font-size: min(1.5rem, 10vw);
}
</style>
