import { defineAsyncComponent } from 'vue'
import { afterScreenPaint } from '../ui/afterPaint.js'

/** @type {Promise<typeof import('../../later.js')> | undefined} */
let later

/** Each import() would wait for a task of its own, even once the file is there. */
export const loadLater = () => (later ??= import('../../later.js'))

/**
 * A part of the first screen that can follow its first price.
 * @template {keyof typeof import('../../later.js')} Name
 * @param {Name} name
 * @returns {typeof import('../../later.js')[Name]}
 */
export const laterPart = (name) =>
  /** @type {any} */ (
    defineAsyncComponent(async () => {
      await afterScreenPaint()
      return /** @type {any} */ ((await loadLater())[name])
    })
  )
