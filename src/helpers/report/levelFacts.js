import { formatCoins, formatMarketPrice, formatPrice } from '../values/format.js'

/** @import { Asset, Decision, Level } from '../journal/schema.js' */

/**
 * What is known about a level and its decision, in order, as labels with their text.
 * @param {{ asset: Asset, level: Level, decision?: Decision }} subject
 * @param {(time: string) => string} formatTime
 */
export function levelFacts({ asset: { symbol, quoteCurrency }, level, decision }, formatTime) {
  const flag = level.flaggedBy
  const traded = decision?.amount && formatCoins(decision.amount, symbol)
  const paid = decision?.executedPrice && formatPrice(decision.executedPrice, quoteCurrency)
  const facts = [
    ['Planned', level.amount && formatCoins(level.amount, symbol)],
    ['Plan note', level.note],
    [
      'Flagged',
      flag &&
        `${formatMarketPrice(flag.price, quoteCurrency)} on ${flag.source}\n${formatTime(flag.providerTime)}`,
    ],
    ['Executed', traded && paid ? `${traded} at ${paid}` : (traded ?? paid)],
    ['Note', decision?.note],
    ['Recorded', decision && formatTime(decision.recordedAt)],
  ]
  return /** @type {[string, string][]} */ (facts.filter(([, text]) => text))
}
