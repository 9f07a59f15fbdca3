import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'

/**
 * Has the service worker check each file of a build against its hash. Workbox otherwise keeps any
 * reply with status 200, such as the last build's page or the host's fallback page.
 * Takes vite-plugin-pwa's resolved options.
 */
export function checkPrecachedFiles({ workbox }) {
  function withHash(entry) {
    const content = readFileSync(resolve(workbox.globDirectory, entry.url))
    const hash = createHash('sha256').update(content).digest('base64')
    // Workbox reuses a cached file of the same revision unchecked. With the hash as its revision,
    // it reuses only files that were checked.
    return { ...entry, integrity: `sha256-${hash}`, revision: hash }
  }
  workbox.manifestTransforms = [(entries) => ({ manifest: entries.map(withHash) })]
  // The plugin lists the web manifest here, where no transform reaches. The glob finds it too.
  workbox.additionalManifestEntries = []
}
