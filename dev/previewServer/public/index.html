<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Snagging Audit</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="app">
      <p class="loading">
        Bundling the app. The first time takes about a minute.
      </p>
    </div>
    <div id="controls"></div>
    <script src="/dev/preview.bundle?platform=web&dev=true"></script>
  </body>
</html>
