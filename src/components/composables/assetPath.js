/** @type {(symbol: string, screen?: 'plan' | 'history') => string} */
export const assetPath = (symbol, screen) =>
  `/asset/${encodeURIComponent(symbol)}${screen ? `/${screen}` : ''}`
