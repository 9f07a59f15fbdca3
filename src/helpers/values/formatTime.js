import { cached, formatNumber, isolate } from './format.js'
import { DAY, localDay, MINUTE } from './time.js'

/**
 * A formatter keeps the time zone that it was built in, while a device can move to another.
 * So these are built in UTC, and given the time on the device's clock.
 * @param {Intl.DateTimeFormatOptions} options
 */
function onDeviceClock(options) {
  const formatter = cached(
    () => new Intl.DateTimeFormat(undefined, { ...options, timeZone: 'UTC' }),
  )
  return (/** @type {string | number} */ time) => {
    const date = new Date(time)
    return isolate(formatter().format(date.getTime() - date.getTimezoneOffset() * MINUTE))
  }
}

export const formatTime = onDeviceClock({ dateStyle: 'medium', timeStyle: 'short' })
const formatDay = onDeviceClock({ dateStyle: 'medium' })
export const formatMonth = onDeviceClock({ year: 'numeric', month: 'short' })
const dayOfYear = onDeviceClock({ month: 'short', day: 'numeric' })
const clock = onDeviceClock({ timeStyle: 'short' })

/**
 * A day, without its year if that is this one.
 * @type {(time: string | number, now: number) => string}
 */
export const formatNearDay = (time, now) =>
  new Date(time).getFullYear() === new Date(now).getFullYear() ? dayOfYear(time) : formatDay(time)

/**
 * A time, without its day if that is today.
 * @type {(time: string | number, now: number) => string}
 */
export const formatNearTime = (time, now) =>
  localDay(time) === localDay(now) ? clock(time) : `${formatNearDay(time, now)}, ${clock(time)}`

/**
 * A time within the last day, or else only its day.
 * @type {(time: string | number, now: number) => string}
 */
export const formatTimeOrDay = (time, now) =>
  (now - new Date(time).getTime() > DAY ? formatNearDay : formatNearTime)(time, now)

/** @type {(time: string, now: number) => string} */
export function formatAge(time, now) {
  const minutes = Math.trunc((now - Date.parse(time)) / MINUTE)
  if (minutes < 0) return 'ahead of this device’s clock'
  if (minutes < 1) return 'under 1 min ago'
  if (minutes < 60) return `${minutes} min ago`
  const hours = Math.floor(minutes / 60)
  return hours < 48 ? `${hours} h ago` : `${formatNumber(Math.floor(hours / 24))} days ago`
}
