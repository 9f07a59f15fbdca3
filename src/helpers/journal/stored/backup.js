import * as v from 'valibot'
import { findTwin } from '../asset.js'
import { decodeAsset } from './decode.js'
import { cyclesOf, NO_PAST, withCycles } from '../past.js'
import { Refusal } from '../refusal.js'
import { FORMAT, time } from '../schema.js'
import { checksum } from '../../values/checksum.js'

/** @import { AssetRecord } from '../schema.js' */

/** @typedef {{ createdAt: string, records: AssetRecord[] }} Backup */

const KIND = 'crypto-trading-journal-backup'
const MAX_BYTES = 100_000_000
const REPORT = /^\s*("?asset"?[,;]|Crypto Trading Journal)/

const file = v.object({
  format: v.pipe(v.number(), v.minValue(2)),
  createdAt: time,
  checksum: v.number(),
  records: v.array(v.unknown()),
})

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

/** @param {{ size: number }} file */
export function requireBackupSize({ size }) {
  if (size > MAX_BYTES) throw new Refusal('A backup holds at most 100 MB, and this is larger.')
}

/** @type {(records: AssetRecord[], createdAt: string) => string} */
export function writeBackup(records, createdAt) {
  const sum = fingerprint([createdAt, records])
  return JSON.stringify({ kind: KIND, format: FORMAT, createdAt, checksum: sum, records })
}

const damaged = () => new Refusal('This backup is damaged or was edited. Try another copy of it.')

/** @param {string} text */
function parse(text) {
  try {
    return JSON.parse(text)
  } catch {
    if (text.includes(KIND))
      throw new Refusal('This backup is cut off or damaged. Try another copy.')
    return null
  }
}

/**
 * Checks a file as a whole. Each of its records then goes through `readRecord`.
 * @param {string} text
 */
export function openBackup(text) {
  if (REPORT.test(text)) throw new Refusal('This is a report. Only a backup can be restored.')
  const sent = parse(text)
  if (sent?.kind !== KIND) throw new Refusal('This file is not a backup of this app in UTF-8 JSON.')
  if (sent.format > FORMAT) {
    throw new Refusal('A newer version of the app made this backup. Update the app to restore it.')
  }
  if (!v.is(file, sent) || fingerprint([sent.createdAt, sent.records]) !== sent.checksum) {
    throw damaged()
  }
  return sent
}

/**
 * A file can come from anywhere, so its history must also unpack and pack to the same again.
 * @type {(raw: unknown, earlier: AssetRecord[]) => AssetRecord}
 */
export function readRecord(raw, earlier) {
  const { record } = decodeAsset(raw)
  if (!record || findTwin(earlier, record.asset) || !repacks(record)) throw damaged()
  return record
}

/** @param {AssetRecord} record */
function repacks(record) {
  if (!/^(\n|$)/.test(record.past.packed)) return false
  try {
    const past = withCycles(NO_PAST, [...cyclesOf(record)].slice(1).reverse())
    return fingerprint(past) === fingerprint(record.past)
  } catch {
    return false
  }
}

/**
 * Whether two records hold the same journal. Revisions and cached prices aside.
 * @type {(a: AssetRecord, b: AssetRecord) => boolean}
 */
export function holdSame(a, b) {
  /** @param {AssetRecord} record */
  const content = ({ asset, cycle, past }) =>
    fingerprint([asset, { ...cycle, checkedTo: null }, past.checksum])
  return content(a) === content(b)
}
