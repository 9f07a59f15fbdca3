import { createHash } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { resolve } from 'node:path'

const hashOf = (content) => createHash('sha256').update(content).digest('base64')

/**
 * Tells worker/sw.js how to check each file of a build: by its hash, or for the page by the files
 * that it names. The page's revision stands for the whole build. Takes vite-plugin-pwa's options.
 */
export function describeBuild({ injectManifest }) {
  const read = ({ url }) => readFileSync(resolve(injectManifest.globDirectory, url))
  function describe(entries) {
    const revision = hashOf(Buffer.concat(entries.map(read)))
    const manifest = entries.map(({ url, size }) =>
      url === 'index.html'
        ? {
            url,
            size,
            revision,
            names: read({ url })
              .toString()
              .match(/assets\/[\w.-]+/g),
          }
        : { url, size, integrity: `sha256-${hashOf(read({ url }))}` },
    )
    return { manifest }
  }
  injectManifest.manifestTransforms = [describe]
  // The plugin lists the web manifest here, where no transform reaches. The glob finds it too.
  injectManifest.additionalManifestEntries = []
}
