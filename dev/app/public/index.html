<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Quadwire</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* As on a phone, a text input has no focus ring and no intrinsic minimum width. */
      input:not([type='datetime-local']),
      textarea {
        min-width: 0;
        outline: none;
      }
      /* A group of rows clips its children, so the focus ring is drawn inside a control. */
      :focus-visible {
        outline-offset: -2px;
      }
      /* In a browser, expo-image fades its current image out after a second load event. */
      [data-expoimage] > :last-child .cross-dissolve-end {
        opacity: 1;
      }
      /* A covered screen keeps its layout, as on a phone. FlashList would measure every row as 0. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
