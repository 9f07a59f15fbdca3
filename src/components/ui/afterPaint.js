/**
 * Resolves once the browser has painted what is on the page now.
 * @returns {Promise<void>}
 */
export const afterPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))

/** Ionic shows a new screen one frame after it is mounted. */
export const afterScreenPaint = () => afterPaint().then(afterPaint)
