@font-face {
  font-family: Fredoka;
  font-weight: 600;
  font-display: swap;
  src: url('fredoka.ttf');
}

:root {
  color-scheme: light dark;
  scroll-padding-bottom: 80px;
  --background: light-dark(#fdf8f0, #1b1330);
  --surface: light-dark(#ffffff, #241a3d);
  --surface-raised: light-dark(#f3ecf9, #2f2350);
  --border: light-dark(#2419331a, #ffffff17);
  --text: light-dark(#241933, #fff6e9);
  --text-secondary: light-dark(#665a78, #b9aec9);
  --primary: light-dark(#c2185b, #ff7aa6);
  --primary-fill: #d81b60;
  --highlight: light-dark(#7d5e00, #ffd23f);
  --selected: light-dark(#08745b, #2fe6b8);
  --good: light-dark(#467008, #a8e85c);
  --warning: light-dark(#955400, #ffb03f);
  --danger: light-dark(#c42b2b, #ff7070);
  --title-font: Fredoka, system-ui, sans-serif;
  --mono-font: ui-monospace, Menlo, Consolas, monospace;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  max-width: 1120px;
  margin: 0 auto;
  padding: 0 20px 20px;
  background: var(--background);
  color: var(--text);
  font:
    15px/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2 {
  font: 600 18px/1.25 var(--title-font);
}
h1 {
  font-size: 30px;
}
a {
  color: var(--primary);
}
:focus-visible {
  outline: 2px solid var(--selected);
  outline-offset: 2px;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid color-mix(in srgb, var(--text) 25%, transparent);
  border-radius: 14px;
  background: var(--background);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
textarea {
  resize: vertical;
}
[aria-invalid='true'] {
  border-color: var(--danger);
}

.secondary {
  color: var(--text-secondary);
  font-size: 13px;
}
.mono {
  font-family: var(--mono-font);
  font-size: 13px;
}
.prose {
  white-space: pre-wrap;
}
.highlight {
  color: var(--highlight);
}
.success,
.excellent {
  color: var(--selected);
}
.good {
  color: var(--good);
}
.warning,
.mediocre {
  color: var(--warning);
}
.danger,
.poor,
.error {
  color: var(--danger);
}

.stack {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 14px;
}
.centered {
  display: grid;
  min-height: calc(100dvh - 20px);
  place-items: center;
}
.columns {
  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  align-items: start;
  gap: 14px;
}
.actions,
.chips {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 10px;
}

.site-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 14px;
  padding: 20px 0;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-right: auto;
  color: var(--text);
  font: 600 26px var(--title-font);
  text-decoration: none;
}
.brand img {
  width: 40px;
}
.brand span {
  color: var(--text-secondary);
  font: 13px var(--mono-font);
}
.lookup {
  display: flex;
  gap: 8px;
}
.lookup input {
  border-radius: 99px;
  background: var(--surface);
}
nav {
  display: flex;
  flex-basis: 100%;
  flex-wrap: wrap;
  gap: 8px;
}
nav a {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 8px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 99px;
  background: var(--surface);
  color: var(--text-secondary);
  font: 13px var(--mono-font);
  text-decoration: none;
}
nav a[aria-current='page'] {
  border-color: currentColor;
  color: var(--selected);
}

@media (width >= 800px) {
  .columns {
    grid-auto-flow: column;
  }
}
@media (width < 800px) {
  .lookup,
  nav {
    order: 1;
    flex-basis: 100%;
  }
  nav a {
    flex: 1 1 40%;
    justify-content: space-between;
  }
}
