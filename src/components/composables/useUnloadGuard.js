import { useEventListener } from '@vueuse/core'

/**
 * Has the browser ask before a reload or a closed tab drops what was typed.
 * @param {() => boolean} isDirty
 */
export const useUnloadGuard = (isDirty) =>
  useEventListener(
    () => (isDirty() ? window : null),
    'beforeunload',
    (event) => event.preventDefault(),
  )
