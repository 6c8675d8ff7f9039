import { statSync } from 'node:fs';
import { fixture, H264, INPUT_FORMATS, MUSIC, pattern, sound, tone } from '../support/fixtures.ts';
import { CONTAINERS, expectFaithful, expectPlayable, soundLags } from '../support/judge-video.ts';
import { levelAt, listen, peak } from '../support/listen.ts';
import { marked, markedClip, shownMarks, sizeOf, watch } from '../support/marks.ts';
import { ffmpeg, ffprobe, words } from '../support/native.ts';
import { expect, ROUTES, test } from '../support/test.ts';

const packetsHash = (path, track) => ffmpeg('-i', path, words(`-map 0:${track} -c copy -f md5 -`)).stdout.toString();

test('an MKV becomes an MP4 offline, by copying, and plays in Result', async ({ app }) => {
  const source = markedClip('holiday.mkv');
  await app.open('convert', source);
  await expect(app.get('file-name')).toHaveText('holiday.mkv');
  await expect(app.get('file-facts')).toHaveText(/^MKV · 0:02 · \d+ kB$/);
  await expect(app.get('summary')).toHaveText(/^\s*Copied without quality loss, about \d+ kB/);
  const output = await app.export();
  expectFaithful(output, 'mp4', { seconds: 2 });
  expect(packetsHash(output, 'v')).toBe(packetsHash(source, 'v'));
  await app.tap('play');
  await expect.poll(async () => (await shownMarks(app)).number).toBe(59);
});

test('only the track that does not fit is encoded', async ({ app }) => {
  const source = markedClip('ac3.mkv', 2, `${H264} -c:a ac3`);
  await app.open('convert', source);
  await expect(app.get('summary')).toContainText('Picture copied without quality loss, sound converted to AAC');
  const output = await app.export();
  expectFaithful(output, 'mp4', { seconds: 2, lag: soundLags(source)[0] });
  expect(packetsHash(output, 'v')).toBe(packetsHash(source, 'v'));
});

/** `MATRIX=all npm test` runs all 132 pairs on both routes. Otherwise each input and each container is met once. */
const INPUTS = { ...INPUT_FORMATS, '3gp': INPUT_FORMATS['3gp'].replace('176x144', '352x288'), gif: null };
const TARGETS = Object.keys(CONTAINERS);

for (const [route, webCodecs] of ROUTES) {
  test.describe(`Convert ${route}`, () => {
    test.use({ webCodecs });
    Object.entries(INPUTS).forEach(([input, codecs], index) => {
      const targets = process.env.MATRIX === 'all' ? TARGETS : [TARGETS[(index + 4) % TARGETS.length]];
      if (targets.length === 1 && webCodecs === (index % 2 === 0)) return;
      test(`${input} to ${targets.join(', ')}`, async ({ app }) => {
        const source = codecs ? markedClip(`in.${input}`, 2, codecs) : fixture('in.gif', marked(3, { rate: 20 }));
        await app.open('convert', source);
        const marks = codecs && watch(source, { inputArgs: '-copyts' }).marks();
        const expected = codecs
          ? { seconds: 2, lag: soundLags(source, marks)[0], span: marks.at(-1).time - marks[0].time }
          : { seconds: 3, rate: 20, hasSound: false };
        for (const target of targets) expectFaithful(await app.exportAndReturn(`format-${target}`), target, expected);
      });
    });

    test('High and Medium hold the size and the bitrate down, and never scale up', async ({ app }) => {
      const busy = '-f lavfi -i testsrc2=s=2048x1152:d=1:r=24,noise=alls=12:allf=t';
      await app.open('convert', fixture('big.mp4', busy, `${H264} -preset ultrafast -b:v 30M`));
      for (const [quality, size, bitsPerPixel] of [
        ['high', [1920, 1080], 0.1],
        ['medium', [1280, 720], 0.07],
      ]) {
        const output = await app.exportAndReturn(`quality-${quality}`);
        expect(sizeOf(output)).toBe(size.join('x'));
        expect((statSync(output).size * 8) / (size[0] * size[1] * 24)).toBeLessThan(bitsPerPixel * 1.6);
      }
      await app.home();
      await app.open('convert', markedClip('small.mp4', 5));
      const output = await app.export('quality-high');
      expect(sizeOf(output)).toBe('320x240');
      expectFaithful(output, 'mp4', { seconds: 5 });
    });

    test('a size limit is never passed, and is mostly used', async ({ app }) => {
      const clips = [
        [
          fixture(
            'grain.mp4',
            '-f lavfi -i testsrc2=s=640x360:d=6,noise=alls=25:allf=t',
            sound(6, MUSIC),
            `${H264} -crf 16`,
          ),
          0.4,
          'mp4',
        ],
        [fixture('shapes.mov', pattern(8, '480x640'), `${H264} -crf 10`), 0.25, webCodecs ? 'ts' : 'avi'],
      ];
      for (const [source, megabytes, target] of clips) {
        await app.home();
        await app.open('convert', source);
        await app.tap('size-other');
        await app.get('size-limit').fill(String(megabytes).replace('.', ','));
        const output = await app.export(`format-${target}`);
        expectPlayable(output, target);
        expect(statSync(output).size).toBeLessThanOrEqual(megabytes * 1e6);
        expect(statSync(output).size).toBeGreaterThan(megabytes * 0.8e6);
      }
    });
  });
}

