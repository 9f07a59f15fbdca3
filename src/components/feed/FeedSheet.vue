<script setup>
import { computed, reactive, shallowRef } from 'vue'
import { SOURCES } from '../../helpers/edge/sources.js'
import AppNotice from '../ui/AppNotice.vue'
import AppSheet from '../ui/AppSheet.vue'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import { FEED_LABELS } from '../../helpers/market/feedStatus.js'
import FormField from '../form/FormField.vue'
import OutsideLink from '../ui/OutsideLink.vue'

/** @import { PropType } from 'vue' */
/** @import { FeedState } from '../../helpers/market/feedStatus.js' */
/** @import { Settings } from '../../helpers/journal/schema.js' */

const props = defineProps({
  /** A getter, because a sheet's props are set once and the feed moves on. */
  state: { type: /** @type {PropType<() => FeedState>} */ (Function), required: true },
  settings: { type: /** @type {PropType<Settings>} */ (Object), required: true },
  save: { type: Function, required: true },
})

const NAMES = Object.fromEntries(Object.entries(SOURCES).map(([id, { name }]) => [id, name]))

const id = shallowRef(props.settings.source)
/** @type {Partial<Settings['keys']>} */
const typedKeys = reactive({})
const source = computed(() => SOURCES[id.value])
const key = computed({
  get: () => typedKeys[id.value] ?? props.settings.keys[id.value],
  set: (typed) => (typedKeys[id.value] = typed),
})

const keyError = computed(() => {
  if (!key.value) return source.value.needsKey ? `${source.value.name} needs a key.` : ''
  return /^[!-~]{1,200}$/.test(key.value) ? '' : 'A key is one word of up to 200 plain characters.'
})
</script>

<template>
  <AppSheet
    action="Save source"
    :submit="() => save(id, { ...typedKeys })"
    :dirty="Object.keys(typedKeys).length > 0"
  >
    <AppNotice>
      <h3>{{ FEED_LABELS[state().status] }}</h3>
      <p>{{ state().reason }}</p>
      <p v-if="state().retryInSec">Next try in {{ state().retryInSec }} s.</p>
      <p v-else-if="state().status === 'retrying'">Trying again now.</p>
    </AppNotice>
    <ChoiceGroup v-model="id" label="Source" :options="NAMES" />
    <p>{{ source.terms }}</p>
    <div class="stack tight">
      <FormField
        v-slot="{ control }"
        label="API key"
        :hint="`Kept on this device, and sent only to ${source.name}.`"
        :error="keyError"
      >
        <input
          v-model.trim="key"
          v-bind="control"
          :placeholder="source.needsKey ? '' : 'Optional'"
          autocomplete="off"
          autocapitalize="off"
          autocorrect="off"
          spellcheck="false"
        />
      </FormField>
      <OutsideLink :href="source.keyPage">Get a free key</OutsideLink>
    </div>
  </AppSheet>
</template>
