import { formatNumber, isolate } from '../../values/format.js'
import { formatNearDay, formatNearTime, formatTimeOrDay } from '../../values/formatTime.js'
import { DAY, localDay, MINUTE, WRONG_CLOCK_MS } from '../../values/time.js'
import { checkedTime } from './check.js'

/** @import { AssetRecord, Hole } from '../../journal/schema.js' */
/** @import { Status } from '../feedStatus.js' */
/** @import { Check } from './check.js' */

/**
 * How far one asset is checked. Its check is over, goes on, or has stopped for a `cause`.
 * @typedef {{ symbol: string, upTo: number, holes: Hole[], isOver: boolean, cause: string }} AwayStatus
 */

export const NOT_WITH_ALPHA_VANTAGE = 'Time away is not checked with Alpha Vantage'
const NO_HISTORY = 'CoinGecko sent no history'
const FAILURES = { source: NO_HISTORY, device: 'the result could not be saved' }

/** @type {(facts: { record: AssetRecord, check?: Check, feed: Status }, now: number) => AwayStatus} */
export function awayStatus({ record, check, feed }, now) {
  const { asset, cycle } = record
  const status = { symbol: asset.symbol, upTo: checkedTime(cycle), holes: cycle.holes }
  const open = (cause = '') => ({ ...status, isOver: false, cause })

  if (status.upTo > now + WRONG_CLOCK_MS) return open('this device’s clock seems to be wrong')
  if (check && check.stage !== 'due') return { ...status, isOver: true, cause: '' }
  return open(obstacle(check, feed))
}

/**
 * Why no history is on its way, or an empty text.
 * @type {(check: Check | undefined, feed: Status) => string}
 */
export function obstacle(check, feed) {
  if (feed === 'offline') return 'this device is offline'
  if (feed === 'retrying') return 'the price feed is waiting to retry'
  if (!check) return feed === 'warming' ? '' : 'CoinGecko sent no price'
  return check.failures ? FAILURES[check.failures.of] : ''
}

/** @type {(holes: Hole[], now: number) => string} */
function holeText(holes, now) {
  const spans = holes.slice(0, 2).map(({ from, to }) => {
    if (Date.parse(to) - Date.parse(from) >= 2 * DAY) {
      return `${formatNearDay(from, now)} to ${formatNearDay(to, now)}`
    }
    // A time with no day would read as one on the day before it.
    const endsToday = localDay(to) === localDay(now) && localDay(from) !== localDay(now)
    return `${formatNearTime(from, now)} to ${formatNearTime(to, now)}${endsToday ? ' today' : ''}`
  })
  const more = holes.length > 2 ? `, and ${formatNumber(holes.length - 2)} more` : ''
  return `No prices for ${spans.join(' and ')}${more}`
}

/** @param {AwayStatus[]} some */
const named = (some) =>
  some.length > 2
    ? `${formatNumber(some.length)} assets`
    : some.map(({ symbol }) => isolate(symbol)).join(' and ')

/** @param {AwayStatus[]} some */
const oldest = (some) => Math.min(...some.map(({ upTo }) => upTo))

/**
 * What is said of assets whose checks are over, or have stopped.
 * @type {(all: AwayStatus[], now: number) => string}
 */
function settledText(all, now) {
  const stopped = all.filter(({ cause }) => cause)
  if (stopped.length > 0) {
    const which = stopped.length < all.length ? `${named(stopped)} not` : 'Not'
    const causes = [...new Set(stopped.map(({ cause }) => cause))].join(', and ')
    return `${which} checked since ${formatTimeOrDay(oldest(stopped), now)}: ${causes}`
  }
  const upTo = formatNearTime(oldest(all), now)
  const [first, ...others] = all.filter(({ holes }) => holes.length > 0)
  if (!first) return `Prices checked up to ${upTo}`
  const more = others.length > 0 ? `, and gaps for ${named(others)}` : ''
  const whose = all.length > 1 ? `${named([first])}: ` : ''
  return `${whose}${holeText(first.holes, now)}${more}. The rest is checked up to ${upTo}`
}

/** @param {AwayStatus} status */
export const isChecking = ({ isOver, cause }) => !isOver && !cause

/**
 * An asset's own line.
 * @type {(status: AwayStatus, waitMs: number, now: number) => string}
 */
export function awayText(status, waitMs, now) {
  if (!isChecking(status)) return settledText([status], now)
  const wait = ` CoinGecko’s request limit allows it in ${Math.ceil(waitMs / 1000)} s.`
  return `Checking prices since ${formatNearTime(status.upTo, now)}…${waitMs > 0 ? wait : ''}`
}

/**
 * The Dashboard's line about all the armed assets.
 * @type {(all: AwayStatus[], work: { waitMs: number, hasKey: boolean }, now: number) => string}
 */
export function awaySummary(all, { waitMs, hasKey }, now) {
  if (all.length === 0) return ''
  if (!all.some(isChecking)) return settledText(all, now)

  const checked = all.filter(({ isOver }) => isOver).length
  const progress = `Checked ${formatNumber(checked)} of ${formatNumber(all.length)}`
  const failed = all.filter(({ cause }) => cause === NO_HISTORY)
  if (failed.length > 0) return `${progress} · ${NO_HISTORY} for ${named(failed)}`
  if (waitMs === 0) return `${progress}…`
  const wait =
    waitMs < MINUTE ? `${Math.ceil(waitMs / 1000)} s` : `about ${Math.round(waitMs / MINUTE)} min`
  return `${progress} · ${wait}${hasKey ? '' : ', or at once with a free key'}`
}

/** @type {(cause: string, waitMs: number) => string} */
export function placeholderText(cause, waitMs) {
  if (cause) return `Price history could not be fetched: ${cause}.`
  return waitMs > 0
    ? `Price history follows in ${Math.ceil(waitMs / 1000)} s, when CoinGecko’s request limit allows.`
    : 'Loading price history…'
}
