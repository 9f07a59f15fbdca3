import { holdsNothing } from '../holdings.js'
import { unwatchedStop } from '../unwatchedStop.js'
import { formatHeld } from './holdingsText.js'

/** @import { AssetRecord } from '../schema.js' */

export const STOP_REMEDIES = {
  waiting:
    'The price has passed your Stop, which is waiting for an entry. If you bought, record that entry. Or start a new cycle and arm it without the wait.',
  answered:
    'The Stop already has an answer. To have it watched again, start a new cycle with Keep prices and arm it.',
}

/**
 * As in "No Stop is watched · 0.5 ETH held", or an empty text.
 * @type {(record: AssetRecord, price: string | undefined) => string}
 */
export function noStopLine(record, price) {
  if (!unwatchedStop(record, price)) return ''
  const { asset } = record
  return `No Stop is watched · ${holdsNothing(asset) ? 'you followed an entry' : `${formatHeld(asset)} held`}`
}

/**
 * What to say before a change that would bring that line, or an empty text.
 * @type {(before: AssetRecord, after: AssetRecord, price: string | undefined) => string}
 */
export function noStopWarning(before, after, price) {
  const line = unwatchedStop(before, price) ? '' : noStopLine(after, price)
  return line && `After this: ${line}`
}
