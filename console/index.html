<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" type="image/svg+xml" href="/src/logo.svg" />
    <title>Shiftlark</title>
  </head>
  <body>
    <div id="root"></div>
    <noscript>Shiftlark needs JavaScript. Please switch it on in your browser.</noscript>
    <script type="module" src="/src/main.tsx"></script>
  </body>
</html>
