import { App } from '@capacitor/app'
import { Capacitor } from '@capacitor/core'
import { Haptics, ImpactStyle } from '@capacitor/haptics'
import { StatusBar, Style } from '@capacitor/status-bar'

// These plugins reject in a browser, and no action should fail over a comfort.
const ignore = () => {}

export const tapLightly = () => void Haptics.impact({ style: ImpactStyle.Light }).catch(ignore)

/** @param {boolean} dark */
export const matchStatusBar = (dark) =>
  void StatusBar.setStyle({ style: dark ? Style.Dark : Style.Light }).catch(ignore)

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
  if (!Capacitor.isNativePlatform()) navigator.storage.persist().catch(ignore)
}
