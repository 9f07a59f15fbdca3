import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { echoOf, noteField, numberField } from '../../src/helpers/values/field.js'
import { parseNumber } from '../../src/helpers/values/parseNumber.js'

const PRICE = { kind: 'price', unit: 'USD' }
const HOLDINGS = { kind: 'holdings', unit: 'BTC' }

describe.each(['.', ','])('on a device whose decimal mark is "%s"', (decimalMark) => {
  const read = (text, field = PRICE) => parseNumber(text, { ...field, decimalMark })
  const otherMark = decimalMark === '.' ? ',' : '.'

  test.each([
    ['0.5', '0.5'],
    ['0,5', '0.5'],
    ['.5', '0.5'],
    [',5', '0.5'],
    [' 0.5 ', '0.5'],
    ['5.', '5'],
    ['007', '7'],
    ['3,450.50', '3450.5'],
    ['3.450,50', '3450.5'],
    ['3 450,50', '3450.5'],
    ['3\u202f450,50', '3450.5'],
    ['3’450.50', '3450.5'],
    ['85 000', '85000'],
    ['2,00,00,000', '20000000'],
    ['1,20,000', '120000'],
    ['12,34,567.89', '1234567.89'],
    ['1.200.000.000', '1200000000'],
    ['1,200,000,000', '1200000000'],
    ['1,234.567', '1234.567'],
    ['0,250', '0.25'],
    ['0。25', '0.25'],
    ['0.0₅89', '0.0000089'],
    ['0,0₁₀5', '0.00000000005'],
    ['$0.0<sub>5</sub>89', '0.0000089'],
    ['0.000 008 9', '0.0000089'],
    ['$3450.50', '3450.5'],
    ['US$ 3,450.50', '3450.5'],
    ['$3450.50 usd', '3450.5'],
    ['\u200e٣٬٤٥٠٫٥', '3450.5'],
    ['３４５０．５', '3450.5'],
    ['३४५०.५', '3450.5'],
    ['0.000000000000000001', '0.000000000000000001'],
    ['999999999999999', '999999999999999'],
    ['', null],
  ])('reads %j as %s', (text, value) => expect(read(text)).toEqual({ value }))

  test('keeps holdings digit for digit, and takes 0 and the coin’s symbol', () => {
    expect(read('1200000000.12345678', HOLDINGS).value).toBe('1200000000.12345678')
    expect(read('0', HOLDINGS).value).toBe('0')
    expect(read('0.5 btc', HOLDINGS).value).toBe('0.5')
    expect(read('42', { ...HOLDINGS, unit: '4' }).value).toBe('42')
  })

  test('reads three decimals after the device’s own mark', () => {
    expect(read(`2${decimalMark}125`)).toEqual({ value: '2.125' })
    expect(read(`1234${decimalMark}567`)).toEqual({ value: '1234.567' })
  })

  test.each([
    [`2${otherMark}125`, ['2125', '2.125']],
    [`250${otherMark}0000`, ['2500000', '250']],
    [`300000${otherMark}000`, ['300000000', '300000']],
    [`1234${otherMark}567`, ['1234567', '1234.567']],
    ['85.000', ['85000', '85']],
    ['85,000', ['85000', '85']],
    ['$85,000', ['85000', '85']],
  ])('offers both readings of %s and takes neither', (text, readings) => {
    expect(read(text)).toMatchObject({ value: null, readings })
  })

  test.each([
    ['-1', /negative/, PRICE],
    ['12abc', /“abc” is not part of a number/, PRICE],
    ['50k', /“k”/, PRICE],
    ['5₅89', /“₅”/, PRICE],
    ['10²', /“²”/, PRICE],
    ['200,00,000', /separators/, PRICE],
    ['1,2,3', /separators/, PRICE],
    ['1.234,567.8', /separators/, PRICE],
    ['1 5', /separators/, PRICE],
    ['.', /no digits/, PRICE],
    ['8.9e-7', /exponent/, PRICE],
    ['0', /more than 0/, PRICE],
    ['€3450.50', /in USD/, PRICE],
    ['$3450.50', /in EUR/, { kind: 'price', unit: 'EUR' }],
    ['$3450.50', /in BTC/, HOLDINGS],
    ['0.123456789', /8 decimals/, HOLDINGS],
    ['0.123456789', /8 decimals/, { kind: 'amount', unit: 'BTC' }],
    ['0.0000000000000000001', /18 decimals/, PRICE],
    ['1000000000000000', /15 digits/, PRICE],
  ])('refuses %s and names the cause', (text, cause, field) => {
    expect(read(text, field)).toEqual({ value: null, error: expect.stringMatching(cause) })
  })

  test.each(['５％', '٥٪', '5 %'])('reads %s as a distance of 5', (text) => {
    expect(read(text, { kind: 'percent', unit: '%' })).toEqual({ value: '5' })
  })

  test('refuses a huge paste by its limit', () => {
    expect(read('9'.repeat(1e6)).error).toMatch(/15 digits/)
  })

  test('any text gives a plain decimal with its digits, or a refusal', () => {
    const numberLike = fc.string({ unit: fc.constantFrom(..."0001259.,, '$-e"), maxLength: 14 })
    const significant = (text) => text.replace(/\D/g, '').replace(/^0+|0+$/g, '')
    const property = fc.property(fc.oneof(numberLike, fc.string({ unit: 'binary' })), (text) => {
      const { value, error } = read(text)
      if (value === null) return void expect(Boolean(error)).toBe(text.trim() !== '')
      expect(value).toMatch(/^(0|[1-9]\d*)(\.\d*[1-9])?$/)
      if (/^[ -~]*$/.test(text)) expect(significant(value)).toBe(significant(text))
    })
    fc.assert(property, { seed: 1, numRuns: 3000 })
  })

  test('a number in any locale’s format reads back, or is among the offered readings', () => {
    const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'bn-BD']
    const formats = locales.map((tag) => new Intl.NumberFormat(tag, { maximumFractionDigits: 18 }))
    const decimal = fc.stringMatching(/^[1-9]\d{0,14}(\.\d{0,17}[1-9])?$/)
    const property = fc.property(decimal, fc.constantFrom(...formats), (number, format) => {
      const text = format.format(number)
      // The device's own mark settles "2,125", so another locale's grouping is not recoverable.
      fc.pre(!/^\d{4,6}$/.test(number) || !text.includes(decimalMark))
      const { value, readings = [value] } = read(text)
      expect(readings).toContain(number)
    })
    fc.assert(property, { seed: 2, numRuns: 2000 })
  })
})

test('a prefilled field has no grouping and already holds its value', () => {
  expect(numberField('85000')).toEqual({ text: '85000', value: '85000' })
})

test('a note takes 2,000 characters, and a longer one is kept but refused', () => {
  expect(noteField('🙂'.repeat(2000)).error).toBeUndefined()
  const text = 'a'.repeat(2001)
  expect(noteField(text)).toEqual({ text, value: null, error: expect.stringMatching(/2.000/) })
})

test('a number is echoed as it was read, grouped and with its unit', () => {
  expect(echoOf(numberField('750.5'), 'amount', 'PEPE')).toBe('750.5 PEPE')
  expect(echoOf(numberField('250000000'), 'amount', 'PEPE')).toBe('250,000,000 PEPE')
})
