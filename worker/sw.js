// The service worker. It holds one whole build of the app, and leaves all else to the network.

/** Each file's `url`, with its `integrity` or, for the page, the files that it `names`. */
const FILES = self.__WB_MANIFEST
const { scope } = self.registration
const page = FILES.find(({ names }) => names)
const CACHE = `journal-${page.revision}-${scope}`
/** The page's last element and closing tag. A host may add to the page after either. */
const PAGE_END = /id=["']?reload\b.*<\/html>/s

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

/** Other apps of this host, and this one in another folder, have caches of their own. */
async function dropOtherBuilds() {
  const others = (await caches.keys()).filter(
    (name) => name.endsWith(`-${scope}`) && name !== CACHE,
  )
  await Promise.all(others.map((name) => caches.delete(name)))
}

// An open tab has loaded all that it needs, so a new version takes over without a reload.
addEventListener('install', (event) => event.waitUntil(keepBuild().then(() => self.skipWaiting())))
addEventListener('activate', (event) =>
  event.waitUntil(dropOtherBuilds().then(() => self.clients.claim())),
)

addEventListener('fetch', (event) => {
  const address = event.request.url.split(/[?#]/)[0]
  const file = address === scope ? page : FILES.find(({ url }) => scope + url === address)
  if (file) event.respondWith(answer(event, file))
})

/** If the cache was cleared, the host serves whichever build it has, and this one is kept again if it can be. */
async function answer(event, file) {
  const cached = await caches.match(file.url, { cacheName: CACHE, ignoreVary: true })
  if (!cached && file === page) event.waitUntil(keepBuild().catch(() => {}))
  return cached ?? fetch(event.request)
}
