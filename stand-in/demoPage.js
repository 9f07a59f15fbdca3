// Runs before the app in the demo: marks the page, and sends every request to the stand-in.

const banner = document.createElement('aside')
banner.textContent = 'Demo: all prices are made up'
banner.style.cssText =
  'padding: 4px; background: var(--ink); color: var(--paper); font-weight: 600; text-align: center'
// The banner clears the status bar, so the app's header does not have to.
banner.style.marginTop = 'env(safe-area-inset-top)'
document.documentElement.style.setProperty('--ion-safe-area-top', '0px')
document.body.prepend(banner)
document.title = `Demo · ${document.title}`

const send = window.fetch
window.fetch = (address, options) => {
  const { pathname, search } = new URL(address, location.href)
  return send(pathname + search, options)
}

// A worker would serve the page without this script, and so with real requests.
delete Navigator.prototype.serviceWorker
