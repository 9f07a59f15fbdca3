import { inject, nextTick, provide, shallowRef } from 'vue'

/** @type {import('vue').InjectionKey<import('vue').Ref<boolean>>} */
const SUBMITTED = Symbol('submitted')

/**
 * Fields keep their refusals back until the first submit, so that a half-typed number is
 * not scolded. The returned check shows them, and moves to the first.
 */
export function useFieldCheck() {
  const submitted = shallowRef(false)
  provide(SUBMITTED, submitted)
  /** @param {Element | null | undefined} form */
  return async function fieldsAreValid(form) {
    submitted.value = true
    await nextTick()
    const refused = form?.querySelector('[aria-invalid="true"]')
    if (!(refused instanceof HTMLElement)) return true
    refused.focus({ preventScroll: true })
    refused.parentElement?.scrollIntoView({ block: 'center' })
    return false
  }
}

export const useSubmitted = () => inject(SUBMITTED, shallowRef(true))
