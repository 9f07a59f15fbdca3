/** An action that a rule turned down. Its message is written for the user. */
export class Refusal extends Error {}

/**
 * Why an action failed, in words for the user.
 * @param {unknown} cause
 */
export function explain(cause) {
  if (cause instanceof Refusal) return cause.message
  if (cause instanceof Error && cause.name === 'QuotaExceededError') {
    return 'The storage on this device is full. Free some space and try again.'
  }
  return 'The device reported an error. Try again.'
}
