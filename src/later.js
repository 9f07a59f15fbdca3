// All that the first screen does not need. It is one file in the build, fetched once that screen
// is painted, so that nothing opens late and an open tab outlives a new build.

// Ionic would fetch these at the first change of screen, when a new build may have deleted them.
export { iosTransitionAnimation, mdTransitionAnimation } from '@ionic/vue'

export { default as ReachedLine } from './components/asset/ReachedLine.vue'
export { default as AwayLine } from './components/feed/AwayLine.vue'
export { default as FeedSheet } from './components/feed/FeedSheet.vue'
export { default as BackupReminder } from './components/storage/BackupReminder.vue'
export { default as ReadFaults } from './components/storage/ReadFaults.vue'
export { default as RestoreButton } from './components/storage/RestoreButton.vue'
export { openSheet } from './components/ui/sheets.js'
export { useAway } from './stores/away.js'
export { useStorageAudit } from './stores/storageAudit.js'
export { default as AddAssetView } from './views/AddAssetView.vue'
export { default as AssetDetailView } from './views/AssetDetailView.vue'
export { default as ExportView } from './views/ExportView.vue'
export { default as HelpView } from './views/HelpView.vue'
export { default as HistoryView } from './views/HistoryView.vue'
export { default as IntroductionView } from './views/IntroductionView.vue'
export { default as PlanEditorView } from './views/PlanEditorView.vue'
export { default as ReviewView } from './views/ReviewView.vue'
