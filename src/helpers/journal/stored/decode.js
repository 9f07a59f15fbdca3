import * as v from 'valibot'
import { ASSET_MIGRATIONS, SETTINGS_MIGRATIONS } from './migrations.js'
import { assetRecord, FORMAT, settings } from '../schema.js'

/**
 * @template T
 * @typedef {{ record: T, migrated: boolean, newer?: undefined }
 *   | { record?: undefined, migrated?: undefined, newer: boolean }} Decoded
 */

/**
 * The one way in, for the database, a phone's copy and a backup. It never changes its argument.
 * @template T
 * @param {v.GenericSchema<unknown, T>} schema
 * @param {((older: any) => unknown)[]} migrations The first takes format 1 to 2, and so on.
 * @returns {(raw: any) => Decoded<T>}
 */
const decoder = (schema, migrations) => (raw) => {
  const format = raw?.format
  if (!Number.isInteger(format) || format < 1) return { newer: false }
  if (format > FORMAT) return { newer: true }
  try {
    const latest = migrations.slice(format - 1).reduce((older, migrate) => migrate(older), raw)
    return { record: v.parse(schema, latest), migrated: format < FORMAT }
  } catch {
    return { newer: false }
  }
}

export const decodeAsset = decoder(assetRecord, ASSET_MIGRATIONS)
export const decodeSettings = decoder(settings, SETTINGS_MIGRATIONS)
