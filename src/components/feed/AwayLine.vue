<script setup>
import { computed } from 'vue'
import { useAwayText } from '../../stores/awayText.js'

/** @import { AssetRecord } from '../../helpers/journal/schema.js' */

const props = defineProps({
  /** Without one, the line is about every asset. */
  record: { type: /** @type {import('vue').PropType<AssetRecord>} */ (Object), default: undefined },
})

const awayText = useAwayText()
const text = computed(() => {
  if (!props.record) return awayText.summary
  return props.record.cycle.state === 'armed' && awayText.lineOf(props.record)
})
</script>

<template>
  <p v-if="text" class="fine">{{ text }}</p>
</template>
