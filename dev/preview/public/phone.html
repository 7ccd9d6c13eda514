<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kufe</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/phone.css" />
    <link rel="stylesheet" href="/static/maplibre-gl/maplibre-gl.css" />
    <script>
      // maplibre-gl ships only ES modules with a separate worker, which Metro cannot bundle.
      window.maplibreReady = import('/static/maplibre-gl/maplibre-gl.mjs');
    </script>
    <script type="module" src="/loadBundle.js"></script>
  </head>
  <body data-bundle="/dev/preview/phone/index.bundle">
    <div id="root"><p class="loading">Building the app…</p></div>
    <div class="system-bar clock"></div>
    <div class="system-bar indicators"></div>
    <div class="system-bar home-indicator"></div>
  </body>
</html>
