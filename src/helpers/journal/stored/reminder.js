import { DAY } from '../../values/time.js'
import { cyclesOf } from '../past.js'

/** @import { AssetRecord, Settings } from '../schema.js' */

/**
 * Whether a plan or a decision has gone 30 days with no backup. A dismissal lasts 30 days too.
 * @type {(records: AssetRecord[], settings: Settings, now: number) => boolean}
 */
export function backupIsDue(records, { lastBackupAt, reminderDismissedAt }, now) {
  const since = lastBackupAt ?? ''
  const until = new Date(now - 30 * DAY).toISOString()
  if (since >= until || (reminderDismissedAt ?? '') > until) return false
  const isOverdue = (/** @type {string | null} */ time) => time && time > since && time <= until
  return records.some((record) => {
    for (const { createdAt, armedAt, closedAt, levels, decisions } of cyclesOf(record)) {
      const times = [record.changedAt, createdAt, armedAt, ...decisions.map((d) => d.recordedAt)]
      if (levels.length > 0 && times.some(isOverdue)) return true
      if (closedAt && closedAt <= since) break
    }
    return false
  })
}
