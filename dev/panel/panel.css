@import './widgets.css';

html {
  background: light-dark(#dfe6de, #090909);
}

.panel {
  box-sizing: border-box;
  padding: 4px 16px 16px;
  color: light-dark(#131313, #fff);
  font:
    14px DMSans-Regular,
    sans-serif;
}
.panel h2 {
  margin: 14px 0 6px;
  color: light-dark(#415d43, #8fb594);
  font:
    15px DMSans-Bold,
    sans-serif;
}
.panel p {
  width: 100%;
  margin: 0;
}
.panel .controls,
.panel label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.panel .controls > button,
.panel select {
  max-width: 240px;
  padding: 7px 10px;
  border: none;
  border-radius: 30px;
  background: light-dark(#fff, #2a2a2a);
  color: inherit;
  font: inherit;
  cursor: pointer;
}

/* In a narrow window the panel sits below the app instead. */
@media (min-width: 800px) {
  .framed {
    position: relative;
    top: 16px;
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: 0 auto;
    /* A transform makes the frame the containing block of sheets. */
    transform: translateX(-190px);
  }
  .framed.tablet {
    width: min(1024px, 100% - 412px);
  }
  .framed #app {
    box-shadow: 0 0 0 1px light-dark(#c3cbc2, #333);
  }
  .panel {
    position: absolute;
    top: 0;
    left: 100%;
    width: 380px;
    height: calc(100vh - 32px);
    overflow-y: auto;
  }
}
