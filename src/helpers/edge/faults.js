import { Refusal } from '../journal/refusal.js'

/** A failure of the device's storage or share sheet, as against one of the app. */
export class DeviceFault extends Error {
  /** @param {any} cause */
  constructor(cause) {
    super(
      cause?.name === 'QuotaExceededError'
        ? 'The storage on this device is full. Free some space and try again.'
        : 'The device reported an error. Try again.',
    )
    this.name = cause?.name
  }
}

/** @type {(cause: unknown) => never} */
export function blameDevice(cause) {
  throw new DeviceFault(cause)
}

/**
 * Logs an error's kind and where it arose. Its message can quote a note or a key.
 * @param {unknown} cause
 */
export function logUnexpected(cause) {
  if (cause instanceof Refusal || cause instanceof DeviceFault) return
  const { name, message, stack = '' } = cause instanceof Error ? cause : new Error()
  const places = stack.replace(`${name}: ${message}`, '').match(/[\w.-]+\.js:\d+:\d+/g) ?? []
  console.error(`Unexpected ${name} at ${places.join(' < ')}`)
}

/**
 * Why an action failed, in words for the user.
 * @param {unknown} cause
 */
export function explain(cause) {
  if (cause instanceof Refusal || cause instanceof DeviceFault) return cause.message
  logUnexpected(cause)
  return 'Something went wrong in the app. Try again.'
}
