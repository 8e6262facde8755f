<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="theme-color" content="#fbfbfb" />
    <meta name="theme-color" content="#111113" media="(prefers-color-scheme: dark)" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: var(--page);
      }
      #root {
        display: flex;
      }
      #downloading {
        margin: auto;
        padding: 20px;
        color: var(--muted);
        font:
          16px/24px system-ui,
          sans-serif;
        text-align: center;
      }
    </style>
  </head>
  <body>
    <noscript
      >Turn on JavaScript to use this app. <span lang="hi">ऐप चलाने के लिए JavaScript चालू करें।</span></noscript
    >
    <!-- The app replaces this. On 2G its first download takes half a minute. -->
    <div id="root">
      <p id="downloading">Opening Field Staff…<br /><span lang="hi">ऐप खुल रहा है…</span></p>
    </div>
  </body>
</html>