test('a size limit that is met already changes nothing, and one that cannot be met is refused', async ({ app }) => {
  await app.open('convert', markedClip('small.mp4', 5));
  await app.tap('size-10');
  await expect(app.get('summary')).toContainText('Copied without quality loss');
  await app.tap('size-other');
  await app.get('size-limit').fill('lots');
  await expect(app.get('start')).toBeDisabled();
  await app.get('size-limit').fill('0.01');
  await expect(app.get('failure')).toContainText('The smallest limit that it fits is 0.1 MB');
  await expect(app.get('start')).toBeDisabled();
  await app.get('size-limit').fill('0.1');
  expect(statSync(await app.export()).size).toBeLessThanOrEqual(0.1e6);
});

test('Convert keeps the tracks that the container holds, and names the rest beforehand', async ({ app }) => {
  const subtitles = 'data:text/plain,1\n00:00:00,500 --> 00:00:01,500\nHello\n';
  const tracks =
    '-map 0 -map 1 -map 2 -map 3 -metadata:s:a:0 language=eng -metadata:s:a:1 language=fra -disposition:a:0 0 -disposition:a:1 default';
  const source = fixture(
    'tracks.mkv',
    marked(2),
    sound(2, [tone(440)]),
    sound(2, [tone(880)]),
    ['-f', 'srt', '-i', subtitles],
    tracks,
    `${H264} -c:a:0 aac -c:a:1 ac3`,
  );
  await app.open('convert', source);
  const mp4 = await app.exportAndReturn();
  const { audio, subtitles: kept } = ffprobe(mp4);
  expect(audio.map(({ tags, disposition }) => [tags.language, disposition.default])).toEqual([
    ['fra', 1],
    ['eng', 0],
  ]);
  expect(levelAt(listen(mp4), 880)).toBeGreaterThan(0.4);
  expect(kept.map(({ codec_name }) => codec_name)).toEqual(['mov_text']);
  expect(ffmpeg('-i', mp4, words('-map 0:s -f srt -')).stdout.toString()).toContain('Hello');

  await app.tap('format-flv');
  await expect(app.get('summary')).toContainText('Left out: the other sound (AAC). Left out: 1 subtitle track.');
  expect(ffprobe(await app.export()).audio).toHaveLength(1);
});

test('Quick Mute strips the sound or silences it, and copies the picture', async ({ app }) => {
  for (const [extension, codecs] of [
    ['mp4', `${H264} -c:a aac`],
    ['avi', `${H264} -c:a pcm_s16le`],
    ['mpeg', INPUT_FORMATS.mpeg],
  ]) {
    const source = markedClip(`loud.${extension}`, 2, codecs);
    await app.home();
    await app.open('mute', source);
    const [stripped, muted] = [await app.exportAndReturn('audio-remove'), await app.export('audio-mute')];
    expect(ffprobe(stripped).audio).toEqual([]);
    expect(peak(listen(muted))).toBeLessThan(0.001);
    expect(listen(muted).length / 48000).toBeCloseTo(2, 1);
    for (const output of [stripped, muted]) {
      expect(output.endsWith(`.${extension}`)).toBe(true);
      expect(packetsHash(output, 'v')).toBe(packetsHash(source, 'v'));
    }
  }
});

