/* The parts of the deck that every screen is built from. */
.column {
  display: flex;
  flex-direction: column;
  gap: 20px;
  max-width: var(--column);
  margin: 0 auto;
  padding: var(--gutter) max(var(--gutter), var(--ion-safe-area-right, 0px)) var(--gutter)
    max(var(--gutter), var(--ion-safe-area-left, 0px));
}

.group {
  display: flex;
  flex-direction: column;
  gap: 8px;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
}

.row > .grow {
  flex: 1;
  min-width: 0;
}

.keys {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(var(--key-width, 8rem), 100%), 1fr));
  gap: 8px;
}

.label {
  margin: 0;
  padding: 0;
  color: var(--ink-soft);
  font: 600 0.9rem var(--label-face);
  letter-spacing: 0.1em;
  text-transform: uppercase;
}

.counter {
  font-family: var(--counter-face);
  font-size: 0.875rem;
}

.soft {
  margin: 0;
  color: var(--ink-soft);
}

.error {
  margin: 0;
  color: var(--alarm);
}

.file-name {
  display: -webkit-box;
  overflow: hidden;
  margin: 0;
  font-size: 1.1rem;
  font-weight: 600;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.key {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: var(--target);
  min-height: 46px;
  padding: 4px 10px;
  border: 1px solid var(--edge);
  border-radius: var(--corner);
  background: var(--key);
  box-shadow: inset 0 -3px 0 var(--lip, var(--edge));
  color: var(--ink);
  font: 600 1.05rem / 1.1 var(--label-face);
  letter-spacing: 0.05em;
  text-align: center;
  text-decoration: none;
  text-transform: uppercase;
  cursor: pointer;
  user-select: none;
}

.key ion-icon {
  flex: none;
  font-size: 1.25rem;
}

.key:active:not(:disabled) {
  box-shadow: none;
  transform: translateY(1px);
}

.key[aria-pressed='true'],
.key:has(:checked) {
  border-color: var(--ink);
  background: var(--ink);
  box-shadow: none;
  color: var(--ground);
}

.key.main {
  --lip: var(--signal-lip);
  width: 100%;
  min-height: 54px;
  border-color: var(--signal-lip);
  background: var(--signal);
  color: var(--on-signal);
  font-size: 1.25rem;
}

.key.danger {
  color: var(--alarm);
}

.key:disabled {
  --lip: transparent;
  border-color: var(--edge);
  background: transparent;
  color: var(--ink-soft);
  opacity: 0.7;
  cursor: default;
}

:focus-visible,
.key:has(:focus-visible) {
  outline: 2px solid var(--signal-ink);
  outline-offset: 2px;
}

.field {
  width: 100%;
  min-height: var(--target);
  padding: 0 10px;
  border: 1px solid var(--edge);
  border-radius: var(--corner);
  background: var(--key);
  color: var(--ink);
  font-size: 1rem;
}

.field[aria-invalid='true'] {
  border-color: var(--alarm);
}

/* Whatever stands in the window takes its colours, in both themes. */
.window {
  --ink: var(--window-ink);
  --ink-soft: var(--window-soft);
  --ground: var(--window);
  --key: #2b2926;
  --edge: var(--window-dim);
  --signal-ink: var(--signal);
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 12px;
  border-radius: var(--corner);
  background: var(--window);
  color: var(--ink);
}

.hidden-input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  opacity: 0;
  cursor: inherit;
}

.column.tight {
  gap: 14px;
  padding-top: 12px;
}
