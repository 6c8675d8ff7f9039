.column {
  gap: 16px;
}

.window {
  gap: 0;
  padding-inline: 16px;
}

app-scrub-area {
  height: clamp(56px, 10vh, 140px);
}

app-choice.wide {
  --key-width: 7rem;
}
