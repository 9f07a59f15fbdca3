import { formatNearTime } from '../values/formatTime.js'
import { checkedTo, isDue } from './away.js'

/** @import { Cycle } from '../journal/schema.js' */
/** @import { Check } from './away.js' */

/**
 * @typedef {{ cycle: Cycle, check?: Check, hasHistory: boolean, warming: boolean, asking: boolean }} Facts
 *   There is a check only while the asset has a fresh price.
 */

/**
 * How an armed cycle's time away stands.
 * @type {(facts: Facts) => 'checked' | 'checking' | 'unchecked'}
 */
export function awayState({ cycle, check, hasHistory, warming, asking }) {
  if (!hasHistory) return 'unchecked'
  if (!check) return warming ? 'checking' : 'unchecked'
  if (!isDue({ cycle, check })) return 'checked'
  return asking && check.failures === 0 ? 'checking' : 'unchecked'
}

/** @type {(facts: Facts, now: number) => string} */
export function awayText(facts, now) {
  if (!facts.hasHistory) return 'Time away is not checked with Alpha Vantage.'
  const state = awayState(facts)
  if (state === 'checking') return 'Checking…'
  const reach = `Checked to ${formatNearTime(checkedTo(facts.cycle), now)}`
  const why = facts.check?.failures
    ? 'CoinGecko has sent no history for it yet'
    : 'the feed is not live'
  return state === 'checked' ? reach : `${reach}. The time since is not checked: ${why}.`
}

/**
 * The Dashboard's line about all the watched assets.
 * @param {ReturnType<typeof awayState>[]} states
 */
export function awaySummary(states) {
  if (states.length === 0) return ''
  if (states.includes('checking')) return 'Checking time away…'
  if (!states.includes('unchecked')) return 'Time away is checked'
  return states.includes('checked') ? 'Time away is not all checked' : 'Time away is not checked'
}
