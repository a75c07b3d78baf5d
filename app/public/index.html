<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>Medication Question</title>
    <link rel="icon" href="/favicon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* The splash: it shows until the app's script has loaded. */
      #root:empty {
        background: url('/favicon.svg') center / 64px no-repeat;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #131f24;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Medication Question needs JavaScript. In an emergency, call 911.</noscript>
    <div id="root"></div>
  </body>
</html>
