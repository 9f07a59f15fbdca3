/**
 * The quote currencies, each with the signs that may stand beside a price in it, longest first.
 * @type {Record<string, string[]>}
 */
export const CURRENCY_SIGNS = {
  USD: ['US$', '$US', '$'],
  EUR: ['€'],
  GBP: ['£'],
  CHF: ['Fr.'],
  CAD: ['CA$', '$CA', 'C$', '$'],
  AUD: ['AU$', '$AU', 'A$', '$'],
  JPY: ['JP¥', '¥', '￥', '円'],
  INR: ['Rs.', 'Rs', '₹'],
}

export const CURRENCIES = Object.keys(CURRENCY_SIGNS)
