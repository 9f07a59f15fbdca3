// Picks a message of index.html. It is ES5, so that it runs where the app cannot.
;(function () {
  var root = document.documentElement
  var guard = document.currentScript

  function show(fault) {
    if (fault && !root.dataset.fault) root.dataset.fault = fault
  }

  function findFault() {
    // These came last to the oldest Chrome, Safari and Firefox of vite.config.js, in this order.
    var hasColorMix = window.CSS && CSS.supports('color: color-mix(in srgb, red, red)')
    var isRecent =
      hasColorMix && CSSStyleSheet.prototype.replaceSync && CSS.supports('selector(:has(a))')
    if (!isRecent) return 'outdated'
    if (!navigator.locks) return isSecureContext ? 'lockdown' : 'insecure'
    try {
      void localStorage
    } catch (error) {
      if (error.name === 'SecurityError') return 'blocked'
    }
  }

  function onError(event) {
    // Other scripts can fail too, such as an extension's or one that the host adds.
    var name = /[^/]*$/.exec(event.filename || event.target.src)[0]
    if (guard.dataset.own.split(' ').indexOf(name) < 0) return
    if (event.target.type === 'module') show('loading')
    else if (document.querySelector('#app:empty')) show('starting')
  }

  show(findFault())
  addEventListener('error', onError, true)
  addEventListener('load', function () {
    // The style sheet can fail before this script runs.
    if (!getComputedStyle(root).getPropertyValue('--paper')) show('loading')
  })
})()
