.card,
.row {
  padding: 20px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface);
}
.card-title {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  padding-bottom: 10px;
}
.row {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 12px 16px;
  border-radius: 16px;
  color: inherit;
  text-decoration: none;
}
.row > div {
  flex: 1;
}
.row img {
  width: 64px;
  height: 64px;
  border-radius: 14px;
  object-fit: cover;
}
a.row:hover,
nav a:hover,
.button:hover {
  background: var(--surface-raised);
}
.chevron {
  color: var(--text-secondary);
  font-size: 26px;
}
.back {
  justify-self: start;
  padding: 10px 0;
  text-decoration: none;
}

.button {
  display: inline-flex;
  flex: none;
  min-height: 44px;
  align-items: center;
  justify-content: center;
  padding: 0 22px;
  border: 1px solid color-mix(in srgb, var(--text) 25%, transparent);
  border-radius: 99px;
  background: var(--surface);
  color: var(--text);
  font: 600 16px var(--title-font);
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
}
.button:active {
  opacity: 0.75;
}
.button.primary {
  border-color: transparent;
  background: var(--primary-fill);
  color: #ffffff;
}
.button.danger {
  border-color: currentColor;
  color: var(--danger);
}
.button.quiet {
  padding: 0 10px;
  border: 0;
  background: none;
  color: var(--primary);
}
.action-bar {
  position: sticky;
  bottom: 0;
  display: flex;
  justify-content: flex-end;
  gap: 8px;
  margin: 0 -20px -20px;
  padding: 12px 20px;
  border-top: 1px solid var(--border);
  background: var(--background);
}

.chip {
  padding: 3px 12px;
  border: 1px solid color-mix(in srgb, currentColor 45%, transparent);
  border-radius: 99px;
  background: var(--surface);
  font: 13px/1.5 var(--mono-font);
}
.callout {
  padding: 12px 16px;
  border: 1px solid currentColor;
  border-radius: 16px;
  background: var(--surface);
}
blockquote {
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--surface-raised);
  white-space: pre-wrap;
}
summary {
  margin: -10px 0;
  padding: 12px 0;
  color: var(--danger);
  cursor: pointer;
}
details p {
  margin: 14px 0;
}

.dialog,
.empty {
  display: grid;
  gap: 14px;
  padding: 32px;
  text-align: center;
}
.dialog {
  width: min(100%, 420px);
}
.dialog img,
.empty svg {
  width: 80px;
  justify-self: center;
}
.dialog h1 {
  font-size: 26px;
}
.empty {
  gap: 8px;
  padding: 64px 20px;
}
.empty svg {
  fill: none;
  stroke: var(--selected);
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 4;
}

.photos {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: 14px;
}
.photos a {
  position: relative;
  overflow: hidden;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--surface-raised);
  color: var(--text);
  cursor: zoom-in;
}
.photos a:nth-child(2) {
  order: 1;
  grid-column: 1 / -1;
}
.photos img {
  display: block;
  width: 100%;
  height: 28vh;
  object-fit: contain;
}
.photos a:nth-child(2) img {
  height: auto;
  max-height: 56vh;
}
.photos .chip {
  position: absolute;
  bottom: 10px;
  left: 10px;
}
@media (width >= 800px) {
  .photos {
    position: sticky;
    top: 14px;
  }
}

.score {
  display: flex;
  align-items: center;
  gap: 12px;
}
.score b {
  display: grid;
  width: 56px;
  height: 56px;
  place-items: center;
  border: 5px solid;
  border-radius: 50%;
  font: 600 21px var(--title-font);
}
dl > div,
.history li {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  align-items: baseline;
  gap: 2px 14px;
  padding: 9px 0;
  border-top: 1px solid var(--border);
}
dt {
  color: var(--text-secondary);
}
dd {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 4px 10px;
}
.amounts > div,
.history li {
  grid-template-columns: minmax(0, 1fr) auto;
}
.amounts dd:not(.note) {
  font-family: var(--mono-font);
}
.note,
.field .error {
  grid-column: 1 / -1;
  font-size: 13px;
}
del {
  color: var(--danger);
}
ins {
  color: var(--selected);
  font-weight: 600;
  text-underline-offset: 4px;
}
.history {
  padding: 0;
}
.history li {
  align-items: center;
}

.field {
  display: grid;
  gap: 4px 10px;
  color: var(--text-secondary);
  font-size: 13px;
  text-align: left;
}
.field.amount {
  grid-template-columns: minmax(0, 1fr) 104px 36px;
  align-items: center;
  color: var(--text);
  font-size: 15px;
}
.field.amount input {
  font-family: var(--mono-font);
  text-align: right;
}
.checkbox {
  display: flex;
  min-height: 44px;
  align-items: center;
  gap: 10px;
  cursor: pointer;
}
.checkbox input {
  flex: none;
  width: 20px;
  min-height: 20px;
  accent-color: var(--selected);
}
fieldset {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(130px, 1fr));
  padding: 0;
  border: 0;
}
legend {
  padding: 0;
  font-weight: 600;
}

@media (width < 500px) {
  dl:not(.amounts) > div {
    grid-template-columns: minmax(0, 1fr);
  }
  .action-bar > * {
    flex: 1;
  }
  .action-bar .button {
    width: 100%;
    padding: 0 10px;
  }
  .action-bar > .button {
    flex: 1;
    width: auto;
  }
}
