export const PHONE = { viewport: { width: 390, height: 844 }, isMobile: true, hasTouch: true }

/** Ionic picks its iOS mode from this. */
export const IPHONE_AGENT =
  'Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Mobile/15E148'
