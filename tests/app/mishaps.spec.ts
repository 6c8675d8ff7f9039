import { App } from '../support/app.ts';
import { longRecording } from '../support/audio-inputs.ts';
import { video } from '../support/fixtures.ts';
import { expectBeeps } from '../support/judge-audio.ts';
import { markedClip } from '../support/marks.ts';
import { expect, test } from '../support/test.ts';

/** An encoder that takes its command and never answers. */
const STALL = `addEventListener('message', (event) => {
  if (event.data.data?.args?.includes('libmp3lame')) event.stopImmediatePropagation();
});`;

async function startStalledJob(app) {
  app.workerPrelude = (url) => (url.includes('ffmpeg') ? STALL : '');
  await app.home();
  await app.open('extract-audio', video('short.mp4', 2));
  await app.copiesMade(1);
  await app.tap('start');
  await expect.poll(() => app.storedFiles('scratch')).toHaveLength(1);
  app.workerPrelude = null;
}

async function secondTab(app) {
  const tab = new App(await app.page.context().newPage(), app.url, app.downloads);
  await tab.home();
  return tab;
}

test('the watchdog ends a stalled job, which can then be retried', async ({ app }) => {
  await app.page.clock.install();
  await startStalledJob(app);
  await expect(async () => {
    await app.page.clock.runFor(61_000);
    await expect(app.get('failure')).toContainText('stopped making progress', { timeout: 2000 });
  }).toPass();
  expect(await app.storedFiles('scratch')).toEqual([]);
  await app.tap('retry');
  await app.get('result').waitFor();
  expectBeeps(await app.save(), [0.5, 1.5]);
});

test("a second tab leaves the first one's job alone, waits its turn, and can cancel it", async ({ app }) => {
  await startStalledJob(app);
  const other = await secondTab(app);
  await other.tap('settings', 'clear-cache');
  await expect(other.page.getByText('Freed 0 B')).toBeVisible();
  await other.home();
  await other.open('convert', markedClip('other.mkv'));
  await other.tap('start');
  await expect(other.get('status')).toHaveText('Waiting for its turn');
  await expect(app.get('status')).toHaveText('Exporting');
  expect(await app.storedFiles('scratch')).toHaveLength(1);

  await other.page.goto(`${app.url}#/queue`);
  await other.page.getByRole('button', { name: 'Cancel short' }).click();
  await expect(app.get('status')).toHaveText('Cancelled');
  await expect(other.get('tally')).toHaveText('1 of 2 done, 1 cancelled');
  await app.tap('retry');
  await app.get('result').waitFor();
  await app.tap('done', 'tab-exports');
  await expect(app.get('export')).toHaveCount(2);
});

test('when the tab that runs a job is closed, another offers to retry it', async ({ app }) => {
  await startStalledJob(app);
  const other = await secondTab(app);
  await expect(other.get('job-strip')).toContainText('Exporting short');
  await app.page.close();
  await expect(other.get('job-strip')).toContainText('Export interrupted — retry');
  await expect.poll(() => other.storedFiles('scratch')).toEqual([]);
  await other.tap('job-strip', 'retry');
  await other.get('result').waitFor();
  expectBeeps(await other.save(), [0.5, 1.5]);
});

test('Clear cache during a job leaves it its source and its temporary file', async ({ app }) => {
  await app.open('extract-audio', longRecording());
  await app.copiesMade(1);
  await app.tap('start');
  await expect(app.get('percent')).not.toHaveText('0%');
  while (!(await app.get('settings').count())) await app.back();
  await app.tap('settings', 'clear-cache');
  await expect(app.page.getByText('Freed 0 B')).toBeVisible();
  expect(await app.storedRecords('job')).toMatchObject([{ status: 'running' }]);
  expect((await app.storedFiles()).map((path) => path.split('/')[0]).sort()).toEqual(['scratch', 'sources']);
});

test.describe('on a touch screen', () => {
  test.use({ browserOptions: { hasTouch: true } });

  async function doubleTap(app, testId) {
    await app.get(testId).click({ trial: true });
    const { x, y, width, height } = await app.get(testId).boundingBox();
    const session = await app.page.context().newCDPSession(app.page);
    const point = { x: x + width / 2, y: y + height / 2 };
    // The taps carry their own times, so that a busy machine can't pull them apart.
    const now = Date.now() / 1000;
    for (const timestamp of [now, now + 0.15]) {
      await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp });
      await session.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp: timestamp + 0.03,
      });
      await app.page.waitForTimeout(120);
    }
  }

  test('a double tap does a thing once, except on keys that are meant for it', async ({ app }) => {
    let downloads = 0;
    app.page.on('download', () => downloads++);
    await app.open('edit', markedClip('clip.mp4', 5));
    await doubleTap(app, 'start-forward');
    await expect(app.get('trim-start')).toHaveValue('0:00.067');
    await doubleTap(app, 'start');
    await app.tap('format-avi');
    expect(await app.storedRecords('job')).toEqual([]);

    await doubleTap(app, 'start');
    await app.finished(60_000);
    expect(await app.storedRecords('job')).toMatchObject([{ status: 'succeeded' }]);
    await doubleTap(app, 'save-to-files');
    await doubleTap(app, 'delete');
    await expect(app.page.getByRole('alertdialog')).toHaveCount(1);
    await app.answer('Cancel');
    expect(downloads).toBe(1);
  });
});
