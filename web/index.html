<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#073F43" />
    <link rel="apple-touch-icon" href="<%= require('./public/apple-touch-icon.png') %>" />
    <title>Cuspline</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
        background: #f3f6f7;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0b1618;
        }
      }
      #root {
        display: flex;
      }
      input {
        text-overflow: ellipsis;
      }
      /* The default style, auto, ignores a field's outline colour in the dark theme. */
      input:focus-visible,
      textarea:focus-visible {
        outline-style: solid;
        outline-width: 2px;
        outline-offset: -2px;
      }
      :focus-visible {
        outline-color: #1db3b3;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
