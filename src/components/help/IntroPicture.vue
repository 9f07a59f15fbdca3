<script setup>
import { OUTCOME_LABELS } from '../../helpers/values/format.js'
import { createLevels } from '../../helpers/journal/level.js'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import DisciplineRing from '../cycle/DisciplineRing.vue'
import FeedChip from '../feed/FeedChip.vue'
import LevelRow from '../cycle/LevelRow.vue'
import StatusTag from '../cycle/StatusTag.vue'

defineProps({ step: { type: String, required: true } })

const asset = {
  id: '',
  symbol: 'BTC',
  quoteCurrency: 'USD',
  holdings: '0',
  createdAt: '',
  sortOrder: 0,
}
// Figures far from any real price, so that the example suggests nothing.
const [sell, buy] = createLevels(
  [
    { side: 'sell', price: '120', amount: null, note: null },
    { side: 'buy', price: '80', amount: null, note: null },
  ],
  'example',
)
</script>

<template>
  <div class="leaf" inert aria-hidden="true">
    <div v-if="step === 'plan'" class="stack">
      <LevelRow :asset :level="sell" market-price="100" />
      <LevelRow :asset :level="buy" market-price="100" />
    </div>
    <div v-else-if="step === 'arm'" class="stack">
      <div class="row"><FeedChip status="live" /> <StatusTag status="armed" /></div>
      <LevelRow :asset :level="{ ...buy, status: 'attention' }" />
    </div>
    <div v-else-if="step === 'record'" class="stack">
      <LevelRow :asset :level="{ ...buy, status: 'followed' }" />
      <ChoiceGroup model-value="followed" label="Outcome" :options="OUTCOME_LABELS" />
    </div>
    <DisciplineRing v-else label="Discipline" :followed="3" :decided="4" />
  </div>
</template>

<style scoped>
.leaf {
  --margin-line: var(--accent);
  display: grid;
  align-content: center;
  min-height: 190px;
  padding: 20px 20px 20px 32px;
  box-shadow:
    5px 5px 0 -1px var(--paper),
    5px 5px 0 var(--rule);
}
</style>
