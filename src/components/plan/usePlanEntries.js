import { computed, shallowRef, watch } from 'vue'
import { planVersion } from '../../helpers/journal/cycle.js'
import { enteredLevel, levelEntry, nextEntry } from '../../helpers/journal/planEntry.js'

/** @import { Plan } from '../../helpers/journal/cycle.js' */
/** @import { PlannedLevel } from '../../helpers/journal/level.js' */
/** @import { LevelEntry } from '../../helpers/journal/planEntry.js' */
/** @typedef {LevelEntry & { key: number }} Row */

/** @param {Row[]} rows */
const asTyped = (rows) =>
  JSON.stringify(
    rows.map((row) => [
      row.kind,
      row.price.text || row.distance.text,
      row.amount.text,
      row.note.text,
    ]),
  )

/**
 * The levels as they stand in the editor, which may differ from the saved plan.
 * @param {() => import('../../helpers/journal/schema.js').Cycle} cycle
 */
export function usePlanEntries(cycle) {
  const rows = shallowRef(/** @type {Row[]} */ ([]))
  const saved = shallowRef('')
  const locked = shallowRef(false)
  /** While this editor stores the plan and leaves, it does not redraw for its own change. */
  const storing = shallowRef(false)
  const dirty = computed(() => asTyped(rows.value) !== saved.value)
  let version = ''
  let keys = 0

  /** @param {PlannedLevel[]} levels */
  function fill(levels) {
    rows.value = levels.map((level) => ({ ...levelEntry(level), key: keys++ }))
  }

  // Another tab can change the plan. Typing survives that, unless the plan is now locked.
  watch(
    [() => planVersion(cycle()), () => cycle().state !== 'draft', storing],
    ([latest, isLocked]) => {
      // Filling makes new fields, which would take the focus from an unchanged plan.
      if (latest === version && isLocked === locked.value) return
      if (storing.value || (version && dirty.value && !isLocked)) return
      fill(cycle().levels)
      saved.value = asTyped(rows.value)
      locked.value = isLocked
      version = latest
    },
    { immediate: true },
  )

  return {
    rows,
    locked,
    dirty,
    fill,
    /** @param {(plan: Plan) => Promise<unknown>} write Resolves to something truthy once stored. */
    async store(write) {
      storing.value = true
      const sent = rows.value
      let stored
      try {
        stored = await write({ version, levels: sent.map(enteredLevel) })
      } finally {
        if (stored) {
          saved.value = asTyped(sent)
          version = planVersion(cycle())
        }
        // What was typed during the write is still unsaved, so the editor may stay open.
        if (!stored || dirty.value) storing.value = false
      }
      return stored
    },
    discard: () => (saved.value = asTyped(rows.value)),
    add() {
      const added = { ...nextEntry(rows.value.at(-1)), key: keys++ }
      rows.value = [...rows.value, added]
      return added
    },
    /** @type {(key: number, change: Partial<LevelEntry>) => void} */
    edit(key, change) {
      rows.value = rows.value.map((row) => (row.key === key ? { ...row, ...change } : row))
    },
    /** @param {number} key */
    remove(key) {
      rows.value = rows.value.filter((row) => row.key !== key)
    },
  }
}
