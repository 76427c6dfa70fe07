<!doctype html>
<html lang="en" data-link-page>
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="only light" />
    <meta name="theme-color" content="#F7F6FB" />
    <meta name="description" content="Clinic records, prescribing and a live waitlist." />
    <title>Turnwell</title>
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>Turnwell needs JavaScript. Turn it on and reload this page.</noscript>
    <div id="root"></div>
    <script type="module" src="/link/main.ts"></script>
  </body>
</html>
