// Picks a message of index.html. It is ES5, so that it runs where the app cannot.
;(function () {
  var root = document.documentElement

  function show(fault) {
    if (fault && !root.dataset.fault) root.dataset.fault = fault
  }

  function findFault() {
    // These came with Chrome 111, Safari 16.4 and Firefox 115, in this order.
    var hasColorMix = window.CSS && CSS.supports('color: color-mix(in srgb, red, red)')
    if (!hasColorMix || !CSSStyleSheet.prototype.replaceSync || ![].toSorted) return 'outdated'
    if (!navigator.locks) return isSecureContext ? 'lockdown' : 'insecure'
    try {
      void localStorage
    } catch (error) {
      if (error.name === 'SecurityError') return 'blocked'
    }
  }

  function onError(event) {
    if (event.target.type === 'module') show('loading')
    // Other scripts can throw too, such as an extension's.
    else if (/assets\//.test(event.filename) && document.querySelector('#app:empty')) {
      show('starting')
    }
  }

  show(findFault())
  addEventListener('error', onError, true)
  addEventListener('load', function () {
    // The style sheet can fail before this script runs.
    if (!getComputedStyle(root).getPropertyValue('--paper')) show('loading')
  })
})()
