import { useEventListener } from '@vueuse/core'

export function showFocusedField() {
  const { activeElement } = document
  if (activeElement?.matches('input, textarea')) activeElement.scrollIntoView({ block: 'nearest' })
}

/**
 * iOS lays its keyboard over the page. Fitting the page to what stays visible keeps the
 * main button above the keys, and the field in view.
 */
export function useKeyboardRoom() {
  const viewport = /** @type {VisualViewport} */ (visualViewport)
  useEventListener(viewport, ['resize', 'scroll'], ({ type }) => {
    // Pinching shrinks the visible part too, and must not move the page.
    const covered = viewport.scale === 1 && viewport.height < document.documentElement.clientHeight
    document.body.style.height = covered ? `${viewport.height}px` : ''
    document.body.style.top = covered ? `${viewport.offsetTop}px` : ''
    if (type === 'resize') showFocusedField()
  })
}
