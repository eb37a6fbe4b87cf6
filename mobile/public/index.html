<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <meta name="theme-color" content="#17120F" media="(prefers-color-scheme: dark)" />
    <title>Loafbook</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <!-- The reset that react-native-web recommends for a full-screen app. -->
    <style id="expo-reset">
      html,
      body {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        flex: 1;
      }
    </style>
    <!-- A dark ring inside a yellow one, so that the keyboard focus shows on every surface. -->
    <style>
      [tabindex]:focus-visible {
        outline: 2px solid #241611;
        box-shadow: 0 0 0 4px #ffc24b;
      }
      [tabindex]:focus-visible,
      [role='list'] > :focus-within,
      [role='listbox'] > :focus-within {
        z-index: 1;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Loafbook.</noscript>
    <div id="root"></div>
  </body>
</html>
