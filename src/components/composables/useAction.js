import { shallowRef } from 'vue'
import { explain } from '../../helpers/edge/faults.js'

/**
 * Runs a screen's actions one at a time, and words their failure.
 * @param {string} failure What did not happen, such as "Not saved".
 */
export function useAction(failure = 'Not saved') {
  const error = shallowRef('')
  const busy = shallowRef(false)

  /** @param {() => unknown} action */
  async function run(action) {
    if (busy.value) return
    busy.value = true
    error.value = ''
    try {
      await action()
    } catch (cause) {
      error.value = `${failure}. ${explain(cause)}`
    } finally {
      busy.value = false
    }
  }

  return { error, busy, run }
}
