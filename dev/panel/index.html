<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Saturhaul preview</title>
    <link rel="icon" href="../../assets/images/logo.svg" />
    <link rel="stylesheet" href="./panel.css" />
  </head>
  <body>
    <div id="preview"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
