<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Holdpoint preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #0f131c;
        color-scheme: dark;
      }
      #root {
        display: flex;
      }
      /* A phone draws no persistent scrollbar and no focus ring inside a field. */
      * {
        scrollbar-width: none;
      }
      input {
        outline: none;
        text-overflow: ellipsis;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
