<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Forcella</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./font.css" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./app.tsx"></script>
  </body>
</html>
