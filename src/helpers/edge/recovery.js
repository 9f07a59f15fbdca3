import * as copies from './copies.js'
import * as database from './database.js'

/** @import { Decoded } from '../journal/stored/decode.js' */

/** @typedef {{ newer: boolean, hasCopy: boolean }} Damage */

/**
 * What a key holds: a record, or something that this version cannot read. A `migrated` record is
 * still stored in an older format. A `lost` one is still in memory, and no longer stored.
 * @template T
 * @typedef {{ record: T, migrated?: boolean, lost?: boolean, damage?: undefined }
 *   | { record?: undefined, migrated?: undefined, lost?: undefined, damage: Damage }} Slot
 */

/**
 * Reads a key, and restores it from its copy if the database has lost it or fallen behind.
 * Null means that it is gone. A failed read throws, because that is not the same.
 * @template {{ revision: number }} T
 * @param {string} key
 * @param {(raw: unknown) => Decoded<T>} decode
 * @param {number} expected The newest revision that is known to have existed.
 * @returns {Promise<Slot<T> | null>}
 */
export async function readSlot(key, decode, expected) {
  const raw = await database.get(key).catch((error) => {
    // The browser's word for a value that is lost for good, which no retry will read.
    if (error.name === 'NotReadableError') return error
    throw error
  })
  const { record, migrated, newer } = decode(raw)
  if (record && record.revision >= expected) return { record, migrated }
  if (newer) return { damage: { newer, hasCopy: false } }

  const rawCopy = await copies.get(key)
  const copy = decode(rawCopy)
  if (raw !== null && !record) return { damage: { newer: false, hasCopy: Boolean(copy.record) } }
  if (copy.record && copy.record.revision > (record?.revision ?? -1)) {
    // On a full device the copy still shows, and the next read tries again.
    await database.set(key, copy.record).catch(() => {})
    return { record: copy.record }
  }
  if (record) return { record, migrated }
  return rawCopy === null ? null : { damage: { newer: Boolean(copy.newer), hasCopy: false } }
}

/**
 * Keeps the record that the app shows when storage has lost it or has an older one.
 * @template {{ revision: number }} T
 * @param {Slot<T> | null} slot
 * @param {T | undefined} shown
 * @returns {Slot<T> | null}
 */
export function keepIfLost(slot, shown) {
  const isBehind = shown && !slot?.damage?.newer && (slot?.record?.revision ?? -1) < shown.revision
  return isBehind ? { record: shown, lost: true } : slot
}
