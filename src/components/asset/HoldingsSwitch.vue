<script setup>
import { computed } from 'vue'
import { withTrade } from '../../helpers/journal/holdings.js'
import { formatHeld, formatHoldingsChange } from '../../helpers/journal/text/holdingsText.js'
import { ASSET, LEVEL } from '../composables/props.js'
import SwitchRow from '../form/SwitchRow.vue'

/** @import { PropType } from 'vue' */
/** @import { Choice } from '../../helpers/journal/decisions.js' */

const isOn = defineModel({ type: Boolean, required: true })
const props = defineProps({
  asset: ASSET,
  level: LEVEL,
  /** What stands in the sheet, and the decision that it would replace. */
  choice: { type: /** @type {PropType<Choice>} */ (Object), required: true },
  earlier: { type: /** @type {PropType<Choice>} */ (Object), default: undefined },
  canTakeBack: Boolean,
})

/** @param {Choice | null} after */
const assetAfter = (after) => withTrade(props.asset, props.level, { before: props.earlier, after })
const onSave = computed(
  () => props.choice.outcome && formatHoldingsChange(props.asset, assetAfter(props.choice)),
)
const onTakeBack = computed(
  () => props.canTakeBack && assetAfter(null) !== props.asset && formatHeld(assetAfter(null)),
)
const unchanged = computed(() => {
  const { outcome, amount } = props.choice
  const lacksAmount = outcome === 'followed' && !amount
  return `${lacksAmount ? 'With no amount, holdings' : 'Holdings'} stay at ${formatHeld(props.asset)}`
})
</script>

<template>
  <SwitchRow v-if="onSave || onTakeBack" v-model="isOn" label="Update holdings" class="holdings">
    <p>{{ (isOn && onSave) || unchanged }}</p>
    <p v-if="isOn && onTakeBack">{{ `If taken back: ${onTakeBack}` }}</p>
  </SwitchRow>
  <p v-else-if="choice.outcome" class="small holdings">{{ unchanged }}</p>
</template>

<style scoped>
.holdings {
  width: 100%;
  max-height: max(44px, 22cqh);
  overflow-y: auto;
}
</style>
