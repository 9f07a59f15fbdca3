/** @import { Asset, AssetRecord, Cycle, Level } from '../../helpers/journal/schema.js' */

/**
 * A prop that must be given, and holds an object of this type.
 * @template T
 * @typedef {{ type: import('vue').PropType<T>, required: true }} Given
 */

/** @type {Given<any>} */
const object = { type: Object, required: true }

export const ASSET = /** @type {Given<Asset>} */ (object)
export const RECORD = /** @type {Given<AssetRecord>} */ (object)
export const CYCLE = /** @type {Given<Cycle>} */ (object)
export const LEVEL = /** @type {Given<Level>} */ (object)
