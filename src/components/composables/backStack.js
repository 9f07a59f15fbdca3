import { onScopeDispose, shallowReactive } from 'vue'

/**
 * Something that Back has to see to before it leaves a screen: a sheet, a step or unsaved edits.
 * @typedef {object} BackHandler
 * @property {() => boolean} isActive
 * @property {() => boolean | void | Promise<boolean>} handle True lets Back go on.
 */

/** @type {BackHandler[]} The newest is last. */
const stack = shallowReactive([])

/**
 * Returns the way to take it off again.
 * @param {BackHandler} handler
 */
export function pushBackHandler(handler) {
  stack.push(handler)
  return () => void stack.splice(stack.indexOf(handler), 1)
}

/** @param {BackHandler} handler */
export const useBackHandler = (handler) => onScopeDispose(pushBackHandler(handler))

export const backIsTaken = () => stack.some(({ isActive }) => isActive())

/** Runs the handlers from the newest, until one keeps the user on the screen. */
export async function mayLeave() {
  for (const { isActive, handle } of stack.toReversed()) {
    if (isActive() && (await handle()) !== true) return false
  }
  return true
}
