<script setup>
import { computed, shallowRef } from 'vue'
import { noteEntry, numberEntry } from '../../helpers/values/entry.js'
import { OUTCOME_LABELS } from '../../helpers/values/format.js'
import AppSheet from '../ui/AppSheet.vue'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import DecimalInput from '../form/DecimalInput.vue'
import LevelRow from './LevelRow.vue'
import NoteInput from '../form/NoteInput.vue'

/** @import { PropType } from 'vue' */
/** @import { Asset, Level } from '../../helpers/journal/schema.js' */

const props = defineProps({
  asset: { type: /** @type {PropType<Asset>} */ (Object), required: true },
  level: { type: /** @type {PropType<Level>} */ (Object), required: true },
  save: { type: Function, required: true },
})

const outcome = shallowRef('')
const price = shallowRef(numberEntry())
const amount = shallowRef(numberEntry())
const note = shallowRef(noteEntry())
const dirty = computed(() => [price, amount, note].some((entry) => entry.value.text !== ''))

async function submit() {
  const choice = {
    outcome: outcome.value,
    executedPrice: price.value.value,
    amount: amount.value.value,
    note: note.value.value,
  }
  await props.save(choice)
  return choice
}
</script>

<template>
  <AppSheet action="Save decision" :submit :disabled="!outcome" :dirty>
    <LevelRow :asset :level />
    <div class="stack tight">
      <ChoiceGroup v-model="outcome" label="Outcome" :options="OUTCOME_LABELS" />
      <p class="small">Choose what you did. A saved decision is final.</p>
    </div>
    <div class="pair">
      <DecimalInput
        v-model="price"
        label="Executed price"
        kind="price"
        :unit="asset.quoteCurrency"
      />
      <DecimalInput v-model="amount" label="Amount" kind="amount" :unit="asset.symbol" />
    </div>
    <NoteInput v-model="note" />
  </AppSheet>
</template>
