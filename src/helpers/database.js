import { Drivers, Storage } from '@ionic/storage'

/** @type {Promise<Storage> | null} */
let connection = null

/**
 * @template T
 * @param {(storage: Storage) => Promise<T>} action
 */
async function use(action) {
  // Left to choose, the library falls back to localStorage, where the journal looks empty.
  connection ??= new Storage({ name: 'crypto-journal', driverOrder: [Drivers.IndexedDB] }).create()
  try {
    return await action(await connection)
  } catch (error) {
    // A connection remembers that it failed to open, so a retry needs a new one.
    connection = null
    throw error
  }
}

export const keys = () => use((storage) => storage.keys())

/** @type {(key: string) => Promise<unknown>} */
export const get = (key) => use((storage) => storage.get(key))

/** @type {(key: string, value: unknown) => Promise<unknown>} */
export const set = (key, value) => use((storage) => storage.set(key, value))

/** @param {string} key */
export const remove = (key) => use((storage) => storage.remove(key))
