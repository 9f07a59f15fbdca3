import { IonicVue } from '@ionic/vue'
import { createPinia } from 'pinia'
import { createApp } from 'vue'
import App from './App.vue'
import { afterScreenPaint } from './components/ui/afterPaint.js'
import { logUnexpected } from './helpers/edge/faults.js'
import { deleteReports } from './helpers/edge/sharing.js'
import { createAppRouter, loadLaterViews } from './router.js'
import { useJournal } from './stores/journal.js'
import { useSettings } from './stores/settings.js'
import './theme.css'

const app = createApp(App)
  .use(createPinia())
  .use(IonicVue, {
    animated: !matchMedia('(prefers-reduced-motion: reduce)').matches,
    focusManagerPriority: ['heading', 'content'],
  })

const loaded = Promise.all([useSettings().load(), useJournal().load()])
const router = createAppRouter(loaded)
app.use(router)

app.config.errorHandler = logUnexpected

router.isReady().then(async () => {
  app.mount('#app')
  deleteReports()
  await afterScreenPaint()
  await loadLaterViews()
})
