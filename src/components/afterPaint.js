/**
 * Resolves once the browser has painted what is on the page now.
 * @returns {Promise<void>}
 */
export const afterPaint = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)))
