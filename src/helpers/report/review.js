import { KINDS, kindOf, reachedAt } from '../journal/level.js'
import { cyclesOf } from '../journal/past.js'
import { pool } from '../journal/score.js'
import { REASON_LABELS } from '../journal/text/labels.js'
import { formatMonth } from '../values/formatTime.js'
import { rowOf } from './report.js'

/** @import { Kind } from '../journal/level.js' */
/** @import { AssetRecord } from '../journal/schema.js' */
/** @import { Tally } from '../journal/score.js' */
/** @import { Row } from './report.js' */

/** @type {<Key>(tallies: Map<Key, Tally>, key: Key, more: Tally) => void} */
function add(tallies, key, { followed, decided }) {
  const tally = tallies.get(key)
  if (!tally) return void tallies.set(key, { followed, decided })
  tally.followed += followed
  tally.decided += decided
}

/**
 * A decision belongs to the day on which its level was first reached, unless it was recorded sooner.
 * @param {Row} row
 */
export function dateOf({ level, decision: { recordedAt } }) {
  const reached = reachedAt(level)
  return reached && reached < recordedAt ? reached : recordedAt
}

/** @param {string} time */
const noonOf = (time) => new Date(time).setHours(12, 0, 0, 0)

/**
 * Every Followed and Missed, in open and replaced cycles too. Months and misses run from the newest,
 * and assets and reasons from the most misses.
 * @param {AssetRecord[]} records
 */
export function review(records) {
  const byDay = /** @type {Map<number, Tally>} */ (new Map())
  const byKind = /** @type {Map<Kind, Tally>} */ (new Map())
  const byAsset = /** @type {Map<string, Tally>} */ (new Map())
  /** @type {Row[]} */
  const missed = []

  for (const record of records) {
    for (const cycle of cyclesOf(record)) {
      for (const decision of cycle.decisions) {
        if (decision.outcome === 'did_not_apply') continue
        const row = rowOf(record.asset, cycle, decision)
        const one = { followed: Number(decision.outcome === 'followed'), decided: 1 }
        add(byDay, noonOf(dateOf(row)), one)
        add(byKind, kindOf(row.level), one)
        add(byAsset, record.asset.symbol, one)
        if (!one.followed) missed.push(row)
      }
    }
  }

  // Days are grouped by their month's name, since the device's calendar may not be the Gregorian.
  const byMonth = /** @type {Map<string, Tally>} */ (new Map())
  for (const [day, tally] of [...byDay].sort(([a], [b]) => b - a)) {
    add(byMonth, formatMonth(day), tally)
  }
  const reasons = Object.keys(REASON_LABELS).map(
    (reason) => /** @type {keyof typeof REASON_LABELS} */ (reason),
  )
  const misses = (/** @type {Tally} */ { followed, decided }) => decided - followed
  return {
    total: pool([...byAsset.values()]),
    months: [...byMonth].map(([label, tally]) => ({ label, ...tally })),
    kinds: /** @type {Kind[]} */ (Object.keys(KINDS)).flatMap((kind) => {
      const tally = byKind.get(kind)
      return tally ? { kind, ...tally } : []
    }),
    assets: [...byAsset]
      .map(([symbol, tally]) => ({ symbol, ...tally }))
      .sort((a, b) => misses(b) - misses(a)),
    reasons: [...reasons, null]
      .map((reason) => ({
        reason,
        count: missed.filter(({ decision }) => decision.reason === reason).length,
      }))
      .filter(({ count }) => count > 0)
      .sort((a, b) => Number(!a.reason) - Number(!b.reason) || b.count - a.count),
    missed: missed.sort((a, b) => (dateOf(a) < dateOf(b) ? 1 : -1)),
  }
}
