// Intl's first use reads the data of every locale, which takes a slow phone longer than drawing
// the cards. All threads share that data, so this worker reads it while the app's files load.
new self.Intl.NumberFormat()
new self.Intl.DateTimeFormat()
close()
