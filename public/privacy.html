<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Privacy policy: Crypto Trading Journal</title>
  <body style="max-width: 40em; margin: 32px auto; padding: 0 20px; font: 1rem/1.5 sans-serif">
    <main>
      <h1>Privacy policy</h1>
      <p>
        Crypto Trading Journal has no account, server, advertising or analytics. Its makers receive
        nothing from it.
      </p>

      <h2>What stays on your device</h2>
      <p>
        Your assets, holdings, plans, decisions, notes, unsaved typing, settings and API keys, a few
        market prices, and the times of the latest price requests. The phone app keeps a second copy
        of the journal and settings in its private folder. The app does not encrypt any of this, and
        your device’s own backups can include it.
      </p>

      <h2>What price providers see</h2>
      <p>
        While it is open, the app asks one provider for prices: CoinGecko, unless you choose Alpha
        Vantage. That provider sees your IP address, the technical details that come with any web
        request, the coins and currencies in your journal, and your key for it if you entered one.
      </p>
      <p>
        CoinGecko also sees which stretches of a coin’s history are asked for, and when. That can
        show roughly when you armed a plan or last opened the app, and which coin is on your screen
        or near a level. It gets the text of each search that you send with Search CoinGecko or
        Enter, whichever provider you chose.
      </p>
      <p>
        No provider gets your holdings, levels, decisions or notes. Each handles its requests under
        its own privacy policy.
      </p>

      <h2>The web app</h2>
      <p>
        Whoever hosts the web app sees your IP address when its files are fetched. Your journal is
        never sent there.
      </p>

      <h2>Files that you export</h2>
      <p>
        A report or a backup goes only where you send it, and is not encrypted. Neither holds an API
        key. The phone app keeps such a file in its cache until the next launch.
      </p>

      <h2>Deleting your data</h2>
      <p>
        Remove asset deletes all that the app holds about that asset. To delete a key, empty its
        field under Price feed and save. Uninstalling the phone app, or clearing the site’s data in
        a browser, deletes everything. None of these reaches exported files or your device’s
        backups.
      </p>
    </main>
  </body>
</html>
