<script setup>
import { createLevels, KINDS } from '../../helpers/journal/level.js'
import { OUTCOME_LABELS } from '../../helpers/journal/text/labels.js'
import LevelRow from '../cycle/LevelRow.vue'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import DisciplineRing from '../ui/DisciplineRing.vue'

defineProps({ step: { type: String, required: true } })

// Figures far from any real price, so that the example suggests nothing.
const [sell, stop] = createLevels(
  [
    { ...KINDS.sell, price: '120', amount: null, value: null, note: null },
    { ...KINDS.stop, price: '80', amount: null, value: null, note: null },
  ],
  'example',
)
</script>

<template>
  <div class="leaf" inert aria-hidden="true">
    <div v-if="step === 'plan'" class="stack">
      <div><LevelRow :level="sell" currency="USD" distance="20% above" /></div>
      <div><LevelRow :level="stop" currency="USD" distance="20% below" /></div>
    </div>
    <div v-else-if="step === 'arm'" class="stack">
      <div><LevelRow :level="{ ...sell, status: 'attention' }" currency="USD" /></div>
      <div><LevelRow :level="stop" currency="USD" distance="33.3% to go" /></div>
    </div>
    <div v-else-if="step === 'record'" class="stack">
      <div><LevelRow :level="{ ...sell, status: 'followed' }" currency="USD" /></div>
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
