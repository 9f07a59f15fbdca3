import { shallowRef } from 'vue'
import { afterPaint } from '../ui/afterPaint.js'

const EVERY_MS = 100

/**
 * Shows how far long work has come, and lets the screen paint now and then.
 * @param {string} doing
 */
export function useProgress(doing) {
  const text = shallowRef('')
  let paintedAt = -Infinity

  /** @type {import('../../stores/backup.js').Progress} */
  async function report(done, total) {
    text.value = `${doing} asset ${done + 1} of ${total}…`
    if (document.hidden || performance.now() - paintedAt < EVERY_MS) return
    await afterPaint()
    paintedAt = performance.now()
  }

  return { text, report }
}
