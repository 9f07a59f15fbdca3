import { cyclesOf } from '../past.js'
import { DAY } from '../../values/time.js'

/** @import { AssetRecord, Settings } from '../schema.js' */

/**
 * Whether a decision has gone 30 days with no backup, and was made since the last dismissal.
 * @type {(records: AssetRecord[], settings: Settings, now: number) => boolean}
 */
export function backupIsDue(records, { lastBackupAt, reminderDismissedAt }, now) {
  const [, since] = [lastBackupAt ?? '', reminderDismissedAt ?? ''].sort()
  const until = new Date(now - 30 * DAY).toISOString()
  if (since >= until) return false
  return records.some((record) => {
    for (const { closedAt, decisions } of cyclesOf(record)) {
      if (closedAt && closedAt <= since) break
      if (decisions.some(({ recordedAt }) => recordedAt > since && recordedAt <= until)) return true
    }
    return false
  })
}
