<script setup>
import { computed } from 'vue'
import { highestFirst, needsAnswer } from '../../helpers/journal/level.js'
import { badgesOf, cardRemark, cardSummary } from '../../helpers/journal/text/card.js'
import { noStopLine } from '../../helpers/journal/text/stopText.js'
import { isolate } from '../../helpers/values/format.js'
import { useDevice } from '../../stores/device.js'
import { usePrices } from '../../stores/prices.js'
import { assetPath } from '../composables/assetPath.js'
import { RECORD } from '../composables/props.js'
import InSight from './InSight.vue'
import NoStopLine from './NoStopLine.vue'
import StatusTag from '../cycle/StatusTag.vue'
import PriceFigure from '../feed/PriceFigure.vue'
import { usePrice } from '../feed/usePrice.js'

const props = defineProps({ record: RECORD })

const device = useDevice()
const prices = usePrices()
const asset = computed(() => props.record.asset)
const path = computed(() => assetPath(asset.value.symbol))
const price = usePrice(() => asset.value)
const summary = computed(() => cardSummary(props.record, price.value?.quote?.price))
const noStop = computed(() => noStopLine(props.record, price.value?.quote?.price))
const reached = computed(() => highestFirst(props.record.cycle.levels.filter(needsAnswer)))
const closest = computed(() => prices.closest(props.record))
const remark = computed(() => cardRemark(props.record, closest.value, device.minute))
</script>

<template>
  <!-- A RouterLink would resolve its route again, on every card, at each change of screen. -->
  <a
    :href="`#${path}`"
    class="leaf"
    :class="{ flagged: reached.length }"
    @click.exact.prevent="$router.push(path)"
  >
    <div class="row">
      <h3>
        <bdi>{{ asset.symbol }}</bdi>
        <span v-if="asset.name !== asset.symbol" class="small">{{
          ` ${isolate(asset.name)}`
        }}</span>
      </h3>
      <PriceFigure :price />
    </div>
    <div class="row">
      <StatusTag :status="record.cycle.state" class="state" />
      <p class="small origin">{{ price?.origin }}</p>
    </div>
    <InSight v-if="reached.length > 0" :levels="reached">
      <StatusTag
        v-for="{ status, text } in badgesOf(reached, asset.quoteCurrency)"
        :key="status"
        :status
        :detail="text"
        class="badge"
      />
    </InSight>
    <NoStopLine v-if="noStop" :text="noStop" class="no-stop" />
    <p class="minor summary">{{ summary }}</p>
    <p v-if="remark" class="fine">{{ remark }}</p>
  </a>
</template>

<style scoped>
.leaf {
  --price-size: 1.375rem;
  padding: 6px 12px 6px 22px;
  background-position-x: 10px;
}

.flagged {
  --margin-line: var(--amber-line);
}

.row {
  gap: 0 8px;
}

h3 {
  flex: 1 1 3rem;
  overflow: hidden;
  line-height: 1.65;
  text-overflow: ellipsis;
  white-space: nowrap;

  .small {
    font-weight: 400;
    line-height: 1;
  }
}

.tag.state {
  font-size: 0.8125rem;
}

.origin {
  font-size: 0.75rem;
}

.summary {
  margin-top: 2px;
  padding-block: 1px;
}

.tag.badge,
.no-stop {
  display: flex;
  margin-block: 4px 2px;
}
</style>
