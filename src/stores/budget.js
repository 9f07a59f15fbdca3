import { useStorage } from '@vueuse/core'
import { defineStore } from 'pinia'
import { computed } from 'vue'
import { budgetWait, freeRequests, readSent, recent, waitForAll } from '../helpers/market/budget.js'
import { useSettings } from './settings.js'

/** @import { Priority, Sent } from '../helpers/market/budget.js' */

/** The one budget of requests to CoinGecko: live prices, history and search. */
export const useBudget = defineStore('budget', () => {
  const settings = useSettings()
  const hasKey = computed(() => settings.current.keys.coinGecko !== '')
  // Kept in localStorage, so that a relaunch or a second tab does not get a budget of its own.
  // Where that is blocked or holds junk, the count starts from nothing.
  const sent = useStorage('coinGeckoRequests', /** @type {Sent[]} */ ([]), undefined, {
    flush: 'sync',
    shallow: true,
    writeDefaults: false,
    serializer: { read: readSent, write: JSON.stringify },
    onError() {},
  })

  /** @param {Priority} priority */
  const waitMs = (priority, now = Date.now()) =>
    budgetWait(sent.value, { priority, hasKey: hasKey.value }, now)

  /**
   * Returns whether a request may go now, and counts it if so.
   * @param {Priority} priority
   */
  function spend(priority) {
    if (waitMs(priority) > 0) return false
    sent.value = [...recent(sent.value, Date.now()), { at: Date.now(), live: priority === 'live' }]
    return true
  }

  return {
    hasKey,
    waitMs,
    spend,
    freeRequests: () => freeRequests(sent.value, hasKey.value, Date.now()),
    /** @type {(count: number, now: number) => number} */
    waitForAll: (count, now) => waitForAll(sent.value, { count, hasKey: hasKey.value }, now),
  }
})
