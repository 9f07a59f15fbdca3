import { useJournal } from '../../stores/journal.js'
import { openSheet } from '../ui/sheets.js'
import RemoveAssetSheet from './RemoveAssetSheet.vue'

/** @param {string} symbol */
export const confirmRemoval = (symbol) =>
  openSheet(RemoveAssetSheet, {
    title: `Remove ${symbol}?`,
    symbol,
    submit: () => useJournal().removeAsset(symbol),
  })
