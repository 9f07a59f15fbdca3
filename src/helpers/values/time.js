export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** A time dated further ahead of the device than this is not believed. */
export const CLOCKS_DIFFER_MS = 5 * MINUTE
/** A quote can be late and a clock a little off. A difference past this means a wrong clock. */
export const WRONG_CLOCK_MS = 15 * MINUTE

/**
 * A time as it is stored. Such strings sort as their times do.
 * @param {number} time
 */
export const isoOf = (time) => new Date(time).toISOString()

/**
 * What is left of a wait. A clock that was set back further than the wait ends it.
 * @type {(since: number, ms: number, now: number) => number}
 */
export const timeLeft = (since, ms, now) => Math.max(0, ms - Math.abs(now - since))

/** @param {number} value */
const pad = (value) => (value < 10 ? `0${value}` : `${value}`)

/**
 * An ISO time on the device's clock, with its offset: 2027-03-01T00:30:00+01:00.
 * @param {string | number} time
 * @param {string} [gap] Stands before the clock and the offset, for a person to read.
 */
export function localTime(time, gap = '') {
  const date = new Date(time)
  const offset = -date.getTimezoneOffset()
  const size = Math.abs(offset)
  const day = `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
  const clock = `${pad(date.getHours())}:${pad(date.getMinutes())}:${pad(date.getSeconds())}`
  const zone = `${offset < 0 ? '-' : '+'}${pad(Math.floor(size / 60))}:${pad(size % 60)}`
  return `${day}${gap || 'T'}${clock}${gap}${zone}`
}

/** @param {string | number} time */
export const localDay = (time) => localTime(time).slice(0, 10)

/**
 * When a calendar day begins on the device. Days are not all 24 hours long.
 * @param {string} day As 2027-03-01.
 */
export function startOfDay(day, daysLater = 0) {
  const date = new Date(`${day}T12:00`)
  date.setDate(date.getDate() + daysLater)
  return date.setHours(0)
}

/**
 * Reads "2027-01-05 14:03:01" in a named time zone. NaN if either is not real.
 * @type {(text: unknown, timeZone: unknown) => number}
 */
export function parseZonedTime(text, timeZone) {
  if (typeof text !== 'string' || typeof timeZone !== 'string') return NaN
  const iso = `${text.replace(' ', 'T')}.000Z`
  const wall = Date.parse(iso)
  // Date.parse rolls 30 February over into March.
  if (new Date(wall).toJSON() !== iso) return NaN
  if (timeZone === 'UTC') return wall
  try {
    return wall - offsetAt(wall - offsetAt(wall, timeZone), timeZone)
  } catch {
    return NaN
  }
}

/** @type {(time: number, timeZone: string) => number} */
function offsetAt(time, timeZone) {
  const named = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' }).format(time)
  const offset = named.split('GMT')[1] || 'Z'
  return -Date.parse(`1970-01-01T00:00${offset}`)
}
