.column {
  gap: 12px;
}

.window {
  padding: 16px;
}

h2 {
  margin: 0;
  font-size: 1.3rem;
  font-weight: 600;
}

progress {
  width: 100%;
  height: 6px;
  appearance: none;
}

progress::-webkit-progress-bar {
  background: var(--window-dim);
}

progress::-webkit-progress-value {
  background: var(--signal);
}

app-notice .key {
  margin-top: 8px;
}

app-action-bar .key {
  font-size: 1.25rem;
}
