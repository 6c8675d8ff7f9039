import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { named } from '../support/audio-inputs.ts';
import { video } from '../support/fixtures.ts';
import { expectBeeps } from '../support/judge-audio.ts';
import { expect, test } from '../support/test.ts';

test('an output plays, is listed, outlives the app, and can be shared and deleted', async ({ app }) => {
  await app.tap('tab-projects');
  await expect(app.page.getByText('No projects yet — start from Tools')).toBeVisible();
  await app.tap('tab-exports');
  await expect(app.page.getByText('Nothing exported yet')).toBeVisible();
  await app.tap('tab-tools');
  await app.open('extract-audio', video('talk.mp4', 1));
  const saved = await app.exportAndReturn();
  expect(await app.export()).toMatch(/talk \(2\)\.mp3$/);
  await app.tap('play');
  await expect(app.get('position')).toHaveText(/^0:01/);

  await app.restart();
  await app.page.evaluate(() => {
    navigator.share = async ({ files: [file] }) => {
      window.shared = { name: file.name, type: file.type, bytes: [...new Uint8Array(await file.arrayBuffer())] };
    };
  });
  await app.tap('tab-exports');
  await expect(app.get('export')).toHaveText([/talk \(2\)\.mp3/, /talk\.mp3.*MP3 · 0:01 · \d+ kB.*\d{4}, \d\d:\d\d/]);
  await app.get('export').last().click();
  await app.tap('share');
  await expect
    .poll(() => app.page.evaluate(() => window.shared))
    .toEqual({ name: 'talk.mp3', type: 'audio/mpeg', bytes: [...readFileSync(saved)] });

  await app.tap('delete');
  await app.answer('Cancel');
  expect(await app.storedFiles('outputs')).toHaveLength(2);
  await app.tap('delete');
  await app.answer('Delete');
  await expect(app.get('export')).toHaveText([/talk \(2\)\.mp3/]);
  expect(await app.storedFiles('outputs')).toHaveLength(1);
  expect(await app.storedRecords('output')).toHaveLength(1);
});

test('any name stays text, on screen and on disk', async ({ app }) => {
  const long = '語'.repeat(83);
  for (const [stem, savedAs] of [
    ['讲座 🎧 محاضرة', '讲座 🎧 محاضرة.mp3'],
    [`-i it's %d $(x)`, `-i it's %d $(x).mp3`],
    ['../<img src=x onerror=alert(1)> "a"', '__img src=x onerror=alert(1)_ _a_.mp3'],
    [long, `${long.slice(0, 81)}.mp3`],
  ]) {
    await app.open('extract-audio', named(`${stem}.MP4`, video('talk.mp4', 1)));
    const output = await app.export();
    await expect(app.get('file-name')).toHaveText(`${stem}.mp3`);
    expect(basename(output)).toBe(savedAs);
    expectBeeps(output, [0.5]);
    await app.tap('done');
  }
  for (const path of await app.storedFiles()) expect(path).toMatch(/^(sources|outputs)\/[\da-f-]{36}$/);
});

test('an output is renamed from Result and from Exports, and never over another', async ({ app }) => {
  const rename = async (name) => {
    await app.get('name').fill(name);
    await app.tap('name-save');
    await app.get('name').waitFor({ state: 'hidden' });
  };
  await app.open('extract-audio', video('talk.mp4', 1));
  await app.exportAndReturn();
  await app.export();
  await app.tap('rename');
  await expect(app.get('name')).toHaveValue('talk (2)');
  await app.get('name').fill('  ');
  await expect(app.get('name-save')).toBeDisabled();
  await rename('<b>第一课 🎧 v1.2.MP3');
  await expect(app.get('file-name')).toHaveText('<b>第一课 🎧 v1.2.mp3');
  expect(basename(await app.save())).toBe('_b_第一课 🎧 v1.2.mp3');

  await app.restart();
  await app.tap('tab-exports');
  const { x, y, width, height } = await app.get('export').first().boundingBox();
  await app.page.mouse.move(x + width - 20, y + height / 2);
  await app.page.mouse.down();
  await app.page.mouse.move(x + width - 220, y + height / 2, { steps: 8 });
  await app.page.mouse.up();
  await app.tap('rename');
  await rename('Talk');
  await expect(app.get('export')).toHaveText([/Talk \(2\)\.mp3/, /talk\.mp3/]);
});
