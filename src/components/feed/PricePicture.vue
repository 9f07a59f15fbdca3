<script setup>
import { computed, watchEffect } from 'vue'
import { useRoute } from 'vue-router'
import { highestFirst } from '../../helpers/journal/level.js'
import { pictureFrom } from '../../helpers/market/away.js'
import { layOutPicture } from '../../helpers/market/picture.js'
import { formatBriefly } from '../../helpers/journal/text/labels.js'
import { formatCount, formatMarketPrice } from '../../helpers/values/format.js'
import { useAway } from '../../stores/away.js'
import { useDevice } from '../../stores/device.js'
import { useFeed } from '../../stores/feed.js'
import { RECORD } from '../composables/props.js'

/** @import { Level } from '../../helpers/journal/schema.js' */

const props = defineProps({ record: RECORD })

const away = useAway()
const device = useDevice()
const feed = useFeed()
const route = useRoute()

// Ionic keeps a screen mounted under the next one.
watchEffect((onCleanup) => {
  const { id, symbol } = props.record.asset
  if (route.params.symbol !== symbol) return
  away.shownId = id
  onCleanup(() => away.shownId === id && (away.shownId = null))
})

const picture = computed(() => {
  const { asset, cycle } = props.record
  if (!cycle.armedAt || !feed.isCoinGecko) return null
  const from = pictureFrom(cycle, Date.now())
  const points = away.series[asset.id]?.points.filter(([time]) => time >= from) ?? []
  if (points.length < 2) return null
  const quote = feed.priceOf(asset)?.quote
  const time = Date.parse(quote?.providerTime ?? '')
  if (time > points[points.length - 1][0]) points.push([time, Number(quote?.price)])
  return layOutPicture(points, highestFirst(cycle.levels))
})

/** @param {Level} level */
const nameOf = (level) => formatBriefly(level, props.record.asset.quoteCurrency)

const words = computed(() => {
  if (!picture.value) return { range: '', reached: '' }
  const { low, high, start, leftOut, lines } = picture.value
  const [from, to] = [low, high].map((price) =>
    formatMarketPrice(`${price}`, props.record.asset.quoteCurrency),
  )
  const far = leftOut ? ` Too far off to draw: ${formatCount(leftOut, 'level')}.` : ''
  const marked = lines.filter(({ mark }) => mark !== null).map(({ level }) => nameOf(level))
  return {
    range: `CoinGecko’s prices since ${device.format.nearTime(start)}: from ${from} to ${to}.${far}`,
    reached: `The price and the levels.${marked.length > 0 ? ` Reached: ${marked.join(', ')}.` : ''}`,
  }
})
</script>

<template>
  <figure v-if="picture">
    <svg role="img" :aria-label="words.reached">
      <svg viewBox="0 0 100 100" preserveAspectRatio="none">
        <polyline :points="picture.path" />
      </svg>
      <g
        v-for="{ level, y, labelled, mark } in picture.lines"
        :key="level.id"
        :class="level.status"
      >
        <line x2="100%" :y1="`${y}%`" :y2="`${y}%`" />
        <text v-if="labelled" :y="`${y}%`" dy="-4">{{ nameOf(level) }}</text>
        <circle v-if="mark !== null" :cx="`${mark}%`" :cy="`${y}%`" r="4.5" />
      </g>
    </svg>
    <figcaption class="small">{{ words.range }}</figcaption>
  </figure>
</template>

<style scoped>
figure {
  margin: 0;
}

figure > svg {
  width: 100%;
  height: 140px;
  margin-top: 10px;
  overflow: visible;
}

polyline {
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.5;
  stroke-linejoin: round;
  vector-effect: non-scaling-stroke;
}

line {
  stroke: var(--edge);
  stroke-dasharray: 3 4;
}

text {
  fill: var(--faint-ink);
  stroke: var(--paper);
  stroke-width: 3;
  paint-order: stroke;
  font-size: 12px;
}

circle {
  fill: var(--edge);
  stroke: var(--paper);
}

:is(.attention, .away) circle {
  fill: var(--amber-line);
}
</style>
