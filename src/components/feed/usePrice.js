import { computed } from 'vue'
import { keepIfSame } from '../../helpers/values/same.js'
import { useFeed } from '../../stores/feed.js'

/**
 * An asset's price as it is shown. It follows the clock, but redraws only when its text changes.
 * @param {() => import('../../helpers/journal/schema.js').Asset} asset
 */
export function usePrice(asset) {
  const feed = useFeed()
  return computed(keepIfSame(() => feed.priceOf(asset())))
}
