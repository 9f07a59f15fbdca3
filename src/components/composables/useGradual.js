import { computed, shallowRef, watch } from 'vue'
import { afterScreenPaint } from '../ui/afterPaint.js'

/**
 * A long list, drawn a screenful at a time so that its top shows at once.
 * @template T
 * @param {() => T[]} list
 * @param {number} screenful
 */
export function useGradual(list, screenful) {
  const limit = shallowRef(screenful)
  watch(
    limit,
    async (drawn) => {
      await afterScreenPaint()
      limit.value = drawn < list().length ? drawn + screenful : Infinity
    },
    { immediate: true },
  )
  return computed(() => list().slice(0, limit.value))
}
