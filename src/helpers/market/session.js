import { isFresh, pairKey } from './quote.js'

/** @import { Answer, Failure, Pair } from './quote.js' */
/** @import { PriceQuote } from '../journal/schema.js' */

/**
 * What one session has learned. It starts at launch, on each return to the foreground
 * and when the source is saved.
 * @typedef {object} Session
 * @property {Record<string, PriceQuote | 'unsupported'>} answers The latest, by pair.
 * @property {number | null} lastSuccessAt
 * @property {Failure | null} failure
 * @property {number} failedRounds
 * @property {number | null} nextRetryAt
 */

/** @type {Session} */
export const NEW_SESSION = {
  answers: {},
  lastSuccessAt: null,
  failure: null,
  failedRounds: 0,
  nextRetryAt: null,
}

/**
 * 15, 30, 60, 120, 240, then 300 s.
 * @param {number} failedRounds
 */
export const backoffMs = (failedRounds) => Math.min(15 * 2 ** (failedRounds - 1), 300) * 1000

/** @type {(session: Session, pair: Pair) => boolean} */
export const isSupported = (session, pair) => session.answers[pairKey(pair)] !== 'unsupported'

/** @type {(session: Session, pair: Pair) => PriceQuote | null} */
export function sessionQuote(session, pair) {
  const answer = session.answers[pairKey(pair)]
  return typeof answer === 'object' ? answer : null
}

/** @type {(session: Session, pair: Pair, now: number, staleAfterSec: number) => PriceQuote | null} */
export function freshQuote(session, pair, now, staleAfterSec) {
  const quote = sessionQuote(session, pair)
  return quote && isFresh(quote, now, staleAfterSec) ? quote : null
}

/**
 * Adds a reply to the session. A bad quote changes nothing, and a good one ends warm-up.
 * @type {(session: Session, pairs: Pair[], answers: Answer[], now: number) => Session}
 */
export function withAnswers(session, pairs, answers, now) {
  const known = { ...session.answers }
  answers.forEach((answer, index) => {
    if (answer !== 'bad') known[pairKey(pairs[index])] = answer
  })
  const succeeded = answers.some((answer) => typeof answer === 'object')
  return { ...session, answers: known, ...(succeeded && { lastSuccessAt: now, failure: null }) }
}

/** @type {(session: Session, failure: Failure | null, now: number) => Session} */
export function afterRound(session, failure, now) {
  const failedRounds = failure ? session.failedRounds + 1 : 0
  return {
    ...session,
    failure,
    failedRounds,
    nextRetryAt: failure && now + backoffMs(failedRounds),
  }
}
