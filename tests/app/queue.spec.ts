import { copyFileSync, rmSync } from 'node:fs';
import { longRecording } from '../support/audio-inputs.ts';
import { video } from '../support/fixtures.ts';
import { expectBeeps } from '../support/judge-audio.ts';
import { expect, test } from '../support/test.ts';

const statuses = async (app) =>
  Object.fromEntries((await app.storedRecords('job')).map(({ name, status }) => [name, status]));

async function startLongJob(app) {
  await app.open('extract-audio', longRecording());
  await app.tap('start');
  await expect(app.get('percent')).not.toHaveText('0%');
}

async function backToTools(app) {
  while (!(await app.get('tool-extract-audio').count())) await app.back();
}

test('Cancel stops a job, stores that, and leaves no file', async ({ app }) => {
  await startLongJob(app);
  await expect(app.get('time-left')).toHaveText(/\d:\d\d/);
  await expect(app.get('elapsed')).not.toHaveText('0:00');
  expect(await app.storedFiles('scratch')).toHaveLength(1);
  await app.tap('cancel');
  await expect(app.get('status')).toHaveText('Cancelled');
  await expect.poll(() => statuses(app)).toEqual({ long: 'cancelled' });
  expect((await app.storedFiles()).filter((path) => !path.startsWith('sources/'))).toEqual([]);

  await app.restart();
  await app.tap('tab-exports');
  await expect(app.page.getByText('Nothing exported yet')).toBeVisible();
});

test('one job runs at a time, and after a restart it is interrupted while the waiting one runs', async ({ app }) => {
  await startLongJob(app);
  await backToTools(app);
  await app.open('extract-audio', video('short.mp4', 2));
  await app.tap('start');
  await expect(app.get('status')).toHaveText('Waiting for its turn');
  expect(await statuses(app)).toEqual({ long: 'running', short: 'queued' });
  await app.copiesMade(2);

  await app.restart();
  await expect.poll(() => statuses(app)).toEqual({ long: 'failed', short: 'succeeded' });
  expect(await app.storedFiles('scratch')).toEqual([]);
  await expect(app.get('job-strip')).toContainText('Export interrupted — retry');
  await app.tap('job-strip', 'retry');
  await expect.poll(() => statuses(app)).toEqual({ long: 'running', short: 'succeeded' });
  await expect.poll(() => app.storedFiles('scratch')).toHaveLength(1);
});

test('the workspace copy serves once the picked file is gone', async ({ app }, testInfo) => {
  const picked = testInfo.outputPath('picked.mp4');
  copyFileSync(video('short.mp4', 2), picked);
  await app.open('extract-audio', picked);
  await app.copiesMade(1);
  rmSync(picked);
  expectBeeps(await app.exportAndReturn(), [0.5, 1.5]);

  const screen = app.page.url();
  await app.restart();
  await app.page.goto(screen);
  await app.settled();
  expectBeeps(await app.export('format-flac'), [0.5, 1.5]);
});

test('a disk that fills up mid-job fails it with the cause, and leaves no partial file', async ({ app }) => {
  await app.open('extract-audio', longRecording());
  await app.copiesMade(1);
  await app.limitSpace(5e6);
  await app.tap('format-wav', 'start');
  await expect(app.get('status')).toHaveText('Failed');
  await expect(app.get('failure')).toContainText('Not enough space');
  expect((await app.storedFiles()).filter((path) => !path.startsWith('sources/'))).toEqual([]);
});
