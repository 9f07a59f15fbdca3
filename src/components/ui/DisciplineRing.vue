<script setup>
import { computed } from 'vue'
import { scoreOf } from '../../helpers/journal/score.js'
import { formatTally } from '../../helpers/journal/text/labels.js'

const props = defineProps({
  label: { type: String, required: true },
  followed: { type: Number, required: true },
  decided: { type: Number, required: true },
  hasCompleted: Boolean,
  compact: Boolean,
})

const score = computed(() => scoreOf(props))
const figure = computed(() => (score.value === null ? '—' : `${score.value}%`))
const about = computed(() => {
  if (score.value !== null) return formatTally(props)
  return props.hasCompleted ? 'Nothing to score yet' : 'Complete a cycle to see adherence'
})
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
      <span>{{ figure }}</span>
    </div>
    <div class="words">
      <h2>{{ label }}</h2>
      <p class="small">{{ about }}</p>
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
  width: 3.6em;
  height: 3.6em;
  font-size: 1.375rem;
}

.words {
  flex: 1 1 6rem;
}

.compact {
  gap: 4px 10px;

  .ring {
    font-size: 0.9375rem;
  }

  h2 {
    font-size: 1.0625rem;
  }

  .small {
    font-size: 0.8125rem;
    line-height: 1.2;
  }
}

span {
  font-size: 0.92em;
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
