html {
  height: 100%;
  overflow: hidden;
  color-scheme: light dark;
  background: light-dark(#e8e1d6, #0c0a09);
}

body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: light-dark(#faf6f0, #171412);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

/* The app draws its own focus border. */
input,
textarea {
  outline: none;
}

::selection {
  background: rgb(229 103 90 / 30%);
}

/* Gives react-native-web's switch, track and thumb the proportions of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(+ div + input[role='switch']) {
  height: 100%;
  border-radius: 16px !important;
}

div:has(+ input[role='switch']) {
  width: 27px !important;
  height: 27px !important;
  margin-left: 2px !important;
  background-color: #fff !important;
}

div:has(+ input[role='switch']:checked) {
  margin-left: -29px !important;
}

div:has(> input[role='switch']:disabled) {
  opacity: 0.5;
}

/* In a browser, the drag gesture blocks scrolling on the whole list, not only on its handles. */
[data-testid='week-days'] div {
  touch-action: pan-y !important;
}

[data-testid='week-days'] [data-testid='drag-handle'] {
  touch-action: none !important;
}

/* The transform makes the body the containing block of modals, which use fixed positioning. */
@media (min-width: 600px) {
  html {
    display: grid;
    place-items: center;
  }

  body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    border-radius: 28px;
    box-shadow:
      0 0 0 1px light-dark(#d9cfc0, #3b3530),
      0 24px 60px rgb(0 0 0 / 18%);
    transform: translateZ(0);
  }
}
