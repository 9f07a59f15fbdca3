import { formatCoins, formatMarketPrice, formatPrice } from '../../values/format.js'
import { OUTCOME_LABELS } from './labels.js'

/** @import { Asset, Decision, Flag, Level } from '../schema.js' */

/** @typedef {{ label: string, text: string, typed: boolean }} Fact `typed` is the user's own text. */

/**
 * What is known about a level and its decision, in order.
 * @param {{ asset: Asset, level: Level, decision?: Decision }} subject
 * @param {Record<'time' | 'day', (time: string) => string>} format
 */
export function levelFacts({ asset: { symbol, quoteCurrency }, level, decision }, format) {
  /** @type {Fact[]} */
  const facts = []
  /** @type {(label: string, text: string | null | undefined, typed?: boolean) => unknown} */
  const add = (label, text, typed = false) => text && facts.push({ label, text, typed })

  /** @param {Flag | null} flag */
  const seen = (flag) =>
    flag &&
    `${formatMarketPrice(flag.price, quoteCurrency, [level])} on ${flag.source}\n${format.time(flag.providerTime)}`

  /** @param {Pick<Decision, 'amount' | 'executedPrice'>} answer */
  function executed({ amount, executedPrice }) {
    const traded = amount && formatCoins(amount, symbol)
    const paid = executedPrice && formatPrice(executedPrice, quoteCurrency)
    return traded && paid ? `${traded} at ${paid}` : (traded ?? paid)
  }

  add('Planned', level.amount && formatCoins(level.amount, symbol))
  add('Plan note', level.note, true)
  add('While away', seen(level.reachedAway))
  add('Flagged', seen(level.flaggedBy))
  add('Executed', decision && executed(decision))
  add('Note', decision?.note, true)
  add('Recorded', decision && format.time(decision.recordedAt))
  for (const earlier of level.corrections.toReversed()) {
    const was = [
      format.day(earlier.correctedAt),
      `was ${OUTCOME_LABELS[earlier.outcome]}`,
      executed(earlier),
    ]
    add(earlier.takenBack ? 'Taken back' : 'Corrected', was.filter(Boolean).join(', '))
    add('Its note', earlier.note, true)
  }
  return facts
}
