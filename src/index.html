<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Video To Audio Converter</title>
    <base href="./" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#e9e5dc" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#1c1b19" media="(prefers-color-scheme: dark)" />
    <meta name="format-detection" content="telephone=no" />
    <link rel="icon" type="image/svg+xml" href="icon.svg" />
  </head>
  <body>
    <app-root></app-root>
  </body>
</html>
