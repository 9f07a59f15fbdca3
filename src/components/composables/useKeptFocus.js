import { useEventListener, useMutationObserver } from '@vueuse/core'

/**
 * When an action removes its own control, the focus moves to the nearest thing around it that is
 * left. It would otherwise fall to the page, and a keyboard or screen reader would start over.
 */
export function useKeptFocus() {
  /** The last focused control with its ancestors, in a sheet and on the screen under it. */
  const trails = { sheet: /** @type {Element[]} */ ([]), screen: /** @type {Element[]} */ ([]) }
  /** @type {Element | null} */
  let focused = null

  useEventListener('focusin', (event) => {
    focused = /** @type {Element} */ (event.target)
    const sheet = focused.closest('ion-modal')
    const trail = []
    for (let part = focused; part.parentElement && part !== sheet; part = part.parentElement) {
      trail.push(part)
    }
    trails[sheet ? 'sheet' : 'screen'] = trail
  })

  useMutationObserver(
    document.body,
    () => {
      if (!focused || focused.isConnected) return
      focused = null
      if (document.activeElement !== document.body) return
      const nearest = [...trails.sheet, ...trails.screen].find((part) => part.isConnected)
      if (!(nearest instanceof HTMLElement)) return
      if (nearest.tabIndex < 0) nearest.tabIndex = -1
      nearest.focus({ preventScroll: true })
    },
    { childList: true, subtree: true },
  )
}
