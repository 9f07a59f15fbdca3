<script setup>
import { computed } from 'vue'
import { isWatched } from '../../helpers/market/away.js'
import { useAway } from '../../stores/away.js'
import { RECORD } from '../composables/props.js'

const props = defineProps({ record: RECORD })

const away = useAway()
const text = computed(() => isWatched(props.record.cycle) && away.textOf(props.record))
</script>

<template>
  <p v-if="text" class="small">{{ text }}</p>
</template>
