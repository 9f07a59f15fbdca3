import { useDocumentVisibility, useIntervalFn, useOnline } from '@vueuse/core'
import { defineStore } from 'pinia'
import { computed, shallowReactive, shallowRef, watch } from 'vue'
import { onForegroundChange } from '../helpers/edge/device.js'
import {
  formatNearDay,
  formatNearTime,
  formatTime,
  formatTimeOrDay,
} from '../helpers/values/formatTime.js'
import { localDay, MINUTE } from '../helpers/values/time.js'

/** The device's clock, time zone and connection, and what is in front of the user. */
export const useDevice = defineStore('device', () => {
  const visibility = useDocumentVisibility()
  const foreground = shallowRef(visibility.value === 'visible')
  const now = shallowRef(0)
  /** For what follows the clock, but need not do so each second. */
  const minute = computed(() => now.value - (now.value % MINUTE))
  const today = shallowRef('')
  const zone = shallowRef(0)
  const online = shallowRef(true)
  /** The asset whose screen is open. Its requests go before the others'. */
  const symbolOnScreen = shallowRef(/** @type {string | null} */ (null))

  /** The ids of the reached levels that have been on screen since launch. */
  const seen = shallowReactive(/** @type {Set<string>} */ (new Set()))

  /** Android's connection events are unreliable, and a zone has none, so both go with the clock. */
  function tick() {
    now.value = Date.now()
    today.value = localDay(now.value)
    zone.value = new Date().getTimezoneOffset()
    online.value = navigator.onLine
  }
  const clock = useIntervalFn(tick, 1000, { immediateCallback: true })

  watch(useOnline(), tick)
  watch(visibility, (state) => (foreground.value = state === 'visible'))
  onForegroundChange((value) => (foreground.value = value))
  watch(foreground, (open) => (open ? clock.resume() : clock.pause()), { flush: 'sync' })

  /**
   * A screen that formats a time through this is drawn again when the day or the zone changes.
   * @type {(format: (time: string | number, now: number) => string) => (time: string | number) => string}
   */
  const inZone = (format) => (time) => (today.value, zone.value, format(time, Date.now()))
  const format = {
    time: inZone(formatTime),
    nearTime: inZone(formatNearTime),
    day: inZone(formatNearDay),
    timeOrDay: inZone(formatTimeOrDay),
  }

  return { foreground, now, minute, zone, online, symbolOnScreen, seen, tick, format }
})
