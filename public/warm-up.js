// Intl's first use reads the data of every locale, which takes a slow phone longer than drawing
// the cards. All threads share that data, so a worker reads it while the app's files load.
if (self.document) {
  new Worker(document.currentScript.src)
} else {
  new self.Intl.NumberFormat()
  new self.Intl.DateTimeFormat()
  close()
}
