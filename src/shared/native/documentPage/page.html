<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, minimum-scale=1, maximum-scale=5" />
    <meta
      http-equiv="Content-Security-Policy"
      content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; img-src blob: data:; font-src data:; connect-src data:" />
  </head>
  <body>
    <script>
      // In a WebView that is too old, the page's own script fails before it can report anything.
      addEventListener('error', function () {
        if (!window.runCommand) {
          ReactNativeWebView.postMessage('{"type": "status", "status": "unreadable"}');
        }
      });
    </script>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
