<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kufe preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/fonts.css" />
    <link rel="stylesheet" href="/layout.css" />
    <link rel="stylesheet" href="/controls.css" />
    <script type="module" src="/loadBundle.js"></script>
  </head>
  <body data-bundle="/dev/preview/panel/index.bundle">
    <div id="root"></div>
  </body>
</html>
