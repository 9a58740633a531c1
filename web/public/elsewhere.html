<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <link rel="icon" href="data:," />
    <title>Billiards Stats</title>
  </head>
  <body style="font-family: system-ui; text-align: center; padding: 4em 1em">
    <p>Billiards Stats is open in another tab.</p>
    <p><a href="./">Use it here instead</a></p>
  </body>
</html>
