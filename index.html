<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; script-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; connect-src 'self' https://api.coingecko.com https://www.alphavantage.co; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" href="/icon.svg" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <meta name="theme-color" media="(prefers-color-scheme: dark)" content="#11151f" />
    <meta name="theme-color" content="#fdfdff" />
    <title>Crypto Trading Journal</title>
    <link
      rel="preload"
      as="font"
      crossorigin
      href="/node_modules/@fontsource/source-serif-4/files/source-serif-4-latin-600-normal.woff2"
    />
    <script type="module" src="/src/main.js"></script>
  </head>
  <body id="page">
    <div id="app"></div>
    <main id="insecure" class="stack" hidden>
      <h1>This address is not secure enough</h1>
      <p>
        The journal needs Web Locks, which a browser gives only to an https:// address, or to
        127.0.0.1 on the same machine. Open it from one of those, in a current browser.
      </p>
    </main>
  </body>
</html>
