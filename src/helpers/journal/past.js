import * as v from 'valibot'
import { checksum } from '../values/checksum.js'
import { packCycle, unpackCycle } from './stored/packing.js'
import { countsChecksum, cycle as cycleSchema } from './schema.js'
import { tallyCycle } from './score.js'

/** @import { AssetRecord, Cycle, Past } from './schema.js' */

// Earlier cycles are one string, each after a line break, with their counts beside it.
// IndexedDB copies a string far faster than thousands of objects.

const NO_COUNTS = { cycles: 0, completed: 0, decisions: 0, followed: 0, decided: 0 }

/** @typedef {typeof NO_COUNTS} Counts */

/** @type {(packed: string, ofLines: number, counts: Counts) => Past} */
const createPast = (packed, ofLines, counts) => ({
  packed,
  checksum: ofLines ^ countsChecksum(counts),
  ...counts,
})

export const NO_PAST = createPast('', checksum(''), NO_COUNTS)

/** @type {(counts: Counts, cycle: Cycle, sign?: number) => Counts} */
function addCounts(counts, cycle, sign = 1) {
  const { followed, decided } = tallyCycle(cycle)
  return {
    cycles: counts.cycles + sign,
    completed: counts.completed + sign * Number(cycle.state === 'completed'),
    decisions: counts.decisions + sign * cycle.decisions.length,
    followed: counts.followed + sign * followed,
    decided: counts.decided + sign * decided,
  }
}

/** @param {Cycle} cycle */
const toLine = (cycle) => `\n${packCycle(v.parse(cycleSchema, cycle))}`

/** @type {(past: Past, cycle: Cycle) => Past} */
export function withCycle(past, cycle) {
  const line = toLine(cycle)
  const ofLines = checksum(line, past.checksum ^ countsChecksum(past))
  return createPast(past.packed + line, ofLines, addCounts(past, cycle))
}

/**
 * Every cycle of an asset, newest first. Each is unpacked only when it is reached.
 * @param {AssetRecord} record
 */
export function* cyclesOf({ asset, cycle, past: { packed } }) {
  yield cycle
  for (let end = packed.length; end > 0;) {
    const start = packed.lastIndexOf('\n', end - 1)
    yield unpackCycle(packed.slice(start, end), asset.id)
    end = start
  }
}

/** @type {(record: AssetRecord, count: number) => Cycle[]} */
export function newestCycles(record, count) {
  const cycles = []
  for (const cycle of cyclesOf(record)) if (cycles.push(cycle) === count) break
  return cycles
}

/**
 * A record's cycles, bar the earlier ones that another has exactly alike. Those stay packed.
 * @type {(record: AssetRecord, other: AssetRecord) => Cycle[]}
 */
export function cyclesApart({ asset, cycle, past }, other) {
  const shared = new Set(other.past.packed.split('\n'))
  const lines = past.packed.split('\n').filter((line) => !shared.has(line))
  return [cycle, ...lines.map((line) => unpackCycle(line, asset.id))]
}

/**
 * Puts a rule's result in an earlier cycle's place.
 * @type {(record: AssetRecord, number: number, rule: (cycle: Cycle) => Cycle) => AssetRecord}
 */
export function changePast(record, number, rule) {
  const { past, asset } = record
  const start = past.packed.indexOf(`\n[${number},`)
  const next = past.packed.indexOf('\n', start + 1)
  const end = next < 0 ? past.packed.length : next
  const before = unpackCycle(past.packed.slice(start, end), asset.id)
  const after = rule(before)
  if (after === before) return record

  const packed = past.packed.slice(0, start) + toLine(after) + past.packed.slice(end)
  const counts = addCounts(addCounts(past, before, -1), after)
  return { ...record, past: createPast(packed, checksum(packed), counts) }
}

/**
 * Throws unless every earlier cycle unpacks, passes its schema and adds up to the counts.
 * @param {AssetRecord} record
 */
export function requireSoundPast(record) {
  if (!/^(\n|$)/.test(record.past.packed)) throw new Error('The history is cut off.')
  const [, ...closed] = cyclesOf(record)
  const counts = closed.reduce((sum, one) => addCounts(sum, v.parse(cycleSchema, one)), NO_COUNTS)
  if (countsChecksum(counts) !== countsChecksum(record.past)) throw new Error('A count is wrong.')
}

/** @param {AssetRecord} record */
export const countDecisions = ({ cycle, past }) => past.decisions + cycle.decisions.length
