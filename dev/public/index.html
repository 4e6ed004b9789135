<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Showsay</title>
    <link rel="icon" href="data:," />
    <style>
      html {
        color-scheme: light dark;
        background-color: light-dark(#faf7f2, #101417);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* As on a phone: a long press selects no text, a double tap does not zoom, and scroll bars take no space. */
      body {
        user-select: none;
      }
      * {
        scrollbar-width: none;
        touch-action: manipulation;
      }
      /* As on a phone, a covered screen keeps its layout and scroll position. The web stack collapses it. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
