import { DAY, timeLeft } from '../../values/time.js'

/** @import { AssetRecord, Settings } from '../schema.js' */

/**
 * Whether a change has gone 30 days with no backup. A dismissal lasts 30 days too. A time that far
 * ahead came from a wrong clock, and holds nothing back.
 * @type {(records: AssetRecord[], settings: Settings, now: number) => boolean}
 */
export function backupIsDue(records, { lastBackupAt, reminderDismissedAt }, now) {
  const isRecent = (/** @type {string | null} */ time) =>
    time !== null && timeLeft(Date.parse(time), 30 * DAY, now) > 0
  if (isRecent(lastBackupAt) || isRecent(reminderDismissedAt)) return false
  return records.some(({ notBackedUpSince: since }) => since !== null && !isRecent(since))
}
