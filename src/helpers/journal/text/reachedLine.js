import { formatCount, isolate } from '../../values/format.js'
import { formatBriefly } from './labels.js'

/** @import { Asset, Level } from '../schema.js' */

/**
 * As in "SOL reached its Stop $135". Several levels or assets are counted.
 * @param {{ asset: Asset, levels: Level[] }[]} reached
 */
export function reachedLine(reached) {
  if (reached.length === 0) return ''
  if (reached.length > 1) return `${formatCount(reached.length, 'asset')} reached a level`
  const [{ asset, levels }] = reached
  const what =
    levels.length > 1
      ? formatCount(levels.length, 'level')
      : `its ${formatBriefly(levels[0], asset.quoteCurrency)}`
  return `${isolate(asset.symbol)} reached ${what}`
}
