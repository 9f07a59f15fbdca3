<script setup>
import { computed } from 'vue'
import { RouterLink } from 'vue-router'
import { highestFirst, needsAnswer } from '../../helpers/journal/level.js'
import { badgesOf, cardSummary } from '../../helpers/journal/text/card.js'
import { isolate } from '../../helpers/values/format.js'
import { useFeed } from '../../stores/feed.js'
import { assetPath } from '../composables/assetPath.js'
import { RECORD } from '../composables/props.js'
import StatusTag from '../cycle/StatusTag.vue'
import PriceFigure from '../feed/PriceFigure.vue'

/** @import { PropType } from 'vue' */

const props = defineProps({
  record: RECORD,
  /** The ids of the reached levels that the list has made room for. */
  placed: { type: /** @type {PropType<Set<string>>} */ (Set), required: true },
})

const feed = useFeed()
const asset = computed(() => props.record.asset)
const price = computed(() => feed.priceOf(asset.value))
const summary = computed(() => cardSummary(props.record, price.value?.quote?.price))
const reached = computed(() => highestFirst(props.record.cycle.levels.filter(needsAnswer)))

/** @param {boolean} isPlaced */
const badges = (isPlaced) =>
  badgesOf(
    reached.value.filter(({ id }) => props.placed.has(id) === isPlaced),
    asset.value.quoteCurrency,
  )
/** A level reached under the user's eyes takes the summary's line, so that no card grows. */
const news = computed(() => badges(false))
</script>

<template>
  <RouterLink :to="assetPath(asset.symbol)" class="leaf" :class="{ flagged: reached.length }">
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
    <StatusTag
      v-if="news.length > 0"
      :status="news[0].status"
      :detail="news[0].text"
      class="news"
    />
    <p v-else class="summary">{{ summary }}</p>
    <StatusTag
      v-for="{ status, text } in badges(true)"
      :key="status"
      :status
      :detail="text"
      class="badge"
    />
  </RouterLink>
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

.summary,
.tag.news {
  display: flex;
  margin-top: 2px;
  padding-block: 1px;
  font-size: 0.875rem;
}

.news :deep(span:last-child) {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.tag.badge {
  display: flex;
  margin-block: 4px 2px;
}
</style>
