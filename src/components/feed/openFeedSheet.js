import { loadLater } from '../composables/laterPart.js'

let isOpen = false

/** On a slow first visit the sheet's code can take a while, and more taps must not queue it again. */
export async function openFeedSheet() {
  if (isOpen) return
  isOpen = true
  try {
    const { FeedSheet, openSheet } = await loadLater()
    await openSheet(FeedSheet, { title: 'Price feed' })
  } finally {
    isOpen = false
  }
}
