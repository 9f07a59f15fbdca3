<script setup>
import { computed } from 'vue'
import { currentCycle } from '../../helpers/journal/asset.js'
import { formatLevel } from '../../helpers/values/format.js'
import { needsAttention } from '../../helpers/journal/level.js'

const props = defineProps({
  records: {
    type: /** @type {import('vue').PropType<import('../../helpers/journal/schema.js').AssetRecord[]>} */ (
      Array
    ),
    required: true,
  },
})

const flagged = computed(() =>
  props.records.flatMap((record) =>
    currentCycle(record)
      .levels.filter(needsAttention)
      .map((level) => ({ level, ...record.asset })),
  ),
)
const atLaunch = new Set(flagged.value.map(({ level }) => level.id))
const news = computed(() => flagged.value.filter(({ level }) => !atLaunch.has(level.id)))
</script>

<template>
  <!-- A screen reader speaks each line as it is added, on whichever screen is open. -->
  <div class="unseen" role="log" aria-live="polite">
    <p v-for="{ level, symbol, quoteCurrency } in news" :key="level.id">
      {{ symbol }} reached a level: {{ formatLevel(level, quoteCurrency) }}.
    </p>
  </div>
</template>
