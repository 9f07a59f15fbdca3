<script setup>
import { IonButton } from '@ionic/vue'
import { computed, shallowRef, useTemplateRef, watch } from 'vue'
import { exactCoins, pairCurrency, searchCoins } from '../../helpers/market/coins.js'
import { usePlanning } from '../../stores/planning.js'
import { useAction } from '../composables/useAction.js'
import FormField from '../form/FormField.vue'
import { typedText } from '../form/typedText.js'
import ActionResult from '../ui/ActionResult.vue'
import CoinList from './CoinList.vue'

/** @import { Coin } from '../../helpers/market/coins.js' */

const emit = defineEmits(['pick'])

const planning = usePlanning()
const { error, busy, run } = useAction('Not searched')
const typed = shallowRef('')
const text = computed(() => typed.value.trim())
const builtIn = computed(() => searchCoins(text.value))
const found = shallowRef(/** @type {Coin[] | null} */ (null))

let search = new AbortController()

watch(text, () => {
  search.abort()
  found.value = null
  error.value = ''
})

// Built-in matches can push the results below the fold.
watch(useTemplateRef('results'), (results) =>
  results?.firstElementChild?.scrollIntoView({ block: 'center' }),
)

const searchCoinGecko = () =>
  run(async () => {
    search = new AbortController()
    found.value = await planning.searchCoinGecko(text.value, search.signal)
  })

/** @param {Coin} coin */
const pick = (coin) => emit('pick', coin, pairCurrency(text.value, coin))

/** @param {KeyboardEvent} enter */
function pickOrSearch(enter) {
  // Safari ends the composition before its Enter, and marks that by the code alone.
  if (enter.isComposing || enter.keyCode === 229) return
  const [exact] = exactCoins(text.value)
  if (exact) pick(exact)
  else if (text.value) searchCoinGecko()
}
</script>

<template>
  <div class="stack">
    <FormField v-slot="{ control }" label="Search assets">
      <input
        :value="typed"
        v-bind="control"
        type="search"
        placeholder="Name or symbol"
        autocomplete="off"
        autocorrect="off"
        spellcheck="false"
        @input="typed = typedText($event)"
        @keydown.enter="pickOrSearch"
      />
    </FormField>
    <CoinList v-if="builtIn.length > 0" :coins="builtIn" @pick="pick" />
    <p v-else role="status">No built-in asset matches “{{ text }}”.</p>
    <section v-if="found?.length" ref="results">
      <h2>On CoinGecko</h2>
      <CoinList :coins="found" @pick="pick" />
    </section>
    <p v-else-if="found" role="status">CoinGecko has no coin that matches “{{ text }}”.</p>
    <div v-else-if="text" class="stack tight">
      <IonButton fill="outline" :disabled="busy" @click="searchCoinGecko"
        >Search CoinGecko</IonButton
      >
      <ActionResult :error />
      <p v-if="!error" class="small">
        {{ busy ? 'Searching…' : 'This sends what you typed to CoinGecko.' }}
      </p>
    </div>
  </div>
</template>
