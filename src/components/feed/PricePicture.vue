<script setup>
import { computed } from 'vue'
import { formatBriefly } from '../../helpers/journal/text/labels.js'
import { layOutPicture } from '../../helpers/market/away/picture.js'
import { loadedSpan, pictureFrom } from '../../helpers/market/away/series.js'
import { formatCount, formatMarketPrice } from '../../helpers/values/format.js'
import { useAway } from '../../stores/away.js'
import { useAwayText } from '../../stores/awayText.js'
import { useDevice } from '../../stores/device.js'
import { usePrices } from '../../stores/prices.js'
import { RECORD } from '../composables/props.js'

/** @import { Level } from '../../helpers/journal/schema.js' */

const props = defineProps({ record: RECORD })

const away = useAway()
const awayText = useAwayText()
const device = useDevice()
const prices = usePrices()
const series = computed(() => away.series[props.record.asset.id])
const placeholder = computed(() => awayText.placeholderOf(props.record))
const loaded = computed(() => loadedSpan(series.value, device.minute))

const picture = computed(() => {
  const { cycle } = props.record
  const from = pictureFrom(cycle, Date.now())
  const history = series.value?.points.filter(([time]) => time >= from) ?? []
  if (history.length < 2) return null
  const { quote, points } = prices.trackOf(props.record)
  const latest = points.filter(([time]) => time >= from)
  if (quote) latest.push([Date.parse(quote.providerTime), Number(quote.price)])
  const seen = { history, latest, loaded: loaded.value }
  return layOutPicture(seen, cycle, prices.closest(props.record))
})

/** @param {Level} level */
const nameOf = (level) => formatBriefly(level, props.record.asset.quoteCurrency)

const words = computed(() => {
  if (!picture.value) return { caption: '', equivalent: '' }
  const { extremes, start, leftOut, lines } = picture.value
  const [low, high] = (extremes ?? []).map(({ price, isHourly }, index) => {
    const figure = formatMarketPrice(`${price}`, props.record.asset.quoteCurrency)
    return `${isHourly ? 'hourly ' : ''}${index ? 'high' : 'low'} ${figure}`
  })
  const marked = lines.filter(({ mark }) => mark).map(({ level }) => nameOf(level))
  const reached = marked.length > 0 ? ` Reached: ${marked.join(', ')}.` : ''
  const far = leftOut ? ` Too far off to draw: ${formatCount(leftOut, 'level')}.` : ''
  const [{ timeOrDay }, end] = [device.format, loaded.value.to]
  const span =
    end === Infinity ? `Since ${timeOrDay(start)}` : `${timeOrDay(start)} to ${timeOrDay(end)}`
  return {
    caption: extremes ? `${span}: ${low}, ${high}` : 'The faint line is from before arming.',
    equivalent: `The price and the levels.${reached}${far}`,
  }
})
</script>

<template>
  <!-- Its height is fixed, so that the levels under it stay put when the history arrives. -->
  <div class="frame">
    <figure v-if="picture">
      <div class="plot">
        <svg role="img" :aria-label="words.equivalent">
          <svg viewBox="0 0 100 100" preserveAspectRatio="none">
            <path class="before" :d="picture.pathBefore" />
            <path :d="picture.path" />
          </svg>
          <g v-for="{ level, x, y, mark } in picture.lines" :key="level.id" :class="level.status">
            <line :x1="`${x}%`" x2="100%" :y1="`${y}%`" :y2="`${y}%`" />
            <circle v-if="mark" :cx="`${mark.x}%`" :cy="`${mark.y}%`" r="4.5" />
          </g>
        </svg>
      </div>
      <div class="margin" aria-hidden="true">
        <span
          v-for="{ level, y } in picture.lines.filter(({ labelled }) => labelled)"
          :key="level.id"
          :style="{ top: `${y}%` }"
          >{{ nameOf(level) }}</span
        >
      </div>
      <figcaption class="small">{{ words.caption }}</figcaption>
    </figure>
    <p v-else class="small">{{ placeholder }}</p>
  </div>
</template>

<style scoped>
.frame {
  display: grid;
  height: calc(104px + 1.05rem);
}

figure {
  display: grid;
  grid-template: minmax(0, 1fr) auto / minmax(0, 1fr) auto;
  gap: 6px 0;
  min-height: 0;
  margin: 6px 0 0;
}

/* As a grid item itself, the SVG would be as tall as the whole figure in WebKit. */
.plot {
  position: relative;

  > svg {
    position: absolute;
    width: 100%;
    height: 100%;
    overflow: visible;
  }
}

figcaption {
  grid-column: span 2;
}

/* The labels share one cell, which is as wide as the widest. */
.margin {
  display: grid;
  grid-template-rows: 100%;
  font-size: 11px;
  color: var(--faint-ink);

  span {
    position: relative;
    grid-area: 1 / 1;
    height: 0;
    padding-inline-start: 6px;
    line-height: 0;
    white-space: nowrap;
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

.before {
  opacity: 0.25;
}

line {
  stroke: var(--edge);
  stroke-dasharray: 3 4;
}

circle {
  fill: var(--edge);
  stroke: var(--paper);
}

:is(.attention, .away) circle {
  fill: var(--amber-line);
}
</style>
