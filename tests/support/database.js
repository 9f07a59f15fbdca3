/** Runs in the page. Writes `puts`, then returns all that the app's database holds. */
async function exchange({ puts, wipe }) {
  const done = (request) =>
    new Promise((resolve, reject) => {
      request.onsuccess = () => resolve(request.result)
      request.onerror = () => reject(request.error)
    })
  const opening = indexedDB.open('crypto-journal')
  opening.onupgradeneeded = () => opening.result.createObjectStore('_ionickv')
  const database = await done(opening)
  const transaction = database.transaction('_ionickv', 'readwrite')
  const committed = new Promise((resolve) => (transaction.oncomplete = resolve))
  const store = transaction.objectStore('_ionickv')
  if (wipe) store.clear()
  const entries = Object.entries(JSON.parse(puts))
  for (const [key, value] of entries) store.put(value, key)
  const [keys, values] = entries.length
    ? [[], []]
    : await Promise.all([done(store.getAllKeys()), done(store.getAll())])
  await committed
  database.close()
  return JSON.stringify(Object.fromEntries(keys.map((key, index) => [key, values[index]])))
}

const run = async (page, puts, wipe = false) =>
  JSON.parse(await page.evaluate(exchange, { puts: JSON.stringify(puts), wipe }))

export const readDatabase = (page) => run(page, {})
export const writeDatabase = (page, puts) => run(page, puts)
export const wipeDatabase = (page) => run(page, {}, true)

export const byKey = (records) =>
  Object.fromEntries(records.map((record) => [`asset-${record.asset.symbol}`, record]))
