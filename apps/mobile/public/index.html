<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#F7F3EA" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #f7f3ea;
        -webkit-font-smoothing: antialiased;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
        hyphens: manual;
        scrollbar-width: thin;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #16181a;
        }
      }
    </style>
  </head>
  <body>
    <noscript>Scenic Driving Route needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
