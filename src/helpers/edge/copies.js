import { Capacitor } from '@capacitor/core'
import { Directory, Encoding, Filesystem } from '@capacitor/filesystem'
import { fromFileName, toFileName } from '../values/fileName.js'
import { blameDevice } from './faults.js'

/**
 * A phone may clear IndexedDB when space runs low, so each record has a second copy in a
 * file named `<key>.<revision>.json`. A browser has no safer place, and keeps none.
 */

const FOLDER = 'journal'
const directory = Directory.Library
const encoding = Encoding.UTF8

/** Every file, oldest revision first. A temporary file has revision 0. */
async function listFiles() {
  if (!Capacitor.isNativePlatform()) return []
  // This fails when the folder exists. If it fails otherwise, so does the listing.
  await Filesystem.mkdir({ path: FOLDER, directory }).catch(() => {})
  const { files } = await Filesystem.readdir({ path: FOLDER, directory }).catch(blameDevice)
  return files
    .map(({ name }) => {
      const [key, revision] = name.split('.')
      return { key: fromFileName(key), revision: Number(revision) || 0, path: `${FOLDER}/${name}` }
    })
    .sort((a, b) => a.revision - b.revision)
}

/** @param {string} key */
const filesOf = async (key) => (await listFiles()).filter((file) => file.key === key)

/** @param {{ path: string }[]} files */
async function deleteFiles(files) {
  for (const { path } of files) await Filesystem.deleteFile({ path, directory })
}

/** The revision of each key's copy. */
export async function revisions() {
  const copies = (await listFiles()).filter(({ revision }) => revision > 0)
  return new Map(copies.map(({ key, revision }) => [key, revision]))
}

/**
 * The copy, or its raw text if that is not JSON. Null only when there is no copy.
 * @type {(key: string) => Promise<unknown>}
 */
export async function get(key) {
  const newest = (await filesOf(key)).at(-1)
  if (!newest?.revision) return null
  const { data } = await Filesystem.readFile({ path: newest.path, directory, encoding }).catch(
    blameDevice,
  )
  try {
    return JSON.parse(String(data)) ?? data
  } catch {
    return data
  }
}

/**
 * The file gets its name only once it is whole, and the older copy goes only after that.
 * @type {(key: string, record: { revision: number }) => Promise<void>}
 */
export async function set(key, record) {
  if (!Capacitor.isNativePlatform()) return
  const older = (await filesOf(key)).filter(({ revision }) => revision > 0)
  if (older.some(({ revision }) => revision >= record.revision)) return
  const from = `${FOLDER}/${toFileName(key)}.tmp`
  const to = `${FOLDER}/${toFileName(key)}.${record.revision}.json`
  await Filesystem.writeFile({ path: from, data: JSON.stringify(record), directory, encoding })
  await Filesystem.rename({ from, to, directory, toDirectory: directory })
  await deleteFiles(older)
}

/** @param {string} key */
export const remove = async (key) => filesOf(key).then(deleteFiles).catch(blameDevice)
