import { modalController } from '@ionic/vue'
import { pushBackHandler } from '../composables/backStack.js'
import AppSheet from './AppSheet.vue'

let openSheets = 0
let isOpening = false

/**
 * Shows a sheet built on AppSheet. Resolves with its result, or undefined if it is cancelled.
 * @param {any} component Ionic's types do not take a Vue component.
 * @param {{ title: string } & Record<string, unknown>} props
 * @returns {Promise<any>}
 */
export async function openSheet(component, props) {
  // Until a sheet has the focus, a second Enter goes to the control that opened it.
  if (isOpening) return
  isOpening = true
  let state = { dirty: false, busy: false }
  const onState = (next = state) => (state = next)
  const close = async (/** @type {unknown} */ result = undefined) => (await created).dismiss(result)
  /** @type {Promise<HTMLIonModalElement>} */
  const created = modalController.create({
    component,
    componentProps: { ...props, onClose: close, onState },
    htmlAttributes: { 'aria-label': props.title },
    canDismiss: async (result) =>
      Boolean(result) || (!state.busy && (!state.dirty || confirmDiscard())),
  })
  const release = pushBackHandler({ isActive: () => true, handle: () => void close() })
  const isStacked = ++openSheets > 1
  const modal = await created
  modal.present().finally(() => (isOpening = false))
  // Ionic leaves the page hidden from screen readers if two stacked sheets close at once.
  const { data } = await (isStacked ? modal.onDidDismiss() : modal.onWillDismiss())
  openSheets--
  release()
  return data
}

/**
 * Asks a question. With `submit`, the sheet stays until that has succeeded.
 * @param {{ title: string, message: string, action: string, cancel?: string,
 *   destructive?: boolean, submit?: () => Promise<unknown> }} question
 */
export const confirm = async (question) => Boolean(await openSheet(AppSheet, question))

export const confirmDiscard = () =>
  confirm({
    title: 'Discard changes?',
    message: 'What you entered here has not been saved.',
    action: 'Discard',
    cancel: 'Keep editing',
    destructive: true,
  })
