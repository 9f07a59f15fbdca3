<script setup>
import { IonIcon } from '@ionic/vue'
import { informationCircleOutline, warningOutline } from 'ionicons/icons'

defineProps({ fault: Boolean })
</script>

<template>
  <div class="notice" :role="fault ? 'alert' : undefined">
    <IonIcon :icon="fault ? warningOutline : informationCircleOutline" aria-hidden="true" />
    <div><slot /></div>
  </div>
</template>

<style scoped>
.notice {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: var(--radius);
  background: var(--wash);
  font-size: 0.875rem;

  > div {
    flex: 1;
  }

  > ion-icon {
    margin-top: calc(0.61rem - 9px);
    font-size: 18px;
  }

  &[role='alert'] > ion-icon {
    color: var(--fault);
  }
}
</style>
