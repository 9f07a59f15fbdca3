import { holdsNothing } from '../holdings.js'
import { hasUnwatchedStop } from '../unwatchedStop.js'
import { formatHeld } from './holdingsText.js'

/** @import { AssetRecord } from '../schema.js' */

/**
 * With no coins held, there are no holdings to correct.
 * @param {AssetRecord} record
 */
export const stopRemedy = ({ asset }) =>
  holdsNothing(asset)
    ? 'If you are still in the trade, arm a Stop below the price.'
    : 'Arm a Stop below the price or, if the coins are sold, correct your holdings.'

/**
 * As in "No Stop is watched · 0.5 ETH held", or an empty text.
 * @type {(record: AssetRecord, price: string | undefined) => string}
 */
export function noStopLine(record, price) {
  if (!hasUnwatchedStop(record, price)) return ''
  const { asset } = record
  return `No Stop is watched · ${holdsNothing(asset) ? 'you followed an entry' : `${formatHeld(asset)} held`}`
}

/**
 * What to say before a change that would bring that line, or an empty text.
 * @type {(before: AssetRecord, after: AssetRecord, price: string | undefined) => string}
 */
export function noStopWarning(before, after, price) {
  const line = hasUnwatchedStop(before, price) ? '' : noStopLine(after, price)
  return line && `After this: ${line}`
}
