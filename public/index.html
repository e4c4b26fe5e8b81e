<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="description" content="A question bank for students preparing for the MCAT." />
    <title>Stemlark</title>
    <style>
      html {
        color-scheme: light dark;
        background: light-dark(#f6f5fb, #0f0f14);
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Scrolling areas. Controls color their own ring. */
      :where([tabindex]:focus-visible) {
        outline-color: #655bf7;
      }
    </style>
    <script src="/theme.js"></script>
  </head>
  <body>
    <noscript>Stemlark needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
