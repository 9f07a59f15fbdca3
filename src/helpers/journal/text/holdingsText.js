import { formatCoins, formatNumber } from '../../values/format.js'
import { excessOf, heldOf } from '../holdings.js'

/** @import { Asset } from '../schema.js' */

/** @param {Asset} asset */
export const formatHeld = (asset) => formatCoins(heldOf(asset), asset.symbol)

/** @param {Asset} asset */
export function formatExcess(asset) {
  const excess = excessOf(asset)
  return excess ? `Recorded sales exceed your holdings by ${formatCoins(excess, asset.symbol)}` : ''
}

/**
 * As in "0.1 → 0.3 BTC", and why where that is not the plain sum. Empty if nothing changes.
 * @type {(before: Asset, after: Asset) => string}
 */
export function formatHoldingsChange(before, after) {
  if (before === after) return ''
  const change = `${formatNumber(heldOf(before))} → ${formatHeld(after)}`
  const [was, is] = [before, after].map(excessOf)
  if (is) return `${change}. Sales then exceed holdings by ${formatCoins(is, after.symbol)}`
  if (!was) return change
  return `${change}, since ${formatCoins(was, after.symbol)} of it is already recorded as sold`
}
