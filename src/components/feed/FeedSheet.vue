<script setup>
import { computed, reactive, shallowRef } from 'vue'
import { SOURCES } from '../../helpers/edge/sources.js'
import { keyError } from '../../helpers/market/apiKey.js'
import { useFeed } from '../../stores/feed.js'
import { useSettings } from '../../stores/settings.js'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import FormField from '../form/FormField.vue'
import AppNotice from '../ui/AppNotice.vue'
import AppSheet from '../ui/AppSheet.vue'
import OutsideLink from '../ui/OutsideLink.vue'

const NAMES = Object.fromEntries(Object.entries(SOURCES).map(([id, { name }]) => [id, name]))

const feed = useFeed()
const settings = useSettings()

const id = shallowRef(settings.current.source)
const source = computed(() => SOURCES[id.value])
/** Only the key on screen is saved. The other is kept while the sheet is open. */
const keys = reactive({ ...settings.current.keys })
const deletesKey = computed(() => keys[id.value] === '' && settings.current.keys[id.value] !== '')
const hint = computed(() => {
  const { name, needsKey } = source.value
  if (!deletesKey.value) {
    return `Sent only to ${name}. Kept on this device, and in any backups that the device makes.`
  }
  return `Saving deletes this key${needsKey ? ', and CoinGecko is then the source' : ''}.`
})
</script>

<template>
  <AppSheet
    action="Save source"
    :submit="() => feed.saveSource(id, keys[id])"
    :dirty="keys[id] !== settings.current.keys[id]"
  >
    <AppNotice>
      <h3>{{ feed.state.label }}</h3>
      <p>{{ feed.state.reason }}</p>
      <p v-if="feed.nextTrySec">Next try in {{ feed.nextTrySec }} s.</p>
      <p v-else-if="feed.state.status === 'retrying'">Trying again now.</p>
    </AppNotice>
    <ChoiceGroup v-model="id" label="Source" :options="NAMES" />
    <p>{{ source.terms }}</p>
    <div class="stack tight">
      <FormField
        v-slot="{ control }"
        label="API key"
        :hint
        :error="deletesKey ? '' : keyError(keys[id], source)"
      >
        <input
          v-model.trim="keys[id]"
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
