.column {
  min-height: 100%;
  gap: 12px;
}

.window {
  flex: 1;
  max-height: 640px;
}

app-scrub-area {
  height: clamp(96px, 22vh, 200px);
  margin: auto 0;
}
