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
      }
      input[type='range'] {
        appearance: none;
        height: 44px;
        margin: 0;
        background: var(--track) center / 100% 2px no-repeat;
        cursor: pointer;
      }
      input[type='range']::-webkit-slider-thumb {
        appearance: none;
        width: 22px;
        height: 22px;
        border-radius: 50%;
        background: var(--thumb);
      }
      input[type='range']::-moz-range-thumb {
        width: 22px;
        height: 22px;
        border: 0;
        border-radius: 50%;
        background: var(--thumb);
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
