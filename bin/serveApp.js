import sirv from 'sirv'

/** A request listener for node:http that serves a build. */
export function serveApp(folder) {
  // `dev` reads the folder on each request, so a running server follows a new build.
  const files = sirv(folder, { dev: true, etag: true })
  return (request, response) => {
    // The app needs no ranges, and sirv throws on a malformed one.
    delete request.headers.range
    files(request, response, () => {
      // A screen's address may be typed or bookmarked without its #.
      const isPage = request.headers.accept?.includes('text/html') && request.url !== '/'
      if (isPage) response.writeHead(302, { location: `/#${request.url}` }).end()
      else response.writeHead(404).end()
    })
  }
}
