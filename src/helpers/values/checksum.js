/**
 * FNV-1a over a text's UTF-16 units. It finds damage, not forgery. Passing the checksum of
 * the text before this one gives the checksum of both.
 * @param {string} text
 */
export function checksum(text, before = 0x811c9dc5 | 0) {
  let hash = before
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193)
  return hash
}
