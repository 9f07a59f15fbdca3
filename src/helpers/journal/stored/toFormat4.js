// The step from format 3 to 4. It leaves the packed lines as they are, and never changes.

/** Half a unit of a day's low or high, from each size up. Format 3 went by the digits sent. */
const ROUNDING = [
  [10_000, 0.5],
  [1.1, 5e-3],
  [1, 5e-4],
  [0.05, 5e-7],
  [1e-6, 5e-9],
  [0, 5e-13],
]

/** @param {(string | null | undefined)[]} times */
const earliest = (times) => times.filter(Boolean).sort()[0] ?? null

/**
 * A low of 13.00 arrived as 13, and passed for a near miss of a Buy at 13.45.
 * @type {(level: any, close: any) => any}
 */
function withHiddenCrossing(level, close) {
  if (level.status !== 'pending' || !close?.fromRange) return level
  const beyond = (close.price - level.price) * (level.trigger === 'above' ? 1 : -1)
  const [, half] = ROUNDING.find(([least]) => close.price >= least) ?? []
  return beyond >= Number(half) ? { ...level, status: 'away', reachedAway: close } : level
}

/**
 * When an entry was first reached, Followed or Missed. Format 3 let the exits wait again after that.
 * @type {(cycle: any, levels: any[]) => string | null}
 */
function endOfWait({ waitForEntry, armedAt, decisions }, levels) {
  const times = levels
    .filter(({ side }) => waitForEntry && side === 'buy')
    .flatMap(({ id, flaggedBy, reachedAway, corrections }) => [
      flaggedBy?.providerTime,
      reachedAway?.providerTime,
      ...[...corrections, ...decisions.filter((/** @type {any} */ one) => one.levelId === id)]
        .filter(({ outcome }) => outcome !== 'did_not_apply')
        .map(({ recordedAt }) => recordedAt),
    ])
  const first = earliest(times)
  return first && (first > armedAt ? first : armedAt)
}

/** @param {any} level */
function watched(level) {
  if (level.status !== 'waiting') return level
  const status = level.attentionAt ? 'attention' : level.reachedAway ? 'away' : 'pending'
  return { ...level, status }
}

/** @param {any} record */
export function assetTo4({ cycle: { gaps, ...cycle }, ...record }) {
  /** @type {any[]} */
  const levels = cycle.levels.map((/** @type {any} */ level) =>
    withHiddenCrossing(level, record.closest[level.id]),
  )
  const enteredAt = endOfWait(cycle, levels)
  const isHole = (/** @type {any} */ { kind }) => kind === 'noPrices'
  // A hole that the checked time falls short of is found again, from its start.
  const unread = earliest([
    cycle.checkedTo,
    enteredAt === cycle.enteredAt ? null : enteredAt,
    gaps.find((/** @type {any} */ gap) => !isHole(gap))?.from,
  ])
  const later = gaps.filter((/** @type {any} */ { to }) => unread && to > unread)
  return {
    ...record,
    format: 4,
    // Format 3 does not say what a backup holds.
    notBackedUpSince: record.asset.createdAt,
    cycle: {
      ...cycle,
      enteredAt,
      checkedTo: earliest([unread, later[0]?.from]),
      holes: gaps.slice(0, gaps.length - later.length),
      levels: enteredAt ? levels.map(watched) : levels,
    },
    chartFailedAt: null,
    unsavedDecisions: {},
  }
}

/** @param {any} settings */
export const settingsTo4 = (settings) => ({ ...settings, format: 4 })
