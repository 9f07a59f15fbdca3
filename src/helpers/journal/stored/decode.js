import * as v from 'valibot'
import { requireSoundPast } from '../past.js'
import { assetRecord, FORMAT, settings } from '../schema.js'
import { assetTo2, settingsTo2 } from './toFormat2.js'
import { assetTo3, settingsTo3 } from './toFormat3.js'
import { assetTo4, settingsTo4 } from './toFormat4.js'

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
 * @param {(record: T) => void} [checkFormat1] Throws for damage that format 1 had no checksum for.
 * @returns {(raw: any) => Decoded<T>}
 */
const decoder = (schema, migrations, checkFormat1) => (raw) => {
  const format = raw?.format
  if (!Number.isInteger(format) || format < 1) return { newer: false }
  if (format > FORMAT) return { newer: true }
  try {
    const latest = migrations.slice(format - 1).reduce((older, migrate) => migrate(older), raw)
    const record = v.parse(schema, latest)
    if (format === 1) checkFormat1?.(record)
    return { record, migrated: format < FORMAT }
  } catch {
    return { newer: false }
  }
}

export const decodeAsset = decoder(assetRecord, [assetTo2, assetTo3, assetTo4], requireSoundPast)
export const decodeSettings = decoder(settings, [settingsTo2, settingsTo3, settingsTo4])
