/**
 * Wraps a computation so that an equal result is the same object, and redraws nothing.
 * @template T
 * @param {() => T} compute
 * @returns {(before: any) => T}
 */
export const keepIfSame = (compute) => (before) => {
  const after = compute()
  return before && JSON.stringify(before) === JSON.stringify(after) ? before : after
}
