import { modalController } from '@ionic/vue'
import { shallowReactive } from 'vue'
import AppSheet from './AppSheet.vue'

/** @type {(() => void)[]} A way to close each open sheet, the top one last. */
const open = shallowReactive([])

/**
 * Shows a sheet built on AppSheet. Resolves with its result, or undefined if it is cancelled.
 * @param {any} component Ionic's types do not take a Vue component.
 * @param {{ title: string } & Record<string, unknown>} props
 * @returns {Promise<any>}
 */
export async function openSheet(component, props) {
  let state = { dirty: false, held: false }
  const onState = (next = state) => (state = next)
  const close = async (/** @type {unknown} */ result = undefined) => (await created).dismiss(result)
  /** @type {Promise<HTMLIonModalElement>} */
  const created = modalController.create({
    component,
    componentProps: { ...props, onClose: close, onState },
    htmlAttributes: { 'aria-label': props.title },
    canDismiss: async (result) =>
      Boolean(result) || (!state.held && (!state.dirty || confirmDiscard())),
  })
  open.push(close)
  const modal = await created
  modal.present()
  // Ionic leaves the page hidden from screen readers if two stacked sheets close at once.
  const { data } = await (open.length > 1 ? modal.onDidDismiss() : modal.onWillDismiss())
  open.splice(open.indexOf(close), 1)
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

export const hasOpenSheet = () => open.length > 0

/** Returns whether a sheet was open. */
export function closeTopSheet() {
  open.at(-1)?.()
  return hasOpenSheet()
}
