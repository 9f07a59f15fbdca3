<script setup>
import { scoreOf } from '../../helpers/journal/score.js'
import { formatTally } from '../../helpers/journal/text/labels.js'

defineProps({
  title: { type: String, required: true },
  rows: {
    type: /** @type {import('vue').PropType<{ label: string, followed: number, decided: number }[]>} */ (
      Array
    ),
    required: true,
  },
})
</script>

<template>
  <section :aria-label="title">
    <h2>{{ title }}</h2>
    <ul>
      <li v-for="row in rows" :key="row.label" :style="{ '--share': `${scoreOf(row)}%` }">
        <span class="label">{{ row.label }}</span>
        <span class="small">{{ formatTally(row) }}</span>
        <b>{{ scoreOf(row) }}%</b>
      </li>
    </ul>
    <slot />
  </section>
</template>

<style scoped>
/* The bar is the row's underline, so the words are its text equivalent. */
li {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 12px;
  padding-block: 10px 7px;
  background: linear-gradient(90deg, var(--accent) var(--share), var(--rule) 0) bottom / 100% 4px
    no-repeat;
}

.label {
  flex: auto;
}

b {
  min-width: 2.6em;
  text-align: end;
}
</style>
