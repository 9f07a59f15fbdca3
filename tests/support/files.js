/**
 * A stand-in for the Filesystem plugin's native side.
 * Put a message in `faults['Filesystem.method']` to make that call reject.
 */
export function fakeFiles() {
  const files = new Map()
  const faults = {}
  const at = ({ directory, path }) => `${directory}/${path}`
  const inside = (folder) => [...files.keys()].filter((file) => file.startsWith(`${at(folder)}/`))
  const existing = (file) => {
    if (!files.has(at(file))) throw new Error('File does not exist')
    return at(file)
  }

  const methods = {
    mkdir() {},
    readdir: (folder) => ({
      files: inside(folder).map((file) => ({ name: file.split('/').pop() })),
    }),
    readFile: (file) => ({ data: files.get(existing(file)) }),
    deleteFile: (file) => void files.delete(existing(file)),
    rmdir: (folder) => inside(folder).forEach((file) => files.delete(file)),
    writeFile(file) {
      if (file.encoding !== 'utf8') throw new Error('Without an encoding, data must be base64')
      files.set(at(file), file.data)
      return { uri: `file:///${at(file)}` }
    },
    rename({ from, to, directory, toDirectory }) {
      const source = existing({ directory, path: from })
      files.set(at({ directory: toDirectory, path: to }), files.get(source))
      files.delete(source)
    },
  }

  function call(method, options) {
    const fault = faults[`Filesystem.${method}`]
    if (!fault) return methods[method](options)
    // A write that fails leaves half a file.
    if (method === 'writeFile') files.set(at(options), options.data.slice(0, 40))
    throw new Error(fault)
  }

  const filesOf = (text) => [...files.keys()].filter((file) => file.includes(text))
  return { files, faults, filesOf, call }
}
