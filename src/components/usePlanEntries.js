import { computed, shallowRef, watch } from 'vue'
import { planVersion } from '../helpers/cycle.js'
import { enteredLevel, levelEntry } from '../helpers/entry.js'

/** @import { LevelEntry } from '../helpers/entry.js' */
/** @typedef {LevelEntry & { key: number }} Row */

/** @param {Row[]} rows */
const asTyped = (rows) =>
  JSON.stringify(rows.map((row) => [row.side, row.price.text, row.amount.text, row.note.text]))

/**
 * The levels as they stand in the editor, which may differ from the saved plan.
 * @param {() => import('../helpers/schema.js').Cycle} cycle
 */
export function usePlanEntries(cycle) {
  const rows = shallowRef(/** @type {Row[]} */ ([]))
  const saved = shallowRef('')
  const locked = computed(() => cycle().state !== 'draft')
  const dirty = computed(() => asTyped(rows.value) !== saved.value)
  let version = ''

  function reset() {
    rows.value = cycle().levels.map((level, key) => ({ key, ...levelEntry(level) }))
    saved.value = asTyped(rows.value)
    version = planVersion(cycle())
  }
  reset()
  // Another tab can change the plan. Typing survives that, unless the plan is now locked.
  watch([() => planVersion(cycle()), locked], () => (locked.value || !dirty.value) && reset())

  return {
    rows,
    locked,
    dirty,
    reset,
    plan: () => ({ version, levels: rows.value.map(enteredLevel) }),
    add() {
      const key = (rows.value.at(-1)?.key ?? 0) + 1
      rows.value = [...rows.value, { key, ...levelEntry() }]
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
