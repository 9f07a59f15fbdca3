import { CURRENCY_SIGNS } from './currencies.js'
import { AMOUNT_DECIMALS, MAX_WHOLE_DIGITS, PRICE_DECIMALS } from './decimal.js'

/** @typedef {'price' | 'amount' | 'holdings' | 'percent'} NumberKind */

/**
 * @typedef {object} Reading
 * @property {string | null} value A plain decimal. Null when the text is empty or refused.
 * @property {string} [error] The cause of a refusal.
 * @property {string[]} [readings] Both meanings of an ambiguous text.
 */

const MAX_LENGTH = 100
const DIGIT = /\p{Nd}/u
const COULD_BE_GROUPED = /^0*[1-9]\d*[.,]\d{3,}$/
const THOUSANDS = /^[1-9]\d{0,2}[.,]000$/
// Price pages write 0.0000089 as 0.0₅89, with the number of zeros lowered.
const LOWERED_ZEROS = /(?<=[.,])0(?:([₀-₉]{1,2})|<sub>(\d{1,2})<\/sub>)(?=[1-9])/
// Groups of three, or India's groups of two before the last three.
const GROUPED = /^[1-9](?:\d{0,2}([., ])(?:\d{3}\1)*|\d?([., ])(?:\d{2}\2)+)\d{3}$/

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
  // A distance may carry a sign, which its level's kind has to agree with.
  const text = withoutUnit(
    normalize(kind === 'percent' ? typed.replace(/^\s*[-−–+]/, '') : typed),
    unit,
  )
  const stray = strayCharacter(text, unit)
  if (stray) return refuse(stray)
  const reading = readDigits(text, kind)
  if (!reading.value || !COULD_BE_GROUPED.test(text)) return reading

  // Nobody needs three zero decimals, so "85.000" may be a grouping on any device.
  if (text.includes(normalize(decimalMark)) && !THOUSANDS.test(text)) return reading
  const whole = readDigits(text.replace(/\D/, ''), kind).value
  if (!whole) return reading
  const readings = [whole, reading.value]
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
    .replace(/[٫．。｡]/g, '.')
    .replace(/，/g, ',')
    .replace(/[％٪﹪]/g, '%')
    .replace(LOWERED_ZEROS, (_, low, tagged) => '0'.repeat(tagged ?? low.normalize('NFKC')))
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
  // A ticker can be a number itself, and must not be cut from the one that is typed.
  const code = /^[\d., ]+$/.test(unit) ? [] : [unit]
  for (const sign of [...code, ...(CURRENCY_SIGNS[unit] ?? [])]) {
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
  const hasMark = last >= 0 && text.indexOf(text[last]) === last
  const before = hasMark ? text.slice(0, last) : text
  const after = hasMark ? text.slice(last + 1) : ''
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
