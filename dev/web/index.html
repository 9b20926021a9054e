<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bavn</title>
    <link rel="icon" href="data:," />
    <script>
      // Without the DevTools extension, React would log an advertisement for it.
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ ??= { isDisabled: true };
    </script>
  </head>
  <body>
    <div id="app"></div>
    <div id="simulator"></div>
    <script type="module" src="/main.ts"></script>
  </body>
</html>
