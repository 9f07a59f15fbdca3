import { defineAsyncComponent } from 'vue'
import { afterScreenPaint } from '../ui/afterPaint.js'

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
      return /** @type {any} */ ((await import('../../later.js'))[name])
    })
  )
