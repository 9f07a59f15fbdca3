import { useJournal } from '../../stores/journal.js'
import HoldingsSheet from '../asset/HoldingsSheet.vue'
import NewCycleSheet from '../plan/NewCycleSheet.vue'
import { openSheet } from '../ui/sheets.js'
import DecisionSheet from './DecisionSheet.vue'
import FinishSheet from './FinishSheet.vue'

/** @import { Asset, Cycle, Level } from '../../helpers/journal/schema.js' */

/** @typedef {{ asset: Asset, cycle: Cycle, level: Level }} Subject */

/** @param {Subject} subject */
export async function recordDecision(subject) {
  const choice = await openSheet(DecisionSheet, { title: 'Record decision', ...subject })
  const asset = useJournal().find(subject.asset.symbol)?.asset
  const { side } = subject.level
  if (!asset || choice?.outcome !== 'followed' || !choice.amount) return
  if (side === 'sell' && asset.holdings === '0') return
  await openSheet(HoldingsSheet, { title: 'Update holdings?', asset, side, amount: choice.amount })
}

/** @param {Subject} subject */
export const correctDecision = (subject) =>
  openSheet(DecisionSheet, { title: 'Correct decision', ...subject })

/**
 * Leads through the reached levels, then finishes. Resolves with whether the cycle is completed.
 * @type {(symbol: string) => Promise<boolean>}
 */
export async function finishCycle(symbol) {
  const record = useJournal().find(symbol)
  if (record?.cycle.state !== 'armed') return record?.cycle.state === 'completed'
  const result = await openSheet(FinishSheet, { title: 'Finish cycle', opened: record })
  if (result?.level)
    await recordDecision({ asset: record.asset, cycle: record.cycle, level: result.level })
  return Boolean(result) && finishCycle(symbol)
}

/**
 * Resolves with whether a new cycle was started.
 * @type {(symbol: string) => Promise<boolean>}
 */
export async function newCycle(symbol) {
  const result = await openSheet(NewCycleSheet, {
    title: 'New cycle',
    opened: useJournal().find(symbol),
  })
  return result === 'finish' ? (await finishCycle(symbol)) && newCycle(symbol) : Boolean(result)
}
