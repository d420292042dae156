<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <meta name="color-scheme" content="light dark" />
    <meta
      name="theme-color"
      content="#F6F8FA"
      media="(prefers-color-scheme: light)"
    />
    <meta
      name="theme-color"
      content="#0F1317"
      media="(prefers-color-scheme: dark)"
    />
    <title>%WEB_TITLE%</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #f6f8fa;
      }
      #root {
        display: flex;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0f1317;
        }
      }
    </style>
  </head>
  <body>
    <noscript
      >This app needs JavaScript. Cette app a besoin de JavaScript.</noscript
    >
    <div id="root"></div>
  </body>
</html>
