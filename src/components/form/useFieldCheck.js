import { inject, nextTick, provide, shallowRef } from 'vue'

/** @type {import('vue').InjectionKey<import('vue').Ref<number>>} */
const CHECKS = Symbol('checks')

/**
 * A field that is empty or still being typed in keeps its refusal back until a submit.
 * The returned check shows them all, and moves to the first.
 */
export function useFieldCheck() {
  const checks = shallowRef(0)
  provide(CHECKS, checks)
  /** @param {Element | null | undefined} form */
  return async function fieldsAreValid(form) {
    checks.value++
    await nextTick()
    const refused = form?.querySelector('[aria-invalid="true"]')
    if (!(refused instanceof HTMLElement)) return true
    refused.focus({ preventScroll: true })
    refused.parentElement?.scrollIntoView({ block: 'center' })
    return false
  }
}

/** How often the form around a field has been checked. */
export const useChecks = () => inject(CHECKS, shallowRef(0))
