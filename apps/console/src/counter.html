<!doctype html>
<html lang="pt-BR">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="./icon.svg" />
    <title>Telehealth Guidance</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./counter/main.jsx"></script>
  </body>
</html>
