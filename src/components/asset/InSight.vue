<script setup>
import { useElementVisibility } from '@vueuse/core'
import { useTemplateRef, watchEffect } from 'vue'
import { useDevice } from '../../stores/device.js'

/** @import { Level } from '../../helpers/journal/schema.js' */

const props = defineProps({
  /** The reached levels that its content names. They count as seen once that is on screen. */
  levels: { type: /** @type {import('vue').PropType<Level[]>} */ (Array), required: true },
})

const device = useDevice()
const isVisible = useElementVisibility(useTemplateRef('content'), { threshold: 0.5 })
watchEffect(() => {
  if (isVisible.value && device.foreground) props.levels.forEach(({ id }) => device.seen.add(id))
})
</script>

<template>
  <div ref="content"><slot /></div>
</template>
