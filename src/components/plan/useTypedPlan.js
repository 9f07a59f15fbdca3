import { objectOmit } from '@vueuse/core'
import { computed, shallowRef, watch } from 'vue'
import { planVersion } from '../../helpers/journal/cycle.js'
import { canWaitForEntry } from '../../helpers/journal/level.js'
import {
  readLevel,
  followPrice,
  typedLevel,
  nextLevel,
  withKind,
} from '../../helpers/journal/typed/typedLevel.js'
import { keptPlan, withUnsavedPlan } from '../../helpers/journal/typed/typing.js'
import { useKeptTyping } from './useKeptTyping.js'

/** @import { Plan } from '../../helpers/journal/cycle.js' */
/** @import { Kind } from '../../helpers/journal/level.js' */
/** @import { TypedLevel } from '../../helpers/journal/typed/typedLevel.js' */
/** @typedef {TypedLevel & { key: number }} Row */

/**
 * The plan as it stands in the editor, which may differ from the saved one.
 * @param {() => import('../../helpers/journal/schema.js').AssetRecord} record
 * @param {() => string | null | undefined} freshPrice
 */
export function useTypedPlan(record, freshPrice) {
  const rows = shallowRef(/** @type {Row[]} */ ([]))
  const waitForEntry = shallowRef(false)
  const version = shallowRef('')
  const locked = shallowRef(false)
  /** While this editor stores the plan and leaves, it does not redraw for its own change. */
  const storing = shallowRef(false)
  /** The row whose Price field has the focus. */
  const keyInPrice = shallowRef(-1)
  let keys = 0

  const plan = computed(() => {
    const levels = rows.value.map(readLevel)
    return {
      version: version.value,
      levels,
      waitForEntry: waitForEntry.value && canWaitForEntry(levels),
    }
  })
  const asTyped = computed(() =>
    JSON.stringify([
      plan.value.waitForEntry,
      rows.value.map((row) => [
        row.kind,
        row.inMoney,
        ...[row[row.by], row.amount, row.note].map(({ text }) => text.trim()),
      ]),
    ]),
  )
  const saved = shallowRef('')
  const dirty = computed(() => asTyped.value !== saved.value)

  /** @param {{ levels: TypedLevel[], waitForEntry: boolean }} from */
  function fill(from) {
    rows.value = from.levels.map((row) => ({ ...row, key: keys++ }))
    waitForEntry.value = from.waitForEntry
  }

  // Another tab can change the plan. Typing survives that, unless the plan is now locked.
  watch(
    [() => planVersion(record().cycle), () => record().cycle.state !== 'draft', storing],
    ([latest, isLocked]) => {
      // Filling makes new fields, which would take the focus from an unchanged plan.
      if (latest === version.value && isLocked === locked.value) return
      if (storing.value || (version.value && dirty.value && !isLocked)) return
      const { cycle } = record()
      fill({ ...cycle, levels: cycle.levels.map(typedLevel) })
      saved.value = asTyped.value
      locked.value = isLocked
      version.value = latest
    },
    { immediate: true },
  )

  const kept = keptPlan(record())
  if (kept) fill(kept)
  useKeptTyping({
    asset: record().asset,
    isDirty: () => dirty.value,
    typed: () => ({
      version: version.value,
      waitForEntry: waitForEntry.value,
      levels: rows.value.map((row) => objectOmit(row, ['key'])),
    }),
    keep: withUnsavedPlan,
  })

  watch(
    [freshPrice, keyInPrice],
    ([price, focused]) => {
      if (!price || !rows.value.some(({ by }) => by === 'distance')) return
      rows.value = rows.value.map((row) => (row.key === focused ? row : followPrice(row, price)))
    },
    { immediate: true },
  )

  /** @type {(key: number, change: Partial<TypedLevel>) => void} */
  function edit(key, change) {
    rows.value = rows.value.map((row) => (row.key === key ? { ...row, ...change } : row))
  }

  return {
    rows,
    waitForEntry,
    plan,
    locked,
    dirty,
    keyInPrice,
    fill,

    /**
     * Stores the plan as it stands at that moment.
     * @param {(asset: import('../../helpers/journal/schema.js').Asset, plan: Plan) => Promise<unknown>} write
     */
    async store(write) {
      storing.value = true
      const sent = asTyped.value
      try {
        await write(record().asset, plan.value)
      } catch (cause) {
        storing.value = false
        throw cause
      }
      saved.value = sent
      version.value = planVersion(record().cycle)
      // What was typed during the write is still unsaved, so the editor may stay open.
      if (dirty.value) storing.value = false
    },

    discard: () => void (saved.value = asTyped.value),

    add() {
      const added = { ...nextLevel(rows.value.at(-1)), key: keys++ }
      rows.value = [...rows.value, added]
      return added
    },

    edit,

    /** @type {(row: Row, change: { kind: Kind, keepsPrice?: boolean }) => void} */
    setKind(row, { kind, keepsPrice }) {
      const above = rows.value.slice(0, rows.value.indexOf(row))
      edit(row.key, withKind(row, kind, (!keepsPrice && freshPrice()) || null, above))
    },

    /**
     * A reading that was tapped answers every level that repeats the ambiguous amount.
     * @type {(asked: Row, amount: TypedLevel['amount']) => void}
     */
    answer({ amount: { text } }, amount) {
      rows.value = rows.value.map((row) => (row.amount.text === text ? { ...row, amount } : row))
    },

    /** @param {Row} row */
    repeatsQuestion: (row) =>
      Boolean(row.amount.readings) &&
      rows.value.find(({ amount }) => amount.text === row.amount.text) !== row,

    /** @param {number} key */
    remove(key) {
      rows.value = rows.value.filter((row) => row.key !== key)
    },
  }
}
