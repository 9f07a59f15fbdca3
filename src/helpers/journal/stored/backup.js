import * as v from 'valibot'
import { checksum } from '../../values/checksum.js'
import { findTwin } from '../asset.js'
import { requireSoundPast } from '../past.js'
import { Refusal } from '../refusal.js'
import { FORMAT, time } from '../schema.js'
import { decodeAsset } from './decode.js'

/** @import { AssetRecord } from '../schema.js' */

/** @typedef {{ createdAt: string, records: AssetRecord[], damaged: string[], isUnverified: boolean }} Backup */
/** @typedef {{ symbol: string, raw: unknown }} BackupItem An asset's record as it is stored. */

const KIND = 'crypto-trading-journal-backup'
const MAX_BYTES = 100_000_000
const REPORT = /^\s*("?asset"?[,;]|Crypto Trading Journal)/

const head = { createdAt: time, checksum: v.number(), records: v.array(v.any()) }
const contents = v.array(v.object({ symbol: v.string(), checksum: v.number() }))
const file = v.variant('format', [
  v.object({ format: v.literal(2), ...head }),
  v.object({ format: v.picklist([3, 4]), ...head, contents }),
])

/**
 * A checksum of the values alone, so that other spacing or another order of fields keeps it.
 * @type {(value: any, before?: number) => number}
 */
const fingerprint = (value, before) =>
  value && typeof value === 'object'
    ? Object.keys(value)
        .sort()
        .reduce((sum, key) => fingerprint(value[key], checksum(key, sum)), checksum('{', before))
    : checksum(`${value}`, checksum(typeof value, before))

/** @param {AssetRecord} record */
const contentOf = ({ asset, cycle, past }) =>
  fingerprint([
    [asset.coinId, asset.quoteCurrency, asset.holdings, past.checksum],
    [cycle.armedAt, cycle.waitForEntry, cycle.levels, cycle.decisions],
  ])

/**
 * Cached prices, kept typing, how far time away is checked and a changed ticker are no difference.
 * @type {(a: AssetRecord, b: AssetRecord) => boolean}
 */
export const isSameRecord = (a, b) => contentOf(a) === contentOf(b)

/** @param {{ size: number }} file */
export function requireBackupSize({ size }) {
  if (size > MAX_BYTES) throw new Refusal('A backup holds at most 100 MB, and this is larger.')
}

/**
 * Each asset has its own checksum, so that damage to one spares the others.
 * @type {(items: BackupItem[], createdAt: string) => string}
 */
export const writeBackup = (items, createdAt) =>
  JSON.stringify({
    kind: KIND,
    format: FORMAT,
    createdAt,
    checksum: fingerprint([createdAt, items.length]),
    contents: items.map(({ symbol, raw }) => ({ symbol, checksum: fingerprint(raw) })),
    records: items.map(({ raw }) => raw),
  })

export const damagedFile = () =>
  new Refusal('This backup is damaged or was edited. Try another copy of it.')

/** @param {string} text */
function parse(text) {
  try {
    return JSON.parse(text)
  } catch {
    if (!text.includes(KIND)) return null
    throw new Refusal('This backup is cut off or damaged. Try another copy.')
  }
}

/**
 * Checks a file as a whole, and lists its assets. One that was changed is listed with no record.
 * Format 2 has only one checksum: if that fails, `hasUnplacedDamage` is set.
 * @type {(text: string) => { createdAt: string, items: BackupItem[], hasUnplacedDamage: boolean }}
 */
export function openBackup(text) {
  if (REPORT.test(text)) throw new Refusal('This is a report. Only a backup can be restored.')
  const sent = parse(text)
  if (sent?.kind !== KIND) throw new Refusal('This file is not a backup of this app.')
  if (sent.format > FORMAT) {
    throw new Refusal('A newer version of the app made this backup. Update the app to restore it.')
  }
  if (!v.is(file, sent)) throw damagedFile()
  const { createdAt, records } = sent
  if (sent.format === 2) {
    const items = records.map((raw) => ({ symbol: `${raw?.asset?.symbol ?? 'An asset'}`, raw }))
    const hasUnplacedDamage = fingerprint([createdAt, records]) !== sent.checksum
    return { createdAt, items, hasUnplacedDamage }
  }
  if (fingerprint([createdAt, sent.contents.length]) !== sent.checksum) throw damagedFile()
  const whole = new Map(records.map((raw) => [fingerprint(raw), raw]))
  const items = sent.contents.map(({ symbol, checksum }) => ({
    symbol,
    raw: whole.get(checksum),
  }))
  return { createdAt, items, hasUnplacedDamage: false }
}

/**
 * A file can come from anywhere, so all of a record's history is checked too.
 * @type {(raw: unknown, earlier: AssetRecord[]) => AssetRecord | undefined}
 */
export function readRecord(raw, earlier) {
  const { record } = decodeAsset(raw)
  if (!record || findTwin(earlier, record.asset)) return
  try {
    requireSoundPast(record)
    return { ...record, notBackedUpSince: null }
  } catch {
    return undefined
  }
}
