import { IonicVue } from '@ionic/vue'
import { createPinia } from 'pinia'
import { createApp } from 'vue'
import App from './App.vue'
import { afterScreenPaint } from './components/ui/afterPaint.js'
import { installWorker } from './helpers/edge/device.js'
import { logUnexpected } from './helpers/edge/faults.js'
import { deleteShared } from './helpers/edge/sharing.js'
import { decimalMark } from './helpers/values/format.js'
import { createAppRouter } from './router.js'
import { useJournal } from './stores/journal.js'
import { useSettings } from './stores/settings.js'
import './theme.css'

async function start() {
  const app = createApp(App)
    .use(createPinia())
    .use(IonicVue, {
      animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
      focusManagerPriority: ['heading', 'content'],
    })
  app.config.errorHandler = logUnexpected

  const router = createAppRouter(Promise.all([useSettings().load(), useJournal().load()]))
  app.use(router)
  // The first use of Intl loads its locale data, which can happen while the database opens.
  decimalMark()
  await router.isReady()
  app.mount('#app')
  deleteShared()
  await afterScreenPaint()
  await import('./later.js')
  installWorker()
}

// Without Web Locks no write is safe, and a browser gives them to secure pages alone.
if (navigator.locks) start()
else document.getElementById('insecure')?.removeAttribute('hidden')
