// Draws the PNG icons and the iOS splash from public/icon.svg. Android's are vectors in its own resources.
import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import { findChromium } from './lib/system-tools.ts';

const ASSETS = 'ios/App/App/Assets.xcassets';
const PICTURES = [
  { path: 'public/icon-192.png', side: 192, iconSide: 192 },
  { path: 'public/icon-512.png', side: 512, iconSide: 512 },
  { path: `${ASSETS}/AppIcon.appiconset/AppIcon-512@2x.png`, side: 1024, iconSide: 1024 },
  { path: `${ASSETS}/Splash.imageset/splash.png`, side: 2732, iconSide: 640 },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { path, side, iconSide } of PICTURES) {
  const page = await browser.newPage({ viewport: { width: side, height: side } });
  await page.setContent(`
    <style>
      body { display: grid; place-items: center; height: 100vh; margin: 0; background: #161513; }
      svg { width: ${iconSide}px; }
    </style>
    ${readFileSync('public/icon.svg', 'utf8')}`);
  await page.screenshot({ path });
}
await browser.close();
