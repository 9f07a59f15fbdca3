import { Capacitor } from '@capacitor/core'
import { Directory, Encoding, Filesystem } from '@capacitor/filesystem'
import { Share } from '@capacitor/share'
import { blameDevice } from './faults.js'

const REPORTS = 'reports'
const directory = Directory.Cache

/** This platform's store page, once the owner has set it. */
export const storeUrl = /** @type {string | undefined} */ (
  {
    ios: import.meta.env.VITE_APP_STORE_URL,
    android: import.meta.env.VITE_PLAY_STORE_URL,
  }[Capacitor.getPlatform()] || undefined
)

/** Where the owner hosts public/privacy.html, once that is set. */
export const privacyUrl = /** @type {string | undefined} */ (
  import.meta.env.VITE_PRIVACY_URL || undefined
)

/** @typedef {'shared' | 'downloaded' | 'cancelled' | 'unknown'} Handover */

/**
 * Android reports a discarded mail as shared, and a target that returns no result as cancelled.
 * @type {(outcome: Handover) => Handover}
 */
const unlessAndroid = (outcome) =>
  Capacitor.getPlatform() === 'android' || /Android/.test(navigator.userAgent) ? 'unknown' : outcome

/**
 * A phone reports a cancelled share by its message alone.
 * @type {(share: Promise<unknown>) => Promise<Handover>}
 */
const outcomeOf = (share) =>
  share.then(
    () => 'shared',
    (error) =>
      error.name === 'AbortError' || error.message === 'Share canceled'
        ? 'cancelled'
        : blameDevice(error),
  )

/**
 * Hands a report or a backup to the share sheet, or downloads it in a browser that cannot share it.
 * @param {{ name: string, type: string, text: string }} file
 * @returns {Promise<Handover>}
 */
export async function shareFile({ name, type, text }) {
  if (Capacitor.isNativePlatform()) {
    const { uri } = await Filesystem.writeFile({
      path: `${REPORTS}/${name}`,
      data: text,
      directory,
      encoding: Encoding.UTF8,
      recursive: true,
    }).catch(blameDevice)
    return outcomeOf(Share.share({ title: name, files: [uri] })).then(unlessAndroid)
  }
  // The plugin's web part drops files, so this calls the browser itself.
  const file = new File([text], name, { type })
  // Chrome shares text files, but no JSON.
  const asText = () => new File([file], name.replace(/\.json$/, '.txt'), { type: 'text/plain' })
  const files = [type === 'application/json' ? asText() : file]
  if (!navigator.canShare?.({ files })) return download(file)
  return outcomeOf(navigator.share({ files })).then(unlessAndroid, () => download(file))
}

/** @type {(file: File) => 'downloaded'} */
function download(file) {
  const href = URL.createObjectURL(file)
  Object.assign(document.createElement('a'), { href, download: file.name }).click()
  setTimeout(() => URL.revokeObjectURL(href), 60_000)
  return 'downloaded'
}

/** Deletes the reports and backups left in a phone's cache. The call rejects when there are none. */
export async function deleteShared() {
  if (!Capacitor.isNativePlatform()) return
  await Filesystem.rmdir({ path: REPORTS, directory, recursive: true }).catch(() => {})
}

/**
 * Shares the app, or copies the line about it in a browser with no share sheet.
 * @returns {Promise<'copied' | void>}
 */
export async function shareApp() {
  const title = 'Crypto Trading Journal'
  const text = `${title}: set your levels, arm the plan and review how closely you kept to it.`
  if (!(await Share.canShare()).value) {
    await navigator.clipboard.writeText(text).catch(blameDevice)
    return 'copied'
  }
  await outcomeOf(Share.share({ title, text, url: storeUrl }))
}
