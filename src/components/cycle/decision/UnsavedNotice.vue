<script setup>
import { computed } from 'vue'
import { formatNames } from '../../../helpers/journal/text/labels.js'
import { keptPlan, levelsWithTyping } from '../../../helpers/journal/typed/typing.js'
import { RECORD } from '../../composables/props.js'
import AppNotice from '../../ui/AppNotice.vue'

const props = defineProps({ record: RECORD, action: { type: String, required: true } })

const text = computed(() => {
  const { record, action } = props
  if (keptPlan(record)) return `This Draft has edits that are not saved. ${action} deletes them.`
  const levels = levelsWithTyping(record)
  const names = formatNames(levels, record.asset.quoteCurrency)
  if (levels.length > 1) return `${names} have unsaved answers. ${action} deletes them.`
  return names && `${names} has an unsaved answer. ${action} deletes it.`
})
</script>

<template>
  <AppNotice v-if="text" fault>
    <p>{{ text }}</p>
  </AppNotice>
</template>
