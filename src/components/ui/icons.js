import add from 'ionicons/svg/add.svg?raw'
import attention from 'ionicons/svg/alert-circle.svg?raw'
import arrowBack from 'ionicons/svg/arrow-back.svg?raw'
import buy from 'ionicons/svg/arrow-down.svg?raw'
import sell from 'ionicons/svg/arrow-up.svg?raw'
import didNotApply from 'ionicons/svg/ban-outline.svg?raw'
import check from 'ionicons/svg/checkmark.svg?raw'
import followed from 'ionicons/svg/checkmark-circle-outline.svg?raw'
import completed from 'ionicons/svg/checkmark-done-outline.svg?raw'
import chevronBack from 'ionicons/svg/chevron-back.svg?raw'
import chevronDown from 'ionicons/svg/chevron-down.svg?raw'
import close from 'ionicons/svg/close.svg?raw'
import offline from 'ionicons/svg/cloud-offline-outline.svg?raw'
import note from 'ionicons/svg/document-text-outline.svg?raw'
import pending from 'ionicons/svg/ellipse-outline.svg?raw'
import warming from 'ionicons/svg/hourglass-outline.svg?raw'
import information from 'ionicons/svg/information-circle-outline.svg?raw'
import armed from 'ionicons/svg/lock-closed-outline.svg?raw'
import outside from 'ionicons/svg/open-outline.svg?raw'
import draft from 'ionicons/svg/create-outline.svg?raw'
import play from 'ionicons/svg/play-outline.svg?raw'
import live from 'ionicons/svg/pulse-outline.svg?raw'
import retrying from 'ionicons/svg/refresh-outline.svg?raw'
import missed from 'ionicons/svg/remove-circle-outline.svg?raw'
import share from 'ionicons/svg/share-social-outline.svg?raw'
import stop from 'ionicons/svg/shield-outline.svg?raw'
import store from 'ionicons/svg/storefront-outline.svg?raw'
import replaced from 'ionicons/svg/swap-horizontal-outline.svg?raw'
import away from 'ionicons/svg/time.svg?raw'
import stale from 'ionicons/svg/time-outline.svg?raw'
import trash from 'ionicons/svg/trash-outline.svg?raw'
import breakout from 'ionicons/svg/trending-up.svg?raw'
import warning from 'ionicons/svg/warning-outline.svg?raw'
import { cached } from '../../helpers/values/format.js'

/** A kind of level, a status and a state each have the icon of their name. */
const ICONS = {
  add,
  arrowBack,
  chevronBack,
  chevronDown,
  close,
  check,
  information,
  warning,
  outside,
  trash,
  note,
  play,
  share,
  store,
  buy,
  sell,
  stop,
  breakout,
  pending,
  away,
  attention,
  followed,
  missed,
  did_not_apply: didNotApply,
  draft,
  armed,
  completed,
  replaced,
  offline,
  retrying,
  warming,
  stale,
  live,
  none: missed,
}

/** @typedef {keyof typeof ICONS} IconName */

// Copying a parsed icon is several times as fast as parsing it again.
const parsed = cached((name) =>
  document.createRange().createContextualFragment(ICONS[/** @type {IconName} */ (name)]),
)

/** @type {import('vue').FunctionDirective<HTMLElement, IconName>} */
export function drawIcon(element, { value, oldValue }) {
  if (value !== oldValue) element.replaceChildren(parsed(value).cloneNode(true))
}
