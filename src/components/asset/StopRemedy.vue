<script setup>
import { computed } from 'vue'
import { noStopLine, STOP_REMEDIES } from '../../helpers/journal/text/stopText.js'
import { unwatchedStop } from '../../helpers/journal/unwatchedStop.js'
import { assetPath } from '../composables/assetPath.js'
import { RECORD } from '../composables/props.js'
import { usePrice } from '../feed/usePrice.js'
import NoStopLine from './NoStopLine.vue'

const props = defineProps({ record: RECORD })

const shown = usePrice(() => props.record.asset)
const cause = computed(() => unwatchedStop(props.record, shown.value?.quote?.price))
</script>

<template>
  <div v-if="cause" class="stack tight remedy">
    <NoStopLine :text="noStopLine(record, shown?.quote?.price)" />
    <button
      v-if="cause === 'draft'"
      type="button"
      class="offer"
      @click="$router.push(assetPath(record.asset.symbol, 'plan'))"
    >
      Review and arm
    </button>
    <p v-else class="small">{{ STOP_REMEDIES[cause] }}</p>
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
