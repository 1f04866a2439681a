<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Hemlist</title>
    <link rel="stylesheet" href="../../popup/popup.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
