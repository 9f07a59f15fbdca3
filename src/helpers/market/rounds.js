import { pairKey } from './quote.js'

/** @import { Answer, Failure, Pair } from './quote.js' */

/**
 * Asks a source for prices, one round at a time. A round stops at its first failure, and the
 * pair that failed stays at the head of the queue.
 * @param {object} feed
 * @param {() => Pair[]} feed.pairs Every pair that may be asked for, in order.
 * @param {() => { source: import('../edge/sources.js').Source, key: string }} feed.provider
 * @param {(pairs: Pair[], answers: Answer[]) => Promise<boolean>} feed.store
 * @param {(failure: Failure | null) => void} feed.onEnd
 */
export function createRounds({ pairs, provider, store, onEnd }) {
  /** @type {string[]} */
  let queue = []
  /** @type {AbortController | null} */
  let round = null

  // An asset can be removed, or found unsupported, while it waits.
  const waiting = () => queue.flatMap((key) => pairs().filter((pair) => pairKey(pair) === key))

  /** @param {Pair[]} first */
  async function ask(first) {
    queue = [...new Set([...first, ...waiting()].map(pairKey))]
    if (round) return
    const { signal } = (round = new AbortController())
    /** @type {Failure | null} */
    let failure = null
    /** @type {Answer[]} */
    const answers = []
    while (!failure && waiting().length > 0) {
      const { source, key } = provider()
      const batch = source.onePairAtATime ? waiting().slice(0, 1) : pairs()
      const reply = await source.fetchQuotes(batch, key, signal)
      if (signal.aborted) return
      if ('failure' in reply) {
        failure = reply.failure
      } else {
        queue = queue.filter((key) => !batch.some((pair) => pairKey(pair) === key))
        answers.push(...reply.answers)
        if (!(await store(batch, reply.answers))) failure = 'storage'
        if (signal.aborted) return
      }
    }
    round = null
    const onlyBad = answers.includes('bad') && answers.every((answer) => typeof answer === 'string')
    onEnd(failure ?? (onlyBad ? 'failure' : null))
  }

  return {
    ask,
    askAll: () => ask([...waiting(), ...pairs()]),
    resume: () => ask(waiting().length > 0 ? [] : pairs()),
    abort() {
      round?.abort()
      round = null
      queue = []
    },
  }
}
