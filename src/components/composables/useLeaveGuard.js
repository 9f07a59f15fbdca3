import { confirmDiscard } from '../ui/sheets.js'
import { useBackHandler } from './backStack.js'
import { useUnloadGuard } from './useUnloadGuard.js'

/**
 * Asks before the user leaves this screen with unsaved edits.
 * @param {object} edits
 * @param {() => boolean} edits.isDirty
 * @param {() => void} edits.discard
 * @param {() => Promise<unknown>} [edits.save] For edits that are saved without asking.
 */
export function useLeaveGuard({ isDirty, discard, save }) {
  useUnloadGuard(isDirty)
  useBackHandler({
    isActive: isDirty,
    async handle() {
      await save?.()
      if (!isDirty()) return true
      if (!(await confirmDiscard())) return false
      discard()
      return true
    },
  })
}
