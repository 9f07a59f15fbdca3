// The service worker. It holds one whole build of the app, and leaves all else to the network.

/** Each file's `url`, with its `integrity` or, for the page, the files that it `names`. */
const FILES = self.__WB_MANIFEST
const { scope } = self.registration
const page = FILES.find(({ names }) => names)
const CACHE = `journal-${page.revision}-${scope}`
/** The page's last element and the two around it. A minifier may drop the end tags after those. */
const PAGE_END = /id=["']?reload\b.*<\/div>.*<\/div>/is

/** Rejects unless the host has this build's version of the file, and not an older one or a fallback page. */
async function fetchChecked({ url, integrity, names }) {
  const response = await fetch(url, { integrity, cache: 'no-cache' })
  if (!response.ok) throw new Error(`${url} is missing`)
  if (!names) return response

  // A host may add a comment or a script to a page, so a hash cannot check that.
  const text = await response.text()
  const isWhole = PAGE_END.test(text) && names.every((name) => text.includes(name))
  if (!isWhole) throw new Error(`${url} is not of this build`)
  // A new response, since a browser refuses a redirected one for a page.
  return new Response(text, { headers: response.headers })
}

/** Keeps the build only once every file has passed. The page goes in last, so it stands for them all. */
async function keepBuild() {
  const others = FILES.filter((file) => file !== page)
  const [pageReply, ...replies] = await Promise.all([page, ...others].map(fetchChecked))
  const cache = await caches.open(CACHE)
  await Promise.all(others.map(({ url }, index) => cache.put(url, replies[index])))
  await cache.put(page.url, pageReply)
}

/**
 * A page that has just started still needs its own build's late files, so older builds go only once
 * a page of this one is alone. A newer one may be on its way in, and caches are listed oldest first.
 */
async function dropOlderBuilds(pageId) {
  await self.clients.get(pageId)
  if ((await self.clients.matchAll()).some(({ id }) => id !== pageId)) return
  // Other apps of this host, and this one in another folder, have caches of their own.
  const builds = (await caches.keys()).filter((name) => name.endsWith(`-${scope}`))
  const older = builds.filter((_, index) => index < builds.indexOf(CACHE))
  await Promise.all(older.map((name) => caches.delete(name)))
}

// A new version takes over without a reload, and an open page keeps the one that it started with.
addEventListener('install', (event) => event.waitUntil(keepBuild().then(() => self.skipWaiting())))
addEventListener('activate', (event) => event.waitUntil(self.clients.claim()))

addEventListener('fetch', (event) => {
  const { request, resultingClientId } = event
  const address = request.url.split(/[?#]/)[0]
  const file = address === scope ? page : FILES.find(({ url }) => scope + url === address)
  if (file) event.respondWith(answer(event, file))
  else if (address.startsWith(`${scope}assets/`)) event.respondWith(answerOlderPage(request))
  if (file === page) event.waitUntil(dropOlderBuilds(resultingClientId))
})

const answerOlderPage = async (request) =>
  (await caches.match(request, { ignoreVary: true })) ?? fetch(request)

/** If the cache was cleared, the host serves whichever build it has, and this one is kept again if it can be. */
async function answer(event, file) {
  const cached = await caches.match(file.url, { cacheName: CACHE, ignoreVary: true })
  if (!cached && file === page) event.waitUntil(keepBuild().catch(() => {}))
  return cached ?? fetch(event.request)
}
