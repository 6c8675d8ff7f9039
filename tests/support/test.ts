import { test as base, expect } from '@playwright/test';
import { rmSync } from 'node:fs';
import { App } from './app.ts';
import { launch } from './browser.ts';
import { REMOVE_WEBCODECS, serve } from './server.ts';

export { expect };

/** For running a group of tests on both engine routes. */
export const ROUTES = [
  ['with WebCodecs', true],
  ['without WebCodecs', false],
];

/**
 * Gives each test the built app on its Tools screen, in a browser with a new profile.
 * A test fails on any page error, any request to another origin, and any fast route that had to be given up.
 */
export const test = base.extend({
  webCodecs: [true, { option: true }],
  browserOptions: [{}, { option: true }],
  expectFallback: [false, { option: true }],
  expectedError: [null, { option: true }],
  device: [null, { option: true }],

  app: async ({ webCodecs, browserOptions, expectFallback, expectedError, device }, use, testInfo) => {
    const app = new App(null, '', testInfo.outputPath());
    app.server = await serve(
      'www',
      (url) => (webCodecs ? '' : REMOVE_WEBCODECS) + (app.workerPrelude?.(url) ?? ''),
      device,
    );
    app.url = app.server.url;
    const profile = testInfo.outputPath('profile');
    const problems = [];
    let context;

    /** Quits the browser, if it runs, and starts it again. */
    app.restart = async () => {
      await context?.close();
      context = await launch(profile, browserOptions);
      context.setDefaultTimeout(60_000);
      if (!webCodecs) await context.addInitScript(REMOVE_WEBCODECS);
      if (app.pagePrelude) await context.addInitScript(app.pagePrelude);
      context.on('weberror', (error) => problems.push(String(error.error().stack)));
      context.on('console', (message) => {
        const fellBack = message.text().includes('fast route failed');
        if (message.type() === 'error' || (fellBack && !expectFallback)) problems.push(message.text());
      });
      context.on('request', (request) => {
        const url = new URL(request.url());
        if (url.protocol !== 'data:' && url.origin !== new URL(app.url).origin) problems.push(`Request to ${url}`);
      });
      await device?.attach(context);
      [app.page] = context.pages();
      await app.home();
    };

    await app.restart();
    await use(app);
    if (testInfo.status !== testInfo.expectedStatus) {
      await app.page.screenshot({ path: testInfo.outputPath('last-screen.png') }).catch(() => {});
    }
    await context.close();
    app.server.stop();
    rmSync(profile, { recursive: true, force: true, maxRetries: 3 });
    expect(problems.filter((problem) => !expectedError?.test(problem))).toEqual([]);
  },
});
