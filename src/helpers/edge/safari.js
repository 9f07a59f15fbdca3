import { Capacitor } from '@capacitor/core'

/** Safari deletes a site's data after seven days unused, unless it is on the home screen. */
export const isSafariTab = () =>
  !Capacitor.isNativePlatform() &&
  /iPhone|iPad|Macintosh.*Version\/.*Safari/.test(navigator.userAgent) &&
  !matchMedia('(display-mode: standalone)').matches &&
  !Reflect.get(navigator, 'standalone')
