import { decimalMark, formatCoins, formatEditable, formatNumber, formatPrice } from './format.js'
import { parseNumber } from './parseNumber.js'

/** @import { NumberKind, Reading } from './parseNumber.js' */

/**
 * What stands in a form field, and what it means. Only typing parses, so an untouched
 * field keeps its stored value.
 * @typedef {Reading & { text: string }} Field
 */

const MAX_NOTE = 2000

/** @type {(value?: string | null) => Field} */
export const numberField = (value = null) => ({ value, text: value ? formatEditable(value) : '' })

/** @type {(text: string, kind: NumberKind, unit: string) => Field} */
export const typedNumber = (text, kind, unit) => ({
  text,
  ...parseNumber(text, { kind, unit, decimalMark: decimalMark() }),
})

/**
 * The number as it was read, grouped and with its unit.
 * @type {(field: Field, kind: NumberKind, unit: string) => string}
 */
export function echoOf({ value }, kind, unit) {
  if (!value) return ''
  return kind === 'price' ? formatPrice(value, unit) : formatCoins(value, unit)
}

/** @type {(text?: string | null) => Field} */
export function noteField(text) {
  text ??= ''
  const length = [...text].length
  if (length <= MAX_NOTE) return { text, value: text.trim() ? text : null }
  const error = `A note takes ${formatNumber(MAX_NOTE)} characters. This has ${formatNumber(length)}.`
  return { text, value: null, error }
}
