const LOWERED = '₀₁₂₃₄₅₆₇₈₉'

/**
 * A page's "0.0<sub>5</sub>89" would be pasted as 0.0589, so its lowered digits are kept lowered.
 * @param {ClipboardEvent} event
 */
export function pasteNumber(event) {
  const html = event.clipboardData?.getData('text/html') ?? ''
  if (!/<sub[\s>]/i.test(html)) return
  // Only text is wanted, and the page's policy would report a pasted style or picture.
  const marked = html.replace(/<(?!\/?sub[\s>])[^>]*>/gi, '').replace(/<sub\s[^>]*>/gi, '<sub>')
  const { body } = new DOMParser().parseFromString(marked, 'text/html')
  for (const sub of body.querySelectorAll('sub')) {
    sub.textContent = sub.textContent.replace(/\d/g, (digit) => LOWERED[Number(digit)])
  }
  event.preventDefault()
  const input = /** @type {HTMLInputElement} */ (event.target)
  input.setRangeText(
    body.textContent.trim(),
    input.selectionStart ?? 0,
    input.selectionEnd ?? 0,
    'end',
  )
  input.dispatchEvent(new Event('input', { bubbles: true }))
}
