<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Golf Improvement</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #dcd9cf;
      }
      /* The transform makes the phone-wide body the containing block of sheets too. */
      body {
        max-width: 430px;
        margin: 0 auto !important;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
        overflow: hidden;
      }
      /* A phone stretches an absolutely filled Svg, as in the chart library. A browser leaves it 300 by 150. */
      svg:not([width]) {
        width: 100%;
        height: 100%;
      }
      /* A phone draws siblings in order. A browser draws a static Svg beneath every positioned one. */
      svg {
        position: relative;
      }
      /* A phone applies thumbColor in both states. react-native-web draws the thumb of a checked Switch in teal. */
      div:has(+ input[role='switch']:checked) {
        background-color: #fff !important;
      }
      * {
        scrollbar-width: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // react-native-web reads the window's width here. Screens must get the phone's, also in a wide window.
      Object.defineProperty(visualViewport, 'width', { get: () => document.body.clientWidth });
    </script>
  </body>
</html>
