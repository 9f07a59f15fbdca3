<script>
import { cached } from '../../helpers/values/format.js'
import * as ICONS from './icons.js'

// Copying a parsed icon is several times as fast as parsing it again.
const parsed = cached((name) =>
  document.createRange().createContextualFragment(ICONS[/** @type {keyof typeof ICONS} */ (name)]),
)

/** @type {import('vue').FunctionDirective<HTMLElement, string>} */
function vIcon(element, { value, oldValue }) {
  if (value !== oldValue) element.replaceChildren(parsed(value).cloneNode(true))
}
</script>

<script setup>
defineProps({
  name: {
    type: /** @type {import('vue').PropType<keyof typeof import('./icons.js')>} */ (String),
    required: true,
  },
})
</script>

<template>
  <!-- Inline, because each ion-icon is a web component that takes milliseconds to start. -->
  <span v-icon="name" class="icon" aria-hidden="true" />
</template>

<style>
.icon {
  flex: none;
  width: 1em;
  height: 1em;
  font-size: 1.15em;

  svg {
    display: block;
    fill: currentColor;
  }
}
</style>
