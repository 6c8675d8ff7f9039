import { TOOLS } from '../../src/app/shared/model/tools.ts';
import { INPUT_FORMATS, video } from '../support/fixtures.ts';
import { decodingErrors, ffprobe } from '../support/native.ts';
import { serve } from '../support/server.ts';
import { expect, test } from '../support/test.ts';
import { launch } from '../support/browser.ts';

test.use({ browserOptions: { serviceWorkers: 'allow' } });

const whenKept = (app) => app.page.waitForFunction(() => navigator.serviceWorker.controller);

test('every tool works with the server stopped', async ({ app }) => {
  await whenKept(app);
  app.server.stop();
  await app.restart();
  // Only the service worker may be what answers.
  await (await app.page.context().newCDPSession(app.page)).send('Network.clearBrowserCache');

  const clips = [video('clip.avi', 2, INPUT_FORMATS.avi), video('other.avi', 2, INPUT_FORMATS.avi)];
  for (const { slug, takes } of Object.values(TOOLS)) {
    await test.step(slug, async () => {
      await app.home();
      await app.open(slug, takes === 'clips' ? clips : clips[0]);
      if (['edit', 'merge'].includes(slug)) {
        await app.tap('start');
        await app.get('quality-original').waitFor();
        await app.settled();
      }
      const saved = await app.export();
      expect(Math.abs(ffprobe(saved).format.duration - (takes === 'clips' ? 4 : 2))).toBeLessThan(0.3);
      expect(decodingErrors(saved)).toBe('');
    });
  }
});

test('the browser can install the app', async ({ app }) => {
  await whenKept(app);
  const session = await app.page.context().newCDPSession(app.page);
  const manifest = await session.send('Page.getAppManifest');
  expect(manifest.errors).toEqual([]);
  expect(JSON.parse(manifest.data).display).toBe('standalone');
  expect((await session.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
});

// In a browser of its own, since the `app` fixture fails a test on the very attempts that this one makes.
// eslint-disable-next-line no-empty-pattern -- Playwright reads the pattern
test('the page and its workers can reach no other origin, and no inline script runs', async ({}, testInfo) => {
  const heard = [];
  const own = await serve('www');
  const other = await serve('www', undefined, { answer: (request) => void heard.push(request.url) });
  const context = await launch(testInfo.outputPath('profile'), { serviceWorkers: 'allow' });
  try {
    const [page] = context.pages();
    await page.goto(own.url);
    await page.evaluate((url) => {
      window.refused = new Set();
      document.addEventListener('securitypolicyviolation', (event) => window.refused.add(event.effectiveDirective));
      const add = (tag, fields) => document.body.append(Object.assign(document.createElement(tag), fields));
      fetch(url, { mode: 'no-cors' }).catch(() => {});
      for (const tag of ['img', 'video', 'iframe', 'script']) add(tag, { src: url });
      add('link', { rel: 'stylesheet', href: url });
      add('script', { textContent: 'window.ran = true' });
    }, other.url);
    await expect
      .poll(() => page.evaluate(() => [...window.refused].sort()))
      .toEqual(['connect-src', 'frame-src', 'img-src', 'media-src', 'script-src-elem', 'style-src-elem']);
    expect(await page.evaluate(() => window.ran)).toBeUndefined();

    await whenKept({ page });
    const [worker] = await Promise.all([
      page.waitForEvent('worker'),
      page.evaluate(() => void (window.worker = new Worker('workers/copy.worker.js', { type: 'module' }))),
    ]);
    await expect(worker.evaluate((url) => fetch(url, { mode: 'no-cors' }), other.url)).rejects.toThrow(
      'Failed to fetch',
    );
    expect(heard).toEqual([]);
  } finally {
    await context.close();
    own.stop();
    other.stop();
  }
});
