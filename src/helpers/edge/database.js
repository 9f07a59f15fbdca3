import { Drivers, Storage } from '@ionic/storage'
import { blameDevice } from './faults.js'

// Left to choose, the library falls back to localStorage, where the journal looks empty.
const opened = new Storage({ name: 'crypto-journal', driverOrder: [Drivers.IndexedDB] }).create()

export const keys = async () => (await opened).keys()

/** @type {(key: string) => Promise<unknown>} */
export const get = async (key) => (await opened).get(key)

/** @type {(key: string, value: unknown) => Promise<unknown>} */
export const set = async (key, value) => (await opened).set(key, value).catch(blameDevice)

/** @param {string} key */
export const remove = async (key) => (await opened).remove(key)
