@font-face {
  font-family: DMSans-Regular;
  src: url('../assets/fonts/DMSans-Regular.ttf');
}
@font-face {
  font-family: DMSans-Bold;
  src: url('../assets/fonts/DMSans-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('../node_modules/@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

#app {
  display: flex;
  overflow: hidden;
}

/* The list's pan gesture turns the browser's touch scrolling off. On a phone the two coexist. */
[style*='touch-action: none'] {
  touch-action: pan-y !important;
}

[data-testid='drag-handle'] {
  touch-action: none;
}
