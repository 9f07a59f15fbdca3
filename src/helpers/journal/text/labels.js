import { distance, isPending, isReached, kindOf, reachedAt } from '../level.js'
import { scoreOf, tallyDecisions } from '../score.js'
import { WILD_TIMES } from '../../market/quote.js'
import { certainPrice } from '../sighting.js'
import { Decimal, isTimesOff } from '../../values/decimal.js'
import { formatCoins, formatNumber, formatPrice, isolate } from '../../values/format.js'

/** @import { Kind, PlannedLevel } from '../level.js' */
/** @import { Asset, Cycle, Level, Mark } from '../schema.js' */

/** @type {Record<Kind, string>} */
export const KIND_NAMES = { buy: 'Buy', sell: 'Sell', stop: 'Stop', breakout: 'Breakout' }

/** @type {Record<Kind, string>} */
export const KIND_LABELS = {
  buy: 'Buy at or below',
  sell: 'Sell at or above',
  stop: 'Stop: sell at or below',
  breakout: 'Breakout: buy at or above',
}

export const OUTCOME_LABELS = {
  followed: 'Followed',
  missed: 'Missed',
  did_not_apply: 'Did not apply',
}

const OUTCOME_HINTS = {
  followed: 'You did what the level said.',
  missed: 'You did not do what the level said.',
  did_not_apply:
    'The price never came, or another trade made it unnecessary. It counts in no score.',
}

/** @type {(outcome: keyof typeof OUTCOME_HINTS | '', level: Level) => string} */
export function outcomeHint(outcome, level) {
  if (reachedAt(level) || (outcome && outcome !== 'missed')) {
    return outcome ? OUTCOME_HINTS[outcome] : 'Did you do what the level said?'
  }
  return 'Traded early, such as a panic sale or chasing the price? That is Missed.'
}

export const REASON_LABELS = {
  not_seen: "Didn't see it",
  hesitated: 'Hesitated',
  acted_early: 'Acted early',
  acted_late: 'Acted late',
  changed_mind: 'Changed my mind',
}

/** @type {Record<Level['status'] | Cycle['state'], string>} */
export const STATUS_LABELS = {
  pending: 'Pending',
  waiting: 'Waiting for entry',
  away: 'Reached while away',
  attention: 'Needs attention',
  ...OUTCOME_LABELS,
  draft: 'Draft',
  armed: 'Armed',
  completed: 'Completed',
  replaced: 'Replaced',
}

/** @param {Pick<Asset, 'name' | 'symbol'>} coin */
export const formatCoin = ({ name, symbol }) => `${isolate(name)} (${isolate(symbol)})`

/** @type {(level: PlannedLevel, currency: string) => string} */
export const formatLevel = (level, currency) =>
  `${KIND_LABELS[kindOf(level)]} ${formatPrice(level.price, currency)}`

/** @type {(level: PlannedLevel, currency: string) => string} */
export const formatBriefly = (level, currency) =>
  `${KIND_NAMES[kindOf(level)]} ${formatPrice(level.price, currency)}`

/** @type {(levels: PlannedLevel[], currency: string) => string} */
export const formatNames = (levels, currency) =>
  levels.map((level) => formatBriefly(level, currency)).join(', ')

/**
 * A level's amount as it was planned: in coins, or in money with the coins that it buys.
 * @type {(level: Pick<Level, 'amount' | 'value'>, asset: Asset) => string}
 */
export function formatAmount({ amount, value }, { symbol, quoteCurrency }) {
  const coins = amount ? formatCoins(amount, symbol) : ''
  return value ? `${formatPrice(value, quoteCurrency)}${coins && ` = ${coins}`}` : coins
}

/**
 * The same for a narrow place, with four digits of the coins that money buys.
 * @type {typeof formatAmount}
 */
export function formatAmountBriefly({ amount, value }, asset) {
  const rounded =
    value &&
    amount &&
    Decimal(amount)
      .prec(Math.max(4, Decimal(amount).e + 1))
      .toFixed()
  const text = formatAmount({ amount: rounded || amount, value }, asset)
  return rounded && rounded !== amount ? text.replace('=', '≈') : text
}

/** @type {(levelPrice: string, price: string) => string} */
function formatPercent(levelPrice, price) {
  const percent = distance(levelPrice, price)
  return `${percent.eq(0) ? `under ${formatNumber(0.1)}` : formatNumber(percent.toFixed())}%`
}

/**
 * How far one price is from another, as in "7.6% below".
 * @type {(price: string, from: string) => string}
 */
export const formatPercentOff = (price, from) =>
  `${formatPercent(price, from)} ${Decimal(price).lt(from) ? 'below' : 'above'}`

/**
 * How far a level is from the price while planning.
 * @type {(levelPrice: string, price: string) => string}
 */
export const formatDistance = (levelPrice, price) =>
  Decimal(levelPrice).eq(price) ? 'at the price' : formatPercentOff(levelPrice, price)

/**
 * A level's distance as its cycle tells it: "7.6% to go" once armed, and none once reached.
 * @type {(level: Level, state: Cycle['state'], price: string) => string}
 */
export function formatWayToGo(level, state, price) {
  if (state === 'draft') return formatDistance(level.price, price)
  if (!isPending(level) || isReached(level, price)) return ''
  return `${formatPercent(level.price, price)} to go`
}

/**
 * The figure is rounded up, so that it is always true.
 * @type {(closest: Mark, level: Level) => string}
 */
export function formatWithin(closest, level) {
  const left = certainPrice(level, closest).minus(level.price).abs()
  const percent = left.times(100).div(level.price).round(1, Decimal.roundUp)
  return `Came within ${formatNumber(percent.toFixed())}%`
}

/** @type {(cycle: Cycle, level: Level) => string} */
export function unitHint({ anchorPrice }, { reachedAway, flaggedBy }) {
  const mark = reachedAway ?? flaggedBy
  return mark && anchorPrice && isTimesOff(mark.price, anchorPrice, WILD_TIMES)
    ? `The price is ${WILD_TIMES} times or more off the one at arming. The coin may have changed its unit.`
    : ''
}

/** @param {import('../score.js').Tally} tally */
export const formatTally = ({ followed, decided }) =>
  `${formatNumber(followed)} of ${formatNumber(decided)} followed`

/**
 * What a cycle's decisions score once it is completed.
 * @param {Cycle} cycle
 */
export function formatScore({ decisions }) {
  const tally = tallyDecisions(decisions)
  return tally.decided > 0 ? `Score ${scoreOf(tally)}% · ${formatTally(tally)}` : 'Nothing to score'
}

/**
 * A level's last answer before this one, if it was another.
 * @param {Level} level
 */
export function formatEarlier({ status, corrections }) {
  const earlier = corrections.findLast(({ outcome }) => outcome !== status)
  return earlier ? `was ${OUTCOME_LABELS[earlier.outcome]}` : ''
}
