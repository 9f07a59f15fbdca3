#!/usr/bin/env node
import { createServer } from 'node:http'
import { fileURLToPath } from 'node:url'
import { serveApp } from './serveApp.js'

// A browser keeps the journal under this exact address, so it never changes.
const HOST = '127.0.0.1'
const PORT = 4747

createServer(serveApp(fileURLToPath(new URL('../dist', import.meta.url))))
  .on('error', (error) => {
    console.error(
      error.code === 'EADDRINUSE'
        ? `Port ${PORT} is taken. Stop the program that uses it, which may be this app, and try again.\n` +
            'No other port is used: your journal is stored under this one, and another would show it empty.'
        : error.message,
    )
    process.exitCode = 1
  })
  .listen(PORT, HOST, () => console.log(`Crypto Trading Journal: http://${HOST}:${PORT}`))
