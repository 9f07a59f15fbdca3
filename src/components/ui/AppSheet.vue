<script setup>
import { IonButton } from '@ionic/vue'
import { refDebounced, useResizeObserver } from '@vueuse/core'
import { computed, useTemplateRef, watchSyncEffect } from 'vue'
import { useAction } from '../composables/useAction.js'
import { showFocusedField } from '../composables/useKeyboardRoom.js'
import { guardTappedSpot } from '../composables/useSingleTaps.js'
import { useUnloadGuard } from '../composables/useUnloadGuard.js'
import { useFieldCheck } from '../form/useFieldCheck.js'
import ActionBar from './ActionBar.vue'
import AppIcon from './AppIcon.vue'

const SLOW_MS = 200

const props = defineProps({
  title: { type: String, default: '' },
  message: { type: String, default: '' },
  /** The main button. A sheet whose rows are its choices has none. */
  action: { type: String, default: '' },
  /** Asks what the action still needs to know, which `submit` is given. No answer calls it off. */
  ask: { type: Function, default: () => true },
  /** Does the action. The sheet closes once it succeeds, and keeps its form if it fails. */
  submit: { type: Function, default: () => {} },
  /** A worded way out, for a question that has two answers. */
  cancel: { type: String, default: '' },
  failure: { type: String, default: undefined },
  progress: { type: String, default: 'Saving…' },
  destructive: Boolean,
  disabled: Boolean,
  dirty: Boolean,
  /** Its action cannot be undone, or must be read first, so it takes no early tap. */
  final: Boolean,
})
const emit = defineEmits(['close', 'state'])

const form = useTemplateRef('form')
const fieldsAreValid = useFieldCheck()
const { error, busy, run } = useAction(props.failure)
/** Most saves end sooner than the eye could follow a busy state, which would only flicker. */
const isSlow = refDebounced(busy, SLOW_MS)
const looksBusy = computed(() => isSlow.value && busy.value)
let done = false

watchSyncEffect(() => emit('state', { dirty: props.dirty, busy: busy.value }))
useUnloadGuard(() => props.dirty)
// What stands beside the buttons can grow over the field that is being typed in.
useResizeObserver(form, showFocusedField)
if (props.final || props.destructive) guardTappedSpot()

/**
 * Does some work, and closes the sheet with its result.
 * @param {Function} work
 */
const finish = (work) =>
  run(async () => {
    if (done) return
    const result = await work()
    done = true
    emit('close', result ?? true)
  })

async function act() {
  if (props.disabled || busy.value || !(await fieldsAreValid(form.value))) return
  const answer = await props.ask()
  if (answer) finish(() => props.submit(answer))
}
</script>

<template>
  <div class="sheet" :aria-busy="looksBusy">
    <div class="head">
      <h2>{{ title }}</h2>
      <button
        type="button"
        class="link glyph"
        aria-label="Close"
        :disabled="looksBusy"
        @click="emit('close')"
      >
        <AppIcon name="close" />
      </button>
    </div>
    <form ref="form" class="stack" tabindex="0" novalidate @submit.prevent="act">
      <p v-if="message">{{ message }}</p>
      <slot :finish />
    </form>
    <ActionBar v-if="action" :error :status="looksBusy ? progress : ''">
      <IonButton v-if="cancel" fill="outline" :disabled="looksBusy" @click="emit('close')">
        <span>{{ cancel }}</span>
      </IonButton>
      <slot name="other" :finish :busy="looksBusy" />
      <IonButton :class="{ destructive }" :disabled="disabled || looksBusy" @click="act">
        <span>{{ action }}</span>
      </IonButton>
    </ActionBar>
  </div>
</template>

<style scoped>
.sheet {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 10px var(--gutter) 2px;
}

h2 {
  font-size: min(1.25rem, 7.5vw);
}

form {
  padding: 4px var(--gutter) 20px;
  overflow-y: auto;
  outline-offset: -2px;
}
</style>
