/**
 * A field's text as of this keystroke. v-model would wait for an Android keyboard to finish
 * its word, leaving a search or a confirmation behind.
 * @param {Event} event
 */
export const typedText = (event) => /** @type {HTMLInputElement} */ (event.target).value
