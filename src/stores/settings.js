import { defineStore } from 'pinia'
import { computed, shallowRef } from 'vue'
import { askToPersist } from '../helpers/edge/device.js'
import { createWritePath, LOADING } from '../helpers/edge/writePath.js'
import { decodeSettings } from '../helpers/journal/stored/decode.js'
import { FORMAT } from '../helpers/journal/schema.js'

/** @import { Stored } from '../helpers/edge/writePath.js' */
/** @import { Settings } from '../helpers/journal/schema.js' */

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
  lastBackupAt: null,
  reminderDismissedAt: null,
  safariNoticeSeen: false,
}

export const useSettings = defineStore('settings', () => {
  const stored = shallowRef(/** @type {Stored<Settings>} */ (LOADING))
  const path = createWritePath(KEY, decodeSettings, (next) => (stored.value = next))

  const current = computed(() => stored.value.slots[KEY]?.record ?? DEFAULTS)
  const damage = computed(() => stored.value.slots[KEY]?.damage)
  const lost = computed(() => Boolean(stored.value.slots[KEY]?.lost))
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
    lost,
    isKnown,
    needsIntro,
    load: path.load,
    audit: path.audit,
    storeAgain: path.storeAgain,
    finishIntro,
    /** @param {Partial<Pick<Settings, 'defaultQuote' | 'lastBackupAt' | 'reminderDismissedAt' | 'safariNoticeSeen'>>} facts */
    remember: (facts) => change(() => facts),
    /** @type {(source: Settings['source'], typed: Partial<Settings['keys']>) => Promise<unknown>} */
    setSource: (source, typed) => change(({ keys }) => ({ source, keys: { ...keys, ...typed } })),
    reset: () => path.remove(KEY),
    restoreCopy: () => path.restoreCopy(KEY),
  }
})
