<script setup>
import AppIcon from './AppIcon.vue'

defineProps({
  icon: {
    type: /** @type {import('vue').PropType<keyof typeof import('./icons.js')>} */ (String),
    required: true,
  },
  /** An outside address makes the row a link. */
  href: { type: String, default: undefined },
})
</script>

<template>
  <component
    :is="href ? 'a' : 'button'"
    class="link"
    v-bind="href ? { href, target: '_blank', rel: 'noopener noreferrer' } : { type: 'button' }"
  >
    <AppIcon :name="icon" />
    <slot />
  </component>
</template>

<style scoped>
.link {
  display: flex;
  gap: 12px;
  width: 100%;
  min-height: 50px;
  font-weight: 500;
}
</style>
