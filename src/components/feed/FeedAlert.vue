<script setup>
import { useFeed } from '../../stores/feed.js'
import AppNotice from '../ui/AppNotice.vue'

const feed = useFeed()
</script>

<template>
  <AppNotice v-if="feed.state.needsUser" fault>
    <h3>Levels are not being checked</h3>
    <p>{{ feed.state.reason }}</p>
  </AppNotice>
</template>
