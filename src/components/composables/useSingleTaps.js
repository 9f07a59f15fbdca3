import { useEventListener } from '@vueuse/core'

const DOUBLE_TAP_MS = 350
const DOUBLE_TAP_PX = 24

/**
 * Drops the second half of a double tap on a button. It would act again, or land on
 * whatever the first half put under the finger, such as a confirmation.
 */
export function useSingleTaps() {
  /** @type {MouseEvent | null} */
  let first = null
  let byTouch = false

  /** @param {MouseEvent} click */
  const repeatsFirst = (click) =>
    first !== null &&
    // A mouse counts its own clicks, iOS does not count taps, and a key press has no count.
    click.detail > (byTouch ? 0 : 1) &&
    click.timeStamp - first.timeStamp < DOUBLE_TAP_MS &&
    Math.hypot(click.x - first.x, click.y - first.y) < DOUBLE_TAP_PX

  const early = { capture: true }
  useEventListener('pointerdown', (event) => (byTouch = event.pointerType === 'touch'), early)
  useEventListener(
    'click',
    (click) => {
      if (repeatsFirst(click)) {
        click.preventDefault()
        click.stopPropagation()
      } else if (click.isTrusted && click.target instanceof Element) {
        first = click.target.closest('button, a, ion-button') ? click : null
      }
    },
    early,
  )
}
