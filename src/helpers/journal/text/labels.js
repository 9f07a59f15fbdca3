import { distance, isPending, isReached, kindOf } from '../level.js'
import { scoreOf, tallyDecisions } from '../score.js'
import { Decimal } from '../../values/decimal.js'
import { formatNumber, formatPrice, isolate } from '../../values/format.js'

/** @import { Kind, PlannedLevel } from '../level.js' */
/** @import { Asset, Cycle, Level } from '../schema.js' */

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

/** @type {Record<Level['status'] | Cycle['state'], string>} */
export const STATUS_LABELS = {
  pending: 'Pending',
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

/** @type {(levelPrice: string, price: string) => string} */
function formatGap(levelPrice, price) {
  const percent = distance(levelPrice, price)
  return `${percent.eq(0) ? `under ${formatNumber(0.1)}` : formatNumber(percent.toFixed())}%`
}

/**
 * How far a level is from the price while planning, as in "7.6% below".
 * @type {(levelPrice: string, price: string) => string}
 */
export function formatDistance(levelPrice, price) {
  const side = Decimal(levelPrice).cmp(price)
  return side ? `${formatGap(levelPrice, price)} ${side < 0 ? 'below' : 'above'}` : 'at the price'
}

/**
 * A level's distance as its cycle tells it: "7.6% to go" once armed, and none once reached.
 * @type {(level: Level, state: Cycle['state'], price: string) => string}
 */
export function formatWayToGo(level, state, price) {
  if (state === 'draft') return formatDistance(level.price, price)
  if (!isPending(level) || isReached(level, price)) return ''
  return `${formatGap(level.price, price)} to go`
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
