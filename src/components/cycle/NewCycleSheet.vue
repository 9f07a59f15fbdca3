<script setup>
import { formatMarketPrice, formatPrice, SIDE_LABELS } from '../../helpers/values/format.js'
import { highestFirst } from '../../helpers/journal/level.js'
import AppNotice from '../ui/AppNotice.vue'
import AppSheet from '../ui/AppSheet.vue'

/** @import { PropType } from 'vue' */
/** @import { Proposal } from '../../helpers/journal/cycle.js' */
/** @import { Cycle } from '../../helpers/journal/schema.js' */

const MISSING = { anchor: 'no anchor price for this cycle', price: 'no fresh price' }

const props = defineProps({
  cycle: { type: /** @type {PropType<Cycle>} */ (Object), required: true },
  proposal: { type: /** @type {PropType<Proposal>} */ (Object), required: true },
  currency: { type: String, required: true },
})

const { levels, anchorPrice, missing } = props.proposal
const moves = highestFirst(
  levels.map((level, index) => ({ ...level, from: props.cycle.levels[index].price })),
)
</script>

<template>
  <AppSheet
    action="Start new cycle"
    message="It opens as a Draft for you to review. Tracking stays off until you arm it."
  >
    <AppNotice v-if="cycle.state !== 'completed'">
      Cycle {{ cycle.number }} is unfinished, so it gets no credit in your score. Its decisions stay
      in History.
    </AppNotice>
    <p v-if="moves.length === 0" class="small">There are no levels to carry over.</p>
    <template v-else>
      <AppNotice v-if="missing.length > 0">
        The levels are copied unchanged, because there is
        {{ missing.map((part) => MISSING[part]).join(' and ') }}.
      </AppNotice>
      <p v-else-if="anchorPrice" class="small">
        Re-centred on {{ formatMarketPrice(anchorPrice, currency) }}. Each level keeps its % offset.
      </p>
      <ul class="ruled">
        <li v-for="({ side, from, price }, index) in moves" :key="index" class="row">
          <span>{{ SIDE_LABELS[side] }}</span>
          <span>
            <span v-if="missing.length === 0" class="small"
              >{{ formatPrice(from, currency) }} →
            </span>
            <b>{{ formatPrice(price, currency) }}</b>
          </span>
        </li>
      </ul>
    </template>
  </AppSheet>
</template>
