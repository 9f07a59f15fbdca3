<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; connect-src 'self' https://api.coingecko.com https://www.alphavantage.co; object-src 'none'; base-uri 'none'; form-action 'none'"
    />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <meta name="format-detection" content="telephone=no" />
    <!-- An SVG would be drawn on the main thread, in the middle of the start. -->
    <link rel="icon" href="/icon-192.png" />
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
    <!-- These messages must show when no other file has loaded, and in old browsers. -->
    <style>
      #announcer {
        display: contents;
      }
      #fault {
        /* Above the app, which covers the page if the style sheet failed. */
        position: relative;
        z-index: 1;
        order: -1;
        max-height: 100%;
        padding: 16px;
        padding: calc(16px + env(safe-area-inset-top)) max(16px, 50vw - 320px) 4px;
        overflow-y: auto;
        background: var(--wash, Canvas);
        font-family: var(--ion-font-family, sans-serif);
      }
      #fault p {
        margin: 8px 0 0;
      }
      #fault a {
        display: inline-block;
        padding: 12px 0;
        font-weight: 600;
        color: var(--accent, LinkText);
      }
      #fault,
      #fault section,
      [data-fault] #fault #waiting {
        display: none;
      }
      #app:empty + #announcer #fault,
      #fault #waiting,
      [data-fault] #fault,
      [data-fault='outdated'] #fault #outdated,
      [data-fault='insecure'] #fault #not-secure,
      [data-fault='lockdown'] #fault #lockdown,
      [data-fault='blocked'] #fault #blocked,
      [data-fault='loading'] #fault #loading,
      [data-fault='starting'] #fault #starting {
        display: block;
      }
      /* With no cause known, the message waits 5 s for the app. */
      html:not([data-fault]) #fault {
        animation: unseen 5s step-end;
      }
      @keyframes unseen {
        from {
          visibility: hidden;
        }
      }
    </style>
    <script defer src="/guard.js" data-own="OWN_SCRIPTS"></script>
    <script type="module" src="/src/main.js"></script>
  </head>
  <body id="page">
    <div id="app"></div>
    <div id="announcer" aria-live="assertive">
      <div id="fault">
        <section id="waiting">
          <h2>The app has not started yet</h2>
          <p>Its files may still be on their way. If nothing happens, check your connection.</p>
        </section>
        <section id="loading">
          <h2>Part of the app did not load</h2>
          <p>The connection dropped, or a new version came out.</p>
        </section>
        <section id="starting">
          <h2>The app ran into an error as it started</h2>
          <p>If reloading does not help, close the app or the browser and open it again.</p>
        </section>
        <section id="outdated">
          <h2>This browser needs an update</h2>
          <p>
            The app needs %OLDEST_BROWSERS%, or a later version. On an iPhone or iPad, update the
            system in Settings.
          </p>
        </section>
        <section id="blocked">
          <h2>This browser is blocking site data</h2>
          <p>
            The journal is kept in this site’s data. In the browser’s settings, allow cookies and
            site data for this address. In Safari, turn off Block All Cookies.
          </p>
        </section>
        <section id="lockdown">
          <h2>Lockdown Mode seems to be on</h2>
          <p>
            It turns off Web Locks, which the app needs to save safely. To exclude the app, open
            Safari’s page menu, choose Website Settings and turn off Lockdown Mode for this site.
            For an installed app, go to Settings, Privacy &amp; Security, Lockdown Mode, Configure
            Web Browsing.
          </p>
        </section>
        <section id="not-secure">
          <h2>This address is not secure enough</h2>
          <p>
            The journal needs Web Locks, which a browser gives only to an https:// address, or to
            127.0.0.1 on the same machine. Open it from one of those.
          </p>
        </section>
        <p>Your journal is untouched. Do not clear this site’s data: that would delete it.</p>
        <!-- Keep this last: the worker takes a page without it for one that was cut off. -->
        <a id="reload" href="">Reload</a>
      </div>
    </div>
  </body>
</html>
