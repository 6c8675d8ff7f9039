import { extname } from 'node:path';
import { silentVideo } from '../support/audio-inputs.ts';
import { fixture, H264, INPUT_FORMATS, MUSIC, pattern, sound, tone, video } from '../support/fixtures.ts';
import { AUDIO_FORMATS, expectBeeps, expectLength, expectSameSound, soundAsPlayed } from '../support/judge-audio.ts';
import { levelAt, listen, RATE } from '../support/listen.ts';
import { decodingErrors, ffprobe } from '../support/native.ts';
import { expect, ROUTES, test } from '../support/test.ts';

const music = (name = 'music.mov', codec = 'aac') => fixture(name, pattern(4), sound(4, MUSIC), H264, `-c:a ${codec}`);
const kbps = (path) => Number(ffprobe(path).audio[0].bit_rate) / 1000;
const packetHashes = (path) =>
  ffprobe(path, '-select_streams a -show_packets -show_data_hash md5').packets.map((packet) => packet.data_hash);

test('a MOV becomes an MP3 of the same length at 192 kbps, or at any of the four bitrates', async ({ app }) => {
  await app.open('extract-audio', music());
  await expect(app.get('summary')).toContainText('MP3 at 192 kbps');
  const output = await app.exportAndReturn();
  expect(output).toMatch(/music\.mp3$/);
  expect(kbps(output)).toBeCloseTo(192, -1);
  expectSameSound(output, 'mp3', soundAsPlayed(music()));

  for (const bitrate of [128, 256, 320]) {
    await app.setRange('bitrate', bitrate);
    expect(kbps(await app.exportAndReturn())).toBeCloseTo(bitrate, -1);
  }
  await app.tap('format-flac');
  await expect(app.get('bitrate')).toHaveCount(0);
});

test('a video without sound gets the banner and a disabled button', async ({ app }) => {
  for (const source of [silentVideo(), fixture('moving.gif', pattern(1))]) {
    await app.home();
    await app.open('extract-audio', source);
    await expect(app.get('failure')).toContainText('No audio in this video');
    await expect(app.get('start')).toBeDisabled();
  }
});

for (const [route, webCodecs] of ROUTES) {
  test.describe(route, () => {
    test.use({ webCodecs });

    test('all six formats start and last as the source plays', async ({ app }) => {
      await app.open('extract-audio', music());
      const reference = soundAsPlayed(music());
      for (const format of Object.keys(AUDIO_FORMATS)) {
        expectSameSound(await app.exportAndReturn(`format-${format}`), format, reference);
      }
    });
  });
}

const INPUTS = {
  'every video format': Object.entries({
    ...INPUT_FORMATS,
    webm: '-c:v libvpx -deadline realtime -c:a libopus',
  }).map(([extension, codecs]) => [`clip.${extension}`, () => video(`clip.${extension}`, 2, codecs)]),
  'audio files': ['mp3', 'm4a', 'aac', 'wav', 'flac', 'ogg', 'opus'].map((extension) => [
    `sound.${extension}`,
    () => fixture(`sound.${extension}`, sound(2, MUSIC)),
  ]),
};

for (const [kind, inputs] of Object.entries(INPUTS)) {
  test(`takes the sound of ${kind}`, async ({ app }) => {
    for (const [name, make] of inputs) {
      await test.step(name, async () => {
        await app.open('extract-audio', make());
        expectSameSound(await app.export(), 'mp3', soundAsPlayed(make()));
        await app.tap('done');
      });
    }
  });
}

test('typed times trim to the sample, and wrong ones are explained', async ({ app }) => {
  await app.open('extract-audio', video('beeps.mp4'));
  for (const [start, end, problem] of [
    ['soon', '3', 'Type a time'],
    ['3.5', undefined, 'Must be before the end'],
    ['2', '1', 'Must be after the start'],
  ]) {
    await app.trim(start, end);
    await expect(app.page.getByRole('alert')).toContainText(problem);
    await expect(app.get('start')).toBeDisabled();
  }

  await app.trim('0:01.25', '99');
  await expect(app.get('trim-end')).toHaveValue('0:04.000');
  await app.trim(undefined, '2,75');
  for (const format of ['wav', 'mp3', 'ogg']) {
    const output = await app.exportAndReturn(`format-${format}`);
    expectLength(output, 1.5, 0);
    expectBeeps(output, [0.25, 1.25], RATE / 1000);
  }
});

test('a start typed past the end holds once the end is moved past it', async ({ app }) => {
  await app.open('extract-audio', video('beeps.mp4'));
  await app.trim(0, 1);
  await app.trim(2, 3);
  await expect(app.get('trim-start')).toHaveValue('0:02.000');
  await expect(app.get('trim-end')).toHaveValue('0:03.000');
  expectLength(await app.export('format-wav'), 1, 0);
});

test('the handles trim', async ({ app }) => {
  await app.open('extract-audio', video('beeps.mp4'));
  const { x, y, width, height } = await app.get('trim-handles').boundingBox();
  for (const [from, to] of [
    [0.01, 0.25],
    [0.99, 0.75],
  ]) {
    await app.page.mouse.move(x + from * width, y + height / 2);
    await app.page.mouse.down();
    await app.page.mouse.move(x + to * width, y + height / 2, { steps: 5 });
    await app.page.mouse.up();
  }
  await expect(app.get('trim-start')).toHaveValue(/^0:0(0\.99|1\.00)/);
  await expect(app.get('trim-end')).toHaveValue(/^0:0(2\.99|3\.00)/);
  expectBeeps(await app.export(), [0.5, 1.5]);
});

