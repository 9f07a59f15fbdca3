import { formatMarketPrice } from '../../values/format.js'

/** @import { Way } from '../cycle.js' */
/** @import { AssetRecord, Cycle } from '../schema.js' */

/**
 * What a cycle lacks to move with the price, or an empty text.
 * @type {(cycle: Cycle, freshPrice: string | null) => string}
 */
export const missingToMove = ({ anchorPrice }, freshPrice) =>
  [!anchorPrice && 'no anchor price (the price at arming)', !freshPrice && 'no fresh price']
    .filter(Boolean)
    .join(' and ')

/** @type {(record: AssetRecord, freshPrice: string | null, way: Way) => string} */
export function wayText({ asset, cycle }, freshPrice, way) {
  const missing = missingToMove(cycle, freshPrice)
  const [from, to] = [cycle.anchorPrice, freshPrice].map(
    (price) => price && formatMarketPrice(price, asset.quoteCurrency),
  )
  if (way === 'keep') return `Each level keeps its price.${to ? ` The market is at ${to}.` : ''}`
  if (way === 'move') {
    return missing
      ? `The levels cannot move, because there is ${missing}.`
      : `Re-centred from ${from} to ${to}. Each level keeps its distance in %.`
  }
  return missing
    ? `The levels are copied unchanged, because there is ${missing}.`
    : 'The levels are copied unchanged. A fresh price has come, so you can also move them.'
}
