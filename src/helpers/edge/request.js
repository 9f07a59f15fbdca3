const TIMEOUT_MS = 10_000

/** @typedef {{ status: number, body: any }} Response */

/**
 * Asks a provider. The status is 0 when no answer came, and the body is null unless it is JSON.
 * @param {string} url
 * @param {AbortSignal} [signal]
 * @returns {Promise<Response>}
 */
export async function requestJson(url, signal) {
  // AbortSignal.any would do this, but it needs iOS 17.4.
  const request = new AbortController()
  const abort = () => request.abort()
  const timer = setTimeout(abort, TIMEOUT_MS)
  signal?.addEventListener('abort', abort)
  try {
    signal?.throwIfAborted()
    const response = await fetch(url, {
      signal: request.signal,
      cache: 'no-store',
      credentials: 'omit',
      redirect: 'error',
    })
    return { status: response.status, body: await response.json().catch(() => null) }
  } catch {
    return { status: 0, body: null }
  } finally {
    clearTimeout(timer)
    signal?.removeEventListener('abort', abort)
  }
}
