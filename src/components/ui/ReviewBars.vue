<script setup>
import { shallowRef } from 'vue'

/** @typedef {{ label: string, text: string, percent: number | null }} Bar */

const props = defineProps({
  title: { type: String, required: true },
  bars: { type: /** @type {import('vue').PropType<Bar[]>} */ (Array), required: true },
  /** How many show at first, and the button that shows more. */
  first: { type: Number, default: 6 },
  more: { type: String, default: '' },
})

const shown = shallowRef(props.first)
</script>

<template>
  <section :aria-label="title">
    <h2 class="major">{{ title }}</h2>
    <ul>
      <li
        v-for="{ label, text, percent } in bars.slice(0, shown)"
        :key="label"
        :style="{ '--share': `${percent}%` }"
      >
        <span class="label">{{ label }}</span>
        <span class="small">{{ text }}</span>
        <b>{{ percent }}%</b>
      </li>
    </ul>
    <button v-if="shown < bars.length" type="button" class="link minor" @click="shown += 12">
      {{ more }}
    </button>
  </section>
</template>

<style scoped>
/* The bar is the row's underline, so the words are its text equivalent. */
li {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
  padding-block: 7px 6px;
  background: linear-gradient(90deg, var(--accent) var(--share), var(--rule) 0) bottom / 100% 4px
    no-repeat;
}

@media (forced-colors: active) {
  li {
    --accent: Highlight;
    --rule: Canvas;
    --faint-ink: CanvasText;
    color: CanvasText;
    forced-color-adjust: none;
  }
}

.label {
  flex: auto;
}

b {
  min-width: 2.6em;
  text-align: end;
}

.link {
  margin-bottom: -12px;
}
</style>
