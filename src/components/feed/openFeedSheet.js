export async function openFeedSheet() {
  const { FeedSheet, openSheet } = await import('../../later.js')
  return openSheet(FeedSheet, { title: 'Price feed' })
}
