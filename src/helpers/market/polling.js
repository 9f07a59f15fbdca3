import { MINUTE, timeLeft } from '../values/time.js'
import { isLimit } from './quote.js'

/** @import { Asset } from '../journal/schema.js' */
/** @import { PairResult, Failure } from './quote.js' */

/** @typedef {'quote' | 'unsupported' | 'missing' | 'bad' | 'failed'} Outcome */

/**
 * An asset's last request. `failures` counts those that it had in a row while others answered.
 * @typedef {{ at: number, outcome: Outcome, failures: number }} Ask
 */

/**
 * How asking for live prices has gone.
 * @typedef {object} Polling
 * @property {Record<string, Ask>} asks By asset id.
 * @property {boolean} warm Whether this session's first round is over.
 * @property {number} failedRounds
 * @property {{ cause: Failure, at: number, waitMs: number } | null} failure The feed's own.
 */

/** @type {Polling} */
export const NEW_POLLING = { asks: {}, warm: false, failedRounds: 0, failure: null }

/**
 * 15, 30, 60, 120, 240, then 300 s.
 * @param {number} failures
 */
export const backoffMs = (failures) => Math.min(15 * 2 ** (failures - 1), 300) * 1000

/** @param {Ask} ask */
function askAgainMs({ outcome, failures }) {
  if (outcome === 'failed') return failures && backoffMs(failures)
  return outcome === 'unsupported' ? 15 * MINUTE : MINUTE
}

/** @type {(polling: Polling, now: number) => number} */
export const backoffLeft = ({ failure }, now) =>
  failure ? timeLeft(failure.at, failure.waitMs, now) : 0

/**
 * A new session asks for everything again. It keeps the backoff, and which pairs failed or
 * are unsupported.
 * @type {(polling: Polling) => Polling}
 */
export function newSession(polling) {
  const kept = Object.entries(polling.asks).filter(([, { outcome }]) =>
    ['failed', 'unsupported'].includes(outcome),
  )
  return { ...polling, asks: Object.fromEntries(kept), warm: false }
}

/**
 * A connection that is back ends a backoff, unless that waits for a limit.
 * @type {(polling: Polling) => Polling}
 */
export const afterReconnecting = ({ failure, ...polling }) =>
  failure && !isLimit(failure.cause)
    ? { ...polling, failedRounds: 0, failure: { ...failure, waitMs: 0 } }
    : { ...polling, failure }

/**
 * The assets to ask for now, the longest waiting first. One that failed goes to the back.
 * @type {(polling: Polling, assets: Asset[], now: number) => Asset[]}
 */
export function dueAssets(polling, assets, now) {
  if (backoffLeft(polling, now) > 0) return []
  const { asks } = polling
  /** @param {Asset} asset */
  const failed = ({ id }) => Number(asks[id]?.outcome === 'failed')
  return assets
    .filter(({ id }) => !asks[id] || !timeLeft(asks[id].at, askAgainMs(asks[id]), now))
    .sort((a, b) => failed(a) - failed(b) || (asks[a.id]?.at ?? 0) - (asks[b.id]?.at ?? 0))
}

/** @type {(at: number) => Ask} */
const dueAfterBackoff = (at) => ({ at, outcome: 'failed', failures: 0 })

/**
 * The whole feed backs off. The assets that were asked for are due as soon as that is over.
 * @param {Polling} polling
 * @param {{ cause: Failure, asked: Asset[], leastWaitMs?: number }} failed
 * @param {number} now
 * @returns {Polling}
 */
export function afterFailure(polling, { cause, asked, leastWaitMs = 0 }, now) {
  const failedRounds = polling.failedRounds + 1
  const failure = { cause, at: now, waitMs: Math.max(backoffMs(failedRounds), leastWaitMs) }
  const asks = { ...polling.asks }
  for (const { id } of asked) asks[id] = dueAfterBackoff(now)
  return { ...polling, asks, failedRounds, failure }
}

/**
 * A pair that fails while others answer backs off alone. A round with only failures and bad quotes
 * is a failure of the feed, and only one with none of the feed's failures resets its backoff.
 * @param {Polling} polling
 * @param {{ assets: Asset[], asked: Asset[], askedAt: number, results: (PairResult | 'failed')[] }} reply
 * @param {number} now
 * @returns {Polling}
 */
export function afterResults(polling, { assets, asked, askedAt, results }, now) {
  const asks = { ...polling.asks }
  asked.forEach(({ id }, index) => {
    const result = results[index]
    asks[id] =
      result === 'failed'
        ? { at: now, outcome: result, failures: (asks[id]?.failures ?? 0) + 1 }
        : { at: askedAt, outcome: typeof result === 'string' ? result : 'quote', failures: 0 }
  })
  const round = assets.map(({ id }) => asks[id])
  const isFaulty = (/** @type {Ask | undefined} */ ask) =>
    ask?.outcome === 'failed' || ask?.outcome === 'bad'
  const hasFaults = asked.some(({ id }) => isFaulty(asks[id]))
  if (hasFaults && round.every((ask) => ask && ask.outcome !== 'quote')) {
    // Each keeps its own time, so that they are tried in turn.
    for (const { id } of assets) if (isFaulty(asks[id])) asks[id] = dueAfterBackoff(asks[id].at)
    return afterFailure({ ...polling, asks }, { cause: 'failure', asked: [] }, now)
  }

  // A limit that another request met meanwhile is still waited out.
  const isOver = !polling.failure || backoffLeft(polling, now) === 0
  const next = { ...polling, asks, failure: isOver ? null : polling.failure }
  const isRoundOver = round.every((ask) => ask && (ask.outcome !== 'failed' || ask.failures > 0))
  return isOver && isRoundOver ? { ...next, warm: true, failedRounds: 0 } : next
}
