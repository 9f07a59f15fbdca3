import { coinsFor, Decimal } from '../../values/decimal.js'
import {
  formatCoins,
  formatMarketPrice,
  formatNumber,
  formatPrice,
  isolate,
} from '../../values/format.js'
import { reachedAt } from '../level.js'
import {
  formatAmount,
  formatPercentOff,
  formatWithin,
  OUTCOME_LABELS,
  REASON_LABELS,
} from './labels.js'

/** @import { Asset, Decision, Level, Mark } from '../schema.js' */

/**
 * One line about a level. `isNote` is the user's own text.
 * @typedef {{ label: string, text: string, isNote?: boolean }} Fact
 */
/** @typedef {{ asset: Asset, level: Level, decision?: Decision }} LevelInFull */
/** @typedef {Record<'time' | 'day', (time: string) => string>} Format */
/** @typedef {Pick<Decision, 'amount' | 'executedPrice'>} Trade */

/** @type {(label: string, text: string | null | undefined | false, isNote?: boolean) => Fact[]} */
const fact = (label, text, isNote) => (text ? [{ label, text, isNote }] : [])

/** @type {(trade: Trade, asset: Asset) => string | null} */
function formatTrade({ amount, executedPrice }, { symbol, quoteCurrency }) {
  const traded = amount && formatCoins(amount, symbol)
  const paid = executedPrice && formatPrice(executedPrice, quoteCurrency)
  return traded && paid ? `${traded} at ${paid}` : (traded ?? paid)
}

/**
 * How a trade differs from its level, as in "14.3% below the level · 1 of 10 SOL". Empty if it
 * does not.
 * @type {(trade: Trade, level: Level, symbol: string) => string}
 */
export function formatGap({ amount, executedPrice }, level, symbol) {
  const parts = []
  if (executedPrice && executedPrice !== level.price) {
    parts.push(`${formatPercentOff(executedPrice, level.price)} the level`)
  }
  // The planned money buys other coins at another price, and is still as planned.
  const planned = level.value && executedPrice ? coinsFor(level.value, executedPrice) : level.amount
  if (amount && planned && amount !== planned && amount !== level.amount) {
    parts.push(
      Decimal(amount).lt(planned)
        ? `${formatNumber(amount)} of ${formatCoins(planned, symbol)}`
        : `${formatCoins(amount, symbol)}, planned ${formatNumber(planned)}`,
    )
  }
  return parts.join(' · ')
}

/** @type {(mark: Mark, level: Level, currency: string) => string} */
function formatMarkPrice({ price, fromRange }, level, currency) {
  if (!fromRange) return formatMarketPrice(price, currency, [level])
  return `24-hour ${level.trigger === 'below' ? 'low' : 'high'} ${formatPrice(price, currency)}`
}

/** @type {(mark: Mark, full: LevelInFull, time: Format['time'], joint?: string) => string} */
const formatMark = (mark, { asset, level }, time, joint = '\n') =>
  `${formatMarkPrice(mark, level, asset.quoteCurrency)} on ${mark.source}${joint}` +
  `${mark.fromRange ? 'up to ' : ''}${time(mark.providerTime)}`

/**
 * What reached a level, as one fact: the price, source and time, and history's if that was sooner.
 * @type {(full: LevelInFull, time: Format['time']) => string}
 */
export function formatReached(full, time) {
  const { asset, level } = full
  const { flaggedBy, reachedAway: first } = level
  const mark = flaggedBy ?? first
  if (!mark) return ''
  const text = formatMark(mark, full, time, ', ')
  if (!first || first === mark || first.fromRange) return text
  return `${text};\nfirst reached at ${formatMarkPrice(first, level, asset.quoteCurrency)}, ${time(first.providerTime)}`
}

/**
 * As in "Came within 0.2%: $1.245, 3:10 AM".
 * @type {(closest: Mark, level: Level, currency: string, time: (time: string) => string) => string}
 */
export function formatClosest(closest, level, currency, time) {
  const when = `${closest.fromRange ? ' up to' : ','} ${time(closest.providerTime)}`
  return `${formatWithin(closest, level)}: ${formatMarkPrice(closest, level, currency)}${when}`
}

/** @type {(full: LevelInFull) => Fact[]} */
export const noteFacts = ({ level }) => fact('Plan note', level.note, true)

/** @type {(full: LevelInFull, format: Format) => Fact[]} */
const reachedFact = (full, { time }) => fact('Reached', formatReached(full, time))

/**
 * A report gives each mark a line of its own.
 * @type {typeof reachedFact}
 */
export function markFacts(full, format) {
  const { reachedAway, flaggedBy } = full.level
  return [
    ...fact('While away', reachedAway && formatMark(reachedAway, full, format.time)),
    ...fact('Flagged', flaggedBy && formatMark(flaggedBy, full, format.time)),
  ]
}

/** @type {(full: LevelInFull, format: Format) => Fact[]} */
function decisionFacts({ asset, level, decision }, format) {
  if (!decision) return []
  return [
    ...fact('Reason', decision.reason && REASON_LABELS[decision.reason]),
    ...fact('Executed', formatTrade(decision, asset)),
    ...fact('Gap', formatGap(decision, level, asset.symbol)),
    ...fact('Note', decision.note, true),
    ...fact('Recorded', format.time(decision.recordedAt)),
  ]
}

/** @type {(full: LevelInFull, format: Format) => Fact[]} */
export const correctionFacts = ({ asset, level }, format) =>
  level.corrections.toReversed().flatMap((earlier) => {
    const was = [
      format.day(earlier.correctedAt),
      `was ${OUTCOME_LABELS[earlier.outcome]}`,
      earlier.reason && REASON_LABELS[earlier.reason],
      formatTrade(earlier, asset),
    ]
    return [
      ...fact(earlier.takenBack ? 'Taken back' : 'Corrected', was.filter(Boolean).join(', ')),
      ...fact('Its note', earlier.note, true),
    ]
  })

/**
 * All that is known about a level and its decision, in order.
 * @type {(full: LevelInFull, format: Format, marks?: typeof reachedFact) => Fact[]}
 */
export const levelFacts = (full, format, marks = reachedFact) => [
  ...fact('Planned', formatAmount(full.level, full.asset)),
  ...noteFacts(full),
  ...marks(full, format),
  ...decisionFacts(full, format),
  ...correctionFacts(full, format),
]

/** @param {unknown[]} parts */
const joined = (parts) => parts.filter(Boolean).join(' · ')

/**
 * A decision in short. What it lacks is empty.
 * @type {(full: LevelInFull) => Record<'reason' | 'trade' | 'note' | 'planNote', string>}
 */
export const briefly = ({ asset, level, decision }) => ({
  reason: decision?.reason ? REASON_LABELS[decision.reason] : '',
  trade: joined(
    decision ? [formatTrade(decision, asset), formatGap(decision, level, asset.symbol)] : [],
  ),
  note: decision?.note ?? '',
  planNote: level.note ? `Plan note: ${isolate(level.note)}` : '',
})

/**
 * The one line that stands for a level's detail on the ladder. Empty if there is nothing to say.
 * @type {(full: LevelInFull, format: Format) => string}
 */
export function briefLine(full, format) {
  const { reason, trade, note, planNote } = briefly(full)
  const [correction] = correctionFacts(full, format)
  const reached = full.decision && reachedAt(full.level)
  return (
    joined([reason, trade, isolate(note)]) ||
    joined([correction && `${correction.label} ${correction.text}`, planNote]) ||
    (reached ? `Reached ${format.day(reached)}` : '')
  )
}
