<script setup>
import { computed } from 'vue'
import { isUnreached } from '../../helpers/journal/level.js'
import { useAway } from '../../stores/away.js'
import { RECORD } from '../composables/props.js'
import { usePrice } from './usePrice.js'
import AppNotice from '../ui/AppNotice.vue'

const props = defineProps({ record: RECORD })

const away = useAway()
const price = usePrice(() => props.record.asset)
const text = computed(() => {
  const { state, levels } = props.record.cycle
  if (state !== 'armed' || !levels.some(isUnreached)) return ''
  if (away.isChecked(props.record) && price.value?.isLive) return ''
  return `${away.textOf(props.record).replace(/(?<![.…])$/, '.')} A level may have been reached.`
})
</script>

<template>
  <!-- Before a cycle is closed, since no price marks its levels after that. -->
  <AppNotice v-if="text"
    ><p>{{ text }}</p></AppNotice
  >
</template>
