import { onScopeDispose, shallowReactive } from 'vue'
import { closeTopSheet, confirmDiscard, hasOpenSheet } from '../ui/sheets.js'
import { canStepBack } from './useBackStep.js'
import { useUnloadGuard } from './useUnloadGuard.js'

/**
 * @typedef {object} Guard
 * @property {() => boolean} isDirty
 * @property {() => void} discard
 * @property {() => Promise<unknown>} [save] For edits that are saved without asking.
 */

/** @type {Set<Guard>} */
const guards = shallowReactive(new Set())

/** Whether Back has something else to do before it leaves this screen. */
export const isHeld = () =>
  canStepBack() || [...guards].some(({ isDirty }) => isDirty()) || hasOpenSheet()

/** Back closes a sheet first, and then asks about unsaved edits. */
export async function mayLeave() {
  if (closeTopSheet()) return false
  for (const { isDirty, discard, save } of guards) {
    if (isDirty()) await save?.()
    if (!isDirty()) continue
    if (!(await confirmDiscard())) return false
    discard()
  }
  return true
}

/**
 * Asks before the user leaves this screen with unsaved edits.
 * @param {Guard} guard
 */
export function useLeaveGuard(guard) {
  guards.add(guard)
  onScopeDispose(() => guards.delete(guard))
  useUnloadGuard(guard.isDirty)
}
