/* The root element is the phone's screen, under a strip that stands for its status bar. */
html:root {
  --status-bar: 22px;
  height: calc(100% - var(--status-bar));
  margin: var(--status-bar) auto 0;
  background: var(--ground);
  color-scheme: light dark;
}

/* A transform keeps fixed dialogs inside the screen. */
body {
  transform: translate(0);
}

* {
  scrollbar-width: none;
  /* Anchored to the spinner at its foot, the feed would scroll on through every page that loads. */
  overflow-anchor: none;
}

/* The sheet's host only hides its overflow, so revealing a control would scroll the sheet over the map for good. */
[data-testid='flight-detail'] > :has([data-testid='sheet-handle']) {
  overflow: clip !important;
}

.system-layer {
  position: absolute;
  z-index: 10000;
  inset: calc(-1 * var(--status-bar)) 0 auto;
  display: flex;
  flex-direction: column;
}

@media (min-width: 600px) {
  html:root {
    width: 412px;
    background: var(--well);
  }

  body::before {
    content: '';
    position: absolute;
    z-index: -1;
    inset: calc(-1 * var(--status-bar)) 0 0;
    background: var(--ground);
    box-shadow:
      0 0 0 1px var(--border),
      0 0 48px rgb(8 11 18 / 12%);
  }

  #root {
    overflow: clip;
  }
}
