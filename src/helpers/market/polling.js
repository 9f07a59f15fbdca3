import { MINUTE, timeLeft } from '../values/time.js'

/** @import { Asset } from '../journal/schema.js' */
/** @import { Answer, Failure } from './quote.js' */

/** @typedef {'quote' | 'unsupported' | 'missing' | 'bad' | 'failed'} Outcome */

/**
 * How asking for live prices has gone.
 * @typedef {object} Polling
 * @property {Record<string, { at: number, outcome: Outcome }>} asks The last of each asset, by id.
 * @property {boolean} warm Whether this session's first round is over.
 * @property {{ cause: Failure, rounds: number, at: number, waitMs: number } | null} failure
 */

/** @type {Polling} */
export const NEW_POLLING = { asks: {}, warm: false, failure: null }

/** @type {Record<Outcome, number>} */
const ASK_AGAIN_MS = {
  quote: MINUTE,
  missing: MINUTE,
  bad: MINUTE,
  unsupported: 15 * MINUTE,
  failed: 0,
}

/**
 * 15, 30, 60, 120, 240, then 300 s.
 * @param {number} failures
 */
export const backoffMs = (failures) => Math.min(15 * 2 ** (failures - 1), 300) * 1000

/** @type {(polling: Polling, now: number) => number} */
export const backoffLeft = ({ failure }, now) =>
  failure ? timeLeft(failure.at, failure.waitMs, now) : 0

/**
 * A new session asks for everything again. It keeps the backoff, and which pairs failed or
 * are unsupported.
 * @type {(polling: Polling) => Polling}
 */
export function newSession({ asks, failure }) {
  const kept = Object.entries(asks).filter(([, { outcome }]) =>
    ['failed', 'unsupported'].includes(outcome),
  )
  return { asks: Object.fromEntries(kept), warm: false, failure }
}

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
    .filter(({ id }) => !asks[id] || !timeLeft(asks[id].at, ASK_AGAIN_MS[asks[id].outcome], now))
    .sort((a, b) => failed(a) - failed(b) || (asks[a.id]?.at ?? 0) - (asks[b.id]?.at ?? 0))
}

/** @type {(polling: Polling, assets: Asset[], at: number, outcomes: Outcome[]) => Polling} */
function withOutcomes(polling, assets, at, outcomes) {
  const asks = assets.map(({ id }, index) => [id, { at, outcome: outcomes[index] }])
  return { ...polling, asks: { ...polling.asks, ...Object.fromEntries(asks) } }
}

/**
 * @param {Polling} polling
 * @param {{ cause: Failure, asked: Asset[], leastWaitMs?: number }} failed
 * @param {number} now
 * @returns {Polling}
 */
export function afterFailure(polling, { cause, asked, leastWaitMs = 0 }, now) {
  const rounds = (polling.failure?.rounds ?? 0) + 1
  const failure = { cause, rounds, at: now, waitMs: Math.max(backoffMs(rounds), leastWaitMs) }
  const outcomes = Array(asked.length).fill('failed')
  return { ...withOutcomes(polling, asked, now, outcomes), failure }
}

/**
 * A round is over once every asset has an answer. Only then is a backoff reset, and a round
 * with only bad quotes is a failure.
 * @param {Polling} polling
 * @param {{ assets: Asset[], asked: Asset[], askedAt: number, answers: Answer[] }} reply
 * @param {number} now
 * @returns {Polling}
 */
export function afterAnswers(polling, { assets, asked, askedAt, answers }, now) {
  const outcomes = answers.map((answer) => (typeof answer === 'string' ? answer : 'quote'))
  const next = withOutcomes(polling, asked, askedAt, outcomes)
  /** @param {Outcome} outcome */
  const those = (outcome) =>
    assets.filter(({ id }) => (next.asks[id]?.outcome ?? 'failed') === outcome)

  if (those('failed').length > 0) return next
  if (those('bad').length > 0 && those('quote').length === 0) {
    return afterFailure(next, { cause: 'failure', asked: those('bad') }, now)
  }
  return { ...next, warm: true, failure: null }
}
