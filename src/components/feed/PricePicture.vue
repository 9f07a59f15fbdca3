<script setup>
import { computed } from 'vue'
import { highestFirst } from '../../helpers/journal/level.js'
import { formatBriefly } from '../../helpers/journal/text/labels.js'
import { layOutPicture, pictureFrom } from '../../helpers/market/away/picture.js'
import { formatCount, formatMarketPrice } from '../../helpers/values/format.js'
import { useCharts } from '../../stores/charts.js'
import { useDevice } from '../../stores/device.js'
import { usePicture } from '../../stores/picture.js'
import { usePrices } from '../../stores/prices.js'
import { RECORD } from '../composables/props.js'

/** @import { Level } from '../../helpers/journal/schema.js' */

const props = defineProps({ record: RECORD })

const charts = useCharts()
const device = useDevice()
const fetching = usePicture()
const prices = usePrices()

const picture = computed(() => {
  const { asset, cycle } = props.record
  const from = pictureFrom(cycle, Date.now())
  const points = charts.series[asset.id]?.points.filter(([time]) => time >= from) ?? []
  if (points.length < 2) return null
  const { quote } = prices.trackOf(props.record)
  const time = Date.parse(quote?.providerTime ?? '')
  if (time > points[points.length - 1][0]) points.push([time, Number(quote?.price)])
  return layOutPicture(points, highestFirst(cycle.levels), prices.closest(props.record))
})

/** @param {Level} level */
const nameOf = (level) => formatBriefly(level, props.record.asset.quoteCurrency)

const words = computed(() => {
  if (!picture.value) return { caption: '', equivalent: '' }
  const { low, high, start, leftOut, lines } = picture.value
  const [least, most] = [low, high].map((price) =>
    formatMarketPrice(`${price}`, props.record.asset.quoteCurrency),
  )
  const marked = lines.filter(({ mark }) => mark).map(({ level }) => nameOf(level))
  const reached = marked.length > 0 ? ` Reached: ${marked.join(', ')}.` : ''
  const far = leftOut ? ` Too far off to draw: ${formatCount(leftOut, 'level')}.` : ''
  return {
    caption: `Since ${device.format.nearTime(start)}: low ${least}, high ${most}`,
    equivalent: `The price and the levels.${reached}${far}`,
  }
})
</script>

<template>
  <!-- Its height is fixed, so that the levels under it stay put when the history arrives. -->
  <div class="frame">
    <figure v-if="picture">
      <svg role="img" :aria-label="words.equivalent">
        <svg viewBox="0 0 100 100" preserveAspectRatio="none">
          <path :d="picture.path" />
        </svg>
        <g
          v-for="{ level, y, labelled, mark } in picture.lines"
          :key="level.id"
          :class="level.status"
        >
          <line x2="100%" :y1="`${y}%`" :y2="`${y}%`" />
          <text v-if="labelled" :y="`${y}%`" dy="-3">{{ nameOf(level) }}</text>
          <circle v-if="mark" :cx="`${mark.x}%`" :cy="`${mark.y}%`" r="4.5" />
        </g>
      </svg>
      <figcaption class="small">{{ words.caption }}</figcaption>
    </figure>
    <p v-else class="small">{{ fetching.placeholder }}</p>
  </div>
</template>

<style scoped>
.frame {
  display: grid;
  height: calc(104px + 1.05rem);
}

figure {
  display: flex;
  flex-direction: column;
  min-height: 0;
  margin: 0;

  > svg {
    flex: 1;
    width: 100%;
    min-height: 0;
    margin-block: 10px 2px;
    overflow: visible;
  }
}

.small {
  font-size: min(0.75rem, 18px);
}

p {
  display: grid;
  place-content: center;
  padding: 8px;
  border-radius: var(--radius);
  background: var(--wash);
}

path {
  fill: none;
  stroke: var(--accent);
  stroke-width: 1.5;
  stroke-linecap: round;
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
  font-size: 11px;
}

circle {
  fill: var(--edge);
  stroke: var(--paper);
}

:is(.attention, .away) circle {
  fill: var(--amber-line);
}
</style>
