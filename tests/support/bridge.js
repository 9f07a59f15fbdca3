const PLUGINS = {
  App: ['addListener', 'exitApp'],
  Filesystem: ['mkdir', 'readdir', 'readFile', 'writeFile', 'rename', 'deleteFile', 'rmdir'],
  Haptics: ['impact'],
  Share: ['canShare', 'share'],
  StatusBar: ['setStyle'],
}

function installInPage({ platform, plugins }) {
  const listeners = {}
  const method = (name) => ({ name, rtype: name === 'addListener' ? 'callback' : 'promise' })
  window.CapacitorCustomPlatform = { name: platform }
  window.Capacitor = {
    PluginHeaders: Object.entries(plugins).map(([name, all]) => ({
      name,
      methods: all.map(method),
    })),
    async nativePromise(plugin, name, options) {
      const { result, error } = await window.callNative(`${plugin}.${name}`, options)
      if (error) throw new Error(error)
      return result
    },
    nativeCallback: (plugin, name, { eventName }, listener) =>
      (listeners[eventName] ??= []).push(listener),
  }
  window.emitNative = (eventName) => {
    listeners[eventName]?.forEach((listener) => listener({}))
    // As in the App plugin's Android source: the page hears Back only if the plugin has a listener.
    if (eventName === 'backButton' && listeners.backButton) {
      document.dispatchEvent(new Event('backbutton'))
    }
  }
}

/**
 * A stand-in for Capacitor's native side. Its files outlive reloads, as a phone's do.
 * Put a message in `faults['Plugin.method']` to make that call reject.
 */
export async function fakeBridge(page, platform = 'android') {
  const files = new Map()
  const calls = []
  const faults = {}
  const at = ({ directory, path }) => `${directory}/${path}`
  const inside = (folder) => [...files.keys()].filter((file) => file.startsWith(`${at(folder)}/`))
  const existing = (file) => {
    if (!files.has(at(file))) throw new Error('File does not exist')
    return at(file)
  }

  const handlers = {
    'Filesystem.readdir': (folder) => ({
      files: inside(folder).map((file) => ({ name: file.split('/').pop() })),
    }),
    'Filesystem.readFile': (file) => ({ data: files.get(existing(file)) }),
    'Filesystem.deleteFile': (file) => void files.delete(existing(file)),
    'Filesystem.rmdir': (folder) => inside(folder).forEach((file) => files.delete(file)),
    'Filesystem.writeFile'(file) {
      if (file.encoding !== 'utf8') throw new Error('Without an encoding, data must be base64')
      files.set(at(file), file.data)
      return { uri: `file:///${at(file)}` }
    },
    'Filesystem.rename'({ from, to, directory, toDirectory }) {
      const source = existing({ directory, path: from })
      files.set(at({ directory: toDirectory, path: to }), files.get(source))
      files.delete(source)
    },
    'Share.canShare': () => ({ value: true }),
  }

  await page.exposeFunction('callNative', (name, options) => {
    calls.push({ name, options })
    if (!faults[name]) return { result: handlers[name]?.(options) }
    // A write that fails leaves half a file.
    if (name === 'Filesystem.writeFile') files.set(at(options), options.data.slice(0, 40))
    return { error: faults[name] }
  })
  await page.addInitScript(installInPage, { platform, plugins: PLUGINS })

  return {
    files,
    faults,
    callsTo: (name) => calls.filter((call) => call.name === name).map(({ options }) => options),
    filesOf: (text) => [...files.keys()].filter((file) => file.includes(text)),
    emit: (eventName) => page.evaluate((name) => window.emitNative(name), eventName),
  }
}
