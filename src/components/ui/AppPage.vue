<script setup>
import { IonPage, isPlatform } from '@ionic/vue'
import { computed, inject, provide } from 'vue'
import { useRouter } from 'vue-router'
import { isolate } from '../../helpers/values/format.js'
import { mayLeave } from '../composables/backStack.js'
import AppIcon from './AppIcon.vue'
import { IS_OPEN, TITLE_LINE } from './page.js'

const props = defineProps({
  title: { type: String, required: true },
  /** Where Back leads when this screen was opened directly. No button without it. */
  back: { type: String, default: '' },
})

const router = useRouter()
const TitleLine = inject(TITLE_LINE)
const { path } = router.currentRoute.value
const isOpen = computed(() => router.currentRoute.value.path === path)
provide(IS_OPEN, isOpen)

async function goBack() {
  if (!(await mayLeave())) return
  if (history.state.back) router.back()
  else router.replace(props.back)
}
</script>

<template>
  <IonPage>
    <ion-header role="banner">
      <div class="row bar">
        <button v-if="back" type="button" class="link glyph back" aria-label="Back" @click="goBack">
          <AppIcon :name="isPlatform('ios') ? 'chevronBack' : 'arrowBack'" />
        </button>
        <div class="title">
          <h1>{{ isolate(title) }}</h1>
          <TitleLine v-if="path !== '/' && isOpen" />
        </div>
        <div v-if="$slots.tools" class="row tools"><slot name="tools" /></div>
      </div>
    </ion-header>
    <slot />
  </IonPage>
</template>

<style scoped>
.bar {
  justify-content: start;
  gap: 0 16px;
  min-height: calc(56px + var(--ion-safe-area-top));
  padding: var(--ion-safe-area-top) var(--gutter) 0;
  border-bottom: 3px double var(--rule);
  background: var(--paper);
  font-size: min(1rem, 7.5vw);
}

.title {
  position: relative;
  display: grid;
  flex: 1 1 0;
  align-items: center;
  min-width: min(100% - 36px, 4.5em);
  min-height: 53px;
  font-size: 1.375em;
}

h1 {
  padding-block: 4px;
  font-size: 1em;
  line-height: 1.1;
}

/* The title makes room for a line by its scale alone, so that the bar keeps its height. */
h1:not(:only-child) {
  align-self: start;
  transform-origin: 0 0;
  scale: 0.9;

  @container app (width < 20rem) {
    scale: 0.6;
  }
}

.tools {
  justify-content: start;
  gap: 0 20px;
}

.tools :slotted(.link) {
  justify-content: flex-end;
}

/* A short word's target is wider than it looks. */
.tools :slotted(.link + .link:last-child) {
  margin-inline-start: -8px;
}

.back {
  margin-inline: -12px;
  color: var(--accent);
}
</style>
