:root {
  --ground: #e9e5dc;
  --key: #f8f6f1;
  --edge: #c2bcae;
  --ink: #1f1d1a;
  --ink-rgb: 31, 29, 26;
  --ink-soft: #5c574d;
  --signal: #ff6a1f;
  --signal-lip: #c74a0a;
  --signal-ink: #a63a00;
  --on-signal: #1a0d04;
  --alarm: #b3201a;
  --window: #161513;
  --window-ink: #f0ece3;
  --window-soft: #a8a295;
  --window-dim: #4d4a44;

  --text-face: Barlow, system-ui, sans-serif;
  --label-face: 'Barlow Condensed', system-ui, sans-serif;
  --counter-face: 'DM Mono', ui-monospace, monospace;

  --corner: 4px;
  --gutter: 16px;
  --target: 44px;
  --column: 720px;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #1c1b19;
    --key: #2f2d2a;
    --edge: #47443f;
    --ink: #f0ece3;
    --ink-rgb: 240, 236, 227;
    --ink-soft: #b3ada0;
    --signal: #ff7a33;
    --signal-ink: #ff9259;
    --alarm: #ff8f87;
    --window: #0c0c0b;
  }
}