for (const [name, codecs, extension] of [
  ['aac.mp4', `${H264} -c:a aac`, '.m4a'],
  ['aac.ts', `${H264} -c:a aac`, '.m4a'],
  ['ac3.mkv', `${H264} -c:a ac3`, '.ac3'],
  ['mp3.avi', INPUT_FORMATS.avi, '.mp3'],
  ['opus.mkv', `${H264} -c:a libopus`, '.opus'],
  ['vorbis.mkv', `${H264} -c:a libvorbis`, '.ogg'],
]) {
  test(`Original copies the packets of ${name}, whole or trimmed`, async ({ app }) => {
    const source = video(name, 6, codecs);
    await app.open('extract-audio', source);
    await app.tap('format-original');
    await expect(app.get('summary')).toContainText('Copied without quality loss');
    const whole = await app.exportAndReturn();
    expect(extname(whole)).toBe(extension);
    // A transport stream wraps each AAC packet in a header, which an M4A has no use for.
    if (name.endsWith('.ts')) expect(listen(whole)).toEqual(listen(source));
    else expect(packetHashes(whole)).toEqual(packetHashes(source));

    await app.trim(3.2, 5.2);
    const trimmed = await app.export();
    expect(decodingErrors(trimmed)).toBe('');
    expect(packetHashes(whole)).toEqual(expect.arrayContaining(packetHashes(trimmed)));
    // A copy is cut between packets, at both ends.
    expectLength(trimmed, 2, 0.05 * RATE);
    expectBeeps(trimmed, [0.3, 1.3], 0.05 * RATE);
  });
}

test('Original keeps the very samples of a track that has no file type of its own', async ({ app }) => {
  const source = music('pcm.mov', 'pcm_s24be');
  await app.open('extract-audio', source);
  const output = await app.export('format-original');
  expect(ffprobe(output).audio[0].codec_name).toBe('pcm_s24le');
  expect(listen(output, { channels: 2 })).toEqual(listen(source, { channels: 2 }));
});

test('of two languages, takes the default one unless the other is chosen', async ({ app }) => {
  const source = fixture(
    'two.mkv',
    pattern(2),
    sound(2, [tone(400)]),
    sound(2, [tone(900)]),
    `-map 0 -map 1 -map 2 ${H264} -c:a aac -metadata:s:a:0 language=eng -metadata:s:a:1 language=fra`,
    '-disposition:a:0 0 -disposition:a:1 default',
  );
  await app.open('extract-audio', source);
  await expect(app.get('track-1')).toContainText('English');
  await expect(app.get('track-2').getByRole('radio', { name: 'French' })).toBeChecked();
  expect(levelAt(listen(await app.exportAndReturn()), 900)).toBeGreaterThan(0.4);
  expect(levelAt(listen(await app.exportAndReturn('track-1')), 400)).toBeGreaterThan(0.4);
  expect(levelAt(listen(await app.export('format-original')), 400)).toBeGreaterThan(0.4);
});

test('draws the sound, and plays the kept range', async ({ app }) => {
  await app.page.addInitScript(() => {
    const { start } = AudioBufferSourceNode.prototype;
    window.played = [];
    AudioBufferSourceNode.prototype.start = function (when) {
      for (const sample of this.buffer.getChannelData(0)) window.played.push(sample);
      start.call(this, when);
    };
  });
  await app.home();
  await app.open('extract-audio', fixture('swell.mp4', pattern(4), sound(4, [`${tone(440)}*gte(t,2)`]), H264));
  await expect(app.get('waveform')).toHaveAttribute('aria-busy', 'false');
  const heights = await app
    .get('waveform')
    .locator('rect')
    .evaluateAll((bars) => bars.map((bar) => Number(bar.getAttribute('height'))));
  expect(Math.max(...heights.slice(0, 46))).toBeLessThan(5);
  expect(Math.min(...heights.slice(50, -1))).toBeGreaterThan(80);

  await app.trim(2.5, 3.5);
  await app.tap('play');
  await expect(app.get('position')).toHaveText('0:03.500');
  await expect(app.get('play')).toHaveAccessibleName('Play');
  const played = Float32Array.from(await app.page.evaluate(() => window.played));
  expect(played.length).toBe(RATE);
  expect(levelAt(played, 440)).toBeGreaterThan(0.3);
});

test('Speech is mono at 64 kbps in every lossy format, until a bitrate is chosen', async ({ app }) => {
  await app.open('extract-audio', music());
  await app.tap('speech');
  expect(ffprobe(await app.exportAndReturn('format-flac')).audio[0].channels).toBe(2);
  for (const format of ['m4a', 'ogg', 'mp3']) {
    const output = await app.exportAndReturn(`format-${format}`);
    expect(ffprobe(output).audio[0].channels).toBe(1);
    expect(kbps(output)).toBeCloseTo(64, -1);
    expectSameSound(output, format, soundAsPlayed(music()));
  }
  await app.setRange('bitrate', 128);
  await expect(app.get('summary')).toContainText('MP3 at 128 kbps');
  await expect(app.get('speech').getByRole('checkbox')).not.toBeChecked();
});
