import { createRouter, createWebHashHistory } from '@ionic/vue-router'
import { loadLater } from './components/composables/laterPart.js'
import { steadyNavigation } from './components/composables/steadyNavigation.js'
import { useSettings } from './stores/settings.js'
import DashboardView from './views/DashboardView.vue'

/** @param {Promise<unknown>} loaded Settles once the stored records are read. */
export function createAppRouter(loaded) {
  // Routes after a # need nothing from the host: no fallback page and no known folder.
  const { history, screen, attach } = steadyNavigation(createWebHashHistory)

  /** @type {(path: string, view: keyof typeof import('./later.js')) => any} */
  const later = (path, view) => ({
    path,
    props: true,
    component: async () => screen((await loadLater())[view]),
  })

  const router = createRouter({
    history,
    routes: [
      { path: '/', component: screen(DashboardView) },
      later('/asset/:symbol', 'AssetDetailView'),
      later('/asset/:symbol/plan', 'PlanEditorView'),
      later('/asset/:symbol/history', 'HistoryView'),
      later('/add', 'AddAssetView'),
      later('/review', 'ReviewView'),
      later('/export', 'ExportView'),
      later('/help', 'HelpView'),
      {
        path: '/introduction',
        // A first launch opens on it, and should not wait for the other screens.
        component: async () => screen((await import('./views/IntroductionView.vue')).default),
      },
      { path: '/:unknown(.*)', redirect: { path: '/' } },
    ],
  })
  attach(router)

  router.beforeEach(async (to, from) => {
    if (from.matched.length > 0) return
    await loaded
    if (useSettings().needsIntro && to.path !== '/introduction') return '/introduction'
  })
  return router
}
