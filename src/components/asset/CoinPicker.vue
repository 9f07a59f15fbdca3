<script setup>
import { computed, shallowRef } from 'vue'
import { searchCoins } from '../../helpers/market/coins.js'
import FormField from '../form/FormField.vue'
import { typedText } from '../form/typedText.js'

defineProps({ isAdded: { type: Function, required: true } })
defineEmits(['pick'])

const search = shallowRef('')
const coins = computed(() => searchCoins(search.value))
</script>

<template>
  <div class="stack">
    <FormField v-slot="{ control }" label="Search assets">
      <input
        :value="search"
        v-bind="control"
        type="search"
        placeholder="Name or symbol"
        autocomplete="off"
        autocorrect="off"
        spellcheck="false"
        @input="search = typedText($event)"
        @keydown.enter="coins.length > 0 && search && $emit('pick', coins[0])"
      />
    </FormField>
    <ul v-if="coins.length > 0">
      <li v-for="coin in coins" :key="coin.symbol">
        <button type="button" @click="$emit('pick', coin)">
          <b>{{ coin.symbol }}</b> <span class="name">{{ coin.name }}</span>
          <span v-if="isAdded(coin.symbol)" class="small"> Added</span>
        </button>
      </li>
    </ul>
    <p v-else role="status">No supported asset matches “{{ search }}”. Try its symbol.</p>
  </div>
</template>

<style scoped>
button {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  width: 100%;
  min-height: 48px;
  padding-block: 4px;
  border-bottom: 1px solid var(--rule);
}

b {
  min-width: 4.25rem;
  font-weight: 600;
}

.name {
  flex: auto;
  color: var(--faint-ink);
}
</style>
