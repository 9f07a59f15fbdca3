import { defineStore } from 'pinia'
import { shallowRef } from 'vue'
import { chart, coinGecko } from '../helpers/edge/coinGecko.js'
import { joinSeries } from '../helpers/market/away/picture.js'
import { cleanPoints } from '../helpers/market/away/replies.js'
import { useFeed } from './feed.js'

/** @import { Asset } from '../helpers/journal/schema.js' */
/** @import { Asked, Series } from '../helpers/market/away/picture.js' */

/** The charts that the check and the picture have fetched. They stay in memory. */
export const useCharts = defineStore('charts', () => {
  const feed = useFeed()
  /** By asset id. */
  const series = shallowRef(/** @type {Record<string, Series>} */ ({}))

  /**
   * @param {Asset} asset
   * @param {Asked} asked
   * @param {string} livePrice
   */
  async function fetchChart(asset, asked, livePrice) {
    const reply = await feed.askCoinGecko(chart(asset, asked))
    if ('failure' in reply) return reply
    const points = cleanPoints(reply.found, Number(livePrice))
    series.value = {
      ...series.value,
      [asset.id]: joinSeries(series.value[asset.id], asked, points),
    }
    return { found: { points, source: coinGecko.name } }
  }

  return { series, fetchChart }
})
