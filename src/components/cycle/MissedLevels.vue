<script setup>
import { shallowRef } from 'vue'
import { formatLevel } from '../../helpers/journal/text/labels.js'
import { isolate } from '../../helpers/values/format.js'
import { useDevice } from '../../stores/device.js'
import DecisionLines from './DecisionLines.vue'

/** @import { Row } from '../../helpers/report/report.js' */

const PAGE = 10

defineProps({
  rows: { type: /** @type {import('vue').PropType<Row[]>} */ (Array), required: true },
})

const device = useDevice()
const shown = shallowRef(PAGE)
</script>

<template>
  <section aria-label="Missed levels">
    <h2 class="major">Missed levels</h2>
    <p v-if="rows.length === 0" class="small">No level is recorded as Missed.</p>
    <ul class="ruled">
      <li v-for="{ asset, level, decision } in rows.slice(0, shown)" :key="decision.id">
        <p class="row">
          <b>{{ isolate(asset.symbol) }}</b>
          <span class="small">{{ device.format.day(decision.recordedAt) }}</span>
        </p>
        <p>{{ formatLevel(level, asset.quoteCurrency) }}</p>
        <DecisionLines :asset :level :decision />
      </li>
    </ul>
    <button v-if="shown < rows.length" type="button" class="link" @click="shown += PAGE">
      Show older levels
    </button>
  </section>
</template>

<style scoped>
h2 {
  margin-bottom: 8px;
}
</style>
