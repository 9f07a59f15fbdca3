<script setup>
import { refDebounced } from '@vueuse/core'
import { computed, nextTick, shallowRef, useTemplateRef } from 'vue'
import { distance as distanceOf, KINDS } from '../../helpers/journal/level.js'
import {
  distanceError,
  likelierKind,
  withDistance,
  withKind,
  withPrice,
} from '../../helpers/journal/planEntry.js'
import { formatDistance, KIND_NAMES } from '../../helpers/journal/text/labels.js'
import { numberEntry } from '../../helpers/values/entry.js'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import DecimalInput from '../form/DecimalInput.vue'
import NoteInput from '../form/NoteInput.vue'
import AppIcon from '../ui/AppIcon.vue'

/** @import { PropType } from 'vue' */
/** @import { Kind } from '../../helpers/journal/level.js' */
/** @import { LevelEntry } from '../../helpers/journal/planEntry.js' */

const props = defineProps({
  entry: { type: /** @type {PropType<LevelEntry>} */ (Object), required: true },
  number: { type: Number, required: true },
  symbol: { type: String, required: true },
  currency: { type: String, required: true },
  marketPrice: { type: String, default: '' },
  fresh: Boolean,
  readonly: Boolean,
})
const emit = defineEmits(['edit', 'remove'])

const group = useTemplateRef('group')
const hasNote = shallowRef(props.entry.note.text !== '')
const freshPrice = computed(() => (props.fresh ? props.marketPrice : null))
const isMeasured = computed(() => Boolean(props.entry.price.value && props.marketPrice))
const distanceIsTyped = computed(
  () => props.entry.by === 'distance' && props.entry.distance.text !== '',
)

const distance = computed(() => {
  const { entry, marketPrice } = props
  if (entry.by === 'distance') return { ...entry.distance, error: distanceError(entry) }
  const percent = entry.price.value && marketPrice && distanceOf(entry.price.value, marketPrice)
  return numberEntry(percent ? percent.toFixed() : null)
})
const distanceHint = computed(() => {
  if (isMeasured.value) return formatDistance(props.entry.price.value ?? '', props.marketPrice)
  return props.fresh ? '' : 'No price'
})

// Every sell price is below the market while its first digits are typed.
const settled = refDebounced(
  computed(() => props.entry),
  900,
)
const offer = computed(() => {
  const kind = likelierKind(props.entry, props.marketPrice)
  return !props.readonly && kind === likelierKind(settled.value, props.marketPrice)
    ? kind
    : undefined
})

async function addNote() {
  hasNote.value = true
  await nextTick()
  group.value?.querySelector('textarea')?.focus()
}
</script>

<template>
  <div ref="group" class="level" role="group" :aria-label="`Level ${number}`">
    <div class="head">
      <ChoiceGroup
        :model-value="entry.kind"
        label="Kind"
        :options="KIND_NAMES"
        :disabled="readonly"
        compact
        @update:model-value="
          emit('edit', withKind(entry, /** @type {Kind} */ ($event), freshPrice))
        "
      />
      <div v-if="!readonly" class="tools">
        <button type="button" class="link glyph" aria-label="Note" @click="addNote">
          <AppIcon name="note" />
        </button>
        <button type="button" class="link glyph" aria-label="Remove level" @click="emit('remove')">
          <AppIcon name="trash" />
        </button>
      </div>
    </div>
    <div class="fields" :class="{ wide: marketPrice.startsWith('0.00') }">
      <DecimalInput
        :model-value="entry.price"
        label="Price"
        kind="price"
        :unit="currency"
        :placeholder="`At or ${KINDS[entry.kind].trigger}`"
        :required="!distanceIsTyped"
        :readonly
        @update:model-value="emit('edit', withPrice(entry, $event))"
      />
      <DecimalInput
        :model-value="distance"
        label="Distance"
        kind="percent"
        unit="%"
        placeholder=""
        :hint="distanceHint"
        :readonly="readonly || !fresh"
        @update:model-value="emit('edit', withDistance(entry, $event, marketPrice))"
      />
      <DecimalInput
        :model-value="entry.amount"
        label="Amount"
        kind="amount"
        :unit="symbol"
        :readonly
        @update:model-value="emit('edit', { amount: $event })"
      />
    </div>
    <NoteInput
      v-if="hasNote || entry.note.text"
      :model-value="entry.note"
      :readonly
      @update:model-value="((hasNote = true), emit('edit', { note: $event }))"
    />
    <div v-if="offer" class="row">
      <p class="small">This is {{ KINDS[offer].trigger }} the price, so it is already reached.</p>
      <button
        type="button"
        class="offer"
        @click="emit('edit', withPrice({ ...entry, kind: offer }, entry.price))"
      >
        Make it a {{ KIND_NAMES[offer] }}
      </button>
    </div>
  </div>
</template>

<style scoped>
.level {
  display: flex;
  flex-direction: column;
  gap: 4px;
  padding-block: 10px 4px;
  border-bottom: 1px solid var(--rule);
}

/* Levels out of view are not styled again each time a sheet or screen moves. */
.level:nth-child(n + 6) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 9rem;
}

.head,
.fields {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 0 8px;
}

.choices {
  flex: 1 1 14rem;
}

.tools {
  display: flex;

  .glyph {
    margin: 0;
  }
}

.fields > * {
  --room: 5.8rem;
  flex: 1 1 6.75rem;

  &:nth-child(2) {
    flex-basis: 5.5rem;
  }
}

/* A coin this cheap has long prices and long amounts. */
.wide > :first-child {
  --room: 9rem;
  flex-basis: 10rem;
}

.wide > :last-child,
.fields > .refused {
  --room: 100vw;
  flex-basis: 100%;
}

.row .small {
  flex: 1 1 8rem;
}
</style>
