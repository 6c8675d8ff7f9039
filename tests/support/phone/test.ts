import { rmSync } from 'node:fs';
import { test as base, expect } from '../test.ts';
import { driveThrough, FakePhone } from './fake-phone.ts';

export { expect };

/** Gives each test the app inside a fake phone, its `device`. */
export const test = base.extend({
  platform: ['android', { option: true }],

  device: async ({ platform }, use, testInfo) => {
    const phone = new FakePhone(platform, testInfo.outputPath('phone'));
    await use(phone);
    rmSync(phone.root, { recursive: true, force: true });
    expect(phone.faults).toEqual([]);
  },

  app: async ({ app, device }, use) => {
    driveThrough(device, app);
    await use(app);
  },
});
