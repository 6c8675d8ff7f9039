import { chromium } from '@playwright/test';
import { findChromium } from '../../scripts/lib/system-tools.ts';

export const PHONE = { viewport: { width: 390, height: 844 }, reducedMotion: 'reduce' };

/** With a profile on disk, as users have: a private window keeps the app's files in memory. */
export function launch(profile, options = {}) {
  return chromium.launchPersistentContext(profile, {
    executablePath: findChromium(),
    serviceWorkers: 'block',
    ...PHONE,
    ...options,
  });
}
