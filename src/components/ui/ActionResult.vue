<script setup>
defineProps({ error: { type: String, default: '' }, status: { type: String, default: '' } })

/** @type {import('vue').FunctionDirective<HTMLElement, string>} */
function vInView(element, { value, oldValue }) {
  if (value !== oldValue) element.scrollIntoView({ block: 'nearest' })
}
</script>

<template>
  <!-- What came of an action, scrolled into view if its button stood at the fold. -->
  <p v-if="error" v-in-view="error" class="fault" role="alert">
    <span>{{ error }}</span>
  </p>
  <p v-else-if="status" v-in-view="status" class="small" role="status">
    <span>{{ status }}</span>
  </p>
</template>

<style scoped>
p {
  scroll-margin-block: 12px;
}
</style>
