import sirv from 'sirv'

/** A request listener for node:http that serves a build. */
export function serveApp(folder) {
  // `dev` reads the folder on each request, so a running server follows a new build.
  const files = sirv(folder, { dev: true, etag: true })
  return (request, response) => {
    // The app needs no ranges, and sirv throws on a malformed one.
    delete request.headers.range
    files(request, response)
  }
}
