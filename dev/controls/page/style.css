:root {
  color-scheme: light dark;
  --card: light-dark(#ffffff, #121722);
  --border: light-dark(#dde3ec, #262f40);
  --text: light-dark(#0c1424, #f1f4fa);
  --accent: light-dark(#1252d0, #74abff);
}
body {
  max-width: 760px;
  margin: 0 auto;
  padding: 16px 16px 96px;
  background: light-dark(#f7f9fc, #080b12);
  color: var(--text);
  font:
    15px/1.4 system-ui,
    sans-serif;
}
header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
}
h1 {
  font-size: 30px;
  font-weight: 800;
  letter-spacing: -0.02em;
}
h2 {
  margin: 0;
  font-size: 17px;
}
a {
  color: var(--accent);
  font-weight: 600;
}
p {
  margin: 4px 0 12px;
  color: light-dark(#556074, #9ba6ba);
  font-variant-numeric: tabular-nums;
}
section {
  margin-bottom: 12px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--card);
}
section div {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
button {
  min-height: 44px;
  padding: 0 14px;
  border: 0;
  border-radius: 10px;
  background: light-dark(#ebeff5, #1c2331);
  color: inherit;
  font:
    600 14px system-ui,
    sans-serif;
  cursor: pointer;
}
button:hover {
  color: var(--accent);
}
button:active,
button:disabled {
  opacity: 0.5;
}
output:not(:empty) {
  position: fixed;
  inset: auto 16px 16px;
  max-width: 728px;
  margin: 0 auto;
  padding: 14px 16px;
  border-radius: 14px;
  background: var(--text);
  color: var(--card);
}
