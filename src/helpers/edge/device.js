import { App } from '@capacitor/app'
import { Capacitor, SystemBars, SystemBarsStyle } from '@capacitor/core'
import { Haptics, ImpactStyle } from '@capacitor/haptics'
import { StatusBar, Style } from '@capacitor/status-bar'

// These plugins reject in a browser, and no action should fail over a comfort.
const ignore = () => {}

export const tapLightly = () => void Haptics.impact({ style: ImpactStyle.Light }).catch(ignore)

const isBrowser = () => !Capacitor.isNativePlatform()

export const isIosApp = () => Capacitor.getPlatform() === 'ios'

/** @param {boolean} dark */
export function matchSystemBars(dark) {
  StatusBar.setStyle({ style: dark ? Style.Dark : Style.Light }).catch(ignore)
  // Only this call reaches Android's navigation bar.
  SystemBars.setStyle({ style: dark ? SystemBarsStyle.Dark : SystemBarsStyle.Light }).catch(ignore)
}

export const leaveApp = () => App.exitApp()

/** Android hands Back to the page only while the plugin has a listener. */
export const claimBackButton = () => App.addListener('backButton', ignore)

/** @param {(foreground: boolean) => void} listener */
export function onForegroundChange(listener) {
  App.addListener('pause', () => listener(false))
  App.addListener('resume', () => listener(true))
}

/** Asks a browser not to evict the journal. Phones keep a second copy instead. */
export function askToPersist() {
  if (isBrowser()) navigator.storage?.persist().catch(ignore)
}

/** Safari deletes a site's data after seven days unused, unless it is on the home screen. */
export const isSafariTab = () =>
  isBrowser() &&
  /iPhone|iPad|Macintosh.*Version\/.*Safari/.test(navigator.userAgent) &&
  !matchMedia('(display-mode: standalone)').matches &&
  !Reflect.get(navigator, 'standalone')

/**
 * Lets a browser open the app with no network. A phone has its files already. The worker takes
 * over without a reload, so a new version shows at the next launch.
 */
export function installWorker() {
  if (import.meta.env.PROD && isBrowser()) navigator.serviceWorker?.register('sw.js').catch(ignore)
}
