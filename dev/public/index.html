<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Demarc</title>
    <link rel="icon" href="data:," />
    <style>
      :root {
        color-scheme: light dark;
        -webkit-font-smoothing: antialiased;
      }
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring on a text field, no tap highlight, and no permanent scroll bar. */
      input,
      textarea {
        outline: none;
      }
      * {
        -webkit-tap-highlight-color: transparent;
        scrollbar-width: none;
      }
      /* Chromium would scroll the list instead of passing the drag on. */
      [aria-label='Drag to reorder'] {
        touch-action: none;
      }
      /* A phone keeps a covered screen's layout. Under display: none, its lists would lose their scroll position. */
      [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* A phone composites each Svg on the page as a bitmap of its own. */
      [data-testid='page-viewport'] [role='img'] div[aria-hidden] {
        will-change: transform;
        contain: layout size;
      }
      /* That bitmap has a fixed size. Without #fixed-bounds, Chromium rebuilds every layer as a stroke grows. */
      [data-testid='page-viewport'] [role='img'] div[aria-hidden]:last-child path {
        marker-start: url(#fixed-bounds);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <svg width="0" height="0" style="position: absolute" aria-hidden="true">
      <marker id="fixed-bounds" markerUnits="userSpaceOnUse" overflow="visible">
        <rect x="-20000" y="-20000" width="40000" height="40000" fill="none" />
      </marker>
    </svg>
  </body>
</html>
