import Big from 'big.js'

export const MAX_WHOLE_DIGITS = 15
export const PRICE_DECIMALS = 18
export const AMOUNT_DECIMALS = 8

/** Exact decimal arithmetic. Print with `toFixed()`, which never uses an exponent. */
export const Decimal = Big()
// Enough places to divide the smallest price by the largest and keep six digits.
Decimal.DP = 40

export const MIN_PRICE = Decimal(10).pow(-PRICE_DECIMALS)
export const MAX_PRICE = Decimal(10).pow(MAX_WHOLE_DIGITS).minus(1)

/**
 * Rounds half up to 2 decimals or 6 significant digits, whichever keeps more.
 * @param {Big.BigSource} price
 */
export function roundPrice(price) {
  const exact = Decimal(price)
  const places = Math.min(Math.max(2, 5 - exact.e), PRICE_DECIMALS)
  return exact.round(places, Decimal.roundHalfUp).toFixed()
}
