<script setup>
import { computed } from 'vue'
import { isWatched } from '../../helpers/market/away.js'
import { useAway } from '../../stores/away.js'

const props = defineProps({
  record: {
    type: /** @type {import('vue').PropType<import('../../helpers/journal/schema.js').AssetRecord>} */ (
      Object
    ),
    required: true,
  },
})

const away = useAway()
const text = computed(() => isWatched(props.record.cycle) && away.statusOf(props.record).text)
</script>

<template>
  <p v-if="text" class="small">{{ text }}</p>
</template>
