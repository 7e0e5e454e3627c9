<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <!-- After a failed request, Firestore's transport loads an image from www.google.com to test the network. -->
    <meta http-equiv="Content-Security-Policy" content="img-src 'self' data: blob:; object-src 'none'" />
    <title>Firstfoot</title>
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
    </style>
  </head>
  <body>
    <noscript>Firstfoot needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
