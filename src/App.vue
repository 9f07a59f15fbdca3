<script setup>
import { IonApp, IonRouterOutlet, isPlatform, useBackButton } from '@ionic/vue'
import { usePreferredDark } from '@vueuse/core'
import { watch } from 'vue'
import { useRoute } from 'vue-router'
import { stepBack } from './components/composables/useBackStep.js'
import { useKeyboardRoom } from './components/composables/useKeyboardRoom.js'
import { isHeld } from './components/composables/useLeaveGuard.js'
import { useSingleTaps } from './components/composables/useSingleTaps.js'
import AttentionLog from './components/cycle/AttentionLog.vue'
import StorageNotices from './components/storage/StorageNotices.vue'
import { claimBackButton, leaveApp, matchSystemBars } from './helpers/edge/device.js'
import { useAway } from './stores/away.js'
import { useFeed } from './stores/feed.js'

const route = useRoute()

// Prices are watched on every screen.
useFeed()
useAway()
useSingleTaps()
useKeyboardRoom()
watch(usePreferredDark(), matchSystemBars, { immediate: true })

claimBackButton()
// Between the sheets' priority (100) and the router's (0).
useBackButton(1, (goBack) => {
  if (stepBack()) return
  if (route.path !== '/' && history.state.back) goBack()
  else leaveApp()
})
</script>

<template>
  <IonApp>
    <!-- Ionic's swipe back cannot stop to ask about unsaved edits, or to undo a step. -->
    <IonRouterOutlet :swipe-gesture="isPlatform('ios') && !isHeld()" />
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

/* A keyboard and large text together leave room for the field and its button only. */
@container app (height < 12rem) {
  .disclaimer {
    display: none;
  }
}
</style>
