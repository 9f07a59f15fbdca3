<script setup>
import { IonApp, IonRouterOutlet, useBackButton } from '@ionic/vue'
import { usePreferredDark } from '@vueuse/core'
import { provide, watch, watchEffect } from 'vue'
import { useRoute, useRouter } from 'vue-router'
import { backIsTaken, mayLeave } from './components/composables/backStack.js'
import { laterPart } from './components/composables/laterPart.js'
import { useKeptFocus } from './components/composables/useKeptFocus.js'
import { useKeyboardRoom } from './components/composables/useKeyboardRoom.js'
import { useSingleTaps } from './components/composables/useSingleTaps.js'
import AttentionLog from './components/cycle/AttentionLog.vue'
import StorageNotices from './components/storage/StorageNotices.vue'
import { TITLE_LINE } from './components/ui/page.js'
import { claimBackButton, isIosApp, leaveApp, matchSystemBars } from './helpers/edge/device.js'
import { useDevice } from './stores/device.js'
import { useFeed } from './stores/feed.js'

const device = useDevice()
const route = useRoute()
const router = useRouter()

// Prices are watched on every screen.
useFeed()
provide(TITLE_LINE, laterPart('ReachedLine'))
useKeptFocus()
useSingleTaps()
useKeyboardRoom()
watch(usePreferredDark(), matchSystemBars, { immediate: true })

watchEffect(() => (device.symbolOnScreen = route.params.symbol?.toString() ?? null))

claimBackButton()
async function goBack() {
  if (!(await mayLeave())) return
  if (route.path !== '/' && history.state.back) router.back()
  else leaveApp()
}
// Between the sheets' priority (100) and the router's (0). Ionic takes no Back while it awaits a
// handler, and this one may be waiting for a sheet that Back should close.
useBackButton(1, () => void goBack())
</script>

<template>
  <IonApp>
    <!-- Ionic's swipe back would fight Safari's own, and cannot stop to ask about unsaved edits. -->
    <IonRouterOutlet :swipe-gesture="isIosApp() && !backIsTaken()" />
  </IonApp>
  <footer>
    <StorageNotices />
    <AttentionLog />
    <p class="disclaimer">Context only — not a prediction</p>
  </footer>
</template>

<style scoped>
/* The footer stands outside the app, so that no screen or sheet covers it or slides under it. */
ion-app {
  --ion-safe-area-bottom: 0px;
  position: relative;
  flex: 1;
  overflow: hidden;
}

footer {
  padding: 0 8px var(--ion-safe-area-bottom);
  background: var(--wash);
}

.disclaimer {
  padding-block: 5px;
  font-size: 0.75rem;
  line-height: 1.2;
  color: var(--faint-ink);
  text-align: center;
}
</style>
