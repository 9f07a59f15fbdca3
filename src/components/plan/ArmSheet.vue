<script setup>
import { computed } from 'vue'
import { canWaitForEntry, highestFirst, isEntry } from '../../helpers/journal/level.js'
import { formatAmount, formatDistance, formatLevel } from '../../helpers/journal/text/labels.js'
import { noHoldingsWarning, planWarnings } from '../../helpers/journal/text/warnings.js'
import { keepsAmounts } from '../../helpers/journal/typed/typedDecision.js'
import { ASSET } from '../composables/props.js'
import { usePrice } from '../feed/usePrice.js'
import AppNotice from '../ui/AppNotice.vue'
import AppSheet from '../ui/AppSheet.vue'
import WaitForEntry from './WaitForEntry.vue'

/** @import { PropType } from 'vue' */
/** @import { Plan } from '../../helpers/journal/cycle.js' */

const props = defineProps({
  asset: ASSET,
  /** A level that was typed as a distance still follows the price. */
  getPlan: { type: /** @type {PropType<() => Plan>} */ (Function), required: true },
})
defineEmits(['wait'])

const plan = computed(() => props.getPlan())
const levels = computed(() => highestFirst(plan.value.levels))
const price = usePrice(() => props.asset)
const noHoldings = computed(() => noHoldingsWarning(plan.value, props.asset))
const warnings = computed(() =>
  [noHoldings.value, ...planWarnings(plan.value, props.asset, price.value?.quote?.price)].filter(
    Boolean,
  ),
)
const noExitAmount = `No amount${keepsAmounts(levels.value, props.asset) ? ': As planned asks for it' : ''}`
const showsWaiting = canWaitForEntry(levels.value) && (noHoldings.value || plan.value.waitForEntry)
</script>

<template>
  <AppSheet
    action="Arm plan"
    message="Its levels will be locked for this cycle, and watched from now on."
    final
  >
    <AppNotice v-if="warnings.length > 0" fault>
      <p v-for="warning in warnings" :key="warning" class="strong">{{ warning }}</p>
    </AppNotice>
    <WaitForEntry
      v-if="showsWaiting"
      :model-value="plan.waitForEntry"
      @update:model-value="$emit('wait', $event)"
    />
    <p class="small">
      {{
        price?.quote
          ? `Distances are from ${price.text} (${price.origin}).`
          : 'There is no price to measure these levels from.'
      }}
    </p>
    <ul class="ruled">
      <li v-for="(level, index) in levels" :key="index">
        <p>{{ formatLevel(level, asset.quoteCurrency) }}</p>
        <p class="row small">
          <span>{{
            formatAmount(level, asset) || (isEntry(level) ? 'No amount' : noExitAmount)
          }}</span>
          <span v-if="price?.quote">{{ formatDistance(level.price, price.quote.price) }}</span>
        </p>
      </li>
    </ul>
  </AppSheet>
</template>

<style scoped>
.strong + .strong {
  margin-top: 6px;
}

.ruled > li {
  padding-block: 8px;
}
</style>
