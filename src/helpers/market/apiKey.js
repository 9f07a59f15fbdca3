/**
 * Why a key cannot be saved for a source, or an empty text.
 * @type {(key: string, source: { name: string, needsKey: boolean }) => string}
 */
export function keyError(key, { name, needsKey }) {
  if (!key) return needsKey ? `${name} needs a key.` : ''
  return /^[!-~]{1,200}$/.test(key) ? '' : 'A key is one word of up to 200 plain characters.'
}
