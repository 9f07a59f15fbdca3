import { decimalMark, formatEditable, formatNumber } from './format.js'
import { parseNumber } from './parseNumber.js'

/** @import { PlannedLevel } from '../journal/level.js' */
/** @import { NumberKind, Reading } from './parseNumber.js' */

/**
 * What stands in a form field, and what it means. Only typing parses, so an untouched
 * field keeps its stored value.
 * @typedef {Reading & { text: string }} Entry
 */

const MAX_NOTE = 2000

/** @type {(value?: string | null) => Entry} */
export const numberEntry = (value = null) => ({ value, text: value ? formatEditable(value) : '' })

/** @type {(text: string, kind: NumberKind, unit: string) => Entry} */
export const typedNumber = (text, kind, unit) => ({
  text,
  ...parseNumber(text, { kind, unit, decimalMark: decimalMark() }),
})

/** @type {(text?: string | null) => Entry} */
export function noteEntry(text) {
  text ??= ''
  const length = [...text].length
  if (length <= MAX_NOTE) return { text, value: text.trim() ? text : null }
  const error = `A note takes ${formatNumber(MAX_NOTE)} characters. This has ${formatNumber(length)}.`
  return { text, value: null, error }
}

/** @typedef {{ side: PlannedLevel['side'], price: Entry, amount: Entry, note: Entry }} LevelEntry */

/** @type {(level?: PlannedLevel) => LevelEntry} */
export const levelEntry = (level) => ({
  side: level?.side ?? 'buy',
  price: numberEntry(level?.price),
  amount: numberEntry(level?.amount),
  note: noteEntry(level?.note),
})

/** @type {(entry: LevelEntry) => PlannedLevel} */
export const enteredLevel = ({ side, price, amount, note }) => ({
  side,
  price: price.value ?? '',
  amount: amount.value,
  note: note.value,
})
