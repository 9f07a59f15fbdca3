// Runs as a worker. The first use of Intl loads locale data for the whole process, which
// takes as long as drawing the Dashboard, so this does it beside the start-up.
new Intl.NumberFormat()
close()
