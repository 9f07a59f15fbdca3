import { scoreOf } from '../journal/score.js'
import { formatTally, KIND_NAMES, REASON_LABELS } from '../journal/text/labels.js'
import { formatNumber, isolate } from '../values/format.js'

/** @import { Tally } from '../journal/score.js' */

/** @type {(label: string, tally: Tally) => { label: string, text: string, percent: number | null }} */
const bar = (label, tally) => ({ label, text: formatTally(tally), percent: scoreOf(tally) })

/** @param {ReturnType<typeof import('./review.js').review>} counts */
export const reviewBars = ({ months, kinds, assets, reasons }) => ({
  months: months.map((month) => bar(month.label, month)),
  kinds: kinds.map((kind) => bar(KIND_NAMES[kind.kind], kind)),
  assets: assets.map((asset) => bar(isolate(asset.symbol), asset)),
  reasons: reasons.map(({ reason, count }) => ({
    label: reason ? REASON_LABELS[reason] : 'No reason given',
    text: formatNumber(count),
  })),
})

/**
 * What Review counts, if that is more than the ring does.
 * @type {(total: Tally, ring: Tally) => string}
 */
export const reviewScope = (total, ring) =>
  total.decided > ring.decided
    ? `In all, ${formatNumber(total.followed)} of ${formatNumber(total.decided)}. The ring counts completed cycles only.`
    : ''
