import { useIntervalFn } from '@vueuse/core'
import { defineStore } from 'pinia'
import { watch } from 'vue'
import { logUnexpected } from '../helpers/edge/faults.js'
import { MINUTE } from '../helpers/values/time.js'
import { useDevice } from './device.js'
import { useJournal } from './journal.js'
import { useSettings } from './settings.js'

/** Notices records that vanish or fall behind under the running app, which may write nothing. */
export const useStorageAudit = defineStore('storageAudit', () => {
  const device = useDevice()
  const stores = [useJournal(), useSettings()]

  /** @param {{ readAll: boolean }} depth */
  const audit = (depth) => Promise.all(stores.map((store) => store.audit(depth)))

  useIntervalFn(() => device.foreground && audit({ readAll: false }).catch(logUnexpected), MINUTE)
  watch(
    () => device.foreground,
    (open) => open && audit({ readAll: true }).catch(logUnexpected),
  )

  return { audit }
})
