<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Ambermile preview</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #000;
      }

      /* In a desktop window the app keeps the width of a large phone. */
      #root {
        display: flex;
        height: 100%;
        max-width: 440px;
        margin: 0 auto;
      }

      /* A phone draws no scroll bars and no focus rings. */
      * {
        scrollbar-width: none;
        outline: none;
      }

      /* react-native-web paints the thumb of a switch that is on teal. */
      div:has(> input[role='switch']) > div:nth-child(2) {
        background-color: #fff !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
