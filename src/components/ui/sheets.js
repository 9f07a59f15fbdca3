import { modalController } from '@ionic/vue'
import AppSheet from './AppSheet.vue'

/** @type {(() => void)[]} A way to close each open sheet, the top one last. */
const open = []

/**
 * Shows a sheet built on AppSheet. Resolves with its result, or undefined if it is cancelled.
 * @param {any} component Ionic's types do not take a Vue component.
 * @param {{ title: string } & Record<string, unknown>} props
 * @returns {Promise<any>}
 */
export async function openSheet(component, props) {
  let dirty = false
  const close = (/** @type {unknown} */ result = undefined) => void modal.dismiss(result)
  const modal = await modalController.create({
    component,
    componentProps: { ...props, onClose: close, onDirty: (value = false) => (dirty = value) },
    htmlAttributes: { 'aria-label': props.title },
    canDismiss: async (result) => Boolean(result) || !dirty || confirmDiscard(),
  })
  open.push(close)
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

/** Returns whether a sheet was open. */
export function closeTopSheet() {
  open.at(-1)?.()
  return open.length > 0
}
