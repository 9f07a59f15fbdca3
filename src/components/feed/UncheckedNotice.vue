<script setup>
import { computed } from 'vue'
import { HOLE_MS } from '../../helpers/journal/checkedTime.js'
import { isUnreached } from '../../helpers/journal/level.js'
import { checkedTime } from '../../helpers/market/away/check.js'
import { useAwayText } from '../../stores/awayText.js'
import { useFeed } from '../../stores/feed.js'
import { RECORD } from '../composables/props.js'
import { usePrice } from './usePrice.js'
import AppNotice from '../ui/AppNotice.vue'

const props = defineProps({ record: RECORD })

const awayText = useAwayText()
const feed = useFeed()
const price = usePrice(() => props.record.asset)
const risk = computed(() => {
  const { cycle } = props.record
  if (cycle.state === 'armed') return cycle.levels.some(isUnreached) && 'been reached'
  const uncheckedMs = Date.parse(cycle.closedAt ?? '') - checkedTime(cycle)
  return feed.isCoinGecko && uncheckedMs > HOLE_MS && 'been reached sooner than it shows'
})
const text = computed(() => {
  if (!risk.value || (awayText.isChecked(props.record) && price.value?.isLive)) return ''
  const line = awayText.lineOf(props.record).replace(/(?<![.…])$/, '.')
  return `${line} A level may have ${risk.value}.`
})
</script>

<template>
  <!-- Before a cycle is finished or left, while its levels can still be marked in time. -->
  <AppNotice v-if="text"
    ><p>{{ text }}</p></AppNotice
  >
</template>
