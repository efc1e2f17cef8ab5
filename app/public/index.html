<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#f8fafc" />
    <meta name="apple-mobile-web-app-title" content="Right Click" />
    <link rel="icon" href="/icons/192.png" />
    <link rel="apple-touch-icon" href="/icons/apple.png" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <title>Mac Right Click Utility</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f8fafc, #0f172a);
        -webkit-font-smoothing: antialiased;
      }
      body {
        /* A long-press opens our menu, and not the one that iOS has for pictures. */
        -webkit-touch-callout: none;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* A covered screen keeps its layout, or its lists would lose their place. */
      [aria-hidden="true"][style*="display: none"]:has([role="main"]) {
        display: flex !important;
        visibility: hidden;
      }
      :focus-visible:not(input, textarea, [role="dialog"]) {
        outline: 2px solid var(--focus-ring);
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
