import { readFileSync } from 'node:fs';
import { edited } from '../support/audio-inputs.ts';
import { BEEPS, bytesFixture, fixture, from, H264, INPUT_FORMATS, pattern, sound, video } from '../support/fixtures.ts';
import { expectBeeps, expectLength, expectSameSound, soundAsPlayed } from '../support/judge-audio.ts';
import { beepTimes, listen, secondsOf } from '../support/listen.ts';
import { markedClip, numbersIn, range } from '../support/marks.ts';
import { expect, test } from '../support/test.ts';

const firstHalf = (bytes) => bytes.subarray(0, bytes.length >> 1);

test('bad files are refused on the picker, with the cause, and nothing is kept of them', async ({ app }) => {
  const key = '00112233445566778899aabbccddeeff';
  const encryption = `-encryption_scheme cenc-aes-ctr -encryption_key ${key} -encryption_kid ${key}`;
  await app.tap('tool-extract-audio');
  for (const [source, cause] of [
    [bytesFixture('empty.mp4', Buffer.alloc(0)), 'It is empty'],
    [bytesFixture('notes.mkv', Buffer.from('Buy milk.\n'.repeat(500))), 'not a video or audio file'],
    [edited('photo.mp4', fixture('photo.png', pattern(1), '-frames:v 1')), 'not a video or audio file'],
    [edited('no-index.mp4', video('beeps.mp4'), firstHalf), 'damaged'],
    [video('locked.mp4', 2, `${H264} -c:a aac ${encryption}`), 'copy-protected'],
  ]) {
    await app.choose(source);
    await expect(app.get('failure')).toContainText(source.split('/').at(-1));
    await expect(app.get('failure')).toContainText("This file can't be read");
    await expect(app.get('failure')).toContainText(cause);
    await expect(app.get('pick-files')).toBeEnabled();
  }
  expect(await app.storedFiles()).toEqual([]);
  expect(await app.storedRecords('source')).toEqual([]);

  await app.choose(video('beeps.mp4'));
  await expect(app.get('start')).toBeEnabled();
});

test('a file that is cut short is converted as far as it goes, and the user is told', async ({ app }) => {
  for (const [name, options] of [
    ['short.mp4', '-movflags +faststart'],
    ['short.mkv', ''],
  ]) {
    const source = edited(name, video(name, 8, `${H264} -c:a aac ${options}`), firstHalf);
    await app.home();
    await app.open('extract-audio', source);
    for (const format of ['mp3', 'original']) {
      const output = await app.export(`format-${format}`);
      await expect(app.get('notice')).toContainText('cut short');
      expect(secondsOf(listen(output))).toBeCloseTo(secondsOf(listen(source)), 1);
      await app.back();
    }
  }
});

test('finds the true length without a header, and beside overlong subtitles', async ({ app }) => {
  const subtitles = bytesFixture('long.srt', Buffer.from('1\n00:00:01,000 --> 00:20:00,000\nHello\n'));
  for (const source of [
    video('live.webm', 3, '-c:v libvpx -deadline realtime -c:a libopus -live 1'),
    fixture('subtitled.mkv', pattern(3), sound(3, [BEEPS]), from(subtitles), `${H264} -c:a flac -c:s srt`),
  ]) {
    await app.open('extract-audio', source);
    await expect(app.get('file-facts')).toContainText('· 0:03 ·');
    expectLength(await app.export(), 3);
    await expect(app.get('notice')).toHaveCount(0);
    await app.tap('done');
  }
});

test('a TS has one zero for trim and export, wherever its clock starts', async ({ app }) => {
  const late = video('late.ts', 8, `${H264} -g 60 -c:a aac -output_ts_offset 41747`);
  await app.open('extract-audio', late);
  await expect(app.get('file-facts')).toContainText('TS · 0:08');
  await app.trim(4.2, 6.2);
  expectBeeps(await app.export(), [0.3, 1.3]);

  await app.tap('done');
  const betweenKeyFrames = (bytes) => bytes.subarray(188 * Math.floor(bytes.length / 188 / 8));
  await app.open('extract-audio', edited('joined-late.ts', late, betweenKeyFrames));
  const whole = beepTimes(listen(await app.exportAndReturn('format-wav')));
  await app.trim(3, 5);
  const kept = whole.filter((time) => time > 3 && time < 5).map((time) => time - 3);
  expect(kept).toHaveLength(2);
  expectBeeps(await app.export(), kept, 2);
});

test('goes by content, not by extension, and takes a cover for no video', async ({ app }) => {
  const source = edited('REALLY-MKV.MP4', video('real.mkv', 2, `${H264} -c:a flac`));
  await app.open('extract-audio', source);
  await expect(app.get('file-facts')).toContainText('MKV');
  expectSameSound(await app.export(), 'mp3', soundAsPlayed(source));

  await app.tap('done');
  const cover = from(fixture('cover.png', pattern(1), '-frames:v 1'));
  await app.open(
    'extract-audio',
    fixture('song.m4a', sound(2, [BEEPS]), cover, '-map 0 -map 1 -c:v copy -disposition:v attached_pic'),
  );
  expectBeeps(await app.export(), [0.5, 1.5]);
  const song = (await app.storedRecords('source')).find(({ fileName }) => fileName === 'song.m4a');
  expect(song.media).toMatchObject({ video: null, coverIndex: 1 });
});

test('the sound of an AV1 video extracts', async ({ app }) => {
  await app.open('extract-audio', video('av1.mp4', 1, '-c:v libaom-av1 -cpu-used 8 -s 64x48 -c:a aac'));
  expectBeeps(await app.export(), [0.5]);
});

test('recordings put end to end, each with its own clock, play and convert as one', async ({ app }) => {
  for (const [extension, secondStart] of [
    ['ts', 0],
    ['ts', 5000],
    ['mpg', 0],
  ]) {
    const part = (first, start) =>
      readFileSync(
        markedClip(`part.${extension}`, 2, `${INPUT_FORMATS[extension]} -output_ts_offset ${start}`, { first }),
      );
    await app.open('edit', bytesFixture(`joined.${extension}`, Buffer.concat([part(0, 100), part(60, secondStart)])));
    await expect(app.get('trim-end')).toHaveValue(/^0:04\.0/);
    // The second part follows the first one's sound, so it can lie half a frame late, and end with the frame before its last.
    const numbers = [...new Set(numbersIn(await app.exportEdit('quality-high')))];
    expect(numbers.slice(0, 119)).toEqual(range(0, 119));
    await app.tap('done');
  }
});
