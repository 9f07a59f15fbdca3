<script setup>
import { computed } from 'vue'
import { formatNumber } from '../../helpers/values/format.js'
import { scoreOf } from '../../helpers/journal/score.js'

const props = defineProps({
  label: { type: String, required: true },
  followed: { type: Number, required: true },
  decided: { type: Number, required: true },
  compact: Boolean,
})

const score = computed(() => scoreOf(props))
const figure = computed(() => (score.value === null ? '—' : `${score.value}%`))
</script>

<template>
  <div class="discipline" :class="{ compact }">
    <div
      class="ring figure"
      role="img"
      :aria-label="`${label}: ${score === null ? 'no score yet' : figure}`"
    >
      <svg aria-hidden="true" viewBox="0 0 40 40">
        <circle cx="20" cy="20" r="18" />
        <circle
          cx="20"
          cy="20"
          r="18"
          pathLength="100"
          :stroke-dasharray="score === 100 ? 'none' : `${score ?? 0} 100`"
        />
      </svg>
      {{ figure }}
    </div>
    <div class="words">
      <h2>{{ label }}</h2>
      <p class="small">
        <template v-if="score === null">Complete a cycle to see adherence</template>
        <template v-else>
          {{ formatNumber(followed) }} of {{ formatNumber(decided) }} followed
        </template>
      </p>
    </div>
  </div>
</template>

<style scoped>
.discipline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 16px;
}

.ring {
  position: relative;
  display: grid;
  place-items: center;
  width: 4em;
  height: 4em;
  font-size: 1.25rem;
}

.compact .ring {
  font-size: 1rem;
}

.words {
  flex: 1 1 8rem;
}

svg {
  position: absolute;
  rotate: -90deg;
  fill: none;
  stroke: var(--rule);
  stroke-width: 3;
}

circle + circle {
  stroke: var(--accent);
}
</style>
