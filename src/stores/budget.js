import { useLocalStorage } from '@vueuse/core'
import { defineStore } from 'pinia'
import { budgetWait, recent } from '../helpers/market/budget.js'
import { useSettings } from './settings.js'

/** @import { Priority, Sent } from '../helpers/market/budget.js' */

/** The one budget of requests to CoinGecko: live prices, history and search. */
export const useBudget = defineStore('budget', () => {
  const settings = useSettings()
  // Kept outside memory, so that a relaunch or a second tab does not get a budget of its own.
  const sent = useLocalStorage('coinGeckoRequests', /** @type {Sent[]} */ ([]), {
    flush: 'sync',
    shallow: true,
    writeDefaults: false,
  })

  /** @param {Priority} priority */
  function waitMs(priority, now = Date.now()) {
    const hasKey = settings.current.keys.coinGecko !== ''
    return budgetWait(sent.value, { priority, hasKey }, now)
  }

  /**
   * Returns whether a request may go now, and counts it if so.
   * @param {Priority} priority
   */
  function spend(priority) {
    if (waitMs(priority) > 0) return false
    sent.value = [...recent(sent.value, Date.now()), { at: Date.now(), live: priority === 'live' }]
    return true
  }

  return { waitMs, spend }
})
