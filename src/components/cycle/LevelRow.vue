<script setup>
import { computed } from 'vue'
import { kindOf } from '../../helpers/journal/level.js'
import { KIND_LABELS } from '../../helpers/journal/text/labels.js'
import { formatPrice } from '../../helpers/values/format.js'
import { LEVEL } from '../composables/props.js'
import AppIcon from '../ui/AppIcon.vue'
import StatusTag from './StatusTag.vue'

const props = defineProps({
  level: LEVEL,
  currency: { type: String, required: true },
  amount: { type: String, default: '' },
  distance: { type: String, default: '' },
})

const kind = computed(() => kindOf(props.level))
const price = computed(() => formatPrice(props.level.price, props.currency))
</script>

<template>
  <div class="row head">
    <span class="kind"
      ><AppIcon :name="kind" /> <span>{{ KIND_LABELS[kind] }}</span></span
    >
    <span v-if="amount && distance" class="small">{{ amount }}</span>
    <StatusTag :status="level.status" />
  </div>
  <div class="row amounts">
    <span class="figure fitted" :style="{ '--length': price.length }">{{ price }}</span>
    <span v-if="distance || amount" class="small">{{ distance || amount }}</span>
    <slot />
  </div>
</template>

<style scoped>
.kind {
  display: flex;
  gap: 4px;
  font-size: 0.875rem;
  font-weight: 500;
}

.head {
  gap: 0 6px;

  .small {
    flex-basis: 2.5em;
    font-size: 0.8125rem;
    overflow-wrap: break-word;
  }

  .pending {
    font-weight: 400;
  }
}

.amounts {
  gap: 0 10px;
}

.figure {
  --size: 1.25rem;
}

.small {
  flex: 1 1 4em;
  line-height: 1.2;
}
</style>
