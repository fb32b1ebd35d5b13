<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Topbunk</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Roboto-Regular;
        src: url(/preview/fonts/Roboto-Regular.ttf);
      }
      @font-face {
        font-family: Roboto-Medium;
        src: url(/preview/fonts/Roboto-Medium.ttf);
      }
      @font-face {
        font-family: Roboto-Bold;
        src: url(/preview/fonts/Roboto-Bold.ttf);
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
      /* A phone draws neither scrollbars nor a focus ring on inputs. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      /* A phone's multiline input grows with its text. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
