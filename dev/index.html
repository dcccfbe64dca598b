<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Amble</title>
    <link rel="icon" href="../assets/icon/icon.svg" />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../assets/fonts/DMSans-Regular.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../assets/fonts/DMSans-Bold.ttf"
    />
    <link
      rel="preload"
      as="font"
      crossorigin
      href="../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf"
    />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <main id="app"></main>
    <script type="module" src="./index.js"></script>
  </body>
</html>
