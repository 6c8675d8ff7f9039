import { basename } from 'node:path';
import { longRecording, silentVideo } from '../support/audio-inputs.ts';
import { bytesFixture, fixture, INPUT_FORMATS, pattern, sound, tone, video } from '../support/fixtures.ts';
import { expectLength } from '../support/judge-audio.ts';
import { levelAt, listen, RATE } from '../support/listen.ts';
import { ffprobe } from '../support/native.ts';
import { expect, test } from '../support/test.ts';

const states = (app) => app.get('job').evaluateAll((rows) => rows.map((row) => row.dataset.status));
const expectStates = (app, ...expected) => expect.poll(() => states(app), { timeout: 60_000 }).toEqual(expected);
const row = (app, name) => app.get('job').filter({ hasText: name });

test('forty mixed files, two of them bad, become 38 MP3s and two named failures, in five taps', async ({ app }) => {
  const formats = Object.entries(INPUT_FORMATS);
  const hertzOf = (number) => 300 + 50 * number;
  const good = Array.from({ length: 38 }, (_, number) => {
    const [extension, codecs] = formats[number % formats.length];
    return fixture(`lecture ${number}.${extension}`, pattern(1), sound(1, [tone(hertzOf(number))]), codecs);
  });
  const broken = bytesFixture('broken.mp4', Buffer.from('not a video'));

  await app.openSeveral('extract-audio', good.toSpliced(20, 0, broken).toSpliced(0, 0, silentVideo()));
  await expect(app.get('summary')).toContainText('38 files to MP3');
  await expect(app.get('skipped')).toHaveText([/silent\.mp4: No audio/, /broken\.mp4: This file can't be read/]);
  await app.tap('start');
  await expect(app.get('tally')).toHaveText('38 of 40 done, 2 failed', { timeout: 150_000 });
  await expect(row(app, 'silent.mp4')).toContainText('No audio in this video');
  await expect(row(app, 'broken.mp4')).toContainText("This file can't be read");
  await expect(app.get('retry')).toHaveCount(0);

  expect((await app.storedFiles('sources')).length).toBeLessThan(10);

  const saved = await app.saveAll(38);
  expect(saved.map((path) => basename(path)).sort()).toEqual(good.map((_, n) => `lecture ${n}.mp3`).sort());
  for (const path of saved) {
    const heard = listen(path);
    expect(levelAt(heard, hertzOf(Number(/(\d+)\.mp3$/.exec(path)[1]))), path).toBeGreaterThan(0.35);
    expect(Math.abs(heard.length / RATE - 1), path).toBeLessThan(0.15);
  }

  await app.tap('clear-ended');
  await expect(app.page.getByText('The queue is empty')).toBeVisible();
  expect(await app.storedRecords('job')).toEqual([]);
  expect(await app.storedFiles('outputs')).toHaveLength(38);
});

test('a batch is reachable from Home, survives a restart, and takes cancel, retry and Share all', async ({ app }) => {
  await app.openSeveral('extract-audio', [longRecording(), ...['a', 'b', 'c'].map((name) => video(`${name}.mp4`, 1))]);
  await app.tap('speech', 'start');
  await row(app, /^\s*b/).getByTestId('cancel').click();
  await app.tap('done');
  await expect(app.get('job-strip')).toContainText('0 of 4 done, 1 cancelled');
  await app.tap('job-strip');
  await expectStates(app, 'running', 'queued', 'cancelled', 'queued');
  await app.copiesMade(4);

  await app.restart();
  await app.tap('job-strip');
  await expectStates(app, 'failed', 'succeeded', 'cancelled', 'succeeded');
  await expect(row(app, 'long')).toContainText('Export interrupted — retry');
  await app.tap('retry-all');
  await expectStates(app, 'running', 'succeeded', 'queued', 'succeeded');
  await app.tap('cancel-all');
  await expectStates(app, 'cancelled', 'succeeded', 'cancelled', 'succeeded');
  await row(app, /^\s*b/).getByTestId('retry').click();
  await expectStates(app, 'cancelled', 'succeeded', 'succeeded', 'succeeded');

  await app.page.evaluate(() => {
    navigator.share = async ({ files }) => (window.shared = files.map((file) => file.name));
  });
  await app.tap('share-all');
  await expect.poll(() => app.page.evaluate(() => window.shared)).toEqual(['a.mp3', 'b.mp3', 'c.mp3']);
  await row(app, 'c.mp3').click();
  expect(ffprobe(await app.save()).audio[0]).toMatchObject({ channels: 1, bit_rate: '64000' });
});

test('a full disk pauses a batch, loses nothing, and lets it go on', async ({ app }) => {
  const large = fixture('large.flac', '-f lavfi -i anullsrc=d=120:r=48000');
  await app.openSeveral('extract-audio', [video('a.mp4', 1), large, video('c.mp4', 1)]);
  await app.copiesMade(3);
  await app.limitSpace(8e6);
  await app.tap('format-wav', 'start');
  await expect(app.get('status')).toHaveText('Paused');
  await expect(app.get('failure')).toContainText('Not enough space');
  await expectStates(app, 'succeeded', 'queued', 'queued');
  expect(await app.storedFiles('scratch')).toEqual([]);

  await app.limitSpace(1e9);
  await app.tap('resume');
  await expectStates(app, 'succeeded', 'succeeded', 'succeeded');
  const [first, second] = (await app.saveAll(3)).sort((a, b) => basename(a).localeCompare(basename(b))).toSpliced(1, 1);
  expectLength(first, 1);
  expectLength(second, 120, 0);
});

test('Convert and Quick Mute take a batch too, and name a file that has no picture', async ({ app }) => {
  const files = [video('a.mkv', 1), fixture('song.mp3', sound(1, [tone(440)])), video('b.mov', 1)];
  for (const [tool, choice, names, tracks] of [
    ['convert', 'format-flv', ['a.flv', 'b.flv'], 1],
    ['mute', 'audio-remove', ['a.mkv', 'b.mov'], 0],
  ]) {
    await app.openSeveral(tool, files);
    await expect(app.get('skipped')).toContainText('song.mp3: This file has no picture');
    await app.tap(choice, 'start');
    await expect(app.get('tally')).toHaveText('2 of 3 done, 1 failed');
    const saved = await app.saveAll(2);
    expect(saved.map((path) => basename(path))).toEqual(names);
    for (const { video, audio } of saved.map((path) => ffprobe(path)))
      expect([video.length, audio.length]).toEqual([1, tracks]);
    await app.tap('done');
  }
});
