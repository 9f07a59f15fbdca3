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

/** These fields are only a cache. Alone, they raise no revision and get no second copy. */
const CACHED = [
  'quote',
  'closest',
  'chartFailedAt',
  'notBackedUpSince',
  'unsavedPlan',
  'unsavedDecisions',
]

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
  let isInBatch = false
  /** @param {Partial<Stored<T>>} change */
  function update(change) {
    stored = { ...stored, ...change }
    if (!isInBatch) publish(stored)
  }

  /** @type {<R>(task: () => Promise<R>) => Promise<R>} */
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
   * @returns {Promise<void>} Settles once they show, and keeps the lock to catch up.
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

  /** @typedef {(record: T | null) => T | null} Rule Returns its argument to change nothing. */

  /** @type {(key: string, rule: Rule) => Promise<T | null | undefined>} */
  async function apply(key, rule) {
    const slot = await read(key)
    if (slot?.damage) throw new Refusal('The saved record cannot be read, so it is left as is.')
    if (slot?.lost)
      throw new Refusal('This device’s storage lost the record. Tap Store again first.')
    const before = slot?.record ?? null
    const after = rule(before)
    if (!after || after === before) return before
    if (!before || isMoreThanCache(before, after)) {
      await commit(key, after, (before?.revision ?? 0) + 1)
    } else {
      await database.set(key, after)
      show(key, { record: after })
    }
    return stored.slots[key].record
  }

  /**
   * Writes one record at a time, so that a tap never waits behind them all, and shows them
   * together. Resolves with each record as stored, or with undefined where that failed.
   * @param {[key: string, rule: Rule][]} changes
   */
  async function writeEach(changes) {
    const records = []
    for (const [key, rule] of changes) {
      const written = locked(() => {
        isInBatch = true
        return apply(key, rule).finally(() => (isInBatch = false))
      })
      records.push(await written.catch((cause) => void logUnexpected(cause)))
    }
    publish(stored)
    return records
  }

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

  /**
   * Notices records that have vanished, by listing the keys. With `readAll`, also any that has
   * fallen behind or been damaged.
   * @param {{ readAll: boolean }} depth
   */
  async function audit({ readAll }) {
    const keys = new Set(await locked(() => trackReachability(database.keys())))
    for (const key of Object.keys(stored.slots)) {
      if (readAll || !keys.has(key)) await locked(() => read(key))
    }
  }

  return {
    load,
    writeEach,
    replace,
    audit,

    /** @type {(key: string, rule: Rule) => Promise<unknown>} */
    write: (key, rule) => locked(() => apply(key, rule)),

    /**
     * What a key holds, readable or not.
     * @param {string} key
     */
    readRaw: async (key) => (await database.get(key).catch(() => null)) ?? copies.get(key),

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
      await audit({ readAll: true })
      for (const [key, { lost }] of Object.entries(stored.slots)) {
        if (lost) await replace(key, (slot) => (slot?.lost ? slot.record : undefined))
      }
    },
  }
}

/** @type {(before: Record<string, unknown>, after: Record<string, unknown>) => boolean} */
const isMoreThanCache = (before, after) =>
  Object.keys(after).some((field) => !CACHED.includes(field) && after[field] !== before[field])
