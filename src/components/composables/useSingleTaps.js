import { useEventListener } from '@vueuse/core'

const DOUBLE_TAP = { ms: 350, px: 24 }
const GUARDED_SPOT = { ms: 800, px: 44 }

/** @type {MouseEvent | null} The last tap on a button. */
let first = null
let guardedAt = -Infinity

/** The last tap put something that cannot be undone under the finger, so its spot takes no early one. */
export const guardTappedSpot = () => void (guardedAt = performance.now())

/**
 * Drops the second half of a double tap on a button. It would act again, or land on
 * whatever the first half put under the finger, such as a confirmation.
 */
export function useSingleTaps() {
  let byTouch = false

  /** @param {MouseEvent} click */
  function isRepeat({ detail, timeStamp, x, y }) {
    // A key press has no count of clicks.
    if (!first || detail === 0) return false
    const distance = Math.hypot(x - first.x, y - first.y)
    /** @type {(since: number, limit: typeof DOUBLE_TAP) => boolean} */
    const isWithin = (since, { ms, px }) => timeStamp - since < ms && distance < px
    // A mouse counts its own clicks, but iOS does not count taps.
    const isDoubleTap = (byTouch || detail > 1) && isWithin(first.timeStamp, DOUBLE_TAP)
    const isGuarded = first.timeStamp <= guardedAt
    return isDoubleTap || (isGuarded && isWithin(guardedAt, GUARDED_SPOT))
  }

  const early = { capture: true }
  useEventListener('pointerdown', (event) => (byTouch = event.pointerType === 'touch'), early)
  useEventListener(
    'click',
    (click) => {
      if (isRepeat(click)) {
        click.preventDefault()
        click.stopPropagation()
      } else if (click.isTrusted && click.target instanceof Element) {
        first = click.target.closest('button, a, ion-button') ? click : null
      }
    },
    early,
  )
}
