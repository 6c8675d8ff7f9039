:host,
span,
b,
div,
i {
  position: absolute;
}

:host {
  inset: 0;
  cursor: move;
  touch-action: none;
}

span {
  inset: 0;
  overflow: hidden;
}

b {
  box-shadow: 0 0 0 100vmax rgb(0 0 0 / 60%);
}

div {
  outline: 1px solid var(--window-ink);
}

/* A corner's mark, with a touch area that reaches past the picture's edge. */
i {
  width: 44px;
  height: 44px;
  margin: -22px;
  background: linear-gradient(var(--signal), var(--signal)) center / 14px 14px no-repeat;
}

i:nth-child(even) {
  right: 0;
}

i:nth-child(n + 3) {
  bottom: 0;
}
