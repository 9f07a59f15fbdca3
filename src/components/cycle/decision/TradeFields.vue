<script setup>
import { computed, useTemplateRef, watchPostEffect } from 'vue'
import { formatAmount } from '../../../helpers/journal/text/labels.js'
import { formatGap } from '../../../helpers/journal/text/levelFacts.js'
import { plannedAmount } from '../../../helpers/journal/typed/typedAmount.js'
import {
  choiceOf,
  isAskingAmount,
  priceOf,
  withOffered,
  withTyped,
} from '../../../helpers/journal/typed/typedDecision.js'
import { numberField } from '../../../helpers/values/field.js'
import { formatCoins } from '../../../helpers/values/format.js'
import { ASSET, LEVEL } from '../../composables/props.js'
import DecimalInput from '../../form/DecimalInput.vue'
import AmountInput from '../../plan/AmountInput.vue'

/** @import { PropType } from 'vue' */
/** @import { TypedDecision } from '../../../helpers/journal/typed/typedDecision.js' */

const form = defineModel({
  type: /** @type {PropType<TypedDecision>} */ (Object),
  required: true,
})
const props = defineProps({
  asset: ASSET,
  level: LEVEL,
  /** The coins that All stands for. */
  toSell: { type: /** @type {PropType<string | null>} */ (String), default: null },
})

const choice = computed(() => choiceOf(form.value, props.level))
const isAsking = computed(() => isAskingAmount(form.value))
const amountHint = computed(() => {
  const value = form.value.inMoney ? form.value.amount.value : null
  const text = formatAmount({ amount: choice.value.amount, value }, props.asset)
  return value && !form.value.price.value ? `${text} at the level’s price` : text
})
const planned = computed(() => {
  const { value, amount } = props.level
  const text = formatAmount({ value, amount: value ? null : amount }, props.asset)
  return text ? `Planned ${text}` : 'No amount'
})

const offers = useTemplateRef('offers')
const showOffers = () => offers.value?.scrollIntoView({ block: 'nearest' })
watchPostEffect(() => isAsking.value && showOffers())

const amountField = useTemplateRef('amountField')
function focusAmount() {
  amountField.value?.$el.querySelector('input').focus()
  showOffers()
}
defineExpose({ focusAmount })
</script>

<template>
  <div>
    <div class="pair">
      <DecimalInput
        :model-value="form.price"
        label="Executed price"
        kind="price"
        :unit="asset.quoteCurrency"
        @update:model-value="form = withTyped(form, { price: $event })"
      />
      <AmountInput
        ref="amountField"
        :typed="form"
        :asset
        :price="priceOf(form, level)"
        :hint="amountHint"
        :placeholder="isAsking ? '' : undefined"
        @edit="form = withTyped(form, $event)"
      />
    </div>
    <div v-if="toSell || isAsking" ref="offers" class="offers">
      <p v-if="isAsking" class="minor strong" role="alert">
        How much did you sell? Tap or type it.
      </p>
      <button
        v-if="toSell"
        type="button"
        class="offer"
        @click="form = withOffered(form, { amount: numberField(toSell), inMoney: false })"
      >
        {{ `All ${formatCoins(toSell, asset.symbol)}` }}
      </button>
      <button
        v-if="isAsking"
        type="button"
        class="offer"
        @click="form = withOffered(form, plannedAmount(level))"
      >
        {{ planned }}
      </button>
    </div>
    <p class="minor strong" aria-live="polite">{{ formatGap(choice, level, asset.symbol) }}</p>
  </div>
</template>

<style scoped>
.offers {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 8px;
  padding-block: 4px;

  p {
    width: 100%;
  }
}
</style>
