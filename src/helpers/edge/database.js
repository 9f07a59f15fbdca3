import { Storage } from '@ionic/storage'
import { openDB } from 'idb'
import { blameDevice } from './faults.js'

/** @import { IDBPDatabase, IDBPObjectStore } from 'idb' */

const STORE = '_ionickv'
const ATTEMPTS = 3

/** @type {Promise<IDBPDatabase> | null} */
let connection = open()
// A failure here comes again with the first read, which reports it.
connection.catch(() => {})

async function open() {
  const database = await openDB('crypto-journal', undefined, {
    upgrade: (created) => void created.createObjectStore(STORE),
  })
  database.onversionchange = () => database.close()
  return database
}

/**
 * iOS drops the connection in the background, and can fail the first reopen too.
 * @type {<T>(work: (database: IDBPDatabase) => Promise<T>, attempt?: number) => Promise<T>}
 */
async function connected(work, attempt = 1) {
  const used = (connection ??= open())
  try {
    return await work(await used)
  } catch (cause) {
    if (connection === used) connection = null
    used.then(
      (database) => database.close(),
      () => {},
    )
    return attempt < ATTEMPTS ? connected(work, attempt + 1) : blameDevice(cause)
  }
}

/**
 * Resolves only once the change is on the disk, so that a power cut cannot take what showed as saved.
 * @type {(change: (store: IDBPObjectStore<any, any, any, 'readwrite'>) => Promise<unknown>) => Promise<unknown>}
 */
const commit = (change) =>
  connected((database) => {
    const { store, done } = database.transaction(STORE, 'readwrite', { durability: 'strict' })
    return Promise.all([done, change(store)])
  })

const unused = () => Promise.reject(new Error('Not part of this driver'))

// The library's own IndexedDB driver never recovers once a reopen has failed, and its
// localStorage one would show an empty journal. This one uses the same database and store.
const driver = {
  _driver: 'reconnectingIndexedDB',
  _initStorage: async () => {},
  keys: () => connected((database) => database.getAllKeys(STORE)),
  /** @param {string} key */
  getItem: async (key) => (await connected((database) => database.get(STORE, key))) ?? null,
  /** @type {(key: string, value: unknown) => Promise<unknown>} */
  setItem: (key, value) => commit((store) => store.put(value, key)),
  /** @param {string} key */
  removeItem: (key) => commit((store) => store.delete(key)),
  clear: unused,
  iterate: unused,
  key: unused,
  length: unused,
}

const storage = new Storage({ driverOrder: [driver._driver] })
// The library takes a stack trace here. With the script's top level in it, V8 parses that again.
const opened = Promise.resolve(driver)
  .then((own) => storage.defineDriver(own))
  .then(() => storage.create())

export const keys = async () => (await opened).keys()

/** @type {(key: string) => Promise<unknown>} */
export const get = async (key) => (await opened).get(key)

/** @type {(key: string, value: unknown) => Promise<unknown>} */
export const set = async (key, value) => (await opened).set(key, value)

/** @param {string} key */
export const remove = async (key) => (await opened).remove(key)
