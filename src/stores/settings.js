import { defineStore } from 'pinia'
import { computed, shallowRef } from 'vue'
import { askToPersist } from '../helpers/edge/device.js'
import { FORMAT, isSettings } from '../helpers/journal/schema.js'
import { createWritePath, LOADING } from '../helpers/edge/writePath.js'

/** @import { Settings } from '../helpers/journal/schema.js' */
/** @import { Stored } from '../helpers/edge/writePath.js' */

const KEY = 'settings'

/** @type {Settings} */
const DEFAULTS = {
  format: FORMAT,
  revision: 0,
  introSeen: false,
  defaultQuote: 'USD',
  staleAfterSec: 300,
  source: 'coinGecko',
  keys: { coinGecko: '', alphaVantage: '' },
}

export const useSettings = defineStore('settings', () => {
  const stored = shallowRef(/** @type {Stored<Settings>} */ (LOADING))
  const path = createWritePath(KEY, isSettings, (next) => (stored.value = next))

  const current = computed(() => stored.value.slots[KEY]?.record ?? DEFAULTS)
  const damage = computed(() => stored.value.slots[KEY]?.damage)
  /** After a failed read, the defaults say nothing about what the user chose. */
  const isKnown = computed(() => stored.value.state === 'loaded' || KEY in stored.value.slots)
  const needsIntro = computed(() => isKnown.value && !damage.value && !current.value.introSeen)

  /** @param {(settings: Settings) => Partial<Settings>} rule */
  const change = (rule) =>
    path.write(KEY, (record) => ({ ...(record ?? DEFAULTS), ...rule(record ?? DEFAULTS) }))

  async function finishIntro() {
    if (!needsIntro.value) return
    await change(() => ({ introSeen: true }))
    askToPersist()
  }

  return {
    stored,
    current,
    damage,
    isKnown,
    needsIntro,
    load: path.load,
    finishIntro,
    /** @param {string} defaultQuote */
    setDefaultQuote: (defaultQuote) => change(() => ({ defaultQuote })),
    /** @type {(source: Settings['source'], keys: Partial<Settings['keys']>) => Promise<unknown>} */
    setSource: (source, keys) => change((saved) => ({ source, keys: { ...saved.keys, ...keys } })),
    reset: () => path.remove(KEY),
    restore: () => path.restore(KEY),
  }
})
