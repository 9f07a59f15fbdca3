import * as copies from './copies.js'
import * as database from './database.js'
import { readSlot } from './recovery.js'
import { Refusal } from '../journal/refusal.js'

/** @import { Slot } from './recovery.js' */

/**
 * What is stored under one prefix.
 * @template T
 * @typedef {object} Stored
 * @property {'loading' | 'loaded' | 'failed'} state
 * @property {Record<string, Slot<T>>} slots By key.
 * @property {string[]} uncopied The keys whose second copy is behind.
 */

/** @type {Stored<never>} */
export const LOADING = { state: 'loading', slots: {}, uncopied: [] }

/**
 * The one way to change stored records: lock, read again, apply a rule, write, publish.
 * @template {{ revision: number }} T
 * @param {string} prefix
 * @param {(value: unknown) => value is T} isReadable
 * @param {(stored: Stored<T>) => void} publish
 */
export function createWritePath(prefix, isReadable, publish) {
  /** @type {Stored<T>} */
  let stored = LOADING
  /** @param {Partial<Stored<T>>} change */
  const update = (change) => publish((stored = { ...stored, ...change }))

  /** @type {(task: () => Promise<unknown>) => Promise<unknown>} */
  const locked = (task) => navigator.locks.request(prefix, task)

  const otherTabs = new BroadcastChannel(prefix)
  otherTabs.onmessage = ({ data: key }) =>
    locked(async () => show(key, await readSlot(key, isReadable))).catch(fail)

  const fail = () => update({ state: 'failed' })

  /** @type {(key: string, slot: Slot<T> | null) => void} */
  function show(key, slot) {
    const slots = { ...stored.slots }
    if (slot) slots[key] = slot
    else delete slots[key]
    update({ slots })
  }

  /** @type {(key: string, record: T) => Promise<void>} */
  async function copy(key, record) {
    const others = stored.uncopied.filter((other) => other !== key)
    try {
      await copies.set(key, record)
      if (stored.uncopied.includes(key)) update({ uncopied: others })
    } catch {
      update({ uncopied: [...others, key] })
    }
  }

  /** Reads every record. One that fails does not keep the others from opening. */
  const load = () =>
    locked(async () => {
      const listing = copies.revisions().catch(() => null)
      const [keys, revisions] = await Promise.all([database.keys(), listing])
      const own = [...new Set([...keys, ...(revisions?.keys() ?? [])])].filter((key) =>
        key.startsWith(prefix),
      )
      /** @type {Stored<T>['slots']} */
      const slots = {}
      const reads = await Promise.allSettled(
        own.map(async (key) => {
          const slot = await readSlot(key, isReadable, revisions?.get(key))
          if (slot) slots[key] = slot
        }),
      )
      const whole = revisions && reads.every(({ status }) => status === 'fulfilled')
      update({ slots, state: whole ? 'loaded' : 'failed' })
      for (const [key, { record }] of Object.entries(slots)) {
        if (record && record.revision > (revisions?.get(key) ?? 0)) await copy(key, record)
      }
    }).catch(fail)

  /**
   * @param {string} key
   * @param {(record: T | null) => T | null} rule Returns its argument to change nothing.
   */
  const write = (key, rule) =>
    locked(async () => {
      const slot = await readSlot(key, isReadable)
      // What another tab did shows even if the rule now refuses.
      if (slot?.record?.revision !== stored.slots[key]?.record?.revision) show(key, slot)
      if (slot?.damage) throw new Refusal('The saved record cannot be read, so it is left as is.')

      const before = slot?.record ?? null
      const after = rule(before)
      if (!after || after === before) return
      const isChange = !before || isMoreThanPrice(before, after)
      const record = { ...after, revision: after.revision + Number(isChange) }
      if (isChange && !isReadable(record)) throw new Refusal('One of its values is not valid.')

      await database.set(key, record)
      show(key, { record })
      if (!isChange) return
      otherTabs.postMessage(key)
      await copy(key, record)
    })

  /**
   * The copy goes first, so that it can never bring the record back.
   * @param {string} key
   */
  const remove = (key) =>
    locked(async () => {
      await copies.remove(key)
      await database.remove(key)
      show(key, null)
      update({ uncopied: stored.uncopied.filter((other) => other !== key) })
      otherTabs.postMessage(key)
    })

  /**
   * Puts the copy in the place of an unreadable record.
   * @param {string} key
   */
  const restore = (key) =>
    locked(async () => {
      if ((await readSlot(key, isReadable))?.damage?.hasCopy) {
        await database.set(key, await copies.get(key))
      }
      show(key, await readSlot(key, isReadable))
    })

  return { load, write, remove, restore }
}

/** @type {(before: Record<string, unknown>, after: Record<string, unknown>) => boolean} */
const isMoreThanPrice = (before, after) =>
  Object.keys(after).some((field) => field !== 'quote' && after[field] !== before[field])
