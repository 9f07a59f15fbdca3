<script setup>
import { refDebounced } from '@vueuse/core'
import { computed, nextTick, onMounted, shallowRef, useTemplateRef, watch } from 'vue'
import { distance as distanceOf, KINDS } from '../../helpers/journal/level.js'
import {
  distanceError,
  readLevel,
  likelierKind,
  withDistance,
  withPrice,
} from '../../helpers/journal/typed/typedLevel.js'
import {
  formatAmountBriefly,
  formatDistance,
  KIND_NAMES,
} from '../../helpers/journal/text/labels.js'
import { numberField } from '../../helpers/values/field.js'
import { ASSET } from '../composables/props.js'
import { guardTappedSpot } from '../composables/useSingleTaps.js'
import ChoiceGroup from '../form/ChoiceGroup.vue'
import DecimalInput from '../form/DecimalInput.vue'
import NoteInput from '../form/NoteInput.vue'
import AppIcon from '../ui/AppIcon.vue'
import AmountInput from './AmountInput.vue'

/** @import { PropType } from 'vue' */
/** @import { TypedLevel } from '../../helpers/journal/typed/typedLevel.js' */

const props = defineProps({
  row: { type: /** @type {PropType<TypedLevel>} */ (Object), required: true },
  number: { type: Number, required: true },
  asset: ASSET,
  marketPrice: { type: String, default: '' },
  fresh: Boolean,
  readonly: Boolean,
  waitForEntry: Boolean,
  isAdded: Boolean,
  /** Its amount repeats an earlier level's, which is asked about there. */
  repeatsQuestion: Boolean,
})
const emit = defineEmits(['edit', 'kind', 'answer', 'inPrice', 'remove'])

const group = useTemplateRef('group')
const hasNote = shallowRef(props.row.note.text !== '')
const isMeasured = computed(() => Boolean(props.row.price.value && props.marketPrice))
const distanceIsTyped = computed(
  () => props.row.by === 'distance' && props.row.distance.text.trim() !== '',
)

// A new price must not rewrite the field that has the focus, or the next key would add to its text.
const focused = shallowRef('')
const measuredFrom = shallowRef(props.marketPrice)
watch([() => props.marketPrice, focused], ([price, name]) => {
  if (name !== 'percent') measuredFrom.value = price
})

/** A field stays the active one while the user is in another app. */
function noteFocus() {
  const { activeElement } = document
  const name = (group.value?.contains(activeElement) && activeElement?.getAttribute('name')) || ''
  if (name === 'price' || focused.value === 'price') emit('inPrice', name === 'price')
  focused.value = name
}

const distance = computed(() => {
  const [{ row }, marketPrice] = [props, measuredFrom.value]
  if (row.by === 'distance') return { ...row.distance, error: distanceError(row) }
  const percent = row.price.value && marketPrice && distanceOf(row.price.value, marketPrice)
  return numberField(percent ? percent.toFixed() : null)
})
const distanceHint = computed(() => {
  if (isMeasured.value) return formatDistance(props.row.price.value ?? '', props.marketPrice)
  return props.fresh || props.readonly ? '' : 'Needs price'
})

const amount = computed(() => {
  const { row, repeatsQuestion } = props
  return repeatsQuestion ? { ...row, amount: { text: row.amount.text, value: null } } : row
})
const amountHint = computed(() =>
  props.repeatsQuestion ? 'As above' : formatAmountBriefly(readLevel(props.row), props.asset),
)

// Every sell price is below the market while its first digits are typed.
const afterPause = refDebounced(
  computed(() => props.row),
  900,
)
const offer = computed(() => {
  const kind = likelierKind(props.row, props.marketPrice)
  // A Sell that waits for a lower entry may well lie below today's price.
  if (props.readonly || (props.waitForEntry && kind === 'stop')) return undefined
  return kind === likelierKind(afterPause.value, props.marketPrice) ? kind : undefined
})

onMounted(() => {
  if (!props.isAdded) return
  const name = props.row.by === 'distance' && props.fresh ? 'percent' : 'price'
  group.value
    ?.querySelector(/** @type {'input'} */ (`[name=${name}]`))
    ?.focus({ preventScroll: true })
  group.value?.scrollIntoView({ block: 'end' })
})

function remove() {
  // The next level's bin moves under the finger.
  guardTappedSpot()
  emit('remove')
}

async function addNote() {
  hasNote.value = true
  await nextTick()
  group.value?.querySelector('textarea')?.focus()
}
</script>

<template>
  <div
    ref="group"
    class="level"
    role="group"
    :aria-label="`Level ${number}`"
    @focusin="noteFocus"
    @focusout="noteFocus"
  >
    <div class="head">
      <ChoiceGroup
        :model-value="row.kind"
        label="Kind"
        :options="KIND_NAMES"
        :disabled="readonly"
        compact
        @update:model-value="emit('kind', { kind: $event })"
      />
      <div v-if="!readonly" class="tools">
        <button type="button" class="link glyph" aria-label="Note" @click="addNote">
          <AppIcon name="note" />
        </button>
        <button type="button" class="link glyph" aria-label="Remove level" @click="remove">
          <AppIcon name="trash" />
        </button>
      </div>
    </div>
    <div class="fields" :class="{ wide: marketPrice.startsWith('0.00') }">
      <DecimalInput
        :model-value="row.price"
        label="Price"
        kind="price"
        :unit="asset.quoteCurrency"
        :placeholder="`At or ${KINDS[row.kind].trigger}`"
        :required="!distanceIsTyped"
        :readonly
        @update:model-value="emit('edit', withPrice(row, $event))"
      />
      <DecimalInput
        :model-value="distance"
        label="Distance"
        kind="percent"
        unit="%"
        placeholder=""
        :hint="distanceHint"
        :readonly="readonly || !fresh"
        @update:model-value="emit('edit', withDistance(row, $event, marketPrice))"
      />
      <AmountInput
        :typed="amount"
        :asset
        :price="row.price.value"
        :hint="amountHint"
        :readonly
        @edit="emit('edit', { ...$event, isAmountRepeated: false })"
        @answer="emit('answer', $event)"
      />
    </div>
    <NoteInput
      v-if="hasNote || row.note.text"
      :model-value="row.note"
      :readonly
      @update:model-value="((hasNote = true), emit('edit', { note: $event }))"
    />
    <div v-if="offer" class="row">
      <p class="small">This is {{ KINDS[offer].trigger }} the price, so it is already reached.</p>
      <button type="button" class="offer" @click="emit('kind', { kind: offer, keepsPrice: true })">
        Make it a {{ KIND_NAMES[offer] }}
      </button>
    </div>
  </div>
</template>

<style scoped>
.level {
  display: flex;
  flex-direction: column;
  gap: 6px;
  padding-block: 14px 8px;
  border-bottom: 1px solid var(--rule);
}

/* Levels out of view are not styled again each time a sheet or screen moves. */
.level:nth-child(n + 5) {
  content-visibility: auto;
  contain-intrinsic-block-size: auto 9rem;
}

.head,
.fields {
  display: flex;
  flex-wrap: wrap;
  justify-content: end;
  gap: 4px 8px;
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
  flex: 1 1 6.25rem;

  &:nth-child(2) {
    flex: 0.5 1 5.25rem;
    /* A label that wrapped would push this field below its neighbours. */
    min-width: min-content;

    :deep(label) {
      white-space: nowrap;
    }

    :deep(input) {
      width: 0;
      min-width: 100%;
    }
  }
}

.fields > .switchable {
  flex-basis: 7.75rem;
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
