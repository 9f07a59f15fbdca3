import { openSheet } from '../ui/sheets.js'
import FeedSheet from './FeedSheet.vue'

export const openFeedSheet = () => openSheet(FeedSheet, { title: 'Price feed' })
