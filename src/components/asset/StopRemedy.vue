<script setup>
import { computed } from 'vue'
import { noStopLine, stopRemedy } from '../../helpers/journal/text/stopText.js'
import { assetPath } from '../composables/assetPath.js'
import { RECORD } from '../composables/props.js'
import { usePrice } from '../feed/usePrice.js'
import NoStopLine from './NoStopLine.vue'

const props = defineProps({ record: RECORD })
defineEmits(['renew'])

const shown = usePrice(() => props.record.asset)
const line = computed(() => noStopLine(props.record, shown.value?.quote?.price))
</script>

<template>
  <div v-if="line" class="stack tight remedy">
    <NoStopLine :text="line" />
    <p class="small">{{ stopRemedy(record) }}</p>
    <button
      v-if="record.cycle.state === 'draft'"
      type="button"
      class="offer"
      @click="$router.push(assetPath(record.asset.symbol, 'plan'))"
    >
      Review and arm
    </button>
    <button v-else type="button" class="offer" @click="$emit('renew')">Watch a Stop again</button>
  </div>
</template>

<style scoped>
.remedy {
  padding-top: 6px;
}

.offer {
  align-self: start;
}
</style>
