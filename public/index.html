<!doctype html>
<html lang="es">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Biblia y Breviario</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #ffffff;
      }
      #root {
        display: flex;
        flex: 1;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #10141c;
        }
      }
    </style>
  </head>
  <body>
    <script>
      // A theme chosen in Ajustes must hold before the app has loaded, or a dark start flashes white.
      if (/"theme":"dark"/.test(localStorage.getItem('user/settings')))
        document.body.style.background = '#10141c';
    </script>
    <noscript>Esta aplicación necesita JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
