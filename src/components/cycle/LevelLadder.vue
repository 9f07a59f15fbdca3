<script setup>
import { useResizeObserver } from '@vueuse/core'
import { computed, useTemplateRef } from 'vue'
import { inOrderReached } from '../../helpers/journal/answerOrder.js'
import { highestFirst, needsAnswer } from '../../helpers/journal/level.js'
import { formatWayToGo } from '../../helpers/journal/text/labels.js'
import { useDevice } from '../../stores/device.js'
import { usePrices } from '../../stores/prices.js'
import { RECORD } from '../composables/props.js'
import { useGradual } from '../composables/useGradual.js'
import { usePrice } from '../feed/usePrice.js'
import LevelRung from './LevelRung.vue'

/** @import { Level } from '../../helpers/journal/schema.js' */

const props = defineProps({ record: RECORD })

const device = useDevice()
const prices = usePrices()
const asset = computed(() => props.record.asset)
const cycle = computed(() => props.record.cycle)
const ladder = useTemplateRef('ladder')
const market = usePrice(() => asset.value)
const closest = computed(() => prices.closest(props.record))
const reached = computed(() => inOrderReached(cycle.value.levels))

const rungs = computed(() => {
  const price = market.value?.quote?.price
  /** @type {{ price: string, level?: Level, distance?: string }[]} */
  const all = cycle.value.levels.map((level) => ({
    level,
    price: level.price,
    distance: price && formatWayToGo(level, cycle.value.state, price),
  }))
  return highestFirst(price ? [...all, { price }] : all)
})

const drawn = useGradual(
  () => rungs.value,
  4,
  () => rungs.value.findLastIndex(({ level }) => level && needsAnswer(level)) + 2,
)

// Each time the screen shows, it goes to the level that the amber line named, or at first to the next
// one to answer. Ionic lays a screen out only after it is mounted, and hides it behind another.
let [isShown, hasShown] = [false, false]
useResizeObserver(ladder, ([{ contentRect }]) => {
  const wasShown = isShown
  isShown = contentRect.width > 0
  if (!isShown || wasShown) return
  const level =
    reached.value.find(({ id }) => !device.seen.has(id)) ?? (!hasShown && reached.value[0])
  hasShown = true
  const rung = level && ladder.value?.querySelector(`li:has([data-level="${level.id}"])`)
  if (!rung) return
  const end = rung.closest('ion-content')?.getBoundingClientRect().bottom ?? 0
  // Past the picture first, which would otherwise be cut in half.
  if (rung.getBoundingClientRect().bottom > end) rung.closest('section')?.scrollIntoView()
  rung.scrollIntoView({ block: 'nearest' })
})
</script>

<template>
  <ol ref="ladder" aria-label="Levels">
    <li
      v-for="{ level, distance } in drawn"
      :key="level?.id ?? 0"
      :class="level ? (needsAnswer(level) ? 'reached' : level.status) : 'market'"
    >
      <LevelRung
        v-if="level"
        :asset
        :cycle
        :level
        :distance
        :is-first="level === reached[0]"
        :closest="closest[level.id]"
      />
      <p v-else class="row">
        <span>{{ market?.isLive ? 'Current price' : 'Last price' }}</span>
        <span>{{ market?.text }}</span>
      </p>
    </li>
  </ol>
</template>

<style scoped>
li {
  position: relative;
  padding: 7px 0 7px 23px;
  background: linear-gradient(var(--rule) 0 0) 5px 0 / 2px 100% no-repeat;

  &::before {
    content: '';
    position: absolute;
    inset: calc(2px + 0.61rem) auto auto 0;
    width: 8px;
    height: 8px;
    border: 2px solid var(--edge);
    border-radius: 50%;
    background: var(--paper);
  }
}

/* Levels out of view are not styled again each time a sheet or screen moves. */
li:nth-child(n + 8):not(.reached, :has(~ .reached)) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 3rem;
}

:is(.followed, .missed, .did_not_apply)::before {
  background: var(--edge);
}

.reached::before {
  border-color: var(--amber-line);
  background: var(--amber-line);
}

ol {
  margin-top: 8px;
}

.market {
  padding-inline-start: 17px;

  &::before {
    top: calc(50% - 6px);
    scale: 0.85;
    border-color: var(--accent);
    border-radius: 0;
    background: var(--accent);
    rotate: 45deg;
  }

  p {
    padding: 6px 8px;
    border-radius: var(--radius);
    background: var(--accent-wash);
    color: var(--accent);
    font-size: 0.875rem;
    font-weight: 600;
  }
}
</style>
