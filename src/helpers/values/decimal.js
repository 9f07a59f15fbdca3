import Big from 'big.js'

export const MAX_WHOLE_DIGITS = 15
export const PRICE_DECIMALS = 18
export const AMOUNT_DECIMALS = 8

/** Exact decimal arithmetic. Print with `toFixed()`, which never uses an exponent. */
export const Decimal = Big()
// Enough places to divide the smallest price by the largest and keep six digits.
Decimal.DP = 40

/** For a distance in %. Two cut-off places round to one as exactly as 40 do, and far sooner. */
export const Percent = Object.assign(Big(), { DP: 2, RM: Big.roundDown })

export const MIN_PRICE = Decimal(10).pow(-PRICE_DECIMALS)
export const MAX_PRICE = Decimal(10).pow(MAX_WHOLE_DIGITS).minus(1)

/** @param {Big} price */
const usualPlaces = (price) => Math.min(Math.max(2, 5 - price.e), PRICE_DECIMALS)

/**
 * Rounds half up to 2 decimals or 6 significant digits, whichever keeps more.
 * @param {Big.BigSource} price
 */
export const roundPrice = (price) => roundApart(price, [])

/**
 * Rounds as `roundPrice` does, but never onto or across one of the levels.
 * @type {(price: Big.BigSource, levels: { price: string }[]) => string}
 */
export function roundApart(price, levels) {
  const exact = Decimal(price)
  const limits = levels.map((level) => Decimal(level.price))
  for (let places = usualPlaces(exact); ; places++) {
    const rounded = exact.round(places, Decimal.roundHalfUp)
    if (limits.every((limit) => rounded.cmp(limit) === exact.cmp(limit))) return rounded.toFixed()
  }
}

/**
 * Rounds a computed price, within what a price field takes.
 * @param {Big} price
 */
export const boundPrice = (price) =>
  roundPrice(price.lt(MIN_PRICE) ? MIN_PRICE : price.gt(MAX_PRICE) ? MAX_PRICE : price)

/** @type {(a: Big.BigSource, b: Big.BigSource, times: number) => boolean} */
export const isTimesOff = (a, b, times) =>
  Decimal(a).times(times).lte(b) || Decimal(b).times(times).lte(a)

/**
 * The coins that some money buys, rounded down. Null if that is too little or too much for a field.
 * @type {(money: string, price: string) => string | null}
 */
export function coinsFor(money, price) {
  const coins = Decimal(money).div(price).round(AMOUNT_DECIMALS, Decimal.roundDown)
  return coins.gt(0) && coins.e < MAX_WHOLE_DIGITS ? coins.toFixed() : null
}
