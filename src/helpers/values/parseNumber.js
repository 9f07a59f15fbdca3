import { CURRENCY_SIGNS } from './currencies.js'
import { AMOUNT_DECIMALS, MAX_WHOLE_DIGITS, PRICE_DECIMALS } from './decimal.js'

/** @typedef {'price' | 'amount' | 'holdings'} NumberKind */

/**
 * @typedef {object} Reading
 * @property {string | null} value A plain decimal. Null when the text is empty or refused.
 * @property {string} [error] The cause of a refusal.
 * @property {string[]} [readings] Both meanings of an ambiguous text.
 */

const MAX_LENGTH = 100
const DIGIT = /\p{Nd}/u
const COULD_BE_GROUPED = /^[1-9]\d{0,2}[.,]\d{3}$/
// Groups of three, or India's groups of two before the last three.
const GROUPED = /^[1-9]\d{0,2}([., ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/

/** @type {(error: string) => Reading} */
const refuse = (error) => ({ value: null, error })

/**
 * Reads a number as people type or paste it, in any locale's grouping.
 * @param {string} typed
 * @param {{ kind: NumberKind, unit: string, decimalMark: string }} field
 * @returns {Reading}
 */
export function parseNumber(typed, { kind, unit, decimalMark }) {
  if (typed.trim() === '') return { value: null }
  if (typed.trim().length > MAX_LENGTH) return refuse(limits(kind))
  const text = withoutUnit(normalize(typed), unit)
  const stray = strayCharacter(text, unit)
  if (stray) return refuse(stray)
  const reading = readDigits(text, kind)
  if (!COULD_BE_GROUPED.test(text)) return reading

  // Nobody needs three zero decimals, so "85.000" may be a grouping on any device.
  if (text.includes(normalize(decimalMark)) && !text.endsWith('000')) return reading
  const readings = [text.replace(/\D/, ''), /** @type {string} */ (reading.value)]
  return { ...refuse(`“${text}” can be read in two ways. Tap the one you mean.`), readings }
}

/**
 * Turns every script's digits and marks into ASCII, and other group marks into a space.
 * @param {string} text
 */
const normalize = (text) =>
  text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Nd}/gu, asciiDigit)
    .replace(/[٫．]/g, '.')
    .replace(/，/g, ',')
    .replace(/[\s'’ʼ٬]+/g, ' ')
    .trim()

/**
 * Unicode keeps each script's digits in a run from 0 to 9.
 * @param {string} digit
 */
function asciiDigit(digit) {
  const code = Number(digit.codePointAt(0))
  let before = 0
  while (DIGIT.test(String.fromCodePoint(code - before - 1))) before++
  return String(before % 10)
}

/** @type {(text: string, unit: string) => string} */
function withoutUnit(text, unit) {
  for (const sign of [unit, ...(CURRENCY_SIGNS[unit] ?? [])]) {
    const isSign = (/** @type {string} */ part) => part.toUpperCase() === sign.toUpperCase()
    if (isSign(text.slice(0, sign.length))) text = text.slice(sign.length).trim()
    else if (isSign(text.slice(-sign.length))) text = text.slice(0, -sign.length).trim()
  }
  return text
}

/** @type {(text: string, unit: string) => string | undefined} */
function strayCharacter(text, unit) {
  if (/^[-−–]/.test(text)) return 'This cannot be negative.'
  if (/\p{Sc}/u.test(text)) return `This field is in ${unit}. Remove the currency sign.`
  if (/\de[-+]?\d/i.test(text)) return 'Write the number in full, without an exponent.'
  const stray = text.match(/[^\d., ]+/u)
  if (stray) return `“${stray[0]}” is not part of a number. Use digits and one decimal mark.`
  if (!/\d/.test(text)) return 'This has no digits.'
}

/** @type {(text: string, kind: NumberKind) => Reading} */
function readDigits(text, kind) {
  // The last dot or comma is the decimal mark, unless the same mark came before it.
  const last = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','))
  const hreadings = last >= 0 && text.indexOf(text[last]) === last
  const before = hreadings ? text.slice(0, last) : text
  const after = hreadings ? text.slice(last + 1) : ''
  if ((/\D/.test(before) && !GROUPED.test(before)) || !/^(\d{3} )*\d*$/.test(after)) {
    return refuse('The separators are out of place. Use one decimal mark, and groups of three.')
  }

  const whole = before.replace(/\D/g, '').replace(/^0+/, '') || '0'
  const decimals = after.replace(/ /g, '').replace(/0+$/, '')
  if (whole.length > MAX_WHOLE_DIGITS || decimals.length > maxDecimals(kind)) {
    return refuse(limits(kind))
  }
  const value = decimals ? `${whole}.${decimals}` : whole
  return value === '0' && kind !== 'holdings' ? refuse('This must be more than 0.') : { value }
}

/** @param {NumberKind} kind */
const maxDecimals = (kind) => (kind === 'price' ? PRICE_DECIMALS : AMOUNT_DECIMALS)

/** @param {NumberKind} kind */
const limits = (kind) =>
  `Use at most ${maxDecimals(kind)} decimals and ${MAX_WHOLE_DIGITS} digits before the mark.`
