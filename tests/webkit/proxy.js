import { execFileSync } from 'node:child_process'
import { once } from 'node:events'
import { createServer } from 'node:http'
import { createServer as createSecureServer } from 'node:https'
import { PROVIDERS } from '../../stand-in/standIn.js'

const SELF_SIGNED = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=stand-in -keyout - -out -'

/**
 * A proxy that forwards nothing. The stand-in answers at the providers' real addresses, and every
 * other request is refused. WebDriver has no way to route requests.
 */
export async function startProxy(standIn) {
  const pem = execFileSync('openssl', SELF_SIGNED.split(' '), { stdio: 'pipe' })
  const providers = createSecureServer({ key: pem, cert: pem }, standIn.handle)
  const tunnels = new Set()

  const proxy = createServer((request) => request.socket.destroy())
  proxy.on('connect', ({ url }, socket) => {
    if (!PROVIDERS.includes(new URL(`https://${url}`).origin)) return socket.destroy()
    tunnels.add(socket)
    socket.write('HTTP/1.1 200 Connection established\r\n\r\n')
    providers.emit('connection', socket)
  })
  await once(proxy.listen(0, '127.0.0.1'), 'listening')

  function close() {
    proxy.close()
    tunnels.forEach((socket) => socket.destroy())
  }
  return { address: `127.0.0.1:${proxy.address().port}`, close }
}
