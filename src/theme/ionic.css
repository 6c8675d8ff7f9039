/* Dresses Ionic's components in the tokens. */
:root {
  --ion-font-family: var(--text-face);
  --ion-background-color: var(--ground);
  --ion-text-color: var(--ink);
  --ion-text-color-rgb: var(--ink-rgb);
  --ion-border-color: var(--edge);
  --ion-toolbar-background: var(--ground);
  --ion-tab-bar-background: var(--key);
  --ion-tab-bar-color: var(--ink-soft);
  --ion-item-background: var(--ground);
  --ion-overlay-background-color: var(--key);
  --ion-color-primary: var(--signal-ink);
  --ion-color-primary-contrast: var(--ground);
  --ion-color-danger: var(--alarm);
  --ion-color-danger-contrast: var(--ground);
}

html.ios,
html.md {
  --ion-font-family: var(--text-face);
}

ion-header.header-md,
ion-footer.footer-md {
  box-shadow: none;
}

ion-header ion-toolbar {
  --border-width: 0 0 1px;
  --border-color: var(--edge);
  --min-height: 52px;
}

ion-title {
  font: 600 1.3rem var(--label-face);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

ion-toolbar ion-button,
ion-back-button {
  --color: var(--ink);
  min-width: var(--target);
  min-height: var(--target);
  font-weight: 600;
}

ion-tab-bar {
  --border: 1px solid var(--edge);
}

ion-tab-button {
  font: 600 0.8rem var(--label-face);
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

ion-range {
  --bar-background: var(--edge);
  --bar-background-active: var(--signal);
  --bar-height: 4px;
  --bar-border-radius: 0;
  --knob-background: var(--ink);
  --knob-border-radius: var(--corner);
  --knob-box-shadow: none;
  --knob-size: 22px;
  --height: var(--target);
  padding: 0 11px;
}

ion-range::part(knob) {
  transform: none;
}

ion-range::part(knob)::before,
ion-range::part(tick),
ion-range::part(tick-active) {
  display: none;
}

ion-toggle {
  --track-background: var(--edge);
  --track-background-checked: var(--signal);
  --handle-background-checked: var(--key);
}

ion-toggle::part(label) {
  white-space: normal;
}

ion-toggle.md {
  --handle-background-checked: var(--ink);
}

ion-list {
  padding: 0 !important;
}

ion-item {
  --border-color: var(--edge);
  --padding-start: var(--gutter);
  --inner-padding-end: var(--gutter);
}

ion-toast {
  --background: var(--ink);
  --color: var(--ground);
  --border-radius: var(--corner);
  top: 52px; /* Under the toolbar, so that it never covers Back. */
  font-size: 1rem;
}

ion-alert {
  --background: var(--key);
}

ion-alert .alert-message {
  color: var(--ink-soft) !important;
  overflow-wrap: anywhere;
}

ion-loading.ios,
ion-loading.md {
  --background: var(--key);
  --spinner-color: var(--signal-ink);
  color: var(--ink);
}

ion-modal.dialog {
  --width: min(92vw, 400px);
  --height: fit-content;
  --border-radius: var(--corner);
  --background: var(--ground);
  --backdrop-opacity: 0.5;
  align-items: start;
  padding-top: calc(10vh + var(--ion-safe-area-top, 0px));
}

ion-modal.dialog .ion-page {
  position: relative;
  contain: content;
}
