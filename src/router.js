import { createRouter, createWebHistory } from '@ionic/vue-router'
import { afterPaint, afterScreenPaint } from './components/ui/afterPaint.js'
import { closeTopSheet } from './components/ui/sheets.js'
import { useSettings } from './stores/settings.js'
import DashboardView from './views/DashboardView.vue'

const lazyRoutes = [
  { path: '/asset/:symbol', component: () => import('./views/AssetDetailView.vue'), props: true },
  {
    path: '/asset/:symbol/plan',
    component: () => import('./views/PlanEditorView.vue'),
    props: true,
  },
  {
    path: '/asset/:symbol/history',
    component: () => import('./views/HistoryView.vue'),
    props: true,
  },
  { path: '/add', component: () => import('./views/AddAssetView.vue') },
  { path: '/export', component: () => import('./views/ExportView.vue') },
  { path: '/help', component: () => import('./views/HelpView.vue') },
  { path: '/introduction', component: () => import('./views/IntroductionView.vue') },
]

/** @param {Promise<unknown>} loaded Settles once the stored records are read. */
export function createAppRouter(loaded) {
  const router = createRouter({
    history: createWebHistory(),
    routes: [
      { path: '/', component: DashboardView },
      ...lazyRoutes,
      { path: '/:unknown(.*)', redirect: { path: '/' } },
    ],
  })
  // A tapped button shows as pressed before the next screen is built.
  let tapPainted = Promise.resolve()
  addEventListener('click', () => (tapPainted = afterPaint()), { capture: true })

  router.beforeEach(async (to, from) => {
    // A browser's Back closes a sheet first, as Android's does.
    if (closeTopSheet()) return false
    if (from.matched.length > 0) return void (await tapPainted)
    await loaded
    if (useSettings().needsIntro && to.path !== '/introduction') return '/introduction'
  })
  return router
}

/** Fetches the other screens once the first is painted, so that none opens late. */
export async function preloadViews() {
  await afterScreenPaint()
  await Promise.allSettled(lazyRoutes.map(({ component }) => component()))
}
