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
