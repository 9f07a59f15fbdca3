<script setup>
import { computed } from 'vue'
import { tapLightly } from '../../helpers/edge/device.js'
import { highestFirst } from '../../helpers/journal/level.js'
import { formatDistance, formatLevel } from '../../helpers/journal/text/labels.js'
import { planWarnings } from '../../helpers/journal/text/warnings.js'
import { formatCoins } from '../../helpers/values/format.js'
import { useFeed } from '../../stores/feed.js'
import { usePlanning } from '../../stores/planning.js'
import { ASSET } from '../composables/props.js'
import AppNotice from '../ui/AppNotice.vue'
import AppSheet from '../ui/AppSheet.vue'

/** @import { PropType } from 'vue' */
/** @import { Plan } from '../../helpers/journal/cycle.js' */

const props = defineProps({
  asset: ASSET,
  plan: { type: /** @type {PropType<Plan>} */ (Object), required: true },
})

const feed = useFeed()
const planning = usePlanning()
const levels = highestFirst(props.plan.levels)
const price = computed(() => feed.priceOf(props.asset))
const warnings = computed(() => planWarnings(levels, props.asset, price.value?.quote?.price))
</script>

<template>
  <AppSheet
    action="Arm plan"
    message="Its levels will be locked for this cycle, and tracking starts."
    :submit="() => planning.armPlan(asset, plan).then(tapLightly)"
  >
    <AppNotice v-if="warnings.length > 0" fault>
      <p v-for="warning in warnings" :key="warning" class="warning">{{ warning }}</p>
    </AppNotice>
    <p class="small">
      {{
        price?.quote
          ? `Measured from ${price.text} (${price.origin}).`
          : 'There is no price to measure these levels from.'
      }}
    </p>
    <ul class="ruled">
      <li v-for="(level, index) in levels" :key="index">
        <p>{{ formatLevel(level, asset.quoteCurrency) }}</p>
        <p class="row small">
          <span>{{ level.amount ? formatCoins(level.amount, asset.symbol) : 'No amount' }}</span>
          <span v-if="price?.quote">{{ formatDistance(level.price, price.quote.price) }}</span>
        </p>
      </li>
    </ul>
  </AppSheet>
</template>

<style scoped>
.warning {
  font-weight: 600;

  + .warning {
    margin-top: 6px;
  }
}

.ruled > li {
  padding-block: 8px;
}
</style>
