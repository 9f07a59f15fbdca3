import { afterPaint } from '../ui/afterPaint.js'
import { backIsTaken, mayLeave } from './backStack.js'

/** @import { Router, RouterHistory } from 'vue-router' */

/** Ionic reports no arrival for a screen that it finds already shown. */
const LONGEST_TRANSITION_MS = 1000

/**
 * Keeps the screen and the address in step. Ionic's outlet loses its place when one transition
 * starts inside another, and the router loses its own when Back is pressed while it asks about
 * unsaved edits. So the router is told of the browser's moves only between transitions, as one
 * move from the screen that shows, and only once that screen may be left.
 * @param {() => RouterHistory} createHistory
 */
export function steadyNavigation(createHistory) {
  // Safari's swipe back slides the screen itself. This listens first, before the router can act.
  let browserSlid = false
  addEventListener('popstate', (move) => (browserSlid = move.hasUAVisualTransition))
  const browser = createHistory()
  /** @type {Set<Function>} */
  const listeners = new Set()
  const position = () => Number(browser.state.position)
  let shown = { position: position(), location: browser.location }
  let transition = Promise.resolve()
  let arrive = () => {}
  let waiting = false
  /** The move that was undone in order to ask about it. */
  let undone = 0

  browser.listen(async () => {
    if (waiting) return
    waiting = true
    await transition
    waiting = false

    const delta = position() - shown.position
    if (delta === 0 && undone) {
      const move = undone
      undone = 0
      if (await mayLeave()) browser.go(move)
    } else if (!backIsTaken()) {
      undone = 0
      // On a "pop", Ionic shows the screen that its own list holds there, whatever the address.
      const move = { delta, type: 'push', direction: delta < 0 ? 'back' : 'forward' }
      for (const listener of listeners) listener(browser.location, shown.location, move)
    } else if (delta !== 0) {
      undone = delta
      browser.go(-delta)
    }
  })

  return {
    /** @type {RouterHistory} */
    history: Object.assign(Object.create(browser), {
      /** @param {Function} listener */
      listen(listener) {
        listeners.add(listener)
        return () => listeners.delete(listener)
      },
    }),

    /** @type {<View>(view: View) => View} */
    screen: (view) => ({ ...view, ionViewDidEnter: () => arrive() }),

    /** @param {Router} router */
    attach(router) {
      // A tapped control shows as pressed before the next screen is built.
      let tapPainted = Promise.resolve()
      addEventListener('click', () => (tapPainted = afterPaint()), { capture: true })
      router.beforeEach(() => Promise.all([transition, tapPainted]).then(mayLeave))
      router.afterEach((to, from, failure) => {
        if (failure) return
        const outlet = document.querySelector('ion-router-outlet')
        if (outlet) outlet.animated = !browserSlid
        browserSlid = false
        shown = { position: position(), location: browser.location }
        if (to.path === from.path) return
        transition = new Promise((resolve) => {
          arrive = resolve
          setTimeout(resolve, LONGEST_TRANSITION_MS)
        })
      })
    },
  }
}
