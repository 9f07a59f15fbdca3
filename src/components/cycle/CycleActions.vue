<script setup>
import { IonButton } from '@ionic/vue'
import { computed } from 'vue'
import { useRouter } from 'vue-router'
import { assetPath } from '../composables/assetPath.js'
import { CYCLE } from '../composables/props.js'
import ActionBar from '../ui/ActionBar.vue'
import { finishCycle } from './flows.js'

const props = defineProps({
  symbol: { type: String, required: true },
  cycle: CYCLE,
})
defineEmits(['renew'])

const router = useRouter()
const state = computed(() => props.cycle.state)
const openPlan = () => router.push(assetPath(props.symbol, 'plan'))
</script>

<template>
  <ActionBar>
    <IonButton :fill="state === 'draft' ? 'solid' : 'outline'" @click="openPlan">
      <span>{{ state === 'draft' ? 'Edit plan' : 'View plan' }}</span>
    </IonButton>
    <IonButton v-if="state === 'armed'" fill="outline" @click="finishCycle(symbol)"
      >Finish cycle</IonButton
    >
    <IonButton
      v-if="cycle.levels.length > 0"
      :fill="state === 'completed' ? 'solid' : 'outline'"
      @click="$emit('renew')"
    >
      New cycle
    </IonButton>
  </ActionBar>
</template>
