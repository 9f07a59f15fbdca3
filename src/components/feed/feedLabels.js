import {
  cloudOfflineOutline,
  hourglassOutline,
  pulseOutline,
  refreshOutline,
  removeCircleOutline,
  timeOutline,
} from 'ionicons/icons'

/** @type {Record<import('../../helpers/market/feedStatus.js').Status, { word: string, icon: string }>} */
export const FEED_LABELS = {
  none: { word: 'No prices', icon: removeCircleOutline },
  offline: { word: 'Offline', icon: cloudOfflineOutline },
  retrying: { word: 'Retrying', icon: refreshOutline },
  warming: { word: 'Warming up', icon: hourglassOutline },
  stale: { word: 'Stale', icon: timeOutline },
  live: { word: 'Live', icon: pulseOutline },
}
