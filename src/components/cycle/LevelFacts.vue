<script setup>
/** @import { Fact } from '../../helpers/journal/text/levelFacts.js' */

defineProps({
  facts: { type: /** @type {import('vue').PropType<Fact[]>} */ (Array), required: true },
  /** Shows only the start of a note. */
  brief: Boolean,
})
</script>

<template>
  <p v-for="({ label, text, isNote }, index) in facts" :key="index" class="minor fact">
    <span class="label">{{ `${label} ` }}</span>
    <span class="text" :class="{ opening: brief && isNote }" :dir="isNote ? 'auto' : undefined">{{
      text
    }}</span>
  </p>
</template>

<style scoped>
.fact {
  display: flex;
  flex-wrap: wrap;
  margin-top: 2px;

  .label {
    min-width: 5.9em;
    color: var(--faint-ink);
  }

  .text {
    flex: 1 1 10em;
    white-space: pre-wrap;
  }
}
</style>
