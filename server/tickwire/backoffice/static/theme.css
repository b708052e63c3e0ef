/* Design tokens and element defaults. The colours are those of the app. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f7f5ee, #0b0e11);
  --card: light-dark(#ffffff, #181a20);
  --inset: light-dark(#f2eee0, #1e2329);
  --border: light-dark(#e3dbbf, #2b3139);
  --text: light-dark(#0b0b0b, #f3f7ff);
  --text-secondary: light-dark(#5f665e, #929caa);
  --accent: #d4af37;
  --on-accent: #0b0b0b;
  --accent-text: light-dark(#7d6208, #d4af37);
  --accent-container: light-dark(#f5ecc9, #3a2f12);
  --positive: light-dark(#08744a, #12cf7a);
  --negative: light-dark(#c22836, #f6606a);
  --card-radius: 16px;
  --control-radius: 12px;
  --control-height: 44px;
}

* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

body {
  background: var(--background);
  color: var(--text);
  font: 14px/1.5 Inter, system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
}

h1 {
  font-size: 24px;
  line-height: 1.25;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 16px;
}

a {
  color: var(--accent-text);
  text-decoration: none;
}

small {
  display: block;
  color: var(--text-secondary);
  font-size: 12.5px;
  font-weight: 400;
}

:focus-visible {
  outline: 2px solid var(--accent-text);
  outline-offset: 2px;
}

.secondary {
  color: var(--text-secondary);
}

.nowrap {
  white-space: nowrap;
}
