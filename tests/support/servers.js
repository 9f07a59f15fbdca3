import { once } from 'node:events'
import { createServer } from 'node:http'
import sirv from 'sirv'
import { serveApp } from '../../bin/serveApp.js'
import { createStandIn, PROVIDERS } from '../../stand-in/standIn.js'

export async function listen(listener) {
  const server = createServer(listener).listen(0, '127.0.0.1')
  await once(server, 'listening')
  const close = () => server.close().closeAllConnections()
  return { url: `http://127.0.0.1:${server.address().port}`, close }
}

export const serveBuild = (folder) => listen(serveApp(folder))

/** A host that knows only files. */
export const serveStatic = (folder) => listen(sirv(folder, { dev: true }))

/** A host that answers for every missing file with the app's page, as many do. */
export const serveWithFallback = (folder) =>
  listen(sirv(folder, { dev: true, single: true, ignores: false }))

export async function startStandIn() {
  const standIn = createStandIn()
  return Object.assign(standIn, { requests: [] }, await listen(standIn.handle))
}

/** Routes the providers' real addresses to the stand-in, and aborts all else that is not loopback. */
export function routeProviders(context, standIn) {
  return context.route(
    (url) => url.hostname !== '127.0.0.1',
    async (route) => {
      const url = new URL(route.request().url())
      if (!PROVIDERS.includes(url.origin)) return route.abort()
      standIn.requests.push(route.request())
      try {
        const reply = await fetch(standIn.url + url.pathname + url.search)
        const headers = { 'access-control-allow-origin': '*' }
        await route.fulfill({ status: reply.status, headers, body: await reply.text() })
      } catch {
        await route.abort('connectionreset').catch(() => {})
      }
    },
  )
}
