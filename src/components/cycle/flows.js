import { decisionOn } from '../../helpers/journal/status.js'
import { useJournal } from '../../stores/journal.js'
import NewCycleSheet from '../plan/NewCycleSheet.vue'
import { openSheet } from '../ui/sheets.js'
import DecisionSheet from './decision/DecisionSheet.vue'
import FinishSheet from './FinishSheet.vue'

/** @import { Cycle, Level } from '../../helpers/journal/schema.js' */

/** @type {(symbol: string, cycle: Cycle, level: Level) => Promise<unknown>} */
export const openDecision = (symbol, cycle, level) =>
  openSheet(DecisionSheet, {
    title: decisionOn(cycle.decisions, level) ? 'Correct decision' : 'Record decision',
    opened: useJournal().find(symbol),
    cycle,
    level,
    answerFirst: openDecision,
  })

/**
 * Leads through the levels to answer, then finishes. Resolves with whether the cycle is completed.
 * @type {(symbol: string) => Promise<boolean>}
 */
export async function finishCycle(symbol) {
  const record = useJournal().find(symbol)
  if (record?.cycle.state !== 'armed') return record?.cycle.state === 'completed'
  const result = await openSheet(FinishSheet, { title: 'Finish cycle', opened: record })
  if (result?.level) await openDecision(symbol, result.cycle, result.level)
  return Boolean(result) && finishCycle(symbol)
}

/**
 * Resolves with whether a new cycle was started.
 * @type {(symbol: string, chosen?: object) => Promise<boolean>}
 */
export async function newCycle(symbol, chosen) {
  const opened = useJournal().find(symbol)
  const result = await openSheet(NewCycleSheet, { title: 'New cycle', opened, chosen })
  if (!result?.finishFirst) return Boolean(result)
  return (await finishCycle(symbol)) && newCycle(symbol, result.choices)
}
