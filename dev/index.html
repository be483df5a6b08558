<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Yamaa</title>
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" dir="ltr" lang="en"></aside>
  </body>
</html>
