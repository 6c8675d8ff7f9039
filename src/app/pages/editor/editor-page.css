.window {
  border-radius: 0;
}

/* The picture stays in view while the controls scroll. */
.stage {
  flex: none;
  height: 27%;
  padding: 8px var(--gutter);
}

.stage.cropping {
  height: 42%;
  padding: 16px 24px;
}

app-picture-view {
  flex: 1;
}

.deck {
  padding: 0 max(var(--gutter), (100% - var(--column)) / 2 + var(--gutter));
}

.deck[hidden] {
  display: none;
}

.strip {
  align-items: start;
  gap: 12px;
}

.strip app-scrub-area {
  height: 46px;
}

.modes {
  --key-width: 4.4rem;
}

@media (min-height: 900px) {
  .stage {
    height: 36%;
  }
}

/* A wide screen has the picture beside the controls. */
@media (orientation: landscape) and (min-width: 640px) {
  :host {
    display: grid;
    grid-template: auto minmax(0, 1fr) auto / 1fr min(54%, 32rem);
    background: var(--ground);
  }

  app-page-header {
    grid-column: span 2;
  }

  .stage,
  .stage.cropping {
    grid-row: span 2;
    height: auto;
    padding: 24px 24px max(24px, var(--ion-safe-area-bottom, 0px)) max(24px, var(--ion-safe-area-left, 0px));
  }

  .deck {
    padding-top: 12px;
    padding-right: max(var(--gutter), var(--ion-safe-area-right, 0px));
  }
}
