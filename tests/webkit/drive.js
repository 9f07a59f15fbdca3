import { setTimeout as sleep } from 'node:timers/promises'
import { expect } from '@playwright/test'

/** The app drops the second half of a double tap, and a tap on a confirmation that just opened. */
const BETWEEN_TAPS_MS = 1000
/** A price can wait a minute for the budget of requests. */
const PATIENCE = { timeout: 90_000, intervals: [250] }

/**
 * Runs in the page. Finds the first control on the top screen or sheet whose name matches, once it
 * stands still and nothing covers it. A field must be empty.
 */
function findControl(selector, pattern) {
  const isMoving = (animation) =>
    animation.playState === 'running' && animation.effect.getComputedTiming().endTime < Infinity
  if (document.getAnimations().some(isMoving)) return null

  const last = (css) => [...document.querySelectorAll(css)].at(-1)
  const top =
    last('ion-modal:not(.overlay-hidden)') ??
    last('ion-router-outlet > .ion-page:not(.ion-page-hidden)')
  const nameOf = (element) =>
    element.getAttribute('aria-label') ?? (element.labels?.[0] ?? element).innerText
  const control = [...(top?.querySelectorAll(selector) ?? [])].find(
    (element) =>
      RegExp(pattern).test(nameOf(element).trim()) &&
      !element.disabled &&
      !element.value &&
      element.getClientRects().length > 0,
  )
  if (!control) return null
  control.scrollIntoView({ block: 'nearest', behavior: 'instant' })
  const { x, y, width, height } = control.getBoundingClientRect()
  const hit = document.elementFromPoint(x + width / 2, y + height / 2)
  if (control.contains(hit)) return control
  control.scrollIntoView({ block: 'center', behavior: 'instant' })
  return null
}

/** Drives the app as a user does: by the names of its controls. */
export function drive(browser) {
  const until = (message, work, ...args) =>
    expect.poll(() => browser.run(work, ...args), { message, ...PATIENCE })

  async function find(selector, pattern) {
    await sleep(BETWEEN_TAPS_MS)
    let control
    const look = async () => (control = await browser.run(findControl, selector, pattern))
    await expect.poll(look, { message: `a control named ${pattern}`, ...PATIENCE }).toBeTruthy()
    return control
  }
  const click = async (pattern) =>
    browser.click(await find('button, ion-button, a, label', pattern))

  return {
    until,
    tap: (name) => click(`^${name}$`),
    /** Waits until nothing moves. */
    settle: () => find('button, ion-button', ''),
    tapCoin: (symbol) => click(`^${symbol}\\b`),
    fill: async (name, text) => browser.type(await find('input, textarea', `^${name}\\b`), text),
    shows: (text) => until('the page’s text', () => document.body.innerText).toMatch(text),
  }
}
