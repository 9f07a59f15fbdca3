/**
 * Spells any symbol in characters that every file system and file URL takes as they are.
 * @param {string} text
 */
export const toFileName = (text) =>
  text.replace(/[^a-zA-Z0-9-]/gu, (other) => `_${other.codePointAt(0)?.toString(16)}_`)

/** @param {string} name */
export const fromFileName = (name) =>
  name.replace(/_([\da-f]{1,5})_/g, (_, code) => String.fromCodePoint(parseInt(code, 16)))
