<script setup>
defineProps({
  /** One of ionicons' data URLs, never the user's text. */
  icon: { type: String, required: true },
})
</script>

<template>
  <!-- Inline, because each ion-icon is a web component that takes milliseconds to start. -->
  <!-- eslint-disable-next-line vue/no-v-html -->
  <span class="icon" aria-hidden="true" v-html="icon.slice(icon.indexOf('<svg'))" />
</template>

<style>
.icon {
  flex: none;
  width: 1em;
  height: 1em;
  font-size: 1.15em;
}

.ionicon {
  display: block;
  fill: currentColor;
  stroke: currentColor;
}

.ionicon-fill-none {
  fill: none;
}

.ionicon-stroke-width {
  stroke-width: 32px;
}
</style>
