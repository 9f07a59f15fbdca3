import * as v from 'valibot'
import { checksum } from '../values/checksum.js'
import { packCycle, unpackCycle } from './stored/packing.js'
import { cycle as cycleSchema } from './schema.js'
import { pool, tallyCycle } from './score.js'

/** @import { AssetRecord, Cycle, Past } from './schema.js' */

// Earlier cycles are one string, each after a line break, with their counts beside it.
// IndexedDB copies a string far faster than thousands of objects.

/** @type {Past} */
export const NO_PAST = {
  packed: '',
  checksum: checksum(''),
  cycles: 0,
  decisions: 0,
  followed: 0,
  decided: 0,
}

/** @param {Cycle} cycle */
const toLine = (cycle) => `\n${packCycle(v.parse(cycleSchema, cycle))}`

/** @type {(past: Past, cycles: Cycle[]) => Past} */
export function withCycles(past, cycles) {
  const lines = cycles.map(toLine).join('')
  return {
    packed: past.packed + lines,
    checksum: checksum(lines, past.checksum),
    cycles: past.cycles + cycles.length,
    decisions: cycles.reduce((sum, { decisions }) => sum + decisions.length, past.decisions),
    ...pool([past, ...cycles.map(tallyCycle)]),
  }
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
 * Puts a rule's result in an earlier cycle's place. The rule keeps its number of decisions.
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
  const { followed, decided } = tallyCycle(before)
  const tally = pool([past, tallyCycle(after), { followed: -followed, decided: -decided }])
  return { ...record, past: { ...past, packed, checksum: checksum(packed), ...tally } }
}

/** @param {AssetRecord} record */
export const countDecisions = ({ cycle, past }) => past.decisions + cycle.decisions.length