test('Quick Mute turns a container that cannot be written into an MP4', async ({ app }) => {
  await app.open('mute', markedClip('web.webm', 2, '-c:v libvpx -b:v 1M -pix_fmt yuv420p -c:a libvorbis'));
  expectFaithful(await app.export('audio-remove'), 'mp4', { seconds: 2, hasSound: false });
});

test('a file with no picture is refused on the picker', async ({ app }) => {
  await app.open('convert', fixture('song.m4a', sound(1, [tone(440)])));
  await expect(app.get('failure')).toContainText('This file has no picture');
  await expect(app.get('pick-files')).toBeVisible();
});

test('too little space blocks the export, and a disk that fills up midway leaves nothing', async ({ app }) => {
  const source = fixture('large.mkv', '-f lavfi -i testsrc2=s=640x360:d=2,noise=alls=60:allf=t', `${H264} -crf 10`);
  const { size } = statSync(source);
  await app.open('convert', source);
  await expect.poll(() => app.storedRecords('source').then(([record]) => record.uri)).not.toBeNull();
  const reportRoom = (quota) =>
    app.page.evaluate((quota) => void (navigator.storage.estimate = async () => ({ quota, usage: 0 })), quota);
  await reportRoom(size * 1.4);
  await app.tap('start');
  await expect(app.get('failure')).toContainText('Not enough space');
  expect(await app.storedRecords('job')).toEqual([]);

  await reportRoom(size * 1.6);
  await app.limitSpace(size / 2);
  await app.tap('start');
  await expect(app.get('status')).toHaveText('Failed');
  await expect(app.get('failure')).toContainText('Not enough space');
  expect([...(await app.storedFiles('scratch/')), ...(await app.storedFiles('outputs/'))]).toEqual([]);
});

test('ten varied clips each fit their size limit, and use most of it', async ({ app }) => {
  test.skip(process.env.MATRIX !== 'all', 'Part of the full matrix');
  test.setTimeout(900_000);
  const grain = (size, rate, amount) => `-f lavfi -i testsrc2=s=${size}:r=${rate}:d=10,noise=alls=${amount}:allf=t`;
  const clips = [
    [grain('1280x720', 30, 8), 1.5, 'mp4'],
    [grain('720x1280', 60, 4), 1, 'mov'],
    [grain('640x360', 24, 40), 0.5, 'mkv'],
    [grain('1920x1080', 25, 3), 3, 'mp4'],
    [grain('320x240', 15, 20), 0.2, '3gp'],
    [grain('854x480', 30, 10), 1, 'avi'],
    [grain('720x576', 25, 10), 2, 'mpg'],
    [grain('640x640', 30, 6), 0.8, 'ts'],
    ['-f lavfi -i mandelbrot=s=640x360 -t 10', 0.6, 'flv'],
    ['-f lavfi -i life=s=480x270:mold=10:seed=1:r=30 -t 10', 1, 'm4v'],
  ];
  for (const [index, [picture, megabytes, target]] of clips.entries()) {
    const source = fixture(
      'varied.mp4',
      index % 3 ? sound(10, MUSIC) : '',
      picture,
      `${H264} -preset ultrafast -crf 17`,
    );
    expect(statSync(source).size).toBeGreaterThan(megabytes * 1e6);
    await app.home();
    await app.open('convert', source);
    await app.tap('size-other');
    await app.get('size-limit').fill(String(megabytes));
    const share = statSync(await app.export(`format-${target}`)).size / (megabytes * 1e6);
    console.log(`${target}: ${(100 * share).toFixed(0)}% of ${megabytes} MB`);
    expect.soft(share).toBeLessThanOrEqual(1);
    expect.soft(share).toBeGreaterThanOrEqual(0.8);
  }
});
