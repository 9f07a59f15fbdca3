<script setup>
import { IonButton } from '@ionic/vue'
import { close } from 'ionicons/icons'
import { useTemplateRef, watch } from 'vue'
import ActionBar from './ActionBar.vue'
import AppIcon from './AppIcon.vue'
import { useAction } from '../composables/useAction.js'
import { useFieldCheck } from '../form/useFieldCheck.js'

const props = defineProps({
  title: { type: String, default: '' },
  message: { type: String, default: '' },
  action: { type: String, required: true },
  /** Does the action. The sheet closes once it succeeds, and keeps its form if it fails. */
  submit: { type: Function, default: () => {} },
  /** A worded way out, for a question that has two answers. */
  cancel: { type: String, default: '' },
  failure: { type: String, default: undefined },
  destructive: Boolean,
  disabled: Boolean,
  dirty: Boolean,
})
const emit = defineEmits(['close', 'dirty'])

const form = useTemplateRef('form')
const fieldsAreValid = useFieldCheck()
const { error, run } = useAction(props.failure)
let done = false

watch(
  () => props.dirty,
  (dirty) => emit('dirty', dirty),
)

const act = () =>
  run(async () => {
    if (done || props.disabled || !(await fieldsAreValid(form.value))) return
    const result = await props.submit()
    done = true
    emit('close', result ?? true)
  })
</script>

<template>
  <div class="sheet">
    <form ref="form" class="stack" novalidate @submit.prevent="act">
      <div class="head">
        <h2>{{ title }}</h2>
        <button type="button" class="link glyph" aria-label="Close" @click="emit('close')">
          <AppIcon :icon="close" />
        </button>
      </div>
      <p v-if="message">{{ message }}</p>
      <slot />
    </form>
    <ActionBar :error>
      <IonButton v-if="cancel" fill="outline" @click="emit('close')">{{ cancel }}</IonButton>
      <IonButton :class="{ destructive }" :disabled @click="act">{{ action }}</IonButton>
    </ActionBar>
  </div>
</template>

<style scoped>
.sheet {
  display: flex;
  flex-direction: column;
  min-height: 0;
}

form {
  padding: 10px var(--gutter) 20px;
  overflow-y: auto;
}

.head {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: -8px;
}
</style>
