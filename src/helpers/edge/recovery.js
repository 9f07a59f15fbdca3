import * as copies from './copies.js'
import * as database from './database.js'
import { isNewerFormat } from '../journal/schema.js'

/** @typedef {{ newer: boolean, hasCopy: boolean }} Damage */

/**
 * What a key holds: a record, or something that this version cannot read.
 * @template T
 * @typedef {{ record: T, damage?: undefined } | { record?: undefined, damage: Damage }} Slot
 */

/**
 * Reads a key, and restores it from its copy if the database has lost it or fallen behind.
 * Null means that it is gone. A failed read throws, because that is not the same.
 * @template {{ revision: number }} T
 * @param {string} key
 * @param {(value: unknown) => value is T} isReadable
 * @param {number} [copyRevision]
 * @returns {Promise<Slot<T> | null>}
 */
export async function readSlot(key, isReadable, copyRevision = 0) {
  const stored = await database.get(key).catch((error) => {
    // The browser's word for a value that is lost for good, which no retry will read.
    if (error?.name === 'NotReadableError') return error
    throw error
  })
  const record = isReadable(stored) ? stored : null
  if (record && record.revision >= copyRevision) return { record }
  if (isNewerFormat(stored)) return { damage: { newer: true, hasCopy: false } }

  const copy = await copies.get(key)
  if (stored !== null && !record) return { damage: { newer: false, hasCopy: isReadable(copy) } }
  if (isReadable(copy)) {
    // On a full device the copy still shows, and the next read tries again.
    await database.set(key, copy).catch(() => {})
    return { record: copy }
  }
  if (record) return { record }
  return copy === null ? null : { damage: { newer: isNewerFormat(copy), hasCopy: false } }
}
