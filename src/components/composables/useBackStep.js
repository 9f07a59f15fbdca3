import { onScopeDispose, shallowReactive } from 'vue'

/** @type {Set<{ canStep: () => boolean, step: () => void }>} */
const screens = shallowReactive(new Set())

export const canStepBack = () => [...screens].some(({ canStep }) => canStep())

/** Returns whether a screen took Back for itself. */
export function stepBack() {
  const screen = [...screens].find(({ canStep }) => canStep())
  screen?.step()
  return Boolean(screen)
}

/**
 * Has every kind of Back undo a step inside this screen before it leaves the screen.
 * @type {(canStep: () => boolean, step: () => void) => void}
 */
export function useBackStep(canStep, step) {
  const screen = { canStep, step }
  screens.add(screen)
  onScopeDispose(() => screens.delete(screen))
}
