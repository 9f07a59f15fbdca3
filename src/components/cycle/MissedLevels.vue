<script setup>
import { shallowRef } from 'vue'
import { formatBriefly } from '../../helpers/journal/text/labels.js'
import { dateOf } from '../../helpers/report/review.js'
import { isolate } from '../../helpers/values/format.js'
import { useDevice } from '../../stores/device.js'
import DecisionLines from './decision/DecisionLines.vue'

/** @import { PropType } from 'vue' */
/** @import { Row } from '../../helpers/report/report.js' */

defineProps({
  rows: { type: /** @type {PropType<Row[]>} */ (Array), required: true },
  reasons: {
    type: /** @type {PropType<{ label: string, text: string }[]>} */ (Array),
    required: true,
  },
})

const device = useDevice()
const shown = shallowRef(3)
</script>

<template>
  <!-- Counts and no bars, since a long bar means a good share everywhere else. -->
  <section v-if="rows.length > 0" aria-label="Misses by reason">
    <h2 class="major">Misses by reason</h2>
    <ul class="reasons">
      <li v-for="{ label, text } in reasons" :key="label" class="row minor">
        <span>{{ `${label} ` }}</span> <b>{{ text }}</b>
      </li>
    </ul>
  </section>
  <section aria-label="Latest misses">
    <h2 class="major">Latest misses</h2>
    <p v-if="rows.length === 0" class="small">No level is recorded as Missed.</p>
    <ul class="ruled">
      <li v-for="row in rows.slice(0, shown)" :key="row.decision.id">
        <p class="row">
          <b>{{
            `${isolate(row.asset.symbol)} · ${formatBriefly(row.level, row.asset.quoteCurrency)}`
          }}</b>
          <span class="small">{{ device.format.day(dateOf(row)) }}</span>
        </p>
        <DecisionLines :asset="row.asset" :level="row.level" :decision="row.decision" />
      </li>
    </ul>
    <button v-if="shown < rows.length" type="button" class="link minor" @click="shown += 10">
      Show older misses
    </button>
  </section>
</template>

<style scoped>
h2 {
  margin-bottom: 8px;
}

.reasons {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(9.5rem, 100%), 1fr));
  gap: 6px;

  li {
    flex-wrap: nowrap;
    gap: 4px;
    padding: 6px 10px;
    border-radius: var(--radius);
    background: var(--wash);
  }

  b {
    flex: none;
  }
}

.ruled > li {
  padding-block: 8px;
}

.link {
  margin-block: -8px -12px;
}
</style>
