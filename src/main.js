import { IonicVue } from '@ionic/vue'
import { createPinia } from 'pinia'
import { createApp } from 'vue'
import App from './App.vue'
import { loadLater } from './components/composables/laterPart.js'
import { afterScreenPaint } from './components/ui/afterPaint.js'
import { installWorker } from './helpers/edge/device.js'
import { logUnexpected } from './helpers/edge/faults.js'
import { deleteShared } from './helpers/edge/sharing.js'
import { createAppRouter } from './router.js'
import { useJournal } from './stores/journal.js'
import { useSettings } from './stores/settings.js'
import './theme.css'

const page = document.documentElement.dataset

/**
 * Shows a message of index.html. The first cause stays, since later ones follow from it.
 * @param {'loading' | 'starting'} fault
 */
const showFault = (fault) => (page.fault ??= fault)

/** @param {unknown} cause */
function failToStart(cause) {
  showFault('starting')
  logUnexpected(cause)
}

async function start() {
  const app = createApp(App)
    .use(createPinia())
    .use(IonicVue, {
      animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
      // Android's Back then closes a sheet in a browser too, even with no screen to go back to.
      experimentalCloseWatcher: true,
      focusManagerPriority: ['heading', 'content'],
    })
  app.config.errorHandler = failToStart

  const router = createAppRouter(Promise.all([useSettings().load(), useJournal().load()]))
  app.use(router)
  await router.isReady()
  app.mount('#app')
  deleteShared()
  // A background tab paints nothing, and a new build may delete these files before it is shown.
  if (!document.hidden) await afterScreenPaint()
  const { useAway, useStorageAudit } = await loadLater()
  useAway()
  useStorageAudit()
  app.config.errorHandler = logUnexpected
  installWorker()
}

// Vite reports every import() that fails, the libraries' too. Only a reload tries one again.
addEventListener('vite:preloadError', () => showFault('loading'))

// public/guard.js has named a fault by now if this browser cannot keep a journal.
if (!page.fault) start().catch(failToStart)
