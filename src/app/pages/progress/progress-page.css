.column {
  min-height: 100%;
  gap: 12px;
}

.window {
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 14px;
  padding: 20px;
  text-align: center;
}

.percent {
  margin: 0;
  font: 3.5rem / 1 var(--counter-face);
}

dl {
  display: flex;
  gap: 40px;
  margin: 0;
}

dd {
  margin: 2px 0 0;
  font-size: 1.2rem;
}

.hint {
  text-align: center;
}

.key {
  min-height: 54px;
  font-size: 1.25rem;
}
