<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Forcella preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./font.css" />
    <link rel="stylesheet" href="./controls/controls.css" />
  </head>
  <body>
    <div class="phone">
      <iframe title="Forcella" src="./app.html"></iframe>
    </div>
    <aside></aside>
    <script type="module" src="./controls/main.tsx"></script>
  </body>
</html>
