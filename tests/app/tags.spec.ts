import { readFileSync, statSync } from 'node:fs';
import { edited } from '../support/audio-inputs.ts';
import { BEEPS, fixture, from, H264, sound, video } from '../support/fixtures.ts';
import { expectBeeps } from '../support/judge-audio.ts';
import { RATE } from '../support/listen.ts';
import { ffmpeg, ffprobe, words } from '../support/native.ts';
import { expect, test } from '../support/test.ts';

const TYPED = { title: '第一课 🎧', artist: 'أم كلثوم', album: `-y "a=b"; <b>%d\\n é` };

/** A green photo that says where it was taken. */
const photo = () =>
  edited('photo.jpg', fixture('green.jpg', '-f lavfi -i color=lime:s=200x100 -frames:v 1'), (bytes) =>
    Buffer.concat([bytes.subarray(0, 2), Buffer.from('\xff\xfe\0\x0eGPS 48.8577 ', 'latin1'), bytes.subarray(2)]),
  );

/** Red for two seconds and then blue, with tags and a cover of its own. */
const concert = (codec = 'aac') =>
  fixture(
    `concert-${codec}.mkv`,
    '-f lavfi -i color=red:s=160x120:d=4,drawbox=c=blue:t=fill:enable=gte(t\\,2)',
    sound(4, [BEEPS]),
    ['-attach', photo()],
    `${H264} -c:a ${codec} -metadata:s:t mimetype=image/jpeg`,
    '-metadata title=Concert -metadata artist=Björk -metadata album=Live',
  );

function tagsOf(path) {
  const { format, audio } = ffprobe(path);
  const all = Object.entries({ ...audio[0].tags, ...format.tags }).map(([name, text]) => [name.toLowerCase(), text]);
  return Object.fromEntries(all.filter(([name]) => name in TYPED));
}

/** Its size and strongest colour, or null. */
function coverOf(path) {
  const cover = ffprobe(path).streams.find((stream) => stream.disposition.attached_pic);
  if (!cover) return null;
  const rgb = [...ffmpeg('-i', path, words(`-map 0:${cover.index} -s 1x1 -pix_fmt rgb24 -f rawvideo -`)).stdout];
  return `${cover.width}x${cover.height} ${['red', 'green', 'blue'][rgb.findIndex((value) => value > 200)]}`;
}

async function typeTags(app, tags) {
  for (const [name, text] of Object.entries(tags)) await app.get(`tag-${name}`).fill(text);
}

test("takes the source's tags and cover, and writes any text to each format that can hold it", async ({ app }) => {
  await app.open('extract-audio', concert());
  const untouched = await app.exportAndReturn();
  expect(tagsOf(untouched)).toEqual({ title: 'Concert', artist: 'Björk', album: 'Live' });
  expect(coverOf(untouched)).toBe('200x100 green');

  await app.tap('tags');
  await expect(app.get('tag-artist')).toHaveValue('Björk');
  await expect(app.get('cover')).toHaveJSProperty('naturalWidth', 200);
  await typeTags(app, TYPED);
  for (const format of ['mp3', 'm4a', 'flac', 'ogg', 'aac', 'wav', 'original']) {
    const output = await app.exportAndReturn(`format-${format}`);
    expect(tagsOf(output), format).toEqual(TYPED);
    expect(coverOf(output), format).toBe(format === 'wav' ? null : '200x100 green');
    expect(readFileSync(output, 'latin1')).not.toContain('48.8577');
    expectBeeps(output, [0.5, 1.5, 2.5, 3.5], 0.05 * RATE);
  }

  await typeTags(app, { title: '', album: ' ' });
  const plain = await app.export('format-mp3', 'cover-none');
  expect(tagsOf(plain)).toEqual({ artist: TYPED.artist });
  expect(coverOf(plain)).toBeNull();
});

test('a trimmed copy takes tags and a cover too', async ({ app }) => {
  for (const codec of ['aac', 'libmp3lame', 'libvorbis', 'libopus']) {
    await app.open('extract-audio', concert(codec));
    await app.trim(2.2, 3.8);
    await app.tap('tags');
    await typeTags(app, TYPED);
    const output = await app.export('format-original');
    expect(tagsOf(output), codec).toEqual(TYPED);
    expect(coverOf(output), codec).toBe('200x100 green');
    expectBeeps(output, [0.3, 1.3], 0.05 * RATE);
    await app.tap('done');
  }
});

test('a frame is the cover only when it is chosen, and stands upright', async ({ app }) => {
  await app.open(
    'extract-audio',
    fixture('portrait.mp4', from(concert()), '-map 0:0 -map 0:1 -c copy -metadata:s:v rotate=90'),
  );
  expect(coverOf(await app.exportAndReturn())).toBeNull();
  await app.tap('tags');
  expect(coverOf(await app.exportAndReturn('cover-frame'))).toBe('120x160 red');
  const { width, height } = await app.get('cover-position').boundingBox();
  await app.get('cover-position').click({ position: { x: width - 12, y: height / 2 } });
  expect(coverOf(await app.export())).toBe('120x160 blue');
});

test('in a batch, typed tags go to all files, and the others stay their own', async ({ app }) => {
  await app.openSeveral('extract-audio', [concert(), video('plain.mp4', 1)]);
  await app.tap('tags');
  await typeTags(app, { album: TYPED.album });
  await app.tap('start');
  await expect(app.get('tally')).toHaveText('2 of 2 done');
  const [first, second] = await app.saveAll(2);
  expect(tagsOf(first)).toEqual({ title: 'Concert', artist: 'Björk', album: TYPED.album });
  expect(tagsOf(second)).toEqual({ album: TYPED.album });
  expect([coverOf(first), coverOf(second)]).toEqual(['200x100 green', null]);
});

test('a cover of hundreds of kilobytes survives in every format, also around a moment of sound', async ({ app }) => {
  const grain = '-f lavfi -i color=blue:s=1280x720:d=0.2,noise=alls=70';
  await app.open('extract-audio', fixture('grain.mkv', grain, sound(1, [BEEPS]), `${H264} -crf 12 -c:a libvorbis`));
  await app.trim(0.48, 0.53);
  await app.tap('tags', 'cover-frame');
  for (const format of ['mp3', 'm4a', 'flac', 'ogg', 'original']) {
    const output = await app.exportAndReturn(`format-${format}`);
    expect(coverOf(output), format).toBe('1280x720 blue');
    expect(statSync(output).size).toBeGreaterThan(200_000);
    if (format !== 'original') expectBeeps(output, [0.02]);
  }
});
