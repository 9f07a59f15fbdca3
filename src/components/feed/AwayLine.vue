<script setup>
import { computed } from 'vue'
import { useAway } from '../../stores/away.js'

/** @import { AssetRecord } from '../../helpers/journal/schema.js' */

const props = defineProps({
  /** Without one, the line is about every asset. */
  record: { type: /** @type {import('vue').PropType<AssetRecord>} */ (Object), default: undefined },
})

const away = useAway()
const text = computed(() => {
  if (!props.record) return away.summary
  return props.record.cycle.state === 'armed' && away.textOf(props.record)
})
</script>

<template>
  <p v-if="text" class="fine">{{ text }}</p>
</template>
