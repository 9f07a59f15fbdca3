<script setup>
import FeedChip from './FeedChip.vue'
import FeedSheet from './FeedSheet.vue'
import OutsideLink from '../ui/OutsideLink.vue'
import { openSheet } from '../ui/sheets.js'
import { useAction } from '../composables/useAction.js'

/** @import { PropType } from 'vue' */
/** @import { FeedState } from '../../helpers/market/feedStatus.js' */

const props = defineProps({
  state: { type: /** @type {PropType<FeedState>} */ (Object), required: true },
  settings: { type: Object, required: true },
  save: { type: Function, required: true },
  creditCoinGecko: Boolean,
})

const { run } = useAction()
const open = () =>
  run(() =>
    openSheet(FeedSheet, {
      title: 'Price feed',
      state: () => props.state,
      settings: props.settings,
      save: props.save,
    }),
  )
</script>

<template>
  <div class="row">
    <FeedChip :status="state.status" @click="open" />
    <OutsideLink v-if="creditCoinGecko" href="https://www.coingecko.com">
      Powered by CoinGecko
    </OutsideLink>
  </div>
</template>

<style scoped>
.link {
  font-size: 0.8125rem;
  font-weight: 400;
  color: var(--faint-ink);
}
</style>
