<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Field Notes Capture</title>
    <link rel="icon" href="data:," />
  </head>
  <body>
    <p>The app is open in another tab. <a href="/">Use it here</a></p>
  </body>
</html>
