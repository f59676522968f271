<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <!-- Started from the home screen, the page has no browser around it. -->
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon.png" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        /* Two quick taps on a tile must not zoom the page, nor a pull reload it. */
        touch-action: manipulation;
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Second Screen needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
