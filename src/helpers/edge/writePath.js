import { Refusal } from '../journal/refusal.js'
import * as copies from './copies.js'
import * as database from './database.js'
import { DeviceFault, logUnexpected } from './faults.js'
import { keepIfLost, readSlot } from './recovery.js'

/** @import { Decoded } from '../journal/stored/decode.js' */
/** @import { Slot } from './recovery.js' */

/**
 * What is stored under one prefix.
 * @template T
 * @typedef {object} Stored
 * @property {'loading' | 'loaded' | 'failed'} state
 * @property {Record<string, Slot<T>>} slots By key.
 * @property {string[]} uncopied The keys whose second copy is behind.
 * @property {boolean} unreachable The database failed the last read, even once reopened.
 */

/** @type {Stored<never>} */
export const LOADING = { state: 'loading', slots: {}, uncopied: [], unreachable: false }

/**
 * The one way to change stored records: lock, read again, apply a rule, write, publish.
 * @template {{ revision: number }} T
 * @param {string} prefix
 * @param {(raw: unknown) => Decoded<T>} decode
 * @param {(stored: Stored<T>) => void} publish
 */
export function createWritePath(prefix, decode, publish) {
  /** @type {Stored<T>} */
  let stored = LOADING
  /** @param {Partial<Stored<T>>} change */
  const update = (change) => publish((stored = { ...stored, ...change }))

  /** @type {(task: () => Promise<unknown>) => Promise<unknown>} */
  const locked = (task) => navigator.locks.request(prefix, task)

  const otherTabs = new BroadcastChannel(`changes to ${prefix}`)
  otherTabs.onmessage = ({ data: { key, removed } }) =>
    locked(async () => (removed ? show(key, null) : read(key))).catch(logUnexpected)

  /** @type {(key: string, slot: Slot<T> | null) => void} */
  function show(key, slot) {
    const slots = { ...stored.slots }
    if (slot) slots[key] = slot
    else delete slots[key]
    update({ slots })
  }

  /** @type {<R>(reading: Promise<R>) => Promise<R>} */
  async function trackReachability(reading) {
    const unreachable = await reading.then(
      () => false,
      (cause) => cause instanceof DeviceFault,
    )
    if (unreachable !== stored.unreachable) update({ unreachable })
    return reading
  }

  /** @type {(key: string, copyRevision?: number) => Promise<Slot<T> | null>} */
  async function reread(key, copyRevision = 0) {
    const shown = stored.slots[key]?.record
    const expected = Math.max(copyRevision, shown?.revision ?? 0)
    return keepIfLost(await trackReachability(readSlot(key, decode, expected)), shown)
  }

  /**
   * Reads a key again, and shows what another tab or the system has done to it.
   * @param {string} key
   */
  async function read(key) {
    const [slot, shown] = [await reread(key), stored.slots[key]]
    const isSame = slot?.record && slot.record.revision === shown?.record?.revision
    if (!isSame || slot.lost !== shown.lost) show(key, slot)
    return slot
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

  /** @type {(key: string, changed: T, revision: number) => Promise<void>} */
  async function commit(key, changed, revision) {
    const { record } = decode({ ...changed, revision })
    if (!record) throw new Refusal('One of its values is not valid.')
    await database.set(key, record)
    show(key, { record })
    otherTabs.postMessage({ key })
    await copy(key, record)
  }

  /**
   * Brings the database up to this format, and the copies up to the database.
   * @param {Map<string, number>} revisions
   */
  async function catchUp(revisions) {
    for (const [key, { record, migrated, lost }] of Object.entries(stored.slots)) {
      if (!record || lost) continue
      // Until this one write succeeds, the older format stays and is migrated on each read.
      if (migrated) await database.set(key, record).catch(logUnexpected)
      if (record.revision > (revisions.get(key) ?? 0)) await copy(key, record)
    }
  }

  /**
   * Reads every record. One that fails does not keep the others from opening.
   * @returns {Promise<void>} Settles once they show, while the lock is still shown to catch up.
   */
  const load = () =>
    new Promise((shown) =>
      locked(async () => {
        const listing = copies.revisions().catch(() => null)
        const [keys, revisions] = await Promise.all([trackReachability(database.keys()), listing])
        const own = new Set(
          [...keys, ...(revisions?.keys() ?? [])].filter((key) => key.startsWith(prefix)),
        )
        const slots = { ...stored.slots }
        const reads = await Promise.allSettled(
          [...own].map(async (key) => {
            const slot = await reread(key, revisions?.get(key))
            if (slot) slots[key] = slot
          }),
        )
        const whole = revisions && reads.every(({ status }) => status === 'fulfilled')
        shown(update({ slots, state: whole ? 'loaded' : 'failed' }))
        if (whole) await catchUp(revisions)
      }).catch(() => shown(update({ state: 'failed' }))),
    )

  /**
   * @param {string} key
   * @param {(record: T | null) => T | null} rule Returns its argument to change nothing.
   */
  const write = (key, rule) =>
    locked(async () => {
      const slot = await read(key)
      if (slot?.damage) throw new Refusal('The saved record cannot be read, so it is left as is.')
      if (slot?.lost)
        throw new Refusal('This device’s storage lost the record. Tap Store again first.')
      const before = slot?.record ?? null
      const after = rule(before)
      if (!after || after === before) return
      if (!before || isMoreThanPrice(before, after)) {
        return commit(key, after, (before?.revision ?? 0) + 1)
      }
      await database.set(key, after)
      show(key, { record: after })
    })

  /**
   * Puts a record in a key's place, whatever is there. It outranks all that went before.
   * @param {string} key
   * @param {(slot: Slot<T> | null) => Promise<T | undefined> | T | undefined} choose
   */
  const replace = (key, choose) =>
    locked(async () => {
      const slot = await read(key)
      const record = await choose(slot)
      if (!record) return
      const outranked = [slot?.record?.revision ?? 0, (await copies.revisions()).get(key) ?? 0]
      await commit(key, record, Math.max(record.revision, Math.max(...outranked) + 1))
    })

  /** Notices records that have vanished, at the cost of listing the keys. */
  const check = () =>
    locked(async () => {
      const keys = await trackReachability(database.keys())
      for (const key of Object.keys(stored.slots)) if (!keys.includes(key)) await read(key)
    })

  return {
    load,
    write,
    replace,
    check,

    /**
     * The copy goes first, so that it can never bring the record back.
     * @param {string} key
     */
    remove: (key) =>
      locked(async () => {
        await copies.remove(key)
        await database.remove(key)
        show(key, null)
        update({ uncopied: stored.uncopied.filter((other) => other !== key) })
        otherTabs.postMessage({ key, removed: true })
      }),

    /** @param {string} key */
    restoreCopy: (key) =>
      replace(key, async (slot) =>
        slot?.damage?.hasCopy ? decode(await copies.get(key)).record : undefined,
      ),

    async storeAgain() {
      await check()
      for (const [key, { lost }] of Object.entries(stored.slots)) {
        if (lost) await replace(key, (slot) => (slot?.lost ? slot.record : undefined))
      }
    },
  }
}

/** @type {(before: Record<string, unknown>, after: Record<string, unknown>) => boolean} */
const isMoreThanPrice = (before, after) =>
  Object.keys(after).some((field) => field !== 'quote' && after[field] !== before[field])
