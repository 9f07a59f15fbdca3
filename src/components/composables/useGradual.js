import { computed, inject, shallowRef, watch } from 'vue'
import { afterScreenPaint } from '../ui/afterPaint.js'
import { IS_OPEN } from '../ui/page.js'

/**
 * A list of several screenfuls that cannot be paged. It is drawn a screenful at a time, so that
 * its top shows at once. One more item always has room, and shows without delay. A screen that is
 * not open draws no further.
 * @template T
 * @param {() => T[]} list
 * @param {number} screenful
 * @param {() => number} [least] How many cannot wait.
 */
export function useGradual(list, screenful, least = () => 0) {
  const limit = shallowRef(screenful)
  const isOpen = inject(IS_OPEN)
  watch(
    () => isOpen?.value && limit.value <= list().length && limit.value,
    (drawn) => drawn && afterScreenPaint().then(() => (limit.value = drawn + screenful)),
    { immediate: true },
  )
  return computed(() => list().slice(0, Math.max(limit.value, least())))
}
