import { spawn } from 'node:child_process'
import { expect } from '@playwright/test'
import { IPHONE_AGENT } from '../support/phone.js'
import { listen } from '../support/servers.js'

const ELEMENT = 'element-6066-11e4-a52e-4f735466cecf'
const ENTER = '\uE007'
const NO_ANSWER_MS = 60_000

/** Starts WebKitGTK's MiniBrowser as an iPhone, with all but loopback sent to this proxy. */
export async function startWebKit(proxy) {
  const { url, close } = await listen(() => {})
  close()
  const driver = spawn('WebKitWebDriver', [`--port=${new URL(url).port}`], { stdio: 'ignore' })

  async function send(path, body, method = body ? 'POST' : 'GET') {
    const signal = AbortSignal.timeout(NO_ANSWER_MS)
    const reply = await fetch(url + path, { method, body: JSON.stringify(body), signal }).catch(
      (cause) => Promise.reject(new Error(`WebDriver did not answer ${path}`, { cause })),
    )
    const { value } = await reply.json()
    if (!reply.ok) throw new Error(`${value.error}: ${value.message}`)
    return value
  }

  const args = [
    '--automation',
    `--user-agent=${IPHONE_AGENT}`,
    `--proxy=http://${proxy}`,
    '--ignore-host=127.0.0.1',
  ]
  // With no binary named, the driver starts the MiniBrowser of its own package.
  const alwaysMatch = { acceptInsecureCerts: true, 'webkitgtk:browserOptions': { args } }
  try {
    await expect(() => send('/status')).toPass({ timeout: 30_000 })
    const { sessionId } = await send('/session', { capabilities: { alwaysMatch } })
    const command = (path, body) => send(`/session/${sessionId}${path}`, body)
    return {
      quit: () => send(`/session/${sessionId}`, undefined, 'DELETE').finally(() => driver.kill()),
      open: (address) => command('/url', { url: address }),
      reload: () => command('/refresh', {}),
      resize: (width, height) => command('/window/rect', { width, height }),
      screenshot: async () => Buffer.from(await command('/screenshot'), 'base64'),
      run: (work, ...args) =>
        command('/execute/sync', { script: `return (${work})(...arguments)`, args }),
      click: (element) => command(`/element/${element[ELEMENT]}/click`, {}),
      type: (element, text) =>
        command(`/element/${element[ELEMENT]}/value`, { text: text.replaceAll('\n', ENTER) }),
    }
  } catch (error) {
    driver.kill()
    throw error
  }
}
