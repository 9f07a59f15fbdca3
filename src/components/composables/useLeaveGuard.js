import { onScopeDispose, shallowRef, watchEffect } from 'vue'
import { useRouter } from 'vue-router'
import { confirmDiscard } from '../ui/sheets.js'

export const hasUnsavedEdits = shallowRef(false)

/**
 * Asks before the user leaves this screen with unsaved edits.
 * @param {() => boolean} isDirty
 * @param {() => Promise<boolean>} mayLeave
 */
export function useLeaveGuard(isDirty, mayLeave = confirmDiscard) {
  const router = useRouter()
  // Ionic keeps earlier screens mounted, so each guard minds its own path alone.
  const ownPath = router.currentRoute.value.path
  onScopeDispose(router.beforeEach((_, from) => from.path !== ownPath || !isDirty() || mayLeave()))

  watchEffect((onCleanup) => {
    if (!isDirty()) return
    const askFirst = (/** @type {Event} */ event) => event.preventDefault()
    hasUnsavedEdits.value = true
    addEventListener('beforeunload', askFirst)
    onCleanup(() => {
      hasUnsavedEdits.value = false
      removeEventListener('beforeunload', askFirst)
    })
  })
}
