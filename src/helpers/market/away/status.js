import { gapsOf, unreadFrom } from '../../journal/gaps.js'
import { formatNumber, isolate } from '../../values/format.js'
import { formatNearDay, formatNearTime } from '../../values/formatTime.js'
import { CLOCKS_DIFFER_MS, DAY, localDay, MINUTE } from '../../values/time.js'
import { isBehind } from './check.js'

/** @import { AssetRecord, Cycle } from '../../journal/schema.js' */
/** @import { Status } from '../feedStatus.js' */
/** @import { Subject } from './check.js' */

/**
 * How far one armed asset is checked.
 * @typedef {object} AwayStatus
 * @property {'checked' | 'checking' | 'unchecked'} state
 * @property {string} symbol
 * @property {number} upTo
 * @property {boolean} isLive Fresh prices have come without a break since then.
 * @property {string} problem What is not checked, and why.
 */

export const NO_HISTORY = 'Time away is not checked with Alpha Vantage.'

/** @type {(cycle: Cycle, now: number) => string} */
function holeText(cycle, now) {
  const spans = gapsOf(cycle, 'noPrices').map(({ from, to }) => {
    if (Date.parse(to) - Date.parse(from) >= 2 * DAY) {
      return `${formatNearDay(from, now)} to ${formatNearDay(to, now)}`
    }
    // A time with no day would read as one on the day before it.
    const endsToday = localDay(to) === localDay(now) && localDay(from) !== localDay(now)
    return `${formatNearTime(from, now)} to ${formatNearTime(to, now)}${endsToday ? ' today' : ''}`
  })
  const more = spans.length > 2 ? `, and ${formatNumber(spans.length - 2)} more` : ''
  return spans.length > 0 ? `No prices for ${spans.slice(0, 2).join(' and ')}${more}.` : ''
}

/**
 * @param {{ record: AssetRecord, subject?: Subject, feed: Status }} facts
 * @param {number} now
 * @returns {AwayStatus}
 */
export function awayStatus({ record: { asset, cycle }, subject, feed }, now) {
  const upTo = unreadFrom(cycle)
  /** @type {(state: AwayStatus['state'], problem?: string) => AwayStatus} */
  const status = (state, problem = '') => ({
    state,
    symbol: asset.symbol,
    upTo,
    isLive: feed === 'live',
    problem,
  })
  /** @param {string} cause */
  const stopped = (cause) =>
    status('unchecked', `Not checked since ${formatNearTime(upTo, now)}: ${cause}.`)

  if (upTo > now + CLOCKS_DIFFER_MS) {
    return status('unchecked', 'Time away is not checked: this device’s clock seems to be wrong.')
  }
  if (subject && !isBehind(subject)) {
    const holes = holeText(cycle, now)
    return status(holes ? 'unchecked' : 'checked', holes)
  }
  if (feed === 'offline') return stopped('this device is offline')
  if (feed === 'retrying') return stopped('the price feed is waiting to retry')
  if (subject?.check?.failures) return stopped('CoinGecko has sent no history for it yet')
  return subject || feed === 'warming' ? status('checking') : stopped('it has no current price')
}

/** @type {(status: AwayStatus, now: number) => string} */
function checkedText({ upTo, isLive }, now) {
  const since = isLive && now - upTo > 10 * MINUTE ? ', and live since' : ''
  return `Prices checked up to ${formatNearTime(Math.min(upTo, now), now)}${since}`
}

/** @param {number} ms */
const formatWait = (ms) =>
  ms < MINUTE ? `${Math.ceil(ms / 1000)} s` : `about ${Math.round(ms / MINUTE)} min`

/**
 * An asset's own line.
 * @type {(status: AwayStatus, waitMs: number, now: number) => string}
 */
export function awayText(status, waitMs, now) {
  const { state, upTo, problem } = status
  if (state !== 'checking') return problem || checkedText(status, now)
  const wait = ` CoinGecko’s request limit allows it in ${Math.ceil(waitMs / 1000)} s.`
  return `Checking prices since ${formatNearTime(upTo, now)}…${waitMs > 0 ? wait : ''}`
}

/**
 * The Dashboard's line about all the watched assets.
 * @type {(all: AwayStatus[], work: { waitMs: number, hasKey: boolean }, now: number) => string}
 */
export function awaySummary(all, { waitMs, hasKey }, now) {
  if (all.length === 0) return ''
  const checked = all.filter(({ state }) => state === 'checked').length
  const [oldest] = all.toSorted((a, b) => a.upTo - b.upTo)
  if (checked === all.length) return checkedText(oldest, now)

  const progress = `Checked ${formatNumber(checked)} of ${formatNumber(all.length)}`
  if (all.some(({ state }) => state === 'checking')) {
    if (waitMs === 0) return `${progress}…`
    return `${progress} · ${formatWait(waitMs)}${hasKey ? '' : ', or at once with a free key'}`
  }
  const unchecked = all.filter(({ problem }) => problem).sort((a, b) => a.upTo - b.upTo)
  const [{ symbol, problem }] = unchecked
  if (all.length === 1) return problem
  return `${progress} · ${isolate(symbol)}${unchecked.length > 1 ? ' and others' : ''}: ${problem}`
}
