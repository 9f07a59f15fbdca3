<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1" />
  <meta name="color-scheme" content="light dark" />
  <title>Crypto Trading Journal</title>
  <body style="margin: 64px 24px; font-family: sans-serif">
    <h1>The app could not start</h1>
    <p>Your journal is untouched. Do not clear the app’s data: that would delete it.</p>
    <p>Close the app and open it again.</p>
    <p>On Android, update Android System WebView first: the app needs version 111 or later.</p>
  </body>
</html>
