import { fakeFiles } from './files.js'

const PLUGINS = {
  App: ['addListener', 'exitApp'],
  Filesystem: ['mkdir', 'readdir', 'readFile', 'writeFile', 'rename', 'deleteFile', 'rmdir'],
  Haptics: ['impact'],
  Share: ['canShare', 'share'],
  StatusBar: ['setStyle'],
  SystemBars: ['setStyle'],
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
  const { call, ...phone } = fakeFiles()
  const calls = []

  await page.exposeFunction('callNative', (name, options) => {
    calls.push({ name, options })
    const [plugin, method] = name.split('.')
    try {
      if (plugin === 'Filesystem') return { result: call(method, options) }
      return { error: phone.faults[name], result: { value: true } }
    } catch ({ message }) {
      return { error: message }
    }
  })
  await page.addInitScript(installInPage, { platform, plugins: PLUGINS })

  return {
    ...phone,
    callsTo: (name) => calls.filter((call) => call.name === name).map(({ options }) => options),
    emit: (eventName) => page.evaluate((name) => window.emitNative(name), eventName),
  }
}
