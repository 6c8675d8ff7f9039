.column {
  min-height: 100%;
  gap: 12px;
}

.window {
  flex: 1;
  align-items: center;
  justify-content: center;
  padding: 24px;
  text-align: center;
}

.window ion-icon,
.window ion-spinner {
  width: 56px;
  height: 56px;
  color: var(--signal);
}

h2 {
  margin: 8px 0 0;
  font: 600 1.7rem var(--label-face);
  letter-spacing: 0.05em;
  text-transform: uppercase;
}

.window p {
  max-width: 20rem;
}

ion-toggle {
  min-height: var(--target);
}

app-notice .key {
  margin-block: 8px 2px;
}

.window .counter {
  margin: 0;
  font-size: 1.25rem;
}

@media (hover: none) {
  .drop {
    display: none;
  }
}
